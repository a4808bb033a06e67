import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET_PX } from '../theme/tokens';
import { themedStyles } from '../theme/usePalette';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[{ gap: SPACE.xs }, style]}>
      <AppText variant="label">{label}</AppText>
      {children}
      {error ? (
        <ErrorText message={error} />
      ) : (
        hint && (
          <AppText variant="small" tone="secondary">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

export function ErrorText({ message }: { message: string }): ReactElement {
  return (
    <AppText role="alert" aria-live="polite" variant="small" tone="error">
      {message}
    </AppText>
  );
}

export const useInputStyles = themedStyles((palette) => ({
  input: {
    minHeight: TOUCH_TARGET_PX,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    borderRadius: RADIUS.control,
    backgroundColor: palette.card,
    color: palette.text,
    fontSize: 16,
  },
  invalid: { borderColor: palette.error },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));
