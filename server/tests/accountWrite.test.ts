import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { writeAccount } from '../src/db/accountWrite';
import { newAttachment, newSubject } from './support/testRecords';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());

const rowsOf = (userId: string) =>
  server.services.db
    .selectFrom('records')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('stamp')
    .execute();

test('overlapping writes of one user get rising stamps, even when the clock goes back', async () => {
  const { user } = await server.signUp();
  const put = () => writeAccount(server.services, user.id, (write) => write.put('Subject', newSubject()));
  await Promise.all(Array.from({ length: 20 }, put));
  server.clock.aheadMs -= 60_000;
  const last = await put();

  const rows = await rowsOf(user.id);
  expect(new Set(rows.map(({ stamp }) => stamp)).size).toBe(21);
  expect(rows.at(-1)?.id).toBe(last.id);
});

test('a write that throws leaves nothing behind', async () => {
  const { user } = await server.signUp();
  const failing = writeAccount(server.services, user.id, async (write) => {
    await write.put('Subject', newSubject());
    throw new Error('stop');
  });
  await expect(failing).rejects.toThrow('stop');
  expect(await rowsOf(user.id)).toEqual([]);
});

test("a record cannot set its owner or the server's file fields", async () => {
  const { user } = await server.signUp();
  const claimed = newAttachment({ userId: 'other', storagePath: randomUUID(), pdfText: 'mine' });
  await writeAccount(server.services, user.id, async (write) => {
    expect(await write.put('Attachment', claimed)).toMatchObject({
      userId: user.id,
      storagePath: null,
      pdfText: null,
    });
    await write.setFileFields('Attachment', claimed.id, { pdfText: 'a\0b' });
    await write.put('Attachment', { ...claimed, fileName: 'renamed.pdf' });
    expect(await write.childrenOf(claimed.meetingId, 'Attachment')).toMatchObject([
      { fileName: 'renamed.pdf', pdfText: 'a\0b' },
    ]);
  });
});

test('subjects are the children of no parent, and two users may hold the same id', async () => {
  const subject = newSubject();
  for (const name of ['Biology', 'Physics']) {
    const { user } = await server.signUp();
    await writeAccount(server.services, user.id, async (write) => {
      expect(await write.get('Subject', subject.id)).toBeUndefined();
      await write.put('Subject', { ...subject, name });
      expect(await write.childrenOf(null, 'Subject')).toMatchObject([{ name }]);
    });
  }
});
