// Where a file holds no space, PDFium infers one from the gap. It misjudges letter-spaced headings
// ("I N T RO") and clusters of several glyphs, and on some pages takes every glyph for a line.
import { gapBetween, hasWordGap, WORD_GAP, writesSpaces, type Glyphs, type Place } from './glyphs';

const BLANK_BETWEEN_LETTERS = /(?<=[\p{L}\p{M}])(?: |\r\n)(?=[\p{L}\p{M}])/gu;
const BREAK_BETWEEN_LETTERS = /(?<=[\p{L}\p{M}])\r\n(?=[\p{L}\p{M}])/gu;
const SINGLE_LETTERS = / \p{L} \p{L} \p{L} \p{L} /u;
const LETTER = /[\p{L}\p{M}]/u;

/** In ems. Glyphs further apart than the widest tracking are cells or words, however evenly they stand. */
const TRACKING = { min: 0.03, max: 0.45, samples: 4 };
const TOUCHING_GAP = 0.06;
const SAME_BASELINE = 0.2;

/** The lower quartile of the gaps between the letters around `at`, up to a written space or the line's end. */
function trackingAround(at: number, flat: string, glyphs: Glyphs): number {
  const gaps = [1, -1].flatMap((step) => {
    const letters: Place[] = [];
    for (let index = at + step; flat[index] && letters.length <= TRACKING.samples; index += step) {
      if (LETTER.test(flat[index]!)) letters.push(glyphs.placeOf(index));
      else if (flat[index] !== ' ' || !glyphs.isInferred(index)) break;
    }
    if (step < 0) letters.reverse();
    return letters.slice(1).map((letter, index) => gapBetween(letters[index]!, letter));
  });
  return gaps.sort((a, b) => a - b)[gaps.length >> 2] ?? 0;
}

/** `flat` has one character for each of `pieces`. */
export function removeFalseBlanks(pieces: string[], flat: string, glyphs: Glyphs): void {
  const hasWrittenSpaces = writesSpaces(flat, glyphs);
  // A file that writes no spaces relies on the inferred ones, and checking them all would be slow.
  const doubtsSpaces = hasWrittenSpaces || SINGLE_LETTERS.test(flat);
  for (const { index, 0: blank } of flat.matchAll(
    doubtsSpaces ? BLANK_BETWEEN_LETTERS : BREAK_BETWEEN_LETTERS,
  )) {
    if (!glyphs.isInferred(index)) continue;
    const [left, right] = [glyphs.placeOf(index - 1), glyphs.placeOf(index + blank.length)];
    const isNextOnLine =
      right.origin >= left.origin && Math.abs(left.baseline - right.baseline) < SAME_BASELINE * left.size;
    if (!isNextOnLine) continue;

    const gap = gapBetween(left, right);
    const isTracked = (): boolean => {
      const tracking = trackingAround(index, flat, glyphs);
      return tracking > TRACKING.min && tracking < TRACKING.max && gap < tracking + WORD_GAP;
    };
    const isInCluster = (left.span ?? right.span) && !hasWordGap(left, right, hasWrittenSpaces);
    if (gap < TOUCHING_GAP || isInCluster || isTracked()) pieces.fill('', index, index + blank.length);
  }
}
