import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FILE_MAX_BYTES, MEGABYTE } from '@class-notes/shared/limits';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { FileFolder } from '../src/files/fileFolder';
import { beginUpload, FORM_END } from './support/rawUpload';
import { download, getRecord, putRecord, storagePathOf, storeAttachment } from './support/storedData';
import { errorOf } from './support/testClient';
import { newAttachment, newRecording, pdfBytes } from './support/testRecords';
import { startTestServer } from './support/testServer';

const folder = await mkdtemp(join(tmpdir(), 'class-notes-'));
const server = await startTestServer({ services: { files: new FileFolder(folder) } });
const { services } = server;
const account = await server.signUp();
afterAll(() => server.stop().finally(() => rm(folder, { recursive: true })));

/** Files in the folder that the database gives no owner. */
async function strays() {
  const owned = (await services.db.selectFrom('files').selectAll().execute()).map((file) => file.storagePath);
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile() && !owned.includes(entry.name));
}
const begin = (kind: string, headers = {}, recordId = randomUUID()) =>
  beginUpload(server.url, account.token, { recordId, kind }, headers);

describe('upload', () => {
  test('gives the record its storagePath without editing it', async () => {
    const { record, storagePath, bytes } = await storeAttachment(services, account);
    expect(await getRecord(services, account, 'Attachment', record.id)).toEqual({ ...record, storagePath });
    expect(await download(account, storagePath)).toEqual(bytes);
  });

  test('may be repeated, also at the same moment, and is stored and counted once', async () => {
    const own = await server.signUp();
    const [id, bytes] = [randomUUID(), pdfBytes(300_000)];
    const paths = await Promise.all([1, 2, 3].map(() => storagePathOf(own.upload(id, 'recording', bytes))));
    paths.push(await storagePathOf(own.upload(id.toUpperCase(), 'recording', bytes)));
    expect(new Set(paths).size).toBe(1);
    expect(await (await own.get('/account/storage')).json()).toMatchObject({ usedBytes: bytes.length });
    expect(await strays()).toEqual([]);
  });

  test('may come before its record', async () => {
    const record = newRecording();
    const storagePath = await storagePathOf(account.upload(record.id, 'recording', 'sound'));
    expect(await putRecord(services, account, 'Recording', record)).toMatchObject({ storagePath });
  });

  test('takes a PDF of exactly 50 MB, and refuses one byte more', async () => {
    const bytes = pdfBytes(FILE_MAX_BYTES.pdf + 1);
    expect((await account.upload(randomUUID(), 'pdf', bytes.subarray(0, -1))).status).toBe(200);
    expect(await errorOf(account.upload(randomUUID(), 'pdf', bytes))).toEqual({
      status: 413,
      code: 'too-large',
      message: 'A PDF can be up to 50 MB.',
    });
    expect(await strays()).toEqual([]);
  });

  test('refuses without waiting for the rest of the file', async () => {
    const declared = begin('recording', { 'content-length': 501 * MEGABYTE });
    const undeclared = begin('image');
    const noPdf = begin('pdf');
    declared.body.write(pdfBytes());
    undeclared.body.write(Buffer.alloc(21 * MEGABYTE));
    noPdf.body.write('<html>'.repeat(1000));

    expect((await errorOf(declared.reply)).message).toBe('A recording can be up to 500 MB.');
    expect((await errorOf(undeclared.reply)).message).toBe('An image can be up to 20 MB.');
    expect((await errorOf(noPdf.reply)).code).toBe('not-a-pdf');
    for (const { body } of [declared, undeclared, noPdf]) body.destroy();
  });

  test('judges a PDF by its content, wherever the form names the kind', async () => {
    const fileFirst = (bytes: Buffer | string) => {
      const form = new FormData();
      form.set('file', new Blob([bytes], { type: 'application/pdf' }), 'slides.pdf');
      form.set('kind', 'pdf');
      form.set('recordId', randomUUID());
      return account.post('/files', form);
    };
    for (const send of [fileFirst, (bytes: Buffer | string) => account.upload(randomUUID(), 'pdf', bytes)]) {
      const strayBytes = Buffer.concat([Buffer.alloc(20), pdfBytes()]);
      expect(await download(account, await storagePathOf(send(strayBytes)))).toEqual(strayBytes);
      expect(await errorOf(send('<html></html>'))).toMatchObject({ status: 415, code: 'not-a-pdf' });
      expect(await errorOf(send(''))).toMatchObject({ status: 415, code: 'not-a-pdf' });
    }
    expect(await strays()).toEqual([]);
  });

  test('refuses a form that is incomplete or names the wrong kind', async () => {
    const pdf = await putRecord(services, account, 'Attachment', newAttachment());
    const noFile = new FormData();
    noFile.set('recordId', pdf.id);
    noFile.set('kind', 'pdf');
    for (const reply of [
      account.post('/files', noFile),
      account.post('/files', { recordId: pdf.id, kind: 'pdf' }),
      account.post('/files', noFile, { 'content-type': 'multipart/form-data' }),
      account.upload('../notes', 'image', 'bytes'),
      account.upload(randomUUID(), 'video', 'bytes'),
      account.upload(pdf.id, 'recording', 'bytes'),
    ]) {
      expect(await errorOf(reply)).toMatchObject({ status: 400, code: 'invalid-request' });
    }
    expect(await strays()).toEqual([]);
  });

  test.each([100, 300_000])('keeps nothing of a form that ends after %i bytes of its file', async (size) => {
    const cutShort = begin('image');
    cutShort.body.end(pdfBytes(size));
    expect(await errorOf(cutShort.reply)).toMatchObject({ status: 400 });
    expect(await strays()).toEqual([]);
  });

  test('keeps nothing when the connection drops, and takes the retry whole', async () => {
    const [recordId, bytes] = [randomUUID(), pdfBytes(300_000)];
    const dropped = begin('pdf', {}, recordId);
    dropped.body.write(bytes.subarray(0, 100_000));
    await expect.poll(strays, { timeout: 20_000 }).toHaveLength(1);
    dropped.body.destroy();
    await expect.poll(strays, { timeout: 20_000 }).toEqual([]);

    const retry = begin('pdf', {}, recordId);
    retry.body.write(bytes);
    retry.body.end(FORM_END);
    expect(await download(account, await storagePathOf(retry.reply))).toEqual(bytes);
  });

  test('stops at the storage cap, also when files race for the last room', async () => {
    const capped = await startTestServer({ env: { STORAGE_CAP_MB: '1' } });
    onTestFinished(() => capped.stop());
    const own = await capped.signUp();
    const [ids, bytes] = [[randomUUID(), randomUUID()], pdfBytes(600_000)];
    const replies = await Promise.all(ids.map((id) => own.upload(id, 'image', bytes)));

    expect(await errorOf(replies.find(({ ok }) => !ok)!)).toEqual({
      status: 413,
      code: 'storage-cap',
      message: "This file does not fit in your account's 1 MB of storage.",
    });
    expect((await own.upload(ids[replies.findIndex(({ ok }) => ok)]!, 'image', bytes)).status).toBe(200);
    expect(await (await own.get('/account/storage')).json()).toEqual({
      usedBytes: 600_000,
      capBytes: MEGABYTE,
    });
  });
});

describe('download', async () => {
  const path = `/files/${await storagePathOf(account.upload(randomUUID(), 'recording', '0123456789'))}`;

  test.each([
    ['bytes=2-4', 206, '234', 'bytes 2-4/10'],
    ['bytes=0-0', 206, '0', 'bytes 0-0/10'],
    ['bytes=7-', 206, '789', 'bytes 7-9/10'],
    ['bytes=8-500', 206, '89', 'bytes 8-9/10'],
    ['bytes=-2', 206, '89', 'bytes 8-9/10'],
    ['bytes=-500', 206, '0123456789', 'bytes 0-9/10'],
    ['bytes=4-2', 200, '0123456789', null],
    ['bytes=0-1,4-5', 200, '0123456789', null],
    ['bytes=10-', 416, expect.stringContaining('range-not-satisfiable'), 'bytes */10'],
  ])('answers the range %s', async (range, ...expected) => {
    const reply = await account.get(path, { range });
    expect([reply.status, await reply.text(), reply.headers.get('content-range')]).toEqual(expected);
  });

  test('never serves a file as a page, and leaves no copy in a cache', async () => {
    const page = `<!doctype html><p>${'text '.repeat(1000)}`;
    const reply = await account.get(
      `/files/${await storagePathOf(account.upload(randomUUID(), 'image', page))}`,
    );
    expect(Object.fromEntries(reply.headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-length': String(page.length),
      'content-disposition': 'attachment',
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });

  test.each(['missing', '..%2Fclass-notes.db', '%00'])('finds no file at %s', async (name) => {
    expect(await errorOf(account.get(`/files/${name}`))).toMatchObject({ status: 404, code: 'not-found' });
  });
});

test('another account can neither read nor replace a file, even knowing its ids', async () => {
  const { record, storagePath, bytes } = await storeAttachment(services, account);
  const other = await server.signUp();
  expect(await download(other, storagePath)).toBe(404);
  expect(await download(server.anonymous, storagePath)).toBe(401);

  expect(await storagePathOf(other.upload(record.id, 'image', 'other bytes'))).not.toBe(storagePath);
  await other.call('DELETE', '/account');
  expect(await download(account, storagePath)).toEqual(bytes);
  expect(await getRecord(services, account, 'Attachment', record.id)).toMatchObject({ storagePath });
});
