// PDFium turns Arabic and Hebrew round piece by piece. That swaps words in mixed lines, reverses ligatures and
// leaves spaces inside words. So these lines are read again from where their glyphs stand.
import { hasWordGap, isBlank, middleOf, shareLine, type Glyphs, type Place } from './glyphs';

export const RIGHT_TO_LEFT =
  /[\u05D0-\u05F2\u0620-\u064A\u066E-\u06D3\u0750-\u077F\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const MARK = /^\p{M}+$/u;
const LETTER = /\p{L}/u;
const DIGIT = /\p{N}/u;
/** Ligatures that PDFium expands from one code point, in the right order. */
const IN_ORDER = /^(?:\u0644[\u0622\u0623\u0625\u0627]|\u0627\u0644\u0644\u0647)$/;
const MIRRORED: Record<string, string> = { '(': ')', ')': '(', '[': ']', ']': '[', '{': '}', '}': '{' };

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

/** Joins the characters of each ligature, and puts them in reading order. */
function joinLigatures(characters: Cluster[]): Cluster[] {
  const clusters: Cluster[] = [];
  for (const { text, place } of characters) {
    const last = clusters.at(-1);
    const isSameGlyph = last?.place.start === place.start && last.place.end === place.end;
    if (isSameGlyph && !isBlank(text) && !isBlank(last.text)) last.text += text;
    else clusters.push({ text, place });
  }
  for (const cluster of clusters) {
    if (cluster.text.length > 1 && RIGHT_TO_LEFT.test(cluster.text) && !IN_ORDER.test(cluster.text)) {
      cluster.text = [...cluster.text].reverse().join('');
    }
  }
  return clusters;
}

/** The line's letters from left to right, each with its marks, and a space wherever one shows. */
function visualOrder(characters: Cluster[]): string[] {
  const clusters = joinLigatures(characters).sort((a, b) => middleOf(a.place) - middleOf(b.place));
  const units: string[] = [];
  let previous: Cluster | undefined;
  let previousAt = -1;
  let waiting: Cluster[] = [];
  for (const cluster of clusters) {
    if (isBlank(cluster.text) || MARK.test(cluster.text)) {
      waiting.push(cluster);
      continue;
    }
    if (previous && hasWordGap(previous.place, cluster.place)) units.push(' ');
    units.push(cluster.text);
    for (const { text, place } of waiting) {
      if (isBlank(text)) continue;
      units[previous && middleOf(place) < previous.place.end ? previousAt : units.length - 1] += text;
    }
    [previous, previousAt, waiting] = [cluster, units.length - 1, []];
  }
  return units;
}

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

export function reorderRightToLeft(pieces: string[], glyphs: Glyphs): string {
  const places = pieces.map((piece, at) =>
    piece && !glyphs.isInferred(at) ? glyphs.placeOf(at) : undefined,
  );
  const lines = splitLines(pieces, places).map((line) => {
    const asRead = line.map((index) => pieces[index]).join('');
    if (!RIGHT_TO_LEFT.test(asRead)) return asRead;
    const characters = line.flatMap((at) => (places[at] ? { text: pieces[at]!, place: places[at] } : []));
    return `\n${logicalOrder(visualOrder(characters))}\n`;
  });
  return lines.join('');
}
