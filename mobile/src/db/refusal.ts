/** A write that a rule declined. The app words it from the locale key `refusals.<code>`. */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    readonly values: Record<string, string | number> = {},
  ) {
    super(code);
  }
}

/** SQLite, browsers, iOS and Android each word a full disk in their own way. */
export function isDiskFull(error: unknown): boolean {
  return /SQLITE_FULL|disk is full|QuotaExceeded|ENOSPC|no space left|enough space/i.test(String(error));
}
