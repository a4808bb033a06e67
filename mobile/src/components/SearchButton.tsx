import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RADIUS, SPACE, TOUCH_TARGET_PX } from '../theme/tokens';
import { useIsWide } from '../theme/useIsWide';
import { themedStyles, usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

/** The way to Search from a header: an icon, or a pill where there is room. */
export function SearchButton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const navigation = useNavigation();
  const props = { testID: 'open-search', onPress: () => navigation.navigate('Search') };
  if (!useIsWide()) return <IconButton icon={Search} label={t('common.search')} {...props} />;
  return (
    <Touchable style={styles.pill} {...props}>
      <Search aria-hidden size={18} color={palette.secondary} />
      <AppText tone="secondary" numberOfLines={1}>
        {t('common.searchEverything')}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    width: '36%',
    minHeight: TOUCH_TARGET_PX,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginRight: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADIUS.pill,
  },
}));
