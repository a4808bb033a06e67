import {
  EntityTypes,
  ExpoCalendar,
  ExpoCalendarEvent,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
  type PermissionResponse,
} from 'expo-calendar';
import { getCalendars as getLocaleCalendars } from 'expo-localization';
import { PermissionStatus } from 'expo';
import { Platform } from 'react-native';
import type { CalendarAccess, DeviceCalendar, DeviceEvent, EventFields } from '../calendar/types';

function accessOf({ granted, status }: PermissionResponse): CalendarAccess {
  if (granted) return 'granted';
  return status === PermissionStatus.UNDETERMINED ? 'unasked' : 'denied';
}

/** Without a zone iOS makes a floating event, which moves when the phone travels. */
function detailsOf({ title, start, end }: EventFields): {
  title: string;
  startDate: Date;
  endDate: Date;
  timeZone: string;
} {
  return { title, startDate: start, endDate: end, timeZone: getLocaleCalendars()[0].timeZone ?? 'UTC' };
}

function toDeviceEvent(event: ExpoCalendarEvent): DeviceEvent {
  return {
    id: event.id,
    calendarId: event.calendarId,
    // Typed as a string, but null on both systems for an event without notes.
    notes: event.notes ?? '',
    update: (fields) => event.update({ ...detailsOf(fields), allDay: false }),
    remove: () => event.delete(),
  };
}

/** Asks for event calendars alone, or iOS would demand access to Reminders too. */
async function writableCalendars(): Promise<ExpoCalendar[]> {
  const calendars = await getCalendars(EntityTypes.EVENT);
  return calendars.filter(({ allowsModifications }) => allowsModifications);
}

/** Android has no default calendar, only a primary one per account. iOS throws if it has none. */
function defaultCalendarId(calendars: ExpoCalendar[]): string | undefined {
  if (Platform.OS === 'ios') return calendars.length > 0 ? getDefaultCalendarSync().id : undefined;
  const shown = calendars.filter(({ isVisible }) => isVisible);
  return (shown.find(({ isPrimary }) => isPrimary) ?? shown[0])?.id;
}

/** Null in browsers, which have no calendar to write to. */
export const deviceCalendar: DeviceCalendar | null = {
  access: async () => accessOf(await getCalendarPermissions()),
  requestAccess: async () => accessOf(await requestCalendarPermissions()),

  async calendars() {
    const calendars = await writableCalendars();
    const defaultId = defaultCalendarId(calendars);
    return calendars
      .map(({ id, title, source }) => ({ id, title, account: source?.name ?? '' }))
      .sort((a, b) => Number(b.id === defaultId) - Number(a.id === defaultId));
  },

  async eventsBetween(start, end) {
    // The module's own listEvents would also query each event's reminders on Android.
    const lists = await Promise.all((await writableCalendars()).map((each) => each.listEvents(start, end)));
    return lists.flat().map(toDeviceEvent);
  },

  // Both systems reject for an event that is gone.
  eventById: (id) => ExpoCalendarEvent.get(id).then(toDeviceEvent, () => null),

  async createEvent(calendarId, fields, notes) {
    const calendar = await ExpoCalendar.get(calendarId);
    return (await calendar.createEvent({ ...detailsOf(fields), notes })).id;
  },
};
