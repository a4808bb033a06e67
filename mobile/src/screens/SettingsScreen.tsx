import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { CalendarChoice } from '../components/CalendarChoice';
import { Card } from '../components/Card';
import { FORM_MAX_PX } from '../components/FormBody';
import { ProgressBar } from '../components/ProgressBar';
import { Screen } from '../components/Screen';
import { useFeedback } from '../hooks/useFeedback';
import { useSyncEngine } from '../hooks/useLibrary';
import {
  describeUnsynced,
  useAccountExits,
  useHeldBytes,
  useServerStorage,
  useSyncFailures,
  useUnsyncedWork,
} from '../hooks/useSettings';
import { useChosenServer } from '../hooks/useSignIn';
import { formatSize } from '../i18n/format';
import { useAppSelector } from '../store/hooks';
import { SPACE } from '../theme/tokens';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { attempt } = useFeedback();
  const { signOut, deleteAccount } = useAccountExits();
  const email = useAppSelector((state) => state.account.user?.email);
  const serverUrl = useChosenServer();

  return (
    <Screen testID="settings-screen" title={t('settings.title')} maxWidth={FORM_MAX_PX}>
      <ScrollView contentContainerStyle={[styles.sections, { paddingBottom: SPACE.lg + insets.bottom }]}>
        <Section title={t('settings.account')}>
          <View>
            <AppText variant="strong">{email}</AppText>
            <AppText variant="small" tone="secondary">
              {serverUrl}
            </AppText>
          </View>
          <Button
            testID="sign-out"
            variant="secondary"
            icon={LogOut}
            label={t('settings.signOut')}
            onPress={() => attempt(signOut)}
          />
        </Section>
        <Section title={t('settings.sync')}>
          <SyncReport />
        </Section>
        <Section title={t('settings.storage')}>
          <StorageReport />
        </Section>
        <Section title={t('calendar.title')}>
          <CalendarChoice />
        </Section>
        <Button
          testID="delete-account"
          variant="danger"
          icon={Trash2}
          label={t('settings.deleteAccount')}
          onPress={() => attempt(deleteAccount)}
        />
      </ScrollView>
    </Screen>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <AppText variant="section" tone="secondary" headingLevel={2}>
        {title}
      </AppText>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

function SyncReport(): ReactElement {
  const { t } = useTranslation();
  const sync = useSyncEngine();
  const { attempt } = useFeedback();
  const work = useUnsyncedWork().data;
  const failures = useSyncFailures().data ?? [];
  const what = work && describeUnsynced(work);
  return (
    <>
      <AppText testID="sync-summary">
        {work && (what ? t('settings.waiting', { what }) : t('settings.allSynced'))}
      </AppText>
      {failures.map(({ kind, recordId, name, lastError }) => (
        <View key={kind + recordId} testID="sync-failure" style={styles.failure}>
          <View style={styles.fill}>
            <AppText variant="label">{name}</AppText>
            <AppText variant="small" tone="error">
              {t(`settings.failed.${kind}`, { reason: lastError })}
            </AppText>
          </View>
          <Button
            variant="secondary"
            label={t('common.retry')}
            aria-label={t('settings.retryNamed', { name })}
            onPress={() => attempt(() => sync.retry(recordId))}
          />
        </View>
      ))}
    </>
  );
}

function StorageReport(): ReactElement {
  const { t } = useTranslation();
  const onServer = useServerStorage();
  const heldBytes = useHeldBytes().data ?? 0;
  return (
    <>
      {onServer && (
        <>
          <AppText testID="storage-used">
            {t('settings.storageUsed', {
              used: formatSize(onServer.usedBytes),
              cap: formatSize(onServer.capBytes),
            })}
          </AppText>
          <ProgressBar fraction={onServer.usedBytes / onServer.capBytes} label={t('settings.storage')} />
        </>
      )}
      <AppText variant="small" tone="secondary">
        {t('settings.storageOnDevice', { size: formatSize(heldBytes) })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACE.xl, padding: SPACE.lg },
  section: { gap: SPACE.sm },
  card: { gap: SPACE.md },
  failure: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  fill: { flex: 1 },
});
