import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { atSecond, noteOp, opOf, pullAll, push } from './support/syncCalls';
import { newAttachment, newMeeting, newRecording, newSubject } from './support/testRecords';
import { startTestServer } from './support/testServer';

const updatedAt = atSecond(0);
let server, account, subject, meeting, pdf, recording;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  account = await server.signUp();
  subject = newSubject({ name: 'Biology', updatedAt });
  meeting = newMeeting({ subjectId: subject.id, updatedAt });
  pdf = newAttachment({ meetingId: meeting.id, updatedAt });
  recording = newRecording({ meetingId: meeting.id, updatedAt });
  const files = [opOf('Attachment', pdf), opOf('Recording', recording)];
  await push(account, opOf('Subject', subject), opOf('Meeting', meeting), ...files, typed(1));
});

const typed = (counter, more = '') =>
  noteOp(meeting.id, `<p data-stamp="a:${counter}">text ${counter}</p>${more}`, { clock: { a: counter } });
const deletion = (entity, record, fields = {}) =>
  opOf(entity, { ...record, deleted: true, updatedAt: atSecond(5), ...fields });
const meetingDeletion = (seen = 1) => [
  deletion('Recording', recording, { deletedWithMeeting: true }),
  deletion('Attachment', pdf, { deletedWithMeeting: true }),
  deletion('Meeting', meeting, { seenNoteClock: { a: seen } }),
];
async function areDeleted(...records) {
  const stored = await pullAll(account);
  return records.map(({ id }) => stored[id].deleted);
}

describe('a delete against an edit', () => {
  test('a delete that saw everything stands, also when its ops come one at a time', async () => {
    for (const op of [...meetingDeletion(), deletion('Subject', subject)]) await push(account, op);
    expect(await areDeleted(subject, meeting, pdf, recording)).toEqual([true, true, true, true]);
  });

  test('unseen text restores the meeting, its subject and the files deleted with it', async () => {
    const removedEarlier = newAttachment({ meetingId: meeting.id });
    const deletions = [
      deletion('Attachment', removedEarlier),
      ...meetingDeletion(),
      deletion('Subject', subject),
    ];
    await push(account, ...deletions);
    await push(account, typed(2));
    const retried = await push(account, ...deletions);
    expect(retried.every(({ status }) => status === 'superseded')).toBe(true);
    expect(await areDeleted(subject, meeting, pdf, recording, removedEarlier)).toEqual([
      false,
      false,
      false,
      false,
      true,
    ]);
  });

  test('the reply to a delete shows that it was undone', async () => {
    await push(account, opOf('Attachment', newAttachment({ meetingId: meeting.id })));
    expect((await push(account, ...meetingDeletion())).map(({ record }) => record.deleted)).toEqual([
      false,
      false,
      false,
    ]);
  });

  test('a meeting that was renamed after its deletion keeps its files', async () => {
    await push(account, opOf('Meeting', { ...meeting, title: 'Renamed', updatedAt: atSecond(9) }));
    await push(account, ...meetingDeletion());
    expect(await areDeleted(meeting, pdf, recording)).toEqual([false, false, false]);
  });

  test('of two deleters, the one who saw more counts, whichever is later', async () => {
    await push(account, ...meetingDeletion());
    await push(account, typed(2), ...meetingDeletion(2));
    await push(account, deletion('Meeting', meeting, { seenNoteClock: {}, updatedAt: atSecond(9) }));
    expect(await areDeleted(meeting)).toEqual([true]);
  });

  test('an attachment that the note still shows comes back, and one that it only links to does not', async () => {
    await push(
      account,
      typed(2, `<p><a data-attachment-id="${pdf.id}">7</a></p>`),
      deletion('Attachment', pdf),
    );
    expect(await areDeleted(pdf)).toEqual([true]);
    await push(account, typed(3, `<div data-type="pdf" data-attachment-id="${pdf.id}"></div>`));
    expect(await areDeleted(pdf)).toEqual([false]);
  });
});

test('an attachment follows the note that shows it, and a second note loses its card', async () => {
  const moved = newMeeting({ subjectId: subject.id });
  const card = `<div data-type="pdf" data-attachment-id="${pdf.id}"></div>`;
  await push(account, opOf('Meeting', moved), noteOp(moved.id, card));
  await push(account, deletion('Attachment', pdf));
  const [{ record: original }] = await push(account, typed(2, card));
  expect(original.contentHtml).toBe('<p data-stamp="a:2">text 2</p>');
  expect((await pullAll(account))[pdf.id]).toMatchObject({ meetingId: moved.id, deleted: false });
});

describe('subject names', () => {
  const namesAfter = async (...subjects) =>
    (await push(account, ...subjects.map((one) => opOf('Subject', one)))).map(({ record }) => record.name);

  test('the later arrival is numbered, within the limit of a name', async () => {
    const long = 'x'.repeat(60);
    expect(
      await namesAfter(...['BIOLOGY', 'biology', long, long].map((name) => newSubject({ name }))),
    ).toEqual(['BIOLOGY (2)', 'biology (3)', long, `${long.slice(4)} (2)`]);
  });

  test('two subjects can swap names', async () => {
    const other = newSubject({ name: 'Physics', updatedAt });
    await namesAfter(other);
    const renamed = (one, name) => ({ ...one, name, updatedAt: atSecond(1) });
    expect(await namesAfter(renamed(subject, 'Physics'), renamed(other, 'Biology'))).toEqual([
      'Physics',
      'Biology',
    ]);
  });

  test('a restored subject gives way to the one that took its name', async () => {
    await push(account, ...meetingDeletion(), deletion('Subject', subject));
    expect(await namesAfter(newSubject({ name: 'Biology' }))).toEqual(['Biology']);
    await push(account, typed(2));
    expect((await pullAll(account))[subject.id]).toMatchObject({ name: 'Biology (2)', deleted: false });
  });
});
