import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { SPACE } from '../theme/tokens';
import { themedStyles, usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

/** Says that the device is offline, or how far a long first sync has come. */
export function SyncStrip(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const { reachable, catchingUp } = useAppSelector((state) => state.sync.status);

  if (!reachable) {
    return (
      <View role="status" testID="offline-strip" style={[styles.strip, styles.offline]}>
        <CloudOff aria-hidden size={16} color={palette.warning} />
        <AppText variant="small" tone="warning" style={styles.message}>
          {t('sync.offline')}
        </AppText>
      </View>
    );
  }
  if (!catchingUp) return null;
  return (
    <View testID="catching-up-strip">
      <View style={styles.strip}>
        <AppText variant="small" tone="secondary" style={styles.message}>
          {t('sync.catchingUpCount', catchingUp)}
        </AppText>
      </View>
      <ProgressBar fraction={catchingUp.done / catchingUp.total} label={t('sync.catchingUp')} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 6,
  },
  offline: { backgroundColor: palette.warningTint },
  message: { flexShrink: 1 },
}));
