import AsyncStorage from '@react-native-async-storage/async-storage';
import type { TokenStore } from './tokenStore.types';

// Browsers have no keychain. The server's content security policy keeps other scripts away from this.
export const tokenStore: TokenStore = {
  read: (key) => AsyncStorage.getItem(`token:${key}`),
  write: (key, token) => AsyncStorage.setItem(`token:${key}`, token),
  remove: (key) => AsyncStorage.removeItem(`token:${key}`),
};
