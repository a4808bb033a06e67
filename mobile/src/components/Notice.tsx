import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../theme/tokens';
import { themedStyles } from '../theme/usePalette';
import { AppText } from './AppText';

export function Notice({ message }: { message: string }): ReactElement {
  return (
    <View role="status" aria-live="polite" style={useStyles().notice}>
      <AppText variant="small">{message}</AppText>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: { padding: SPACE.md, borderRadius: RADIUS.control, backgroundColor: palette.accentTint },
}));
