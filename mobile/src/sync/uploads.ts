import { ApiError, isRefusal } from '../api/apiError';
import { uploadFile } from '../api/transfers';
import {
  findFileRecord,
  listWaitingUploads,
  markUploaded,
  markUploadFailure,
  markUploading,
  markUploadPaused,
  type WaitingUpload,
} from '../db/localFiles';
import type { SyncContext } from './context';
import { withProgress } from './progress';

/** Two, so that a long recording does not hold up a photo. */
const PARALLEL_UPLOADS = 2;

interface UploadHost {
  isConnected(): boolean;
  countOutages(): number;
  /** Runs a round of sync, which finds out whether the server can be reached and the token still holds. */
  checkConnection(): Promise<void>;
  onUploaded(recordId: string): void;
  onError(error: unknown): void;
}

export interface UploadQueue {
  /** Starts the uploads that are due, and sets a timer for the next. */
  advance(): void;
  /** Resolves when no upload is under way. */
  whenIdle(): Promise<void>;
}

export function createUploadQueue(context: SyncContext, host: UploadHost): UploadQueue {
  const { library, timers, cancel } = context;
  const active = new Map<string, Promise<void>>();
  let planning = Promise.resolve();
  let stopTimer: (() => void) | undefined;
  cancel.addEventListener('abort', () => stopTimer?.());

  async function attempt(upload: WaitingUpload): Promise<void> {
    const outagesBefore = host.countOutages();
    const file = await library.write(async (tx) => {
      await markUploading(tx, upload.id);
      return findFileRecord(tx, upload.id);
    });
    if (!file) return;
    try {
      const storagePath = await withProgress(context, file, (transfer) =>
        uploadFile(transfer, file.id, file.kind),
      );
      await library.write((tx) => markUploaded(tx, file, storagePath));
      host.onUploaded(file.id);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // Time offline counts no failure, and neither does a sign-in that has run out.
      const mayBeCutOff = error.status === null || error.status === 401 || error.code === 'not-ours';
      if (mayBeCutOff) await host.checkConnection();
      const counts = host.isConnected() && host.countOutages() === outagesBefore;
      const failure = { message: error.message, refused: isRefusal(error) };
      await library.write((tx) =>
        counts ? markUploadFailure(tx, upload, failure) : markUploadPaused(tx, file.id),
      );
    }
  }

  function start(upload: WaitingUpload): void {
    const ended = attempt(upload).then(
      () => {
        active.delete(upload.id);
        advance();
      },
      // The attempt could not be noted, so the next one waits for the next round.
      (error) => {
        active.delete(upload.id);
        host.onError(error);
      },
    );
    active.set(upload.id, ended);
  }

  async function plan(): Promise<void> {
    if (!host.isConnected() || active.size === PARALLEL_UPLOADS) return;
    const busy = new Set(active.keys());
    const waiting = await library.read((sql) => listWaitingUploads(sql, library.now(), PARALLEL_UPLOADS + 1));
    stopTimer?.();
    for (const upload of waiting) {
      if (!host.isConnected() || active.size === PARALLEL_UPLOADS) return;
      if (busy.has(upload.id)) continue;
      if (!upload.isDue) {
        stopTimer = timers.after(upload.nextAttemptAt - library.now(), advance);
        return;
      }
      start(upload);
    }
  }

  function advance(): void {
    planning = planning.then(plan).catch((error) => host.onError(error));
  }

  async function whenIdle(): Promise<void> {
    for (let awaited; awaited !== planning || active.size > 0;) {
      awaited = planning;
      await Promise.all([awaited, ...active.values()]);
    }
  }

  return { advance, whenIdle };
}
