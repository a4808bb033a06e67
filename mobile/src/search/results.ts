import type { Sql } from '../db/sql';
import { parseQuery, type SearchQuery } from './query';
import { rankResults, type RankedResult, type RankedSource } from './ranking';
import { markMatches, snippetOf, type Snippet } from './snippet';
import type { SearchedSubject } from './sources';
import { readTexts, rowIdOf, TITLE_SLOT } from './textRows';

export const RESULTS_PER_SCREEN = 6;
const FIRST_PAGES_PER_PDF = 3;

export interface PdfMatch {
  attachmentId: string;
  fileName: Snippet;
  /** The first of the matching pages, best first. */
  pages: { page: number; snippet: Snippet }[];
  matchingPageCount: number;
}

export interface SearchResult {
  kind: 'meeting' | 'todo';
  id: string;
  subjectId: string;
  title: Snippet;
  /** A meeting's day, or a to-do's due instant. */
  date: string | null;
  isDone: boolean;
  /** No one page or note holds all the words. */
  isScattered: boolean;
  note: Snippet | null;
  pdfs: PdfMatch[];
}

/** Which of a search's results are wanted. */
export interface SearchWindow {
  subjectId?: string;
  resultCount?: number;
  /** By attachment id, for the PDFs that show more than their first pages. */
  pageCounts?: Record<string, number>;
}

export interface SearchOutcome {
  /** Every subject with results, whatever the window, best first. */
  subjects: (SearchedSubject & { resultCount: number })[];
  /** Of the window's subject, or of all. */
  totalCount: number;
  results: SearchResult[];
}

/** A ranking of the library as it was. Snippets are made only for what is shown, and only once. */
export interface Search {
  show(sql: Sql, window?: SearchWindow): Promise<SearchOutcome>;
}

const matchingPages = ({ slots }: RankedSource): number[] => slots.filter((slot) => slot !== TITLE_SLOT);

function shownSlots(ranked: RankedSource, { pageCounts }: SearchWindow): number[] {
  const { entity, recordId } = ranked.source;
  if (entity === 'Note') return ranked.slots.slice(0, 1);
  return matchingPages(ranked).slice(0, pageCounts?.[recordId] ?? FIRST_PAGES_PER_PDF);
}

function describe(
  { sources, isScattered }: RankedResult,
  window: SearchWindow,
  query: SearchQuery,
  snippets: Map<number, Snippet>,
): SearchResult {
  const snippetAt = ({ source }: RankedSource, slot: number): Snippet =>
    snippets.get(rowIdOf(source.key, slot)) ?? [];
  const { entity, resultId, subjectId, title, date, done } = sources[0].source;
  const note = sources.find(({ source }) => source.entity === 'Note');
  return {
    kind: entity === 'TodoItem' ? 'todo' : 'meeting',
    id: resultId,
    subjectId,
    title: markMatches(title, query),
    date,
    isDone: done === 1,
    isScattered,
    note: note ? snippetAt(note, note.slots[0]!) : null,
    pdfs: sources
      .filter(({ source }) => source.entity === 'Attachment')
      .map((pdf) => ({
        attachmentId: pdf.source.recordId,
        fileName: markMatches(pdf.source.fileName!, query),
        pages: shownSlots(pdf, window).map((page) => ({ page, snippet: snippetAt(pdf, page) })),
        matchingPageCount: matchingPages(pdf).length,
      })),
  };
}

export async function startSearch(sql: Sql, query: SearchQuery): Promise<Search> {
  const subjects = await rankResults(sql, query);
  const snippets = new Map<number, Snippet>();
  return {
    async show(sql, window = {}) {
      const { subjectId, resultCount = RESULTS_PER_SCREEN } = window;
      const all = subjects.flatMap(({ id, results }) => (!subjectId || id === subjectId ? results : []));
      const shown = all.slice(0, resultCount);
      const missing = shown
        .flatMap(({ sources }) => sources)
        .flatMap((ranked) => shownSlots(ranked, window).map((slot) => rowIdOf(ranked.source.key, slot)))
        .filter((rowId) => !snippets.has(rowId));
      if (missing.length > 0) {
        for (const [rowId, text] of await readTexts(sql, missing))
          snippets.set(rowId, snippetOf(text, query));
      }
      return {
        subjects: subjects.map(({ id, name, color, results }) => ({
          id,
          name,
          color,
          resultCount: results.length,
        })),
        totalCount: all.length,
        results: shown.map((result) => describe(result, window, query, snippets)),
      };
    },
  };
}

/** One search, from typed text to results with snippets. Null if the text is too short. */
export async function searchLibrary(
  sql: Sql,
  text: string,
  window?: SearchWindow,
): Promise<SearchOutcome | null> {
  const query = parseQuery(text);
  return query && (await startSearch(sql, query)).show(sql, window);
}
