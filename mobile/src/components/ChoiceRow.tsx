import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET_PX } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChoiceRowProps {
  label: string;
  detail?: string;
  selected: boolean;
  onPress: () => void;
}

/** One choice in a list. Put the rows in a view whose role is `radiogroup`. */
export function ChoiceRow({ label, detail, selected, onPress }: ChoiceRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable role="radio" aria-checked={selected} style={styles.row} onPress={onPress}>
      <View style={styles.text}>
        <AppText tone={selected ? 'accent' : 'text'}>{label}</AppText>
        {Boolean(detail) && (
          <AppText variant="small" tone="secondary">
            {detail}
          </AppText>
        )}
      </View>
      {selected && <Check aria-hidden size={20} color={palette.accent} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_PX,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
});
