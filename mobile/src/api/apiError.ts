import { errorReplySchema } from '@class-notes/shared/errors';

/** A call that failed. Its message is fit to show. */
export class ApiError extends Error {
  constructor(
    /** Null when no reply came. */
    readonly status: number | null,
    /** The server's code, or `unreachable`, or `not-ours` for a reply that is not this product's. */
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const noReply = (): ApiError =>
  new ApiError(null, 'unreachable', 'The server cannot be reached. Check your connection and try again.');

export function errorOfReply(status: number, body: unknown): ApiError {
  const error = errorReplySchema.safeParse(body).data?.error;
  if (error) return new ApiError(status, error.code, error.message);
  return new ApiError(status, 'not-ours', `The server gave an unexpected answer (${status}).`);
}

/** The server read the request and declined it, so sending the same again is unlikely to help. */
export const isRefusal = ({ status }: ApiError): boolean =>
  status !== null && status >= 400 && status < 500 && ![401, 408, 429].includes(status);
