import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { appendToNote, findNote, openNoteDraft } from '../../src/db/notes';
import { createNoteWriter } from '../../src/editor/noteWriter';
import { addMeeting, addSubject, openTestLibrary } from '../support/testLibrary';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const paragraph = (id, text) => `<p data-block-id="${id}">${text}</p>`;

/** A writer on a real note, whose page is played by the test. */
async function openWriter(currentMark = () => null) {
  const library = await openTestLibrary();
  const { id } = await addMeeting(library, (await addSubject(library)).id);
  await appendToNote(library, id, paragraph('a', 'Start'));
  const draft = await openNoteDraft(library, id);
  const [sent, states] = [[], []];
  const writer = createNoteWriter({
    draft,
    currentMark,
    send: (command) => sent.push(command),
    onSaveState: (state) => states.push(state),
  });
  draft.watch(() => writer.showStoredNote());
  const show = (blocks, typedBlockId = null) =>
    writer.hear({
      type: 'changed',
      splice: { keptAtStart: 0, keptAtEnd: 0, blocks },
      typedBlockId,
      cardsChanged: false,
    });
  const stored = () => library.read((sql) => findNote(sql, id));
  writer.hear({ type: 'started' });
  writer.hear({ type: 'loaded' });
  return {
    library,
    writer,
    states,
    show,
    stored,
    type: (text) => show([paragraph('a', text)], 'a'),
    lastSent: (type) => sent.findLast((command) => command.type === type),
    addRemotely: (text) => appendToNote(library, id, paragraph('remote', text)),
    textAfter: (durationMs) =>
      vi.advanceTimersByTimeAsync(durationMs).then(async () => (await stored()).plainText),
  };
}

test('it saves 1.5 s after the last keystroke, and every 5 s of unbroken typing', async () => {
  const { type, textAfter } = await openWriter();
  type('Paused');
  expect([await textAfter(1499), await textAfter(1)]).toEqual(['Start', 'Paused']);

  const texts = [];
  for (let second = 1; second <= 10; second++) {
    type(`Second ${second}`);
    texts.push(await textAfter(1000));
  }
  expect([...new Set(texts)]).toEqual(['Paused', 'Second 5', 'Second 10']);
});

test('a page that restarts empty saves nothing, and is given the unsaved text', async () => {
  const { writer, type, lastSent, textAfter, stored } = await openWriter();
  const before = await stored();
  writer.hear({ type: 'started' });
  await writer.save();
  await textAfter(10_000);
  expect(await stored()).toEqual(before);

  writer.hear({ type: 'loaded' });
  type('Unsaved');
  writer.hear({ type: 'started' });
  expect(lastSent('load').html).toBe(paragraph('a', 'Unsaved'));
});

test('a failed save is reported, and tried again by itself', async () => {
  const { library, type, states, textAfter } = await openWriter();
  vi.spyOn(library, 'write').mockRejectedValueOnce(new Error('database or disk is full'));
  type('Kept');
  expect(await textAfter(1500)).toBe('Start');
  expect(states.at(-1)).toEqual({ isUnsaved: true, failure: expect.any(Error) });
  expect(await textAfter(5000)).toBe('Kept');
  expect(states.at(-1)).toEqual({ isUnsaved: false, failure: undefined });
});

test('a keystroke that crosses a remote change on the bridge loses neither', async () => {
  const { writer, type, lastSent, addRemotely, textAfter } = await openWriter();
  await addRemotely('Remote');
  await textAfter(0);
  expect(lastSent('refresh')).toMatchObject({ changesHeard: 0 });
  type('Start typed');
  writer.hear({ type: 'refreshed', applied: false });

  expect((await textAfter(1500)).split('\n').sort()).toEqual(['Remote', 'Start typed']);
  expect(lastSent('refresh')).toMatchObject({
    changesHeard: 1,
    html: expect.stringContaining('Start typed'),
  });
});

test('a block keeps the audio offset of its first keystroke, also through delete and undo', async () => {
  const recordingId = crypto.randomUUID();
  let offsetMs = 0;
  const { writer, type, show, stored } = await openWriter(() => ({
    recordingId,
    offsetMs: (offsetMs += 1000),
  }));
  const savedMarks = () => writer.save().then(async () => (await stored()).blockTimestamps);
  type('S');
  type('Sp');
  show([paragraph('b', '')]);
  expect(await savedMarks()).toEqual({});
  show([paragraph('a', 'Sp')]);
  expect(await savedMarks()).toEqual({ a: { recordingId, offsetMs: 1000 } });
});

test('a save that fails as the note closes is tried again', async () => {
  const { library, writer, type, textAfter } = await openWriter();
  const setReadOnly = (isOn) => library.read((sql) => sql.script(`PRAGMA query_only = ${isOn}`));
  type('Last words');
  await setReadOnly(true);
  await expect(writer.close()).rejects.toThrow();
  expect(await textAfter(5000)).toBe('Start');
  await setReadOnly(false);
  expect(await textAfter(5000)).toBe('Last words');
});
