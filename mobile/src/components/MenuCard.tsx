import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SPACE, TOUCH_TARGET_PX } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface MenuCardProps {
  title: string;
  stripe?: string;
  onOpen: () => void;
  onMenu: () => void;
  testID: string;
  children: ReactNode;
}

// With a long-press handler, a press that was held no longer counts as a tap.
const keepPressFromOpening = (): void => undefined;

/** A card that opens on a tap, and shows its menu on a long press or from its button. */
export function MenuCard({ title, stripe, onOpen, onMenu, testID, children }: MenuCardProps): ReactElement {
  const { t } = useTranslation();
  const longPress = Gesture.LongPress().runOnJS(true).withTestId(`${testID}-long-press`).onStart(onMenu);
  return (
    <Card flush stripe={stripe} style={styles.card}>
      <GestureDetector gesture={longPress} touchAction="pan-y">
        <View collapsable={false} style={styles.card}>
          <Touchable testID={testID} style={styles.body} onPress={onOpen} onLongPress={keepPressFromOpening}>
            <AppText variant="strong" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            {children}
          </Touchable>
        </View>
      </GestureDetector>
      <IconButton
        icon={EllipsisVertical}
        tone="secondary"
        label={t('common.menuFor', { name: title })}
        style={styles.menu}
        onPress={onMenu}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  body: { flexGrow: 1, gap: SPACE.xs, padding: SPACE.md },
  title: { marginRight: TOUCH_TARGET_PX - SPACE.md },
  menu: { position: 'absolute', top: 2, right: 0 },
});
