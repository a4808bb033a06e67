import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACE } from '../theme/tokens';
import { useIsWide } from '../theme/useIsWide';
import { themedStyles, usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Sits at the bottom on phones, and above the content on wide screens. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const isWide = useIsWide();
  return (
    <View
      role="tablist"
      style={isWide ? styles.topBar : [styles.bottomBar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const { tabBarIcon, tabBarAccessibilityLabel, tabBarButtonTestID } =
          descriptors[route.key]?.options ?? {};
        const focused = index === state.index;
        const tone = focused ? 'accent' : 'secondary';
        return (
          <Touchable
            key={route.key}
            testID={tabBarButtonTestID}
            role="tab"
            aria-selected={focused}
            style={[styles.tab, isWide ? [styles.topTab, focused && styles.current] : styles.bottomTab]}
            onPress={() => navigation.navigate(route.name)}
          >
            {tabBarIcon?.({ focused, color: palette[tone], size: 20 })}
            <AppText variant="label" tone={tone}>
              {tabBarAccessibilityLabel}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bottomBar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.card,
  },
  topBar: {
    flexDirection: 'row',
    marginHorizontal: SPACE.lg,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
  tab: { minHeight: 52, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  bottomTab: { flex: 1 },
  topTab: {
    paddingHorizontal: SPACE.lg,
    marginBottom: -1,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  current: { borderBottomColor: palette.accent },
}));
