import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { connectPostgres, connectSqlite } from '../../src/db/connect';
import { migrate } from '../../src/db/migrate';

/** An empty schema of its own in the PostgreSQL at TEST_DATABASE_URL, or undefined if that is not set. */
export async function createPostgresSchema() {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const run = async (statement: string) => {
    const db = connectPostgres(serverUrl);
    await sql.raw(statement).execute(db);
    await db.destroy();
  };
  await run(`CREATE SCHEMA ${name}`);
  const url = new URL(serverUrl);
  url.searchParams.set('options', `-c search_path=${name}`);
  return { url: url.href, drop: () => run(`DROP SCHEMA ${name} CASCADE`) };
}

/** A migrated, empty database: PostgreSQL where TEST_DATABASE_URL is set, else SQLite in memory. */
export async function openTestDatabase() {
  const schema = await createPostgresSchema();
  const db = schema ? connectPostgres(schema.url) : connectSqlite(':memory:');
  await migrate(db);
  return {
    db,
    async close() {
      await db.destroy();
      await schema?.drop();
    },
  };
}
