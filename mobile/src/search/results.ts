import type { Sql } from '../db/sql';
import { parseQuery, type SearchQuery } from './query';
import { bestSlotsOf, rankResults, type RankedResult, type RankedSource } from './ranking';
import { markMatches, snippetOf, type Snippet } from './snippet';
import type { SearchedSubject, Source } from './sources';
import { readTexts, rowIdOf, SLOTS_PER_SOURCE } from './textRows';

/** Enough titles, names and snippets to fill a tall screen. */
export const LINES_PER_SCREEN = 16;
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
  /** Without it, one screenful. */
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

/** A source with the rows that it shows. */
interface ShownSource {
  source: Source;
  rowIds: number[];
  matchingCount: number;
}

function shownSourceOf(ranked: RankedSource, { pageCounts }: SearchWindow): ShownSource {
  const { source } = ranked;
  const slots = bestSlotsOf(ranked);
  const count = source.entity === 'Note' ? 1 : (pageCounts?.[source.recordId] ?? FIRST_PAGES_PER_PDF);
  return {
    source,
    rowIds: slots.slice(0, count).map((slot) => rowIdOf(source.key, slot)),
    matchingCount: slots.length,
  };
}

/** The sources of each result that the window takes. */
function takeWindow(results: RankedResult[], window: SearchWindow): ShownSource[][] {
  const taken: ShownSource[][] = [];
  let lines = 0;
  for (const { sources } of results) {
    if (window.resultCount === undefined ? lines >= LINES_PER_SCREEN : taken.length >= window.resultCount)
      break;
    const shown = sources.map((ranked) => shownSourceOf(ranked, window));
    taken.push(shown);
    // A PDF takes a line for its name, its first pages, and one to ask for more.
    for (const { source, matchingCount } of shown) {
      if (source.entity === 'Note') lines++;
      if (source.entity === 'Attachment') lines += 1 + Math.min(matchingCount, FIRST_PAGES_PER_PDF + 1);
    }
    lines++;
  }
  return taken;
}

function describe(
  shown: ShownSource[],
  isScattered: boolean,
  query: SearchQuery,
  snippets: Map<number, Snippet>,
): SearchResult {
  const { entity, resultId, subjectId, title, date, done } = shown[0]!.source;
  const note = shown.find(({ source }) => source.entity === 'Note');
  return {
    kind: entity === 'TodoItem' ? 'todo' : 'meeting',
    id: resultId,
    subjectId,
    title: markMatches(title, query),
    date: date || null,
    isDone: done === 1,
    isScattered,
    note: note ? snippets.get(note.rowIds[0]!)! : null,
    pdfs: shown
      .filter(({ source }) => source.entity === 'Attachment')
      .map(({ source, rowIds, matchingCount }) => ({
        attachmentId: source.recordId,
        fileName: markMatches(source.fileName!, query),
        pages: rowIds.map((rowId) => ({ page: rowId % SLOTS_PER_SOURCE, snippet: snippets.get(rowId)! })),
        matchingPageCount: matchingCount,
      })),
  };
}

export async function startSearch(sql: Sql, query: SearchQuery): Promise<Search> {
  const subjects = await rankResults(sql, query);
  const snippets = new Map<number, Snippet>();
  return {
    async show(sql, window = {}) {
      const all = subjects.flatMap(({ id, results }) => ((window.subjectId ?? id) === id ? results : []));
      const shown = takeWindow(all, window);
      const missing = shown.flat().flatMap(({ rowIds }) => rowIds.filter((rowId) => !snippets.has(rowId)));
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
        results: shown.map((sources, index) => describe(sources, all[index]!.isScattered, query, snippets)),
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
