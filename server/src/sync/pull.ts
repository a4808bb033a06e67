import { PULL_MAX_RECORDS, type PullQuery } from '@class-notes/shared/sync';
import { readEpoch } from '../db/epoch';
import type { Db } from '../db/schema';

/** A device indexes a page in one transaction, so a small one keeps its screens answering. */
const PAGE_MAX_BYTES = 256 * 1024;

/** One page of changes, as JSON. Records are stored as JSON, so none is parsed on the way out. */
export async function pullPage(db: Db, userId: string, query: PullQuery): Promise<string> {
  const { since, count, limit = PULL_MAX_RECORDS } = query;
  const epoch = await readEpoch(db);
  const records = db.selectFrom('records').where('userId', '=', userId);
  const after = (stamp: number): typeof records => records.where('stamp', '>', stamp);
  const firstStamp = since ? Date.parse(since) : 0;
  const sizes = await after(firstStamp)
    .select(['stamp', 'bodyBytes'])
    .orderBy('stamp')
    .limit(limit + 1)
    .execute();

  let [lastStamp, pageBytes, taken] = [firstStamp, 0, 0];
  for (const { stamp, bodyBytes } of sizes.slice(0, limit)) {
    pageBytes += bodyBytes;
    if (taken > 0 && pageBytes > PAGE_MAX_BYTES) break;
    lastStamp = stamp;
    taken++;
  }

  // A record that changes between the two queries gets a later stamp, and so comes with a later pull.
  const page = after(firstStamp).where('stamp', '<=', lastStamp).select(['entity', 'body']).orderBy('stamp');
  const rows = taken > 0 ? await page.execute() : [];
  const hasMore = taken < sizes.length;
  const rest = after(lastStamp).select((row) => row.fn.countAll().as('records'));
  const remaining = count && hasMore ? Number((await rest.executeTakeFirstOrThrow()).records) : undefined;

  const head = JSON.stringify({ epoch, nextSince: new Date(lastStamp).toISOString(), hasMore, remaining });
  const changes = rows.map(({ entity, body }) => `{"entity":"${entity}","record":${body}}`);
  return `${head.slice(0, -1)},"changes":[${changes.join()}]}`;
}
