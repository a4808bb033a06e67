import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET_PX } from '../theme/tokens';
import { themedStyles } from '../theme/usePalette';
import { AppText } from './AppText';
import { ColorDot } from './ColorDot';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  dotColor?: string;
  testID?: string;
}

/** One choice among a few. Put the chips in a view whose role is `radiogroup`. */
export function Chip({ label, selected, dotColor, ...props }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={selected} aria-label={label} style={styles.target} {...props}>
      <View style={[styles.chip, selected && styles.selected]}>
        {dotColor && <ColorDot color={dotColor} />}
        <AppText variant="label" tone={selected ? 'accent' : 'text'} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  target: {
    minHeight: TOUCH_TARGET_PX,
    maxWidth: 240,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: 'transparent',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  label: { flexShrink: 1 },
}));
