import { createContext, useContext } from 'react';
import type { Library } from '../db/library';
import type { SyncEngine } from '../sync/types';

export interface OpenAccount {
  library: Library;
  sync: SyncEngine;
}

export const OpenAccountContext = createContext<OpenAccount | null>(null);

export function useOpenAccount(): OpenAccount {
  const account = useContext(OpenAccountContext);
  if (!account) throw new Error('This screen needs a signed-in account');
  return account;
}

export const useLibrary = (): Library => useOpenAccount().library;
export const useSyncEngine = (): SyncEngine => useOpenAccount().sync;
