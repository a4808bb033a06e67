import { firstRow, type Sql } from '../db/sql';

/** A record with hits, and the meeting or to-do under which it is shown. */
export interface Source {
  key: number;
  entity: 'Meeting' | 'Note' | 'Attachment' | 'TodoItem';
  recordId: string;
  fileName: string | null;
  resultId: string;
  subjectId: string;
  title: string;
  /** A meeting's day, or a to-do's due instant. */
  date: string | null;
  done: number | null;
}

export interface SearchedSubject {
  id: string;
  name: string;
  color: string;
}

export const listLiveSubjects = (sql: Sql): Promise<SearchedSubject[]> =>
  sql.all('SELECT id, name, color FROM subjects WHERE deleted = 0 ORDER BY sortIndex, createdAt, id');

/** Leaves out a source whose record or meeting is deleted, or has not arrived yet. */
export function findLiveSources(sql: Sql, keys: number[]): Promise<Source[]> {
  return sql.all(
    `SELECT s.key, s.entity, s.recordId, a.fileName, coalesce(m.id, t.id) AS resultId,
       coalesce(m.subjectId, t.subjectId) AS subjectId, coalesce(m.title, t.title) AS title,
       coalesce(m.date, t.dueAt) AS date, t.done
     FROM json_each(?) wanted
     CROSS JOIN search_sources s ON s.key = wanted.value
     LEFT JOIN attachments a ON a.id = iif(s.entity = 'Attachment', s.recordId, NULL) AND a.deleted = 0
     LEFT JOIN meetings m ON m.id = iif(s.entity IN ('Meeting', 'Note'), s.recordId, a.meetingId) AND m.deleted = 0
     LEFT JOIN todos t ON t.id = iif(s.entity = 'TodoItem', s.recordId, NULL) AND t.deleted = 0
     WHERE resultId IS NOT NULL`,
    [JSON.stringify(keys)],
  );
}

/** PDFs whose text the server has yet to read or send. */
export async function countPdfsAwaitingText(sql: Sql): Promise<number> {
  const statement = `SELECT count(*) AS count FROM attachments
    WHERE kind = 'pdf' AND textState IS NULL AND deleted = 0 AND expired = 0`;
  return (await firstRow<{ count: number }>(sql, statement))!.count;
}
