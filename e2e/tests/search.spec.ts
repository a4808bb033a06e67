import { makePdf, numberedPages } from '../../server/tests/support/makePdf';
import { newMeeting } from '../../server/tests/support/testRecords';
import { expect, test } from '../fixtures';
import { openOtherDevice } from '../fixtures/otherDevice';
import { MeetingPage } from '../pages/MeetingPage';
import { PdfViewerPage } from '../pages/PdfViewerPage';
import { SearchPage } from '../pages/SearchPage';

test('acceptance 5: a word inside an imported PDF finds its meeting', async ({ app }) => {
  const [meeting, search] = [new MeetingPage(app), new SearchPage(app)];
  await app.startMeeting('Biology', 'Chromosomes');
  await meeting.importPdf(await makePdf(['Overview', 'Each telomere shortens', 'Summary']));
  await search.open('Telomere');
  await expect(search.titles).toHaveText(['Chromosomes']);
  await expect(search.pageLines).toHaveText(['Page 2Each telomere shortens']);
  await expect(search.highlights).toHaveText(['telomere']);
  await app.expectAccessible();

  await search.pageLine(2).click();
  await new PdfViewerPage(app).expectMatch('telomere', 2);
  await app.back();
  await search.openResult();
  await expect(meeting.card()).toBeInViewport();
});

test('acceptance 6: a word in three notes gives three results under two subjects', async ({ app }) => {
  const [meeting, search] = [new MeetingPage(app), new SearchPage(app)];
  await app.startMeeting('Biology');
  await meeting.type('Phases of mitosis');
  await app.back();
  await app.addMeeting();
  await meeting.type('mitosis and meiosis');
  await app.goHome();
  await app.startMeeting('Genetics', 'Inheritance');
  await meeting.paste({
    'text/plain': `${'An earlier line\n'.repeat(80)}Errors in MITOSIS\n${'A later line\n'.repeat(80)}`,
  });

  await search.open('Mitosis');
  await expect(search.titles).toHaveText(['Inheritance', 'Meeting 2', 'Meeting 1']);
  await expect(search.subjects).toHaveText(['Genetics', 'Biology']);
  await expect(search.highlights).toHaveText(['MITOSIS', 'mitosis', 'mitosis']);

  await search.openResult('Inheritance');
  await expect(meeting.editor.getByText('MITOSIS')).toBeInViewport();
  await app.back();

  await search.chip('Biology').click();
  await expect(search.subjects).toHaveText(['Biology']);
  await search.field.fill('errors');
  await search.expectNothingFound('errors');
  await expect(app.page).toHaveURL(/q=errors/);
  await app.page.reload();
  await expect(search.field).toHaveValue('errors');
  await expect(search.chip('Biology')).toBeChecked();
  await app.byId('search-all-subjects').click();
  await expect(search.titles).toHaveText(['Inheritance']);
});

test('text that arrives by sync is found offline, on its page, with none dropped @phone', async ({
  app,
  server,
}) => {
  const search = new SearchPage(app);
  const other = await openOtherDevice(server, app.email);
  const bytes = await makePdf(numberedPages(150, { 137: 'telomere' }));
  const pdfId = await other.announcePdf(bytes);
  await app.comeToFront();
  await search.open('telomere');
  await search.expectNothingFound('telomere');
  await expect(app.text('1 PDF is still waiting for its text')).toBeVisible();

  await other.upload(pdfId, bytes);
  await app.comeToFront();
  await expect(search.pageLines).toHaveText([/^Page 137/]);

  await app.page.context().setOffline(true);
  await search.field.fill('page');
  for (const shown of [3, 23, 46, 92]) {
    await expect(search.pageLines).toHaveCount(shown);
    await app.byId('search-more-pages').click();
  }
  await expect(search.pageLine(150)).toBeVisible();
  await expect(app.byId('search-more-pages')).toBeHidden();
});

test('long results page in, and Back returns to the same place', async ({ app, server }) => {
  const search = new SearchPage(app);
  const other = await openOtherDevice(server, app.email);
  const weeks = Array.from({ length: 90 }, (_, index) =>
    newMeeting({
      subjectId: other.meeting.subjectId,
      title: `Week ${index + 1}.`,
      date: `${2126 - index}-01-01`,
    }),
  );
  const ops = weeks.map((record) => ({ entity: 'Meeting', recordId: record.id, op: 'upsert', record }));
  await (await server.signIn(app.email)).post('/sync/push', ops);
  await app.comeToFront();
  await search.open('week');
  await expect(app.byId('search-status')).toHaveText("90 results for 'week'");

  const last = search.result('Week 90.');
  await expect(async () => {
    await search.scrollToEnd();
    await expect(last).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0] });
  const before = await last.boundingBox();
  await search.openResult('Week 90.');
  await expect(new MeetingPage(app).editor).toBeVisible();
  await app.page.goBack();
  await expect(search.field).toHaveValue('week');
  await expect.poll(() => last.boundingBox()).toEqual(before);
});

test('search works by keyboard alone, and a to-do opens its form @desktop', async ({ app, server }) => {
  const search = new SearchPage(app);
  const { keyboard } = app.page;
  const other = await openOtherDevice(server, app.email);
  await other.addPdf(await makePdf(['Overview', 'The zygote divides']));
  const { id, subjectId } = other.meeting;
  const record = {
    id: crypto.randomUUID(),
    subjectId,
    meetingId: id,
    kind: 'todo',
    title: 'Draw a zygote',
    updatedAt: new Date(),
  };
  await (
    await server.signIn(app.email)
  ).post('/sync/push', [{ entity: 'TodoItem', recordId: record.id, op: 'upsert', record }]);
  await app.comeToFront();

  await keyboard.press('/');
  await expect(search.field).toBeFocused();
  await app.expectAccessible();
  await keyboard.type('zygote');
  await expect(search.titles).toHaveText(['Draw a zygote', 'Meeting 1']);
  await keyboard.press('Enter');
  await keyboard.press('Enter');
  await expect(app.byId('todo-title')).toHaveValue('Draw a zygote');

  await app.page.goBack();
  await expect(app.byId('search-result-open').first()).toBeFocused();
  for (let step = 0; step < 3; step++) await keyboard.press('ArrowDown');
  await expect(search.pageLine(2)).toBeFocused();
  await keyboard.press('Escape');
  await expect(search.field).toBeFocused();
  await search.pageLine(2).press('Enter');
  await new PdfViewerPage(app).expectPage(2);
});
