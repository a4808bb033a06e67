import { NOTE_MAX_BYTES } from '@class-notes/shared/limits';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { startTestServer } from '../../../server/tests/support/testServer';
import { findAttachment, listAttachments } from '../../src/db/attachments';
import { deleteMeeting, deleteSubject } from '../../src/db/deletion';
import { appendToNote, commitSave, openNoteDraft, setAttachmentDeleted } from '../../src/db/notes';
import { listSubjects } from '../../src/db/subjects';
import { countUnsyncedWork } from '../../src/db/syncState';
import { card, openTestDevice, paragraph } from '../support/testDevice';
import { addMeeting, addSubject } from '../support/testLibrary';

let server, a, b, subject, meeting;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  const account = await server.signUp();
  [a, b] = [await openTestDevice(server, account), await openTestDevice(server, account)];
  subject = await addSubject(a.library);
  meeting = await addMeeting(a.library, subject.id);
  await syncInTurn(a, b);
});

async function syncInTurn(...devices) {
  for (const device of devices) await device.sync();
}
const content = (...blocks) => ({ contentHtml: blocks.join(''), blockTimestamps: {} });
const linesOn = async (device, id = meeting.id) => (await device.note(id)).plainText.split('\n').sort();
const copiesOn = async (device) => (await device.note(meeting.id)).contentHtml.split('<section').length - 1;
const isDeleted = async (device, { id }) =>
  (await device.library.read((sql) => findAttachment(sql, id))).deleted;
const bulky = (word) => `<p title="${word.repeat(200_000)}">${word}</p>`;

async function watch(draft, device) {
  const notices = [];
  draft.watch((notice) => notices.push(notice));
  return async () => {
    await device.library.read(async () => {});
    return notices.splice(0).at(-1);
  };
}

describe('a draft', () => {
  test('loading a note, and saving what was loaded, is no edit', async () => {
    await a.type(meeting.id, paragraph('text'));
    await a.sync();
    const draft = await openNoteDraft(a.library, meeting.id);
    await draft.save(draft.loaded);
    expect(draft.loaded.contentHtml).toBe(paragraph('text'));
    expect((await a.library.read(countUnsyncedWork)).records).toBe(0);
  });

  test('declines a note over 1 MB, and keeps the text so far', async () => {
    const draft = await openNoteDraft(a.library, meeting.id);
    await draft.save(content(paragraph('so far')));
    await expect(draft.save(content(paragraph('x'.repeat(NOTE_MAX_BYTES))))).rejects.toThrow('noteTooLarge');
    expect(await linesOn(a)).toEqual(['so far']);
  });

  test('a save that failed is written by the next, even with no change in between', async () => {
    const draft = await openNoteDraft(a.library, meeting.id);
    vi.spyOn(a.library, 'write').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await expect(draft.save(content(paragraph('exam Friday')))).rejects.toThrow('SQLITE_FULL');
    await draft.save(content(paragraph('exam Friday')));
    expect(await linesOn(a)).toEqual(['exam Friday']);
  });

  test('a save that a closing tab parked can be written later, and more than once', async () => {
    const parked = JSON.stringify(
      (await openNoteDraft(a.library, meeting.id)).prepare(content(paragraph('parked'))),
    );
    await commitSave(a.library, JSON.parse(parked));
    await a.type(meeting.id, paragraph('later'));
    await commitSave(a.library, JSON.parse(parked));
    expect([await linesOn(a), await copiesOn(a)]).toEqual([['later', 'parked'], 0]);
  });

  test('hears of a change from elsewhere and not of its own, and goes on from it without a copy', async () => {
    const draft = await openNoteDraft(a.library, meeting.id);
    const lastNotice = await watch(draft, a);
    await draft.save(content(paragraph('own')));
    await syncInTurn(a, b);
    expect(await lastNotice()).toBeUndefined();

    await appendToNote(b.library, meeting.id, paragraph('remote'));
    await syncInTurn(b, a);
    expect(await lastNotice()).toEqual({ kind: 'changed' });
    const latest = await draft.peek();
    draft.adopt(latest);
    await draft.save(content(latest.contentHtml, paragraph('more')));
    expect([await linesOn(a), await copiesOn(a)]).toEqual([['more', 'own', 'remote'], 0]);
  });
});

describe('cards', () => {
  test('deleting one removes its attachment, and undo brings it back, on both devices', async () => {
    const [shown, below] = [await a.attach(meeting.id), await a.attach(meeting.id)];
    const draft = await openNoteDraft(a.library, meeting.id);
    for (const isShown of [true, false, true]) {
      await draft.save(content(paragraph('text'), isShown ? card(shown.id) : ''));
      await syncInTurn(a, b);
      expect([await isDeleted(b, shown), await isDeleted(b, below)]).toEqual([!isShown, false]);
    }
  });

  test('removing an attachment takes its card out of the note', async () => {
    const attachment = await a.attach(meeting.id);
    await a.type(meeting.id, card(attachment.id));
    await setAttachmentDeleted(a.library, attachment.id, true);
    await syncInTurn(a, b);
    expect([await isDeleted(b, attachment), (await b.note(meeting.id)).contentHtml]).toEqual([true, '']);
  });
});

describe('conflicts', () => {
  test('A adds AAA unsynced, and B adds BBB: both hold both, with one Conflicted copy', async () => {
    await a.type(meeting.id, paragraph('AAA'));
    await b.type(meeting.id, paragraph('BBB'));
    await syncInTurn(b, a, b);
    expect(await a.note(meeting.id)).toEqual(await b.note(meeting.id));
    expect([await linesOn(a), await copiesOn(a)]).toEqual([['AAA', 'BBB'], 1]);
  });

  test("text typed while a conflicting push's reply is held back survives, with both earlier texts", async () => {
    const draft = await openNoteDraft(a.library, meeting.id);
    await draft.save(content(paragraph('AAA')));
    await b.type(meeting.id, paragraph('BBB'));
    await b.sync();
    const push = a.api.push;
    vi.spyOn(a.api, 'push').mockImplementationOnce(async (...call) => {
      const reply = await push(...call);
      await draft.save(content(paragraph('AAA'), paragraph('late')));
      return reply;
    });
    await syncInTurn(a, b);
    expect([await linesOn(b), await copiesOn(b)]).toEqual([['AAA', 'BBB', 'late'], 1]);
  });

  test('edits made in turn on clocks a year apart make no copy, and the last one stands', async () => {
    a.time.skewMs = 365 * 24 * 60 * 60_000;
    for (const [index, device] of [a, b, a, b].entries()) {
      await device.sync();
      await (await openNoteDraft(device.library, meeting.id)).save(content(paragraph(`draft ${index}`)));
      await device.sync();
    }
    await a.sync();
    expect(await linesOn(a)).toEqual(['draft 3']);
  });

  test('text that the deleter had not seen restores the subject, the meeting and its files, and it is told', async () => {
    const photo = await a.attach(meeting.id);
    await syncInTurn(a, b);
    await b.type(meeting.id, paragraph('unseen'));
    await deleteSubject(a.library, subject.id);
    await syncInTurn(a, b, a);
    expect([await linesOn(a), await isDeleted(a, photo)]).toEqual([['unseen'], false]);
    expect(a.heard.notices).toEqual([
      { kind: 'restored', entity: 'Meeting', name: 'Meeting 1' },
      { kind: 'restored', entity: 'Subject', name: 'Biology' },
    ]);
  });

  test('a subject deleted and made again offline keeps its name, however many ops lie between', async () => {
    for (let count = 0; count < 210; count++) await addMeeting(a.library, subject.id);
    await a.sync();
    await deleteSubject(a.library, subject.id);
    await addSubject(a.library);
    await syncInTurn(a, b);
    expect(await b.library.read(listSubjects)).toMatchObject([{ name: 'Biology', meetingCount: 0 }]);
  });

  test('a meeting made, filled and deleted offline stays deleted', async () => {
    const { id } = await addMeeting(a.library, subject.id);
    await a.type(id, card((await a.attach(id)).id));
    await deleteMeeting(a.library, id);
    await syncInTurn(a, b);
    expect(await b.library.read(listSubjects)).toMatchObject([{ meetingCount: 1 }]);
    expect(await a.library.read(countUnsyncedWork)).toEqual({ records: 0, files: 0, failed: 0 });
  });

  test.each(['on the server', 'in a save'])(
    'a merge over 1 MB %s moves the text to a new meeting, with its files and its editor',
    async (where) => {
      const common = await a.attach(meeting.id);
      await a.type(meeting.id, card(common.id));
      await syncInTurn(a, b);
      const draft = await openNoteDraft(a.library, meeting.id);
      const lastNotice = await watch(draft, a);
      await b.type(meeting.id, bulky('BBB'));
      await syncInTurn(b, where === 'in a save' ? a : b);

      const own = await a.attach(meeting.id);
      const typed = [card(common.id), card(own.id), bulky('AAA')];
      await draft.save(content(...typed));
      await a.sync();
      const { kind, meetingId } = await lastNotice();
      await draft.save(content(...typed, paragraph('more')));
      await syncInTurn(a, b);

      expect([kind, await linesOn(b), await linesOn(b, meetingId)]).toEqual([
        'moved',
        ['BBB'],
        ['AAA', 'more'],
      ]);
      expect((await b.note(meetingId)).contentHtml).not.toContain(common.id);
      expect(await b.library.read((sql) => listAttachments(sql, meeting.id))).toMatchObject([
        { id: common.id },
      ]);
      expect(await b.library.read((sql) => listAttachments(sql, meetingId))).toMatchObject([{ id: own.id }]);
    },
  );
});
