import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { purgeFiles } from '../../../server/src/files/purge';
import { makePdf } from '../../../server/tests/support/makePdf';
import { startTestServer } from '../../../server/tests/support/testServer';
import { findAttachment, renameAttachment } from '../../src/db/attachments';
import { setAttachmentDeleted } from '../../src/db/notes';
import { countUnsyncedWork, isMeetingConfirmed, listSyncFailures } from '../../src/db/syncState';
import * as indexer from '../../src/search/indexer';
import { findInPdf } from '../../src/search/pdfPages';
import { parseQuery } from '../../src/search/query';
import { openTestDevice, paragraph } from '../support/testDevice';
import { addMeeting, addSubject } from '../support/testLibrary';

const MINUTE_MS = 60_000;
let server, account, a, b, meeting;
beforeEach(async () => {
  server = await startTestServer();
  account = await server.signUp();
  [a, b] = [await openTestDevice(server, account), await openTestDevice(server, account)];
  meeting = await addMeeting(a.library, (await addSubject(a.library)).id);
});
afterEach(() => server.stop());

const read = (device, query, ...values) => device.library.read((sql) => query(sql, ...values));
const stateOn = async (device, { id }) => (await read(device, findAttachment, id)).uploadState;
const bytesOn = async (device, { id }) => (await device.library.files.open(id)).text();
async function goOnline(device) {
  device.setOnline(true);
  await device.engine.whenIdle();
}
/** Makes the next upload hang until it is aborted, and gives its request. */
const hangUpload = (device) =>
  new Promise((started) => {
    vi.spyOn(device.library.files, 'upload').mockImplementationOnce((_id, _fields, request) => {
      started(request);
      return new Promise((_, reject) => request.signal.addEventListener('abort', reject));
    });
  });

describe('uploads', () => {
  test('are retried after 5 s, 30 s, 2 min and then every 10 min, and listed from the fifth failure', async () => {
    server.faults.refuseUploads = true;
    const photo = await a.attach(meeting.id, 'pixels');
    const uploads = vi.spyOn(a.library.files, 'upload');
    await goOnline(a);
    for (const [index, delayMs] of [5000, 30_000, 2 * MINUTE_MS, 10 * MINUTE_MS, 10 * MINUTE_MS].entries()) {
      await a.wait(delayMs - 1);
      expect([uploads.mock.calls.length, await stateOn(a, photo)]).toEqual([
        index + 1,
        index < 4 ? 'local' : 'failed',
      ]);
      await a.wait(1);
      expect(uploads).toHaveBeenCalledTimes(index + 2);
    }
    expect(await read(a, listSyncFailures)).toEqual([
      {
        kind: 'upload',
        entity: 'Attachment',
        recordId: photo.id,
        name: 'photo.jpg',
        lastError: 'The server is unavailable.',
      },
    ]);
    expect(await read(a, countUnsyncedWork)).toEqual({ records: 0, files: 1, failed: 1 });
    expect(await read(a, isMeetingConfirmed, meeting.id)).toBe(false);

    server.faults.refuseUploads = false;
    await a.engine.retry(photo.id);
    await a.engine.whenIdle();
    expect([await stateOn(a, photo), await bytesOn(a, photo)]).toEqual(['uploaded', 'pixels']);
    expect(await read(a, isMeetingConfirmed, meeting.id)).toBe(true);
  });

  test('a file that the server refuses for what it is, is listed at once', async () => {
    await a.attach(meeting.id, '<html>', 'pdf');
    await a.sync();
    expect(await read(a, listSyncFailures)).toMatchObject([
      { lastError: expect.stringContaining('not a PDF') },
    ]);
  });

  test('a network that drops during an upload counts no failure', async () => {
    const photo = await a.attach(meeting.id);
    vi.spyOn(a.library.files, 'upload').mockImplementationOnce(async () => {
      server.faults.fail = '/';
      throw new Error('Network request failed');
    });
    await goOnline(a);
    await a.wait(30 * MINUTE_MS);
    expect(await read(a, (sql) => sql.all('SELECT uploadState, attempts FROM local_files'))).toEqual([
      { uploadState: 'local', attempts: 0 },
    ]);
    server.faults.fail = null;
    await a.wait(15_000);
    expect(await stateOn(a, photo)).toBe('uploaded');
  });

  test('a slow one holds up neither notes nor other files, and times out only on a stall', async () => {
    const hanging = hangUpload(a);
    const slow = await a.attach(meeting.id);
    a.engine.setConditions({ online: true, inFront: false });
    const { onProgress, signal } = await hanging;
    const quick = await a.attach(meeting.id);
    await a.type(meeting.id, paragraph('text'));
    await vi.waitFor(async () => expect(await stateOn(a, quick)).toBe('uploaded'));
    await a.engine.syncNow();
    expect(await read(a, countUnsyncedWork)).toMatchObject({ records: 0, files: 1 });

    for (let sent = 1; sent < 100; sent++) {
      await a.time.advance(50_000);
      onProgress(sent, 100);
    }
    expect([signal.aborted, a.heard.transfers.at(-1)]).toEqual([false, [slow.id, 0.99]]);
    await a.wait(MINUTE_MS + 5000);
    expect([signal.aborted, await stateOn(a, slow)]).toEqual([true, 'uploaded']);
  });

  test('one that was under way when the app ended goes on at the next start', async () => {
    const hanging = hangUpload(a);
    const photo = await a.attach(meeting.id);
    a.setOnline(true);
    await hanging;
    const restarted = await openTestDevice(server, account, { library: a.library });
    expect(await stateOn(restarted, photo)).toBe('local');
    await restarted.sync();
    expect(await stateOn(restarted, photo)).toBe('uploaded');
    await a.engine.stop();
  });
});

describe('downloads', () => {
  test('wait for the upload, run once for several callers, and then work offline', async () => {
    server.faults.refuseUploads = true;
    const photo = await a.attach(meeting.id, 'pixels');
    await a.sync();
    await goOnline(b);
    await expect(b.engine.fetchFile(photo.id)).rejects.toThrow('fileNotUploaded');
    expect(await read(b, isMeetingConfirmed, meeting.id)).toBe(false);

    server.faults.refuseUploads = false;
    await a.wait(5000);
    await a.sync();
    await b.engine.syncNow();
    const downloads = vi.spyOn(b.library.files, 'download');
    await Promise.all([b.engine.fetchFile(photo.id), b.engine.fetchFile(photo.id)]);
    b.setOnline(false);
    await b.engine.fetchFile(photo.id);
    expect([downloads.mock.calls.length, await bytesOn(b, photo)]).toEqual([1, 'pixels']);
    expect(b.heard.transfers).toEqual([
      [photo.id, 0],
      [photo.id, null],
    ]);
  });

  test('a full disk is named, and the next try works', async () => {
    const photo = await a.attach(meeting.id);
    await a.sync();
    await goOnline(b);
    vi.spyOn(b.library.files, 'download').mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(b.engine.fetchFile(photo.id)).rejects.toThrow('ENOSPC');
    expect(await stateOn(b, photo)).toBeNull();
    await b.engine.fetchFile(photo.id);
    expect(await stateOn(b, photo)).toBe('uploaded');
  });
});

test("a PDF's text reaches a device without the file, even under a pending rename, and is indexed once", async () => {
  server.faults.refuseUploads = true;
  const pdf = await a.attach(meeting.id, await makePdf(['telomere']), 'pdf');
  await a.sync();
  await b.sync();
  server.faults.refuseUploads = false;
  await a.wait(5000);
  await goOnline(a);
  await vi.waitFor(async () => {
    await a.wait(1000);
    expect((await read(a, findAttachment, pdf.id)).textState).toBe('text');
  }, 30_000);

  const indexings = vi.spyOn(indexer, 'indexPdfText');
  await renameAttachment(b.library, pdf.id, 'first.pdf');
  server.faults.fail = '/sync/push';
  await b.sync();
  server.faults.fail = null;
  await b.sync();
  await a.sync();
  await renameAttachment(a.library, pdf.id, 'second.pdf');
  await a.sync();
  await b.sync();
  expect(await read(b, findInPdf, pdf.id, parseQuery('telomere'))).toMatchObject([{ page: 1 }]);
  expect(await read(b, findAttachment, pdf.id)).toMatchObject({ fileName: 'second.pdf', uploadState: null });
  expect(indexings).toHaveBeenCalledTimes(1);
});

describe('the sweep', () => {
  async function deleteAndPurge(photo) {
    await setAttachmentDeleted(a.library, photo.id, true);
    await a.sync();
    server.clock.aheadMs += 29 * 24 * 60 * MINUTE_MS;
    await a.sync();
    server.clock.aheadMs += 2 * 24 * 60 * MINUTE_MS;
    await purgeFiles(server.services);
    await a.sync();
  }

  test('removes a stray file on its second look, and spares imports and unfinished recordings', async () => {
    const [stray, importing, recording] = [randomUUID(), randomUUID(), randomUUID()];
    const spared = [importing, recording, `${recording}.part-000001`, (await a.attach(meeting.id)).id];
    for (const id of [stray, ...spared.slice(1)]) await a.library.files.adopt(id, new Blob(['bytes']));
    await a.wait(MINUTE_MS);
    await a.library.files.adopt(importing, new Blob(['bytes']));
    await a.wait(60 * MINUTE_MS);
    expect((await a.library.files.list()).sort()).toEqual(spared.sort());
  });

  test('notices a file that the system removed, which can then be downloaded again', async () => {
    const photo = await a.attach(meeting.id, 'pixels');
    await a.sync();
    await a.library.files.remove(photo.id);
    await a.wait(MINUTE_MS);
    await goOnline(a);
    await a.engine.fetchFile(photo.id);
    expect(await bytesOn(a, photo)).toBe('pixels');
  });

  test('removes a deleted file once the server has purged it, and its return reads as expired', async () => {
    const photo = await a.attach(meeting.id);
    await a.sync();
    await deleteAndPurge(photo);
    await a.wait(MINUTE_MS);
    expect(await a.library.files.list()).toEqual([]);
    await setAttachmentDeleted(a.library, photo.id, false);
    await goOnline(a);
    await expect(a.engine.fetchFile(photo.id)).rejects.toThrow('fileExpired');
  });

  test('a purged file that returns is uploaded again by a device that still has it', async () => {
    const photo = await a.attach(meeting.id, 'pixels');
    await a.sync();
    await deleteAndPurge(photo);
    await setAttachmentDeleted(a.library, photo.id, false);
    await a.wait(MINUTE_MS);
    await a.sync();
    await goOnline(b);
    await b.engine.fetchFile(photo.id);
    expect(await bytesOn(b, photo)).toBe('pixels');
  });
});
