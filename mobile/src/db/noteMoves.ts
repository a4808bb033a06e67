import { MEETING_TITLE_MAX_CHARS } from '@class-notes/shared/limits';
import { attachmentIdsIn, parseBlocks, stampedHtmlOf, withoutCards } from '@class-notes/shared/notes/blocks';
import { CONFLICTED_COPY_LABEL } from '@class-notes/shared/notes/merge';
import { noteIdFor } from '@class-notes/shared/notes/note';
import type { Meeting, Note } from '@class-notes/shared/records';
import { withEnding } from '@class-notes/shared/titles';
import type { Transaction } from './library';
import { commitEdit, freshFields, requireRecord } from './records';
import { firstRow, type Sql } from './sql';
import { selectRecords } from './tables';

/** A note's meeting, as of the move numbered `lastMove`. */
export interface NotePlace {
  meetingId: string;
  lastMove: number;
}

export async function currentPlace(sql: Sql, meetingId: string): Promise<NotePlace> {
  const row = await firstRow<{ id: number | null }>(sql, 'SELECT max(id) AS id FROM note_moves');
  return { meetingId, lastMove: row?.id ?? 0 };
}

/** Where the text that was at `place` is now. */
export async function followMoves(sql: Sql, place: NotePlace): Promise<NotePlace> {
  const next = await firstRow<NotePlace>(
    sql,
    'SELECT toMeetingId AS meetingId, id AS lastMove FROM note_moves WHERE fromMeetingId = ? AND id > ? ORDER BY id',
    [place.meetingId, place.lastMove],
  );
  return next ? followMoves(sql, next) : place;
}

/** The note as another meeting's, without the cards and images whose files stayed behind. */
export async function rehomeNote(sql: Sql, note: Note, meetingId: string): Promise<Note> {
  const moved = await selectRecords(sql, 'Attachment', 'meetingId = ?', [meetingId]);
  const movedIds = new Set(moved.map(({ id }) => id));
  const blocks = withoutCards(parseBlocks(note.contentHtml), (id) => !movedIds.has(id));
  return { ...note, id: noteIdFor(meetingId), meetingId, version: 0, contentHtml: stampedHtmlOf(blocks) };
}

const filesUsedBy = (note: Note): Set<string> =>
  new Set([
    ...attachmentIdsIn(note.contentHtml),
    ...Object.values(note.blockTimestamps).map(({ recordingId }) => recordingId),
  ]);

/**
 * Puts `own`, which is too large to merge with `staying`, in a new meeting. The files that only `own`
 * uses go with it.
 */
export async function moveNoteAside(tx: Transaction, own: Note, staying: Note): Promise<Meeting> {
  const original = await requireRecord(tx, 'Meeting', own.meetingId);
  const title = withEnding(original.title, ` (${CONFLICTED_COPY_LABEL})`, MEETING_TITLE_MAX_CHARS);
  const meeting = await commitEdit(tx, 'Meeting', {
    ...original,
    ...freshFields(tx),
    title,
    seenNoteClock: null,
  });
  const [ownFiles, stayingFiles] = [filesUsedBy(own), filesUsedBy(staying)];
  for (const entity of ['Attachment', 'Recording'] as const) {
    for (const file of await selectRecords(tx, entity, 'meetingId = ?', [original.id])) {
      if (!ownFiles.has(file.id) || stayingFiles.has(file.id)) continue;
      const deleted = entity === 'Recording' && file.deleted && !file.deletedWithMeeting;
      await commitEdit(tx, entity, { ...file, meetingId: meeting.id, deleted, deletedWithMeeting: false });
    }
  }
  await commitEdit(tx, 'Note', await rehomeNote(tx, own, meeting.id));
  await tx.run('INSERT INTO note_moves (fromMeetingId, toMeetingId) VALUES (?, ?)', [
    original.id,
    meeting.id,
  ]);
  return meeting;
}
