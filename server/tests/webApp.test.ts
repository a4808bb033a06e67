import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { errorOf } from './support/testClient';
import { startTestServer } from './support/testServer';

const PAGE = '<!doctype html><title>Class Notes</title>';
const SCRIPT_PATH = '/_expo/static/js/web/index-0123456789abcdef0123456789abcdef.js';
const FILES = {
  '/index.html': PAGE,
  '/index.html.br': brotliCompressSync(PAGE),
  '/sw.js': 'worker',
  '/pdfjs/5.6.205/pdf.mjs': 'viewer',
  '/pdfjs/5.6.205/decoder.wasm': 'wasm',
  '/assets/node_modules/icons/back.0123456789abcdef0123456789abcdef.png': 'icon',
  [SCRIPT_PATH]: 'app',
  [`${SCRIPT_PATH}.br`]: brotliCompressSync('app'),
  [`${SCRIPT_PATH}.gz`]: gzipSync('app'),
};

const webFolder = await mkdtemp(join(tmpdir(), 'class-notes-'));
for (const [path, content] of Object.entries(FILES)) {
  await mkdir(dirname(join(webFolder, path)), { recursive: true });
  await writeFile(join(webFolder, path), content);
}
const server = await startTestServer({ webFolder });
const { get, post } = server.anonymous;
afterAll(() => server.stop().finally(() => rm(webFolder, { recursive: true })));

test.each(['/', '/sign-in', '/reset?token=a.b', '/meetings/1', '/search?q=v1.2', '/todos/new', '/settings'])(
  '%s is the app, and is checked for a new version each time',
  async (path) => {
    for (const encoding of ['br, gzip', 'gzip', 'identity']) {
      const reply = await get(path, { 'accept-encoding': encoding });
      expect([reply.status, await reply.text()]).toEqual([200, PAGE]);
      expect(reply.headers.get('content-type')).toContain('text/html');
      expect(reply.headers.get('cache-control')).toBe('no-cache');
    }
  },
);

test('a browser gets the app at any other page address, but a missing file or call is an error', async () => {
  expect(await (await get('/unknown', { accept: 'text/html' })).text()).toBe(PAGE);
  for (const reply of [await get('/unknown'), await get('/_expo/static/old.js'), await post('/search', {})]) {
    expect(reply.headers.get('cache-control')).toBe('no-store');
    expect(await errorOf(reply)).toMatchObject({ status: 404, code: 'not-found' });
  }
});

test.each(['br', 'gzip', 'identity'])('a script comes ready compressed as %s', async (encoding) => {
  const reply = await get(SCRIPT_PATH, { 'accept-encoding': encoding });
  expect(reply.headers.get('content-encoding') ?? 'identity').toBe(encoding);
  expect(reply.headers.get('vary')).toBe('accept-encoding');
  expect(await reply.text()).toBe('app');
});

test.each([
  [SCRIPT_PATH, 'javascript', 'immutable'],
  ['/pdfjs/5.6.205/pdf.mjs', 'javascript', 'immutable'],
  ['/pdfjs/5.6.205/decoder.wasm', 'application/wasm', 'immutable'],
  ['/assets/node_modules/icons/back.0123456789abcdef0123456789abcdef.png', 'image/png', 'immutable'],
  ['/sw.js', 'javascript', 'no-cache'],
])('%s is served as %s, %s', async (path, type, caching) => {
  const { headers } = await get(path);
  expect(headers.get('content-type')).toContain(type);
  expect(headers.get('cache-control')).toContain(caching);
});

test("only the app's own scripts may run, and it may use the camera and microphone", async () => {
  const { headers } = await get('/meetings/1');
  expect(headers.get('content-security-policy')?.split(';')).toEqual(
    expect.arrayContaining(["default-src 'none'", "script-src 'self' 'wasm-unsafe-eval'"]),
  );
  expect(headers.get('permissions-policy')).toContain('camera=(self), microphone=(self)');
  expect(headers.get('referrer-policy')).toBe('no-referrer');
});
