import type { Entity } from '@class-notes/shared/records';
import type { Sql } from '../db/sql';
import type { LocalRecord } from '../db/tables';

/** Brings a record's search entries up to date, in the transaction that wrote the record. */
export async function indexRecord<E extends Entity>(
  _sql: Sql,
  _entity: E,
  _record: LocalRecord<E>,
): Promise<void> {}

/** Replaces a PDF's pages with `pdfText`, which has a form feed between pages. Null removes them. */
export async function indexPdfText(
  _sql: Sql,
  _attachmentId: string,
  _pdfText: string | null,
): Promise<void> {}
