import { expect, test } from '../fixtures';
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
