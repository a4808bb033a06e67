import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET_PX } from '../theme/tokens';
import { themedStyles, usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

const TONES = { primary: 'onAccent', secondary: 'text', quiet: 'accent', danger: 'error' } as const;

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof TONES;
  icon?: LucideIcon;
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  busy,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = usePalette()[TONES[variant]];
  return (
    <Touchable
      {...props}
      onPress={busy ? undefined : props.onPress}
      aria-busy={busy}
      style={[styles.button, styles[variant], style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        Icon && <Icon aria-hidden size={20} color={color} />
      )}
      <AppText variant="strong" tone={TONES[variant]} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: TOUCH_TARGET_PX,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: palette.accent },
  secondary: { borderWidth: 1, borderColor: palette.border },
  quiet: {},
  danger: { backgroundColor: palette.errorTint },
}));
