import type { Day } from 'date-fns';

const MONDAY = 1;

/** Counts from 1 for Monday to 7 for Sunday. Older browsers have the property, or neither. */
interface WithWeekInfo {
  getWeekInfo?(): { firstDay: number };
  weekInfo?: { firstDay: number };
}

/** Asks Intl itself, because expo-localization's web build always gives null. */
export function firstDayOfWeek(): Day {
  const locale = new Intl.Locale(Intl.DateTimeFormat().resolvedOptions().locale) as WithWeekInfo;
  return (((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? MONDAY) % 7) as Day;
}
