import type { FastifyRequest } from 'fastify';
import type { Db } from '../db/schema';
import { DAY_MS } from '../durations';
import { accountDeleted, Refusal } from '../refusal';
import type { Services } from '../services';
import { digest, newToken } from './tokens';

const SIGN_IN_LASTS_MS = 30 * DAY_MS;

export function bearerTokenOf(request: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export async function startSignIn(db: Db, userId: string, now: number): Promise<string> {
  const token = newToken();
  await db
    .insertInto('signIns')
    .values({ tokenHash: digest(token), userId, expiresAt: now + SIGN_IN_LASTS_MS })
    .execute();
  return token;
}

/** Refuses a token that is not good. Using one extends it, with one write a day at most. */
export async function userIdOfToken({ db, now }: Services, token: string): Promise<string> {
  const tokenHash = digest(token);
  const signIn = await db
    .selectFrom('signIns')
    .select(['userId', 'expiresAt'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  if (signIn?.userId === null) throw accountDeleted();
  if (!signIn || signIn.expiresAt <= now()) throw new Refusal('signed-out', 'Sign in to continue.');

  const expiresAt = now() + SIGN_IN_LASTS_MS;
  if (expiresAt - signIn.expiresAt > DAY_MS) {
    await db
      .updateTable('signIns')
      .set({ expiresAt })
      .where((is) => is.and({ tokenHash, expiresAt: signIn.expiresAt }))
      .execute()
      // A full disk must not stop reading. The next request tries again.
      .catch(() => {});
  }
  return signIn.userId;
}

export async function endSignIn(db: Db, token: string): Promise<void> {
  await db.deleteFrom('signIns').where('tokenHash', '=', digest(token)).execute();
}

/** Signs out one user, or everyone. The rows stay, so that those devices can still hear of a deletion. */
export async function revokeSignIns(db: Db, userId?: string): Promise<void> {
  await db
    .updateTable('signIns')
    .set({ expiresAt: 0 })
    .where((is) => is.and({ userId }))
    .execute();
}
