import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DeviceDatabase } from './database.types';

export async function openDatabase(name: string): Promise<DeviceDatabase> {
  // FTS5 finalises its own statements on closing, and crashes if they were finalised for it.
  const database = await openDatabaseAsync(name, { finalizeUnusedStatementsBeforeClosing: false });
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA temp_store = MEMORY');
  return {
    all: (statement, params = []) => database.getAllAsync(statement, params),
    run: async (statement, params = []) => void (await database.runAsync(statement, params)),
    async runEach(statement, rows) {
      const prepared = await database.prepareAsync(statement);
      try {
        for (const row of rows) await prepared.executeAsync(row);
      } finally {
        await prepared.finalizeAsync();
      }
    },
    script: (statements) => database.execAsync(statements),
    close: () => database.closeAsync(),
    async erase() {
      await database.closeAsync();
      await deleteDatabaseAsync(name);
    },
  };
}
