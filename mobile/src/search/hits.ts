import type { Sql } from '../db/sql';
import { NEAR_CHARS } from './matches';
import type { SearchQuery, Term } from './query';
import { rowIdOf, selectJson, SLOTS_PER_SOURCE } from './textRows';

/** A set of the query's terms, one bit each. */
export type TermSet = number;

/** A row that holds some of the query's terms. */
export interface Hit {
  slot: number;
  terms: TermSet;
  /** It holds them all, close together and at the start of words. */
  isClose: boolean;
}

const quote = (folded: string): string => `"${folded.replaceAll('"', '""')}"`;

export const anySpellingOf = (...terms: Term[]): string =>
  terms.flatMap(({ spellings }) => spellings.map(quote)).join(' OR ');

/** Each letter costs a pass through the index, and on a row that has every term, their starts tell enough. */
const WORD_START = /^.{0,5}/u;

const termStartsClose = ({ terms }: SearchQuery): string =>
  `NEAR(${terms.map(({ atWordStart }) => quote(WORD_START.exec(atWordStart)![0])).join(' ')}, ${NEAR_CHARS})`;

/** Inside another word, a term this long is part of a compound, and no accident like "rna" in "internal". */
const TELLING_TERM_CHARS = 7;

function isCloseWhereverFound({ terms }: SearchQuery): boolean {
  const { spellings, atWordStart } = terms[0]!;
  return terms.length === 1 && (spellings[0] === atWordStart || spellings[0]!.length >= TELLING_TERM_CHARS);
}

/** The ids of the rows that an FTS5 expression matches, ascending. */
export function findRowIds(sql: Sql, expression: string, source?: number): Promise<number[]> {
  const range =
    source === undefined ? '' : `AND rowid >= ${rowIdOf(source, 0)} AND rowid < ${rowIdOf(source + 1, 0)}`;
  const statement = `SELECT json_group_array(rowid) AS json FROM search_index WHERE search_index MATCH ? ${range}`;
  return selectJson(sql, statement, [expression]);
}

/** Walks the ascending lists side by side, up to an Infinity that it puts at their ends. */
function mergeBySource(rowsOfTerms: number[][], closeRows: number[]): Map<number, Hit[]> {
  for (const rows of [...rowsOfTerms, closeRows]) rows.push(Infinity);
  const hitsBySource = new Map<number, Hit[]>();
  const cursors = rowsOfTerms.map(() => 0);
  const allTerms = 2 ** cursors.length - 1;
  let [closeCursor, sourceStart, sourceEnd, hits] = [0, 0, 0, [] as Hit[]];
  for (;;) {
    let rowId = Infinity;
    for (let term = 0; term < cursors.length; term++) {
      rowId = Math.min(rowId, rowsOfTerms[term]![cursors[term]!]!);
    }
    if (rowId === Infinity) return hitsBySource;

    let terms = 0;
    for (let term = 0; term < cursors.length; term++) {
      if (rowsOfTerms[term]![cursors[term]!] !== rowId) continue;
      terms |= 1 << term;
      cursors[term]!++;
    }
    while (closeRows[closeCursor]! < rowId) closeCursor++;
    const isClose = terms === allTerms && closeRows[closeCursor] === rowId;
    if (rowId >= sourceEnd) {
      const source = Math.floor(rowId / SLOTS_PER_SOURCE);
      [sourceStart, sourceEnd, hits] = [rowIdOf(source, 0), rowIdOf(source + 1, 0), []];
      hitsBySource.set(source, hits);
    }
    hits.push({ slot: (rowId - sourceStart) | 0, terms, isClose });
  }
}

/** Each source's hits by slot. There are none if a term stands nowhere, unless it is one of `optional`. */
export async function findHits(sql: Sql, query: SearchQuery, optional: TermSet): Promise<Map<number, Hit[]>> {
  const rowsOfTerms: number[][] = [];
  for (const [index, term] of query.terms.entries()) {
    const rows = await findRowIds(sql, anySpellingOf(term));
    if (rows.length === 0 && !(optional & (1 << index))) return new Map();
    rowsOfTerms.push(rows);
  }
  const closeRows = isCloseWhereverFound(query)
    ? rowsOfTerms[0]!
    : await findRowIds(sql, termStartsClose(query));
  return mergeBySource(rowsOfTerms, closeRows);
}
