import type { Meeting } from '@class-notes/shared/records';
import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileCode from 'lucide-react-native/icons/file-code';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/IconButton';
import { useFeedback } from '../hooks/useFeedback';
import { useMeetingDeletion } from '../hooks/useMeetingDeletion';
import { useNoteExport } from '../hooks/useNoteExport';
import { useRecordings } from '../hooks/useRecordings';

interface MeetingActionsProps {
  meeting: Meeting;
  onRecordings: () => void;
}

/** The header's buttons: the recordings, once there are some, and the menu. */
export function MeetingActions({ meeting, onRecordings }: MeetingActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openMenu } = useFeedback();
  const { exportHtml, print } = useNoteExport(meeting.id);
  const askAndDelete = useMeetingDeletion();
  const hasRecordings = Boolean(useRecordings(meeting.id).data?.length);

  const showMenu = (): void =>
    openMenu({
      title: meeting.title,
      actions: [
        { label: t('editor.print'), icon: Printer, onPress: print },
        { label: t('editor.exportHtml'), icon: FileCode, onPress: exportHtml },
        {
          label: t('common.rename'),
          icon: Pencil,
          onPress: () => navigation.navigate('MeetingForm', { meetingId: meeting.id }),
        },
        {
          label: t('editor.deleteMeeting'),
          icon: Trash2,
          destructive: true,
          onPress: async () => (await askAndDelete(meeting)) && navigation.goBack(),
        },
      ],
    });

  return (
    <>
      {hasRecordings && (
        <IconButton
          testID="open-recordings"
          icon={AudioLines}
          label={t('recordings.title')}
          onPress={onRecordings}
        />
      )}
      <IconButton
        testID="meeting-menu"
        icon={EllipsisVertical}
        label={t('common.menuFor', { name: meeting.title })}
        onPress={showMenu}
      />
    </>
  );
}
