import { randomUUID } from 'node:crypto';
import type { Credentials, SignedIn } from '@class-notes/shared/accounts';
import { writeAccount } from '../db/accountWrite';
import type { Db, Tables } from '../db/schema';
import { loosenFiles, removeLooseFile } from '../files/looseFiles';
import { accountDeleted, Refusal } from '../refusal';
import type { Services } from '../services';
import { limitGuessing } from './guessing';
import { hashPassword, matchesHash } from './passwords';
import { startSignIn } from './signIns';

async function signedIn(db: Db, { id, email, createdAt }: Tables['users'], now: number): Promise<SignedIn> {
  const token = await startSignIn(db, id, now);
  return { token, user: { id, email, createdAt: new Date(createdAt).toISOString() } };
}

export async function createAccount(
  { db, now, passwordCost }: Services,
  { email, password }: Credentials,
): Promise<SignedIn> {
  const passwordHash = await hashPassword(password, passwordCost);
  return db.transaction().execute(async (transaction) => {
    const user = await transaction
      .insertInto('users')
      .values({ id: randomUUID(), email, passwordHash, createdAt: now(), lastStamp: 0, usedBytes: 0 })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!user) throw new Refusal('email-taken', 'An account with this e-mail address already exists.');
    return signedIn(transaction, user, now());
  });
}

export async function signInWithPassword(
  services: Services,
  { email, password }: Credentials,
  address: string,
): Promise<SignedIn> {
  const { db, now, passwordCost } = services;
  const wrong = new Refusal('wrong-credentials', 'The e-mail address or password is wrong.');
  const user = await db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
  // Guesses count against the password, so that a reset lets a locked-out owner straight in.
  const passed = await limitGuessing(
    services,
    { account: user?.passwordHash ?? email, address },
    async () => {
      if (user) return matchesHash(password, user.passwordHash);
      // An unknown address takes as long as a wrong password.
      await hashPassword(password, passwordCost);
      return false;
    },
  );
  if (!user || !passed) throw wrong;

  return db.transaction().execute(async (transaction) => {
    // Locks the user, and fails if a reset or a deletion came while the password was being checked.
    const { numUpdatedRows } = await transaction
      .updateTable('users')
      .set({ email })
      .where((is) => is.and({ id: user.id, passwordHash: user.passwordHash }))
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) throw wrong;
    return signedIn(transaction, user, now());
  });
}

export async function storageUsedBy(db: Db, userId: string): Promise<number> {
  const user = await db.selectFrom('users').select('usedBytes').where('id', '=', userId).executeTakeFirst();
  if (!user) throw accountDeleted();
  return user.usedBytes;
}

/** Removes the user with every record and file. */
export async function eraseAccount(services: Services, userId: string): Promise<void> {
  const storagePaths = await writeAccount(services, userId, async ({ db, now }) => {
    const loosened = await loosenFiles(db, now, { userId });
    await db.deleteFrom('users').where('id', '=', userId).execute();
    return loosened;
  });
  for (const storagePath of storagePaths) await removeLooseFile(services, storagePath);
}
