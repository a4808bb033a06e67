import { useState, type ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../theme/usePalette';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** A ground set here wins over the hover tint. */
  style?: StyleProp<ViewStyle>;
}

/** react-native-web answers the space bar for buttons only, and leaves Enter on a link to an `<a>`. */
const UNANSWERED_KEYS: Record<string, string> = { checkbox: ' ', radio: ' ', tab: ' ', link: 'Enter' };

/** The base of everything that can be tapped: it shows hover, press and the disabled state. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps): ReactElement {
  const styles = useStyles();
  const [hovered, setHovered] = useState(false);
  const keyboard = role in UNANSWERED_KEYS && {
    onKeyDown(event: Parameters<NonNullable<PressableProps['onPress']>>[0] & { key: string }): void {
      if (event.key !== UNANSWERED_KEYS[role] || props.disabled) return;
      event.preventDefault();
      props.onPress?.(event);
    },
  };
  return (
    <Pressable
      role={role}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      {...(keyboard as object)}
      {...props}
      style={({ pressed }) => [
        hovered && !props.disabled && styles.hovered,
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  hovered: { backgroundColor: palette.sunken },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
}));
