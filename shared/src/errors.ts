import { z } from 'zod';

/** Every code that the server can answer with, and its HTTP status. */
export const ERROR_STATUS = {
  'invalid-request': 400,
  'reset-link-invalid': 400,
  'wrong-credentials': 401,
  'signed-out': 401,
  'account-deleted': 401,
  'sign-up-closed': 403,
  'not-found': 404,
  'email-taken': 409,
  'too-large': 413,
  'storage-cap': 413,
  'not-a-pdf': 415,
  'unsupported-type': 415,
  'range-not-satisfiable': 416,
  'too-many-attempts': 429,
  internal: 500,
  unavailable: 503,
  'disk-full': 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** The code is any string, so that an app still reads the errors of a newer server. */
export const errorReplySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
