import { MINUTE_MS } from '../durations';
import { Refusal } from '../refusal';
import type { Store } from '../services';
import { digest } from './tokens';

export interface Limit {
  /** What is counted, such as one account's sign-ins from one address. */
  key: string;
  most: number;
  windowMs: number;
}

/** Counts in the database, so that a limit holds across restarts and across servers. */
export async function countAttempt(
  { db, now }: Store,
  { key, most, windowMs }: Limit,
): Promise<{ isOver: boolean; waitMs: number }> {
  const time = now();
  const { count, resetsAt } = await db
    .insertInto('attempts')
    .values({ keyHash: digest(key), count: 1, resetsAt: time + windowMs })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet((row) => {
        const ifOpen = row.case().when('attempts.resetsAt', '>', time);
        return {
          count: ifOpen
            .then(row('attempts.count', '+', 1))
            .else(1)
            .end(),
          resetsAt: ifOpen.then(row.ref('attempts.resetsAt')).else(row.ref('excluded.resetsAt')).end(),
        };
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
  return { isOver: count > most, waitMs: resetsAt - time };
}

/** Counts an attempt, and refuses it if it is one too many. */
export async function spendAttempt(store: Store, limit: Limit): Promise<void> {
  const { isOver, waitMs } = await countAttempt(store, limit);
  if (!isOver) return;
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  throw new Refusal(
    'too-many-attempts',
    `Too many attempts. Try again in ${minutes === 1 ? 'a minute' : `${minutes} minutes`}.`,
    { 'retry-after': String(Math.ceil(waitMs / 1000)) },
  );
}

export async function isUsedUp({ db, now }: Store, { key, most }: Limit): Promise<boolean> {
  const row = await db
    .selectFrom('attempts')
    .select('count')
    .where('keyHash', '=', digest(key))
    .where('resetsAt', '>', now())
    .executeTakeFirst();
  return (row?.count ?? 0) >= most;
}

export async function refundAttempts({ db }: Store, limits: Limit[]): Promise<void> {
  for (const { key } of limits) {
    await db
      .updateTable('attempts')
      .set((row) => ({ count: row('count', '-', 1) }))
      .where('keyHash', '=', digest(key))
      .where('count', '>', 0)
      .execute();
  }
}

export async function forgetOldAttempts({ db, now }: Store): Promise<void> {
  await db.deleteFrom('attempts').where('resetsAt', '<=', now()).execute();
}
