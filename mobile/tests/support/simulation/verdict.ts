import { isDeepStrictEqual } from 'node:util';
import { attachmentIdsIn, plainTextOf } from '@class-notes/shared/notes/blocks';
import { ENTITIES } from '@class-notes/shared/records';
import { selectRecords } from '../../../src/db/tables';
import { wordsIn } from './edits';

async function readAll({ library }) {
  const state = {};
  for (const entity of ENTITIES)
    state[entity] = await library.read((sql) => selectRecords(sql, entity, '1 ORDER BY id'));
  return state;
}

async function readFile(device, id) {
  device.setOnline(true);
  return device.engine.fetchFile(id).then(
    async () => (await device.library.files.open(id)).text(),
    (error) => error.message,
  );
}

/** Everything that breaks a promise of sync. `newcomer` is a device that knows only what the server holds. */
export async function findFaults(devices, newcomer, ledger, isSequential: boolean): Promise<string[]> {
  const faults: string[] = [];
  const state = await readAll(newcomer);
  for (const device of devices) {
    const own = await readAll(device);
    const differing = ENTITIES.filter((entity) => !isDeepStrictEqual(own[entity], state[entity]));
    if (differing.length > 0) faults.push(`diverged: ${differing} on ${device.name}`);
  }

  const { Subject, Meeting, Note, Attachment, Recording, TodoItem } = state;
  const files = [...Attachment, ...Recording];
  const live = new Map(
    [...Subject, ...Meeting, ...files, ...TodoItem]
      .filter(({ deleted }) => !deleted)
      .map((one) => [one.id, one]),
  );
  for (const { id, subjectId, meetingId } of live.values()) {
    const parentId = subjectId ?? meetingId;
    if (parentId && !live.has(parentId)) faults.push(`orphan: ${id}`);
  }
  const names = Subject.filter(({ deleted }) => !deleted).map(({ name }) => name);
  if (new Set(names).size < names.length) faults.push(`same name: ${names}`);

  const notes = Note.filter(({ meetingId }) => live.has(meetingId));
  const kept = new Set(notes.flatMap(({ contentHtml }) => wordsIn(plainTextOf(contentHtml))));
  for (const word of ledger.words) if (!kept.has(word)) faults.push(`lost text: ${word}`);
  for (const id of ledger.todos) if (!live.has(id)) faults.push(`lost to-do: ${id}`);
  for (const { contentHtml, meetingId } of notes) {
    for (const id of attachmentIdsIn(contentHtml))
      if (live.get(id)?.meetingId !== meetingId) faults.push(`dead card: ${id} in ${meetingId}`);
  }

  for (const [id, bytes] of ledger.files) {
    const file = files.find((one) => one.id === id);
    const mayBeGone = ledger.removedFiles.has(id) || (ledger.givenUp.has(id) && !live.has(file?.meetingId));
    if (live.has(id) ? (await readFile(newcomer, id)) !== bytes : !mayBeGone) faults.push(`lost file: ${id}`);
  }

  if (isSequential) {
    const hasCopy = Note.some(({ contentHtml }) => contentHtml.includes('conflicted-copy'));
    if (hasCopy || Meeting.some(({ title }) => title.includes('Conflicted'))) faults.push('needless copy');
    for (const id of [...ledger.givenUp, ...ledger.removedFiles])
      if (live.has(id)) faults.push(`came back: ${id}`);
  }
  return faults;
}
