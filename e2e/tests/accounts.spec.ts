import { createResetLink } from '../../server/src/auth/resetLinks';
import { expect, test } from '../fixtures';
import { AppPage } from '../pages/AppPage';

/** The size of everything in the page's private file system. */
const storedBytes = (page) =>
  page.evaluate(async () => {
    async function sizeOf(handle) {
      if (handle.kind === 'file') return (await handle.getFile()).size;
      let size = 0;
      for await (const entry of handle.values()) size += await sizeOf(entry);
      return size;
    }
    return sizeOf(await navigator.storage.getDirectory());
  });

test('sign-in names what is wrong, and ignores the case of the address', async ({ visitor, server }) => {
  await visitor.submitCredentials('sign-up', 'not an address', 'short');
  await expect(visitor.text(/^Enter an e-mail address/)).toBeVisible();
  await expect(visitor.text('Use at least 8 characters')).toBeVisible();
  await visitor.expectAccessible();

  await server.signUp(visitor.email, 'the right password');
  await visitor.submitCredentials('sign-in', visitor.email, 'the wrong password');
  await expect(visitor.page.getByRole('alert')).toContainText(/password/i);
  await visitor.byId('reset-password').click();
  await expect(visitor.text(/Ask whoever runs it for a reset link/)).toBeVisible();
  await visitor.enter('sign-in', ` ${visitor.email.toUpperCase()} `, 'the right password');
  await expect(visitor.page).toHaveURL('/');
});

test('signing out warns of unsynced work, then leaves nothing behind', async ({ app, server }) => {
  await app.addSubject('Biology');
  await app.waitUntilSynced();
  server.faults.fail = '/sync';
  await app.addSubject('Chemistry');
  await app.byId('open-settings').click();
  await expect(app.byId('sync-summary')).toHaveText('Waiting to sync: 1 change');
  await app.expectAccessible();
  const bytesBefore = await storedBytes(app.page);
  await app.byId('sign-out').click();
  await expect(app.text(/Not on the server yet: 1 change\./)).toBeVisible();
  await app.button('Sign out anyway').click();
  await expect(app.byId('email')).toHaveValue('');

  // The database's file pool keeps a 4 KB header for each empty slot.
  expect(bytesBefore).toBeGreaterThan(100_000);
  expect(await storedBytes(app.page)).toBeLessThanOrEqual(8 * 4096);
  expect(await app.page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/token|example\.test/);

  server.faults.fail = null;
  await app.enter('sign-in');
  await expect(app.byId('subject-card')).toHaveText([/Biology/]);
});

test('an expired sign-in keeps unsynced work, which another account never sees @desktop', async ({
  app,
  server,
}) => {
  server.faults.fail = '/sync';
  await app.addSubject('Biology');
  server.clock.aheadMs = 31 * 24 * 60 * 60 * 1000;
  server.faults.fail = null;
  await app.comeToFront();
  await expect(app.text(/Your notes are still on this device/)).toBeVisible();

  await app.enter('sign-up', `other-${app.email}`);
  await app.waitUntilSynced();
  await expect(app.text('No subjects yet')).toBeVisible();
  await app.byId('open-settings').click();
  await app.byId('sign-out').click();
  await app.byId('dialog-confirm').click();

  await app.enter('sign-in');
  await expect(app.subjectCard('Biology')).toBeVisible();
  await app.waitUntilSynced();
});

test('deleting the account clears the other device too @phone', async ({ app, openSecondDevice }) => {
  await app.addSubject('Biology');
  await app.waitUntilSynced();
  const other = await openSecondDevice();
  await expect(other.subjectCard('Biology')).toBeVisible();

  await app.byId('open-settings').click();
  await app.byId('delete-account').click();
  await app.byId('dialog-input').fill('yes');
  await app.byId('dialog-confirm').click();
  await expect(app.text('Type DELETE in capitals to confirm')).toBeVisible();
  await app.expectAccessible();
  await app.byId('dialog-input').fill('DELETE');
  await app.byId('dialog-confirm').click();
  await expect(app.text(/This account was deleted/)).toBeVisible();

  await other.comeToFront();
  await expect(other.text(/This account was deleted/)).toBeVisible();
  await other.enter('sign-up');
  await expect(other.text('No subjects yet')).toBeVisible();
});

test('a reset link sets the password once, and signs the open tab out @phone', async ({
  app,
  server,
  context,
}) => {
  await app.addSubject('Biology');
  const { pathname, search } = new URL(await createResetLink(server.services, app.email));
  const tab = new AppPage(await context.newPage(), app.email);
  for (const outcome of [/Your password is changed/, /This link has expired or been used/]) {
    await tab.page.goto(pathname + search);
    await tab.byId('password').fill('a brand new password');
    await tab.byId('save').click();
    await expect(tab.text(outcome)).toBeVisible();
  }
  await tab.expectAccessible();
  await tab.page.close();

  await app.comeToFront();
  await expect(app.text(/Sign in again/)).toBeVisible();
  await app.enter('sign-in', app.email, 'a brand new password');
  await expect(app.subjectCard('Biology')).toBeVisible();
});
