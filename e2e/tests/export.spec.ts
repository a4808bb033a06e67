import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { makePdf } from '../../server/tests/support/makePdf';
import { expect, test } from '../fixtures';
import { MeetingPage } from '../pages/MeetingPage';

const PICTURE = readFileSync(join(import.meta.dirname, '../../mobile/assets/icon-192.png'));
const TITLE = 'Cells <script>1</script> & more';

test('acceptance 11: the exported file shows the text and the image by itself', async ({
  app,
  openSecondDevice,
}, { outputDir }) => {
  const meeting = new MeetingPage(app);
  await app.startMeeting('Biology', TITLE);
  await meeting.type('Mitosis has four phases');
  await meeting.addPhoto(PICTURE);
  await meeting.importPdf(await makePdf(['one']), 'Week 3.pdf');
  await meeting.expectBadge('Synced');

  const other = await openSecondDevice();
  await other.openMeeting('Biology', TITLE);
  const downloading = other.page.waitForEvent('download');
  await new MeetingPage(other).chooseInMenu('Export HTML');
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^Biology - Cells .* & more\.html$/);
  const path = join(outputDir, 'exported.html');
  await download.saveAs(path);

  const { page } = other;
  await page.context().setOffline(true);
  await page.goto(pathToFileURL(path).href);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(TITLE);
  await expect(page.locator('header')).toContainText('Biology');
  await expect(page.getByText('Mitosis has four phases')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText(['Week 3.pdf']);
  await expect(page.getByRole('img')).toHaveJSProperty('naturalWidth', 192);
  await expect(page.locator('script')).toHaveCount(0);
});

test('Print hands the same page to the browser, with text typed a moment ago @desktop', async ({ app }) => {
  const meeting = new MeetingPage(app);
  await app.startMeeting();
  await meeting.addPhoto(PICTURE);
  // Headless Chromium shows no dialog, so the frame's print() notes what it would have shown.
  await app.page.evaluate(() => {
    const notePrinting = ({ target }) => {
      if (target.tagName !== 'IFRAME') return;
      const { body, images } = target.contentDocument;
      target.contentWindow.print = () =>
        (window.printed = { text: body.innerText, width: images[0].naturalWidth });
    };
    document.addEventListener('load', notePrinting, true);
  });
  await meeting.type('exam Friday');
  await meeting.chooseInMenu('Print');
  await expect
    .poll(() => app.page.evaluate(() => window.printed))
    .toEqual({ text: expect.stringMatching(/Meeting 1[^]*Biology[^]*exam Friday/), width: 192 });
});
