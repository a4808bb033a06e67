import type { Entity } from '@class-notes/shared/records';
import { nextEditTime } from '@class-notes/shared/sync';
import { indexRecord } from '../search/indexer';
import type { Environment, Transaction } from './library';
import { Refusal } from './refusal';
import type { Sql } from './sql';
import { findRecord, findUpdatedAt, upsertRow, type LocalRecord } from './tables';

/** The fields that every new record starts with. */
export function freshFields(environment: Environment): {
  id: string;
  userId: string;
  createdAt: string;
  updatedAt: string;
  deleted: boolean;
} {
  const now = new Date(environment.now()).toISOString();
  return {
    id: environment.newId(),
    userId: environment.userId,
    createdAt: now,
    updatedAt: now,
    deleted: false,
  };
}

/** Finds a record that is not deleted. */
export async function findLive<E extends Entity>(
  sql: Sql,
  entity: E,
  id: string,
): Promise<LocalRecord<E> | null> {
  const record = await findRecord(sql, entity, id);
  return record && !isDeleted(record) ? record : null;
}

export async function requireRecord<E extends Entity>(
  sql: Sql,
  entity: E,
  id: string,
): Promise<LocalRecord<E>> {
  const record = await findRecord(sql, entity, id);
  if (!record) throw new Refusal('recordGone');
  return record;
}

function isDeleted(record: object): boolean {
  return 'deleted' in record && record.deleted === true;
}

/** Writes a record and its search entry, and queues nothing: for what the server sent. */
export async function storeRecord<E extends Entity>(
  tx: Transaction,
  entity: E,
  record: LocalRecord<E>,
): Promise<void> {
  await upsertRow(tx, entity, record);
  await indexRecord(tx, entity, record);
  tx.announce(entity, record.id);
}

/** Writes the user's edit: the record, its search entry and its SyncOp. */
export async function commitEdit<E extends Entity>(
  tx: Transaction,
  entity: E,
  record: LocalRecord<E>,
): Promise<LocalRecord<E>> {
  const edited = { ...record, updatedAt: nextEditTime(tx.now(), await findUpdatedAt(tx, entity, record.id)) };
  await storeRecord(tx, entity, edited);
  await tx.run('INSERT OR REPLACE INTO sync_ops (id, entity, recordId, op) VALUES (?, ?, ?, ?)', [
    tx.newId(),
    entity,
    record.id,
    isDeleted(record) ? 'delete' : 'upsert',
  ]);
  tx.announce('SyncOp', record.id);
  return edited;
}

/** Changes some fields of a stored record, as the user's edit. */
export async function amendRecord<E extends Entity>(
  tx: Transaction,
  entity: E,
  id: string,
  fields: Partial<LocalRecord<E>>,
): Promise<LocalRecord<E>> {
  return commitEdit(tx, entity, { ...(await requireRecord(tx, entity, id)), ...fields });
}
