import { useNetworkState } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { saveOpenNotes } from '../store/pendingWork';
import { useFeedback } from './useFeedback';
import { useSyncEngine } from './useLibrary';

/** Tells sync about the network and whether the app is in front, and saves open notes as it leaves. */
export function useSyncConditions(): void {
  const sync = useSyncEngine();
  const { attempt } = useFeedback();
  // Not `isInternetReachable`: the server may be on a network with no way out.
  const online = useNetworkState().isConnected !== false;

  useEffect(() => {
    sync.setConditions({ online, inFront: AppState.currentState !== 'background' });
    const subscription = AppState.addEventListener('change', (state) => {
      sync.setConditions({ online, inFront: state !== 'background' });
      if (state !== 'active') attempt(saveOpenNotes);
    });
    return () => subscription.remove();
  }, [sync, online, attempt]);
}
