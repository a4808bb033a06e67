import type { Sql } from './sql';

/** What this device last put in the calendar for a to-do. */
export interface Placement {
  todoId: string;
  /** The calendar that was chosen at the time. */
  calendarId: string;
  calendarEventId: string;
  title: string;
  dueAt: string;
}

/** The to-dos that should have an event. */
export function listCalendarTodos(
  sql: Sql,
): Promise<{ id: string; subjectName: string; title: string; dueAt: string }[]> {
  return sql.all(`
    SELECT t.id, s.name AS subjectName, t.title, t.dueAt
    FROM todos t JOIN subjects s ON s.id = t.subjectId AND s.deleted = 0
    WHERE t.addToCalendar AND t.dueAt IS NOT NULL AND NOT t.done AND NOT t.deleted`);
}

/** Whether an edit after `instant` left this to-do completed, deleted or off the calendar. */
export async function leftCalendarAfter(sql: Sql, todoId: string, instant: number): Promise<boolean> {
  const [todo] = await sql.all<{ updatedAt: string }>(
    'SELECT updatedAt FROM todos WHERE id = ? AND (done OR deleted OR NOT addToCalendar)',
    [todoId],
  );
  return todo !== undefined && Date.parse(todo.updatedAt) > instant;
}

export function listPlacements(sql: Sql): Promise<Placement[]> {
  return sql.all('SELECT * FROM calendar_events');
}

export function savePlacement(sql: Sql, placement: Placement): Promise<void> {
  const { todoId, calendarId, calendarEventId, title, dueAt } = placement;
  return sql.run(
    'INSERT OR REPLACE INTO calendar_events (todoId, calendarId, calendarEventId, title, dueAt) VALUES (?, ?, ?, ?, ?)',
    [todoId, calendarId, calendarEventId, title, dueAt],
  );
}

export function forgetPlacement(sql: Sql, todoId: string): Promise<void> {
  return sql.run('DELETE FROM calendar_events WHERE todoId = ?', [todoId]);
}
