import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { FloatingButton } from '../components/FloatingButton';
import { Loaded } from '../components/Loaded';
import { Touchable } from '../components/Touchable';
import type { TodoSummary } from '../db/todos';
import { useNow } from '../hooks/useNow';
import { useSubjectTodos } from '../hooks/useTodos';
import { RADIUS, SPACE, TOUCH_TARGET_PX } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { TodoList, type TodoListEntry } from '../todos/TodoList';

function OpenThenCompleted({ todos }: { todos: TodoSummary[] }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const completed = todos.filter(({ done }) => done);
  const Chevron = isExpanded ? ChevronDown : ChevronRight;

  const heading = (
    <Touchable
      testID="completed-toggle"
      aria-expanded={isExpanded}
      style={styles.toggle}
      onPress={() => setIsExpanded(!isExpanded)}
    >
      <Chevron aria-hidden size={20} color={palette.secondary} />
      <AppText variant="section" tone="secondary">
        {t('todos.completed', { count: completed.length })}
      </AppText>
    </Touchable>
  );
  const entries: TodoListEntry[] = [
    ...todos.filter(({ done }) => !done),
    ...(completed.length > 0 ? [{ id: 'completed', heading }] : []),
    ...(isExpanded ? completed : []),
  ];
  return <TodoList entries={entries} now={now} />;
}

export function SubjectTodosTab({ subjectId }: { subjectId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const add = {
    testID: 'add-todo',
    label: t('todos.add'),
    onPress: () => navigation.navigate('TodoForm', { subjectId }),
  };
  return (
    <Loaded query={useSubjectTodos(subjectId)}>
      {(todos) =>
        todos.length > 0 ? (
          <>
            <OpenThenCompleted todos={todos} />
            <FloatingButton aboveTabs {...add} />
          </>
        ) : (
          <EmptyState icon={ListChecks} title={t('todos.subjectEmpty')} hint={t('todos.subjectEmptyHint')}>
            <Button {...add} />
          </EmptyState>
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: TOUCH_TARGET_PX,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginBottom: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
  },
});
