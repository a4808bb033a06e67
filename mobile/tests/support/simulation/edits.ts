import { bareHtmlOf, parseBlocks } from '@class-notes/shared/notes/blocks';
import { addAttachment, renameAttachment } from '../../../src/db/attachments';
import { deleteMeeting, deleteSubject } from '../../../src/db/deletion';
import { editMeeting } from '../../../src/db/meetings';
import { findNote, openNoteDraft } from '../../../src/db/notes';
import { createRecordingDraft, finishRecordingDraft, storePart } from '../../../src/db/recordingDrafts';
import { findLive } from '../../../src/db/records';
import { Refusal } from '../../../src/db/refusal';
import { selectRecords } from '../../../src/db/tables';
import { createTodo } from '../../../src/db/todos';
import { addMeeting, addSubject } from '../testLibrary';

export const wordsIn = (text: string): string[] => text.match(/\bw\d+\b/g) ?? [];

const BLOCK_SHAPES = [
  (id, word) => `<p data-block-id="${id}">${word}</p>`,
  (id, word) => `<h2 data-block-id="${id}"><strong>${word}</strong> &amp; <mark>é 分裂</mark></h2>`,
  (id, word) => `<ul data-block-id="${id}"><li><p data-block-id="${id}i">${word}</p></li></ul>`,
  (id, word) =>
    `<ul data-type="taskList" data-block-id="${id}"><li data-checked="false"><label><input type="checkbox"></label><div><p data-block-id="${id}i">${word}<br>a &lt; b</p></div></li></ul>`,
];
/** Two of these pass the size limit. The bulk is an attribute, which costs no indexing. */
const bulkyBlock = (id, word) =>
  `<p data-block-id="${id}" title="${word.repeat(600_000 / word.length)}">${word}</p>`;

const listLive = ({ library }, entity, parentColumn?, parentId?) =>
  library.read((sql) =>
    parentColumn
      ? selectRecords(sql, entity, `deleted = 0 AND ${parentColumn} = ? ORDER BY id`, [parentId])
      : selectRecords(sql, entity, 'deleted = 0 ORDER BY rowid'),
  );
const pickLive = async (device, entity) => device.random.pick(await listLive(device, entity));

async function openEditor(device) {
  const meeting = await pickLive(device, 'Meeting');
  const draft = meeting && (await openNoteDraft(device.library, meeting.id));
  device.editor = draft ? { draft, shown: draft.loaded } : null;
}

export async function reloadEditor(device) {
  const { editor } = device;
  if (!editor) return;
  editor.shown = await editor.draft.peek();
  editor.draft.adopt(editor.shown);
  const meeting = await device.library.read((sql) => findLive(sql, 'Meeting', editor.shown.place.meetingId));
  if (!meeting) device.editor = null;
}

/** Changes the blocks in the open editor and saves. False if nothing was saved. */
async function inEditor(device, change) {
  if (!device.editor) await openEditor(device);
  const { editor } = device;
  if (!editor) return false;
  const blocks = parseBlocks(editor.shown.contentHtml);
  const blockTimestamps = { ...editor.shown.blockTimestamps };
  await change(blocks, editor.shown.place.meetingId, blockTimestamps);
  const content = { contentHtml: bareHtmlOf(blocks), blockTimestamps };
  try {
    await editor.draft.save(content);
  } catch (error) {
    if (error instanceof Refusal && error.code === 'noteTooLarge') return false;
    throw error;
  }
  editor.shown = { ...editor.shown, ...content };
  return true;
}

const insert = ({ random }, blocks, html) => blocks.splice(random.below(blocks.length + 1), 0, { html });

async function typeWord(device, ledger, place) {
  const word = ledger.nextWord();
  if (await inEditor(device, (...editing) => place(word, ...editing))) ledger.words.add(word);
}

/** The user has seen what this device holds of the meeting, and means it to go. */
async function giveUpMeeting(device, ledger, id) {
  device.editor = null;
  const note = await device.library.read((sql) => findNote(sql, id));
  for (const word of wordsIn(note?.plainText ?? '')) ledger.words.delete(word);
  for (const entity of ['Attachment', 'Recording']) {
    for (const file of await listLive(device, entity, 'meetingId', id)) ledger.givenUp.add(file.id);
  }
  ledger.givenUp.add(id);
}

/** What a user can do on a device, with how often. The ledger lists what must survive. */
export const EDITS = {
  openEditor: [4, openEditor],
  reloadEditor: [4, reloadEditor],
  addBlock: [
    14,
    (device, ledger) =>
      typeWord(device, ledger, (word, blocks) => {
        const shape = device.random.chance(ledger.bulkyShare) ? bulkyBlock : device.random.pick(BLOCK_SHAPES);
        insert(device, blocks, shape(`b${word}`, word));
      }),
  ],
  extendBlock: [
    10,
    (device, ledger) =>
      typeWord(device, ledger, (word, blocks) => {
        const block = device.random.pick(blocks.filter(({ text }) => text));
        if (block) block.html = block.html.replace(/<\/(p|h2)>/, ` ${word}$&`);
        else insert(device, blocks, BLOCK_SHAPES[0](`b${word}`, word));
      }),
  ],
  deleteBlock: [
    5,
    (device, ledger) =>
      inEditor(device, (blocks) => {
        const block = device.random.pick(blocks.filter(({ blank }) => !blank));
        if (!block) return;
        for (const word of wordsIn(block.text)) ledger.words.delete(word);
        for (const id of block.attachmentIds) ledger.removedFiles.add(id);
        blocks.splice(blocks.indexOf(block), 1);
      }),
  ],
  attach: [
    4,
    (device, ledger) =>
      inEditor(device, async (blocks, meetingId) => {
        const bytes = ledger.nextWord();
        const photo = {
          meetingId,
          kind: 'image',
          fileName: 'photo.jpg',
          mimeType: 'image/jpeg',
          sizeBytes: bytes.length,
        };
        const { id } = await addAttachment(device.library, photo, new Blob([bytes]));
        ledger.files.set(id, bytes);
        insert(device, blocks, `<img data-block-id="b${bytes}" data-attachment-id="${id}">`);
      }),
  ],
  record: [
    1,
    (device, ledger) =>
      typeWord(device, ledger, async (word, blocks, meetingId, marks) => {
        const { id } = await createRecordingDraft(device.library, meetingId, String);
        await storePart(device.library, id, 0, new Blob([word]));
        await finishRecordingDraft(device.library, id, {
          joinParts: async ([source]) => ({ source, durationMs: 1 }),
        });
        ledger.files.set(id, word);
        insert(device, blocks, BLOCK_SHAPES[0](`b${word}`, word));
        marks[`b${word}`] = { recordingId: id, offsetMs: 1 };
      }),
  ],
  rename: [
    2,
    async (device, ledger) => {
      const [meeting, attachment] = [await pickLive(device, 'Meeting'), await pickLive(device, 'Attachment')];
      if (attachment && device.random.chance(0.5))
        await renameAttachment(device.library, attachment.id, ledger.nextWord());
      else if (meeting)
        await editMeeting(device.library, meeting.id, { ...meeting, title: ledger.nextWord() });
    },
  ],
  addMeeting: [
    2,
    async (device) => {
      const subjects = await listLive(device, 'Subject');
      const name = ['Biology', 'Physics'].find((free) => subjects.every((subject) => subject.name !== free));
      const isNew = name && (subjects.length === 0 || device.random.chance(0.4));
      const subject = isNew ? await addSubject(device.library, name) : device.random.pick(subjects);
      await addMeeting(device.library, subject.id);
    },
  ],
  addTodo: [
    1,
    async (device, ledger) => {
      const meeting = await pickLive(device, 'Meeting');
      const input = { title: 'Read', kind: 'todo', meetingId: meeting?.id };
      if (meeting) ledger.todos.add((await createTodo(device.library, meeting.subjectId, input)).id);
    },
  ],
  deleteMeeting: [
    1,
    async (device, ledger) => {
      const meeting = await pickLive(device, 'Meeting');
      if (!meeting) return;
      await giveUpMeeting(device, ledger, meeting.id);
      await deleteMeeting(device.library, meeting.id);
    },
  ],
  deleteSubject: [
    1,
    async (device, ledger) => {
      const subject = device.random.chance(0.5) && (await pickLive(device, 'Subject'));
      if (!subject) return;
      for (const { id } of await listLive(device, 'Meeting', 'subjectId', subject.id))
        await giveUpMeeting(device, ledger, id);
      for (const { id } of await listLive(device, 'TodoItem', 'subjectId', subject.id))
        ledger.todos.delete(id);
      await deleteSubject(device.library, subject.id);
    },
  ],
};
