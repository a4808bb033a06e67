import { expect, onTestFinished, test } from 'vitest';
import { createResetLink } from '../src/auth/resetLinks';
import { MINUTE_MS } from '../src/durations';
import { PASSWORD } from './support/testClient';
import { startTestServer, type TestServerOptions } from './support/testServer';

async function start(options?: TestServerOptions) {
  const server = await startTestServer(options);
  onTestFinished(() => server.stop());
  const attempt = (email: string, password: string, address?: string) =>
    server.anonymous.post('/auth/signin', { email, password }, address ? { 'x-forwarded-for': address } : {});
  return { ...server, attempt };
}

/** Sends the requests all at once, and counts how many were judged rather than refused. */
async function countJudged(count: number, send: (index: number) => Promise<Response>) {
  const replies = await Promise.all(Array.from({ length: count }, (_, index) => send(index)));
  expect(replies.filter(({ status }) => status !== 401 && status !== 429)).toEqual([]);
  return replies.filter(({ status }) => status === 401).length;
}

test('ten wrong passwords stop sign-in to that account for a while, across servers', async () => {
  const first = await start();
  const second = await start({ services: first.services });
  const { user } = await first.signUp();
  expect(await countJudged(30, (index) => (index % 2 ? first : second).attempt(user.email, 'wrong'))).toBe(
    10,
  );

  const refused = await second.attempt(user.email, PASSWORD);
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(14 * 60);
  first.clock.aheadMs += 15 * MINUTE_MS;
  expect((await second.attempt(user.email, PASSWORD)).status).toBe(200);
});

test('an unknown address is limited in the same way', async () => {
  const { attempt } = await start();
  expect(await countJudged(15, () => attempt('nobody@example.test', 'wrong'))).toBe(10);
});

test('right passwords use up nothing', async () => {
  const { attempt, signUp } = await start();
  const { user } = await signUp();
  for (let count = 0; count < 70; count++) expect((await attempt(user.email, PASSWORD)).status).toBe(200);
});

test('a hall full of typos slows guessing from its address, and still lets each student in', async () => {
  const { attempt, signUp } = await start();
  const { user } = await signUp();
  expect(await countJudged(300, (seat) => attempt(`seat-${seat}@example.test`, 'typo'))).toBe(300);

  expect(await countJudged(10, () => attempt('other@example.test', 'wrong'))).toBe(2);
  expect((await attempt(user.email, 'typo')).status).toBe(401);
  expect((await attempt(user.email, PASSWORD)).status).toBe(200);
});

test('X-Forwarded-For counts only from a trusted proxy', async () => {
  const direct = await start();
  expect(
    await countJudged(15, (index) => direct.attempt('a@example.test', 'wrong', `192.0.2.${index}`)),
  ).toBe(10);

  const { attempt, signUp } = await start({ env: { TRUST_PROXY: '127.0.0.1' } });
  const { user } = await signUp();
  // The proxy appends the address that it saw to whatever the client sent.
  expect(
    await countJudged(15, (index) => attempt(user.email, 'wrong', `192.0.2.${index}, 198.51.100.1`)),
  ).toBe(10);
  expect((await attempt(user.email, PASSWORD, '198.51.100.2')).status).toBe(200);
  expect(await countJudged(80, (index) => attempt(user.email, 'wrong', `203.0.113.${index}`))).toBe(50);
});

test('a reset lets a locked-out owner straight in', async () => {
  const { attempt, signUp, services, anonymous } = await start();
  const { user } = await signUp();
  expect(await countJudged(12, () => attempt(user.email, 'wrong'))).toBe(10);

  const token = new URL((await createResetLink(services, user.email))!).searchParams.get('token');
  await anonymous.post('/auth/reset/confirm', { token, password: 'a new password' });
  expect((await attempt(user.email, 'a new password')).status).toBe(200);
});
