import type { Sql } from './sql';

export interface MissingFile {
  id: string;
  sizeBytes: number;
  /** Null until the device that made the file has uploaded it. */
  storagePath: string | null;
}

const missingIn = (table: string): string => `
  SELECT file.id, sizeBytes, storagePath, date FROM ${table} AS file
  JOIN meetings ON meetings.id = meetingId
  WHERE subjectId = ? AND meetings.deleted = 0 AND file.deleted = 0 AND expired = 0
    AND file.id NOT IN (SELECT recordId FROM local_files)`;

/** A subject's PDFs, photos and recordings that this device lacks, the latest meeting's first. */
export function listMissingFiles(sql: Sql, subjectId: string): Promise<MissingFile[]> {
  const statement = `${missingIn('attachments')} UNION ALL ${missingIn('recordings')} ORDER BY date DESC`;
  return sql.all(statement, [subjectId, subjectId]);
}
