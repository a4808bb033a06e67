import { meetingInputSchema, type Meeting, type MeetingInput } from '@class-notes/shared/records';
import type { Library } from './library';
import { amendRecord, commitEdit, freshFields } from './records';
import type { Sql } from './sql';
import { selectRows } from './tables';

export interface MeetingSummary extends Pick<Meeting, 'id' | 'title' | 'date' | 'startTime' | 'endTime'> {
  preview: string | null;
  attachmentCount: number;
  recordingCount: number;
}

/** Newest first. */
export function listMeetings(sql: Sql, subjectId: string): Promise<MeetingSummary[]> {
  return selectRows(
    sql,
    `SELECT id, title, date, startTime, endTime,
       (SELECT substr(plainText, 1, 200) FROM notes INDEXED BY note_previews WHERE meetingId = m.id) AS preview,
       (SELECT count(*) FROM attachments WHERE meetingId = m.id AND deleted = 0) AS attachmentCount,
       (SELECT count(*) FROM recordings WHERE meetingId = m.id AND deleted = 0) AS recordingCount
     FROM meetings m WHERE subjectId = ? AND deleted = 0
     ORDER BY date DESC, startTime DESC, createdAt DESC`,
    [subjectId],
  );
}

export function createMeeting(library: Library, subjectId: string, input: MeetingInput): Promise<Meeting> {
  const fields = { ...meetingInputSchema.parse(input), subjectId, seenNoteClock: null };
  return library.write((tx) => commitEdit(tx, 'Meeting', { ...freshFields(tx), ...fields }));
}

export function editMeeting(library: Library, id: string, input: MeetingInput): Promise<Meeting> {
  const fields = meetingInputSchema.parse(input);
  return library.write((tx) => amendRecord(tx, 'Meeting', id, fields));
}
