import type { ErrorCode } from '@class-notes/shared/errors';

/** Throw it anywhere to answer the request with this code and a message fit to show. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(message);
  }
}

export const accountDeleted = (): Refusal => new Refusal('account-deleted', 'This account has been deleted.');
