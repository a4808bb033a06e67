import type { Glyphs } from './glyphs';

const DOUBLED_LIGATURE = /(ff[il]|f[filt]|t[ti])\1/g;
const MARKS = /\p{M}/gu;
/** In ems. */
const SHADOW_OFFSET = 0.2;

/** Text with a shadow is drawn twice. PDFium drops the second copy of each glyph, except a ligature's. */
export function removeShadowLigatures(pieces: string[], flat: string, glyphs: Glyphs): void {
  for (const { index, 0: twice } of flat.matchAll(DOUBLED_LIGATURE)) {
    const copyAt = index + twice.length / 2;
    const [first, copy] = [glyphs.placeOf(index), glyphs.placeOf(copyAt)];
    const isOverprinted = Math.abs(first.origin - copy.origin) < SHADOW_OFFSET * first.size;
    if (isOverprinted) pieces.fill('', copyAt, index + twice.length);
  }
}

/** PDFium gives a cluster's text again when a neighbour's glyph stands between its letter and its mark. */
export function removeRepeatedSpans(pieces: string[], flat: string, glyphs: Glyphs): void {
  const firstParts = new Map<number, number>();
  for (const { index } of flat.matchAll(MARKS)) {
    const span = pieces[index] ? glyphs.spanAt(index) : undefined;
    if (!span) continue;
    if (!firstParts.has(span.id)) firstParts.set(span.id, span.part);
    if (firstParts.get(span.id) === span.part) continue;
    for (let at = index - span.text.length; at < index + span.text.length; at++) {
      if (glyphs.spanAt(at)?.part === span.part) pieces[at] = '';
    }
  }
}
