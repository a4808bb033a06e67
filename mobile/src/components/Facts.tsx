import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';

/** The line at the foot of a card. */
export function FactRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

export function Fact({ icon: Icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.fact}>
      <Icon aria-hidden size={16} color={palette.secondary} />
      <AppText variant="small" tone="secondary">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.md,
    marginTop: 'auto',
    paddingTop: SPACE.xs,
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
