import { appendFileSync, cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { makePdf } from '../../server/tests/support/makePdf';
import { startTestServer } from '../../server/tests/support/testServer';
import { expect, test, WEB_FOLDER } from '../fixtures';
import { AppPage } from '../pages/AppPage';

test.use({ serviceWorkers: 'allow' });

const waitUntilKept = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('with no network the app starts, edits and shows a PDF, then syncs @phone', async ({
  app,
  context,
  openSecondDevice,
}) => {
  await waitUntilKept(app.page);
  await context.setOffline(true);
  await app.page.reload();
  await expect(app.byId('offline-strip')).toBeVisible();
  await app.expectAccessible();

  await app.startMeeting();
  await app.byId('note-editor').click();
  await app.page.keyboard.type('written on the train');
  const chooser = app.page.waitForEvent('filechooser');
  await app.byId('import-pdf').click();
  const buffer = Buffer.from(await makePdf(['ribosome']));
  await (await chooser).setFiles({ name: 'week 1.pdf', mimeType: 'application/pdf', buffer });
  await expect(app.byId('sync-badge')).toHaveText('Offline');
  await app.byId('pdf-card').click();
  await expect(app.text('ribosome')).toBeVisible();
  await app.back();

  await context.setOffline(false);
  await expect(app.byId('sync-badge')).toHaveText('Synced');
  const other = await openSecondDevice({ serviceWorkers: 'block' });
  await other.openMeeting();
  await expect(other.byId('note-editor')).toContainText('written on the train');
  await expect(other.byId('pdf-card-state')).toHaveText('Searchable');
});

test('with a broken server the notes open read-write @desktop', async ({ app, server }) => {
  await app.addSubject('Biology');
  await waitUntilKept(app.page);
  server.faults.fail = '/';
  await app.page.reload();
  await app.addSubject('Chemistry');
  await expect(app.byId('offline-strip')).toBeVisible();
  server.faults.fail = null;
  await app.comeToFront();
  await app.waitUntilSynced();
  await expect(app.byId('offline-strip')).toHaveCount(0);
});

test('a second tab waits for the first to close @desktop', async ({ app, context }) => {
  await app.addSubject('Biology');
  const second = new AppPage(await context.newPage(), app.email);
  await second.page.goto('/');
  await expect(second.text('Class Notes is open in another tab')).toBeVisible();
  await second.expectAccessible();
  await app.page.close();
  await expect(second.subjectCard('Biology')).toBeVisible();
});

test('a new version waits, and takes over with the typed text kept @desktop', async ({ page }, {
  outputDir,
}) => {
  const webFolder = join(outputDir, 'web');
  cpSync(WEB_FOLDER, webFolder, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
  const server = await startTestServer({ webFolder });
  const app = new AppPage(page, 'student@example.test');
  await page.goto(server.url);
  await app.enter('sign-up');
  await waitUntilKept(page);
  await app.startMeeting();
  await app.byId('note-editor').click();

  appendFileSync(join(webFolder, 'service-worker.js'), '\n// the next version');
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await page.keyboard.type('exam Friday');
  await app.goHome();
  await Promise.all([page.waitForEvent('load'), app.button('Update').click()]);

  await app.openMeeting();
  await expect(app.byId('note-editor')).toHaveText('exam Friday');
  expect(await page.evaluate(async () => (await navigator.serviceWorker.ready).waiting)).toBeNull();
  await server.stop();
  rmSync(webFolder, { recursive: true });
});
