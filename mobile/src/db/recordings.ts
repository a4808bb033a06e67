import { recordingTitleSchema, type Recording } from '@class-notes/shared/records';
import type { Library } from './library';
import type { UploadState } from './localFiles';
import { amendRecord } from './records';
import type { Sql } from './sql';
import { selectRows } from './tables';

/** `uploadState` is null while this device lacks the bytes. */
export type RecordingOnDevice = Recording & { uploadState: UploadState | null };

/** A meeting's live recordings, oldest first. */
export function listRecordings(sql: Sql, meetingId: string): Promise<RecordingOnDevice[]> {
  return selectRows(
    sql,
    `SELECT recordings.*, uploadState FROM recordings LEFT JOIN local_files ON recordId = id
     WHERE meetingId = ? AND deleted = 0 ORDER BY createdAt, id`,
    [meetingId],
  );
}

export async function renameRecording(library: Library, id: string, title: string): Promise<void> {
  await library.write((tx) => amendRecord(tx, 'Recording', id, { title: recordingTitleSchema.parse(title) }));
}

export async function deleteRecording(library: Library, id: string): Promise<void> {
  await library.write((tx) => amendRecord(tx, 'Recording', id, { deleted: true }));
}
