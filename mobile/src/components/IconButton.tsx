import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { RADIUS, TOUCH_TARGET_PX, type Palette } from '../theme/tokens';
import { themedStyles, usePalette } from '../theme/usePalette';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  tone?: keyof Palette;
  /** Makes it a toggle, such as Bold. */
  active?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  tone = 'text',
  active,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  // Browsers read the first, and phones the second.
  const toggle = active !== undefined && { 'aria-pressed': active, accessibilityState: { selected: active } };
  return (
    <Touchable
      aria-label={label}
      {...toggle}
      {...props}
      style={[styles.button, active && styles.active, style]}
    >
      <Icon aria-hidden size={22} color={palette[active ? 'accent' : tone]} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    width: TOUCH_TARGET_PX,
    height: TOUCH_TARGET_PX,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  active: { backgroundColor: palette.accentTint },
}));
