import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { TYPE, type Palette } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: keyof Palette;
  headingLevel?: 1 | 2 | 3;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  headingLevel,
  style,
  ...props
}: AppTextProps): ReactElement {
  const palette = usePalette();
  const heading = headingLevel && ({ role: 'heading', 'aria-level': headingLevel } as const);
  return <Text {...heading} {...props} style={[TYPE[variant], { color: palette[tone] }, style]} />;
}
