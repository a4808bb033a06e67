import { makePdf, numberedPages } from '../../server/tests/support/makePdf';
import { expect, test } from '../fixtures';
import { MeetingPage } from '../pages/MeetingPage';
import { PdfViewerPage } from '../pages/PdfViewerPage';
import { SearchPage } from '../pages/SearchPage';

const MOST_TABS = 40;

test('the core job works by keyboard alone @desktop', async ({ app }) => {
  const { keyboard } = app.page;
  const meeting = new MeetingPage(app);
  async function tabTo(target) {
    await expect(target).toBeVisible();
    const hasFocus = () => target.evaluate((element) => element === document.activeElement);
    for (let tabs = 0; tabs < MOST_TABS && !(await hasFocus()); tabs++) await keyboard.press('Tab');
    await expect(target).toBeFocused();
  }
  const activate = (target) => tabTo(target).then(() => keyboard.press('Enter'));

  await activate(app.byId('add-subject'));
  await expect(app.byId('subject-name')).toBeFocused();
  await keyboard.type('Genetics and/or DNA\n');
  await activate(app.subjectCard('Genetics and/or DNA'));
  await expect(app.text('No meetings yet')).toBeVisible();
  await keyboard.press('n');
  await expect(app.byId('meeting-title')).toBeFocused();
  await keyboard.type('Ageing\n');

  await tabTo(meeting.editor);
  await keyboard.type('n / stay text here');
  await expect(meeting.editor).toHaveText('n / stay text here');
  await keyboard.press('Escape');
  const chooser = app.page.waitForEvent('filechooser');
  await activate(app.byId('import-pdf'));
  const buffer = await makePdf(numberedPages(9, { 7: 'telomere' }));
  await (await chooser).setFiles({ name: 'Week 3.pdf', mimeType: 'application/pdf', buffer });
  await meeting.expectCardState('Searchable');

  await keyboard.press('/');
  await expect(app.byId('search-field')).toBeFocused();
  await keyboard.type('telomere');
  const pageLine = new SearchPage(app).pageLine(7);
  await activate(pageLine);
  await new PdfViewerPage(app).expectPage(7);
  const download = app.page.waitForEvent('download');
  await activate(app.byId('pdf-share'));
  expect((await download).suggestedFilename()).toBe('Week 3.pdf');

  await activate(app.byId('back'));
  await expect(pageLine).toBeFocused();
});

test('a dialog keeps the focus, and gives it back on Escape @desktop', async ({ app }) => {
  await app.byId('open-settings').click();
  await app.byId('delete-account').press('Enter');
  await expect(app.byId('dialog-input')).toBeFocused();
  for (const next of ['dialog-cancel', 'dialog-confirm', 'dialog-input']) {
    await app.page.keyboard.press('Tab');
    await expect(app.byId(next)).toBeFocused();
  }
  await app.page.keyboard.press('Escape');
  await expect(app.byId('delete-account')).toBeFocused();
});
