import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir, readFile, stat } from 'node:fs/promises';
import { get } from 'node:https';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { buildCommand } from './support/builtCommand';
import { beginUpload, FORM_END } from './support/rawUpload';
import { clientOf, signInAt, signUpAt } from './support/testClient';
import { pdfBytes } from './support/testRecords';

const command = await buildCommand();
afterAll(() => command.remove());

test('--help lists the commands and the settings', async () => {
  const { exitCode, stdout } = await command.run(['--help']);
  expect(exitCode).toBe(0);
  for (const word of ['backup', 'restore', 'reset-link', 'DATABASE_URL']) expect(stdout).toContain(word);
});

test('from an empty folder it serves, names a setting that cannot be used, and prints reset links', async () => {
  const noData = await command.run(['reset-link', 'student@example.test']);
  expect(noData).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('holds no data') });

  const server = await command.serve();
  const { user } = await signUpAt(server.url, 'student@example.test');
  expect((await stat(join(command.cwd, 'data/class-notes.db'))).mode & 0o077).toBe(0);

  const [portTaken, unknown, known] = await Promise.all([
    command.run([], { PORT: new URL(server.url).port }),
    command.run(['reset-link', 'nobody@example.test']),
    command.run(['reset-link', 'Student@Example.test'], { PUBLIC_URL: server.url }),
  ]);
  expect(portTaken).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^HOST and PORT .*in use.*\n$/),
  });
  expect(unknown).toMatchObject({ exitCode: 1, stderr: 'No account has the address nobody@example.test.\n' });

  const [page, token] = known.stdout.trim().split('?token=');
  expect(page).toBe(`${server.url}/reset`);
  await clientOf(server.url).post('/auth/reset/confirm', { token, password: 'a new password' });
  expect((await signInAt(server.url, user.email, 'a new password')).user).toEqual(user);
  expect(await server.stop('SIGINT')).toBe(0);
});

test('a stop lets an upload under way finish', async () => {
  const settings = await command.newData();
  const server = await command.serve(settings);
  const { token } = await signUpAt(server.url);
  const upload = beginUpload(server.url, token, { recordId: randomUUID(), kind: 'pdf' });
  upload.body.write(pdfBytes());
  const patience = { timeout: 20_000 };
  await expect.poll(() => readdir(join(settings.DATA_DIR, 'files')), patience).toHaveLength(1);

  const stopping = server.stop();
  await expect.poll(() => fetch(`${server.url}/livez`).catch(() => 'closed'), patience).toBe('closed');
  upload.body.end(FORM_END);
  expect((await upload.reply).status).toBe(200);
  expect(await stopping).toBe(0);
});

test('with a certificate it serves HTTPS', async () => {
  const [TLS_CERT, TLS_KEY] = [join(command.root, 'cert.pem'), join(command.root, 'key.pem')];
  const request = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-out', TLS_CERT, '-keyout', TLS_KEY], { stdio: 'ignore' });
  const server = await command.serve({ ...(await command.newData()), TLS_CERT, TLS_KEY });

  const [reply] = await once(get(`${server.url}/readyz`, { ca: await readFile(TLS_CERT) }), 'response');
  expect(reply.resume().statusCode).toBe(200);
  await server.stop();
});
