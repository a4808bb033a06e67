import type { PushQuery } from '@class-notes/shared/sync';
import type { Transaction } from './library';
import { queueEverything } from './opQueue';
import { firstRow, type Sql } from './sql';

async function readState(sql: Sql, key: string): Promise<string | undefined> {
  return (await firstRow<{ value: string }>(sql, 'SELECT value FROM sync_state WHERE key = ?', [key]))?.value;
}

const writeState = (sql: Sql, key: string, value: string): Promise<void> =>
  sql.run('INSERT OR REPLACE INTO sync_state (key, value) VALUES (?, ?)', [key, value]);

/** How far this device has pulled, and in which of the server's histories. */
export async function readCursor(sql: Sql): Promise<PushQuery> {
  return { since: await readState(sql, 'since'), epoch: await readState(sql, 'epoch') };
}

export async function writeCursor(sql: Sql, since: string): Promise<void> {
  if ((await readState(sql, 'since')) !== since) await writeState(sql, 'since', since);
}

/**
 * Whether a reply continues the history that this device knows. If the server was restored, or the
 * account made again, the device starts over with all that it has, and the reply must be dropped.
 */
export async function continuesHistory(tx: Transaction, epoch: string): Promise<boolean> {
  const [knownEpoch, knownUserId] = [await readState(tx, 'epoch'), await readState(tx, 'userId')];
  if (knownEpoch === epoch && knownUserId === tx.userId) return true;
  await writeState(tx, 'epoch', epoch);
  await writeState(tx, 'userId', tx.userId);
  if (knownEpoch === undefined) return true;
  await tx.run(`DELETE FROM sync_state WHERE key = 'since'`);
  await queueEverything(tx);
  return false;
}
