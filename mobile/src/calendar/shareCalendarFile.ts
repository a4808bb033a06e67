import type { TodoSummary } from '../db/todos';
import { deviceCalendar } from '../platform/calendar';
import { shareFile } from '../platform/share';
import type { DueTodo } from './todoEvent';

type Candidate = Pick<TodoSummary, 'id' | 'subjectName' | 'title' | 'dueAt' | 'done' | 'addToCalendar'>;

/** Browsers offer a file for each item that a phone would put in its calendar. */
export function offersCalendarFile<Todo extends Candidate>(todo: Todo): todo is Todo & DueTodo {
  return !deviceCalendar && todo.addToCalendar && todo.dueAt !== null && !todo.done;
}

export async function shareCalendarFile(todo: DueTodo): Promise<void> {
  const { icsFileOf } = await import('./icsFile');
  await shareFile({
    name: `${todo.title}.ics`,
    mimeType: 'text/calendar',
    text: icsFileOf(todo, Date.now()),
  });
}
