import type { NoteClock } from '../records';

/** Names the save that last changed a block. */
export interface Stamp {
  writer: string;
  counter: number;
}

export const WRITER_ID_CHARS = 10;
/** The most that a stamp adds to a top-level block, or to a block of a Conflicted copy. */
export const STAMP_MAX_BYTES = formatStamp({ writer: 'w'.repeat(WRITER_ID_CHARS), counter: 999_999 }).length;

export function formatStamp({ writer, counter }: Stamp): string {
  return ` data-stamp="${writer}:${counter}"`;
}

export function parseStamp(value: string): Stamp | null {
  const [, writer, counter] = /^([\w-]{1,64}):([1-9]\d{0,14})$/.exec(value) ?? [];
  return writer ? { writer, counter: Number(counter) } : null;
}

export function savesBy(clock: NoteClock, writer: string): number {
  const counter = clock[writer];
  return typeof counter === 'number' ? counter : 0;
}

/** A block without a stamp counts as unseen, so that it is never dropped. */
export const hasSeen = (clock: NoteClock, stamp: Stamp | null): boolean =>
  stamp !== null && stamp.counter <= savesBy(clock, stamp.writer);

/** Whether `clock` includes every save that `other` does. */
export const covers = (clock: NoteClock, other: NoteClock): boolean =>
  Object.entries(other).every(([writer, counter]) => counter <= savesBy(clock, writer));

export function joinClocks(one: NoteClock, other: NoteClock): NoteClock {
  const joined = { ...one };
  for (const [writer, counter] of Object.entries(other)) {
    joined[writer] = Math.max(counter, savesBy(one, writer));
  }
  return joined;
}
