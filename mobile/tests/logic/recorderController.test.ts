import { expect, test, vi } from 'vitest';
import { createRecorderController } from '../../src/audio/recorderController';
import { listRecordingDrafts } from '../../src/db/recordingDrafts';
import { listRecordings } from '../../src/db/recordings';
import { addMeeting, addSubject, openTestLibrary } from '../support/testLibrary';

const titleOf = (position) => `Recording ${position}`;

/** Each letter spoken is one second of audio, and one part. */
function launch(library) {
  let listener;
  let elapsedMs = 0;
  const notices = [];
  const recorder = {
    async startCapture(captureListener) {
      listener = captureListener;
      elapsedMs = 0;
      const done = async () => undefined;
      return { elapsedMs: () => elapsedMs, loudnessDb: () => -30, pause: done, resume: done, stop: done };
    },
    findOpenPart: () => null,
    joinParts: async (parts) => ({ source: new Blob(parts), durationMs: parts.length * 1000 }),
  };
  const controller = createRecorderController(library, recorder, {
    onChange: () => undefined,
    onNotice: (notice) => notices.push(notice.kind),
  });
  async function speak(letters) {
    for (const letter of letters) {
      elapsedMs += 1000;
      await listener.onPart(new Blob([letter])).catch(listener.onFailed);
    }
  }
  const repeat = (letters) => listener.onPart(new Blob([letters]), letters.length - 1);
  return { controller, recorder, notices, speak, repeat };
}

async function setUp() {
  const library = await openTestLibrary();
  const subject = await addSubject(library);
  const [meeting, otherMeeting] = [
    await addMeeting(library, subject.id),
    await addMeeting(library, subject.id),
  ];
  async function saved({ id: meetingId } = meeting) {
    const recordings = await library.read((sql) => listRecordings(sql, meetingId));
    return Promise.all(
      recordings.map(async ({ id, title }) => `${title}: ${await (await library.files.open(id)).text()}`),
    );
  }
  return { library, meeting, otherMeeting, saved, ...launch(library) };
}

test('a stop saves the parts in order under the id that the marks carry, and leaves no part behind', async () => {
  const { library, meeting, controller, speak, saved } = await setUp();
  await controller.start(meeting.id, titleOf);
  await speak('abcdefghijkl');
  const mark = controller.currentMark(meeting.id);
  await controller.stop();

  expect(mark.offsetMs).toBe(12_000);
  expect(await saved()).toEqual(['Recording 1: abcdefghijkl']);
  expect(await library.files.list()).toEqual([mark.recordingId]);
  expect(await library.read(listRecordingDrafts)).toEqual([]);
});

test('a part that repeats earlier ones takes their place, even if a crash leaves some of them', async () => {
  const { library, meeting, controller, speak, repeat, saved } = await setUp();
  await controller.start(meeting.id, titleOf);
  await speak('ab');
  await repeat('abc');
  expect(await library.files.list()).toHaveLength(1);
  await speak('de');
  vi.spyOn(library.files, 'remove').mockResolvedValueOnce().mockResolvedValueOnce();
  await repeat('def');
  await speak('g');
  await controller.stop();

  expect(await saved()).toEqual(['Recording 1: abcdefg']);
  expect(await library.files.list()).toHaveLength(1);
});

test('there is no mark while paused, or for another meeting', async () => {
  const { meeting, otherMeeting, controller } = await setUp();
  await controller.start(meeting.id, titleOf);
  expect(controller.currentMark(otherMeeting.id)).toBeNull();
  await controller.pause();
  expect(controller.currentMark(meeting.id)).toBeNull();
  await controller.resume();
  expect(controller.currentMark(meeting.id)).not.toBeNull();
  await controller.stop();
});

test('a double tap makes one recording, and recording in another meeting saves the first', async () => {
  const { meeting, otherMeeting, controller, speak, saved } = await setUp();
  await Promise.all([controller.start(meeting.id, titleOf), controller.start(meeting.id, titleOf)]);
  await speak('ab');
  await controller.start(otherMeeting.id, titleOf);
  await controller.stop(meeting.id);
  await controller.recover();
  await speak('cd');
  await controller.stop();

  expect(await saved()).toEqual(['Recording 1: ab']);
  expect(await saved(otherMeeting)).toEqual(['Recording 1: cd']);
});

test.each([
  ['joining the parts', ({ recorder }) => vi.spyOn(recorder, 'joinParts')],
  ['storing the file', ({ library }) => vi.spyOn(library.files, 'adopt')],
  ['writing the record', ({ library }) => vi.spyOn(library, 'write')],
  ['removing the parts', ({ library }) => vi.spyOn(library.files, 'remove')],
])('after a failure in %s, the next start ends with one whole recording', async (_, spyOnStep) => {
  const context = await setUp();
  const { library, meeting, controller, notices, speak, saved } = context;
  await controller.start(meeting.id, titleOf);
  await speak('abc');
  spyOnStep(context).mockRejectedValueOnce(new Error('ENOSPC'));
  await controller.stop();
  expect(notices).toEqual(['notSaved']);

  await launch(library).controller.recover();
  expect(await saved()).toEqual(['Recording 1: abc']);
  expect(await library.files.list()).toHaveLength(1);
});

test('a part that cannot be written ends the recording, and keeps what came before', async () => {
  const { library, meeting, controller, notices, speak, saved } = await setUp();
  await controller.start(meeting.id, titleOf);
  await speak('ab');
  vi.spyOn(library.files, 'adopt').mockRejectedValueOnce(new Error('ENOSPC'));
  await speak('c');

  await vi.waitFor(() => expect(notices).toEqual(['saved', 'failed']));
  expect(await saved()).toEqual(['Recording 1: ab']);
});

test('a refused start, and a stop before any audio, leave nothing', async () => {
  const { library, meeting, controller, recorder, notices, saved } = await setUp();
  vi.spyOn(recorder, 'startCapture').mockRejectedValueOnce(new Error('denied'));
  await expect(controller.start(meeting.id, titleOf)).rejects.toThrow('denied');
  await controller.start(meeting.id, titleOf);
  await controller.stop();

  expect(notices).toEqual(['empty']);
  expect(await saved()).toEqual([]);
  expect(await library.read(listRecordingDrafts)).toEqual([]);
});
