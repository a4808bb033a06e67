import type { Attachment, Entity, Recording } from '@class-notes/shared/records';
import type { RecordChange } from '@class-notes/shared/sync';
import type { Transaction } from '../db/library';
import { findUploadState, markFileHeld } from '../db/localFiles';
import { findOpId } from '../db/opQueue';
import { storeRecord } from '../db/records';
import { findRecord, type LocalRecord } from '../db/tables';
import { indexPdfText } from '../search/indexer';
import type { SyncNotice } from './types';

type Fields = Record<string, unknown>;

/** An optional flag that is absent reads from the database as false. */
function differingFields(local: Fields, next: Fields): string[] {
  const comparable = (value: unknown): unknown => (typeof value === 'object' ? JSON.stringify(value) : value);
  return Object.keys(local).filter(
    (name) => comparable(local[name]) !== comparable(name in next ? next[name] : false),
  );
}

/** Leaves an unchanged record alone, so that no screen reloads and nothing is indexed twice. */
async function storeIfChanged<E extends Entity>(
  tx: Transaction,
  entity: E,
  local: LocalRecord<E> | null,
  next: LocalRecord<E>,
): Promise<void> {
  const changed = local && differingFields(local, next);
  if (!changed || changed.some((name) => name !== 'version')) return storeRecord(tx, entity, next);
  if (changed.length > 0 && 'version' in next) {
    await tx.run('UPDATE notes SET version = ? WHERE id = ?', [next.version, next.id]);
  }
}

async function takeFile(
  tx: Transaction,
  entity: 'Attachment' | 'Recording',
  remote: Attachment | Recording,
  source: 'push' | 'pull',
): Promise<void> {
  const local = await findRecord(tx, entity, remote.id);
  const isPending = (await findOpId(tx, entity, remote.id)) !== undefined;
  const { expired } = remote;
  // A reply can be older than an upload that ended while it was on its way.
  const storagePath = remote.storagePath ?? (expired ? null : (local?.storagePath ?? null));
  const next = { ...(isPending && local ? local : remote), storagePath, expired };

  if ('textState' in next && 'textState' in remote) {
    const held = local && 'textState' in local ? local : { pageCount: null, textState: null };
    // Only a pull carries the text, and the text of a file never changes.
    const { pageCount, textState } = source === 'pull' ? remote : held;
    await storeIfChanged(tx, entity, local, { ...next, pageCount, textState });
    if (textState !== held.textState) await indexPdfText(tx, remote.id, remote.pdfText);
  } else await storeIfChanged(tx, entity, local, next);

  const uploadState = await findUploadState(tx, remote.id);
  if (uploadState && (uploadState === 'uploaded') !== (storagePath !== null)) {
    await markFileHeld(tx, remote.id, storagePath ? 'uploaded' : 'local');
  }
}

/** Stores the server's record, unless an edit of it is pending. The fields that the server owns always arrive. */
export async function takeRecord(
  tx: Transaction,
  change: RecordChange,
  source: 'push' | 'pull',
): Promise<SyncNotice[]> {
  const { entity, record } = change;
  if (entity === 'Attachment' || entity === 'Recording') {
    await takeFile(tx, entity, record, source);
    return [];
  }
  if (await findOpId(tx, entity, record.id)) return [];
  const local = await findRecord(tx, entity, record.id);
  await storeIfChanged(tx, entity, local, record);

  const wasDeleted = local !== null && 'deleted' in local && local.deleted;
  if (!wasDeleted || (entity !== 'Subject' && entity !== 'Meeting') || record.deleted) return [];
  return [{ kind: 'restored', entity, name: entity === 'Subject' ? record.name : record.title }];
}
