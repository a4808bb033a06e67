import type { Transaction } from './library';

export type UploadState = 'local' | 'uploading' | 'uploaded' | 'failed';

/** Notes that the file store now holds this record's bytes. Call it after they are safely there. */
export async function markFileHeld(
  tx: Transaction,
  recordId: string,
  uploadState: UploadState,
): Promise<void> {
  await tx.run('INSERT OR REPLACE INTO local_files (recordId, uploadState) VALUES (?, ?)', [
    recordId,
    uploadState,
  ]);
  tx.announce('LocalFile', recordId);
}
