import type { Sql } from '../db/sql';
import { anySpellingOf, findRowIds } from './hits';
import { findMatches, type TextRange } from './matches';
import type { SearchQuery } from './query';
import { findSource, readTexts, SLOTS_PER_SOURCE, TITLE_SLOT } from './textRows';

export interface PageMatches {
  page: number;
  text: string;
  matches: TextRange[];
}

/** The pages of one PDF that hold any of the query's terms, in order. */
export async function findInPdf(sql: Sql, attachmentId: string, query: SearchQuery): Promise<PageMatches[]> {
  const source = await findSource(sql, 'Attachment', attachmentId);
  if (source === undefined) return [];
  const rowIds = await findRowIds(sql, anySpellingOf(...query.terms), source);
  const texts = await readTexts(
    sql,
    rowIds.filter((id) => id % SLOTS_PER_SOURCE !== TITLE_SLOT),
  );
  return [...texts].map(([id, text]) => ({
    page: id % SLOTS_PER_SOURCE,
    text,
    matches: findMatches(text, query),
  }));
}
