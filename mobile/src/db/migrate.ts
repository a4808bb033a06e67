import { RECORD_TABLES } from './migrations/001-records';
import { SYNC_TABLES } from './migrations/002-sync';
import { SEARCH_TABLES } from './migrations/003-search';
import { DEVICE_TABLES } from './migrations/004-device';
import { RECORDING_DRAFT_TABLES } from './migrations/005-recording-drafts';
import { Refusal } from './refusal';
import { firstRow, type Sql } from './sql';

/** A released migration never changes: add the next one. */
const MIGRATIONS = [RECORD_TABLES, SYNC_TABLES, SEARCH_TABLES, DEVICE_TABLES, RECORDING_DRAFT_TABLES];

export async function migrate(sql: Sql): Promise<void> {
  const applied = (await firstRow<{ user_version: number }>(sql, 'PRAGMA user_version'))?.user_version ?? 0;
  if (applied > MIGRATIONS.length) throw new Refusal('newerDatabase');
  if (applied === MIGRATIONS.length) return;
  for (const migration of MIGRATIONS.slice(applied)) await sql.script(migration);
  await sql.script(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
