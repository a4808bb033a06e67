import { subjectInputSchema, type Subject, type SubjectInput } from '@class-notes/shared/records';
import { subjectNameKey } from '@class-notes/shared/subjectNames';
import type { Library } from './library';
import { amendRecord, commitEdit, freshFields } from './records';
import { Refusal } from './refusal';
import type { Sql } from './sql';
import { selectRecords, selectRows } from './tables';

export interface SubjectSummary extends Subject {
  meetingCount: number;
  openTodoCount: number;
}

export function listSubjects(sql: Sql): Promise<SubjectSummary[]> {
  return selectRows(
    sql,
    `SELECT s.*,
       (SELECT count(*) FROM meetings WHERE subjectId = s.id AND deleted = 0) AS meetingCount,
       (SELECT count(*) FROM todos WHERE subjectId = s.id AND deleted = 0 AND done = 0) AS openTodoCount
     FROM subjects s WHERE deleted = 0 ORDER BY sortIndex, createdAt, id`,
  );
}

/** Creates a subject, or edits the one with `id`. */
export function saveSubject(library: Library, input: SubjectInput, id?: string): Promise<Subject> {
  const parsed = subjectInputSchema.parse(input);
  const fields = { ...parsed, detail: parsed.detail || null };
  return library.write(async (tx) => {
    const others = await selectRecords(tx, 'Subject', 'deleted = 0 AND id IS NOT ?', [id ?? null]);
    const nameKey = subjectNameKey(fields.name);
    if (others.some(({ name }) => subjectNameKey(name) === nameKey)) throw new Refusal('duplicateSubject');
    if (id) return amendRecord(tx, 'Subject', id, { ...fields, deleted: false });
    const sortIndex = Math.max(-1, ...others.map((other) => other.sortIndex)) + 1;
    return commitEdit(tx, 'Subject', { ...freshFields(tx), ...fields, sortIndex });
  });
}
