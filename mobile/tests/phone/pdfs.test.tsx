import { FILE_MAX_BYTES } from '@class-notes/shared/limits';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { Linking } from 'react-native';
import { makeDamagedPdf, makePdf, numberedPages } from '../../../server/tests/support/makePdf';
import { disk } from './fileSystem/disk';
import { expectInNote, findInNote, inNote, openCardMenu, tapInNote, typeInNote } from './harness/note';
import { fill, launchApp, launchSignedUp, setOnline, startMeeting, tap, tapText } from './harness/phone';
import { documentPicker } from './natives/expo-document-picker';
import { sharedFiles } from './natives/expo-sharing';
import { pdfView } from './pdfView/nativeView';

const LECTURE = numberedPages(150, { 137: 'Each telomere shortens', 140: 'Telomerase rebuilds a telomere' });

const expectText = (testID, text) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));

async function expectPage(page, pageCount = 150) {
  await expectText('pdf-page-counter', `${page} / ${pageCount}`);
  expect(pdfView.current.page).toBe(page);
}

async function importPdfs(...files) {
  await findInNote('note-editor');
  documentPicker.willChoose(...files);
  await tap('import-pdf');
}

async function goToPage(page) {
  await tap('pdf-page-counter');
  await fill('dialog-input', String(page));
  await tap('dialog-confirm');
}

async function nextShared() {
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  return sharedFiles.pop();
}

beforeEach(async () => {
  await launchSignedUp();
  await startMeeting();
});

test('the core job: write, import, search, open at the page, find, share', async () => {
  const bytes = await makePdf(LECTURE);
  await typeInNote('Ageing and chromosomes');
  await importPdfs({ name: 'Genetics.pdf', bytes });
  await expectInNote('pdf-card-state', 'Searchable');
  await expectInNote('pdf-card', '150 pages');
  await tapInNote('pdf-card');
  await goToPage(17);
  await expectPage(17);
  await tap('back');
  await tap('back');

  await tap('open-search');
  await fill('search-field', 'TELOMERE');
  const [firstPage] = await screen.findAllByTestId('search-page');
  expect(firstPage).toHaveTextContent(/137/);
  fireEvent.press(firstPage);
  await expectPage(137);
  await expectText('pdf-find-count', '1 of 2');
  await expectText('pdf-find-line', /Each telomere shortens/);
  await tap('pdf-find-next');
  await expectPage(140);
  await expectText('pdf-find-line', /Telomerase rebuilds a telomere/);

  await tap('pdf-share');
  const shared = await nextShared();
  expect(shared).toMatchObject({ name: 'Genetics.pdf', mimeType: 'application/pdf' });
  expect(shared.read().equals(bytes)).toBe(true);
  await tap('back');
  expect(await screen.findByTestId('search-field')).toHaveDisplayValue('TELOMERE');
});

test('a PDF imported offline survives an update, keeps its page, and uploads', async () => {
  await setOnline(false);
  await importPdfs({ name: 'Genetics.pdf', bytes: await makePdf(LECTURE) });
  await expectInNote('pdf-card-state', 'Waiting for text');
  await tapInNote('pdf-card');
  await expectPage(1);
  await tap('pdf-find');
  await screen.findByText('Find works once this PDF’s text has come from the server.');

  await goToPage(7);
  await expectPage(7);
  act(() => pdfView.current.scrollTo(9));
  await expectPage(9);
  await goToPage(7);
  await expectPage(7);
  act(() => pdfView.current.scrollTo(17));
  await expectPage(17);
  expect(pdfView.current.loads).toBe(1);
  await tap('pdf-zoom-in');
  await waitFor(() => expect(pdfView.current.props.scale).toBe(1.25));
  await expectPage(17);
  await tap('pdf-add-to-note');
  await screen.findByText('A link to page 17 is in the note.');

  screen.unmount();
  disk.moveContainer();
  launchApp();
  await tapText('Biology');
  await tapText('Meeting 1');
  await expectInNote('note-editor', 'Genetics.pdf, page 17');
  await tapInNote('pdf-card');
  await expectPage(17);

  await tap('pdf-find');
  await fill('pdf-find-input', 'telomere');
  await setOnline(true);
  await expectText('pdf-find-count', '1 of 2');
});

test('each file succeeds or fails alone, and is shared under its own name', async () => {
  const good = [
    { name: 'C# [week 2] (100%).PDF', bytes: await makePdf(['Stray bytes'], { strayBytes: 20 }) },
    { name: 'Week 3.2 notes.pdf', bytes: await makePdf(['First']) },
    { name: 'Week 3.2 notes.pdf', bytes: await makePdf(['Second']) },
    { name: 'Übung a%20b.pdf', bytes: await makePdf(['Third']) },
  ];
  const tooLarge = Buffer.alloc(FILE_MAX_BYTES.pdf + 1, '%PDF-');
  const cancel = documentPicker.willStayOpen();
  await tap('import-pdf');
  await tap('import-pdf');
  await screen.findByText('The file picker is already open.');
  cancel();
  await importPdfs({ name: 'slides.pdf', bytes: '<html>' }, { name: 'atlas.pdf', bytes: tooLarge }, ...good);
  await screen.findByText('“slides.pdf” was not imported. It is not a PDF.');
  await screen.findByText('“atlas.pdf” was not imported. It is 50.1 MB, and the limit is 50 MB.');
  await findInNote('pdf-card', 3);
  expect(inNote('pdf-card')).toHaveLength(4);
  expect(readdirSync(join(disk.cache(), 'DocumentPicker'))).toEqual([]);

  const shared = [];
  for (const index of good.keys()) {
    await openCardMenu('pdf-card', index);
    await tapText('Share');
    shared.push(await nextShared());
  }
  expect(shared.map(({ name, mimeType, read }) => [name, mimeType, read().toString('hex')])).toEqual(
    good.map(({ name, bytes }) => [name, 'application/pdf', bytes.toString('hex')]),
  );
});

test('a locked PDF asks for its password, and a damaged one says so', async () => {
  await importPdfs(
    { name: 'Exam.pdf', bytes: await makePdf(['Answers'], { password: 'secret' }) },
    { name: 'Cut.pdf', bytes: makeDamagedPdf() },
  );
  await expectInNote('pdf-card-state', 'Locked by a password');
  await expectInNote('pdf-card-state', 'Damaged');
  await tapInNote('pdf-card');
  await fill('pdf-password', 'guess');
  await tap('pdf-unlock');
  await screen.findByText('That password is not right');
  await fill('pdf-password', 'secret');
  fireEvent(screen.getByTestId('pdf-password'), 'submitEditing');
  await expectPage(1, 1);

  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  pdfView.current.send('linkPressed|classnotes://settings');
  pdfView.current.send('linkPressed|https://example.test/course');
  expect(openURL.mock.calls).toEqual([['https://example.test/course']]);

  await tap('back');
  await tapInNote('pdf-card', 1);
  await screen.findByText('This PDF is damaged');
});
