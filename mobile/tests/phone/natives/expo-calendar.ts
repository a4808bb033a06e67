import { Platform } from 'react-native';

export const EntityTypes = { EVENT: 'event', REMINDER: 'reminder' };

const FOUR_YEARS_MS = 4 * 365 * 24 * 60 * 60 * 1000;
let lastEventId = 0;

const freshState = () => ({
  status: 'undetermined',
  /** What the user says when the system asks. */
  answer: 'granted',
  calendars: [
    { id: '1', title: 'Holidays', allowsModifications: false, isVisible: true },
    { id: '2', title: 'School', allowsModifications: true, isVisible: true },
    { id: '3', title: 'Personal', allowsModifications: true, isVisible: true, isPrimary: true },
  ],
  events: [],
});

/** The phone's calendars, for a test to set up and look into. */
export const phoneCalendar = { ...freshState(), reset: () => Object.assign(phoneCalendar, freshState()) };

function requireAccess() {
  if (phoneCalendar.status !== 'granted') throw new Error('Calendar permission is required');
}

/** Dates cross to the native side as ISO strings. */
const serialised = (details) => JSON.parse(JSON.stringify(details));

const toEvent = (stored) => ({
  notes: null,
  ...stored,
  update: async (details) => void Object.assign(stored, serialised(details)),
  delete: async () => void (phoneCalendar.events = phoneCalendar.events.filter((event) => event !== stored)),
});

const toCalendar = (stored) => ({
  ...stored,
  source: { name: 'student@example.test' },
  async listEvents(start, end) {
    requireAccess();
    if (Platform.OS === 'android' && !stored.isVisible) return [];
    const until = Math.min(end, Platform.OS === 'ios' ? +start + FOUR_YEARS_MS : Infinity);
    return phoneCalendar.events
      .filter((event) => event.calendarId === stored.id)
      .filter(({ startDate, endDate }) => Date.parse(startDate) < until && Date.parse(endDate) > start)
      .map(toEvent);
  },
  async createEvent(details) {
    requireAccess();
    if (!stored.allowsModifications) throw new Error('The calendar is read-only');
    const event = { ...serialised(details), id: String(++lastEventId), calendarId: stored.id };
    phoneCalendar.events.push(event);
    return toEvent(event);
  },
});

export async function getCalendarPermissions() {
  const { status } = phoneCalendar;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied', expires: 'never' };
}

export function requestCalendarPermissions() {
  if (phoneCalendar.status === 'undetermined') phoneCalendar.status = phoneCalendar.answer;
  return getCalendarPermissions();
}

export async function getCalendars(entityType) {
  requireAccess();
  if (Platform.OS === 'ios' && entityType !== EntityTypes.EVENT)
    throw new Error('Reminders permission is required');
  return phoneCalendar.calendars.map(toCalendar);
}

export function getDefaultCalendarSync() {
  if (Platform.OS === 'android') throw new Error('getDefaultCalendar is not available on android');
  requireAccess();
  return toCalendar(phoneCalendar.calendars.find(({ isPrimary }) => isPrimary));
}

export const ExpoCalendar = {
  get: async (id) => toCalendar(phoneCalendar.calendars.find((calendar) => calendar.id === id)),
};

export const ExpoCalendarEvent = {
  async get(id) {
    const stored = phoneCalendar.events.find((event) => event.id === id);
    // On iOS an event's id is its calendarItemIdentifier, while this call looks up an eventIdentifier.
    if (!stored || Platform.OS === 'ios') throw new Error(`Event ${id} could not be found`);
    return toEvent(stored);
  },
};
