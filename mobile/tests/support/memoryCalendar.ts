import type { DeviceCalendar } from '../../src/calendar/types';

let lastId = 0;

/** One phone's view of `events`. Phones that are given the same array share their calendars. */
export function createMemoryCalendar(events = []) {
  const toDeviceEvent = (event) => ({
    id: event.id,
    calendarId: event.calendarId,
    notes: event.notes,
    update: async (fields) => void Object.assign(event, fields),
    remove: async () => void events.splice(events.indexOf(event), 1),
  });
  const state = { access: 'granted', answer: 'granted', calendarIds: ['home', 'school'], refusedTitle: null };
  const calendar: DeviceCalendar = {
    access: async () => state.access,
    requestAccess: async () => (state.access = state.answer),
    calendars: async () => state.calendarIds.map((id) => ({ id, title: id, account: 'local' })),
    eventsBetween: async (start, end) =>
      events.filter((event) => event.start < end && event.end > start).map(toDeviceEvent),
    eventById: async (id) => events.filter((event) => event.id === id).map(toDeviceEvent)[0] ?? null,
    async createEvent(calendarId, fields, notes) {
      if (fields.title === state.refusedTitle) throw new Error('Refused');
      events.push({ id: String(++lastId), calendarId, notes, ...fields });
      return String(lastId);
    },
  };
  return { calendar, events, state };
}
