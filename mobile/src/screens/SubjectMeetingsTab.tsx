import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { CardGrid } from '../components/CardGrid';
import { EmptyState } from '../components/EmptyState';
import { Fact, FactRow } from '../components/Facts';
import { FloatingButton } from '../components/FloatingButton';
import { Loaded } from '../components/Loaded';
import { MenuCard } from '../components/MenuCard';
import type { MeetingSummary } from '../db/meetings';
import { useFeedback } from '../hooks/useFeedback';
import { useMeetingDeletion } from '../hooks/useMeetingDeletion';
import { useMeetings } from '../hooks/useRecords';
import { formatMeetingTime } from '../i18n/format';

export function SubjectMeetingsTab({ subjectId }: { subjectId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addMeeting = {
    testID: 'add-meeting',
    label: t('meetings.add'),
    onPress: () => navigation.navigate('MeetingForm', { subjectId }),
  };
  return (
    <Loaded query={useMeetings(subjectId)}>
      {(meetings) =>
        meetings.length === 0 ? (
          <EmptyState icon={NotebookPen} title={t('meetings.empty')} hint={t('meetings.emptyHint')}>
            <Button icon={Plus} {...addMeeting} />
          </EmptyState>
        ) : (
          <>
            <CardGrid items={meetings} renderCard={(meeting) => <MeetingCard meeting={meeting} />} />
            <FloatingButton aboveTabs {...addMeeting} />
          </>
        )
      }
    </Loaded>
  );
}

function MeetingCard({ meeting }: { meeting: MeetingSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openMenu } = useFeedback();
  const askAndDelete = useMeetingDeletion();
  const { id: meetingId, title, attachmentCount, recordingCount } = meeting;
  const preview = meeting.preview?.trim().replace(/\s*\n\s*/g, ' · ');

  const showMenu = (): void =>
    openMenu({
      title,
      actions: [
        {
          label: t('common.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('MeetingForm', { meetingId }),
        },
        { label: t('common.delete'), icon: Trash2, destructive: true, onPress: () => askAndDelete(meeting) },
      ],
    });

  return (
    <MenuCard
      testID="meeting-card"
      title={title}
      onOpen={() => navigation.navigate('Meeting', { meetingId })}
      onMenu={showMenu}
    >
      <AppText variant="small" tone="secondary">
        {formatMeetingTime(meeting)}
      </AppText>
      {Boolean(preview) && (
        <AppText variant="small" numberOfLines={2}>
          {preview}
        </AppText>
      )}
      <FactRow>
        {Boolean(preview) && <Fact icon={NotebookPen} text={t('meetings.hasNote')} />}
        {attachmentCount > 0 && (
          <Fact icon={Paperclip} text={t('meetings.attachments', { count: attachmentCount })} />
        )}
        {recordingCount > 0 && <Fact icon={Mic} text={t('meetings.recordings', { count: recordingCount })} />}
      </FactRow>
    </MenuCard>
  );
}
