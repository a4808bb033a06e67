import { useEffect, useEffectEvent } from 'react';
import { host } from '../platform/host';

/** A single-key shortcut on computers. It stays quiet while the user types or a dialog is open. */
export function useShortcut(key: string, action: () => void, enabled = true): void {
  const act = useEffectEvent(action);
  useEffect(() => (enabled ? host.onShortcut(key, () => act()) : undefined), [key, enabled]);
}
