import { addMonths } from 'date-fns/addMonths';
import type { Placement } from '../db/calendarEvents';
import { readMark, type EventMark } from './todoEvent';
import type { DeviceCalendar, DeviceEvent } from './types';

/** An event may stand at an earlier due date that this phone never saw, or the user may have moved it. */
const SEARCH_MARGIN_MONTHS = 6;

export type MarkedEvent = DeviceEvent & EventMark;

/** Finds this app's events near the given instants, by to-do id and oldest first. No other event gets past here. */
export async function findMarkedEvents(
  calendar: DeviceCalendar,
  instants: (string | number)[],
  placements: Placement[],
): Promise<Map<string, MarkedEvent[]>> {
  const byTodo = new Map<string, MarkedEvent[]>();
  const collect = (event: DeviceEvent): void => {
    const mark = readMark(event.notes);
    if (!mark) return;
    const others = byTodo.get(mark.todoId)?.filter(({ id }) => id !== event.id) ?? [];
    byTodo.set(
      mark.todoId,
      [...others, { ...event, ...mark }].sort((a, b) => a.madeAt - b.madeAt),
    );
  };

  const years = instants.flatMap((instant) =>
    [-SEARCH_MARGIN_MONTHS, SEARCH_MARGIN_MONTHS].map((months) => addMonths(instant, months).getFullYear()),
  );
  for (const year of new Set(years)) {
    (await calendar.eventsBetween(new Date(year, 0), new Date(year + 1, 0))).forEach(collect);
  }

  // Android lists no events of a calendar that the user has hidden.
  for (const { todoId, calendarEventId } of placements) {
    const event = byTodo.has(todoId) ? null : await calendar.eventById(calendarEventId);
    if (event) collect(event);
  }
  return byTodo;
}
