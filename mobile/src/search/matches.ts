import { foldWithOrigins } from '@class-notes/shared/fold';
import type { SearchQuery } from './query';

/** UTF-16 offsets in the original text. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

interface Occurrence extends TextRange {
  term: number;
  startsWord: boolean;
}

/** Words this close together count as one match of the whole query. */
export const NEAR_CHARS = 60;
const CHARACTER_WITH_MARKS = /[^]\p{M}*/uy;

function endOfCharacter(text: string, start: number): number {
  CHARACTER_WITH_MARKS.lastIndex = start;
  return start + CHARACTER_WITH_MARKS.exec(text)![0].length;
}

function findOccurrences(text: string, query: SearchQuery): Occurrence[] {
  const { folded, origins } = foldWithOrigins(text);
  const occurrences: Occurrence[] = [];
  query.terms.forEach(({ spellings }, term) => {
    for (const spelling of spellings) {
      const first = spelling.length - spelling.trimStart().length;
      const last = spelling.trimEnd().length - 1;
      for (let at = folded.indexOf(spelling); at >= 0; at = folded.indexOf(spelling, at + 1)) {
        occurrences.push({
          start: origins[at + first]!,
          end: endOfCharacter(text, origins[at + last]!),
          term,
          startsWord: folded[at + first - 1] === ' ',
        });
      }
    }
  });
  return occurrences.sort((a, b) => a.start - b.start);
}

function mergeOverlaps(sorted: TextRange[]): TextRange[] {
  const merged: TextRange[] = [];
  for (const { start, end } of sorted) {
    const previous = merged.at(-1);
    if (previous && start < previous.end) previous.end = Math.max(previous.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

/** The occurrence that begins the best cluster: the most terms, then at word starts, then the tightest. */
function pickBest(sorted: Occurrence[], termCount: number): Occurrence | null {
  let [best, bestScore, bestSpan] = [null as Occurrence | null, 0, 0];
  const scoreOfTerm = new Array<number>(termCount);
  sorted.forEach((first, index) => {
    scoreOfTerm.fill(0);
    let [score, span] = [0, 0];
    for (let next = index; next < sorted.length && sorted[next]!.start <= first.end + NEAR_CHARS; next++) {
      const { term, startsWord, start } = sorted[next]!;
      const gain = (startsWord ? 3 : 2) - scoreOfTerm[term]!;
      if (gain <= 0 || (next > index && term === first.term)) continue;
      scoreOfTerm[term]! += gain;
      score += gain;
      span = Math.max(0, start - first.end);
    }
    if (score > bestScore || (score === bestScore && span < bestSpan))
      [best, bestScore, bestSpan] = [first, score, span];
  });
  return best;
}

/** Where any of the query's terms stands in `text`: in order, and never overlapping. */
export function findMatches(text: string, query: SearchQuery): TextRange[] {
  return mergeOverlaps(findOccurrences(text, query));
}

/** All the matches, and the one that a search result shows. Null without any. */
export function findBestMatch(
  text: string,
  query: SearchQuery,
): { best: TextRange; all: TextRange[] } | null {
  const occurrences = findOccurrences(text, query);
  const best = pickBest(occurrences, query.terms.length);
  if (!best) return null;
  const all = mergeOverlaps(occurrences);
  return { best: all.find(({ end }) => end > best.start)!, all };
}
