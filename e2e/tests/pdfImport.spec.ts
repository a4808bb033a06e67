import { FILE_MAX_BYTES, MEGABYTE } from '@class-notes/shared/limits';
import { writeFile } from 'node:fs/promises';
import { makePdf, numberedPages } from '../../server/tests/support/makePdf';
import { expect, test } from '../fixtures';
import { PdfViewerPage } from '../pages/PdfViewerPage';

const file = (name, buffer) => ({ name, buffer, mimeType: 'application/octet-stream' });

async function openPicker(app) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.byId('import-pdf').click()]);
  return chooser;
}

const pick = async (app, ...files) => (await openPicker(app)).setFiles(files);

test(
  'each picked file succeeds or fails alone, and is shared as it came',
  { tag: '@phone' },
  async ({ app }) => {
    const good = [
      file('C# week 2 (100%).PDF', await makePdf(['Stray bytes'], { strayBytes: 20 })),
      file('a%20b.pdf', await makePdf(['First'])),
      file('a%20b.pdf', await makePdf(['Second'])),
      file('Übung v1.2.pdf', await makePdf(['Third'])),
    ];
    await app.startMeeting();
    // This picker is never answered.
    await openPicker(app);
    await pick(
      app,
      file('slides.pdf', Buffer.from('<!doctype html>')),
      ...good,
      file('empty.pdf', Buffer.alloc(0)),
    );
    await expect(app.byId('toast')).toHaveText([
      '“slides.pdf” was not imported. It is not a PDF.',
      '“empty.pdf” was not imported. The file is empty.',
    ]);
    await expect(app.byId('pdf-card-state')).toHaveText(good.map(() => 'Searchable'));

    const viewer = new PdfViewerPage(app);
    for (const [index, { name, buffer }] of good.entries()) {
      await app.byId('pdf-card').nth(index).getByText(name).click();
      await viewer.expectPage(1);
      expect(await viewer.download()).toEqual({ name, bytes: buffer });
      await app.back();
    }
  },
);

test(
  'takes exactly 50 MB, and names the limit for one byte more',
  { tag: '@desktop' },
  async ({ app }, info) => {
    const bytes = await makePdf(['Atlas'], { sizeBytes: FILE_MAX_BYTES.pdf });
    const [fits, over] = [info.outputPath('fits.pdf'), info.outputPath('over.pdf')];
    await Promise.all([writeFile(fits, bytes), writeFile(over, [bytes, '\n'])]);
    await app.startMeeting();
    await pick(app, over, fits);
    await expect(app.byId('toast')).toHaveText(
      '“over.pdf” was not imported. It is 50.1 MB, and the limit is 50 MB.',
    );
    await expect(app.byId('pdf-card-state')).toHaveText(['Searchable']);
  },
);

test(
  'a dropped PDF is read beside the note with no server, and its page links reopen it',
  { tag: '@desktop' },
  async ({ app, page, server }) => {
    await app.startMeeting();
    server.faults.fail = '/sync';
    await page.route('**/pdfjs/**', (route) => route.abort());
    const bytes = await makePdf(numberedPages(12, { 7: 'The telomere shortens' }));
    const dataTransfer = await page.evaluateHandle(
      (values) => {
        const transfer = new DataTransfer();
        transfer.items.add(new File([new Uint8Array(values)], 'Genetics.pdf'));
        return transfer;
      },
      [...bytes],
    );
    await app.byId('note-editor').dispatchEvent('drop', { dataTransfer });
    await app.byId('pdf-card').getByText('Genetics.pdf').click();

    await expect(app.text('The viewer could not be loaded')).toBeVisible();
    await page.unrouteAll();
    await app.button('Retry').click();
    const viewer = new PdfViewerPage(app);
    await viewer.expectPage(1);
    await viewer.find('telomere');
    await viewer.expectMatch('telomere', 7);
    await app.expectAccessible();

    await app.byId('pdf-add-to-note').click();
    const link = app.byId('note-editor').getByText('Genetics.pdf, page 7');
    for (const elsewhere of [9, 2]) {
      await viewer.scrollToPage(elsewhere);
      await viewer.expectPage(elsewhere);
      await link.click();
      await viewer.expectPage(7);
    }
    await app.byId('pdf-close').click();
    await expect(app.byId('pdf-viewer')).toHaveCount(0);
    await expect.poll(() => page.workers().filter((worker) => worker.url().includes('pdfjs'))).toEqual([]);
  },
);

test(
  'a full disk refuses a file by name, and takes it once there is room',
  { tag: '@phone' },
  async ({ app, page, server }) => {
    const atlas = file('Atlas.pdf', await makePdf(['Atlas'], { sizeBytes: 4 * MEGABYTE }));
    await app.startMeeting();
    const devTools = await page.context().newCDPSession(page);
    const { usage } = await devTools.send('Storage.getUsageAndQuota', { origin: server.url });
    await devTools.send('Storage.overrideQuotaForOrigin', {
      origin: server.url,
      quotaSize: usage + 2 * MEGABYTE,
    });
    await pick(app, atlas);
    await expect(app.byId('toast')).toContainText('“Atlas.pdf” was not imported. There is no space left');
    await devTools.send('Storage.overrideQuotaForOrigin', { origin: server.url });
    await pick(app, atlas);
    await expect(app.byId('pdf-card-state')).toHaveText(['Searchable']);
  },
);
