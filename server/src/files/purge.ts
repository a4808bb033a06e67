import { type AccountWrite, entityOfKind, NO_TEXT, writeAccount } from '../db/accountWrite';
import type { Db } from '../db/schema';
import { Refusal } from '../refusal';
import type { Store } from '../services';
import { DELETED_FILE_KEPT_MS, loosenFiles, removeLooseFile } from './looseFiles';

type FileKey = { userId: string; recordId: string };

/** Files whose record was deleted long enough ago, or never came. */
function findDueFiles(db: Db, now: number, only?: FileKey): Promise<FileKey[]> {
  const cutoff = now - DELETED_FILE_KEPT_MS;
  return db
    .selectFrom('files')
    .leftJoin('records', (join) =>
      join
        .onRef('records.userId', '=', 'files.userId')
        .onRef('records.id', '=', 'files.recordId')
        .on((is) =>
          is(
            'records.entity',
            '=',
            is
              .case('files.kind')
              .when('recording')
              .then('Recording' as const)
              .else('Attachment' as const)
              .end(),
          ),
        ),
    )
    .select(['files.userId', 'files.recordId'])
    .where((is) =>
      is('records.deletedAt', '<=', cutoff).or(is('records.id', 'is', null).and('storedAt', '<=', cutoff)),
    )
    .where((is) => is.and({ 'files.userId': only?.userId, 'files.recordId': only?.recordId }))
    .execute();
}

/** Gives up a file's bytes and text. Its record stays, and says so. */
export async function expireFile(write: AccountWrite, recordId: string): Promise<void> {
  const key = { userId: write.userId, recordId };
  await loosenFiles(write.db, write.now, key);
  const file = await write.db
    .deleteFrom('files')
    .where((is) => is.and(key))
    .returning(['kind', 'sizeBytes'])
    .executeTakeFirstOrThrow();
  write.totals.usedBytes -= file.sizeBytes;
  await write.setFileFields(entityOfKind(file.kind), recordId, {
    storagePath: null,
    expired: true,
    ...(file.kind === 'pdf' && NO_TEXT),
  });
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
