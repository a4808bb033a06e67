import { Migrator, sql } from 'kysely';
import { isPostgres } from './connect';
import * as initial from './migrations/001-initial';
import type { Db } from './schema';

const MIGRATIONS = { '001-initial': initial };

async function currentSchema(db: Db): Promise<string | undefined> {
  if (!isPostgres(db)) return undefined;
  const { rows } = await sql<{ name: string }>`SELECT current_schema() AS name`.execute(db);
  return rows[0]?.name;
}

/** Safe when several servers start at once. */
export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
    // Unless told, Kysely takes a migration table in any schema for its own.
    migrationTableSchema: await currentSchema(db),
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error as Error;
}
