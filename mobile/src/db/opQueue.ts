import { ENTITIES, type Entity } from '@class-notes/shared/records';
import type { Transaction } from './library';
import { isDueSql, LONGEST_RETRY_DELAY_MS } from './retryTimes';
import { firstRow, type Sql } from './sql';
import { TABLE_OF } from './tables';

export interface QueuedOp {
  id: string;
  entity: Entity;
  recordId: string;
  op: 'upsert' | 'delete';
}

const DEPTH = `CASE entity ${ENTITIES.map((entity, depth) => `WHEN '${entity}' THEN ${depth}`).join(' ')} END`;

/**
 * Creations go parents first and deletions children first, or the server would restore the parent.
 * A subject also waits for any deleted subject, whose name it may have taken.
 */
export async function listDueOps(sql: Sql, now: number): Promise<QueuedOp[]> {
  const ops = await sql.all<QueuedOp>(
    `SELECT id, entity, recordId, op FROM sync_ops WHERE ${isDueSql(now)}
     ORDER BY op = 'delete', CASE op WHEN 'delete' THEN -(${DEPTH}) ELSE ${DEPTH} END, rowid`,
  );
  if (!ops.some(({ entity, op }) => entity === 'Subject' && op === 'delete')) return ops;
  const waits = ({ entity, op }: QueuedOp): boolean => entity === 'Subject' && op === 'upsert';
  return ops.filter((op) => !waits(op)).concat(ops.filter(waits));
}

export async function findOpId(sql: Sql, entity: Entity, recordId: string): Promise<string | undefined> {
  const statement = 'SELECT id FROM sync_ops WHERE entity = ? AND recordId = ?';
  return (await firstRow<{ id: string }>(sql, statement, [entity, recordId]))?.id;
}

export async function clearOp(tx: Transaction, { entity, recordId }: QueuedOp): Promise<void> {
  await tx.run('DELETE FROM sync_ops WHERE entity = ? AND recordId = ?', [entity, recordId]);
  tx.announce('SyncOp', recordId);
}

/** Notes an attempt that came to nothing. A failed op is listed in Settings, and waits before its next. */
export async function noteOpAttempts(
  tx: Transaction,
  ops: QueuedOp[],
  lastError: string,
  outcome: 'pending' | 'failed',
): Promise<void> {
  const failure =
    outcome === 'failed' ? `, failed = 1, nextAttemptAt = ${tx.now() + LONGEST_RETRY_DELAY_MS}` : '';
  await tx.runEach(
    `UPDATE sync_ops SET attempts = attempts + 1, lastError = ? ${failure}
     WHERE entity = ? AND recordId = ? AND id = ?`,
    ops.map(({ entity, recordId, id }) => [lastError, entity, recordId, id]),
  );
  for (const { recordId } of ops) tx.announce('SyncOp', recordId);
}

/** Queues every record and file on this device, for a server that may have lost any of them. */
export async function queueEverything(tx: Transaction): Promise<void> {
  const id = tx.newId();
  for (const entity of ENTITIES) {
    const op = entity === 'Note' ? `'upsert'` : `CASE deleted WHEN 1 THEN 'delete' ELSE 'upsert' END`;
    await tx.run(
      `INSERT OR REPLACE INTO sync_ops (id, entity, recordId, op) SELECT ?, ?, id, ${op} FROM ${TABLE_OF[entity]}`,
      [id, entity],
    );
  }
  await tx.script(`
    UPDATE attachments SET storagePath = NULL;
    UPDATE recordings SET storagePath = NULL;
    UPDATE local_files SET uploadState = 'local', attempts = 0, lastError = NULL, nextAttemptAt = 0;`);
  for (const topic of ['SyncOp', 'LocalFile', 'Attachment', 'Recording'] as const) tx.announce(topic, id);
}

/** Makes a record's op and upload due now. */
export async function makeDue(tx: Transaction, recordId: string): Promise<void> {
  for (const table of ['sync_ops', 'local_files']) {
    await tx.run(`UPDATE ${table} SET nextAttemptAt = 0 WHERE recordId = ?`, [recordId]);
  }
}
