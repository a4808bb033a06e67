import { NOTE_MAX_BYTES } from '@class-notes/shared/limits';
import { EventEmitter, once } from 'node:events';
import { makePdf } from '../../server/tests/support/makePdf';
import { expect, test as base } from '../fixtures';
import { openOtherWriter } from '../fixtures/otherWriter';
import { MeetingPage } from '../pages/MeetingPage';

/** The meeting is open here, and another device has it too. */
const test = base.extend({
  other: async ({ app, server }, use) => {
    const other = await openOtherWriter(server, app.email);
    await other.write('Start');
    await use(other);
  },
  meeting: async ({ app, other }, use) => {
    await app.page.goto(`/meetings/${other.meeting.id}`);
    const meeting = new MeetingPage(app);
    await expect(meeting.editor).toHaveText('Start');
    await use(meeting);
  },
});

test(
  'a remote change appears in an idle editor, and the caret stays',
  { tag: '@desktop' },
  async ({ app, page, meeting, other }) => {
    await meeting.type(' here');
    await meeting.expectBadge('Pending');
    await meeting.expectBadge('Synced');
    await other.write('Remote');
    await app.comeToFront();
    await expect(meeting.editor).toContainText('Remote');

    await page.keyboard.type('!');
    await meeting.expectBadge('Synced');
    await expect(meeting.editor.locator('p')).toHaveText(['Start here!', 'Remote']);
    await meeting.useTool('undo');
    await meeting.useTool('undo');
    await expect(meeting.editor.locator('p')).toHaveText(['Start', 'Remote']);
  },
);

test(
  'text typed while a conflicting push is held back survives',
  { tag: '@phone' },
  async ({ app, page, meeting, other }) => {
    await page.context().setOffline(true);
    await meeting.type('\nAAA');
    await meeting.expectBadge('Offline');
    await app.comeToFront();
    await other.write('BBB');

    const reply = new EventEmitter();
    await page.route('**/sync/push*', async (route) => {
      const response = await route.fetch();
      if (reply.emit('held')) await once(reply, 'released');
      await route.fulfill({ response });
    });
    await Promise.all([once(reply, 'held'), page.context().setOffline(false)]);
    await page.keyboard.type(' late');
    reply.emit('released');

    await expect(app.byId('conflicted-copy')).toHaveText('Conflicted copyBBB');
    await expect(meeting.editor).toContainText('AAA late');
    await meeting.expectBadge('Synced');
    expect((await other.note()).plainText).toBe('Start\nAAA late\nBBB');
    await app.expectAccessible();
  },
);

test(
  'the editor follows its text when a merge is too large',
  { tag: '@desktop' },
  async ({ page, meeting, other }) => {
    // Each ampersand takes five bytes of HTML, which keeps the text short to lay out.
    const half = (word) => `<p>${word} ${'&amp;'.repeat(100)} ${word}</p>`.repeat(NOTE_MAX_BYTES / 1000);
    await page.context().setOffline(true);
    await other.rewrite((html) => html + half('theirs'));
    await meeting.type('\n');
    await meeting.paste({ 'text/html': half('mine') });
    await page.context().setOffline(false);

    await expect(page.getByRole('heading', { name: 'Meeting 1 (Conflicted copy)' })).toBeVisible();
    await expect(meeting.editor).toContainText('mine');
    await meeting.type(' end');
    await meeting.expectBadge('Synced');
    await expect(meeting.editor).toContainText('mine end');
    await page.goto(`/meetings/${other.meeting.id}`);
    await expect(meeting.editor).toContainText('theirs');
    await expect(meeting.editor).not.toContainText('mine');
  },
);

test(
  'a meeting deleted elsewhere closes, unless it has unseen text',
  { tag: '@phone' },
  async ({ app, meeting, other }) => {
    await other.remove('Meeting', other.meeting.id);
    await meeting.type(' and more');
    await app.comeToFront();
    await meeting.expectBadge('Synced');
    await expect(meeting.editor).toHaveText('Start and more');
    expect(await other.records('Meeting')).toMatchObject([{ deleted: false }]);

    await other.remove('Meeting', other.meeting.id);
    await app.comeToFront();
    await expect(meeting.editor).toBeHidden();
    await expect(app.text('This is not here')).toBeVisible();
  },
);

test(
  'a card removed elsewhere during an edit here is not left dead',
  { tag: '@desktop' },
  async ({ app, page, meeting, other }) => {
    await meeting.importPdf(await makePdf(['Mitosis']));
    await meeting.expectCardState('Searchable');
    await meeting.expectBadge('Synced');
    await page.context().setOffline(true);
    await other.rewrite((html) => html.replace(/<div.*<\/div>/, ''));
    await other.remove('Attachment', (await other.records('Attachment'))[0].id);

    await meeting.type('Later');
    await app.comeToFront();
    await page.context().setOffline(false);
    await meeting.expectBadge('Synced');
    await page.reload();
    await expect(meeting.editor).toContainText('Later');
    await meeting.expectCardState('Searchable', 'Week 3.pdf');
  },
);
