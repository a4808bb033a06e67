import type { Day } from 'date-fns';
import { getCalendars, Weekday } from 'expo-localization';

/** From 0 for Sunday, as date-fns counts. */
export function firstDayOfWeek(): Day {
  return ((getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - 1) as Day;
}
