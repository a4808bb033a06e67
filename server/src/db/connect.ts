import Sqlite from 'better-sqlite3';
import {
  type DatabaseConnection,
  Kysely,
  PostgresAdapter,
  PostgresDialect,
  type SqliteDatabase,
  SqliteDialect,
  SqliteDriver,
} from 'kysely';
import pg from 'pg';
import type { Db } from './schema';

const MAX_KEPT_STATEMENTS = 500;

/** Kysely prepares every query anew, which costs more than running most of them. */
function keepingStatements(database: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => database.close(),
    prepare(sql) {
      if (statements.size >= MAX_KEPT_STATEMENTS) statements.clear();
      const statement = statements.get(sql) ?? database.prepare(sql);
      statements.set(sql, statement);
      return statement;
    },
  };
}

export function connectSqlite(path: string): Db {
  const database = new Sqlite(path);
  database.pragma('journal_mode = WAL');
  // A confirmed write must outlive a power cut.
  database.pragma('synchronous = FULL');
  // Deleted text is overwritten, not left in the file's free pages.
  database.pragma('secure_delete = ON');

  // On a full disk SQLite rolls back by itself, and a second rollback's error would hide the cause.
  class Driver extends SqliteDriver {
    override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
      if (database.inTransaction) await super.rollbackTransaction(connection);
    }
  }
  const config = { database: keepingStatements(database) };
  const dialect = new SqliteDialect(config);
  dialect.createDriver = () => new Driver(config);
  return new Kysely({ dialect });
}

export function connectPostgres(connectionString: string): Db {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // A lost connection fails its own query and is replaced. Unheard, its event would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

export const isPostgres = (db: Db): boolean => db.getExecutor().adapter instanceof PostgresAdapter;
