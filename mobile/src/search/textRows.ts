import { fold } from '@class-notes/shared/fold';
import type { Entity } from '@class-notes/shared/records';
import { firstRow, type Sql } from '../db/sql';

export const SLOTS_PER_SOURCE = 2 ** 20;
/** A title or name is in this slot, and a PDF's page in the slot of its number. */
export const TITLE_SLOT = 0;
/** Bounds the folded text in memory, and the time for which folding holds the thread. */
const ROWS_PER_BATCH = 50;

export interface TextRow {
  slot: number;
  text: string;
  stride?: number | null;
}

export const rowIdOf = (source: number, slot: number): number => source * SLOTS_PER_SOURCE + slot;

/** Runs a query that gives one value, named `json`. That leaves SQLite far faster than many rows do. */
export async function selectJson<Value>(sql: Sql, statement: string, params: string[]): Promise<Value> {
  return JSON.parse((await firstRow<{ json: string }>(sql, statement, params))!.json) as Value;
}

export async function findSource(sql: Sql, entity: Entity, recordId: string): Promise<number | undefined> {
  const statement = 'SELECT key FROM search_sources WHERE entity = ? AND recordId = ?';
  return (await firstRow<{ key: number }>(sql, statement, [entity, recordId]))?.key;
}

export async function ensureSource(sql: Sql, entity: Entity, recordId: string): Promise<number> {
  const known = await findSource(sql, entity, recordId);
  if (known !== undefined) return known;
  await sql.run('INSERT INTO search_sources (entity, recordId) VALUES (?, ?)', [entity, recordId]);
  return (await findSource(sql, entity, recordId))!;
}

export function readRows(
  sql: Sql,
  source: number,
  firstSlot: number,
  lastSlot = SLOTS_PER_SOURCE - 1,
): Promise<TextRow[]> {
  return sql.all(
    `SELECT id % ${SLOTS_PER_SOURCE} AS slot, stride, text FROM search_texts WHERE id BETWEEN ? AND ? ORDER BY id`,
    [rowIdOf(source, firstSlot), rowIdOf(source, lastSlot)],
  );
}

/** The texts of these rows, by ascending id. */
export async function readTexts(sql: Sql, rowIds: number[]): Promise<Map<number, string>> {
  const rows = await sql.all<{ id: number; text: string }>(
    'SELECT id, text FROM search_texts WHERE id IN (SELECT value FROM json_each(?)) ORDER BY id',
    [JSON.stringify(rowIds)],
  );
  return new Map(rows.map(({ id, text }) => [id, text]));
}

// The drivers bind every number as a float, and FTS5 wants its row ids as integers.
const ROW_ID = 'CAST(? AS INTEGER)';

/** Turns the `stored` rows into the `wanted` ones, and leaves alone those that are equal. */
export async function replaceRows(
  sql: Sql,
  source: number,
  stored: TextRow[],
  wanted: TextRow[],
): Promise<void> {
  const outdated = new Map(stored.map((row) => [row.slot, row]));
  const added = wanted.filter(({ slot, text, stride = null }) => {
    const old = outdated.get(slot);
    return !(old?.text === text && old.stride === stride && outdated.delete(slot));
  });

  if (outdated.size > 0) {
    const ids = [...outdated.keys()].map((slot) => [rowIdOf(source, slot)]);
    await sql.runEach('DELETE FROM search_texts WHERE id = ?', ids);
    await sql.runEach(`DELETE FROM search_index WHERE rowid = ${ROW_ID}`, ids);
  }
  for (let from = 0; from < added.length; from += ROWS_PER_BATCH) {
    const batch = added.slice(from, from + ROWS_PER_BATCH);
    await sql.runEach(
      'INSERT INTO search_texts (id, stride, text) VALUES (?, ?, ?)',
      batch.map(({ slot, stride = null, text }) => [rowIdOf(source, slot), stride, text]),
    );
    await sql.runEach(
      `INSERT INTO search_index (rowid, folded) VALUES (${ROW_ID}, ?)`,
      batch.map(({ slot, text }) => [rowIdOf(source, slot), fold(text)]),
    );
  }
}
