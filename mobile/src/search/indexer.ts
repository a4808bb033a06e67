import type { Entity } from '@class-notes/shared/records';
import type { Sql } from '../db/sql';
import type { LocalRecord } from '../db/tables';
import { passagesOf } from './passages';
import { ensureSource, readRows, replaceRows, TITLE_SLOT } from './textRows';

// Deleted records keep their entries, and a search leaves them out. So an undo, a restore or a parent
// that arrives after its child needs no indexing.

async function indexTitle(sql: Sql, entity: Entity, recordId: string, text: string): Promise<void> {
  const source = await ensureSource(sql, entity, recordId);
  const stored = await readRows(sql, source, TITLE_SLOT, TITLE_SLOT);
  await replaceRows(sql, source, stored, [{ slot: TITLE_SLOT, text }]);
}

async function indexNote(sql: Sql, { meetingId, plainText }: LocalRecord<'Note'>): Promise<void> {
  const source = await ensureSource(sql, 'Note', meetingId);
  const stored = await readRows(sql, source, TITLE_SLOT);
  await replaceRows(sql, source, stored, passagesOf(plainText, stored));
}

const INDEXERS: { [E in Entity]?: (sql: Sql, record: LocalRecord<E>) => Promise<void> | void } = {
  Meeting: (sql, { id, title }) => indexTitle(sql, 'Meeting', id, title),
  Note: indexNote,
  Attachment: (sql, { id, kind, fileName }) =>
    kind === 'pdf' ? indexTitle(sql, 'Attachment', id, fileName) : undefined,
  TodoItem: (sql, { id, title }) => indexTitle(sql, 'TodoItem', id, title),
};

/** Brings a record's search entries up to date, in the transaction that wrote the record. */
export async function indexRecord<E extends Entity>(
  sql: Sql,
  entity: E,
  record: LocalRecord<E>,
): Promise<void> {
  await INDEXERS[entity]?.(sql, record);
}

/** Replaces a PDF's pages with `pdfText`, which has a form feed between pages. Null removes them. */
export async function indexPdfText(sql: Sql, attachmentId: string, pdfText: string | null): Promise<void> {
  const source = await ensureSource(sql, 'Attachment', attachmentId);
  const pages = (pdfText?.split('\f') ?? []).map((text, index) => ({ slot: index + 1, text }));
  const pagesWithText = pages.filter(({ text }) => text !== '');
  await replaceRows(sql, source, await readRows(sql, source, 1), pagesWithText);
}
