// Older TeX draws an accent as a glyph of its own. Readers then put it before, after or far from its
// letter, with spaces around it: "Szemer ´ edi".
import { hasWordGap, isBlank, middleOf, shareLine, UNKNOWN_GLYPH, type Glyphs } from './glyphs';

// prettier-ignore
const COMBINING_FORMS: Record<string, string> = {
  '`': '\u0300', '´': '\u0301', '^': '\u0302', ˆ: '\u0302', '~': '\u0303', '˜': '\u0303', '¯': '\u0304',
  ˉ: '\u0304', '˘': '\u0306', '˙': '\u0307', '¨': '\u0308', '˚': '\u030A', '˝': '\u030B', ˇ: '\u030C',
  '¸': '\u0327', '˛': '\u0328',
  // Drawn over a letter, a glyph without Unicode is an accent, though not a known one.
  [UNKNOWN_GLYPH]: '',
};
const DOTTED_FORMS: Record<string, string> = { ı: 'i', ȷ: 'j' };
const LETTER = /^[\p{Lu}\p{Ll}]/u;
/** How many glyphs away an accent's letter is sought: a line's worth. */
const REACH = 120;

const ACCENTS = new RegExp(`[\\u0300-\\u036F${Object.keys(COMBINING_FORMS).join('')}]`, 'g');

function findLetterUnder(accentAt: number, pieces: string[], glyphs: Glyphs): number | undefined {
  const accent = glyphs.placeOf(accentAt);
  const middle = middleOf(accent);
  for (const step of [1, -1]) {
    for (let at = accentAt + step; Math.abs(at - accentAt) <= REACH && at in pieces; at += step) {
      if (!LETTER.test(pieces[at]!)) continue;
      const letter = glyphs.placeOf(at);
      if (!shareLine(accent, letter)) break;
      if (letter.start < middle && middle < letter.end) return at;
      if (step * (middleOf(letter) - middle) > 0) break;
    }
  }
  return undefined;
}

/** Removes the blanks around a removed accent, unless its neighbours really are apart. */
function closeGap(accentAt: number, pieces: string[], glyphs: Glyphs): void {
  const neighbour = (step: number): number => {
    let at = accentAt + step;
    while (at in pieces && (pieces[at] === '' || glyphs.isInferred(at))) at += step;
    return at;
  };
  const [before, after] = [neighbour(-1), neighbour(1)];
  if (isBlank(pieces[before] ?? '') || isBlank(pieces[after] ?? '')) return;
  const [left, right] = [glyphs.placeOf(before), glyphs.placeOf(after)];
  if (!shareLine(left, right)) return;
  pieces.fill('', before + 1, after);
  if (hasWordGap(left, right)) pieces[accentAt] = ' ';
}

/** Moves each accent onto the letter that it is drawn over or under. */
export function attachAccents(pieces: string[], flat: string, glyphs: Glyphs): void {
  const attached: number[] = [];
  for (const { index: accentAt, 0: accent } of flat.matchAll(ACCENTS)) {
    // A combining mark that follows a letter is already where Unicode wants it.
    if (!(accent in COMBINING_FORMS) && !isBlank(flat[accentAt - 1] ?? '')) continue;
    const letterAt = findLetterUnder(accentAt, pieces, glyphs);
    if (letterAt === undefined) continue;
    const letter = pieces[letterAt]!;
    pieces[letterAt] = (DOTTED_FORMS[letter] ?? letter) + (COMBINING_FORMS[accent] ?? accent);
    pieces[accentAt] = '';
    attached.push(accentAt);
  }
  for (const accentAt of attached) closeGap(accentAt, pieces, glyphs);
}
