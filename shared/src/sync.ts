import { z } from 'zod';
import { errorReplySchema } from './errors';
import {
  ENTITIES,
  instantSchema,
  RECORD_SCHEMAS,
  recordIdSchema,
  type Entity,
  type RecordOf,
} from './records';

export const PULL_MAX_RECORDS = 500;

const fieldsSchema = z.record(z.string(), z.unknown());

export const pushOpSchema = z.object({
  entity: z.enum(ENTITIES),
  recordId: recordIdSchema,
  op: z.enum(['upsert', 'delete']),
  record: fieldsSchema.nullish().describe('The whole record. A delete may leave it out.'),
});

const pushResultSchema = z.object({
  recordId: z.string(),
  status: z.enum(['stored', 'superseded', 'merged', 'tooLarge', 'refused']),
  record: fieldsSchema.nullable().describe('As the server now holds it, without `pdfText`. Null if refused.'),
  error: errorReplySchema.shape.error.nullable(),
});

export const pushQuerySchema = z.object({
  since: instantSchema.optional().describe("The caller's pull cursor, to be given `nextSince`."),
  epoch: z.string().optional().describe('If the server has another, it stores nothing and gives no results.'),
});

export const pushReplySchema = z.object({
  epoch: z.string(),
  results: z.array(pushResultSchema).describe('One for each op, in order.'),
  nextSince: z.string().optional().describe('Present when the results hold every change after `since`.'),
});

export const pullQuerySchema = z.object({
  since: instantSchema
    .or(z.literal(''))
    .optional()
    .describe('The last `nextSince`. Without it, all records are given.'),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(PULL_MAX_RECORDS)
    .optional()
    .describe('The most records to give.'),
  count: z.stringbool().optional().describe('Asks for `remaining`.'),
});

export type RecordChange = { [E in Entity]: { entity: E; record: RecordOf<E> } }[Entity];

const changeOf = (entity: Entity): z.ZodObject =>
  z.object({ entity: z.literal(entity), record: RECORD_SCHEMAS[entity] });
const changeSchema = z.discriminatedUnion('entity', [
  changeOf(ENTITIES[0]),
  ...ENTITIES.slice(1).map(changeOf),
]) as unknown as z.ZodType<RecordChange>;

export const pullReplySchema = z.object({
  epoch: z.string(),
  changes: z.array(changeSchema),
  nextSince: z.string(),
  hasMore: z.boolean(),
  remaining: z.number().optional().describe('How many changes follow this page.'),
});

export type PushOp = z.output<typeof pushOpSchema>;
export type PushQuery = z.output<typeof pushQuerySchema>;
export type PushResult = z.output<typeof pushResultSchema>;
export type PushReply = z.output<typeof pushReplySchema>;
export type PullQuery = z.output<typeof pullQuerySchema>;
export type PullReply = z.output<typeof pullReplySchema>;

/** An edit must outrank the one it replaces, even when made by a clock that is behind. */
export function nextEditTime(nowMs: number, previous: string | undefined): string {
  return new Date(Math.max(nowMs, previous ? Date.parse(previous) + 1 : 0)).toISOString();
}
