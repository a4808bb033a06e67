import type { Transfer } from '../api/transfers';
import type { FileRecord } from '../db/localFiles';
import type { SyncContext } from './context';

/** Runs an upload or download, and tells the listener of each whole percent. */
export async function withProgress<Result>(
  { library, api, listener, timers, cancel }: SyncContext,
  file: FileRecord,
  move: (transfer: Transfer) => Promise<Result>,
): Promise<Result> {
  let toldPercent = 0;
  function onProgress(doneBytes: number, totalBytes: number): void {
    const percent = Math.min(
      100,
      Math.floor((100 * doneBytes) / (totalBytes > 0 ? totalBytes : file.sizeBytes)),
    );
    if (!(percent > toldPercent)) return;
    toldPercent = percent;
    listener.onTransfer(file.id, percent / 100);
  }

  listener.onTransfer(file.id, 0);
  try {
    return await move({ api, files: library.files, timers, cancel, onProgress });
  } finally {
    // A throttled report can come after the end.
    toldPercent = Infinity;
    listener.onTransfer(file.id, null);
  }
}
