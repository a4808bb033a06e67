// PDFium turns Arabic and Hebrew round piece by piece. That swaps words in mixed lines, reverses ligatures and
// leaves spaces inside words. So these lines are read again from where their glyphs stand.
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

export const RIGHT_TO_LEFT =
  /[\u05D0-\u05F2\u0620-\u064A\u066E-\u06D3\u0750-\u077F\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const MARK = /^\p{M}+$/u;
const LETTER = /\p{L}/u;
const LATIN = /^[A-Za-z]+$/;
const DIGIT = /\p{N}/u;
/** Ligatures that PDFium expands from one code point, in the right order. */
const IN_ORDER = /^(?:\u0644[\u0622\u0623\u0625\u0627]|\u0627\u0644\u0644\u0647)$/;
const MIRRORED: Record<string, string> = { '(': ')', ')': '(', '[': ']', ']': '[' };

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
    if (previous && hasWordGap(previous.place, cluster.place, lacksSpace)) units.push(' ');
    const at = units.push(cluster.text) - 1;
    for (const { text, place } of marks) {
      units[previous && middleOf(place) < previous.place.end ? previous.at : at] += text;
    }
    [previous, between] = [{ place: cluster.place, at }, []];
  }
  return units;
}

/** Files and PDFium each may have mirrored a bracket, so its side of the word decides which way it faces. */
const faceBrackets = (line: string): string =>
  line
    .replace(/(?<=^| )[)\]](?=[\p{L}\p{N}])/gu, (bracket) => MIRRORED[bracket]!)
    .replace(/(?<=[\p{L}\p{M}\p{N}])[([](?=$|[ .,:\u060C])/gu, (bracket) => MIRRORED[bracket]!);

/** Undoes the bidirectional algorithm (UAX #9) for one line without nesting. */
function logicalOrder(units: string[]): string {
  const kinds = units
    .map((unit) =>
      RIGHT_TO_LEFT.test(unit)
        ? 'R'
        : LETTER.test(unit)
          ? 'L'
          : DIGIT.test(unit)
            ? 'N'
            : unit === ' '
              ? ' '
              : '.',
    )
    .join('');
  const strong = kinds.replace(/[^LR]/g, '');
  const isRightToLeft =
    strong.at(0) === strong.at(-1)
      ? strong.startsWith('R')
      : 2 * strong.replaceAll('L', '').length >= strong.length;

  const turnRound = (from: number, to: number): string => {
    // Latin phrases and numbers keep their own direction.
    const runs = kinds.slice(from, to).matchAll(/L(?:[^R]*[LN])?|N+(?:\.N+)*|./g);
    return Array.from(runs, ({ index, 0: run }) => {
      const text = units.slice(from + index, from + index + run.length).join('');
      return MIRRORED[text] ?? text;
    })
      .reverse()
      .join('');
  };
  if (isRightToLeft) return turnRound(0, units.length);
  return Array.from(kinds.matchAll(/R(?:[^L]*R)?|./g), ({ index, 0: run }) =>
    run.startsWith('R') ? turnRound(index, index + run.length) : units[index],
  ).join('');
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
    return `\n${faceBrackets(logicalOrder(visualOrder(characters, hasWrittenSpaces)))}\n`;
  });
  return lines.join('');
}
