import type { ApiClient } from '../api/apiClient';
import type { Timers } from '../api/stallGuard';
import type { Library } from '../db/library';
import type { SyncListener } from './types';

/** What the parts of one engine share. The clock is the library's. */
export interface SyncContext {
  library: Library;
  api: ApiClient;
  listener: SyncListener;
  timers: Timers;
  /** Aborts when the engine stops. */
  cancel: AbortSignal;
}
