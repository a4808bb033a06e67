export const SYNC_TABLES = `
-- One op per record. Each edit gives it a new id, which tells a reply that it is out of date.
CREATE TABLE sync_ops (
  id TEXT NOT NULL, entity TEXT NOT NULL, recordId TEXT NOT NULL, op TEXT NOT NULL,
  attempts INTEGER NOT NULL DEFAULT 0, lastError TEXT, failed INTEGER NOT NULL DEFAULT 0,
  nextAttemptAt INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (entity, recordId)
);

CREATE TABLE sync_state (key TEXT PRIMARY KEY, value TEXT NOT NULL);

-- Where a note's text went when a merge would have passed the size limit, so that its editor can follow.
CREATE TABLE note_moves (id INTEGER PRIMARY KEY, fromMeetingId TEXT NOT NULL, toMeetingId TEXT NOT NULL);

ALTER TABLE attachments ADD COLUMN deletedWithMeeting INTEGER;
ALTER TABLE recordings ADD COLUMN deletedWithMeeting INTEGER;

-- A row means that the file store holds this record's bytes.
CREATE TABLE local_files (
  recordId TEXT PRIMARY KEY, uploadState TEXT NOT NULL,
  attempts INTEGER NOT NULL DEFAULT 0, lastError TEXT, nextAttemptAt INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX files_to_upload ON local_files (nextAttemptAt) WHERE uploadState != 'uploaded';

CREATE VIEW file_records AS
  SELECT 'Attachment' AS entity, id, meetingId, kind, fileName AS name, sizeBytes, storagePath, expired, deleted
  FROM attachments
  UNION ALL
  SELECT 'Recording', id, meetingId, 'recording', title, sizeBytes, storagePath, expired, deleted
  FROM recordings;
`;
