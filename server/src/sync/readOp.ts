import { noteIdFor } from '@class-notes/shared/notes/note';
import { RECORD_SCHEMAS } from '@class-notes/shared/records';
import { nextEditTime, pushOpSchema, type RecordChange } from '@class-notes/shared/sync';
import type { z } from 'zod';
import { describeRule } from '../http/errorReplies';
import { Refusal } from '../refusal';
import type { Batch } from './batch';

/** Whatever a push says of these is dropped unread. */
const SERVER_FIELDS = new Set(
  'userId version plainText storagePath expired pdfText pageCount textState'.split(' '),
);
/** NUL and half a surrogate pair, which a device's database would cut short or change. */
const UNSTORABLE = /\0|\p{Surrogate}/gu;
/** Leaves room for the edits that must outrank it. */
const LAST_EDIT_TIME = '9000';

function parseOrRefuse<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const [issue] = error.issues;
  const field = String(issue?.path[0] ?? 'op');
  throw new Refusal('invalid-request', `The ${field} ${describeRule(issue?.message ?? '')}.`);
}

function cleanFields(fields: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(fields)
      .filter(([name]) => !SERVER_FIELDS.has(name))
      .map(([name, value]) => [
        name,
        typeof value === 'string' ? value.replace(UNSTORABLE, '\uFFFD') : value,
      ]),
  );
}

/** The record that an op asks for, or a Refusal that names what is wrong with it. */
export async function readOp(batch: Batch, sent: unknown): Promise<RecordChange> {
  const { entity, recordId, op, record: fields } = parseOrRefuse(pushOpSchema, sent);
  if (entity === 'Note' && op === 'delete') {
    throw new Refusal('invalid-request', 'A note is deleted by deleting its meeting.');
  }
  const stored = await batch.get(entity, recordId);
  const isBareDelete = op === 'delete' && !fields;
  if (isBareDelete && !stored) throw new Refusal('not-found', 'There is no such record.');

  // The specification's Attachment and Recording have no `updatedAt`.
  const updatedAt = nextEditTime(batch.account.now, stored?.updatedAt);
  const record = parseOrRefuse(RECORD_SCHEMAS[entity], {
    id: recordId,
    updatedAt,
    ...cleanFields(isBareDelete ? { ...stored, updatedAt } : (fields ?? {})),
    ...(op === 'delete' && { deleted: true }),
  });
  if (record.id !== recordId) throw new Refusal('invalid-request', "The recordId is not the record's id.");
  if (record.updatedAt >= LAST_EDIT_TIME) {
    throw new Refusal('invalid-request', 'The updatedAt is too far in the future.');
  }

  const change = { entity, record } as RecordChange;
  if (change.entity === 'Note') change.record.id = noteIdFor(change.record.meetingId);
  return change;
}
