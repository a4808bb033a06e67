import { findBestMatch, type TextRange } from './matches';
import type { SearchQuery } from './query';

/** Text to show, in runs that are matches or not. */
export type Snippet = { text: string; isMatch: boolean }[];

/** Short, so that the match stays within a phone's first line. */
const LEAD_CHARS = 32;
const TAIL_CHARS = 130;
const WORD_MAX_CHARS = 16;
const ELLIPSIS = '…';

const isLowSurrogate = (text: string, at: number): boolean => (text.charCodeAt(at) & 0xfc00) === 0xdc00;

/** Moves a cut forward to the next gap between words, if there is one nearby. */
function cutAt(text: string, wanted: number): number {
  if (wanted <= 0) return 0;
  if (wanted + WORD_MAX_CHARS >= text.length) return Math.min(wanted, text.length);
  const gap = text.slice(wanted, wanted + WORD_MAX_CHARS).search(/\s/);
  return gap >= 0 ? wanted + gap : wanted + Number(isLowSurrogate(text, wanted));
}

const onOneLine = (text: string): string => text.replace(/\u00AD\s*/g, '').replace(/\s+/g, ' ');

function toRuns(text: string, { start, end }: TextRange, matches: TextRange[]): Snippet {
  const runs: Snippet = [];
  let at = start;
  for (const match of matches) {
    if (match.end <= start || match.start >= end) continue;
    runs.push({ text: text.slice(at, match.start), isMatch: false });
    runs.push({ text: text.slice(match.start, match.end), isMatch: true });
    at = match.end;
  }
  runs.push({ text: text.slice(at, end), isMatch: false });
  return runs;
}

/** A whole title or name, with its matches marked. */
export function markMatches(text: string, query: SearchQuery): Snippet {
  const matches = findBestMatch(text, query)?.all ?? [];
  return toRuns(text, { start: 0, end: text.length }, matches).filter((run) => run.text !== '');
}

/** A line or two of the original text around one of its matches. */
export function snippetAround(text: string, shown: TextRange, matches: TextRange[]): Snippet {
  const start = Math.min(cutAt(text, shown.start - LEAD_CHARS), shown.start);
  const end =
    shown.end + TAIL_CHARS + WORD_MAX_CHARS >= text.length
      ? text.length
      : cutAt(text, shown.end + TAIL_CHARS);
  const runs = toRuns(text, { start, end }, matches).map((run) => ({ ...run, text: onOneLine(run.text) }));
  const [first, last] = [runs[0]!, runs.at(-1)!];
  first.text = (start > 0 ? ELLIPSIS : '') + first.text.trimStart();
  last.text = last.text.trimEnd() + (end < text.length ? ELLIPSIS : '');
  return runs.filter((run) => run.text !== '');
}

/** The snippet around the best match. Empty without a match. */
export function snippetOf(text: string, query: SearchQuery): Snippet {
  const found = findBestMatch(text, query);
  return found ? snippetAround(text, found.best, found.all) : [];
}
