import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { HOUR_MS } from '../src/durations';
import { errorOf } from './support/testClient';
import { startTestServer } from './support/testServer';

const NEW_PASSWORD = 'a brand new password';

async function start({ accepting = Promise.resolve() } = {}) {
  const inbox: { to: string[]; text: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    async onData(stream, { envelope }, done) {
      // Undoes quoted-printable, as far as a link needs it.
      const decoded = (await text(stream)).replaceAll('=\r\n', '').replaceAll('=3D', '=');
      await accepting;
      inbox.push({ to: envelope.rcptTo.map(({ address }) => address), text: decoded });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtp.server.address() as AddressInfo;
  const server = await startTestServer({
    env: { SMTP_URL: `smtp://notes:p%40ss@127.0.0.1:${port}`, PUBLIC_URL: 'https://notes.example.test/' },
  });
  onTestFinished(() => server.stop().finally(() => smtp.close()));

  const ask = (email: string) => server.anonymous.post('/auth/reset', { email });
  return {
    ...server,
    inbox,
    ask,
    confirm: (token: string, password = NEW_PASSWORD) =>
      server.anonymous.post('/auth/reset/confirm', { token, password }),
    async mailedToken(email: string) {
      const count = inbox.length;
      expect((await ask(email)).status).toBe(204);
      await expect.poll(() => inbox.length, { timeout: 20_000 }).toBe(count + 1);
      return /https:\/\/notes\.example\.test\/reset\?token=([\w-]+)\r\n/.exec(inbox[count]!.text)![1]!;
    },
  };
}

test('a mailed link sets the password once, and signs every device out', async () => {
  const { signUp, signIn, mailedToken, confirm, inbox } = await start();
  const [phone, classmate] = [await signUp('student@example.test'), await signUp()];
  const earlier = await mailedToken(' Student@example.test');
  const token = await mailedToken('student@example.test');
  expect(inbox[0]?.to).toEqual(['student@example.test']);

  expect((await confirm(token, 'short')).status).toBe(400);
  const replies = await Promise.all([confirm(token), confirm(token)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([204, 400]);
  expect(await errorOf(confirm(earlier))).toMatchObject({ code: 'reset-link-invalid' });

  expect(await errorOf(phone.get('/account/storage'))).toMatchObject({ status: 401, code: 'signed-out' });
  expect((await classmate.get('/account/storage')).status).toBe(200);
  await expect(signIn(phone.user.email)).rejects.toThrow('401');
  expect((await signIn(phone.user.email, NEW_PASSWORD)).user).toEqual(phone.user);
});

test('a link expires after an hour', async () => {
  const { signUp, mailedToken, confirm, clock } = await start();
  const token = await mailedToken((await signUp()).user.email);
  clock.aheadMs += HOUR_MS;
  expect(await errorOf(confirm(token))).toMatchObject({ status: 400, code: 'reset-link-invalid' });
});

test('the reply neither waits for the mail nor tells who has an account, and no inbox is flooded', async () => {
  let accept = () => {};
  const { signUp, ask, inbox, app } = await start({
    accepting: new Promise((resolve) => (accept = resolve)),
  });
  const { user } = await signUp();
  for (let count = 0; count < 8; count++) {
    expect((await ask(user.email)).status).toBe(204);
    expect((await ask('nobody@example.test')).status).toBe(204);
  }
  accept();
  await app.close();
  expect(inbox.flatMap(({ to }) => to)).toEqual(Array(5).fill(user.email));
});
