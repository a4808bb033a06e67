export type SqlValue = string | number | null;

export interface Sql {
  all<Row>(statement: string, params?: SqlValue[]): Promise<Row[]>;
  run(statement: string, params?: SqlValue[]): Promise<void>;
  /** Prepares the statement once and runs it for each row of parameters. */
  runEach(statement: string, rows: SqlValue[][]): Promise<void>;
  /** Runs several statements that take no parameters. */
  script(statements: string): Promise<void>;
}

/** One connection to one SQLite database. */
export interface SqlConnection extends Sql {
  close(): Promise<void>;
}

export async function firstRow<Row>(sql: Sql, statement: string, params?: SqlValue[]): Promise<Row | null> {
  const [row] = await sql.all<Row>(statement, params);
  return row ?? null;
}
