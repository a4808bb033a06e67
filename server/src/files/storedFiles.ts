import type { Db, Tables } from '../db/schema';
import { Refusal } from '../refusal';

/** Another account's file is refused exactly like one that does not exist. */
export async function findOwnFile(db: Db, userId: string, storagePath: string): Promise<Tables['files']> {
  const file =
    /^[\w-]+$/.test(storagePath) &&
    (await db
      .selectFrom('files')
      .selectAll()
      .where((is) => is.and({ userId, storagePath }))
      .executeTakeFirst());
  if (!file) throw new Refusal('not-found', 'There is no such file.');
  return file;
}
