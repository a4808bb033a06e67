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

/** The first occurrence that has the most of the query's terms close behind it, at word starts. */
function pickBest(sorted: Occurrence[], termCount: number): Occurrence | null {
  let best: Occurrence | null = null;
  let bestScore = 0;
  for (const [index, candidate] of sorted.entries()) {
    const scores = new Array<number>(termCount).fill(0);
    for (
      let next = index;
      next < sorted.length && sorted[next]!.start <= candidate.end + NEAR_CHARS;
      next++
    ) {
      const { term, startsWord } = sorted[next]!;
      if (next === index || term !== candidate.term)
        scores[term] = Math.max(scores[term]!, startsWord ? 3 : 2);
    }
    const score = scores.reduce((sum, termScore) => sum + termScore);
    if (score > bestScore) [best, bestScore] = [candidate, score];
    if (score === 3 * termCount) break;
  }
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
