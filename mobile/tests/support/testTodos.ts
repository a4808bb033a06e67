import { createTodo } from '../../src/db/todos';

export const todoInput = (fields = {}) => ({
  title: 'Lab report',
  kind: 'todo',
  dueAt: null,
  notes: null,
  meetingId: null,
  addToCalendar: false,
  ...fields,
});

export const addTodo = (library, subjectId, fields = {}) => createTodo(library, subjectId, todoInput(fields));
