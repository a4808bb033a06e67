import type { Db } from './schema';

/** A random name for this database's history. Restoring a backup draws a new one. */
export async function readEpoch(db: Db): Promise<string> {
  const { epoch } = await db.selectFrom('instance').select('epoch').executeTakeFirstOrThrow();
  return epoch;
}
