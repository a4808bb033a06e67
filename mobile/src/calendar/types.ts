export type CalendarAccess = 'granted' | 'denied' | 'unasked';

export interface CalendarSummary {
  id: string;
  title: string;
  account: string;
}

export interface EventFields {
  title: string;
  start: Date;
  end: Date;
}

export interface DeviceEvent {
  id: string;
  calendarId: string;
  notes: string;
  update(fields: EventFields): Promise<void>;
  remove(): Promise<void>;
}

export interface DeviceCalendar {
  access(): Promise<CalendarAccess>;
  /** Shows the system's question, where it may still be shown. */
  requestAccess(): Promise<CalendarAccess>;
  /** The calendars that take events, the device's default first. */
  calendars(): Promise<CalendarSummary[]>;
  /** The events of those calendars in a span of at most four years, which is all that iOS searches. */
  eventsBetween(start: Date, end: Date): Promise<DeviceEvent[]>;
  eventById(id: string): Promise<DeviceEvent | null>;
  /** Resolves with the new event's id. */
  createEvent(calendarId: string, fields: EventFields, notes: string): Promise<string>;
}
