import { QUERY_MAX_CHARS } from './query';
import { SLOTS_PER_SOURCE, TITLE_SLOT, type TextRow } from './textRows';

const PASSAGE_CHARS = 4000;
/** Each passage runs on into the next, so that no phrase is lost at a cut. */
const OVERLAP_CHARS = 2 * QUERY_MAX_CHARS;
const CUT_SEARCH_CHARS = 200;
/** Slots are spread out, to leave room for passages that are typed in between later. */
const SLOT_GAP = 1024;

function cutNear(text: string, wanted: number): number {
  const gap = text.slice(wanted, wanted + CUT_SEARCH_CHARS).search(/[\s。、，]/);
  return Math.min(gap < 0 ? wanted : wanted + gap, text.length);
}

function split(text: string, from: number, to: number): Omit<TextRow, 'slot'>[] {
  const passages = [];
  for (let start = from; start < to;) {
    const next = to - start < 1.5 * PASSAGE_CHARS ? to : cutNear(text, start + PASSAGE_CHARS);
    passages.push({ stride: next - start, text: text.slice(start, cutNear(text, next + OVERLAP_CHARS) + 1) });
    start = next;
  }
  return passages;
}

const totalStride = (rows: TextRow[]): number => rows.reduce((sum, row) => sum + row.stride!, 0);

/** Splits a note into passages, keeping the `stored` ones before and after the edit as they are. */
export function passagesOf(text: string, stored: TextRow[]): TextRow[] {
  const storedLength = totalStride(stored);
  let [headCount, from] = [0, 0];
  for (const row of stored) {
    const reachedTheEnd = from + row.text.length >= storedLength;
    if (!text.startsWith(row.text, from) || (reachedTheEnd && text.length !== storedLength)) break;
    [headCount, from] = [headCount + 1, from + row.stride!];
  }
  let [tailIndex, to] = [stored.length, text.length];
  // The first passage need not begin at a gap between words, so it cannot move.
  while (tailIndex > Math.max(headCount, 1)) {
    const row = stored[tailIndex - 1]!;
    const start = to - row.stride!;
    if (start <= from || !text.startsWith(row.text, start)) break;
    [tailIndex, to] = [tailIndex - 1, start];
  }

  const edited = split(text, from, to);
  const slotBefore = stored[headCount - 1]?.slot ?? TITLE_SLOT;
  const room = (stored[tailIndex]?.slot ?? SLOTS_PER_SOURCE) - slotBefore;
  const gap = Math.min(SLOT_GAP, Math.floor(room / (edited.length + 1)));
  if (gap === 0) return passagesOf(text, []);
  return [
    ...stored.slice(0, headCount),
    ...edited.map((passage, index) => ({ ...passage, slot: slotBefore + gap * (index + 1) })),
    ...stored.slice(tailIndex),
  ];
}
