import { RECORD_SCHEMAS, type Entity, type RecordOf } from '@class-notes/shared/records';
import { firstRow, type Sql, type SqlValue } from './sql';

/** A record as the device keeps it. A PDF's text stands once, in the search tables. */
export type LocalRecord<E extends Entity> = E extends Entity ? Omit<RecordOf<E>, 'pdfText'> : never;
export type LocalAttachment = LocalRecord<'Attachment'>;

export const TABLE_OF: Record<Entity, string> = {
  Subject: 'subjects',
  Meeting: 'meetings',
  Note: 'notes',
  Attachment: 'attachments',
  Recording: 'recordings',
  TodoItem: 'todos',
};

const BOOLEAN_COLUMNS = ['deleted', 'deletedWithMeeting', 'expired', 'done', 'addToCalendar'];
const JSON_COLUMNS = ['clock', 'seenNoteClock', 'blockTimestamps'];

function toSqlValue(value: unknown): SqlValue {
  if (value === undefined) return null;
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : (value as SqlValue);
}

/** Runs a query whose rows hold a record's columns, and gives booleans and maps their types back. */
export async function selectRows<Row>(sql: Sql, statement: string, params?: SqlValue[]): Promise<Row[]> {
  const rows = await sql.all<Record<string, unknown>>(statement, params);
  for (const row of rows) {
    for (const column of BOOLEAN_COLUMNS) if (column in row) row[column] = row[column] === 1;
    for (const column of JSON_COLUMNS) {
      const json = row[column];
      if (typeof json === 'string') row[column] = JSON.parse(json);
    }
  }
  return rows as Row[];
}

export function selectRecords<E extends Entity>(
  sql: Sql,
  entity: E,
  condition: string,
  params?: SqlValue[],
): Promise<LocalRecord<E>[]> {
  return selectRows(sql, `SELECT * FROM ${TABLE_OF[entity]} WHERE ${condition}`, params);
}

/** Finds deleted records too. */
export async function findRecord<E extends Entity>(
  sql: Sql,
  entity: E,
  id: string,
): Promise<LocalRecord<E> | null> {
  const [record] = await selectRecords(sql, entity, 'id = ?', [id]);
  return record ?? null;
}

export async function findUpdatedAt(sql: Sql, entity: Entity, id: string): Promise<string | undefined> {
  const statement = `SELECT updatedAt FROM ${TABLE_OF[entity]} WHERE id = ?`;
  return (await firstRow<{ updatedAt: string }>(sql, statement, [id]))?.updatedAt;
}

export function upsertRow<E extends Entity>(sql: Sql, entity: E, record: LocalRecord<E>): Promise<void> {
  const columns = Object.keys(RECORD_SCHEMAS[entity].shape).filter((column) => column !== 'pdfText');
  const fields: Record<string, unknown> = record;
  return sql.run(
    `INSERT OR REPLACE INTO ${TABLE_OF[entity]} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
    columns.map((column) => toSqlValue(fields[column])),
  );
}
