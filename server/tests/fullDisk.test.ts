import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { connectSqlite } from '../src/db/connect';
import { migrate } from '../src/db/migrate';
import { FileFolder } from '../src/files/fileFolder';
import { download, storagePathOf } from './support/storedData';
import { noteOp, opOf, pullAll, push } from './support/syncCalls';
import { errorOf } from './support/testClient';
import { newMeeting, newSubject, pdfBytes } from './support/testRecords';
import { startTestServer } from './support/testServer';

const DISK_FULL = { status: 507, code: 'disk-full', message: expect.stringContaining('disk is full') };

/** Sends new files to the device on which every write fails as on a full disk. */
class FillingFolder extends FileFolder {
  isFull = false;

  override async write(storagePath: string, chunks: AsyncIterable<Uint8Array>) {
    const path = this.pathOf(storagePath);
    await mkdir(dirname(path), { recursive: true });
    if (this.isFull) await symlink('/dev/full', `${path}.partial`);
    return super.write(storagePath, chunks);
  }
}

test.runIf(existsSync('/dev/full'))(
  'an upload to a full disk says so, leaves nothing, and can be retried',
  async () => {
    const folder = await mkdtemp(join(tmpdir(), 'class-notes-'));
    const files = new FillingFolder(folder);
    const server = await startTestServer({ services: { files } });
    onTestFinished(() => server.stop().finally(() => rm(folder, { recursive: true })));
    const account = await server.signUp();
    const [id, bytes] = [randomUUID(), pdfBytes(3_000_000)];

    files.isFull = true;
    expect(await errorOf(account.upload(id, 'image', bytes))).toEqual(DISK_FULL);
    const entries = await readdir(folder, { recursive: true, withFileTypes: true });
    expect(entries.filter((entry) => !entry.isDirectory())).toEqual([]);

    files.isFull = false;
    const stored = await download(account, await storagePathOf(account.upload(id, 'image', bytes)));
    expect(bytes.equals(stored as Buffer)).toBe(true);
  },
);

test('a push to a full database says so, reading goes on, and the retry is stored', async () => {
  const db = connectSqlite(':memory:');
  await migrate(db);
  const server = await startTestServer({ services: { db } });
  onTestFinished(() => server.stop().finally(() => db.destroy()));
  const account = await server.signUp();
  const subject = newSubject();
  await push(account, opOf('Subject', subject));
  const meeting = newMeeting({ subjectId: subject.id });
  const ops = [opOf('Meeting', meeting), noteOp(meeting.id, `<p>${'mitosis '.repeat(10_000)}</p>`)];

  // SQLite raises the limit to the pages in use.
  await sql`PRAGMA max_page_count = 1`.execute(db);
  expect(await errorOf(account.post('/sync/push', ops))).toEqual(DISK_FULL);
  expect(Object.keys(await pullAll(account))).toEqual([subject.id]);

  await sql`PRAGMA max_page_count = 100000`.execute(db);
  expect(await push(account, ...ops)).toMatchObject([{ status: 'stored' }, { status: 'stored' }]);
});
