import { HOUR_MS } from '../durations';
import { Refusal } from '../refusal';
import type { Services, Store } from '../services';
import { hashPassword } from './passwords';
import { revokeSignIns } from './signIns';
import { digest, newToken } from './tokens';

/** A link that works once, for an hour, or undefined if no account has this address. */
export async function createResetLink(
  { db, now, config }: Services,
  email: string,
): Promise<string | undefined> {
  const user = await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
  if (!user) return undefined;
  const token = newToken();
  await db
    .insertInto('resetLinks')
    .values({ tokenHash: digest(token), userId: user.id, expiresAt: now() + HOUR_MS })
    .execute();
  return `${config.publicUrl}/reset?token=${token}`;
}

/** Sets the password, ends all of the user's links, and signs every device out. */
export async function redeemResetLink(
  { db, now, passwordCost }: Services,
  { token, password }: { token: string; password: string },
): Promise<void> {
  const spent = new Refusal('reset-link-invalid', 'This link has expired or been used. Ask for a new one.');
  const tokenHash = digest(token);
  const link = await db
    .selectFrom('resetLinks')
    .select('userId')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now())
    .executeTakeFirst();
  if (!link) throw spent;

  const passwordHash = await hashPassword(password, passwordCost);
  await db.transaction().execute(async (transaction) => {
    await transaction.updateTable('users').set({ passwordHash }).where('id', '=', link.userId).execute();
    const ended = await transaction
      .deleteFrom('resetLinks')
      .where('userId', '=', link.userId)
      .returning('tokenHash')
      .execute();
    if (!ended.some((row) => row.tokenHash === tokenHash)) throw spent;
    await revokeSignIns(transaction, link.userId);
  });
}

export async function forgetOldResetLinks({ db, now }: Store): Promise<void> {
  await db.deleteFrom('resetLinks').where('expiresAt', '<=', now()).execute();
}
