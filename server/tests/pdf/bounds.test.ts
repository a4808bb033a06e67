import { MEGABYTE } from '@class-notes/shared/limits';
import { expect, onTestFinished, test } from 'vitest';
import type { Bounds } from '../../src/pdf/bounds';
import { FairPool } from '../../src/pdf/fairPool';
import { drawOperators, makePdf, numberedPages } from '../support/makePdf';
import { makeEndless, onPage, startExtractor } from './extracting';

function extractorWith(bounds: Partial<Bounds> = {}) {
  const extractor = startExtractor(bounds);
  onTestFinished(extractor.stop);
  return extractor;
}

const marked = (pageCount: number) => ({ pdfText: null, pageCount, textState: 'unreadable' });

test('files read side by side, each on several threads, keep every page in its place', async () => {
  const { extract } = extractorWith();
  const files = [300, 1, 41, 7].map((count) => numberedPages(count).map((page) => `${page} of ${count}`));
  const results = await Promise.all(
    files.map(async (pages, index) => extract(await makePdf(pages), `${index % 2}`)),
  );
  expect(results.map(({ pdfText }) => pdfText?.split('\f'))).toEqual(files);
});

test('a file with too many pages or too much text is marked, not cut', async () => {
  const { extract } = extractorWith({ pages: 3, textChars: 20 });
  expect(await extract(await makePdf(['a', 'b', 'c', 'd']))).toEqual(marked(4));
  expect(await extract(await makePdf(['ten chars.', 'eleven more']))).toEqual(marked(2));
  expect((await extract(await makePdf(['ten chars.', '', 'ten again.']))).textState).toBe('text');
});

test('a page that never ends marks its file', async () => {
  const { extract } = extractorWith({ pageMs: 1000 });
  const endless = await makePdf(numberedPages(9), onPage(4, makeEndless));
  expect(await extract(endless)).toMatchObject({ pdfText: null, textState: 'unreadable' });
});

test('a file that takes too long as a whole is marked', async () => {
  const { extract } = extractorWith({ fileMs: 1 });
  expect(await extract(await makePdf(numberedPages(50)))).toEqual(marked(50));
});

test('an account whose files never end holds up no other, and stopping ends them', async () => {
  const { extract, stop } = extractorWith();
  const endless = await makePdf(numberedPages(9), {
    edit: (document) => document.getPages().forEach(makeEndless),
  });
  const stuck = Promise.allSettled([1, 2, 3].map(() => extract(endless, 'other')));
  for (const word of ['first', 'second', 'third'])
    expect((await extract(await makePdf([word]))).pdfText).toBe(word);
  await stop();
  expect((await stuck).map(({ status }) => status)).toEqual(['rejected', 'rejected', 'rejected']);
});

test('a drawing too large for PDFium is read by pdf.js', async () => {
  const { extract } = extractorWith({ pdfiumBytes: 32 * MEGABYTE });
  const plot = onPage(1, (page) => drawOperators(page, '0 0 m 9 9 l S\n'.repeat(200_000)));
  const pages = ['before', 'a scatter plot', 'after'];
  expect((await extract(await makePdf(pages, plot))).pdfText).toBe(pages.join('\f'));
});

test('a page that inflates past both memory bounds marks its file, and the next file is read', async () => {
  const { extract } = extractorWith({ pdfiumBytes: 32 * MEGABYTE, pdfjsBytes: 60 * MEGABYTE });
  const inflating = onPage(1, (page) => drawOperators(page, ' '.repeat(40 * MEGABYTE)));
  expect(await extract(await makePdf(['one', 'two'], inflating))).toEqual(marked(2));
  expect((await extract(await makePdf(['next']))).pdfText).toBe('next');
});

test('a free thread goes to the account that holds fewest, and one account never holds all', async () => {
  const pool = new FairPool([1, 2, 3]);
  const served: string[] = [];
  const releases: (() => void)[] = [];
  const settle = () => new Promise(setImmediate);
  for (const account of 'aaaabc') {
    void pool.borrow(
      account,
      () => new Promise<void>((release) => served.push(account) && releases.push(release)),
    );
  }
  await settle();
  expect(served.join('')).toBe('aab');
  releases[0]();
  await settle();
  expect(served.join('')).toBe('aabc');
});
