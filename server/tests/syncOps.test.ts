import { randomUUID } from 'node:crypto';
import { NOTE_MAX_BYTES } from '@class-notes/shared/limits';
import { noteIdFor } from '@class-notes/shared/notes/note';
import { pullReplySchema } from '@class-notes/shared/sync';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { writeAccount } from '../src/db/accountWrite';
import { atSecond, noteOp, opOf, pullAll, pullPage, push } from './support/syncCalls';
import { newAttachment, newMeeting, newSubject } from './support/testRecords';
import { startTestServer } from './support/testServer';

let server, account;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(async () => void (account = await server.signUp()));
afterAll(() => server.stop());

const statusesOf = (results) => results.map(({ status }) => status);
const setFileFields = (id, fields) =>
  writeAccount(server.services, account.user.id, (write) => write.setFileFields('Attachment', id, fields));

describe('push', () => {
  test('the latest edit wins, and a tie keeps what is stored', async () => {
    const subject = newSubject();
    const edit = (second, detail) => opOf('Subject', { ...subject, detail, updatedAt: atSecond(second) });
    const results = await push(account, edit(1, 'first'), edit(3, 'latest'), edit(2, 'late'), edit(3, 'tie'));
    expect(statusesOf(results)).toEqual(['stored', 'stored', 'superseded', 'superseded']);
    expect(results[3].record).toMatchObject({ detail: 'latest', userId: account.user.id });
  });

  test('each bad op is refused alone, with its cause', async () => {
    const subject = (fields) => opOf('Subject', { ...newSubject(), ...fields });
    const hugeClock = Object.fromEntries(
      Array.from({ length: 130_000 }, (_, n) => [`${n}`.padStart(64, 'w'), 1]),
    );
    const bad = [
      [null, /op/],
      [[[[]]], /op/],
      [{ ...subject(), entity: 'constructor' }, /entity/],
      [{ ...subject(), recordId: 'a\0b' }, /recordId/],
      [{ ...subject(), recordId: randomUUID() }, /recordId/],
      [{ ...subject(), record: null }, /name/],
      [{ ...subject(), op: 'delete', record: null }, /no such record/],
      [subject({ name: 'x'.repeat(1_000_000) }), /name can have at most 60/],
      [subject({ sortIndex: 1e300 }), /sortIndex/],
      [subject({ updatedAt: '9999-12-31T23:59:59.999Z' }), /updatedAt/],
      [subject({ createdAt: '9999-12-31T23:59:59-10:00' }), /createdAt/],
      [opOf('Meeting', { ...newMeeting(), startTime: '10:00', endTime: '09:00' }), /endTime/],
      [noteOp(randomUUID(), 'x'.repeat(NOTE_MAX_BYTES + 1)), /at most 1 MB/],
      [noteOp(randomUUID(), 'x', { clock: hugeClock }), /too large/],
      [{ ...noteOp(randomUUID(), 'x'), op: 'delete' }, /deleting its meeting/],
    ];
    const good = subject();
    const results = await push(account, ...bad.map(([op]) => op), good);
    bad.forEach(([, cause], index) => {
      expect(results[index]).toMatchObject({
        status: 'refused',
        error: { message: expect.stringMatching(cause) },
      });
    });
    expect(Object.keys(await pullAll(account))).toEqual([good.recordId]);
  });

  test('no value in any field fails a batch, or stores what a device cannot read', async () => {
    const valid = [
      opOf('Subject', newSubject()),
      opOf('Meeting', newMeeting({ deleted: true })),
      opOf('Attachment', newAttachment()),
      noteOp(randomUUID(), '<p>text</p>', { clock: { a: 1 }, blockTimestamps: {} }),
    ];
    const values = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.date({ noInvalidDate: true }));
    const spoiled = fc.tuple(fc.constantFrom(...valid), fc.nat(), values).map(([op, at, value]) => {
      const names = Object.keys(op.record);
      const record = { ...op.record, id: randomUUID(), [names[at % names.length]]: value };
      return { ...op, recordId: record.id, record };
    });
    const results = await push(account, ...fc.sample(spoiled, { seed: 3, numRuns: 400 }));
    expect(new Set(statusesOf(results))).toContain('stored');
    expect(pullReplySchema.safeParse(await pullPage(account)).error).toBeUndefined();
  });

  test('odd but harmless ops are stored in a form that a device can read', async () => {
    const [subject, orphan] = [{ ...newSubject(), name: 'a\0b\ud800😀' }, newMeeting()];
    const clock = JSON.parse('{"__proto__": 1, "a": 1}');
    const ops = [opOf('Subject', subject), opOf('Meeting', orphan), noteOp(orphan.id, '<p>x</p>', { clock })];
    expect(statusesOf(await push(account, ...ops))).toEqual(['stored', 'stored', 'stored']);
    expect(pullReplySchema.parse(await pullPage(account)).changes[0].record.name).toBe('a\uFFFDb\uFFFD😀');
  });

  test("another account's ids reach none of its records", async () => {
    const meeting = newMeeting();
    await push(account, opOf('Meeting', meeting), noteOp(meeting.id, '<p>private</p>'));
    const before = await pullAll(account);
    const other = await server.signUp();
    const results = await push(
      other,
      { entity: 'Meeting', recordId: meeting.id, op: 'delete' },
      noteOp(meeting.id, '<p>other</p>', { userId: account.user.id }),
    );
    expect(JSON.stringify([results, await pullAll(other)])).not.toContain('private');
    expect(await pullAll(account)).toEqual(before);
  });

  test("cannot set the server's fields, and does not echo a PDF's text", async () => {
    const forged = {
      storagePath: 'theirs',
      pdfText: 'forged',
      pageCount: 'many',
      textState: 7,
      expired: true,
    };
    const attachment = { ...newAttachment({ updatedAt: atSecond(0) }), ...forged };
    await push(account, opOf('Attachment', attachment));
    const unset = { storagePath: null, pdfText: null, pageCount: null, textState: null, expired: false };
    expect((await pullAll(account))[attachment.id]).toMatchObject(unset);

    await setFileFields(attachment.id, { pdfText: 'telomere', textState: 'text' });
    const renamed = { ...attachment, fileName: 'new.pdf', updatedAt: atSecond(1) };
    expect(JSON.stringify(await push(account, opOf('Attachment', renamed)))).not.toContain('telomere');
    expect((await pullAll(account))[attachment.id]).toMatchObject({
      fileName: 'new.pdf',
      pdfText: 'telomere',
    });
  });

  test('a full account refuses growth, and still takes deletes', async () => {
    const small = await startTestServer({
      services: { config: { ...server.services.config, storageCapBytes: 900 } },
    });
    const owner = await small.signUp();
    const meeting = newMeeting({ updatedAt: atSecond(0) });
    const results = await push(
      owner,
      opOf('Meeting', meeting),
      noteOp(meeting.id, 'x'.repeat(900)),
      opOf('Meeting', { ...meeting, deleted: true, updatedAt: atSecond(1) }),
    );
    await small.stop();
    expect(results.map(({ status, error }) => error?.code ?? status)).toEqual([
      'stored',
      'storage-cap',
      'stored',
    ]);
  });

  test('stores nothing for a caller that has not heard of a restore', async () => {
    const reply = await account.post('/sync/push?epoch=earlier', [opOf('Subject', newSubject())]);
    expect([(await reply.json()).results, await pullAll(account)]).toEqual([[], {}]);
  });

  test('gives the next cursor only to a caller that has missed nothing', async () => {
    const pushAfter = async (since) =>
      (await account.post(`/sync/push?since=${since}`, [opOf('Subject', newSubject())])).json();
    const { nextSince: start } = await pullPage(account);
    const { nextSince } = await pushAfter(start);
    expect((await pullPage(account, nextSince)).changes).toEqual([]);
    expect((await pushAfter(start)).nextSince).toBeUndefined();
  });
});

describe("a client with only the specification's fields", () => {
  const specNote = (meetingId, contentHtml, second) =>
    opOf('Note', { id: randomUUID(), meetingId, contentHtml, version: 1, updatedAt: atSecond(second) });

  test('keeps the losing text as a Conflicted copy, once, in the one note of the meeting', async () => {
    const meetingId = randomUUID();
    const [first, second] = [
      specNote(meetingId, '<p>same</p>AAA', 2),
      specNote(meetingId, '<p>same</p><p>BBB', 1),
    ];
    const [{ record }] = await push(account, first);
    expect(record).toMatchObject({ contentHtml: '<p>same</p>AAA', plainText: 'same\nAAA' });
    expect(statusesOf(await push(account, second, second, first))).toEqual([
      'merged',
      'superseded',
      'superseded',
    ]);
    expect(await pullAll(account)).toEqual({
      [noteIdFor(meetingId)]: expect.objectContaining({
        contentHtml: expect.stringContaining('Conflicted copy'),
        plainText: 'same\nAAA\nBBB',
        version: 2,
      }),
    });
  });

  test('loses no text to a device, even under a stamp that it copied', async () => {
    const meetingId = randomUUID();
    const fromDevice = (counter, text) =>
      noteOp(meetingId, `<p data-stamp="a:${counter}">${text}</p>`, {
        clock: { a: counter },
        updatedAt: atSecond(9),
      });
    await push(account, fromDevice(1, 'old'), specNote(meetingId, '<p data-stamp="a:1">edited</p>', 1));
    expect((await push(account, fromDevice(2, 'new')))[0].record.plainText).toContain('edited');
  });

  test('can add and delete a file without an edit time, and delete by id alone', async () => {
    const attachment = {
      ...newAttachment(),
      updatedAt: undefined,
      localUri: 'file:///x',
      uploadState: 'local',
    };
    const byId = { entity: 'Attachment', recordId: attachment.id, op: 'delete' };
    const [, { status, record }] = await push(account, opOf('Attachment', attachment), byId);
    expect([status, record.deleted, record.localUri]).toEqual(['stored', true, undefined]);
  });
});

describe('pull', () => {
  test('an edit made at 09:00 and pushed at 11:00 reaches a device that pulled at 10:00', async () => {
    await push(account, opOf('Subject', newSubject({ updatedAt: '2020-01-01T10:00:00.000Z' })));
    const { nextSince } = await pullPage(account);
    const late = newSubject({ updatedAt: '2020-01-01T09:00:00.000Z' });
    await push(account, opOf('Subject', late));
    expect((await pullPage(account, nextSince)).changes.map(({ record }) => record.id)).toEqual([late.id]);
  });

  test('pages by count and by bytes, and says how much is left when asked', async () => {
    const notes = [1, 2].map(() => noteOp(randomUUID(), 'x'.repeat(400_000)));
    await push(account, ...Array.from({ length: 501 }, () => opOf('Meeting', newMeeting())), ...notes);
    const pages = [await (await account.get('/sync/pull?count=true')).json()];
    while (pages.at(-1).hasMore) pages.push(await pullPage(account, pages.at(-1).nextSince));
    expect(pages.map(({ changes }) => changes.length)).toEqual([500, 1, 1, 1]);
    expect(pages[0].remaining).toBe(3);
  });

  test('refuses a cursor that is no instant', async () => {
    expect((await account.get('/sync/pull?since=yesterday')).status).toBe(400);
  });
});
