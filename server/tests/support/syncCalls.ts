import { noteIdFor } from '@class-notes/shared/notes/note';

export const atSecond = (second: number) => new Date(Date.UTC(2027, 0, 11, 9, 0, second)).toISOString();

export const opOf = (entity: string, record) => ({
  entity,
  recordId: record.id,
  op: record.deleted ? 'delete' : 'upsert',
  record,
});

export const noteOp = (meetingId: string, contentHtml: string, fields = {}) =>
  opOf('Note', { id: noteIdFor(meetingId), meetingId, contentHtml, updatedAt: atSecond(0), ...fields });

/** Gives the results. */
export async function push(account, ...ops: unknown[]) {
  const reply = await account.post('/sync/push', ops);
  if (!reply.ok) throw new Error(`The push gave ${reply.status}: ${await reply.text()}`);
  return (await reply.json()).results;
}

export const pullPage = async (account, since?: string) =>
  (await account.get(`/sync/pull${since ? `?since=${since}` : ''}`)).json();

/** Every record of the account, by id. */
export async function pullAll(account) {
  const records = {};
  for (let page = { nextSince: undefined, hasMore: true, changes: [] }; page.hasMore;) {
    page = await pullPage(account, page.nextSince);
    for (const { record } of page.changes) records[record.id] = record;
  }
  return records;
}
