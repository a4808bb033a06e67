// The library's own JavaScript, over a native half that is real SQLite in a real file.
import Database from 'better-sqlite3';
import { mkdirSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { disk } from '../fileSystem/disk';

/** SQLite's errors belong to Node's realm, where Jest's `instanceof Error` does not know them. */
function inThisRealm(call) {
  try {
    return call();
  } catch (error) {
    throw new Error(error.message);
  }
}

class NativeDatabase {
  constructor(path) {
    this.connection = new Database(path);
  }
  async initAsync() {}
  async execAsync(source) {
    inThisRealm(() => this.connection.exec(source));
  }
  async prepareAsync(statement, source) {
    statement.prepared = inThisRealm(() => this.connection.prepare(source));
  }
  async closeAsync() {
    this.connection.close();
  }
}

class NativeStatement {
  async runAsync(_database, params) {
    const values = Object.values(params);
    this.rows = [];
    if (this.prepared.reader) this.rows = inThisRealm(() => this.prepared.raw().all(values));
    else inThisRealm(() => this.prepared.run(values));
    return { lastInsertRowId: 0, changes: 0, firstRowValues: this.rows.shift() ?? [] };
  }
  async getAllAsync() {
    return this.rows;
  }
  async getColumnNamesAsync() {
    return this.prepared.reader ? this.prepared.columns().map(({ name }) => name) : [];
  }
  async finalizeAsync() {}
}

const build = join(dirname(require.resolve('expo-sqlite/package.json')), 'build');
jest.doMock(join(build, 'ExpoSQLite.js'), () => ({
  __esModule: true,
  default: {
    NativeDatabase,
    NativeStatement,
    get defaultDatabaseDirectory() {
      return join(disk.documents(), 'SQLite');
    },
    ensureDatabasePathExistsAsync: async (path) => mkdirSync(dirname(path), { recursive: true }),
    deleteDatabaseAsync: async (path) => rmSync(path),
  },
}));
jest.doMock(join(build, 'SQLiteDevToolsClient.js'), () => ({
  registerDatabaseForDevToolsAsync() {},
  unregisterDatabaseForDevToolsAsync() {},
}));

module.exports = jest.requireActual(join(build, 'SQLiteDatabase.js'));
