import type { TodoItem } from '@class-notes/shared/records';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FORM_MAX_PX } from '../components/FormBody';
import { IconButton } from '../components/IconButton';
import { Loaded } from '../components/Loaded';
import { Screen } from '../components/Screen';
import { useFeedback } from '../hooks/useFeedback';
import { useSubject } from '../hooks/useRecords';
import { useTodo, useTodoActions } from '../hooks/useTodos';
import type { RouteProps } from '../navigation/routes';
import { TodoForm } from '../todos/TodoForm';

export function TodoFormScreen({ route, navigation }: RouteProps<'TodoForm'>): ReactElement {
  const { t } = useTranslation();
  const { attempt } = useFeedback();
  const { remove } = useTodoActions();
  const { todoId, subjectId } = route.params ?? {};
  const todoQuery = useTodo(todoId ?? null);
  // The form keeps the item as it was opened, so that sync never takes typed text away.
  const [todo, setTodo] = useState<TodoItem | null>(null);
  if (!todo && todoQuery.data) setTodo(todoQuery.data);
  const subjectQuery = useSubject(todoId ? (todo?.subjectId ?? null) : (subjectId ?? ''));

  // The form is gone before the screen is left, or it would ask about unsaved changes.
  const [isRemoved, setIsRemoved] = useState(false);
  useEffect(() => {
    if (isRemoved) navigation.goBack();
  }, [isRemoved, navigation]);

  return (
    <Screen
      testID="todo-form-screen"
      title={t(todoId ? 'todos.editTitle' : 'todos.newTitle')}
      subtitle={subjectQuery.data?.name}
      maxWidth={FORM_MAX_PX}
      actions={
        todo && (
          <IconButton
            testID="delete-todo"
            icon={Trash}
            tone="error"
            label={t('todos.delete')}
            onPress={() => attempt(() => remove(todo).then(() => setIsRemoved(true)))}
          />
        )
      }
    >
      {todoId && !todo ? (
        <Loaded query={todoQuery}>{() => null}</Loaded>
      ) : (
        <Loaded query={subjectQuery}>
          {(subject) => !isRemoved && <TodoForm subject={subject} todo={todo} />}
        </Loaded>
      )}
    </Screen>
  );
}
