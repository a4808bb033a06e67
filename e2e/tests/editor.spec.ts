import { NOTE_MAX_BYTES } from '@class-notes/shared/limits';
import { expect, test } from '../fixtures';
import { openOtherWriter } from '../fixtures/otherWriter';
import { MeetingPage } from '../pages/MeetingPage';

test('acceptance 3: a bold heading and a list are kept after leaving', async ({ app, page }) => {
  const meeting = new MeetingPage(app);
  await app.startMeeting();
  await meeting.useTool('bold');
  await meeting.useTool('heading');
  await page.keyboard.type('Mitosis\n');
  await meeting.useTool('bulletList');
  await page.keyboard.type('Prophase\nMetaphase');
  await app.back();
  await app.meetingCard('Meeting 1').click();

  await expect(meeting.editor.locator('h1 > strong')).toHaveText('Mitosis');
  await expect(meeting.editor.locator('ul > li')).toHaveText(['Prophase', 'Metaphase']);
  await meeting.expectBadge('Synced');
});

test('every format, and spacing, survives a reload at once', { tag: '@phone' }, async ({ app, page }) => {
  const meeting = new MeetingPage(app);
  await app.startMeeting();
  for (const mark of ['italic', 'underline', 'highlight']) {
    await meeting.useTool(mark);
    await expect(app.byId(`tool-${mark}`)).toHaveAttribute('aria-pressed', 'true');
    await page.keyboard.type(mark);
    await meeting.useTool(mark);
  }
  await page.keyboard.type('\n  a <b> &  c\n');
  await meeting.useTool('orderedList');
  await page.keyboard.type('first\n\n');
  await meeting.useTool('taskList');
  await page.keyboard.type('read');
  await page.getByRole('checkbox', { name: 'read' }).check();
  await meeting.type(' on Friday');
  await page.reload();

  await expect(meeting.editor.locator('em, u, mark')).toHaveText(['italic', 'underline', 'highlight']);
  expect(await meeting.editor.locator('p').nth(1).textContent()).toBe('  a <b> &  c');
  await expect(meeting.editor.locator('ol > li')).toHaveText(['first']);
  await expect(page.getByRole('checkbox', { name: 'read on Friday' })).toBeChecked();
  await expect(app.byId('tool-undo')).toBeDisabled();
  expect(await page.evaluate(() => Object.keys(localStorage).join())).not.toContain('parked');
  await app.expectAccessible();
});

test('pasted text is kept, and nothing in it runs or loads', { tag: '@desktop' }, async ({ app, page }) => {
  const meeting = new MeetingPage(app);
  await app.startMeeting();
  await meeting.editor.click();
  const requests: string[] = [];
  page.on('request', (request) => request.url().includes('from-note') && requests.push(request.url()));
  await meeting.paste({
    'text/html': `<style>p { color: red }</style>
      <b style="font-weight:normal" id="docs-internal-guid-1"><p><span style="font-weight:700">Krebs</span> cycle</p></b>
      <p class=MsoNormal>From
      Word<o:p></o:p></p>
      <p onclick="window.ran = true">2 *3* 4 <a href="/from-note">source</a><img src="/from-note.png" onerror="window.ran = true"></p>
      <script>window.ran = true</script><iframe src="/from-note"></iframe>
      <table><tr><th>Phase</th><th>ATP</th></tr><tr><td><p>Glycolysis</p></td><td><p>2</p></td></tr></table>`,
  });

  await expect(meeting.editor.locator('p')).toHaveText([
    'Krebs cycle',
    'From Word',
    '2 *3* 4 source',
    'Phase | ATP',
    'Glycolysis | 2',
  ]);
  await expect(meeting.editor.locator('strong')).toHaveText(['Krebs']);
  await meeting.editor.getByText('source').click();
  await expect(meeting.editor.locator('a, img, script, iframe, style, [onclick]')).toHaveCount(0);
  await meeting.expectBadge('Synced');
  expect([await page.evaluate(() => window.ran), requests]).toEqual([undefined, []]);
});

test(
  'a change past 1 MB is declined, and the text so far is saved',
  { tag: '@desktop' },
  async ({ app, page }) => {
    const meeting = new MeetingPage(app);
    await app.startMeeting();
    await meeting.type('kept');
    await meeting.paste({ 'text/plain': 'é'.repeat(NOTE_MAX_BYTES / 2) });
    await expect(app.byId('toast')).toContainText('at most 1 MB');
    await page.keyboard.type(' too');
    await meeting.expectBadge('Synced');
    await page.reload();
    await expect(meeting.editor).toHaveText('kept too');
  },
);

test('an editor that never loads leaves the note alone', { tag: '@phone' }, async ({ app, page, server }) => {
  const other = await openOtherWriter(server, app.email);
  await other.rewrite(() => '<p>Written <font>elsewhere</font></p><hr>');
  const before = await other.note();
  await app.comeToFront();

  await page.route('**/mountNotePage*', (route) => route.abort());
  await app.openMeeting();
  await expect(app.button('Retry')).toBeVisible();
  await app.comeToFront();
  await page.unrouteAll();
  await app.button('Retry').click();
  // Nor is opening, focusing and leaving a note an edit, even one that the editor has to tidy.
  await new MeetingPage(app).editor.getByText('Written elsewhere').click();
  await app.goHome();
  await app.waitUntilSynced();

  expect(await other.note()).toEqual(before);
});
