import {
  forgetPlacement,
  leftCalendarAfter,
  listCalendarTodos,
  listPlacements,
  savePlacement,
  type Placement,
} from '../db/calendarEvents';
import type { Library } from '../db/library';
import { Refusal } from '../db/refusal';
import { findMarkedEvents, type MarkedEvent } from './markedEvents';
import { eventFieldsOf, writeMark, type DueTodo } from './todoEvent';
import type { CalendarSummary, DeviceCalendar } from './types';

/** The chosen calendar while it exists, and otherwise the device's default. */
export function calendarInUse(
  calendars: CalendarSummary[],
  chosenId: string | null,
): CalendarSummary | undefined {
  return calendars.find(({ id }) => id === chosenId) ?? calendars[0];
}

function isPlacedAsIs(todo: DueTodo, placement: Placement | undefined): boolean {
  return placement?.title === eventFieldsOf(todo).title && placement.dueAt === todo.dueAt;
}

/** Whether a to-do has changed since its event was written. Asks the database alone, so it is cheap. */
export async function isCalendarBehind(library: Library): Promise<boolean> {
  const { todos, placements } = await readState(library);
  return (
    todos.length !== placements.size || todos.some((todo) => !isPlacedAsIs(todo, placements.get(todo.id)))
  );
}

function readState(library: Library): Promise<{ todos: DueTodo[]; placements: Map<string, Placement> }> {
  return library.read(async (sql) => ({
    todos: await listCalendarTodos(sql),
    placements: new Map((await listPlacements(sql)).map((placement) => [placement.todoId, placement])),
  }));
}

/**
 * Gives each to-do that wants an event exactly one, and takes away the events of the others.
 * An event that the user edited or deleted by hand is left so until its to-do changes.
 */
export async function reconcileCalendar(
  library: Library,
  calendar: DeviceCalendar,
  chosenId: string | null,
): Promise<void> {
  const { todos, placements } = await readState(library);
  const target = calendarInUse(await calendar.calendars(), chosenId);
  const placed = [...placements.values()];
  const dueDates = [...todos, ...placed].map(({ dueAt }) => dueAt);
  const eventsByTodo = await findMarkedEvents(calendar, [library.now(), ...dueDates], placed);

  async function place(todo: DueTodo, events: MarkedEvent[]): Promise<void> {
    if (!target) throw new Refusal('noCalendar');
    const placement = placements.get(todo.id);
    // Only a new choice on this phone moves an event, or two phones with different choices would fight over it.
    const moving = placement !== undefined && placement.calendarId !== target.id;
    // Phones that share a calendar may each have made one. All of them keep the oldest.
    const kept = events.find(({ calendarId }) => !moving || calendarId === target.id);
    for (const event of events) if (event !== kept) await event.remove();
    if (!moving && isPlacedAsIs(todo, placement)) return;

    const fields = eventFieldsOf(todo);
    const mark = writeMark({ todoId: todo.id, madeAt: library.now() });
    await kept?.update(fields);
    const calendarEventId = kept?.id ?? (await calendar.createEvent(target.id, fields, mark));
    const written = { todoId: todo.id, title: fields.title, dueAt: todo.dueAt };
    await library.write((tx) => savePlacement(tx, { ...written, calendarId: target.id, calendarEventId }));
  }

  async function withdraw(todoId: string, events: MarkedEvent[]): Promise<void> {
    const placedHere = placements.has(todoId);
    for (const event of events) {
      // Another phone's event may belong to another account, or to an edit that has not arrived yet.
      if (placedHere || (await library.read((sql) => leftCalendarAfter(sql, todoId, event.madeAt)))) {
        await event.remove();
      }
    }
    if (placedHere) await library.write((tx) => forgetPlacement(tx, todoId));
  }

  const wanted = new Map(todos.map((todo) => [todo.id, todo]));
  const failures: unknown[] = [];
  for (const todoId of new Set([...wanted.keys(), ...placements.keys(), ...eventsByTodo.keys()])) {
    const todo = wanted.get(todoId);
    const events = eventsByTodo.get(todoId) ?? [];
    // One event that the calendar refuses must not hold up the rest.
    await (todo ? place(todo, events) : withdraw(todoId, events)).catch((error) => failures.push(error));
  }
  if (failures.length > 0) throw failures[0];
}
