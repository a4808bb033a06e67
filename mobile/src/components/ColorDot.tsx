import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ColorDot({ color }: { color: string }): ReactElement {
  return <View style={{ width: 10, height: 10, borderRadius: 5, backgroundColor: color }} />;
}
