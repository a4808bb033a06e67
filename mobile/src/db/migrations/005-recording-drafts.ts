export const RECORDING_DRAFT_TABLES = `
-- A recording that has begun and is not yet saved. Its parts are in the file store.
CREATE TABLE recording_drafts (
  id TEXT PRIMARY KEY, meetingId TEXT NOT NULL, title TEXT NOT NULL, createdAt TEXT NOT NULL,
  openPartPath TEXT
);
`;
