import { MEGABYTE } from '@class-notes/shared/limits';
import type { Entity, RecordOf } from '@class-notes/shared/records';
import type { PushQuery, PushReply, PushResult } from '@class-notes/shared/sync';
import { writeAccount } from '../db/accountWrite';
import { readEpoch } from '../db/epoch';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { Batch, keyOf } from './batch';
import { decide } from './decide';
import { readOp } from './readOp';
import { Settlement } from './settle';

/** A full note with its plain text, audio marks and clock stays well below this. */
const RECORD_MAX_BYTES = 8 * MEGABYTE;
/** Small ops can ask for large notes. */
const REPLY_MAX_BYTES = 128 * MEGABYTE;

interface Outcome extends Omit<PushResult, 'record'> {
  target?: { entity: Entity; id: string };
}

/** A device gets a PDF's text from a pull. */
const withoutPdfText = (record: object): Record<string, unknown> => ({ ...record, pdfText: undefined });
const bytesOf = (record: object | undefined): number =>
  record ? Buffer.byteLength(JSON.stringify(withoutPdfText(record))) : 0;

function sentIdOf(op: unknown): string {
  const recordId = (op as { recordId?: unknown } | null)?.recordId;
  return typeof recordId === 'string' ? recordId.slice(0, 100) : '';
}

/** Takes each op on its own, so that a bad one never fails its batch. */
export async function pushOps(
  services: Services,
  userId: string,
  ops: unknown[],
  query: PushQuery,
): Promise<PushReply> {
  return writeAccount(services, userId, async (account) => {
    const epoch = await readEpoch(account.db);
    // Edits made on records that a restore took away would be judged against older ones.
    if (query.epoch && query.epoch !== epoch) return { epoch, results: [] };

    const batch = new Batch(account);
    const settlement = new Settlement(batch);
    const wasUpToDate = query.since !== undefined && Date.parse(query.since) === account.totals.lastStamp;
    let replyBytes = 0;

    function requireRoom(stored: RecordOf<Entity> | undefined, next: RecordOf<Entity>): void {
      const nextBytes = bytesOf(next);
      if (nextBytes > RECORD_MAX_BYTES) throw new Refusal('too-large', 'The record is too large.');
      const freeBytes = Math.max(0, services.config.storageCapBytes - account.totals.usedBytes);
      const isDelete = stored !== undefined && 'deleted' in next && next.deleted;
      if (!isDelete && nextBytes > freeBytes && nextBytes - bytesOf(stored) > freeBytes) {
        throw new Refusal('storage-cap', "This account's storage on the server is full.");
      }
    }

    async function take(op: unknown): Promise<Outcome> {
      if (replyBytes > REPLY_MAX_BYTES) throw new Refusal('too-large', 'Send this op in a smaller push.');
      const change = await readOp(batch, op);
      const { entity, record } = change;
      const stored = await batch.get(entity, record.id);
      replyBytes += bytesOf(stored);
      const { status, next } = await decide(batch, change);
      if (next) requireRoom(stored, next);
      await settlement.watch({ entity, record: next ?? stored } as typeof change);
      if (next) await batch.put(entity, next);
      return { recordId: sentIdOf(op), status, error: null, target: { entity, id: record.id } };
    }

    const outcomes: Outcome[] = [];
    for (const op of ops) {
      try {
        outcomes.push(await take(op));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const { code, message } = error;
        outcomes.push({ recordId: sentIdOf(op), status: 'refused', error: { code, message } });
      }
    }
    await settlement.run();

    const results: PushResult[] = [];
    const untold = new Set(batch.written);
    for (const { target, ...outcome } of outcomes) {
      const record = target && (await batch.get(target.entity, target.id));
      if (target) untold.delete(keyOf(target.entity, target.id));
      results.push({ ...outcome, record: record ? withoutPdfText(record) : null });
    }
    const isUpToDate = wasUpToDate && untold.size === 0;
    const nextSince = isUpToDate ? new Date(account.totals.lastStamp).toISOString() : undefined;
    return { epoch, results, nextSince };
  });
}
