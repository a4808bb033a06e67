import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { ProgressBar } from '../components/ProgressBar';
import { useRecorderController } from '../hooks/useRecorderController';
import { formatDuration } from '../i18n/format';
import { useAppSelector } from '../store/hooks';
import { RADIUS, READING_MAX_PX, SPACE } from '../theme/tokens';
import { themedStyles } from '../theme/usePalette';
import type { ActiveRecording } from './recorderController';

const METER_INTERVAL_MS = 100;
const DOT_PX = 12;

/** Draws nothing unless this meeting is being recorded. */
export function RecorderBar({ meetingId }: { meetingId: string }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const controller = useRecorderController();
  const active = useAppSelector((state) => state.recorder.active);
  if (active?.meetingId !== meetingId) return null;

  const isTakingAudio = active.phase === 'recording';
  const isSaving = active.phase === 'saving';
  return (
    <View testID="recorder-bar" role="group" aria-label={t('recorder.bar')} style={styles.bar}>
      <View style={styles.row}>
        <View style={[styles.dot, isTakingAudio && styles.liveDot]} />
        <Meter phase={active.phase} />
        <IconButton
          testID={isTakingAudio ? 'recorder-pause' : 'recorder-resume'}
          icon={isTakingAudio ? Pause : Mic}
          label={t(isTakingAudio ? 'recorder.pause' : 'recorder.resume')}
          tone={isTakingAudio ? 'text' : 'accent'}
          disabled={isSaving}
          onPress={() => void (isTakingAudio ? controller.pause() : controller.resume())}
        />
        <Button
          testID="recorder-stop"
          variant="danger"
          icon={Square}
          label={t('recorder.stop')}
          busy={isSaving}
          onPress={() => void controller.stop()}
        />
      </View>
    </View>
  );
}

function Meter({ phase }: Pick<ActiveRecording, 'phase'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const controller = useRecorderController();
  const [{ elapsedMs, level }, setReading] = useState(() => controller.meter());

  useEffect(() => {
    const timer = setInterval(() => setReading(controller.meter()), METER_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [controller]);

  return (
    <>
      <AppText testID="recorder-time" role="timer" variant="strong" style={styles.time}>
        {formatDuration(elapsedMs)}
      </AppText>
      <View style={styles.status}>
        <AppText testID="recorder-phase" aria-live="polite" variant="caption" tone="secondary">
          {t(`recorder.${phase}`)}
        </AppText>
        {phase === 'recording' && (
          <View style={styles.level}>
            <ProgressBar fraction={level} label={t('recorder.level')} />
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    backgroundColor: palette.card,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  row: {
    width: '100%',
    maxWidth: READING_MAX_PX,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xs,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
  },
  dot: { width: DOT_PX, height: DOT_PX, borderRadius: RADIUS.pill, backgroundColor: palette.muted },
  liveDot: { backgroundColor: palette.error },
  time: { fontVariant: ['tabular-nums'] },
  level: { maxWidth: 200 },
  status: { flex: 1, gap: SPACE.xs, paddingHorizontal: SPACE.xs },
}));
