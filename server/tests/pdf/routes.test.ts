import { randomUUID } from 'node:crypto';
import { FILE_MAX_BYTES } from '@class-notes/shared/limits';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DEFAULT_BOUNDS } from '../../src/pdf/bounds';
import { makeDamagedPdf, makePdf } from '../support/makePdf';
import { postPdf } from '../support/pdfCalls';
import type { TestAccount } from '../support/testClient';
import { startTestServer, type TestServer } from '../support/testServer';

let server: TestServer;
let student: TestAccount;
beforeAll(async () => {
  server = await startTestServer();
  student = await server.signUp();
});
afterAll(() => server.stop());

const outcomeOf = async (call: Promise<Response>) => {
  const reply = await call;
  const body = await reply.json();
  return reply.ok ? body : [reply.status, body.error.code];
};
const store = async (kind: string, bytes: Uint8Array | string) =>
  outcomeOf(student.upload(randomUUID(), kind, bytes));

test.each([
  ['text', () => makePdf(['one', '', 'three']), 'one\f\fthree', 3],
  ['no-text', () => makePdf(['', '']), null, 2],
  ['password', () => makePdf(['secret'], { password: 'open sesame' }), null, null],
  ['unreadable', makeDamagedPdf, null, null],
])('a posted file can come out as %s', async (textState, make, pdfText, pageCount) => {
  expect(await outcomeOf(postPdf(student, await make()))).toEqual({ pdfText, pageCount, textState });
});

test.each(['', '<!doctype html><p>Sign in to download'])('%j is refused as no PDF', async (content) => {
  expect(await outcomeOf(postPdf(student, Buffer.from(content)))).toEqual([415, 'not-a-pdf']);
});

test('exactly 50 MB is read, and one byte more is refused', async () => {
  const pdf = await makePdf(['largest'], { sizeBytes: FILE_MAX_BYTES.pdf });
  expect((await outcomeOf(postPdf(student, pdf))).pdfText).toBe('largest');
  expect(await outcomeOf(postPdf(student, Buffer.concat([pdf, Buffer.of(10)])))).toEqual([413, 'too-large']);
});

test('a call needs a sign-in, and a file or a path', async () => {
  expect((await postPdf(server.anonymous, await makePdf(['text']))).status).toBe(401);
  for (const body of [undefined, {}, { storagePath: 7 }, new FormData()]) {
    expect(await outcomeOf(student.post('/files/pdf-text', body))).toEqual([400, 'invalid-request']);
  }
});

test('a stored PDF is read by its path, for its owner alone', async () => {
  const path = await store('pdf', await makePdf(['stored']));
  expect((await outcomeOf(student.post('/files/pdf-text', path))).pdfText).toBe('stored');
  expect(await outcomeOf((await server.signUp()).post('/files/pdf-text', path))).toEqual([404, 'not-found']);
});

test('a stored image is refused as no PDF', async () => {
  const path = await store('image', 'pixels');
  expect(await outcomeOf(student.post('/files/pdf-text', path))).toEqual([415, 'not-a-pdf']);
});

test('calls beyond an account’s share are refused at once, and others are still served', async () => {
  const path = await store('pdf', await makePdf(['slow']));
  const { files } = server.services;
  const read = files.read.bind(files);
  let resume!: () => void;
  const paused = new Promise<void>((resolve) => (resume = resolve));
  files.read = (...file) => paused.then(() => read(...file));

  const calls = Array.from({ length: DEFAULT_BOUNDS.requestsPerAccount + 1 }, () =>
    outcomeOf(student.post('/files/pdf-text', path)),
  );
  expect(await Promise.race(calls)).toEqual([429, 'too-many-attempts']);
  expect((await postPdf(await server.signUp(), await makePdf(['other']))).status).toBe(200);
  resume();
  const answered = (await Promise.all(calls)).filter(({ pdfText }) => pdfText === 'slow');
  expect(answered).toHaveLength(DEFAULT_BOUNDS.requestsPerAccount);
});
