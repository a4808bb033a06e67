import { findBestMatch, findMatches } from '../search/matches';
import type { PageMatches } from '../search/pdfPages';
import { parseQuery, type SearchQuery } from '../search/query';
import { snippetAround, type Snippet } from '../search/snippet';

export interface PdfMatch {
  onPage: PageMatches;
  indexOnPage: number;
}

export interface FindResult {
  query: SearchQuery;
  pages: PageMatches[];
  matches: PdfMatch[];
}

/** Gives the pages that hold any of a query's terms, in order. */
export type PageSearch = (query: SearchQuery) => Promise<PageMatches[]>;

async function resultOf(query: SearchQuery, search: PageSearch): Promise<FindResult> {
  const pages = (await search(query)).filter(({ matches }) => matches.length > 0);
  const matches = pages.flatMap((onPage) =>
    onPage.matches.map((_, indexOnPage) => ({ onPage, indexOnPage })),
  );
  return { query, pages, matches };
}

/**
 * Several words are sought as a phrase, as in any viewer. Where the PDF lacks that phrase, or the page
 * that Search named does, they are sought one by one, as Search does. Null if `typed` is too short.
 */
export async function findTyped(
  typed: string,
  search: PageSearch,
  namedPage?: number,
): Promise<FindResult | null> {
  const words = parseQuery(typed);
  if (!words) return null;
  const phrase = words.terms.length > 1 && parseQuery(`"${typed}"`);
  if (phrase && phrase.terms.length === 1) {
    const result = await resultOf(phrase, search);
    if (result.pages.some(({ page }) => page === (namedPage ?? page))) return result;
  }
  return resultOf(words, search);
}

/** The first match from this page on, or else the first of all. After Search, the one its snippet showed. */
export function startingMatch({ query, matches }: FindResult, page: number, isFromSearch: boolean): number {
  const first = matches.findIndex(({ onPage }) => onPage.page >= page);
  if (first < 0 || !isFromSearch) return Math.max(first, 0);
  const { onPage } = matches[first]!;
  const { best } = findBestMatch(onPage.text, query)!;
  return first + onPage.matches.findIndex(({ start }) => start === best.start);
}

/** Searches text that the viewer reads itself, for a PDF whose text the server has not sent. */
export function searchByReading(pageCount: number, readPage: (page: number) => Promise<string>): PageSearch {
  let reading: Promise<string[]> | undefined;
  async function readAll(): Promise<string[]> {
    const texts: string[] = [];
    // One damaged page must not hide the matches on the others.
    for (let page = 1; page <= pageCount; page++) texts.push(await readPage(page).catch(() => ''));
    return texts;
  }
  return async (query) =>
    (await (reading ??= readAll())).map((text, index) => ({
      page: index + 1,
      text,
      matches: findMatches(text, query),
    }));
}

/** The text around a match, with that match marked. */
export function lineOf({ onPage, indexOnPage }: PdfMatch): Snippet {
  const range = onPage.matches[indexOnPage]!;
  return snippetAround(onPage.text, range, [range]);
}
