import type { AudioMark } from '@class-notes/shared/records';
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { IconButton } from '../components/IconButton';
import { ProgressBar } from '../components/ProgressBar';
import type { RecordingOnDevice } from '../db/recordings';
import { useFeedback } from '../hooks/useFeedback';
import { usePlayback } from '../hooks/usePlayback';
import { useRecordingActions } from '../hooks/useRecordings';
import { formatDay, formatDuration, formatTime } from '../i18n/format';
import { useAppSelector } from '../store/hooks';
import { RADIUS, SPACE } from '../theme/tokens';
import { themedStyles } from '../theme/usePalette';
import { Scrubber } from './Scrubber';

interface RecordingCardProps {
  recording: RecordingOnDevice;
  /** Null unless this is the recording to play. */
  request: AudioMark | null;
  onRequest: (request: AudioMark) => void;
}

export function RecordingCard(props: RecordingCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openMenu } = useFeedback();
  const { title, createdAt, durationMs, uploadState, storagePath, expired } = props.recording;
  const { rename, remove } = useRecordingActions(props.recording);
  const actions = [
    { testID: 'rename-recording', label: t('common.rename'), icon: Pencil, onPress: rename },
    {
      testID: 'delete-recording',
      label: t('common.delete'),
      icon: Trash,
      onPress: remove,
      destructive: true,
    },
  ];

  return (
    <Card testID="recording" style={styles.card}>
      <View style={styles.row}>
        <View style={styles.heading}>
          <AppText variant="strong">{title}</AppText>
          <AppText testID="recording-details" variant="small" tone="secondary">
            {t('recordings.details', {
              day: formatDay(createdAt),
              time: formatTime(createdAt),
              duration: formatDuration(durationMs),
            })}
          </AppText>
        </View>
        <IconButton
          testID="recording-menu"
          icon={Ellipsis}
          tone="secondary"
          label={t('common.menuFor', { name: title })}
          onPress={() => openMenu({ title, actions })}
        />
      </View>
      {uploadState || storagePath ? (
        <PlayerControls {...props} />
      ) : (
        <AppText variant="small" tone="warning">
          {t(expired ? 'recordings.expired' : 'common.waitingForUpload')}
        </AppText>
      )}
    </Card>
  );
}

function PlayerControls({ recording, request, onRequest }: RecordingCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { attempt } = useFeedback();
  const { player, isPlaying, positionMs, error } = usePlayback(request);
  const { id: recordingId, title, durationMs, uploadState } = recording;
  const downloaded = useAppSelector((state) => (uploadState ? undefined : state.sync.transfers[recordingId]));
  const position = formatDuration(positionMs);

  function toggle(): void {
    if (!player) onRequest({ recordingId, offsetMs: positionMs });
    else attempt(() => (isPlaying ? player.pause() : player.play()));
  }

  return (
    <>
      <View style={styles.row}>
        <IconButton
          testID={isPlaying ? 'pause-recording' : 'play-recording'}
          icon={isPlaying ? Pause : Play}
          tone="accent"
          label={t(isPlaying ? 'recordings.pause' : 'recordings.play', { title })}
          style={styles.play}
          onPress={toggle}
        />
        <Scrubber
          label={t('recordings.position', { title })}
          valueText={t('recordings.positionOf', { position, duration: formatDuration(durationMs) })}
          positionMs={positionMs}
          durationMs={durationMs}
          onSeek={(offsetMs) =>
            player ? attempt(() => player.seek(offsetMs)) : onRequest({ recordingId, offsetMs })
          }
        />
        <AppText testID="recording-position" variant="small" tone="secondary" style={styles.position}>
          {position}
        </AppText>
      </View>
      {downloaded !== undefined && <ProgressBar fraction={downloaded} label={t('recordings.downloading')} />}
      {error && (
        <AppText role="alert" variant="small" tone="error">
          {error}
        </AppText>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  heading: { flex: 1 },
  play: { borderRadius: RADIUS.pill, backgroundColor: palette.accentTint },
  position: { minWidth: 44, textAlign: 'center', fontVariant: ['tabular-nums'] },
}));
