// There are no foreign keys, because a pull may bring a child before its parent.
export const RECORD_TABLES = `
CREATE TABLE subjects (
  id TEXT PRIMARY KEY, userId TEXT NOT NULL, name TEXT NOT NULL, color TEXT NOT NULL, detail TEXT,
  sortIndex INTEGER NOT NULL, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL, deleted INTEGER NOT NULL
);

CREATE TABLE meetings (
  id TEXT PRIMARY KEY, userId TEXT NOT NULL, subjectId TEXT NOT NULL, title TEXT NOT NULL,
  date TEXT NOT NULL, startTime TEXT, endTime TEXT, seenNoteClock TEXT,
  createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL, deleted INTEGER NOT NULL
);
CREATE INDEX meetings_by_subject ON meetings (subjectId, deleted);

CREATE TABLE notes (
  id TEXT PRIMARY KEY, userId TEXT NOT NULL, meetingId TEXT NOT NULL UNIQUE,
  updatedAt TEXT NOT NULL, version INTEGER NOT NULL, clock TEXT NOT NULL,
  plainText TEXT NOT NULL, blockTimestamps TEXT NOT NULL, contentHtml TEXT NOT NULL
);
-- Lets a list of meetings show previews without reading whole notes.
CREATE INDEX note_previews ON notes (meetingId, substr(plainText, 1, 200));

CREATE TABLE attachments (
  id TEXT PRIMARY KEY, userId TEXT NOT NULL, meetingId TEXT NOT NULL, kind TEXT NOT NULL,
  fileName TEXT NOT NULL, mimeType TEXT NOT NULL, sizeBytes INTEGER NOT NULL,
  storagePath TEXT, expired INTEGER NOT NULL, pageCount INTEGER, textState TEXT,
  createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL, deleted INTEGER NOT NULL
);
CREATE INDEX attachments_by_meeting ON attachments (meetingId, deleted);

CREATE TABLE recordings (
  id TEXT PRIMARY KEY, userId TEXT NOT NULL, meetingId TEXT NOT NULL, title TEXT NOT NULL,
  durationMs INTEGER NOT NULL, mimeType TEXT NOT NULL, sizeBytes INTEGER NOT NULL,
  storagePath TEXT, expired INTEGER NOT NULL,
  createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL, deleted INTEGER NOT NULL
);
CREATE INDEX recordings_by_meeting ON recordings (meetingId, deleted);

CREATE TABLE todos (
  id TEXT PRIMARY KEY, userId TEXT NOT NULL, subjectId TEXT NOT NULL, meetingId TEXT, kind TEXT NOT NULL,
  title TEXT NOT NULL, notes TEXT, dueAt TEXT, done INTEGER NOT NULL, doneAt TEXT,
  addToCalendar INTEGER NOT NULL, updatedAt TEXT NOT NULL, deleted INTEGER NOT NULL
);
CREATE INDEX todos_by_subject ON todos (subjectId, deleted, done);
`;
