export const LONGEST_RETRY_DELAY_MS = 10 * 60_000;
const FIRST_RETRY_DELAYS_MS = [5_000, 30_000, 2 * 60_000];

export const retryDelayMs = (failures: number): number =>
  FIRST_RETRY_DELAYS_MS[failures - 1] ?? LONGEST_RETRY_DELAY_MS;

/** A wait beyond the longest delay means that the clock was set back, so that is due too. */
export const isDueSql = (now: number): string =>
  `nextAttemptAt NOT BETWEEN ${now + 1} AND ${now + LONGEST_RETRY_DELAY_MS}`;
