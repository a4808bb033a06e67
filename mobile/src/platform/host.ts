import { reloadAppAsync } from 'expo';
import type { Host } from './host.types';

const nothing = (): void => undefined;

/** A phone runs one copy of the app, which its store updates. */
export const host: Host = {
  ownServerUrl: null,
  resetToken: null,
  claimStorage: () => Promise.resolve(nothing),
  watchForUpdate: nothing,
  onShortcut: () => nothing,
  restart: () => void reloadAppAsync(),
};
