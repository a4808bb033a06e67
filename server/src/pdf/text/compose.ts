import type { PdfiumPage } from '../messages';
import { attachAccents } from './accents';
import { RIGHT_TO_LEFT } from './bidi';
import { SOFT_HYPHEN, UNKNOWN_GLYPH, type Glyphs } from './glyphs';
import { removeRepeatedSpans, removeShadowLigatures } from './repeats';
import { reorderRightToLeft } from './rightToLeft';
import { removeFalseBlanks } from './spacing';
import { tidyText } from './tidy';

/** A page is garbled once this share of its glyphs has no Unicode. */
const GARBLED_MIN_SHARE = 0.1;
const ADOBE_VARIANTS = { first: 0xf721, last: 0xf7ff, offset: 0xf700 };
const TEX_SHARP_S = 0xff;

const isControl = (code: number): boolean => code < 0x20 || (code >= 0x7f && code < 0xa0);
const isPrivate = (code: number): boolean => (code >= 0xe000 && code <= 0xf8ff) || code >= 0xf0000;

/** Bitmap fonts from TeX name no characters, but number their letters as Latin-1 does. */
function guessFromCode(code: number): string {
  if (code === TEX_SHARP_S) return 'ß';
  return isControl(code) || code > 0xff ? UNKNOWN_GLYPH : String.fromCharCode(code);
}

function mappedPiece(glyphs: Glyphs, index: number, code: number): string {
  if (isControl(code)) {
    if (glyphs.isLineEndHyphen(index)) return SOFT_HYPHEN;
    return code >= 0x09 && code <= 0x0d ? String.fromCharCode(code) : UNKNOWN_GLYPH;
  }
  // Small capitals and old-style digits, as the Adobe Glyph List numbers them.
  if (code >= ADOBE_VARIANTS.first && code <= ADOBE_VARIANTS.last) {
    return String.fromCharCode(code - ADOBE_VARIANTS.offset);
  }
  return isPrivate(code) || code === 0xfffe ? UNKNOWN_GLYPH : String.fromCodePoint(code);
}

/** Turns a page's glyphs into the text that a person reads there. */
export function composeText(glyphs: Glyphs): Omit<PdfiumPage, 'annotationText'> {
  // One piece of text per glyph, so that the repairs below can ask where each stands.
  const pieces = new Array<string>(glyphs.count);
  let unmappedCodes = '';
  for (let index = 0; index < glyphs.count; index++) {
    const code = glyphs.codeAt(index);
    if (!glyphs.isUnmapped(index)) pieces[index] = mappedPiece(glyphs, index, code);
    else if (glyphs.hasNamelessFont(index)) pieces[index] = guessFromCode(code);
    else {
      pieces[index] = UNKNOWN_GLYPH;
      unmappedCodes += String.fromCharCode(code);
    }
  }

  const joined = pieces.join('');
  const flat = joined.length === pieces.length ? joined : pieces.map((piece) => piece[0]).join('');
  removeShadowLigatures(pieces, flat, glyphs);
  removeRepeatedSpans(pieces, flat, glyphs);
  removeFalseBlanks(pieces, flat, glyphs);
  attachAccents(pieces, flat, glyphs);
  const text = RIGHT_TO_LEFT.test(flat) ? reorderRightToLeft(pieces, flat, glyphs) : pieces.join('');

  const isGarbled = unmappedCodes.length > GARBLED_MIN_SHARE * glyphs.count;
  return { text: tidyText(text), ...(isGarbled && { unmappedCodes }) };
}
