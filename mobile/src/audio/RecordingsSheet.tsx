import type { AudioMark } from '@class-notes/shared/records';
import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../components/AppText';
import { EmptyState } from '../components/EmptyState';
import { Loaded } from '../components/Loaded';
import { Sheet } from '../components/Sheet';
import type { RecordingOnDevice } from '../db/recordings';
import { useRecordings } from '../hooks/useRecordings';
import { useAppSelector } from '../store/hooks';
import { RecordingCard } from './RecordingCard';

interface RecordingsSheetProps {
  meetingId: string;
  visible: boolean;
  /** Plays from here when the sheet opens. */
  playFrom?: AudioMark;
  onClose: () => void;
}

/** Closing it ends playback. */
export function RecordingsSheet({
  meetingId,
  visible,
  playFrom,
  onClose,
}: RecordingsSheetProps): ReactElement {
  const { t } = useTranslation();
  const query = useRecordings(meetingId);
  return (
    <Sheet title={t('recordings.title')} visible={visible} onClose={onClose}>
      {visible && (
        <Loaded query={query}>
          {(recordings) => <RecordingList recordings={recordings} playFrom={playFrom} />}
        </Loaded>
      )}
    </Sheet>
  );
}

interface RecordingListProps extends Pick<RecordingsSheetProps, 'playFrom'> {
  recordings: RecordingOnDevice[];
}

function RecordingList({ recordings, playFrom }: RecordingListProps): ReactElement {
  const { t } = useTranslation();
  const [request, setRequest] = useState(playFrom ?? null);
  const activeId = useAppSelector((state) => state.recorder.active?.recordingId);
  const isMarkMissing =
    playFrom && request === playFrom && !recordings.some(({ id }) => id === playFrom.recordingId);

  if (recordings.length === 0 && !isMarkMissing) {
    return <EmptyState icon={Mic} title={t('recordings.none')} hint={t('recordings.noneHint')} />;
  }
  return (
    <>
      {isMarkMissing && (
        <AppText role="status" tone="secondary">
          {t(playFrom.recordingId === activeId ? 'recordings.stillRecording' : 'recordings.markGone')}
        </AppText>
      )}
      {recordings.map((recording) => (
        <RecordingCard
          key={recording.id}
          recording={recording}
          request={request?.recordingId === recording.id ? request : null}
          onRequest={setRequest}
        />
      ))}
    </>
  );
}
