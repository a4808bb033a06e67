import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { TokenStore } from './tokenStore.types';

// Readable while the phone is locked, and never part of a backup.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  read: (key) => getItemAsync(key, OPTIONS),
  write: (key, token) => setItemAsync(key, token, OPTIONS),
  remove: (key) => deleteItemAsync(key, OPTIONS),
};
