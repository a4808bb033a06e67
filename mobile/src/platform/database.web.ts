import { wrap } from 'comlink';
import { Refusal } from '../db/refusal';
import type { SqlValue } from '../db/sql';
import type { DeviceDatabase, SqliteWorker } from './database.types';

/** expo-sqlite's web build has no FTS5, so browsers run sqlite-wasm in a worker. */
export async function openDatabase(name: string): Promise<DeviceDatabase> {
  // Without this, a browser short of space may throw away notes that have not synced.
  void navigator.storage.persist();
  // Metro would try to bundle a worker made by a plain `new Worker(…)`.
  const thread = new window.Worker('/sqlite/worker.js', { type: 'module' });
  const worker = wrap<SqliteWorker>(thread);
  const loadFailure = new Promise(
    (_, reject) => (thread.onerror = () => reject(new Refusal('appNotLoaded'))),
  );
  await Promise.race([worker.open(name), loadFailure]).catch((error: unknown) => {
    thread.terminate();
    throw error;
  });

  let isOpen = true;
  // A stopped worker would never answer.
  const live = (): typeof worker => {
    if (!isOpen) throw new Error('The database is closed');
    return worker;
  };
  async function close(erase: boolean): Promise<void> {
    const closing = live().close(erase);
    isOpen = false;
    await closing.finally(() => thread.terminate());
  }
  return {
    all: <Row>(statement: string, params?: SqlValue[]) => live().all(statement, params) as Promise<Row[]>,
    run: (statement, params = []) => live().runEach(statement, [params]),
    runEach: (statement, rows) => live().runEach(statement, rows),
    script: (statements) => live().script(statements),
    close: () => close(false),
    erase: () => close(true),
  };
}
