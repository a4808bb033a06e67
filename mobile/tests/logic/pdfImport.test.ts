import { FILE_MAX_BYTES, MEETING_MAX_ATTACHMENTS } from '@class-notes/shared/limits';
import { beforeEach, describe, expect, test } from 'vitest';
import { makeDamagedPdf, makePdf } from '../../../server/tests/support/makePdf';
import { listAttachments } from '../../src/db/attachments';
import { deleteMeeting } from '../../src/db/deletion';
import { createBookmark, lastPageOf } from '../../src/db/readingPositions';
import { listMissingFiles } from '../../src/db/subjectFiles';
import { i18n } from '../../src/i18n';
import { describeError } from '../../src/i18n/describeError';
import { cardStateOf } from '../../src/pdf/cardState';
import { importPdf } from '../../src/pdf/importPdf';
import { nameOnDisk } from '../../src/platform/fileNames';
import { addMeeting, addSubject, openTestLibrary } from '../support/testLibrary';

const PDF = await makePdf(['Mitosis']);
let library, subject, meeting;

beforeEach(async () => {
  library = await openTestLibrary();
  subject = await addSubject(library);
  meeting = await addMeeting(library, subject.id);
});

const add = (name, ...parts) => importPdf(library, meeting.id, { name, source: new Blob(parts) });
const causeOf = (importing) => importing.then(() => 'imported', describeError);
const attachments = () => library.read((sql) => listAttachments(sql, meeting.id));

describe('importing', () => {
  test('judges by content, whatever the name, and keeps the bytes', async () => {
    const bytes = await makePdf(['Mitosis'], { strayBytes: 20 });
    const pdf = await add('download', bytes);
    expect(pdf).toMatchObject({ fileName: 'download', mimeType: 'application/pdf', sizeBytes: bytes.length });
    expect(Buffer.from(await (await library.files.open(pdf.id)).arrayBuffer())).toEqual(bytes);
  });

  test('refuses a web page and an empty file, and leaves nothing behind', async () => {
    expect(await causeOf(add('slides.pdf', '<!doctype html><title>Sign in</title>'))).toBe(
      'It is not a PDF.',
    );
    expect(await causeOf(add('empty.pdf'))).toBe('The file is empty.');
    expect(await attachments()).toEqual([]);
    expect(await library.files.list()).toEqual([]);
  });

  test('takes exactly 50 MB, and refuses one byte more', async () => {
    const padding = new Uint8Array(FILE_MAX_BYTES.pdf - PDF.length);
    expect(await causeOf(add('book.pdf', PDF, padding))).toBe('imported');
    expect(await causeOf(add('book.pdf', PDF, padding, '\n'))).toBe('It is 50.1 MB, and the limit is 50 MB.');
  });

  test.each(['C# week 2 (100%).PDF', 'a%20b.pdf', 'Übung v1.2.pdf', ' spaced .pdf', '<b>{{cause}}$t(x).pdf'])(
    'keeps the name %s',
    async (name) => {
      await add(name, PDF);
      expect(await attachments()).toMatchObject([{ fileName: name }]);
    },
  );

  test('names a file that has no name', async () => {
    expect(await add(' ', PDF)).toMatchObject({ fileName: 'Untitled.pdf' });
  });

  test('stops at the limit of attachments, also when imports race', async () => {
    const causes = await Promise.all(
      Array.from({ length: MEETING_MAX_ATTACHMENTS + 2 }, (_, n) => causeOf(add(`${n}.pdf`, PDF))),
    );
    expect(causes.filter((cause) => cause !== 'imported')).toEqual(
      Array(2).fill('A meeting holds at most 100 attachments.'),
    );
    expect(await library.files.list()).toHaveLength(MEETING_MAX_ATTACHMENTS);
  });

  test('keeps a damaged PDF, which the server then marks', async () => {
    expect(await causeOf(add('cut.pdf', makeDamagedPdf()))).toBe('imported');
  });
});

test.each([
  [{}, undefined, 'Waiting for text'],
  [{}, 0, 'Uploading'],
  [{ uploadState: 'failed' }, undefined, 'Upload failed. Saved on this device.'],
  [{ uploadState: null }, undefined, 'Waiting for upload from another device'],
  [{ uploadState: null, expired: true }, undefined, 'This file has expired'],
  [{ expired: true }, undefined, 'Waiting for text'],
  [{ uploadState: null, storagePath: 'p', textState: 'text' }, undefined, 'Searchable'],
  [{ uploadState: null, storagePath: 'p', textState: 'text' }, 0.5, 'Downloading'],
  [{ textState: 'no-text' }, undefined, 'No text to search (a scan)'],
  [{ textState: 'password' }, undefined, 'Locked by a password, so its text can’t be searched'],
  [{ textState: 'unreadable' }, undefined, 'Damaged, so its text can’t be searched'],
  [{ textState: 'unreadable', pageCount: 30_000 }, undefined, 'Too large to search'],
])('a card with %o and transfer %s says "%s"', (fields, transfer, wording) => {
  const fresh = { uploadState: 'local', storagePath: null, expired: false, textState: null, pageCount: null };
  expect(i18n.t(`pdfState.${cardStateOf({ ...fresh, ...fields }, transfer)}`)).toBe(wording);
});

test('a bookmark keeps the last of many quick pages, in one write', async () => {
  let writes = 0;
  const counting = { ...library, write: (work) => (writes++, library.write(work)) };
  const bookmark = createBookmark(counting, 'pdf');
  expect(await library.read((sql) => lastPageOf(sql, 'pdf'))).toBe(1);
  for (let page = 2; page <= 17; page++) bookmark(page);
  expect(await library.read((sql) => lastPageOf(sql, 'pdf'))).toBe(17);
  expect(writes).toBe(1);
  bookmark(9);
  expect(await library.read((sql) => lastPageOf(sql, 'pdf'))).toBe(9);
});

test('a subject lacks only its live files that are not on this device', async () => {
  const [held, missing] = [await add('held.pdf', PDF), await add('missing.pdf', PDF)];
  const gone = await addMeeting(library, subject.id);
  const elsewhere = await addMeeting(library, (await addSubject(library, 'History')).id);
  for (const { id } of [gone, elsewhere])
    await importPdf(library, id, { name: 'x', source: new Blob([PDF]) });
  await deleteMeeting(library, gone.id);
  await library.write((tx) => tx.run('DELETE FROM local_files WHERE recordId != ?', [held.id]));
  expect(await library.read((sql) => listMissingFiles(sql, subject.id))).toMatchObject([{ id: missing.id }]);
});

test('a shared name changes only where a file system would refuse it', () => {
  expect(nameOnDisk('C# [week 2] (100%) 细胞.PDF')).toBe('C# [week 2] (100%) 细胞.PDF');
  expect(nameOnDisk('../Week 3/4.pdf')).toBe('.._Week 3_4.pdf');
  expect(nameOnDisk(`${'细'.repeat(200)}.pdf`)).toBe(`${'细'.repeat(83)}.pdf`);
});
