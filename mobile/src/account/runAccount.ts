import type { AccountUser } from '@class-notes/shared/accounts';
import type { Dispatch } from '@reduxjs/toolkit';
import { createApiClient } from '../api/apiClient';
import type { Toast } from '../hooks/useFeedback';
import type { OpenAccount } from '../hooks/useLibrary';
import { i18n } from '../i18n';
import { describeError } from '../i18n/describeError';
import { signedOut, type SignOutReason } from '../store/accountSlice';
import { libraryQueries, type LibraryHolder } from '../store/libraryQueries';
import { saveAllWork } from '../store/pendingWork';
import { statusChanged, transferMoved } from '../store/syncSlice';
import { createSyncEngine } from '../sync/engine';
import type { SyncNotice } from '../sync/types';
import { openDeviceAccount, type DeviceAccount } from './deviceAccount';

export type AccountStep =
  | { step: 'busy' | 'elsewhere' }
  | { step: 'failed'; message: string }
  | { step: 'open'; account: OpenAccount };

interface AccountRun {
  serverUrl: string;
  user: AccountUser;
  holder: LibraryHolder;
  dispatch: Dispatch;
  toast: (toast: Toast) => void;
  onStep: (step: AccountStep) => void;
}

function toastFor(notice: SyncNotice): Toast {
  switch (notice.kind) {
    case 'restored':
      return { message: i18n.t('sync.restored', { name: notice.name }) };
    case 'noteMoved':
      return { message: i18n.t('sync.noteMoved', { title: notice.title }) };
    case 'diskFull':
      return { message: i18n.t('refusals.diskFull'), isError: true };
  }
}

/** Joins the library to sync and the store. Gives the call that parts and closes them. */
function connect(device: DeviceAccount, run: AccountRun): (erase: boolean) => Promise<void> {
  const { holder, dispatch, onStep } = run;
  const { library, token } = device;
  const api = createApiClient({ serverUrl: run.serverUrl, token });
  const sync = createSyncEngine({
    library,
    api,
    listener: {
      onStatus: (status) => dispatch(statusChanged(status)),
      onTransfer: (recordId, fraction) => dispatch(transferMoved({ recordId, fraction })),
      onNotice: (notice) => run.toast(toastFor(notice)),
      onSignedOut: (reason) => void leave(reason),
    },
  });
  holder.library = library;
  const unsubscribe = library.subscribe((changes) => {
    dispatch(libraryQueries.util.invalidateTags([...new Set(changes.map(({ topic }) => topic))]));
  });

  let closing: Promise<void> | undefined;
  async function closeNow(erase: boolean): Promise<void> {
    unsubscribe();
    await sync.stop();
    holder.library = null;
    dispatch(libraryQueries.util.resetApiState());
    await device.close(erase);
  }
  const close = (erase: boolean): Promise<void> => (closing ??= closeNow(erase));

  async function leave(reason: SignOutReason | null): Promise<void> {
    try {
      // Text that cannot be saved keeps its editor open, unless the account is gone anyway.
      if (reason === 'account-deleted') await saveAllWork().catch(() => undefined);
      else await saveAllWork();
    } catch (error) {
      return run.toast({ message: describeError(error), isError: true });
    }
    onStep({ step: 'busy' });
    try {
      await close(reason !== 'expired');
      // Offline, the token cannot be revoked. The device has dropped it, and it expires unused.
      if (reason === null) api.signOut().catch(() => undefined);
      dispatch(signedOut(reason));
    } catch (error) {
      onStep({ step: 'failed', message: describeError(error) });
    }
  }

  onStep({ step: 'open', account: { library, sync, api, leave } });
  return close;
}

/** Opens the account and keeps it syncing, until the call that it gives is made or the user is signed out. */
export function runAccount(run: AccountRun): () => void {
  let isStopped = false;
  let close: ((erase: boolean) => Promise<void>) | undefined;

  openDeviceAccount(run.serverUrl, run.user, () => run.onStep({ step: 'elsewhere' }))
    .then(async (device) => {
      if (isStopped) await device?.close(false);
      else if (device) close = connect(device, run);
      else run.dispatch(signedOut(null));
    })
    .catch((error: unknown) => run.onStep({ step: 'failed', message: describeError(error) }));

  return () => {
    isStopped = true;
    void close?.(false);
  };
}
