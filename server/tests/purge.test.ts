import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { writeAccount } from '../src/db/accountWrite';
import { DAY_MS } from '../src/durations';
import { purgeFiles } from '../src/files/purge';
import { MemoryFiles } from './support/memoryFiles';
import { download, getRecord, putRecord, storagePathOf, storeAttachment } from './support/storedData';
import { newRecording } from './support/testRecords';
import { startTestServer } from './support/testServer';

async function start() {
  const files = new MemoryFiles();
  const server = await startTestServer({ services: { files } });
  onTestFinished(() => server.stop());
  const account = await server.signUp();
  /** Lets days pass with the account in use, and has two servers purge at once. */
  async function purgeAfter(days: number) {
    server.clock.aheadMs += days * DAY_MS;
    await account.get('/account/storage');
    await Promise.all([purgeFiles(server.services), purgeFiles(server.services)]);
  }
  return { ...server, files, account, purgeAfter };
}

test('bytes and text go 30 days after the server learns of a delete, and may be uploaded again', async () => {
  const { services, account, files, purgeAfter } = await start();
  const { record, storagePath, bytes } = await storeAttachment(services, account, 'pdf');
  await purgeAfter(20);
  await writeAccount(services, account.user.id, async (write) => {
    await write.db.deleteFrom('textJobs').execute();
    await write.setFileFields('Attachment', record.id, {
      pdfText: 'mitosis',
      pageCount: 1,
      textState: 'text',
    });
  });
  // The device's own clock plays no part.
  const deleted = { ...record, deleted: true, updatedAt: '2020-01-01T00:00:00.000Z' };
  await putRecord(services, account, 'Attachment', deleted);

  await purgeAfter(29);
  expect(await download(account, storagePath)).toEqual(bytes);
  await purgeAfter(1);
  expect(await download(account, storagePath)).toBe(404);
  expect(files.stored.size).toBe(0);
  const expired = await getRecord(services, account, 'Attachment', record.id);
  expect(expired).toEqual({ ...deleted, expired: true });
  const storage = await account.get('/account/storage');
  expect(await storage.json()).toMatchObject({ usedBytes: JSON.stringify(expired).length });

  expect(await putRecord(services, account, 'Attachment', record)).toMatchObject({ expired: true });
  const newPath = await storagePathOf(account.upload(record.id, 'pdf', bytes));
  await purgeAfter(1);
  expect(await getRecord(services, account, 'Attachment', record.id)).toMatchObject({
    storagePath: newPath,
    expired: false,
  });
  expect(await download(account, newPath)).toEqual(bytes);
});

test('live and restored files stay, and a file whose record never came goes', async () => {
  const { services, account, files, purgeAfter } = await start();
  const restored = await storeAttachment(services, account);
  const recording = await putRecord(services, account, 'Recording', newRecording());
  const recordingPath = await storagePathOf(account.upload(recording.id, 'recording', 'sound'));
  await storagePathOf(account.upload(randomUUID(), 'image', 'picture'));

  await putRecord(services, account, 'Attachment', { ...restored.record, deleted: true });
  await purgeAfter(20);
  expect(files.stored.size).toBe(3);
  await putRecord(services, account, 'Attachment', restored.record);
  await purgeAfter(20);
  expect([...files.stored.keys()]).toEqual([restored.storagePath, recordingPath]);
});

test("a starting server removes what a crash left, and no file that its database doesn't list", async () => {
  const { services, files } = await start();
  for (const name of ['left-by-crash', 'being-uploaded', 'unlisted']) files.stored.set(name, Buffer.of(1));
  await services.db
    .insertInto('looseFiles')
    .values([
      { storagePath: 'left-by-crash', removeAt: services.now() },
      { storagePath: 'being-uploaded', removeAt: services.now() + DAY_MS },
    ])
    .execute();

  const restarted = await startTestServer({ services });
  onTestFinished(() => restarted.stop());
  await expect
    .poll(() => [...files.stored.keys()], { timeout: 20_000 })
    .toEqual(['being-uploaded', 'unlisted']);
});

test('a deleted file that was never uploaded expires too, once', async () => {
  const { services, account, purgeAfter } = await start();
  const { id } = await putRecord(services, account, 'Recording', newRecording({ deleted: true }));
  const stamps = () => services.db.selectFrom('records').select('stamp').execute();
  await purgeAfter(30);
  expect(await getRecord(services, account, 'Recording', id)).toMatchObject({ expired: true });
  const before = await stamps();
  await purgeAfter(31);
  expect(await stamps()).toEqual(before);
});
