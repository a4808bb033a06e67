import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, View } from 'react-native';
import { RADIUS, SPACE } from '../theme/tokens';
import { themedStyles } from '../theme/usePalette';
import { useReducedMotion } from '../theme/useReducedMotion';
import { Card } from './Card';

const PULSE_MS = 700;

/** Pulsing cards that stand in for a list while it loads. */
export function Skeletons(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const reducedMotion = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(0.4));

  useEffect(() => {
    if (reducedMotion) return undefined;
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: PULSE_MS, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fadeTo(1), fadeTo(0.4)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, reducedMotion]);

  return (
    <Animated.View role="progressbar" aria-label={t('common.loading')} style={[styles.list, { opacity }]}>
      {(['45%', '60%', '35%'] as const).map((width) => (
        <Card key={width} style={styles.card}>
          <View style={[styles.line, { width }]} />
          <View style={styles.line} />
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  list: { gap: SPACE.md, padding: SPACE.lg },
  card: { gap: SPACE.md },
  line: { height: 16, borderRadius: RADIUS.control, backgroundColor: palette.border },
}));
