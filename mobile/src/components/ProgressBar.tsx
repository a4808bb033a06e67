import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../theme/tokens';
import { themedStyles } from '../theme/usePalette';

export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: {
    alignSelf: 'stretch',
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', backgroundColor: palette.accent },
}));
