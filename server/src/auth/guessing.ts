import { HOUR_MS, MINUTE_MS } from '../durations';
import type { Store } from '../services';
import { countAttempt, isUsedUp, refundAttempts, spendAttempt } from './attempts';

const WINDOW_MS = 15 * MINUTE_MS;

/**
 * Runs a password check unless too many have failed. An address is never shut out as a whole, since a
 * lecture hall or a proxy has only one: after many failures it just gets fewer tries at each account.
 */
export async function limitGuessing(
  store: Store,
  { account, address }: { account: string; address: string },
  check: () => Promise<boolean>,
): Promise<boolean> {
  const addressFailures = { key: `failures from ${address}`, most: 300, windowMs: WINDOW_MS };
  const most = (await isUsedUp(store, addressFailures)) ? 2 : 10;
  const limits = [
    { key: `guesses at ${account} from ${address}`, most, windowMs: WINDOW_MS },
    // More than one address can reach alone, so that nobody locks an account from elsewhere with ease.
    { key: `guesses at ${account}`, most: 60, windowMs: HOUR_MS },
  ];
  // Counted first and given back on success, so that guesses sent all at once cannot outrun the count.
  for (const limit of limits) await spendAttempt(store, limit);

  const passed = await check();
  if (passed) await refundAttempts(store, limits);
  else await countAttempt(store, addressFailures);
  return passed;
}
