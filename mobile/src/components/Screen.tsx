import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReturningFocus } from '../hooks/useReturningFocus';
import { CONTENT_MAX_PX, SPACE } from '../theme/tokens';
import { themedStyles } from '../theme/usePalette';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SyncStrip } from './SyncStrip';

export interface ScreenProps {
  /** Also the browser tab's title. */
  title: string;
  subtitle?: string;
  /** Drawn before the subtitle. */
  status?: ReactNode;
  /** A first screen has no Back button. */
  isRoot?: boolean;
  /** Drawn in the title's place, such as a search field. */
  headerContent?: ReactNode;
  actions?: ReactNode;
  /** The widest that header and content grow. */
  maxWidth?: number | '100%';
  testID?: string;
  children: ReactNode;
}

/** Header, offline strip and content, clear of the notch and the keyboard. Content minds the home bar itself. */
export function Screen(props: ScreenProps): ReactElement {
  const { title, subtitle, isRoot, headerContent, actions, maxWidth = CONTENT_MAX_PX } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const returningFocus = useReturningFocus();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen} testID={props.testID} {...returningFocus}>
      <View role="banner" style={[styles.header, sides, { paddingTop: insets.top }]}>
        <View style={[styles.headerRow, { maxWidth }, isRoot && styles.rootRow]}>
          {!isRoot && (
            <IconButton
              testID="back"
              icon={ArrowLeft}
              label={t('common.back')}
              onPress={() => navigation.goBack()}
            />
          )}
          <View style={headerContent ? styles.unseen : styles.fill}>
            <AppText variant="header" headingLevel={1} numberOfLines={1}>
              {title}
            </AppText>
            <View style={styles.subtitleRow}>
              {props.status}
              {subtitle && (
                <AppText variant="caption" tone="secondary" numberOfLines={1} style={styles.fill}>
                  {subtitle}
                </AppText>
              )}
            </View>
          </View>
          {headerContent && <View style={styles.fill}>{headerContent}</View>}
          {actions}
        </View>
        <SyncStrip />
      </View>
      <View role="main" style={[styles.content, sides, { maxWidth }]}>
        {props.children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  header: { backgroundColor: palette.card, borderBottomWidth: 1, borderBottomColor: palette.border },
  headerRow: {
    width: '100%',
    minHeight: 56,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
  },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  rootRow: { paddingLeft: SPACE.lg },
  fill: { flex: 1, minWidth: 0 },
  // Screen readers still get the heading.
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
  content: { flex: 1, width: '100%', alignSelf: 'center' },
}));
