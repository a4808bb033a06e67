import { useTranslation } from 'react-i18next';
import { deleteMeeting } from '../db/deletion';
import { saveAllWork } from '../store/pendingWork';
import { useFeedback } from './useFeedback';
import { useLibrary } from './useLibrary';

/** Asks, then deletes. Resolves to whether the meeting was deleted. */
export function useMeetingDeletion(): (meeting: { id: string; title: string }) => Promise<boolean> {
  const { t } = useTranslation();
  const library = useLibrary();
  const { confirm } = useFeedback();
  return async ({ id, title }) => {
    const confirmed = await confirm({
      title: t('meetings.deleteTitle', { title }),
      message: t('meetings.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!confirmed) return false;
    // Text saved after the delete would count as unseen, and bring the meeting back.
    await saveAllWork();
    await deleteMeeting(library, id);
    return true;
  };
}
