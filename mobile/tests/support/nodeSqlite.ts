import Database from 'better-sqlite3';
import type { SqlConnection } from '../../src/db/sql';

export function openNodeSqlite(path = ':memory:'): SqlConnection {
  const database = new Database(path);
  return {
    all: async (statement, params = []) => database.prepare(statement).all(params),
    run: async (statement, params = []) => void database.prepare(statement).run(params),
    async runEach(statement, rows) {
      const prepared = database.prepare(statement);
      for (const row of rows) prepared.run(row);
    },
    script: async (statements) => void database.exec(statements),
    close: async () => void database.close(),
  };
}
