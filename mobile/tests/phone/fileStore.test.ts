import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { isDiskFull } from '../../src/db/refusal';
import { openFileStore } from '../../src/platform/files';
import { shareFile } from '../../src/platform/share';
import { disk } from './fileSystem/disk';

const BODY = Buffer.alloc(300_000, 'slide');
const server = createServer(({ url }, reply) => {
  if (url === '/missing') return reply.writeHead(404).end();
  reply.writeHead(200, { 'content-length': BODY.length });
  if (url === '/cut') reply.write(BODY.subarray(0, 1000), () => reply.destroy());
  else reply.end(BODY);
});
const filesIn = (folder) =>
  readdirSync(folder, { recursive: true, withFileTypes: true }).filter((e) => e.isFile());
let store;

function download(path, onProgress = () => undefined) {
  const url = `http://127.0.0.1:${server.address().port}${path}`;
  return store.download('id', { url, headers: {}, signal: new AbortController().signal, onProgress });
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void server.close());
beforeEach(async () => {
  disk.erase();
  store = await openFileStore('account');
});

test('a download reports its progress and is stored whole', async () => {
  const progress = [];
  expect(await download('/', (...step) => progress.push(step))).toEqual({ status: 200, body: '' });
  expect(progress[0][0]).toBeLessThan(BODY.length);
  expect(progress.at(-1)).toEqual([BODY.length, BODY.length]);
  expect(await store.list()).toEqual(['id']);
  expect(readFileSync(fileURLToPath(await store.open('id'))).equals(BODY)).toBe(true);
});

test('a download that is refused, cut off or out of space leaves nothing', async () => {
  expect(await download('/missing')).toMatchObject({ status: 404 });
  await expect(download('/cut')).rejects.toBeDefined();
  disk.isFull = true;
  expect(await download('/').catch(isDiskFull)).toBe(true);
  expect(filesIn(disk.documents())).toEqual([]);
});

test('clearing removes its files and all temporary ones, and no other account’s', async () => {
  const other = await openFileStore('other');
  await other.adopt('theirs', disk.putInCache('theirs'));
  await store.adopt('id', disk.putInCache('mine'));
  await shareFile({ name: 'Week 3.pdf', mimeType: 'application/pdf', source: await store.open('id') });
  await store.clear();
  expect(filesIn(disk.cache())).toEqual([]);
  expect(filesIn(disk.documents()).map(({ name }) => name)).toEqual(['theirs']);
});
