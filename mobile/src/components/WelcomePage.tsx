import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import appIcon from '../../assets/icon-192.png';
import { RADIUS, SPACE } from '../theme/tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { FullPage } from './FullPage';

/** The frame of the steps before an account is open. */
export function WelcomePage({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return (
    <FullPage>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
          <View style={styles.brand}>
            <Image aria-hidden source={appIcon} style={styles.icon} />
            <AppText variant="display" headingLevel={1}>
              {t('common.appName')}
            </AppText>
            <AppText tone="secondary" style={styles.tagline}>
              {t('signIn.tagline')}
            </AppText>
          </View>
          <Card style={styles.card}>
            <AppText variant="header" headingLevel={2}>
              {title}
            </AppText>
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </FullPage>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xl, padding: SPACE.lg },
  brand: { alignItems: 'center', gap: SPACE.xs },
  icon: { width: 56, height: 56, marginBottom: SPACE.sm, borderRadius: RADIUS.card },
  tagline: { textAlign: 'center' },
  card: { width: '100%', maxWidth: 400, gap: SPACE.md, padding: SPACE.xl, paddingLeft: SPACE.xl },
});
