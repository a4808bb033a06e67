import { firstRow, type Sql } from '../db/sql';
import { NEAR_CHARS } from './matches';
import type { SearchQuery, Term } from './query';
import { rowIdOf, SLOTS_PER_SOURCE } from './textRows';

const quote = (folded: string): string => `"${folded.replaceAll('"', '""')}"`;

export const anySpellingOf = (...terms: Term[]): string =>
  terms.flatMap(({ spellings }) => spellings.map(quote)).join(' OR ');

export const allTermsClose = ({ terms }: SearchQuery): string =>
  `NEAR(${terms.map(({ atWordStart }) => quote(atWordStart)).join(' ')}, ${NEAR_CHARS})`;

/** The ids of the rows that an FTS5 expression matches, ascending. One JSON value crosses a bridge fastest. */
export async function findRowIds(sql: Sql, expression: string, source?: number): Promise<number[]> {
  const range =
    source === undefined
      ? ''
      : `AND rowid BETWEEN ${rowIdOf(source, 0)} AND ${rowIdOf(source, SLOTS_PER_SOURCE - 1)}`;
  const row = await firstRow<{ ids: string }>(
    sql,
    `SELECT json_group_array(rowid) AS ids FROM search_index WHERE search_index MATCH ? ${range}`,
    [expression],
  );
  return JSON.parse(row!.ids) as number[];
}
