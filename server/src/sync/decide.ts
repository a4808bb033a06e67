import { createHash, randomUUID } from 'node:crypto';
import { MEGABYTE, NOTE_MAX_BYTES } from '@class-notes/shared/limits';
import { bareHtmlOf, parseBlocks, plainTextOf } from '@class-notes/shared/notes/blocks';
import { covers, joinClocks, WRITER_ID_CHARS } from '@class-notes/shared/notes/clock';
import { mergeNotes } from '@class-notes/shared/notes/merge';
import { exceedsNoteLimit, noteIdFor } from '@class-notes/shared/notes/note';
import type { Entity, Meeting, Note, RecordOf } from '@class-notes/shared/records';
import type { PushResult, RecordChange } from '@class-notes/shared/sync';
import { Refusal } from '../refusal';
import type { Batch } from './batch';

export interface Decision {
  status: PushResult['status'];
  /** What to store, if anything. */
  next?: RecordOf<Entity>;
}

/**
 * A client that keeps no clock cannot say what it has seen, so each of its pushes is a new writer that
 * has seen nothing. The writer is named after the push, which makes a retry harmless.
 */
function withClock(note: Note): Note {
  if (!covers({}, note.clock)) return note;
  const digest = createHash('sha256').update(note.updatedAt).update(note.contentHtml).digest('base64url');
  // Stamps that it copied from a pull would vouch for text that it has changed since.
  const blocks = parseBlocks(note.contentHtml);
  const contentHtml = blocks.some(({ stamp }) => stamp) ? bareHtmlOf(blocks) : note.contentHtml;
  return { ...note, contentHtml, clock: { [digest.slice(0, WRITER_ID_CHARS)]: 1 } };
}

function decideNote(stored: Note | undefined, sent: Note): Decision {
  if (exceedsNoteLimit(sent.contentHtml)) {
    throw new Refusal('too-large', `A note can be at most ${NOTE_MAX_BYTES / MEGABYTE} MB.`);
  }
  const clocked = withClock(sent);
  if (stored && covers(stored.clock, clocked.clock)) return { status: 'superseded' };

  const version = (stored?.version ?? 0) + 1;
  const incoming = { ...clocked, version, plainText: plainTextOf(clocked.contentHtml) };
  if (!stored || covers(incoming.clock, stored.clock)) return { status: 'stored', next: incoming };
  const merged = mergeNotes(stored, incoming, randomUUID());
  if (exceedsNoteLimit(merged.contentHtml)) return { status: 'tooLarge' };
  return { status: 'merged', next: { ...merged, version } };
}

function latestWins(stored: RecordOf<Entity> | undefined, sent: RecordOf<Entity>): Decision {
  return !stored || sent.updatedAt > stored.updatedAt
    ? { status: 'stored', next: sent }
    : { status: 'superseded' };
}

async function decideMeeting(batch: Batch, sent: Meeting): Promise<Decision> {
  const stored = await batch.get('Meeting', sent.id);
  if (!sent.deleted) return latestWins(stored, { ...sent, seenNoteClock: null });

  // A client that keeps no clock is taken to have seen the stored note.
  const seen = sent.seenNoteClock ?? (await batch.get('Note', noteIdFor(sent.id)))?.clock ?? {};
  // When two devices delete a meeting, text that either of them saw is meant to go.
  const seenBefore = stored?.seenNoteClock ?? {};
  const seenNoteClock = joinClocks(seenBefore, seen);
  const decision = latestWins(stored, { ...sent, seenNoteClock });
  const addsToStored = !decision.next && stored?.deleted && !covers(seenBefore, seen);
  return addsToStored ? { ...decision, next: { ...stored, seenNoteClock } } : decision;
}

export async function decide(batch: Batch, { entity, record }: RecordChange): Promise<Decision> {
  if (entity === 'Meeting') return decideMeeting(batch, record);
  if (entity === 'Note') return decideNote(await batch.get(entity, record.id), record);
  return latestWins(await batch.get(entity, record.id), record);
}
