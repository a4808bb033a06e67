import { expect, test } from '../fixtures';
import { MediaPage } from '../pages/MediaPage';

test.beforeEach(({ app }) => app.startMeeting());

test('acceptance 4: each paragraph plays from when it was typed, on a second device too @phone', async ({
  app,
  openSecondDevice,
}) => {
  const media = new MediaPage(app);
  await media.startRecording();
  await media.typeParagraph('Prophase comes first');
  const firstTypedBy = (await media.recordedSeconds()) + 1;
  await expect
    .poll(
      async () =>
        Number(
          await app.page.getByRole('progressbar', { name: 'Microphone level' }).getAttribute('aria-valuenow'),
        ),
      { intervals: [50] },
    )
    .toBeGreaterThan(0);
  await media.recordUntil(12);
  await media.typeParagraph('Then metaphase');
  await media.recordUntil(20);
  await media.stopRecording();

  await media.openRecordings();
  await expect(media.recordings).toHaveCount(1);
  expect(Math.abs((await media.listedSeconds()) - 20)).toBeLessThanOrEqual(3);
  await media.closeSheet();
  await expect(media.clocks).toHaveCount(2);
  const offsets = [await media.playFromClock(0), await media.playFromClock(1)];
  expect(offsets[0]).toBeLessThanOrEqual(firstTypedBy);
  expect(offsets[1]).toBeGreaterThanOrEqual(12);

  await expect(app.byId('sync-badge')).toHaveText('Synced');
  const other = new MediaPage(await openSecondDevice());
  await other.app.openMeeting();
  expect([await other.playFromClock(0), await other.playFromClock(1)]).toEqual(offsets);
});

test('paused time is left out, and a recording can be scrubbed, renamed and deleted @desktop', async ({
  app,
}) => {
  const media = new MediaPage(app);
  await media.startRecording();
  await media.recordUntil(1);
  await app.byId('recorder-pause').click();
  await expect(app.byId('recorder-phase')).toHaveText('Paused');
  await media.typeParagraph('Typed in the pause');
  await app.expectAccessible();
  await app.page.waitForTimeout(2000);
  const pausedAt = await media.recordedSeconds();
  await app.byId('recorder-resume').click();
  await media.recordUntil(pausedAt + 2);
  await app.byId('recorder-pause').click();
  await expect(app.byId('recorder-phase')).toHaveText('Paused');
  const recorded = await media.recordedSeconds();
  await media.stopRecording();
  await expect(media.clocks).toHaveCount(0);

  await media.openRecordings();
  expect(Math.abs((await media.listedSeconds()) - recorded)).toBeLessThanOrEqual(1);
  await app.expectAccessible();
  await app.byId('play-recording').click();
  await expect(app.byId('recording-position')).not.toHaveText('0:00');
  // At its end the recording goes back to its start.
  await expect(app.byId('play-recording')).toBeVisible();
  await expect(app.byId('recording-position')).toHaveText('0:00');
  await app.byId('recording-scrubber').press('ArrowRight');
  await expect(app.byId('recording-position')).toHaveText('0:01');

  await app.byId('recording-menu').click();
  await app.byId('rename-recording').click();
  await app.byId('dialog-input').fill('Mitosis <b>2</b>');
  await app.byId('dialog-confirm').click();
  await expect(media.recordings).toContainText('Mitosis <b>2</b>');
  await app.byId('recording-menu').click();
  await app.byId('delete-recording').click();
  await app.byId('dialog-confirm').click();
  await expect(app.text('No recordings yet')).toBeVisible();
});

test('closing the tab, and leaving the meeting, keep what was recorded @desktop', async ({ app }) => {
  const media = new MediaPage(app);
  await media.startRecording();
  await media.typeParagraph('Before the reload');
  await media.recordUntil(3);
  await app.page.reload();
  await expect(app.text('“Recording 1” was cut short')).toBeVisible();
  expect(await media.playFromClock(0)).toBeLessThan(3);

  await media.startRecording();
  await media.recordUntil(1);
  await app.back();
  await expect(app.text('“Recording 2” saved')).toBeVisible();
});

test('a recording stops at four hours, and waits for upload on another device @desktop', async ({
  app,
  server,
  openSecondDevice,
}) => {
  server.faults.refuseUploads = true;
  const media = new MediaPage(app);
  await app.page.clock.install();
  await media.startRecording();
  await media.recordUntil(1);
  await app.page.clock.fastForward('03:59:00');
  await expect(app.byId('recorder-time')).toContainText('3:59:');
  await app.page.clock.fastForward('01:00');
  await expect(app.text('Recording stopped at the limit of 4 hours')).toBeVisible();
  await expect(app.byId('recorder-bar')).toBeHidden();

  const other = new MediaPage(await openSecondDevice());
  await other.app.openMeeting();
  await other.openRecordings();
  await expect(other.recordings).toContainText('Waiting for upload from another device');
});

test('a denied microphone is explained, and recording starts once it is allowed @phone', async ({ app }) => {
  await app.page.context().grantPermissions([]);
  await app.byId('record').click();
  await expect(app.text(/needs the microphone.*site's settings/)).toBeVisible();
  await expect(app.byId('recorder-bar')).toBeHidden();

  await app.page.context().grantPermissions(['microphone']);
  await app.button('Try again').click();
  await expect(app.byId('recorder-bar')).toBeVisible();
});
