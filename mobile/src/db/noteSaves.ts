import { attachmentIdsIn } from '@class-notes/shared/notes/blocks';
import { covers } from '@class-notes/shared/notes/clock';
import { mergeNotes } from '@class-notes/shared/notes/merge';
import { exceedsNoteLimit, noteIdFor } from '@class-notes/shared/notes/note';
import type { Note } from '@class-notes/shared/records';
import { nextEditTime } from '@class-notes/shared/sync';
import type { Transaction } from './library';
import { followMoves, moveNoteAside, rehomeNote, type NotePlace } from './noteMoves';
import { commitEdit, requireRecord } from './records';
import type { Sql } from './sql';
import { selectRecords, selectRows } from './tables';

/** One save of a draft. It survives JSON, and writing it twice changes nothing. */
export interface NoteSave extends Pick<Note, 'contentHtml' | 'plainText' | 'blockTimestamps' | 'clock'> {
  place: NotePlace;
  shownIds: string[];
  /** The attachments whose cards or images the user has deleted. */
  removedIds: string[];
}

type NoteHead = Pick<Note, 'clock' | 'version' | 'updatedAt'>;

/** Reads none of the note's text. */
export async function findNoteHead(sql: Sql, meetingId: string): Promise<NoteHead | null> {
  const statement = 'SELECT clock, version, updatedAt FROM notes WHERE meetingId = ?';
  const [head] = await selectRows<NoteHead>(sql, statement, [meetingId]);
  return head ?? null;
}

/**
 * Makes this device's pending text later than a merge that it was typed after. On a clock that is
 * behind it would lose again, and each of its drafts would become a Conflicted copy of its own.
 */
export function outrankNote(sql: Sql, { id, updatedAt }: Note): Promise<void> {
  const later = nextEditTime(0, updatedAt);
  return sql.run('UPDATE notes SET updatedAt = ? WHERE id = ? AND updatedAt < ?', [later, id, later]);
}

/** Deleting a card removes its attachment, and undo brings it back. */
async function alignAttachments(
  tx: Transaction,
  meetingId: string,
  shownIds: string[],
  removedIds: string[],
): Promise<void> {
  if (shownIds.length + removedIds.length === 0) return;
  const [shown, removed] = [new Set(shownIds), new Set(removedIds)];
  const candidates = 'meetingId = ? AND deletedWithMeeting IS NOT 1';
  for (const attachment of await selectRecords(tx, 'Attachment', candidates, [meetingId])) {
    const deleted = !shown.has(attachment.id) && (attachment.deleted || removed.has(attachment.id));
    if (deleted !== attachment.deleted) await commitEdit(tx, 'Attachment', { ...attachment, deleted });
  }
}

export async function writeSave(tx: Transaction, save: NoteSave): Promise<void> {
  const { place, shownIds, removedIds, ...content } = save;
  const { meetingId } = await followMoves(tx, place);
  const head = await findNoteHead(tx, meetingId);
  if (head && covers(head.clock, save.clock)) return;

  let note: Note = {
    ...content,
    id: noteIdFor(place.meetingId),
    userId: tx.userId,
    meetingId: place.meetingId,
    version: head?.version ?? 0,
    updatedAt: nextEditTime(tx.now(), head?.updatedAt),
  };
  if (meetingId !== place.meetingId) note = await rehomeNote(tx, note, meetingId);
  if (!head || covers(save.clock, head.clock)) {
    await commitEdit(tx, 'Note', note);
    return alignAttachments(tx, meetingId, shownIds, removedIds);
  }

  const stored = await requireRecord(tx, 'Note', note.id);
  const merged = mergeNotes(stored, note, tx.newId());
  if (exceedsNoteLimit(merged.contentHtml)) return void (await moveNoteAside(tx, note, stored));
  await commitEdit(tx, 'Note', merged);
  await alignAttachments(tx, meetingId, attachmentIdsIn(merged.contentHtml), removedIds);
}
