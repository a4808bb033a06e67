import type { NoteSave } from '../db/noteSaves';

/** A closing tab cannot wait for SQLite, so its last save is parked until the next start. */
export interface ParkedSaves {
  /** Gives the call that stops watching. */
  parkOnExit(userId: string, prepare: () => NoteSave | null): () => void;
  /** Each is dropped once `commit` has stored it. */
  replay(userId: string, commit: (save: NoteSave) => Promise<void>): Promise<void>;
}
