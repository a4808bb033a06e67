import { MEGABYTE } from '@class-notes/shared/limits';
import { RECORD_SCHEMAS, type Note } from '@class-notes/shared/records';
import type { PushOp, PushReply, PushResult, RecordChange } from '@class-notes/shared/sync';
import { ApiError, errorOfReply, isRefusal } from '../api/apiError';
import { continuesHistory, readCursor, writeCursor } from '../db/cursor';
import type { Transaction } from '../db/library';
import { moveNoteAside } from '../db/noteMoves';
import { outrankNote } from '../db/noteSaves';
import { clearOp, findOpId, listDueOps, noteOpAttempts, type QueuedOp } from '../db/opQueue';
import { requireRecord } from '../db/records';
import type { Sql } from '../db/sql';
import { findRecord } from '../db/tables';
import type { SyncContext } from './context';
import { takeRecord } from './incoming';
import type { SyncNotice } from './types';

const BATCH_MAX_OPS = 100;
/** Each note can come back a megabyte long, however short it went. */
const BATCH_MAX_NOTES = 25;
const BATCH_FULL_CHARS = MEGABYTE;
const SERVER_DISK_FULL = 507;

/** `ahead`: the server has changes that the replies did not hold. `restarted`: see `continuesHistory`. */
export type PushOutcome = 'nothingToSend' | 'level' | 'ahead' | 'restarted';

interface Outgoing {
  queued: QueuedOp;
  sent: PushOp;
}

/** Reads records from `queue[from]` on. Null if one was edited since, which can change the order. */
async function readBatch(sql: Sql, queue: QueuedOp[], from: number): Promise<Outgoing[] | null> {
  const batch: Outgoing[] = [];
  let [notes, chars] = [0, 0];
  for (const queued of queue.slice(from, from + BATCH_MAX_OPS)) {
    if (notes === BATCH_MAX_NOTES || chars >= BATCH_FULL_CHARS) break;
    const { id, entity, recordId, op } = queued;
    const currentId = await findOpId(sql, entity, recordId);
    const record = await requireRecord(sql, entity, recordId);
    if (currentId !== id && entity !== 'Note') return null;
    if ('contentHtml' in record) [notes, chars] = [notes + 1, chars + record.contentHtml.length];
    batch.push({
      queued: { ...queued, id: currentId ?? id },
      // The server derives the plain text itself.
      sent: { entity, recordId, op, record: { ...record, plainText: undefined } },
    });
  }
  return batch;
}

/** Makes way for a stored note that this device's text is too large to merge with. */
async function makeWayFor(tx: Transaction, stored: Note): Promise<SyncNotice> {
  const { id, title } = await moveNoteAside(tx, await requireRecord(tx, 'Note', stored.id), stored);
  return { kind: 'noteMoved', fromMeetingId: stored.meetingId, toMeetingId: id, title };
}

async function takeResult(tx: Transaction, op: QueuedOp, result: PushResult): Promise<SyncNotice[]> {
  const { entity, recordId } = op;
  const change = { entity, record: RECORD_SCHEMAS[entity].safeParse(result.record).data } as RecordChange;
  const mustMove = change.entity === 'Note' && change.record && result.status === 'tooLarge';
  if (!change.record || (mustMove && !(await findRecord(tx, 'Meeting', change.record.meetingId)))) {
    await noteOpAttempts(tx, [op], (result.error ?? errorOfReply(200, null)).message, 'failed');
    return [];
  }
  const notices = mustMove ? [await makeWayFor(tx, change.record)] : [];
  // An edit made while the push was on its way keeps its op, and so keeps its record.
  if (mustMove || (await findOpId(tx, entity, recordId)) === op.id) await clearOp(tx, op);
  else if (change.entity === 'Note') await outrankNote(tx, change.record);
  return notices.concat(await takeRecord(tx, change, 'push'));
}

async function takeReply(context: SyncContext, ops: QueuedOp[], reply: PushReply): Promise<PushOutcome> {
  const notices: SyncNotice[] = [];
  const outcome = await context.library.write(async (tx): Promise<PushOutcome> => {
    if (!(await continuesHistory(tx, reply.epoch))) return 'restarted';
    for (const [index, op] of ops.entries()) {
      const result = reply.results[index];
      if (result?.recordId !== op.recordId) throw errorOfReply(200, null);
      notices.push(...(await takeResult(tx, op, result)));
    }
    if (!reply.nextSince) return 'ahead';
    await writeCursor(tx, reply.nextSince);
    return 'level';
  });
  for (const notice of notices) context.listener.onNotice(notice);
  return outcome;
}

async function pushBatch(context: SyncContext, batch: Outgoing[]): Promise<PushOutcome> {
  const { library, api, cancel } = context;
  const ops = batch.map(({ queued }) => queued);
  let reply: PushReply;
  try {
    reply = await api.push(
      batch.map(({ sent }) => sent),
      await library.read(readCursor),
      cancel,
    );
  } catch (error) {
    if (!(error instanceof ApiError) || cancel.aborted) throw error;
    if (isRefusal(error) && batch.length > 1) {
      // Something on the way, such as a proxy's size limit, refused the lot. Halving finds the op at fault.
      const half = Math.ceil(batch.length / 2);
      if ((await pushBatch(context, batch.slice(0, half))) === 'restarted') return 'restarted';
      return pushBatch(context, batch.slice(half));
    }
    const failed = isRefusal(error) || error.status === SERVER_DISK_FULL;
    await library.write((tx) => noteOpAttempts(tx, ops, error.message, failed ? 'failed' : 'pending'));
    if (failed) return 'ahead';
    throw error;
  }
  return takeReply(context, ops, reply);
}

/** Sends the ops that are due now. Edits made meanwhile ask for a round of their own. */
export async function pushQueue(context: SyncContext): Promise<PushOutcome> {
  const { library } = context;
  const readQueue = (): Promise<QueuedOp[]> => library.read((sql) => listDueOps(sql, library.now()));
  let outcome: PushOutcome = 'nothingToSend';
  let [queue, done] = [await readQueue(), 0];
  while (done < queue.length && outcome !== 'restarted') {
    const batch = await library.read((sql) => readBatch(sql, queue, done));
    if (batch) {
      outcome = await pushBatch(context, batch);
      done += batch.length;
    } else [queue, done] = [await readQueue(), 0];
  }
  return outcome;
}
