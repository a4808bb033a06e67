import { expect, test } from '../fixtures';
import { MediaPage } from '../pages/MediaPage';

test('a photo is scaled, turned upright and stripped of its place; a damaged one is named @phone', async ({
  app,
  server,
}) => {
  const media = new MediaPage(app);
  await app.startMeeting();
  const photo = await media.makePhoto({ width: 4000, height: 3000, orientation: 6 });
  await media.choosePhotos(
    { name: 'broken.png', mimeType: 'image/png', buffer: Buffer.from('<html>') },
    photo,
  );
  await expect(app.text('“broken.png” was not added. It is damaged')).toBeVisible();
  await media.expectPhoto(1536, 2048);

  const isRedAtTopRight = await media.photos.evaluate((image: HTMLImageElement) => {
    const context = new OffscreenCanvas(1536, 2048).getContext('2d')!;
    context.drawImage(image, 0, 0);
    return context.getImageData(1500, 10, 1, 1).data[0] > 200;
  });
  expect(isRedAtTopRight).toBe(true);

  await expect(app.byId('sync-badge')).toHaveText('Synced');
  const [uploaded] = server.services.files.stored.values();
  expect(photo.buffer.includes('Lecture hall 4')).toBe(true);
  expect(uploaded.includes('Lecture hall 4') || uploaded.includes('Exif')).toBe(false);
});

test('a denied webcam is explained, and an allowed one takes a photo @desktop', async ({ app }) => {
  await app.startMeeting();
  await app.page.context().grantPermissions([]);
  await app.byId('take-photo').click();
  await expect(app.text(/needs the camera.*site's settings/)).toBeVisible();

  await app.page.context().grantPermissions(['camera']);
  await app.button('Try again').click();
  await expect(app.byId('camera-shutter')).toHaveAttribute('aria-busy', 'false');
  const stream = await app.page.locator('video').evaluateHandle((video: HTMLVideoElement) => video.srcObject);
  await app.expectAccessible();
  await app.byId('camera-shutter').click();
  await expect(new MediaPage(app).photos).toBeVisible();
  expect(await stream.evaluate((camera: MediaStream) => camera.active)).toBe(false);
});

test('acceptance 9: a meeting and photo made offline reach a second device @phone', async ({
  app,
  openSecondDevice,
}) => {
  const media = new MediaPage(app);
  // The editor is fetched on first use, and these tests run without the service worker that keeps it.
  await app.startMeeting();
  await expect(app.byId('note-editor')).toBeVisible();
  await app.back();
  const other = await openSecondDevice();
  await other.subjectCard('Biology').click();

  await app.page.context().setOffline(true);
  await app.addMeeting('Field trip');
  await media.choosePhotos(await media.makePhoto());
  await media.expectPhoto(640, 480);
  await expect(app.byId('sync-badge')).toHaveText('Offline');
  await expect(other.meetingCard('Field trip')).toBeHidden();

  await app.page.context().setOffline(false);
  await test.step(
    'within a minute, with no help from the user',
    async () => {
      await expect(app.byId('sync-badge')).toHaveText('Synced');
      await other.meetingCard('Field trip').click();
      await new MediaPage(other).expectPhoto(640, 480);
    },
    { timeout: 60_000 },
  );
});

test('acceptance 10: a refused photo fails after five attempts, and Retry sends it @desktop', async ({
  app,
  server,
  openSecondDevice,
}) => {
  const media = new MediaPage(app);
  let attempts = 0;
  const unanswered = new Set();
  app.page.on('request', (request) => request.resourceType() === 'xhr' && unanswered.add(request));
  app.page.on('requestfailed', (request) => unanswered.delete(request));
  app.page.on('requestfinished', (request) => {
    unanswered.delete(request);
    if (request.url().endsWith('/files')) attempts++;
  });
  server.faults.refuseUploads = true;
  await app.page.clock.install();
  // The open library still holds the real clock.
  await app.page.reload();
  await app.startMeeting();
  await media.choosePhotos(await media.makePhoto());
  await media.expectPhoto(640, 480);
  await expect(app.byId('sync-badge')).toHaveText('Pending');
  await app.goHome();
  await app.byId('open-settings').click();

  // Time moves only between requests, since a jump during one would read as a stall.
  await expect(async () => {
    if (attempts < 5 && unanswered.size === 0) await app.page.clock.fastForward(15_000);
    expect(attempts).toBe(5);
  }).toPass({ intervals: [20] });
  await expect(app.byId('sync-failure')).toContainText('whiteboard.jpg');
  expect(attempts).toBe(5);

  const other = await openSecondDevice();
  await other.openMeeting();
  await expect(other.byId('note-photo')).toHaveText('Waiting for upload from another device');

  server.faults.refuseUploads = false;
  await app.byId('sync-failure').getByRole('button').click();
  await expect(app.byId('sync-summary')).toHaveText('Everything is synced');
  await expect(app.byId('sync-failure')).toBeHidden();
  await other.comeToFront();
  await new MediaPage(other).expectPhoto(640, 480);
});
