import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../server/tests/support/testServer';
import { listAttachments } from '../../src/db/attachments';
import { listMeetings } from '../../src/db/meetings';
import { findNote } from '../../src/db/notes';
import { listRecordings } from '../../src/db/recordings';
import { listSubjects } from '../../src/db/subjects';
import { countUnsyncedWork } from '../../src/db/syncState';
import { listSubjectTodos } from '../../src/db/todos';
import { searchLibrary } from '../../src/search/results';
import { createMemoryFiles } from '../support/memoryFiles';
import { openNodeSqlite } from '../support/nodeSqlite';
import { openTestDevice } from '../support/testDevice';
import { openTestLibrary } from '../support/testLibrary';

const RELEASES = join(import.meta.dirname, '../releases');

function copyDatabase(release) {
  const folder = mkdtempSync(join(tmpdir(), 'class-notes-release-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  copyFileSync(join(RELEASES, release, 'library.sqlite'), join(folder, 'library.sqlite'));
  return join(folder, 'library.sqlite');
}

function openRelease(release) {
  const folder = join(RELEASES, release, 'files');
  const blobs = new Map(readdirSync(folder).map((id) => [id, new Blob([readFileSync(join(folder, id))])]));
  return openTestLibrary({ path: copyDatabase(release), files: createMemoryFiles(blobs) });
}

async function expectWholeTerm(sql) {
  const [subject] = await listSubjects(sql);
  expect(subject).toMatchObject({ name: 'Biology', meetingCount: 1, openTodoCount: 1 });
  const [{ id, title }] = await listMeetings(sql, subject.id);
  expect(title).toBe('Cell division');
  const [recording] = await listRecordings(sql, id);
  expect(recording).toMatchObject({ title: 'Recording 1', durationMs: 20_000 });
  const note = await findNote(sql, id);
  expect(note.plainText).toBe('Prüfung on Friday\nWritten offline');
  expect(Object.values(note.blockTimestamps)).toEqual([{ recordingId: recording.id, offsetMs: 4000 }]);
  expect(await listAttachments(sql, id)).toMatchObject([
    { fileName: 'slides.pdf', pageCount: 2, textState: 'text' },
    { fileName: 'photo.jpg' },
  ]);
  expect(await listSubjectTodos(sql, subject.id)).toMatchObject([
    { title: 'Lab report', dueAt: '2027-03-14T13:00:00.000Z', meetingTitle: 'Cell division' },
  ]);
  expect((await searchLibrary(sql, 'telomere')).results).toMatchObject([
    { id, pdfs: [{ pages: [{ page: 2 }] }] },
  ]);
  expect((await searchLibrary(sql, 'prufung')).results).toMatchObject([{ id }]);
}

test.each(readdirSync(RELEASES))('a device’s data from %s opens whole, and still syncs', async (release) => {
  const library = await openRelease(release);
  await library.read(expectWholeTerm);
  expect(await library.read(countUnsyncedWork)).toEqual({ records: 2, files: 1, failed: 0 });

  const server = await startTestServer();
  const account = await server.signUp();
  const [old, fresh] = [
    await openTestDevice(server, account, { library }),
    await openTestDevice(server, account),
  ];
  await old.sync();
  await expect
    .poll(
      () =>
        fresh
          .sync()
          .then(() => fresh.library.read(expectWholeTerm))
          .then(() => true),
      { timeout: 30_000 },
    )
    .toBe(true);
  expect(await library.read(countUnsyncedWork)).toEqual({ records: 0, files: 0, failed: 0 });
  await Promise.all([old.engine.stop(), fresh.engine.stop()]);
  await Promise.all([server.stop(), library.close()]);
});

test('a database from a later release is refused, not changed', async () => {
  const path = copyDatabase('0.1.0');
  const connection = openNodeSqlite(path);
  await connection.script('PRAGMA user_version = 1000');
  await connection.close();
  const before = readFileSync(path);
  await expect(openTestLibrary({ path })).rejects.toThrow('newerDatabase');
  expect(readFileSync(path).equals(before)).toBe(true);
});
