import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { DAY_MS } from '../src/durations';
import { purgeFiles } from '../src/files/purge';
import { buildCommand } from './support/builtCommand';
import { MemoryFiles } from './support/memoryFiles';
import { download, getRecord, storagePathOf, storeAttachment } from './support/storedData';
import { opOf, pullPage, push } from './support/syncCalls';
import { clientOf, errorOf, signInAt, signUpAt } from './support/testClient';
import { newSubject } from './support/testRecords';
import { startTestServer } from './support/testServer';

const command = await buildCommand();
afterAll(() => command.remove());

test('a backup taken during writes restores all that was confirmed before it, under a new epoch', async () => {
  const [original, replacement] = [await command.newData(), await command.newData()];
  const folder = join(command.root, 'backup');
  const server = await command.serve(original);
  const account = await signUpAt(server.url);
  await push(account, ...Array.from({ length: 120 }, () => opOf('Subject', newSubject())));
  const storagePath = await storagePathOf(account.upload(randomUUID(), 'recording', 'before'));
  const before = await pullPage(account);

  let isBackingUp = true;
  const backingUp = command.run(['backup', folder], original).finally(() => (isBackingUp = false));
  while (isBackingUp) await storagePathOf(account.upload(randomUUID(), 'recording', 'during'));
  expect(await backingUp).toMatchObject({ exitCode: 0, stdout: expect.stringContaining('1 account and') });
  await server.stop();

  const [again, overData, noBackup, restored] = await Promise.all([
    command.run(['backup', folder], original),
    command.run(['restore', folder], original),
    command.run(['restore', command.cwd], replacement),
    command.run(['restore', folder], replacement),
  ]);
  expect(again).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('is not empty') });
  expect(overData).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('Add --replace') });
  expect(noBackup).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('no finished backup') });
  expect(restored).toMatchObject({ exitCode: 0, stderr: '' });

  const { url } = await command.serve(replacement);
  expect(await errorOf(clientOf(url, account.token).get('/sync/pull'))).toMatchObject({ code: 'signed-out' });
  const returned = await signInAt(url, account.user.email);
  const after = await pullPage(returned);
  expect(after.changes).toEqual(before.changes);
  expect(after.epoch).not.toBe(before.epoch);
  expect(await download(returned, storagePath)).toEqual(Buffer.from('before'));
}, 120_000);

async function start() {
  const files = new MemoryFiles();
  const server = await startTestServer({ services: { files } });
  onTestFinished(() => server.stop());
  return { ...server, files, account: await server.signUp() };
}

test('restoring over newer data keeps its files for 30 days, so that it can be undone', async () => {
  const { services, account, files, snapshot, restoreFrom, clock } = await start();
  const early = await storeAttachment(services, account);
  const older = await snapshot();
  const late = await storeAttachment(services, account);
  const newer = await snapshot();
  const filesAfter = async (days: number) => {
    clock.aheadMs += days * DAY_MS;
    await purgeFiles(services);
    return [...files.stored.keys()];
  };

  await restoreFrom(older);
  expect(await getRecord(services, account, 'Attachment', late.record.id)).toBeUndefined();
  expect(await filesAfter(29)).toEqual([early.storagePath, late.storagePath]);
  await restoreFrom(newer);
  expect(await filesAfter(31)).toEqual([early.storagePath, late.storagePath]);
  await restoreFrom(older);
  expect(await filesAfter(31)).toEqual([early.storagePath]);
});

test('a file that vanishes during a backup is left for devices to upload again', async () => {
  const { services, account, files, snapshot, restoreFrom } = await start();
  const { record, storagePath } = await storeAttachment(services, account);
  files.stored.delete(storagePath);
  await restoreFrom(await snapshot());
  expect(await getRecord(services, account, 'Attachment', record.id)).toMatchObject({ storagePath: null });
});

test('a backup that has lost a file changes nothing', async () => {
  const { services, account, snapshot, restoreFrom } = await start();
  await storeAttachment(services, account);
  const backup = await snapshot();
  backup.files.stored.clear();
  await expect(restoreFrom(backup)).rejects.toThrow('lacks 1 of its files');
  expect((await account.get('/sync/pull')).status).toBe(200);
});
