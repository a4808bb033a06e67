import { availableParallelism } from 'node:os';
import { MEGABYTE } from '@class-notes/shared/limits';
import { MINUTE_MS } from '../durations';

export const DEFAULT_BOUNDS = {
  /** How many threads one account may keep busy. One more is kept for everyone else. */
  threads: Math.min(availableParallelism(), 4),
  pageMs: MINUTE_MS,
  /** Summed over the threads that read the file. Time spent waiting for one does not count. */
  fileMs: 5 * MINUTE_MS,
  pdfiumBytes: 96 * MEGABYTE,
  pdfjsBytes: 400 * MEGABYTE,
  pages: 20_000,
  textChars: 16_000_000,
  /** Calls of `POST /files/pdf-text` under way at once. */
  requests: 64,
  requestsPerAccount: 12,
};

export type Bounds = typeof DEFAULT_BOUNDS;

/** The file needs more than a bound allows, so none of its text is kept. */
export class BoundExceeded extends Error {}
