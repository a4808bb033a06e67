import loadSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlValue } from '../src/db/sql';
import type { SqliteWorker } from '../src/platform/database.types';

const POOL_TRIES = 20;
const POOL_PAUSE_MS = 250;

let pool: SAHPoolUtil;
let database: Database;

/** A tab that has just closed or reloaded holds the files for a moment longer. */
async function openPool(): Promise<SAHPoolUtil> {
  const sqlite = await loadSqlite();
  const options = { preserveOnInitFailure: true, forceReinitIfPreviouslyFailed: true, verbosity: 0 };
  for (let tries = 1; ; tries++) {
    try {
      return await sqlite.installOpfsSAHPoolVfs(options);
    } catch (error) {
      if (tries === POOL_TRIES) throw error;
      await new Promise((resolve) => setTimeout(resolve, POOL_PAUSE_MS));
    }
  }
}

function runEach(statement: string, rows: SqlValue[][]): void {
  const prepared = database.prepare(statement);
  try {
    for (const row of rows) (row.length > 0 ? prepared.bind(row) : prepared).stepReset();
  } finally {
    prepared.finalize();
  }
}

const worker: SqliteWorker = {
  async open(name) {
    pool = await openPool();
    // Each account's database takes a slot, and so does its journal.
    await pool.reserveMinimumCapacity(pool.getFileCount() + 4);
    database = new pool.OpfsSAHPoolDb(`/${name}`);
    // This file system allows a write-ahead log only with an exclusive lock.
    database.exec(`PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL;
      PRAGMA temp_store = MEMORY; PRAGMA cache_size = -32768`);
  },
  all: (statement, params) => database.selectObjects(statement, params?.length ? params : undefined),
  runEach,
  script: (statements) => void database.exec(statements),
  close(erase) {
    const { filename } = database;
    database.close();
    if (erase) for (const suffix of ['', '-wal', '-journal']) pool.unlink(filename + suffix);
    pool.pauseVfs();
  },
};

expose(worker);
