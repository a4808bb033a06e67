import { todoInputSchema, type TodoInput, type TodoItem } from '@class-notes/shared/records';
import type { Library } from './library';
import { amendRecord, commitEdit, freshFields } from './records';
import type { Sql } from './sql';
import { selectRows } from './tables';

export interface TodoSummary extends Pick<
  TodoItem,
  'id' | 'kind' | 'title' | 'dueAt' | 'done' | 'addToCalendar'
> {
  subjectName: string;
  subjectColor: string;
  /** Null without a link, and while the linked meeting is deleted. */
  meetingTitle: string | null;
}

const SUMMARIES = `
  SELECT t.id, t.kind, t.title, t.dueAt, t.done, t.addToCalendar,
    s.name AS subjectName, s.color AS subjectColor, m.title AS meetingTitle
  FROM todos t
  JOIN subjects s ON s.id = t.subjectId AND s.deleted = 0
  LEFT JOIN meetings m ON m.id = t.meetingId AND m.deleted = 0
  WHERE t.deleted = 0`;
const SOONEST_FIRST = 't.dueAt NULLS LAST, t.title COLLATE NOCASE, t.id';

/** Open items by due date, then completed ones, the last ticked first. */
export function listSubjectTodos(sql: Sql, subjectId: string): Promise<TodoSummary[]> {
  const order = `t.done, CASE WHEN t.done THEN t.doneAt END DESC, ${SOONEST_FIRST}`;
  return selectRows(sql, `${SUMMARIES} AND t.subjectId = ? ORDER BY ${order}`, [subjectId]);
}

/** Every subject's open items, by due date. */
export function listOpenTodos(sql: Sql): Promise<TodoSummary[]> {
  return selectRows(sql, `${SUMMARIES} AND t.done = 0 ORDER BY ${SOONEST_FIRST}`);
}

function parseInput(input: TodoInput): TodoInput {
  const parsed = todoInputSchema.parse(input);
  return { ...parsed, notes: parsed.notes || null };
}

export function createTodo(library: Library, subjectId: string, input: TodoInput): Promise<TodoItem> {
  const fields = { ...parseInput(input), subjectId, done: false, doneAt: null };
  return library.write((tx) => {
    const { createdAt, ...fresh } = freshFields(tx);
    return commitEdit(tx, 'TodoItem', { ...fresh, ...fields });
  });
}

/** Saving brings back an item that another device deleted while its form was open. */
export function editTodo(library: Library, id: string, input: TodoInput): Promise<TodoItem> {
  const fields = { ...parseInput(input), deleted: false };
  return library.write((tx) => amendRecord(tx, 'TodoItem', id, fields));
}

export function setTodoDone(library: Library, id: string, done: boolean): Promise<TodoItem> {
  return library.write((tx) =>
    amendRecord(tx, 'TodoItem', id, { done, doneAt: done ? new Date(tx.now()).toISOString() : null }),
  );
}

export function setTodoDeleted(library: Library, id: string, deleted: boolean): Promise<TodoItem> {
  return library.write((tx) => amendRecord(tx, 'TodoItem', id, { deleted }));
}
