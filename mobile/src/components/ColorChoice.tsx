import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIGHT_PALETTE, RADIUS, SPACE, SUBJECT_COLORS, TOUCH_TARGET_PX } from '../theme/tokens';
import { Field } from './Field';
import { Touchable } from './Touchable';

const COLOR_NAMES = Object.keys(SUBJECT_COLORS) as (keyof typeof SUBJECT_COLORS)[];

export function ColorChoice({
  value,
  onChange,
}: {
  value: string;
  onChange: (color: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Field label={t('subjects.color')}>
      <View role="radiogroup" aria-label={t('subjects.color')} style={styles.swatches}>
        {COLOR_NAMES.map((name) => {
          const color = SUBJECT_COLORS[name];
          return (
            <Touchable
              key={name}
              role="radio"
              aria-label={t(`colors.${name}`)}
              aria-checked={color === value}
              style={styles.target}
              onPress={() => onChange(color)}
            >
              <View style={[styles.swatch, { backgroundColor: color }]}>
                {color === value && (
                  <Check aria-hidden size={20} strokeWidth={3} color={LIGHT_PALETTE.onAccent} />
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.xs,
    maxWidth: 6 * (TOUCH_TARGET_PX + SPACE.xs),
  },
  target: { width: TOUCH_TARGET_PX, height: TOUCH_TARGET_PX, padding: SPACE.xs, borderRadius: RADIUS.pill },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
