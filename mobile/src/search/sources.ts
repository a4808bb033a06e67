import { firstRow, type Sql } from '../db/sql';
import { selectJson } from './textRows';

/** A record with hits, and the meeting or to-do under which it is shown. */
export interface Source {
  key: number;
  entity: 'Meeting' | 'Note' | 'Attachment' | 'TodoItem';
  recordId: string;
  fileName: string | null;
  resultId: string;
  subjectId: string;
  title: string;
  /** A meeting's day, or a to-do's due instant if it has one. */
  date: string;
  done: 0 | 1;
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
  return selectJson(
    sql,
    `SELECT json_group_array(json_object(
       'key', s.key, 'entity', s.entity, 'recordId', s.recordId, 'fileName', a.fileName,
       'resultId', coalesce(m.id, t.id), 'subjectId', coalesce(m.subjectId, t.subjectId),
       'title', coalesce(m.title, t.title), 'date', coalesce(m.date, t.dueAt, ''), 'done', coalesce(t.done, 0)
     )) AS json
     FROM json_each(?) wanted
     CROSS JOIN search_sources s ON s.key = wanted.value
     LEFT JOIN attachments a ON a.id = iif(s.entity = 'Attachment', s.recordId, NULL) AND a.deleted = 0
     LEFT JOIN meetings m ON m.id = iif(s.entity IN ('Meeting', 'Note'), s.recordId, a.meetingId) AND m.deleted = 0
     LEFT JOIN todos t ON t.id = iif(s.entity = 'TodoItem', s.recordId, NULL) AND t.deleted = 0
     WHERE m.id IS NOT NULL OR t.id IS NOT NULL`,
    [JSON.stringify(keys)],
  );
}

/** PDFs whose text the server has yet to read or send. */
export async function countPdfsAwaitingText(sql: Sql): Promise<number> {
  const statement = `SELECT count(*) AS count FROM attachments
    WHERE kind = 'pdf' AND textState IS NULL AND deleted = 0 AND expired = 0`;
  return (await firstRow<{ count: number }>(sql, statement))!.count;
}
