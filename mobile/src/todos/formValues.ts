import { todoInputSchema, type TodoInput } from '@class-notes/shared/records';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** An item with a date and no time is due when that day ends. */
const END_OF_DAY = '23:59';

/** The form shows `dueAt` as a date and a time in the device's zone. */
export interface TodoFormValues extends Omit<TodoInput, 'dueAt' | 'notes'> {
  notes: string;
  dueDate: string | null;
  dueTime: string | null;
}

export function toFormValues(todo: TodoInput | null): TodoFormValues {
  return {
    title: todo?.title ?? '',
    kind: todo?.kind ?? 'todo',
    notes: todo?.notes ?? '',
    meetingId: todo?.meetingId ?? null,
    addToCalendar: todo?.addToCalendar ?? false,
    dueDate: todo?.dueAt ? format(todo.dueAt, 'yyyy-MM-dd') : null,
    dueTime: todo?.dueAt ? format(todo.dueAt, 'HH:mm') : null,
  };
}

export function toTodoInput(
  { dueDate, dueTime, ...fields }: TodoFormValues,
  saved: TodoInput | null,
): TodoInput {
  const shown = toFormValues(saved);
  // When clocks go back, one local time names two instants, so an untouched one is not worked out again.
  if (saved && dueDate === shown.dueDate && dueTime === shown.dueTime)
    return { ...fields, dueAt: saved.dueAt };
  return { ...fields, dueAt: dueDate && parseISO(`${dueDate}T${dueTime ?? END_OF_DAY}`).toISOString() };
}

const { title, kind, notes, meetingId, addToCalendar } = todoInputSchema.shape;

export const todoFormSchema = z
  .object({
    title,
    kind,
    notes: notes.unwrap().unwrap(),
    meetingId: meetingId.unwrap(),
    addToCalendar: addToCalendar.unwrap(),
    dueDate: z.iso.date('invalidDate').nullable(),
    dueTime: z.iso.time('invalidTime').nullable(),
  })
  .refine(({ dueDate, dueTime }) => dueDate !== null || dueTime === null, {
    path: ['dueDate'],
    message: 'timeNeedsDate',
  });
