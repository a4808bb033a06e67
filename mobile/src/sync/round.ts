import { ApiError } from '../api/apiError';
import type { SyncContext } from './context';
import { pullPage } from './pull';
import { pushQueue, type PushOutcome } from './push';
import type { SyncStatus } from './types';

/** A server that cannot store may still be able to give. */
function pullAnyway(error: unknown): PushOutcome {
  if (error instanceof ApiError && error.status !== null && error.status >= 500) return 'ahead';
  throw error;
}

/**
 * Pushes, then pulls until nothing is left. Edits made during a long pull go out between its pages.
 * `onContact` is called each time that the server has answered.
 */
export async function runRound(
  context: SyncContext,
  mustPull: boolean,
  onContact: (catchingUp: SyncStatus['catchingUp']) => void,
): Promise<void> {
  let progress = null as SyncStatus['catchingUp'];
  for (let needsPull = mustPull; ; needsPull = true) {
    const pushed = await pushQueue(context).catch(pullAnyway);
    if (pushed === 'restarted') continue;
    if (pushed === 'nothingToSend' && !needsPull) return;
    if (pushed === 'level') return onContact(null);

    const page = await pullPage(context, progress === null);
    if (page && !page.hasMore) return onContact(null);
    if (page) {
      const done: number = (progress?.done ?? 0) + page.taken;
      progress = { done, total: Math.max(progress?.total ?? done + (page.remaining ?? 0), done) };
    } else progress = null;
    onContact(progress);
  }
}
