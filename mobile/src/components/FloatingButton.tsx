import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../theme/tokens';
import { useIsWide } from '../theme/useIsWide';
import { themedStyles, usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SIZE_PX = 56;
const MARGIN_PX = 20;
/** Bottom padding that lets a list's last row scroll clear of the button and the home bar. */
export const FLOATING_CLEARANCE_PX = 128;

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
  /** On narrow screens the tab bar below it already keeps clear of the home bar. */
  aboveTabs?: boolean;
  testID?: string;
}

export function FloatingButton({ label, aboveTabs, ...props }: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const bottom = MARGIN_PX + (aboveTabs && !isWide ? 0 : insets.bottom);
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, { bottom }]}>
      <Plus aria-hidden size={24} color={palette.onAccent} />
      {isWide && (
        <AppText variant="strong" tone="onAccent" style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    position: 'absolute',
    right: MARGIN_PX,
    minHeight: SIZE_PX,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accent,
    boxShadow: '0 3px 8px rgba(0, 0, 0, 0.25)',
  },
  label: { marginHorizontal: SPACE.sm },
}));
