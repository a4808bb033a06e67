import { firstRow, type Sql } from './sql';

/** The size of the attachments and recordings whose bytes this device holds. */
export async function measureHeldFiles(sql: Sql): Promise<number> {
  const heldIn = (table: string): string =>
    `(SELECT total(sizeBytes) FROM ${table} JOIN local_files ON recordId = id)`;
  const row = await firstRow<{ bytes: number }>(
    sql,
    `SELECT ${heldIn('attachments')} + ${heldIn('recordings')} AS bytes`,
  );
  return row?.bytes ?? 0;
}
