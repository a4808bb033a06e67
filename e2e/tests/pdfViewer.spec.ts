import { addLink, makeDamagedPdf, makePdf, numberedPages } from '../../server/tests/support/makePdf';
import { expect, test as base } from '../fixtures';
import { openOtherDevice } from '../fixtures/otherDevice';
import { PdfViewerPage } from '../pages/PdfViewerPage';

const test = base.extend({
  viewer: ({ app }, use) => use(new PdfViewerPage(app)),
  other: async ({ app, server }, use) => use(await openOtherDevice(server, app.email)),
});

const LECTURE = numberedPages(30, {
  3: 'The mito-\nchondria make ATP',
  12: 'Mitochondria divide\nand mitochondria fuse',
  20: 'The eﬃcient ﬁlter',
});

test('goes to a page, remembers it, and zooms', async ({ app, page, viewer, other }) => {
  // The viewer lays pages out at the size of the first until it has read them.
  const smallCover = (pdf) => pdf.getPage(0).setSize(400, 300);
  const id = await other.addPdf(await makePdf(LECTURE, { edit: smallCover }));
  await page.goto(`/pdfs/${id}?page=7`);
  await viewer.expectPage(7);
  await viewer.scrollToPage(9);
  await viewer.expectPage(9);
  await viewer.goToPage(7);
  await viewer.expectPage(7);

  await viewer.goToPage(31);
  await expect(app.text('Enter a page from 1 to 30')).toBeVisible();
  await app.byId('dialog-cancel').click();
  await viewer.goToPage(' 17 ');
  await viewer.expectPage(17);
  await page.reload();
  await viewer.expectPage(17);
  await viewer.goToPage(30);
  await viewer.expectPage(30);
  await viewer.goToPage(17);

  const fitted = await viewer.pageWidth(17);
  expect(fitted).toBeLessThanOrEqual(page.viewportSize().width);
  await app.byId('pdf-zoom-in').click();
  await expect.poll(async () => (await viewer.pageWidth(17)) / fitted).toBeCloseTo(1.25, 1);
  await viewer.expectPage(17);

  await page.goto(`/pdfs/${id}?page=999`);
  await viewer.expectPage(30);
});

test('opens at the match that Search found, and steps through the others', async ({
  app,
  page,
  viewer,
  other,
}) => {
  const id = await other.addPdf(await makePdf(LECTURE));
  await page.goto(`/pdfs/${id}?page=12&find=mitochondria`);
  await viewer.expectMatch('Mitochondria', 12);
  await expect(viewer.findCount).toHaveText('2 of 3');
  expect(await viewer.highlighted('pdf-match')).toEqual(['mitochondria']);
  await app.expectAccessible();

  await app.byId('pdf-find-next').click();
  await viewer.expectMatch('mitochondria', 12);
  await app.byId('pdf-find-next').click();
  await viewer.expectMatch('mito-chondria', 3);
  await app.byId('pdf-find-previous').click();
  await expect(viewer.findCount).toHaveText('3 of 3');

  await viewer.find('FILTER');
  await viewer.expectMatch('ﬁlter', 20);
  await viewer.find('ribosome');
  await expect(viewer.findCount).toHaveText('No matches');
  expect(await viewer.highlighted()).toEqual([]);
});

test('works by keyboard and wheel', { tag: '@desktop' }, async ({ app, page, viewer, other }) => {
  await page.goto(`/pdfs/${await other.addPdf(await makePdf(LECTURE))}`);
  await viewer.expectPage(1);
  await page.keyboard.press('ArrowRight');
  await viewer.expectPage(2);
  await page.keyboard.press('g');
  await expect(app.byId('dialog-input')).toBeFocused();
  await page.keyboard.type('10\n');
  await viewer.expectPage(10);
  await expect(viewer.pages).toBeFocused();

  await page.keyboard.press('Control+f');
  await page.keyboard.type('mitochondria');
  await expect(viewer.findCount).toHaveText('2 of 3');
  await page.keyboard.press('Enter');
  await expect(viewer.findCount).toHaveText('3 of 3');
  await page.keyboard.press('Shift+Enter');
  await expect(viewer.findCount).toHaveText('2 of 3');
  await page.keyboard.press('Escape');
  await expect.poll(() => viewer.highlighted()).toEqual([]);

  const zoom = app.byId('pdf-zoom-fit');
  await page.keyboard.press('Control+=');
  await expect(zoom).toHaveText('125%');
  await page.keyboard.press('Control+0');
  await viewer.pages.hover();
  await page.keyboard.down('Control');
  await page.mouse.wheel(0, -100);
  await page.keyboard.up('Control');
  await expect(zoom).toHaveText('122%');
  await viewer.expectPage(12);

  await page.keyboard.press('Escape');
  await expect(app.byId('subjects-screen')).toBeVisible();
});

test('zooms the pages, not the app, with a pinch', { tag: '@phone' }, async ({ page, viewer, other }) => {
  await page.goto(`/pdfs/${await other.addPdf(await makePdf(LECTURE))}?page=5`);
  await viewer.expectPage(5);
  const fitted = await viewer.pageWidth(5);
  const touch = await page.context().newCDPSession(page);
  for (const [type, reach] of [
    ['touchStart', 50],
    ['touchMove', 75],
    ['touchMove', 100],
  ] as const) {
    const touchPoints = [-1, 1].map((side) => ({ x: 195 + side * reach, y: 300 }));
    await touch.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(async () => (await viewer.pageWidth(5)) / fitted).toBeGreaterThan(1.9);
  expect(await page.evaluate(() => visualViewport.scale)).toBe(1);
  await viewer.expectPage(5);
});

test(
  'asks for a password, finds in the unlocked text, and explains a damaged file',
  { tag: '@phone' },
  async ({ app, page, viewer, other }) => {
    await page.goto(`/pdfs/${await other.addPdf(await makePdf(LECTURE, { password: 'prüfung' }))}`);
    await app.byId('pdf-password').fill('guess');
    await app.byId('pdf-unlock').click();
    await expect(app.text('That password is not right')).toBeVisible();
    await app.expectAccessible();
    await app.byId('pdf-password').fill('prüfung');
    await app.byId('pdf-password').press('Enter');
    await viewer.expectPage(1);
    await viewer.find('mitochondria');
    await viewer.expectMatch('mito-chondria', 3);
    await expect(viewer.findCount).toHaveText('1 of 3');

    await page.goto(`/pdfs/${await other.addPdf(makeDamagedPdf())}`);
    await expect(app.text('This PDF is damaged')).toBeVisible();
    expect((await viewer.download()).bytes).toEqual(makeDamagedPdf());
  },
);

test(
  'waits for an upload, and for the server, and then opens by itself',
  { tag: '@phone' },
  async ({ app, page, server, viewer, other }) => {
    const bytes = await makePdf(LECTURE);
    const id = await other.announcePdf(bytes);
    await page.goto(`/pdfs/${id}`);
    await expect(app.text('Waiting for upload from another device')).toBeVisible();

    await other.upload(id, bytes);
    let release;
    await page.route('**/files/*', (route) => void (release = () => route.abort()), { times: 1 });
    await app.comeToFront();
    await expect(page.getByRole('progressbar', { name: 'Downloading' })).toBeVisible();
    await expect.poll(() => release).toBeDefined();
    await page.context().setOffline(true);
    await release();
    await expect(app.text('This PDF is not on this device yet')).toBeVisible();
    await page.context().setOffline(false);
    await viewer.expectPage(1);

    server.faults.fail = '/files';
    await page.reload();
    await viewer.expectPage(1);
  },
);

test(
  'runs no script, and opens a link only on a tap',
  { tag: '@desktop' },
  async ({ page, server, viewer, other }) => {
    const bytes = await makePdf(['Course page'], {
      edit(pdf) {
        pdf.addJavaScript('greeting', 'app.alert("Welcome")');
        addLink(pdf.getPage(0), `${server.url}/livez`);
      },
    });
    const dialogs = [];
    page.on('dialog', (dialog) => dialogs.push(dialog.dismiss()));
    await page.goto(`/pdfs/${await other.addPdf(bytes)}`);
    const link = viewer.pages.getByRole('link');
    await expect(link).toHaveAttribute('rel', /noopener/);
    expect(page.context().pages()).toHaveLength(1);

    const [opened] = await Promise.all([page.context().waitForEvent('page'), link.click()]);
    await expect(opened).toHaveURL(`${server.url}/livez`);
    await viewer.expectPage(1);
    expect(dialogs).toEqual([]);
  },
);

test(
  'adds the selected text to the note, with a link to its page',
  { tag: '@desktop' },
  async ({ app, page, viewer, other }) => {
    const id = await other.addPdf(await makePdf(LECTURE));
    await page.goto(`/pdfs/${id}?page=12`);
    const line = await viewer.sheet(12).getByText('Mitochondria divide').boundingBox();
    await page.mouse.move(line.x + 1, line.y + line.height / 2);
    await page.mouse.down();
    await page.mouse.move(line.x + line.width - 1, line.y + line.height / 2, { steps: 3 });
    await page.mouse.up();
    await app.byId('pdf-add-to-note').click();
    await expect(app.text('The quote from page 12 is in the note.')).toBeVisible();

    await expect(async () => {
      const [note] = await other.records('Note');
      expect(note.plainText).toMatch(/^Mitochondria divide\s+Week 3\.pdf, page 12$/);
      expect(note.contentHtml).toContain(`<a data-attachment-id="${id}" data-page="12">`);
    }).toPass();
  },
);

test(
  'hands the file to the share sheet where the browser has one',
  { tag: '@phone' },
  async ({ app, page, other }) => {
    await page.addInitScript(() => {
      navigator.canShare = () => true;
      navigator.share = async ({ files: [file] }) => {
        globalThis.shared = { name: file.name, type: file.type, size: file.size };
      };
    });
    const bytes = await makePdf(['One']);
    await page.goto(`/pdfs/${await other.addPdf(bytes, 'Week 3.2 notes')}`);
    await app.byId('pdf-share').click();
    await expect
      .poll(() => page.evaluate(() => globalThis.shared))
      .toEqual({ name: 'Week 3.2 notes.pdf', type: 'application/pdf', size: bytes.length });
  },
);

test(
  'a subject downloaded whole opens without the server',
  { tag: '@desktop' },
  async ({ app, page, server, viewer, other }) => {
    const ids = [await other.addPdf(await makePdf(['One'])), await other.addPdf(await makePdf(['Two']))];
    await other.announcePdf(await makePdf(['Three']));
    await app.comeToFront();
    await app.subjectCard('Biology').click();
    await app.byId('subject-menu').click();
    await app.button('Download for offline').click();
    await expect(app.byId('toast')).toContainText('1 file is still waiting for upload from another device.');

    server.faults.fail = '/files';
    for (const id of ids) {
      await page.goto(`/pdfs/${id}`);
      await viewer.expectPage(1);
    }
  },
);
