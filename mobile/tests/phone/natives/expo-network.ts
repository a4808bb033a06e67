import { useSyncExternalStore } from 'react';

let state = { isConnected: true };
const listeners = new Set();

export function setConnected(isConnected) {
  state = { isConnected };
  listeners.forEach((listener) => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useNetworkState = () => useSyncExternalStore(subscribe, () => state);
