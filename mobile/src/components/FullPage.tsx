import type { ReactElement, ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePalette } from '../theme/usePalette';

/** A page with no header, for what shows before or outside the navigator. */
export function FullPage({ children }: { children?: ReactNode }): ReactElement {
  return (
    <SafeAreaView role="main" style={{ flex: 1, backgroundColor: usePalette().page }}>
      {children}
    </SafeAreaView>
  );
}
