import { useEffect } from 'react';
import { registerPendingWork } from '../store/pendingWork';
import { useRecorderController } from './useRecorderController';

/** While signed in: saves what a crash or a closed tab left unfinished, and lets sign-out wait for a save. */
export function useRecordingRecovery(): void {
  const controller = useRecorderController();
  useEffect(() => {
    void controller.recover();
    return registerPendingWork('recording', () => controller.stop());
  }, [controller]);
}
