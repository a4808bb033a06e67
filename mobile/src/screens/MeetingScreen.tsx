import type { AudioMark } from '@class-notes/shared/records';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordingsSheet } from '../audio/RecordingsSheet';
import { Loaded } from '../components/Loaded';
import { Screen } from '../components/Screen';
import { MeetingActions } from '../editor/MeetingActions';
import { NoteWorkspace } from '../editor/NoteWorkspace';
import { SyncBadge } from '../editor/SyncBadge';
import { useNoteController } from '../editor/useNoteController';
import { useRecorder } from '../hooks/useRecorder';
import { useMeeting, useSubject } from '../hooks/useRecords';
import { useShortcut } from '../hooks/useShortcut';
import { formatMeetingTime } from '../i18n/format';
import type { RouteProps } from '../navigation/routes';

export function MeetingScreen(props: RouteProps<'Meeting'>): ReactElement {
  return <OneMeeting key={props.route.params.meetingId} {...props} />;
}

function OneMeeting(props: RouteProps<'Meeting'>): ReactElement {
  const { t } = useTranslation();
  const { meetingId } = props.route.params;
  const meetingQuery = useMeeting(meetingId);
  const meeting = meetingQuery.data;
  const subject = useSubject(meeting?.subjectId ?? null).data;
  const recorder = useRecorder(meetingId);
  const noteQuery = useNoteController(meetingId, recorder.currentMark);
  const [player, setPlayer] = useState<{ from?: AudioMark } | null>(null);

  const addMeeting = (): void => props.navigation.navigate('MeetingForm', { subjectId: subject?.id });
  useShortcut('n', addMeeting, useIsFocused() && Boolean(subject));

  return (
    <Screen
      testID="meeting-screen"
      title={meeting?.title ?? t('common.appName')}
      subtitle={meeting ? [subject?.name, formatMeetingTime(meeting)].filter(Boolean).join(' · ') : undefined}
      status={meeting && noteQuery.data && <SyncBadge note={noteQuery.data} />}
      actions={meeting && <MeetingActions meeting={meeting} onRecordings={() => setPlayer({})} />}
      maxWidth="100%"
    >
      <Loaded query={meetingQuery}>
        {() => (
          <Loaded query={noteQuery}>
            {(note) => (
              <NoteWorkspace
                {...props}
                note={note}
                recorder={recorder}
                onPlay={(from) => setPlayer({ from })}
              />
            )}
          </Loaded>
        )}
      </Loaded>
      <RecordingsSheet
        meetingId={meetingId}
        visible={player !== null}
        playFrom={player?.from}
        onClose={() => setPlayer(null)}
      />
    </Screen>
  );
}
