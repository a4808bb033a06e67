// PDFium turns Arabic and Hebrew round piece by piece. That swaps words in mixed lines, reverses ligatures and
// leaves spaces inside words. So these lines are read again from where their glyphs stand.
import { logicalOrder, RIGHT_TO_LEFT } from './bidi';
import {
  gapBetween,
  hasWordGap,
  isBlank,
  middleOf,
  shareLine,
  WORD_GAP,
  writesSpaces,
  type Glyphs,
  type Place,
} from './glyphs';

const MARK = /^\p{M}+$/u;
const LATIN = /^[A-Za-z]+$/;
/** Ligatures that PDFium expands from one code point, in the right order. */
const IN_ORDER = /^(?:\u0644[\u0622\u0623\u0625\u0627]|\u0627\u0644\u0644\u0647)$/;

interface Cluster {
  text: string;
  place: Place;
}

/** Splits a page where the baseline moves. Each line is a list of indexes, blanks included. */
function splitLines(pieces: string[], places: (Place | undefined)[]): number[][] {
  const lines: number[][] = [[]];
  let anchor: Place | undefined;
  places.forEach((place, index) => {
    if (place && !MARK.test(pieces[index]!) && !isBlank(pieces[index]!)) {
      if (anchor && !shareLine(anchor, place)) lines.push([]);
      anchor = place;
    }
    lines.at(-1)!.push(index);
  });
  return lines;
}

function belongTogether(a: Cluster, b: Cluster): boolean {
  if ([a, b].some(({ text, place }) => place.span ?? isBlank(text))) return false;
  const isOneWord =
    LATIN.test(a.text.slice(-1) + b.text) && Math.abs(gapBetween(a.place, b.place)) < WORD_GAP;
  return isOneWord || a.place.origin === b.place.origin;
}

/** Joins the characters of each ligature or cluster, in reading order, and those of each Latin word. */
function joinClusters(characters: Cluster[]): Cluster[] {
  const clusters: Cluster[] = [];
  const spans = new Map<number, Cluster>();
  for (const { text, place } of characters) {
    const last = clusters.at(-1);
    const isOfLast = last && belongTogether(last, { text, place });
    const whole = place.span ? spans.get(place.span.id) : isOfLast && last;
    if (whole) {
      whole.text += text;
      whole.place.start = Math.min(whole.place.start, place.start);
      whole.place.end = Math.max(whole.place.end, place.end);
    } else {
      clusters.push({ text, place: { ...place } });
      if (place.span) spans.set(place.span.id, clusters.at(-1)!);
    }
  }
  for (const cluster of clusters) {
    const { text, place } = cluster;
    if (place.span) cluster.text = place.span.text;
    else if (text.length > 1 && RIGHT_TO_LEFT.test(text)) {
      const letters = text.replace(/\P{L}/gu, '');
      cluster.text =
        (IN_ORDER.test(letters) ? letters : [...letters].reverse().join('')) + text.replace(/\p{L}/gu, '');
    }
  }
  return clusters;
}

/** The line's letters from left to right, each with its marks, and a space wherever one shows. */
function visualOrder(characters: Cluster[], hasWrittenSpaces: boolean): string[] {
  const clusters = joinClusters(characters).sort((a, b) => middleOf(a.place) - middleOf(b.place));
  const units: string[] = [];
  let previous: { place: Place; at: number } | undefined;
  let between: Cluster[] = [];
  for (const cluster of clusters) {
    if (isBlank(cluster.text) || MARK.test(cluster.text)) {
      between.push(cluster);
      continue;
    }
    const marks = between.filter(({ text }) => !isBlank(text));
    const lacksSpace = hasWrittenSpaces && marks.length === between.length;
    // A letter's tail may reach across the gap before it, so the gap is measured to its origin.
    const body = { ...cluster.place, start: Math.max(cluster.place.start, cluster.place.origin) };
    if (previous && hasWordGap(previous.place, body, lacksSpace)) units.push(' ');
    const at = units.push(cluster.text) - 1;
    for (const { text, place } of marks) {
      units[previous && middleOf(place) < previous.place.end ? previous.at : at] += text;
    }
    [previous, between] = [{ place: cluster.place, at }, []];
  }
  return units;
}

export function reorderRightToLeft(pieces: string[], flat: string, glyphs: Glyphs): string {
  const hasWrittenSpaces = writesSpaces(flat, glyphs);
  const places = pieces.map((piece, at) =>
    piece && !glyphs.isInferred(at) ? glyphs.placeOf(at) : undefined,
  );
  const lines = splitLines(pieces, places).map((line) => {
    const asRead = line.map((index) => pieces[index]).join('');
    if (!RIGHT_TO_LEFT.test(asRead)) return asRead;
    const characters = line.flatMap((at) => (places[at] ? { text: pieces[at]!, place: places[at] } : []));
    return `\n${logicalOrder(visualOrder(characters, hasWrittenSpaces))}\n`;
  });
  return lines.join('');
}
