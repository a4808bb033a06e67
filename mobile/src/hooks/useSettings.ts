import type { StorageUse } from '@class-notes/shared/accounts';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { countUnsyncedWork, listSyncFailures, SYNC_STATE_TOPICS, type UnsyncedWork } from '../db/syncState';
import { measureHeldFiles } from '../db/storageUse';
import { i18n } from '../i18n';
import { useAppSelector } from '../store/hooks';
import { saveAllWork } from '../store/pendingWork';
import { createQueryHook } from './createQueryHook';
import { useFeedback } from './useFeedback';
import { useOpenAccount } from './useLibrary';

export const useUnsyncedWork = createQueryHook('unsyncedWork', SYNC_STATE_TOPICS, countUnsyncedWork);
export const useSyncFailures = createQueryHook('syncFailures', SYNC_STATE_TOPICS, listSyncFailures);
export const useHeldBytes = createQueryHook('heldBytes', ['LocalFile'], measureHeldFiles);

const deletionWordSchema = z
  .string()
  .trim()
  .regex(/^DELETE$/, 'typeDelete');

/** "2 changes, 1 file", or '' when nothing waits. */
export function describeUnsynced({ records, files }: UnsyncedWork): string {
  const parts = [
    records > 0 && i18n.t('settings.unsyncedRecords', { count: records }),
    files > 0 && i18n.t('settings.unsyncedFiles', { count: files }),
  ];
  return parts.filter(Boolean).join(', ');
}

/** Undefined until the server has answered. */
export function useServerStorage(): StorageUse | undefined {
  const { api } = useOpenAccount();
  const reachable = useAppSelector((state) => state.sync.status.reachable);
  const waitingFiles = useUnsyncedWork().data?.files;
  const [use, setUse] = useState<StorageUse>();
  useEffect(() => {
    // The offline strip already says why there is no figure.
    if (reachable) api.storageUse().then(setUse, () => undefined);
  }, [api, reachable, waitingFiles]);
  return use;
}

export function useAccountExits(): { signOut: () => Promise<void>; deleteAccount: () => Promise<void> } {
  const { t } = useTranslation();
  const { library, api, leave } = useOpenAccount();
  const { confirm, askText } = useFeedback();

  async function signOut(): Promise<void> {
    await saveAllWork();
    const what = describeUnsynced(await library.read(countUnsyncedWork));
    const confirmed = await confirm({
      title: t('settings.signOutTitle'),
      message: what ? t('settings.unsyncedMessage', { what }) : t('settings.signOutMessage'),
      confirmLabel: t(what ? 'settings.signOutAnyway' : 'settings.signOut'),
      destructive: what !== '',
    });
    if (confirmed) await leave(null);
  }

  async function deleteAccount(): Promise<void> {
    const answer = await askText({
      title: t('settings.deleteAccountTitle'),
      message: t('settings.deleteAccountMessage'),
      label: t('settings.deleteAccountLabel'),
      confirmLabel: t('settings.deleteAccount'),
      destructive: true,
      schema: deletionWordSchema,
      inputProps: { autoCapitalize: 'characters' },
    });
    if (answer === null) return;
    await api.deleteAccount();
    await leave('account-deleted');
  }

  return { signOut, deleteAccount };
}
