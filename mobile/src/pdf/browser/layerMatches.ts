import { fold } from '@class-notes/shared/fold';
import { findMatches, type TextRange } from '../../search/matches';
import type { SearchQuery } from '../../search/query';

const LAM_ALEF = '\u0644\u0627';
const ALEF_LAM = '\u0627\u0644';

/** pdf.js gives a glyph with no Unicode as a control character, and Search expects U+FFFD. */
export const asSearchText = (text: string): string => text.replace(/[^\P{Cc}\n\t]/gu, '\uFFFD');

/** Ignores spaces, and takes Arabic's lam-alef ligature in either order, since pdf.js may reverse it. */
function findLoosely(text: string, { terms }: SearchQuery): TextRange[] {
  const kept = [...text.matchAll(/\S/g)];
  const unspaced = terms.map((term) => ({
    ...term,
    spellings: term.spellings
      .map((spelling) => fold(spelling.replaceAll(' ', '')).trim())
      .flatMap((spelling) => [spelling, spelling.replaceAll(LAM_ALEF, ALEF_LAM)]),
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
  const loose = findLoosely(text, query);
  const isCloser = Math.abs(loose.length - expected) < expected - exact.length;
  return isCloser || exact.length === 0 ? loose : exact;
}
