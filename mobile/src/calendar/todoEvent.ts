import { addHours } from 'date-fns/addHours';
import type { EventFields } from './types';

export interface DueTodo {
  id: string;
  subjectName: string;
  title: string;
  dueAt: string;
}

export function eventFieldsOf({ subjectName, title, dueAt }: DueTodo): EventFields {
  return { title: `[${subjectName}] ${title}`, start: new Date(dueAt), end: addHours(dueAt, 1) };
}

/** Stands in an event's notes. Event ids differ from phone to phone, so this is how each knows the event. */
export interface EventMark {
  todoId: string;
  madeAt: number;
}

export const writeMark = ({ todoId, madeAt }: EventMark): string => `class-notes:${todoId}:${madeAt}`;

export function readMark(notes: string): EventMark | null {
  const [, todoId, madeAt] = /class-notes:([\da-f-]{36}):(\d+)/.exec(notes) ?? [];
  return todoId ? { todoId, madeAt: Number(madeAt) } : null;
}
