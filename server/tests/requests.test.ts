import { randomUUID } from 'node:crypto';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createLog } from '../src/http/logging';
import { MemoryFiles } from './support/memoryFiles';
import { errorOf, PASSWORD } from './support/testClient';
import { openTestDatabase } from './support/testDatabase';
import { startTestServer } from './support/testServer';

const lines: string[] = [];
const files = new MemoryFiles();
const server = await startTestServer({
  log: createLog('debug', { write: (line) => lines.push(line) }),
  services: { files },
});
afterAll(() => server.stop());

test.each([
  ['application/json', '{"email": ', 400, 'invalid-request'],
  ['application/json', `"${'x'.repeat(2_000_000)}"`, 413, 'too-large'],
  ['application/xml', '<email/>', 415, 'unsupported-type'],
])('an unusable %s body gets an error in the usual form', async (type, body, status, code) => {
  const reply = fetch(`${server.url}/auth/signin`, {
    method: 'POST',
    headers: { 'content-type': type },
    body,
  });
  expect(await errorOf(reply)).toMatchObject({ status, code });
});

test('an address that cannot be decoded gets an error in the usual form', async () => {
  expect(await errorOf(server.anonymous.get('/files/%zz'))).toMatchObject({ status: 400 });
});

test('the log holds failures, but no token, password or text of a user', async () => {
  const account = await server.signUp();
  files.write = () => Promise.reject(Object.assign(new Error('disk unplugged'), { detail: 'private-row' }));
  const failure = await errorOf(account.upload(randomUUID(), 'image', 'private-bytes'));
  expect(failure).toMatchObject({ status: 500, code: 'internal' });
  expect(failure.message).not.toContain('unplugged');

  await account.get('/reset?token=private-token');
  await account.get('/search?q=private-word');
  await account.get('/%zz?token=private-token');
  await account.post('/auth/reset/confirm', { token: 'private-token', password: PASSWORD });
  await account.post('/sync/push', [{ entity: 'Note', record: { contentHtml: 'private-text' } }]);
  await account.get('/livez');

  const log = lines.join('');
  expect(log).toContain('disk unplugged');
  expect(log).toContain('/auth/reset/confirm');
  for (const secret of ['private-', PASSWORD, account.token, account.user.email])
    expect(log).not.toContain(secret);
});

test('a server without its database is live but not ready', async () => {
  const database = await openTestDatabase();
  const { anonymous, stop } = await startTestServer({ services: { db: database.db } });
  onTestFinished(stop);
  expect((await anonymous.get('/readyz')).status).toBe(200);
  await database.close();
  expect(await errorOf(anonymous.get('/readyz'))).toMatchObject({ status: 503, code: 'unavailable' });
  expect((await anonymous.get('/livez')).status).toBe(200);
});

test("the stand-in's switches time out, fail and refuse uploads", async () => {
  const { url, faults, signUp, stop } = await startTestServer();
  onTestFinished(stop);
  const account = await signUp();

  Object.assign(faults, { timeOut: '/auth', fail: '/account', refuseUploads: true });
  const signingIn = fetch(`${url}/auth/signin`, { method: 'POST', signal: AbortSignal.timeout(200) });
  await expect(signingIn).rejects.toThrow('timeout');
  expect((await account.get('/account/storage')).status).toBe(503);
  expect((await account.upload(randomUUID(), 'image', Buffer.alloc(5_000_000))).status).toBe(503);

  faults.refuseUploads = false;
  expect((await account.upload(randomUUID(), 'image', 'picture')).status).toBe(200);
});
