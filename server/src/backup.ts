import { randomUUID } from 'node:crypto';
import { revokeSignIns } from './auth/signIns';
import { OperatorError } from './config';
import { writeAccount } from './db/accountWrite';
import { isPostgres } from './db/connect';
import { copyTables } from './db/copyTables';
import { isMissingFile } from './files/fileStorage';
import { DELETED_FILE_KEPT_MS, loosenFiles } from './files/looseFiles';
import { expireFile } from './files/purge';
import type { Store } from './services';

/** Returns the files that were not there to copy. */
async function copyFiles(
  listed: Store,
  from: Store,
  to: Store,
): Promise<{ userId: string; recordId: string }[]> {
  const files = await listed.db.selectFrom('files').select(['userId', 'recordId', 'storagePath']).execute();
  const missing = [];
  for (const file of files) {
    try {
      await to.files.write(file.storagePath, await from.files.read(file.storagePath));
    } catch (error) {
      if (!isMissingFile(error)) throw error;
      missing.push(file);
    }
  }
  return missing;
}

/** Copies one moment's state while servers go on writing. Returns how many files had gone by their turn. */
export async function backUp(live: Store, backup: Store): Promise<number> {
  // Any SQLite transaction reads one snapshot; PostgreSQL must be asked.
  const reading = live.db.transaction();
  await (isPostgres(live.db) ? reading.setIsolationLevel('repeatable read') : reading).execute((from) =>
    backup.db.transaction().execute((to) => copyTables(from, to)),
  );

  const missing = await copyFiles(backup, live, backup);
  for (const { userId, recordId } of missing) {
    await writeAccount(backup, userId, (write) => expireFile(write, recordId));
  }
  return missing.length;
}

/** The database changes in one step, once every file is in place. */
export async function restore(backup: Store, live: Store): Promise<void> {
  const missing = await copyFiles(backup, backup, live);
  if (missing.length > 0)
    throw new OperatorError(`The backup lacks ${missing.length} of its files. Nothing was restored.`);

  await live.db.transaction().execute(async (db) => {
    await loosenFiles(db, live.now() + DELETED_FILE_KEPT_MS);
    await copyTables(backup.db, db);
    await db
      .deleteFrom('looseFiles')
      .where('storagePath', 'in', db.selectFrom('files').select('storagePath'))
      .execute();
    await db.updateTable('instance').set({ epoch: randomUUID() }).execute();
    await revokeSignIns(db);
  });
}
