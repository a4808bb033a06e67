import type { Subject } from '@class-notes/shared/records';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { deleteSubject } from '../db/deletion';
import { useFeedback, type MenuAction } from './useFeedback';
import { useLibrary } from './useLibrary';

export function useSubjectMenu(
  onDeleted?: () => void,
): (subject: Subject, moreActions?: MenuAction[]) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const library = useLibrary();
  const { openMenu, confirm } = useFeedback();

  async function askAndDelete({ id, name }: Subject): Promise<void> {
    const confirmed = await confirm({
      title: t('subjects.deleteTitle', { name }),
      message: t('subjects.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!confirmed) return;
    await deleteSubject(library, id);
    onDeleted?.();
  }

  return (subject, moreActions = []) =>
    openMenu({
      title: subject.name,
      actions: [
        {
          label: t('common.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('SubjectForm', { subjectId: subject.id }),
        },
        ...moreActions,
        { label: t('common.delete'), icon: Trash2, destructive: true, onPress: () => askAndDelete(subject) },
      ],
    });
}
