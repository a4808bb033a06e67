import { z } from 'zod';
import {
  countChars,
  FILE_NAME_MAX_CHARS,
  MEETING_TITLE_MAX_CHARS,
  SUBJECT_DETAIL_MAX_CHARS,
  SUBJECT_NAME_MAX_CHARS,
  TODO_NOTES_MAX_CHARS,
  TODO_TITLE_MAX_CHARS,
} from './limits';

// A rule's message is a code. The app words it from its locale file, and the server names the field.

const limitedText = (maxChars: number): z.ZodString =>
  z
    .string()
    .trim()
    .refine((text) => text.length <= 2 * maxChars && countChars(text) <= maxChars, `tooLong:${maxChars}`);
const requiredText = (maxChars: number): z.ZodString => limitedText(maxChars).min(1, 'required');

export const recordIdSchema = z.guid().toLowerCase();
/** Always UTC with milliseconds after parsing, so that instants compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .overwrite((text) => (Number.isNaN(Date.parse(text)) ? text : new Date(text).toISOString()))
  // An offset can carry an instant past the year 9999, where it would no longer parse.
  .regex(/^\d{4}-/, 'invalidDate');
const timeOfDaySchema = z.iso.time('invalidTime').overwrite((time) => time.slice(0, 5));
const countSchema = z.int().nonnegative();

/** How many saves of each writer a note includes. */
export const noteClockSchema = z.record(z.string().regex(/^[\w-]{1,64}$/), countSchema);
export const audioMarkSchema = z.object({ recordingId: recordIdSchema, offsetMs: countSchema });
export const textStateSchema = z.enum(['text', 'no-text', 'password', 'unreadable']);

const identity = {
  id: recordIdSchema,
  /** The server replaces it with the token's user. */
  userId: z.string().max(64).default(''),
  updatedAt: instantSchema,
};
const deletable = { ...identity, deleted: z.boolean().default(false) };
const storedFile = {
  ...deletable,
  meetingId: recordIdSchema,
  sizeBytes: countSchema,
  storagePath: z.string().max(200).nullable().default(null),
  /** True once the purge has removed the bytes. Only the server sets it. */
  expired: z.boolean().default(false),
  /** A file that was deleted with its meeting comes back with it. */
  deletedWithMeeting: z.boolean().optional(),
  createdAt: instantSchema,
};

export const subjectInputSchema = z.object({
  name: requiredText(SUBJECT_NAME_MAX_CHARS),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  detail: limitedText(SUBJECT_DETAIL_MAX_CHARS).nullable().default(null),
});
const subjectSchema = subjectInputSchema.extend({
  ...deletable,
  sortIndex: z.int().default(0),
  createdAt: instantSchema,
});

export const meetingInputSchema = z
  .object({
    title: requiredText(MEETING_TITLE_MAX_CHARS),
    date: z.iso.date('invalidDate'),
    startTime: timeOfDaySchema.nullable().default(null),
    endTime: timeOfDaySchema.nullable().default(null),
  })
  .refine(({ startTime, endTime }) => !startTime || !endTime || endTime > startTime, {
    path: ['endTime'],
    message: 'endNotAfterStart',
  });
const meetingSchema = meetingInputSchema.safeExtend({
  ...deletable,
  subjectId: recordIdSchema,
  createdAt: instantSchema,
  /** On a deleted meeting: the note's clock as its deleter saw it. */
  seenNoteClock: noteClockSchema.nullable().default(null),
});

const noteSchema = z.object({
  ...identity,
  meetingId: recordIdSchema,
  contentHtml: z.string(),
  plainText: z.string().default(''),
  blockTimestamps: z.record(z.string().max(100), audioMarkSchema).default({}),
  version: countSchema.default(0),
  clock: noteClockSchema.default({}),
});

/** Not trimmed: a file keeps its exact name. */
export const fileNameSchema = z
  .string()
  .refine((name) => name.trim() !== '', 'required')
  .max(FILE_NAME_MAX_CHARS, `tooLong:${FILE_NAME_MAX_CHARS}`);

const attachmentSchema = z.object({
  ...storedFile,
  kind: z.enum(['image', 'pdf']),
  fileName: fileNameSchema,
  mimeType: z.string().max(100),
  pdfText: z.string().nullable().default(null),
  pageCount: countSchema.nullable().default(null),
  /** Null until the server has read the PDF. */
  textState: textStateSchema.nullable().default(null),
});

export const recordingTitleSchema = requiredText(MEETING_TITLE_MAX_CHARS);
const recordingSchema = z.object({
  ...storedFile,
  title: recordingTitleSchema,
  durationMs: countSchema,
  mimeType: z.string().max(100).default('audio/mp4'),
});

export const todoInputSchema = z
  .object({
    title: requiredText(TODO_TITLE_MAX_CHARS),
    kind: z.enum(['todo', 'assignment']),
    dueAt: instantSchema.nullable().default(null),
    notes: limitedText(TODO_NOTES_MAX_CHARS).nullable().default(null),
    meetingId: recordIdSchema.nullable().default(null),
    addToCalendar: z.boolean().default(false),
  })
  .refine(({ addToCalendar, dueAt }) => !addToCalendar || dueAt !== null, {
    path: ['addToCalendar'],
    message: 'calendarNeedsDueDate',
  });
const todoItemSchema = todoInputSchema.safeExtend({
  ...deletable,
  subjectId: recordIdSchema,
  done: z.boolean().default(false),
  doneAt: instantSchema.nullable().default(null),
});

/** Parents come before their children. */
export const RECORD_SCHEMAS = {
  Subject: subjectSchema,
  Meeting: meetingSchema,
  Note: noteSchema,
  Attachment: attachmentSchema,
  Recording: recordingSchema,
  TodoItem: todoItemSchema,
} as const;

export type Entity = keyof typeof RECORD_SCHEMAS;
export type RecordOf<E extends Entity> = z.output<(typeof RECORD_SCHEMAS)[E]>;
export const ENTITIES = Object.keys(RECORD_SCHEMAS) as [Entity, ...Entity[]];

export type Subject = RecordOf<'Subject'>;
export type Meeting = RecordOf<'Meeting'>;
export type Note = RecordOf<'Note'>;
export type Attachment = RecordOf<'Attachment'>;
export type Recording = RecordOf<'Recording'>;
export type TodoItem = RecordOf<'TodoItem'>;

export type SubjectInput = z.output<typeof subjectInputSchema>;
export type MeetingInput = z.output<typeof meetingInputSchema>;
export type TodoInput = z.output<typeof todoInputSchema>;
export type NoteClock = z.output<typeof noteClockSchema>;
export type AudioMark = z.output<typeof audioMarkSchema>;
