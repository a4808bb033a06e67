import { createHash, randomBytes } from 'node:crypto';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Tokens are random, so a fast hash protects them. */
export const digest = (text: string): string => createHash('sha256').update(text).digest('base64url');
