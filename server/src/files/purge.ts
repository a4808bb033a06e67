import { type AccountWrite, NO_TEXT, writeAccount } from '../db/accountWrite';
import type { Db } from '../db/schema';
import { Refusal } from '../refusal';
import type { Store } from '../services';
import { DELETED_FILE_KEPT_MS, loosenFiles, removeLooseFile } from './looseFiles';

const FILE_ENTITIES = ['Attachment', 'Recording'] as const;

type FileKey = { userId: string; recordId: string };

/** Attachments and recordings that were deleted long enough ago, and files whose record never came. */
function findDueFiles(db: Db, now: number, only?: FileKey): Promise<FileKey[]> {
  const cutoff = now - DELETED_FILE_KEPT_MS;
  const deleted = db
    .selectFrom('records')
    .select(['userId', 'id as recordId'])
    .where((is) => is('expiring', '=', is.lit(1)))
    .where('deletedAt', '<=', cutoff)
    .where((is) => is.and({ userId: only?.userId, id: only?.recordId }));
  const unclaimed = db
    .selectFrom('files')
    .select(['userId', 'recordId'])
    .where('storedAt', '<=', cutoff)
    .where((is) => is.and({ userId: only?.userId, recordId: only?.recordId }))
    .where((is) =>
      is.not(
        is.exists(
          is
            .selectFrom('records')
            .select('id')
            .whereRef('records.userId', '=', 'files.userId')
            .where('entity', 'in', FILE_ENTITIES)
            .whereRef('records.id', '=', 'files.recordId'),
        ),
      ),
    );
  return deleted.unionAll(unclaimed).execute();
}

/** Gives up a file's bytes and text, if they ever came. Its record stays, and says so. */
export async function expireFile(write: AccountWrite, recordId: string): Promise<void> {
  const key = { userId: write.userId, recordId };
  await loosenFiles(write.db, write.now, key);
  const file = await write.db
    .deleteFrom('files')
    .where((is) => is.and(key))
    .returning('sizeBytes')
    .executeTakeFirst();
  write.totals.usedBytes -= file?.sizeBytes ?? 0;
  const gone = { storagePath: null, expired: true };
  await write.setFileFields('Attachment', recordId, { ...gone, ...NO_TEXT });
  await write.setFileFields('Recording', recordId, gone);
}

/** Several servers may run it at once. */
export async function purgeFiles(store: Store, signal?: AbortSignal): Promise<void> {
  for (const file of await findDueFiles(store.db, store.now())) {
    if (signal?.aborted) return;
    await writeAccount(store, file.userId, async (write) => {
      // The record may have been restored, or another server may have been faster.
      const [stillDue] = await findDueFiles(write.db, write.now, file);
      if (stillDue) await expireFile(write, file.recordId);
    }).catch((error: unknown) => {
      // An account that was deleted meanwhile took its files along.
      if (!(error instanceof Refusal)) throw error;
    });
  }

  const loose = store.db.selectFrom('looseFiles').select('storagePath').where('removeAt', '<=', store.now());
  for (const { storagePath } of await loose.execute()) {
    if (signal?.aborted) return;
    await removeLooseFile(store, storagePath);
  }
}
