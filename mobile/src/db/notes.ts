import { MEGABYTE, NOTE_MAX_BYTES } from '@class-notes/shared/limits';
import {
  attachmentsOf,
  bareHtmlOf,
  parseBlocks,
  stampedHtmlOf,
  textOf,
  withoutCards,
  type Block,
} from '@class-notes/shared/notes/blocks';
import { covers, savesBy, WRITER_ID_CHARS } from '@class-notes/shared/notes/clock';
import { exceedsNoteLimit, noteIdFor } from '@class-notes/shared/notes/note';
import { stampChanges } from '@class-notes/shared/notes/stamping';
import type { Note, NoteClock } from '@class-notes/shared/records';
import type { Environment, Library, Transaction } from './library';
import { currentPlace, followMoves, type NotePlace } from './noteMoves';
import { findNoteHead, writeSave, type NoteSave } from './noteSaves';
import { commitEdit, requireRecord } from './records';
import { Refusal } from './refusal';
import type { Sql } from './sql';
import { findRecord } from './tables';

/** What an editor holds. Its HTML has no stamps. */
export type NoteContent = Pick<Note, 'contentHtml' | 'blockTimestamps'>;

/** The stored note at one moment. */
export interface NoteSnapshot extends NoteContent {
  place: NotePlace;
  clock: NoteClock;
  blocks: Block[];
}

export type DraftNotice = { kind: 'changed' } | { kind: 'moved'; meetingId: string };

/** One opening of the editor. It remembers what the editor has seen, so that a save never drops the rest. */
export interface NoteDraft {
  readonly loaded: NoteSnapshot;
  /** Merges with whatever arrived meanwhile. Saving what was loaded is no edit. */
  save(content: NoteContent): Promise<void>;
  /** The synchronous half of `save`, for `commitSave`. Null while nothing has changed. */
  prepare(content: NoteContent): NoteSave | null;
  /** Reads the stored note, and changes nothing. */
  peek(): Promise<NoteSnapshot>;
  /** Call it once the editor shows this snapshot in place of its own, fully saved, text. */
  adopt(snapshot: NoteSnapshot): void;
  /** Calls back, now and after each change, while the stored note has more than the editor, or has moved. */
  watch(listener: (notice: DraftNotice) => void): () => void;
}

export const findNote = (sql: Sql, meetingId: string): Promise<Note | null> =>
  findRecord(sql, 'Note', noteIdFor(meetingId));

async function readSnapshot(sql: Sql, meetingId: string): Promise<NoteSnapshot> {
  const note = await findNote(sql, meetingId);
  const blocks = parseBlocks(note?.contentHtml ?? '');
  return {
    place: await currentPlace(sql, meetingId),
    clock: note?.clock ?? {},
    blocks,
    contentHtml: bareHtmlOf(blocks),
    blockTimestamps: note?.blockTimestamps ?? {},
  };
}

const newWriter = (environment: Environment): string => environment.newId().slice(-WRITER_ID_CHARS);

/** The state and the save that follow from `writer` changing `base` to `content`. */
function advance(base: NoteSnapshot, content: NoteContent, writer: string): [NoteSnapshot, NoteSave] {
  const { blockTimestamps } = content;
  const counter = savesBy(base.clock, writer) + 1;
  const blocks = stampChanges(base.blocks, content.contentHtml, { writer, counter });
  const contentHtml = stampedHtmlOf(blocks);
  if (exceedsNoteLimit(contentHtml)) throw new Refusal('noteTooLarge', { limit: NOTE_MAX_BYTES / MEGABYTE });
  const clock = { ...base.clock, [writer]: counter };
  const shownIds = attachmentsOf(blocks);
  const removedIds = attachmentsOf(base.blocks).filter((id) => !shownIds.includes(id));
  const { place } = base;
  return [
    { contentHtml: content.contentHtml, blockTimestamps: { ...blockTimestamps }, place, clock, blocks },
    { contentHtml, blockTimestamps, place, clock, plainText: textOf(blocks), shownIds, removedIds },
  ];
}

const isSameContent = (one: NoteContent, other: NoteContent): boolean =>
  one.contentHtml === other.contentHtml &&
  JSON.stringify(one.blockTimestamps) === JSON.stringify(other.blockTimestamps);

export const commitSave = (library: Library, save: NoteSave): Promise<void> =>
  library.write((tx) => writeSave(tx, save));

export async function openNoteDraft(library: Library, meetingId: string): Promise<NoteDraft> {
  const loaded = await library.read((sql) => readSnapshot(sql, meetingId));
  let writer = newWriter(library);
  let seen = loaded;
  let unwritten: NoteSave | null = null;

  function prepare(content: NoteContent): NoteSave | null {
    if (isSameContent(seen, content)) return unwritten;
    const [next, save] = advance(seen, content, writer);
    seen = next;
    unwritten = { ...save, removedIds: [...(unwritten?.removedIds ?? []), ...save.removedIds] };
    return unwritten;
  }

  async function findNotice(sql: Sql): Promise<DraftNotice | null> {
    const place = await followMoves(sql, seen.place);
    if (place.meetingId !== seen.place.meetingId) return { kind: 'moved', meetingId: place.meetingId };
    const head = await findNoteHead(sql, place.meetingId);
    return head && !covers(seen.clock, head.clock) ? { kind: 'changed' } : null;
  }

  return {
    loaded,
    prepare,
    async save(content) {
      const save = prepare(content);
      if (!save) return;
      await commitSave(library, save);
      if (unwritten === save) unwritten = null;
    },
    peek: () =>
      library.read(async (sql) => readSnapshot(sql, (await followMoves(sql, seen.place)).meetingId)),
    adopt(snapshot) {
      // A snapshot from before this writer's last save would make it count the same save twice.
      if (savesBy(snapshot.clock, writer) < savesBy(seen.clock, writer)) writer = newWriter(library);
      seen = snapshot;
    },
    watch(listener) {
      let watching = true;
      const check = (): void =>
        void library.read(findNotice).then(
          (notice) => watching && notice && listener(notice),
          () => undefined,
        );
      const unsubscribe = library.subscribe((changes) => {
        if (changes.some(({ topic }) => topic === 'Note')) check();
      });
      check();
      return () => {
        watching = false;
        unsubscribe();
      };
    },
  };
}

/** An edit made outside the editor, which an open editor takes like a change from another device. */
async function rewriteNote(
  tx: Transaction,
  meetingId: string,
  rewrite: (blocks: Block[]) => string,
): Promise<void> {
  const base = await readSnapshot(tx, meetingId);
  const content = { contentHtml: rewrite(base.blocks), blockTimestamps: base.blockTimestamps };
  if (!isSameContent(base, content)) await writeSave(tx, advance(base, content, newWriter(tx))[1]);
}

/** `blocksHtml` is whole blocks, with any text in them already escaped. */
export function appendToNote(library: Library, meetingId: string, blocksHtml: string): Promise<void> {
  return library.write((tx) => rewriteNote(tx, meetingId, (blocks) => bareHtmlOf(blocks) + blocksHtml));
}

/** Removing an attachment takes its card out of the note. One that is put back is shown below the note. */
export function setAttachmentDeleted(library: Library, id: string, deleted: boolean): Promise<void> {
  return library.write(async (tx) => {
    const attachment = await requireRecord(tx, 'Attachment', id);
    await commitEdit(tx, 'Attachment', { ...attachment, deleted, deletedWithMeeting: false });
    if (!deleted) return;
    await rewriteNote(tx, attachment.meetingId, (blocks) =>
      bareHtmlOf(withoutCards(blocks, (shownId) => shownId === id)),
    );
  });
}
