import type { Transaction } from './library';
import { queueEverything } from './opQueue';
import { firstRow, type Sql } from './sql';

async function readState(sql: Sql, key: string): Promise<string | undefined> {
  return (await firstRow<{ value: string }>(sql, 'SELECT value FROM sync_state WHERE key = ?', [key]))?.value;
}

const writeState = (sql: Sql, key: string, value: string): Promise<void> =>
  sql.run('INSERT OR REPLACE INTO sync_state (key, value) VALUES (?, ?)', [key, value]);

export const readCursor = (sql: Sql): Promise<string | undefined> => readState(sql, 'cursor');

export async function writeCursor(sql: Sql, cursor: string): Promise<void> {
  if ((await readCursor(sql)) !== cursor) await writeState(sql, 'cursor', cursor);
}

/**
 * Whether a reply continues the history that this device knows. If the server was restored, or the
 * account made again, the device starts over with all that it has, and the reply must be dropped.
 */
export async function continuesHistory(tx: Transaction, epoch: string): Promise<boolean> {
  const history = `${epoch} ${tx.userId}`;
  const known = await readState(tx, 'history');
  if (known === history) return true;
  await writeState(tx, 'history', history);
  if (known === undefined) return true;
  await tx.run(`DELETE FROM sync_state WHERE key = 'cursor'`);
  await queueEverything(tx);
  return false;
}
