import { makePdf, numberedPages } from '../../server/tests/support/makePdf';
import { expect, test } from '../fixtures';
import { openOtherWriter } from '../fixtures/otherWriter';
import { MeetingPage } from '../pages/MeetingPage';
import { PdfViewerPage } from '../pages/PdfViewerPage';

test(
  'a card is renamed, removed and brought back with its file',
  { tag: '@phone' },
  async ({ app, page }) => {
    const meeting = new MeetingPage(app);
    await app.startMeeting();
    await meeting.type('Before');
    await meeting.importPdf(await makePdf(numberedPages(3)));
    await meeting.type('After');
    await meeting.expectCardState('Searchable');
    await expect(meeting.card()).toContainText('3 pages');

    await meeting.chooseOnCard('Rename');
    await page.getByRole('dialog').getByRole('textbox').fill('<b>Cells</b>.pdf');
    await page.keyboard.press('Enter');
    await meeting.chooseOnCard('Remove', '<b>Cells</b>.pdf');
    await expect(meeting.card()).toHaveCount(0);
    await meeting.type(' all');
    await app.button('Undo').click();
    await expect(meeting.editor).toHaveText(/^Before<b>Cells<\/b>\.pdf.*After all$/);
    await app.expectAccessible();

    await meeting.openCard();
    await new PdfViewerPage(app).expectPage(1);
    await app.button('Add to note').click();
    await app.back();
    await expect(meeting.editor.getByRole('link')).toContainText('Cells');
    await expect(app.byId('conflicted-copy')).toHaveCount(0);
  },
);

test(
  'a card cut by keyboard and pasted into another meeting is a copy',
  { tag: '@desktop' },
  async ({ app, page }) => {
    const meeting = new MeetingPage(app);
    await app.startMeeting();
    await meeting.type('Slides');
    await meeting.importPdf(await makePdf(['Mitosis']));
    await meeting.editor.focus();
    await page.keyboard.press('ControlOrMeta+a');
    await page.keyboard.press('ControlOrMeta+x');
    await expect(meeting.card()).toHaveCount(0);
    await page.keyboard.press('ControlOrMeta+z');
    await meeting.expectCardState('Searchable');
    await page.keyboard.press('ControlOrMeta+x');

    await app.back();
    await app.addMeeting();
    await meeting.editor.click();
    await page.keyboard.press('ControlOrMeta+v');
    await expect(meeting.editor).toHaveText(/^SlidesWeek 3\.pdf/);
    await meeting.expectCardState('Searchable');
    await app.back();
    await app.meetingCard('Meeting 1').click();
    await expect(meeting.editor).toHaveText('');
    await expect(meeting.card()).toHaveCount(0);
  },
);

test(
  'dropped files are sorted by content, and a PDF opens beside the note',
  { tag: '@desktop' },
  async ({ app, page }) => {
    const meeting = new MeetingPage(app);
    const viewer = new PdfViewerPage(app);
    await app.startMeeting();
    await meeting.drop([
      { name: 'slides.png', mimeType: 'image/png', buffer: await makePdf(numberedPages(9)) },
      { name: 'board.png', mimeType: 'image/png', buffer: await page.screenshot() },
      { name: 'essay.txt', mimeType: 'text/plain', buffer: Buffer.from('An essay') },
    ]);
    await expect(app.byId('toast')).toContainText('essay.txt');
    await expect(meeting.photos.getByRole('img')).toBeVisible();

    await meeting.card('slides.png').getByRole('button').first().press('Enter');
    await viewer.expectPage(1);
    await viewer.goToPage(7);
    await app.button('Add to note').click();
    await expect(meeting.editor).toBeFocused();
    await page.keyboard.type('In the exam');
    await viewer.goToPage(2);
    await meeting.editor.getByRole('link').press('Enter');
    await viewer.expectPage(7);
    await expect(meeting.editor.locator('p').last()).toHaveText('In the exam');
    await app.expectAccessible();
  },
);

test(
  'photos wait for their upload, and only those nearby are held',
  { tag: '@phone' },
  async ({ app, page, server }) => {
    const meeting = new MeetingPage(app);
    const other = await openOtherWriter(server, app.email);
    const picture = await page.screenshot();
    const photos = await Promise.all(Array.from({ length: 20 }, () => other.announcePhoto(picture)));
    await other.rewrite(() => `${photos.map(({ html }) => html).join('')}<p>Die Prüfung ist am Freitag</p>`);
    await other.announcePdf(await makePdf(['Mitosis']), 'slides.pdf');

    await page.goto(`/meetings/${other.meeting.id}`);
    await expect(meeting.photos.first()).toHaveText('Waiting for upload from another device');
    await expect(app.byId('loose-attachments')).toContainText('slides.pdf');
    await Promise.all(photos.map((photo) => photo.upload()));
    await app.comeToFront();
    await expect(meeting.photos.first().getByRole('img')).toBeVisible();

    await page.goto(`/meetings/${other.meeting.id}?find=prufung`);
    await expect(meeting.photos.last().getByRole('img')).toBeVisible();
    await expect(meeting.editor.locator('.note-match')).toHaveText('Prüfung');
    await expect(meeting.editor.locator('.note-match')).toBeInViewport();
    expect(await meeting.photos.getByRole('img').count()).toBeLessThan(8);
  },
);
