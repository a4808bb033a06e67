import { afterAll, expect, onTestFinished, test } from 'vitest';
import { DAY_MS } from '../src/durations';
import type { MemoryFiles } from './support/memoryFiles';
import { download, storeAttachment } from './support/storedData';
import { errorOf, PASSWORD } from './support/testClient';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
afterAll(() => server.stop());
const { anonymous, services } = server;

test('an address ignores case and stray spaces, and a password how its accents are composed', async () => {
  const first = await server.signUp(' Student@Example.TEST ', 'pr\u00fcfung 2027');
  expect(first.user).toEqual({
    id: expect.any(String),
    email: 'student@example.test',
    createdAt: expect.any(String),
  });
  expect((await server.signIn('STUDENT@example.test\n', 'pru\u0308fung 2027')).user).toEqual(first.user);

  const again = anonymous.post('/auth/signup', { email: 'student@example.test', password: PASSWORD });
  expect(await errorOf(again)).toMatchObject({ status: 409, code: 'email-taken' });
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { user } = await server.signUp();
  const wrong = await errorOf(anonymous.post('/auth/signin', { email: user.email, password: 'not the one' }));
  expect(wrong).toMatchObject({ status: 401, code: 'wrong-credentials' });
  const unknown = anonymous.post('/auth/signin', { email: 'nobody@example.test', password: PASSWORD });
  expect(await errorOf(unknown)).toEqual(wrong);
});

test.each([
  [{ email: 'student', password: PASSWORD }, 'The email is not an e-mail address.'],
  [{ email: 'a\0b@example.test', password: PASSWORD }, 'The email is not an e-mail address.'],
  [{ email: 'new@example.test', password: 'short' }, 'The password needs at least 8 characters.'],
  [{ email: 'new@example.test', password: 'x'.repeat(257) }, 'The password can have at most 256 characters.'],
  [{ email: 'new@example.test' }, expect.stringContaining('password')],
  [[], expect.stringContaining('body')],
])('sign-up names what is wrong with body %#', async (body, message) => {
  expect(await errorOf(anonymous.post('/auth/signup', body))).toEqual({
    status: 400,
    code: 'invalid-request',
    message,
  });
});

test('the database holds neither passwords nor tokens', async () => {
  const { token, user } = await server.signUp();
  const rows = await services.db
    .selectFrom('users')
    .innerJoin('signIns', 'userId', 'id')
    .selectAll()
    .execute();
  const stored = JSON.stringify(rows);
  expect(stored).toContain(user.email);
  expect(stored).not.toContain(token);
  expect(stored).not.toContain(PASSWORD);
});

test('signing out ends that sign-in alone, and may be repeated', async () => {
  const phone = await server.signUp();
  const laptop = await server.signIn(phone.user.email);
  expect((await phone.post('/auth/signout')).status).toBe(204);
  expect(
    (await phone.call('POST', '/auth/signout', undefined, { 'content-type': 'application/json' })).status,
  ).toBe(204);
  expect(await errorOf(phone.get('/account/storage'))).toMatchObject({ status: 401, code: 'signed-out' });
  expect((await laptop.get('/account/storage')).status).toBe(200);
});

test('a sign-in extends itself with use, and ends after 30 days without', async () => {
  const account = await server.signUp();
  for (let month = 0; month < 3; month++) {
    server.clock.aheadMs += 29 * DAY_MS;
    expect((await account.get('/account/storage')).status).toBe(200);
  }
  server.clock.aheadMs += 30 * DAY_MS;
  expect(await errorOf(account.get('/account/storage'))).toMatchObject({ status: 401, code: 'signed-out' });
});

test("deleting an account removes all it had, tells its other devices, and spares other people's", async () => {
  const [phone, classmate] = [await server.signUp(), await server.signUp()];
  const laptop = await server.signIn(phone.user.email);
  const own = await storeAttachment(services, phone, 'pdf');
  const theirs = await storeAttachment(services, classmate);

  expect((await phone.call('DELETE', '/account')).status).toBe(204);

  for (const table of ['records', 'files', 'textJobs', 'signIns'] as const) {
    expect(
      await services.db.selectFrom(table).select('userId').where('userId', '=', phone.user.id).execute(),
    ).toEqual([]);
  }
  expect((services.files as MemoryFiles).stored.has(own.storagePath)).toBe(false);
  expect(await download(classmate, theirs.storagePath)).toEqual(theirs.bytes);

  const successor = await server.signUp(phone.user.email);
  expect(successor.user.id).not.toBe(phone.user.id);
  server.clock.aheadMs += 400 * DAY_MS;
  expect(await errorOf(laptop.get('/account/storage'))).toMatchObject({
    status: 401,
    code: 'account-deleted',
  });
});

test('closed sign-up is announced and refused, and sign-in goes on', async () => {
  const { user } = await server.signUp();
  const closed = await startTestServer({ env: { SIGN_UP: 'closed' }, services: { db: services.db } });
  onTestFinished(() => closed.stop());

  const info = await closed.anonymous.get('/info');
  expect(await info.json()).toEqual({ product: 'class-notes', signUpOpen: false, sendsMail: false });
  const refused = closed.anonymous.post('/auth/signup', { email: 'late@example.test', password: PASSWORD });
  expect(await errorOf(refused)).toMatchObject({ status: 403, code: 'sign-up-closed' });
  expect((await closed.signIn(user.email)).user).toEqual(user);
});
