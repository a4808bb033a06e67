/** Where a glyph stands, in points, measured along its own line of text and across it. */
export interface Place {
  origin: number;
  start: number;
  end: number;
  baseline: number;
  /** The height of an em. */
  size: number;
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
  placeOf(index: number): Place;
}

export const UNKNOWN_GLYPH = '\uFFFD';
export const SOFT_HYPHEN = '\u00AD';

/** The narrowest gap, in ems, that parts two words. */
const WORD_GAP = 0.14;

export const isBlank = (piece: string): boolean => piece.trim() === '';
export const middleOf = ({ start, end }: Place): number => (start + end) / 2;

export const shareLine = (a: Place, b: Place): boolean =>
  Math.abs(a.baseline - b.baseline) < 0.6 * Math.max(a.size, b.size);

export const hasWordGap = (left: Place, right: Place): boolean =>
  right.start - left.end > WORD_GAP * Math.max(left.size, right.size);
