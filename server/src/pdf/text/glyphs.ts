/** A cluster of glyphs whose text the file spells out, as Chromium does for ligatures and marked letters. */
export interface Span {
  id: number;
  /** Which of the cluster's drawing steps PDFium took the text from. */
  part: number;
  text: string;
}

/** Where a glyph stands, in points, measured along its own line of text and across it. */
export interface Place {
  origin: number;
  start: number;
  end: number;
  baseline: number;
  /** The height of an em. */
  size: number;
  /** With one, `start` and `end` cover only a part of the cluster. */
  span: Span | undefined;
}

/** A page's characters in a reader's order. A ligature gives several, all in one place. */
export interface Glyphs {
  readonly count: number;
  /** The character, or the glyph's code in its font if it is unmapped. */
  codeAt(index: number): number;
  isUnmapped(index: number): boolean;
  /** A space or line break that the reader put in, and the file does not hold. */
  isInferred(index: number): boolean;
  isLineEndHyphen(index: number): boolean;
  /** True for Type 3 fonts, whose glyphs are drawings. */
  hasNamelessFont(index: number): boolean;
  spanAt(index: number): Span | undefined;
  placeOf(index: number): Place;
}

export const UNKNOWN_GLYPH = '\uFFFD';
export const SOFT_HYPHEN = '\u00AD';

/** The narrowest gap, in ems, that parts two words. */
export const WORD_GAP = 0.14;
const SPAN_WORD_GAP = 1;
/** How far, in ems, baselines may differ within a line. A span's baseline may be that of its raised mark. */
const LINE_REACH = 0.6;
const SPAN_LINE_REACH = 0.85;
const SPACE_SAMPLES = 40;

export const isBlank = (piece: string): boolean => piece.trim() === '';
export const middleOf = ({ start, end }: Place): number => (start + end) / 2;

export const shareLine = (a: Place, b: Place): boolean =>
  Math.abs(a.baseline - b.baseline) <
  ((a.span ?? b.span) ? SPAN_LINE_REACH : LINE_REACH) * Math.max(a.size, b.size);

/** In ems. */
export const gapBetween = (left: Place, right: Place): number =>
  (right.start - left.end) / Math.max(left.size, right.size);

/** Where a space would have been written, a gap beside a cluster is taken for the rest of that cluster. */
export const hasWordGap = (left: Place, right: Place, expectsWrittenSpace = false): boolean =>
  gapBetween(left, right) > (expectsWrittenSpace && (left.span ?? right.span) ? SPAN_WORD_GAP : WORD_GAP);

/** Most programs write a space glyph between words. TeX only leaves a gap. */
export function writesSpaces(flat: string, glyphs: Glyphs): boolean {
  let [seen, written] = [0, 0];
  for (let at = flat.indexOf(' '); at >= 0 && seen < SPACE_SAMPLES; at = flat.indexOf(' ', at + 1), seen++) {
    if (!glyphs.isInferred(at)) written++;
  }
  return written > seen / 10;
}
