import type { Entity } from '@class-notes/shared/records';
import type { FileStore } from './fileStore';
import { migrate } from './migrate';
import type { Sql, SqlConnection } from './sql';

export type Topic = Entity | 'SyncOp' | 'LocalFile';

export interface Change {
  topic: Topic;
  id: string;
}

export interface Environment {
  userId: string;
  now(): number;
  newId(): string;
}

export interface Transaction extends Sql, Environment {
  /** Tells subscribers what changed, once the transaction has committed. */
  announce(topic: Topic, id: string): void;
}

/** One account's records and files on this device. */
export interface Library extends Environment {
  files: FileStore;
  /** Calls run one at a time, so `work` must not call `read` or `write` itself. */
  read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  subscribe(listener: (changes: Change[]) => void): () => void;
  close(): Promise<void>;
}

export async function openLibrary(
  connection: SqlConnection,
  files: FileStore,
  environment: Environment,
): Promise<Library> {
  const listeners = new Set<(changes: Change[]) => void>();
  let lastTurn: Promise<unknown> = Promise.resolve();

  function takeTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => undefined);
    return turn;
  }

  async function transact<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const changes: Change[] = [];
    let result: Result;
    await connection.script('BEGIN IMMEDIATE');
    try {
      result = await work({
        ...connection,
        ...environment,
        announce: (topic, id) => void changes.push({ topic, id }),
      });
      await connection.script('COMMIT');
    } catch (error) {
      // After a full disk SQLite has rolled back by itself, and the first error is the one to report.
      await connection.script('ROLLBACK').catch(() => undefined);
      throw error;
    }
    if (changes.length > 0) listeners.forEach((listener) => listener(changes));
    return result;
  }

  const library: Library = {
    ...environment,
    files,
    read: (work) => takeTurn(() => work(connection)),
    write: (work) => takeTurn(() => transact(work)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () => takeTurn(() => connection.close()),
  };
  await library.write(migrate);
  return library;
}
