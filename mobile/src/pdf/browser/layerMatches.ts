import { fold } from '@class-notes/shared/fold';
import { findMatches, type TextRange } from '../../search/matches';
import type { SearchQuery } from '../../search/query';

/** pdf.js gives a glyph with no Unicode as NUL, and Search expects U+FFFD. */
export const asSearchText = (text: string): string => text.replaceAll('\0', '\uFFFD');

/** Matches as if neither the text nor the query had spaces. */
function findUnspaced(text: string, { terms }: SearchQuery): TextRange[] {
  const kept = [...text.matchAll(/\S/g)];
  const unspaced = terms.map((term) => ({
    ...term,
    spellings: term.spellings.map((spelling) => fold(spelling.replaceAll(' ', '')).trim()),
  }));
  return findMatches(kept.map(([character]) => character).join(''), { terms: unspaced }).map(
    ({ start, end }) => ({ start: kept[start]!.index, end: kept[end - 1]!.index + 1 }),
  );
}

/**
 * Finds in pdf.js's text of a page the `expected` matches that were counted in the server's. The two
 * engines differ mostly in where they see gaps, as around an accent that is set apart from its letter.
 */
export function findInLayerText(text: string, query: SearchQuery, expected: number): TextRange[] {
  const exact = findMatches(text, query);
  if (exact.length >= expected) return exact;
  const unspaced = findUnspaced(text, query);
  return Math.abs(unspaced.length - expected) < expected - exact.length ? unspaced : exact;
}
