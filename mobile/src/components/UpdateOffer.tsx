import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFeedback } from '../hooks/useFeedback';
import { host } from '../platform/host';
import { saveAllWork } from '../store/pendingWork';
import { SPACE } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

/** Offers a new version of the web app once it has downloaded. It never reloads unasked. */
export function UpdateOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { attempt } = useFeedback();
  const [update, setUpdate] = useState<{ apply: () => void }>();

  useEffect(() => host.watchForUpdate((apply) => setUpdate({ apply })), []);

  if (!update) return null;
  return (
    <Card role="status" style={styles.card}>
      <AppText style={styles.message}>{t('app.updateReady')}</AppText>
      <Button label={t('app.update')} onPress={() => attempt(() => saveAllWork().then(update.apply))} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, margin: SPACE.lg, marginBottom: 0 },
  message: { flex: 1 },
});
