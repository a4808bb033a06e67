import { Refusal } from '../db/refusal';
import type { Host } from './host.types';

const STORAGE_LOCK = 'class-notes-storage';
/** A reloading page lets go of the lock within this time. */
const LOCK_PATIENCE_MS = 400;
const UPDATE_CHECK_MS = 60 * 60 * 1000;

function claimStorage(onWaiting: () => void): Promise<() => void> {
  if (!window.isSecureContext) return Promise.reject(new Refusal('needsHttps'));
  const patience = setTimeout(onWaiting, LOCK_PATIENCE_MS);
  return new Promise((resolve, reject) => {
    const hold = (): Promise<void> => {
      clearTimeout(patience);
      return new Promise((release) => resolve(release));
    };
    navigator.locks.request(STORAGE_LOCK, hold).catch(reject);
  });
}

async function watchForUpdate(onReady: (apply: () => void) => void): Promise<void> {
  const registration = await navigator.serviceWorker.register('/service-worker.js');
  function offerWaiting(): void {
    const { waiting, active } = registration;
    if (!waiting || !active) return;
    onReady(() => {
      navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
      registration.waiting?.postMessage('take-over');
    });
  }
  const followInstall = (): void => registration.installing?.addEventListener('statechange', offerWaiting);
  offerWaiting();
  followInstall();
  registration.addEventListener('updatefound', followInstall);
  setInterval(() => void registration.update().catch(() => undefined), UPDATE_CHECK_MS);
}

function onShortcut(key: string, action: () => void): () => void {
  function listener(event: KeyboardEvent): void {
    const isPlain = !event.ctrlKey && !event.metaKey && !event.altKey && !event.repeat;
    const isTyping = (event.target as Element).closest('input, textarea, select, [contenteditable]');
    if (event.key.toLowerCase() !== key || !isPlain || isTyping || document.querySelector('[aria-modal]'))
      return;
    event.preventDefault();
    action();
  }
  document.addEventListener('keydown', listener);
  return () => document.removeEventListener('keydown', listener);
}

export const host: Host = {
  ownServerUrl: location.origin,
  resetToken: location.pathname === '/reset' ? new URLSearchParams(location.search).get('token') : null,
  claimStorage,
  // Offline, or in a private window, there is no service worker to register, and the app runs without.
  watchForUpdate: (onReady) => void watchForUpdate(onReady).catch(() => undefined),
  onShortcut,
  restart: () => location.replace('/'),
};
