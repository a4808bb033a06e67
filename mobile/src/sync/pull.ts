import { continuesHistory, readCursor, writeCursor } from '../db/cursor';
import type { SyncContext } from './context';
import { takeRecord } from './incoming';
import type { SyncNotice } from './types';

/** Screens wait while a page is stored, and each record takes several trips to the database's thread. */
const PAGE_RECORDS = 100;

interface PulledPage {
  taken: number;
  hasMore: boolean;
  remaining?: number;
}

/** Stores one page together with its cursor. Null if the device had to start over instead. */
export async function pullPage(
  { library, api, listener, cancel }: SyncContext,
  isFirstPage: boolean,
): Promise<PulledPage | null> {
  const { since } = await library.read(readCursor);
  const reply = await api.pull({ since, limit: PAGE_RECORDS, count: isFirstPage || undefined }, cancel);
  const notices: SyncNotice[] = [];
  const isStored = await library.write(async (tx) => {
    if (!(await continuesHistory(tx, reply.epoch))) return false;
    for (const change of reply.changes) notices.push(...(await takeRecord(tx, change, 'pull')));
    await writeCursor(tx, reply.nextSince);
    return true;
  });
  for (const notice of notices) listener.onNotice(notice);
  return isStored
    ? { taken: reply.changes.length, hasMore: reply.hasMore, remaining: reply.remaining }
    : null;
}
