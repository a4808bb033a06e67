import { beforeEach, describe, expect, test } from 'vitest';
import { renameAttachment } from '../../src/db/attachments';
import { deleteMeeting, deleteSubject } from '../../src/db/deletion';
import { amendRecord, commitEdit } from '../../src/db/records';
import { indexPdfText } from '../../src/search/indexer';
import { findInPdf } from '../../src/search/pdfPages';
import { parseQuery } from '../../src/search/query';
import { bracketed, putNote, putPdf, search, titlesFound } from '../support/searchLibrary';
import { addMeeting, addSubject, openTestLibrary } from '../support/testLibrary';
import { addTodo } from '../support/testTodos';

let library, biology;
beforeEach(async () => {
  library = await openTestLibrary();
  biology = await addSubject(library, 'Biology');
});

async function meetingWith(title, { note, pages, fileName = 'slides.pdf', subject = biology, date } = {}) {
  const { id } = await addMeeting(library, subject.id, title, date);
  if (note) await putNote(library, id, note);
  return { id, pdfId: pages && (await putPdf(library, id, pages, { fileName })) };
}

const amend = (entity, id, fields) => library.write((tx) => amendRecord(tx, entity, id, fields));
const found = (text, window) => titlesFound(library, text, window);
const pagesFound = async (text, window) =>
  (await search(library, text, window)).results.flatMap(({ pdfs }) =>
    pdfs.flatMap(({ pages }) => pages.map(({ page }) => page)),
  );

test('a meeting is one result, with its note and each PDF beneath', async () => {
  const { id, pdfId } = await meetingWith('Mitosis I', { note: 'On mitosis', pages: ['', 'MITOSIS ends'] });
  await putPdf(library, id, ['other'], { fileName: 'Mitosis.pdf' });
  await putPdf(library, id, [], { kind: 'image', fileName: 'mitosis.png' });
  await addTodo(library, biology.id, { title: 'Revise mitosis' });

  const { results, subjects } = await search(library, 'mitosis');
  expect(subjects).toMatchObject([{ name: 'Biology', resultCount: 2 }]);
  const [meeting, todo] = results;
  expect(meeting).toMatchObject({ kind: 'meeting', id, date: '2027-01-11' });
  expect([meeting.title, meeting.note, todo.title].map(bracketed)).toEqual([
    '[Mitosis] I',
    'On [mitosis]',
    'Revise [mitosis]',
  ]);
  expect(meeting.pdfs.map(({ fileName }) => bracketed(fileName))).toEqual(['[Mitosis].pdf', 'slides.pdf']);
  expect(meeting.pdfs[1]).toMatchObject({ attachmentId: pdfId, pages: [{ page: 2 }] });
});

test.each([
  ['The eﬃcient ﬁlter', 'filter', 'The eﬃcient [ﬁlter]'],
  ['mito\u00ADchondria', 'mitochondria', '[mitochondria]'],
  ['well\u00ADknown', 'well-known', '[wellknown]'],
  ['well-\nknown', 'well known', '[well]- [known]'],
  ['caf´e na¨ıve', 'café naive', '[caf´e] [na¨ıve]'],
  ['Prüfungsvorbereitung', 'bereit', 'Prüfungsvor[bereit]ung'],
  ['细胞有丝分裂过程', '分裂', '细胞有丝[分裂]过程'],
  ['di\uFFFDerent', 'different', '[di\uFFFDerent]'],
  ['a AND b* (c) NEAR: x"y', 'AND b* (c) NEAR: x"y', 'a [AND] [b*] [(c)] [NEAR:] [x"y]'],
])('a page with %j is found by %j', async (page, typed, snippet) => {
  await meetingWith('Week 1', { pages: ['nothing', page] });
  const [{ pdfs }] = (await search(library, typed)).results;
  expect(pdfs[0].pages.map((hit) => [hit.page, bracketed(hit.snippet)])).toEqual([[2, snippet]]);
});

describe('several words', () => {
  test('rank together, then on one page, then in different places of a meeting', async () => {
    await meetingWith('Scattered', { note: 'cell', pages: ['wall'] });
    await meetingWith('Together', { pages: ['cell', 'the wall of a cell', 'wall'] });
    await meetingWith('One page', { pages: [`cell ${'filler '.repeat(30)} wall`] });
    await meetingWith('Only one', { note: 'cell', pages: ['cell'] });
    const { results } = await search(library, 'cell wall');
    expect(results.map(({ title, isScattered }) => [bracketed(title), isScattered])).toEqual([
      ['Together', false],
      ['One page', false],
      ['Scattered', true],
    ]);
    expect(results[0].pdfs[0].pages).toMatchObject([{ page: 2 }]);
    expect(await found('"cell wall"')).toEqual([]);
  });

  test('may name the subject, the meeting or the file', async () => {
    await meetingWith('Week 3', { fileName: 'Handout.pdf', pages: ['a week', 'mitosis'] });
    await meetingWith('Other', { note: 'mitosis', subject: await addSubject(library, 'Art') });
    for (const typed of ['biology mitosis', 'mitosis bio', 'week 3 mitosis', 'handout mitosis']) {
      expect(await found(typed)).toEqual(['Week 3']);
      expect(await pagesFound(typed)).toEqual([2]);
    }
    expect(await found('log mitosis')).toEqual([]);
    expect(await found('biology')).toEqual([]);
  });

  test('that are scattered show the rarest word first', async () => {
    await meetingWith('Week 1', { pages: ['cell', 'cell', 'cell', 'cell', 'zygote'] });
    expect(await pagesFound('cell zygote')).toEqual([5, 1, 2]);
  });
});

test('best first: word starts, titles, more pages, newer meetings, and subjects by their best', async () => {
  const chemistry = await addSubject(library, 'Chemistry');
  await meetingWith('Internal organs');
  await meetingWith('Newer', { pages: ['RNA'], date: '2027-02-01' });
  await meetingWith('Older', { pages: ['external', 'RNA'], date: '2027-01-01' });
  await meetingWith('Many', { pages: ['RNA', 'RNA', 'RNA'], date: '2026-01-01' });
  await amend('TodoItem', (await addTodo(library, biology.id, { title: 'Read on RNA' })).id, { done: true });
  await meetingWith('RNA', { subject: chemistry });
  expect(await found('rna')).toEqual(['RNA', 'Many', 'Newer', 'Older', 'Read on RNA', 'Internal organs']);
  expect(await pagesFound('rna')).toEqual([1, 2, 3, 1, 2, 1]);
  expect(await found('rna', { subjectId: chemistry.id })).toEqual(['RNA']);
});

test('a window counts what it leaves out, and can grow to all of it', async () => {
  const { pdfId } = await meetingWith('Book', { pages: Array(700).fill('cell') });
  for (let week = 0; week < 30; week++) await meetingWith(`Week ${week}`, { note: 'cell' });
  const first = await search(library, 'cell', { resultCount: 5 });
  expect([first.results.length, first.totalCount]).toEqual([5, 31]);
  expect(first.results[0].pdfs[0]).toMatchObject({ matchingPageCount: 700, pages: { length: 3 } });
  expect(new Set(await found('cell')).size).toBe(31);
  expect(new Set(await pagesFound('cell', { pageCounts: { [pdfId]: 700 } })).size).toBe(700);
});

describe('no hit leads nowhere', () => {
  test('a PDF that is removed, brought back, renamed, moved and purged', async () => {
    const { pdfId } = await meetingWith('Week 1', { pages: ['telomere'] });
    await amend('Attachment', pdfId, { deleted: true });
    expect([await found('telomere'), await found('slides')]).toEqual([[], []]);
    await amend('Attachment', pdfId, { deleted: false });
    await renameAttachment(library, pdfId, 'Handout.pdf');
    expect([await found('telomere handout'), await found('slides')]).toEqual([['Week 1'], []]);
    await amend('Attachment', pdfId, { meetingId: (await meetingWith('Week 2')).id });
    expect(await found('telomere')).toEqual(['Week 2']);
    await library.write((tx) => indexPdfText(tx, pdfId, null));
    expect([await found('telomere'), await found('handout')]).toEqual([[], ['Week 2']]);
  });

  test('deleted meetings, to-dos and subjects', async () => {
    const { id } = await meetingWith('Cell 1', { note: 'cell', pages: ['cell'] });
    await meetingWith('Cell 2', { note: 'cell' });
    await amend('TodoItem', (await addTodo(library, biology.id, { title: 'Cell 3' })).id, { deleted: true });
    await deleteMeeting(library, id);
    expect(await found('cell')).toEqual(['Cell 2']);
    await deleteSubject(library, biology.id);
    expect(await search(library, 'cell')).toEqual({ subjects: [], totalCount: 0, results: [] });
  });

  test('children that arrive before their parents', async () => {
    const [meetingId, subjectId] = [library.newId(), library.newId()];
    const arrive = (entity, record) => library.write((tx) => commitEdit(tx, entity, record));
    await putPdf(library, meetingId, ['telomere']);
    await putNote(library, meetingId, 'telomere');
    expect(await found('telomere')).toEqual([]);
    await arrive('Meeting', { ...(await addMeeting(library, biology.id, 'Late')), id: meetingId, subjectId });
    expect(await found('telomere')).toEqual([]);
    await arrive('Subject', { ...biology, id: subjectId, name: 'Genetics' });
    expect(await found('telomere')).toEqual(['Late']);
  });
});

describe('indexing', () => {
  /** How many characters `work` sends to the index. */
  async function charsIndexedBy(work) {
    let chars = 0;
    const counting = (tx) => (statement, rows) => {
      if (statement.includes('INTO search_index')) chars += rows.reduce((sum, row) => sum + row[1].length, 0);
      return tx.runEach(statement, rows);
    };
    await work({
      ...library,
      write: (inner) => library.write((tx) => inner({ ...tx, runEach: counting(tx) })),
    });
    return chars;
  }

  test('leaves unchanged text alone', async () => {
    const { id, pdfId } = await meetingWith('Week 1', { note: 'a note', pages: ['one', 'two'] });
    const storeAgain = async (counted) => {
      await putNote(counted, id, 'a note');
      await putPdf(counted, id, ['one', 'two'], { id: pdfId });
    };
    expect(await charsIndexedBy(storeAgain)).toBe(0);
  });

  test('redoes only the edited part of a 1 MB note', async () => {
    let text = Array.from(
      { length: 20_000 },
      (_, line) => `Line ${line} of a long note about the cell cycle`,
    ).join('\n');
    const { id } = await meetingWith('Week 1', { note: text });
    for (const [at, word] of [
      [0, 'aardvark'],
      [500_000, 'meerkat'],
      [Infinity, 'zebra'],
    ]) {
      text = `${text.slice(0, at)} ${word} ${text.slice(at)}`;
      expect(await charsIndexedBy((counted) => putNote(counted, id, text))).toBeLessThan(15_000);
      expect(bracketed((await search(library, word)).results[0].note)).toContain(`[${word}]`);
    }
    expect((await search(library, 'zebra aardvark')).results).toMatchObject([{ isScattered: false }]);
  });
});

test("the viewer's Find gets the pages of one PDF, and not its name", async () => {
  const { id, pdfId } = await meetingWith('Week 1', {
    fileName: 'cell.pdf',
    pages: ['a cell', '', 'wall cell'],
  });
  await putPdf(library, id, ['cell']);
  expect(await library.read((sql) => findInPdf(sql, pdfId, parseQuery('cell')))).toEqual([
    { page: 1, text: 'a cell', matches: [{ start: 2, end: 6 }] },
    { page: 3, text: 'wall cell', matches: [{ start: 5, end: 9 }] },
  ]);
});
