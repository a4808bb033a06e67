import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { useAppSelector } from '../store/hooks';
import { SPACE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import type { NoteController } from './noteController';
import { useNoteStatus } from './useNoteController';

const LOOKS = {
  synced: { icon: CloudCheck, tone: 'success' },
  pending: { icon: RefreshCw, tone: 'secondary' },
  offline: { icon: CloudOff, tone: 'warning' },
} as const;

export function SyncBadge({ note }: { note: NoteController }): ReactElement {
  const { t } = useTranslation();
  const reachable = useAppSelector((state) => state.sync.status.reachable);
  const isSynced = useNoteStatus(note, (status) => status.isConfirmed && !status.isUnsaved);
  const state = !reachable ? 'offline' : isSynced ? 'synced' : 'pending';
  const { icon: Icon, tone } = LOOKS[state];
  return (
    <View testID="sync-badge" style={styles.badge}>
      <Icon aria-hidden size={14} color={usePalette()[tone]} />
      <AppText variant="caption" tone={tone} maxFontSizeMultiplier={1.5}>
        {t(`badge.${state}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
