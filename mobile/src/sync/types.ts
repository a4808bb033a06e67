export interface SyncStatus {
  /** False with no network, or while the server cannot be reached. */
  reachable: boolean;
  /** How far a pull of several pages has come, or null. */
  catchingUp: { done: number; total: number } | null;
}

/** Something that sync did which the user should hear of. */
export type SyncNotice =
  | { kind: 'restored'; entity: 'Subject' | 'Meeting'; name: string }
  | { kind: 'noteMoved'; fromMeetingId: string; toMeetingId: string; title: string }
  | { kind: 'diskFull' };

export interface SyncListener {
  onStatus(status: SyncStatus): void;
  /** `fraction` runs from 0 to 1, and is null once the upload or download has ended. */
  onTransfer(recordId: string, fraction: number | null): void;
  onNotice(notice: SyncNotice): void;
  /** The server refused the token. The queue waits for the next sign-in. */
  onSignedOut(reason: 'expired' | 'account-deleted'): void;
}

export interface SyncEngine {
  /** Sync runs after each write, when either of these turns true, and on a timer while both are. */
  setConditions(conditions: { online: boolean; inFront: boolean }): void;
  /** Resolves when a round of push and pull that began after this call has ended. Never rejects. */
  syncNow(): Promise<void>;
  /** Tries a failed op or upload again at once. */
  retry(recordId: string): Promise<void>;
  /** Resolves once the file store holds this attachment or recording, or rejects with the reason. */
  fetchFile(recordId: string): Promise<void>;
  /** Resolves when no round or transfer is under way. */
  whenIdle(): Promise<void>;
  /** Aborts all requests. Once it resolves, the engine no longer touches the library. */
  stop(): Promise<void>;
}
