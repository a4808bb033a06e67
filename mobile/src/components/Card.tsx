import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '../theme/tokens';
import { themedStyles } from '../theme/usePalette';

interface CardProps extends ViewProps {
  /** A subject's colour. */
  stripe?: string;
  /** Drops the padding, for a card filled by rows that can be tapped. */
  flush?: boolean;
}

const STRIPE_PX = 5;

export function Card({ stripe, flush, style, children, ...props }: CardProps): ReactElement {
  const styles = useStyles();
  const padding = flush ? 0 : SPACE.md;
  return (
    <View
      {...props}
      style={[styles.card, { padding, paddingLeft: padding + (stripe ? STRIPE_PX : 0) }, style]}
    >
      {stripe && <View style={[styles.stripe, { backgroundColor: stripe }]} />}
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderColor: palette.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.06)',
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: STRIPE_PX },
}));
