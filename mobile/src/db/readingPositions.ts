import type { Library } from './library';
import { firstRow, type Sql } from './sql';

/** The page at which this device last left a PDF. */
export async function lastPageOf(sql: Sql, attachmentId: string): Promise<number> {
  const statement = 'SELECT page FROM reading_positions WHERE attachmentId = ?';
  return (await firstRow<{ page: number }>(sql, statement, [attachmentId]))?.page ?? 1;
}

/** Saves each page at once. While a save waits for its turn, later pages take its place. */
export function createBookmark(library: Library, attachmentId: string): (page: number) => void {
  let waitingPage: number | null = null;
  return (page) => {
    const isWaiting = waitingPage !== null;
    waitingPage = page;
    if (isWaiting) return;
    library
      .write((tx) => {
        const values = [attachmentId, waitingPage];
        waitingPage = null;
        return tx.run('INSERT OR REPLACE INTO reading_positions (attachmentId, page) VALUES (?, ?)', values);
      })
      // A full disk must not interrupt reading.
      .catch(() => (waitingPage = null));
  };
}
