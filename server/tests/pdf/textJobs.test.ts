import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { MINUTE_MS } from '../../src/durations';
import { makeDamagedPdf, makePdf } from '../support/makePdf';
import { MemoryFiles } from '../support/memoryFiles';
import { opOf, pullAll, pullPage, push } from '../support/syncCalls';
import type { TestAccount } from '../support/testClient';
import { openTestDatabase } from '../support/testDatabase';
import { newAttachment, newMeeting, newSubject } from '../support/testRecords';
import { startTestServer, type TestServer } from '../support/testServer';
import { makeEndless, onPage } from './extracting';

let database: Awaited<ReturnType<typeof openTestDatabase>>;
let files: MemoryFiles;
let servers: TestServer[];

beforeEach(async () => {
  [database, files, servers] = [await openTestDatabase(), new MemoryFiles(), []];
});
afterEach(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await database.close();
});

async function startServer() {
  const server = await startTestServer({ services: { db: database.db, files } });
  servers.push(server);
  return server;
}

async function addPdf(account: TestAccount, bytes: Buffer) {
  const subject = newSubject();
  const meeting = newMeeting({ subjectId: subject.id });
  const attachment = newAttachment({ meetingId: meeting.id });
  await push(account, opOf('Subject', subject), opOf('Meeting', meeting), opOf('Attachment', attachment));
  const { storagePath } = await (await account.upload(attachment.id, 'pdf', bytes)).json();
  return { ...attachment, storagePath };
}

const jobs = () => database.db.selectFrom('textJobs').selectAll().execute();
const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 30_000 });
const allJobsDone = () => eventually(async () => expect(await jobs()).toEqual([]));

/** Leaves a job behind as a server does that dies while reading. */
async function abandonedJob(attempts: number) {
  const server = await startServer();
  const student = await server.signUp();
  const reads = vi.spyOn(files, 'read').mockRejectedValueOnce(new Error('EIO'));
  const pdf = await addPdf(student, await makePdf(['telomere']));
  await eventually(() => expect(reads).toHaveBeenCalled());
  await servers.pop()!.stop();
  await database.db
    .updateTable('textJobs')
    .set({ attempts, claimedUntil: Date.now() + MINUTE_MS })
    .execute();

  const next = await startServer();
  next.clock.aheadMs = 2 * MINUTE_MS;
  next.services.events.emit('textJobQueued');
  await allJobsDone();
  return (await pullAll(await next.signIn(student.user.email)))[pdf.id];
}

test('an upload’s text arrives by pull, without counting as an edit', async () => {
  const student = await (await startServer()).signUp();
  const { nextSince } = await pullPage(student);
  const pdf = await addPdf(student, await makePdf(['one', 'two']));
  await allJobsDone();
  const { changes } = await pullPage(student, nextSince);
  expect(changes.at(-1).record).toMatchObject({
    id: pdf.id,
    pdfText: 'one\ftwo',
    pageCount: 2,
    textState: 'text',
    updatedAt: pdf.updatedAt,
  });
});

test('a locked or damaged file is read once, even when asked for again', async () => {
  const student = await (await startServer()).signUp();
  const reads = vi.spyOn(files, 'read');
  const locked = await addPdf(student, await makePdf(['secret'], { password: 'open sesame' }));
  const damaged = await addPdf(student, makeDamagedPdf());
  await allJobsDone();
  const states = [];
  for (const { storagePath } of [locked, damaged]) {
    states.push((await (await student.post('/files/pdf-text', { storagePath })).json()).textState);
  }
  expect(states).toEqual(['password', 'unreadable']);
  expect(reads).toHaveBeenCalledTimes(2);
});

test('two servers read each file once between them', async () => {
  const [first, second] = [await startServer(), await startServer()];
  const student = await first.signUp();
  first.services.events.on('textJobQueued', () => second.services.events.emit('textJobQueued'));
  const reads = vi.spyOn(files, 'read');
  const words = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h'];
  const pdfs = await Promise.all(words.map(async (word) => addPdf(student, await makePdf([word]))));
  await allJobsDone();
  const records = await pullAll(student);
  expect(pdfs.map(({ id }) => records[id].pdfText)).toEqual(words);
  expect(reads).toHaveBeenCalledTimes(words.length);
});

test('a job whose server died is taken over', async () => {
  expect(await abandonedJob(1)).toMatchObject({ pdfText: 'telomere', textState: 'text' });
});

test('a file that was being read at every death is given up', async () => {
  expect(await abandonedJob(8)).toMatchObject({ pdfText: null, textState: 'unreadable' });
});

test('a fault of the server’s is not held against the file, which is read later', async () => {
  const server = await startServer();
  const student = await server.signUp();
  vi.spyOn(files, 'read').mockRejectedValueOnce(new Error('EIO'));
  const pdf = await addPdf(student, await makePdf(['telomere']));
  await eventually(async () => {
    const [job] = await jobs();
    expect([job.attempts, job.claimedUntil > 0]).toEqual([0, true]);
  });
  server.clock.aheadMs = MINUTE_MS;
  await allJobsDone();
  expect((await pullAll(student))[pdf.id].pdfText).toBe('telomere');
});

test('a stuck file delays no other account, and a server that stops frees it for the next', async () => {
  const server = await startServer();
  const [other, student] = [await server.signUp(), await server.signUp()];
  const endless = await makePdf([''], onPage(0, makeEndless));
  for (let count = 0; count < 3; count++) await addPdf(other, endless);
  const pdf = await addPdf(student, await makePdf(['telomere']));
  await eventually(async () => expect((await pullAll(student))[pdf.id].pdfText).toBe('telomere'));
  await servers.pop()!.stop();
  expect((await jobs()).map(({ claimedUntil, attempts }) => claimedUntil + attempts)).toEqual([0, 0, 0]);
});
