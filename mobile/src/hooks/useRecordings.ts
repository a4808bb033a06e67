import { recordingTitleSchema, type Recording } from '@class-notes/shared/records';
import { useTranslation } from 'react-i18next';
import { deleteRecording, listRecordings, renameRecording } from '../db/recordings';
import { createQueryHook } from './createQueryHook';
import { useFeedback } from './useFeedback';
import { useLibrary } from './useLibrary';

export const useRecordings = createQueryHook('recordings', ['Recording', 'LocalFile'], listRecordings);

/** Each action asks first. */
export function useRecordingActions({
  id,
  title,
}: Recording): Record<'rename' | 'remove', () => Promise<void>> {
  const { t } = useTranslation();
  const library = useLibrary();
  const { askText, confirm } = useFeedback();
  return {
    async rename() {
      const newTitle = await askText({
        title: t('recordings.renameTitle'),
        label: t('recordings.titleLabel'),
        confirmLabel: t('common.rename'),
        initialValue: title,
        schema: recordingTitleSchema,
      });
      if (newTitle !== null) await renameRecording(library, id, newTitle);
    },
    async remove() {
      const confirmed = await confirm({
        title: t('recordings.deleteTitle', { title }),
        message: t('recordings.deleteMessage'),
        confirmLabel: t('common.delete'),
        destructive: true,
      });
      if (confirmed) await deleteRecording(library, id);
    },
  };
}
