import { type Kysely, sql } from 'kysely';
import type { Db, Tables } from './schema';

type Row = Record<string, unknown>;
type UntypedDb = Kysely<Record<string, Row>>;

/** Each table's key, parents first. A backup leaves out the tables that have `null`. */
const TABLE_KEYS: { [Name in keyof Tables]: (keyof Tables[Name])[] | null } = {
  instance: ['epoch'],
  users: ['id'],
  signIns: ['tokenHash'],
  records: ['userId', 'stamp'],
  files: ['storagePath'],
  textJobs: ['userId', 'recordId'],
  resetLinks: null,
  attempts: null,
  looseFiles: null,
};
/** Few, because one record can hold a book's text. */
const PAGE_ROWS = 50;

async function copyTable(from: UntypedDb, to: UntypedDb, table: string, key: string[]): Promise<void> {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  const firstPage = from.selectFrom(table).selectAll().orderBy(columns).limit(PAGE_ROWS);
  let rows = await firstPage.execute();
  while (rows.length > 0) {
    await to.insertInto(table).values(rows).execute();
    const lastKey = sql.join(key.map((column) => rows.at(-1)?.[column]));
    rows = await firstPage.where(sql<boolean>`(${columns}) > (${lastKey})`).execute();
  }
}

/** Replaces what `to` holds with what `from` holds. Either may be SQLite or PostgreSQL. */
export async function copyTables(from: Db, to: Db): Promise<void> {
  const [source, target] = [from, to] as unknown as [UntypedDb, UntypedDb];
  const tables = Object.entries(TABLE_KEYS).flatMap(([name, key]) => (key ? [{ name, key }] : []));
  for (const { name } of tables.toReversed()) await target.deleteFrom(name).execute();
  for (const { name, key } of tables) await copyTable(source, target, name, key);
}
