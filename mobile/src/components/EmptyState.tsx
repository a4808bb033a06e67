import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint?: string;
  /** 1 on a page with no header. */
  headingLevel?: 1 | 2;
  /** The next action. */
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  hint,
  headingLevel = 2,
  children,
}: EmptyStateProps): ReactElement {
  const palette = usePalette();
  return (
    <ScrollView
      testID="empty-state"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Icon aria-hidden size={64} strokeWidth={1.25} color={palette.muted} />
      <AppText variant="title" headingLevel={headingLevel} style={styles.text}>
        {title}
      </AppText>
      {hint && (
        <AppText tone="secondary" style={styles.text}>
          {hint}
        </AppText>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md, padding: SPACE.xxl },
  text: { width: '100%', maxWidth: 420, textAlign: 'center' },
});
