import type { SqlConnection, SqlValue } from '../db/sql';

export interface DeviceDatabase extends SqlConnection {
  /** Closes the database and deletes its file. */
  erase(): Promise<void>;
}

/** What the browser's database worker offers. */
export interface SqliteWorker {
  open(name: string): Promise<void>;
  all(statement: string, params?: SqlValue[]): unknown[];
  runEach(statement: string, rows: SqlValue[][]): void;
  script(statements: string): void;
  close(erase: boolean): void;
}
