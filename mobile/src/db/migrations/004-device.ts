// What these tables hold belongs to this device, and never syncs.
export const DEVICE_TABLES = `
CREATE TABLE reading_positions (attachmentId TEXT PRIMARY KEY, page INTEGER NOT NULL);

CREATE TABLE calendar_events (
  todoId TEXT PRIMARY KEY, calendarId TEXT NOT NULL, calendarEventId TEXT NOT NULL,
  title TEXT NOT NULL, dueAt TEXT NOT NULL
);
`;
