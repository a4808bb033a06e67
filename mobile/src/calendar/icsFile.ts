import { createEvent } from 'ics';
import { eventFieldsOf, writeMark, type DueTodo } from './todoEvent';

/**
 * The to-do's event as an iCalendar file. Its fixed UID makes a second import replace the first,
 * and its mark lets a phone on the same calendar take the event over.
 */
export function icsFileOf(todo: DueTodo, now: number): string {
  const { title, start, end } = eventFieldsOf(todo);
  const { error, value } = createEvent({
    productId: '-//Class Notes//EN',
    uid: `${todo.id}@class-notes`,
    // Must rise with each download, and fit 32 bits.
    sequence: Math.floor(now / 60_000),
    // The library escapes punctuation, but would let a lone carriage return end the line.
    title: title.replace(/\p{Cc}+/gu, ' '),
    description: writeMark({ todoId: todo.id, madeAt: now }),
    start: start.getTime(),
    end: end.getTime(),
  });
  if (value === null) throw error ?? new Error('No calendar file');
  return value;
}
