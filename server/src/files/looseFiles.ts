import { DELETED_FILE_KEPT_DAYS } from '@class-notes/shared/limits';
import { sql } from 'kysely';
import type { Db } from '../db/schema';
import { DAY_MS } from '../durations';
import type { Store } from '../services';

// Bytes are removed only when the database lists them as loose. So a crash leaves none behind for good,
// and a server that is given the wrong database removes nothing from the folder.

export const DELETED_FILE_KEPT_MS = DELETED_FILE_KEPT_DAYS * DAY_MS;

/** Lists the matching files as loose. Delete their `files` rows in the same transaction. */
export async function loosenFiles(
  db: Db,
  removeAt: number,
  only: { userId?: string; recordId?: string } = {},
): Promise<string[]> {
  const rows = await db
    .insertInto('looseFiles')
    .columns(['storagePath', 'removeAt'])
    .expression(
      db
        .selectFrom('files')
        .select(['storagePath', sql.lit(removeAt).as('removeAt')])
        .where((is) => is.and(only)),
    )
    .returning('storagePath')
    .execute();
  return rows.map(({ storagePath }) => storagePath);
}

export async function removeLooseFile({ db, files }: Store, storagePath: string): Promise<void> {
  await files.remove(storagePath);
  await db.deleteFrom('looseFiles').where('storagePath', '=', storagePath).execute();
}
