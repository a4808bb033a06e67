import type { FILE_MAX_BYTES } from '@class-notes/shared/limits';
import type { Transaction } from './library';
import { isDueSql, retryDelayMs } from './retryTimes';
import { firstRow, type Sql } from './sql';
import { selectRows, TABLE_OF } from './tables';

export type UploadState = 'local' | 'uploading' | 'uploaded' | 'failed';

/** What attachments and recordings have in common. */
export interface FileRecord {
  entity: 'Attachment' | 'Recording';
  id: string;
  kind: keyof typeof FILE_MAX_BYTES;
  sizeBytes: number;
  storagePath: string | null;
  expired: boolean;
}

export interface WaitingUpload {
  id: string;
  attempts: number;
  nextAttemptAt: number;
  isDue: 0 | 1;
}

const FAILURES_UNTIL_FAILED = 5;
export const HAS_FAILED_SQL = `attempts >= ${FAILURES_UNTIL_FAILED}`;

/** Picks the `local_files` rows of live files that the server has not confirmed. */
export const UNCONFIRMED_SQL = `uploadState != 'uploaded' AND 0 = coalesce(
  (SELECT deleted FROM attachments WHERE id = local_files.recordId),
  (SELECT deleted FROM recordings WHERE id = local_files.recordId))`;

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

export async function findUploadState(sql: Sql, recordId: string): Promise<UploadState | null> {
  const statement = 'SELECT uploadState FROM local_files WHERE recordId = ?';
  return (await firstRow<{ uploadState: UploadState }>(sql, statement, [recordId]))?.uploadState ?? null;
}

export async function findFileRecord(sql: Sql, id: string): Promise<FileRecord | null> {
  const [file] = await selectRows<FileRecord>(sql, 'SELECT * FROM file_records WHERE id = ?', [id]);
  return file ?? null;
}

/** The files whose records the server has acknowledged, in the order of their turns. */
export function listWaitingUploads(sql: Sql, now: number, limit: number): Promise<WaitingUpload[]> {
  return sql.all(
    `SELECT recordId AS id, attempts, nextAttemptAt, ${isDueSql(now)} AS isDue FROM local_files
     WHERE ${UNCONFIRMED_SQL} AND NOT EXISTS (
       SELECT 1 FROM sync_ops WHERE entity IN ('Attachment', 'Recording') AND recordId = local_files.recordId)
     ORDER BY nextAttemptAt, rowid LIMIT ?`,
    [limit],
  );
}

async function updateUnconfirmed(
  tx: Transaction,
  recordId: string,
  fields: string,
  params: string[] = [],
): Promise<void> {
  const condition = `recordId = ? AND uploadState != 'uploaded'`;
  await tx.run(`UPDATE local_files SET ${fields} WHERE ${condition}`, [...params, recordId]);
  tx.announce('LocalFile', recordId);
}

export const markUploading = (tx: Transaction, recordId: string): Promise<void> =>
  updateUnconfirmed(tx, recordId, `uploadState = 'uploading'`);

const RESTING_STATE = `uploadState = CASE WHEN ${HAS_FAILED_SQL} THEN 'failed' ELSE 'local' END`;

/** For an upload that stopped through no fault of its own, and so counts no failure. */
export const markUploadPaused = (tx: Transaction, recordId: string): Promise<void> =>
  updateUnconfirmed(tx, recordId, RESTING_STATE);

/** For uploads that were under way when the app last ended. */
export const resetInterruptedUploads = (sql: Sql): Promise<void> =>
  sql.run(`UPDATE local_files SET ${RESTING_STATE} WHERE uploadState = 'uploading'`);

/** A file that the server refused for what it is, or for lack of room, is listed at once. */
export async function markUploadFailure(
  tx: Transaction,
  upload: WaitingUpload,
  { message, refused }: { message: string; refused: boolean },
): Promise<void> {
  const failures = Math.max(upload.attempts + 1, refused ? FAILURES_UNTIL_FAILED : 0);
  const nextAttemptAt = tx.now() + retryDelayMs(failures);
  const fields = `attempts = ${failures}, nextAttemptAt = ${nextAttemptAt}, lastError = ?`;
  await updateUnconfirmed(tx, upload.id, fields, [message]);
  await markUploadPaused(tx, upload.id);
}

export async function markUploaded(tx: Transaction, file: FileRecord, storagePath: string): Promise<void> {
  // Any other state means that a pull has confirmed the file, or that the server was restored meanwhile.
  if ((await findUploadState(tx, file.id)) !== 'uploading') return;
  await markFileHeld(tx, file.id, 'uploaded');
  await tx.run(`UPDATE ${TABLE_OF[file.entity]} SET storagePath = ?, expired = 0 WHERE id = ?`, [
    storagePath,
    file.id,
  ]);
  tx.announce(file.entity, file.id);
}

export interface FileStanding {
  id: string;
  held: 0 | 1;
  onServer: 0 | 1;
  /** Deleted, with no edit pending, and so long ago that the server has let the bytes go. */
  purged: 0 | 1;
}

export function listFileStandings(sql: Sql): Promise<FileStanding[]> {
  return sql.all(
    `SELECT id, EXISTS (SELECT 1 FROM local_files WHERE recordId = file.id) AS held,
       storagePath IS NOT NULL AS onServer,
       deleted AND expired AND NOT EXISTS (
         SELECT 1 FROM sync_ops WHERE entity = file.entity AND recordId = file.id) AS purged
     FROM file_records file`,
  );
}

/** Call it before the bytes are removed. */
export async function forgetFile(tx: Transaction, recordId: string): Promise<void> {
  await tx.run('DELETE FROM local_files WHERE recordId = ?', [recordId]);
  tx.announce('LocalFile', recordId);
}
