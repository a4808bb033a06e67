import { useCalendarSync } from '../hooks/useCalendarSync';
import { useRecordingRecovery } from '../hooks/useRecordingRecovery';
import { useSyncConditions } from '../hooks/useSyncConditions';

/** The work that goes on, whatever the screen, while an account is open. */
export function AccountTasks(): null {
  useSyncConditions();
  useRecordingRecovery();
  useCalendarSync();
  return null;
}
