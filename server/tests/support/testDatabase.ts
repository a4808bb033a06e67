import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { connectPostgres, connectSqlite } from '../../src/db/connect';
import { migrate } from '../../src/db/migrate';

/**
 * An empty database of its own in the PostgreSQL at TEST_DATABASE_URL, or undefined if that is not set.
 * A schema would not do: Kysely's migrator reads every schema, and fails on one that is being dropped.
 */
export async function createPostgresDatabase() {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const run = async (statement: string) => {
    const db = connectPostgres(serverUrl);
    await sql.raw(statement).execute(db);
    await db.destroy();
  };
  await run(`CREATE DATABASE ${name} TEMPLATE template0`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return { url: url.href, drop: () => run(`DROP DATABASE ${name} WITH (FORCE)`) };
}

/** A migrated, empty database: PostgreSQL where TEST_DATABASE_URL is set, else SQLite in memory. */
export async function openTestDatabase() {
  const postgres = await createPostgresDatabase();
  const db = postgres ? connectPostgres(postgres.url) : connectSqlite(':memory:');
  await migrate(db);
  return {
    db,
    async close() {
      await db.destroy();
      await postgres?.drop();
    },
  };
}
