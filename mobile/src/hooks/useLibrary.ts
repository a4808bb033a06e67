import { createContext, useContext } from 'react';
import type { ApiClient } from '../api/apiClient';
import type { Library } from '../db/library';
import type { SignOutReason } from '../store/accountSlice';
import type { SyncEngine } from '../sync/types';

export interface OpenAccount {
  library: Library;
  sync: SyncEngine;
  api: ApiClient;
  /** Goes to Sign-in. Unless the token has only expired, it first clears this device's copy. */
  leave: (reason: SignOutReason | null) => Promise<void>;
}

export const OpenAccountContext = createContext<OpenAccount | null>(null);

export function useOpenAccount(): OpenAccount {
  const account = useContext(OpenAccountContext);
  if (!account) throw new Error('This screen needs a signed-in account');
  return account;
}

export const useLibrary = (): Library => useOpenAccount().library;
export const useSyncEngine = (): SyncEngine => useOpenAccount().sync;
