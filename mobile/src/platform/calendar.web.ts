import type { DeviceCalendar } from '../calendar/types';

/** Browsers have no calendar to write to, and are offered an .ics file instead. */
export const deviceCalendar: DeviceCalendar | null = null;
