import { useTranslation } from 'react-i18next';
import type { TodoInput, TodoItem } from '@class-notes/shared/records';
import { findLive } from '../db/records';
import {
  createTodo,
  editTodo,
  listOpenTodos,
  listSubjectTodos,
  setTodoDeleted,
  setTodoDone,
} from '../db/todos';
import { playTickHaptic } from '../platform/haptics';
import { createQueryHook } from './createQueryHook';
import { useFeedback } from './useFeedback';
import { useLibrary } from './useLibrary';

const LIST_TOPICS = ['TodoItem', 'Subject', 'Meeting'] as const;

export const useSubjectTodos = createQueryHook('subjectTodos', [...LIST_TOPICS], listSubjectTodos);
export const useOpenTodos = createQueryHook('openTodos', [...LIST_TOPICS], listOpenTodos);
export const useTodo = createQueryHook('todo', ['TodoItem'], (sql, id: string) =>
  findLive(sql, 'TodoItem', id),
);

type Named = Pick<TodoItem, 'id' | 'title'>;

interface TodoActions {
  /** Creates an item, or edits the one with `id`. */
  save: (subjectId: string, input: TodoInput, id?: string) => Promise<TodoItem>;
  tick: (todo: Named, done: boolean) => Promise<void>;
  remove: (todo: Named) => Promise<void>;
}

export function useTodoActions(): TodoActions {
  const { t } = useTranslation();
  const library = useLibrary();
  const { toast, attempt } = useFeedback();

  function offerUndo(message: string, undo: () => Promise<unknown>): void {
    toast({ message, action: { label: t('common.undo'), onPress: () => attempt(undo) } });
  }

  return {
    save: (subjectId, input, id) =>
      id ? editTodo(library, id, input) : createTodo(library, subjectId, input),
    async tick({ id, title }, done) {
      playTickHaptic();
      await setTodoDone(library, id, done);
      if (done) offerUndo(t('todos.ticked', { title }), () => setTodoDone(library, id, false));
    },
    async remove({ id, title }) {
      await setTodoDeleted(library, id, true);
      offerUndo(t('todos.deleted', { title }), () => setTodoDeleted(library, id, false));
    },
  };
}
