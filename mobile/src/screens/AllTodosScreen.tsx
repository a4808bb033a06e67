import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Loaded } from '../components/Loaded';
import { Screen } from '../components/Screen';
import type { TodoSummary } from '../db/todos';
import { useNow } from '../hooks/useNow';
import { useOpenTodos } from '../hooks/useTodos';
import type { RouteProps } from '../navigation/routes';
import { firstDayOfWeek } from '../platform/week';
import { READING_MAX_PX, SPACE } from '../theme/tokens';
import { groupTodos } from '../todos/groups';
import { TodoList, type TodoListEntry } from '../todos/TodoList';

function GroupedTodos({ todos }: { todos: TodoSummary[] }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const entries = groupTodos(todos, now, firstDayOfWeek()).flatMap((group, index): TodoListEntry[] => [
    {
      id: group.name,
      heading: (
        <AppText
          variant="section"
          tone={group.name === 'overdue' ? 'error' : 'secondary'}
          headingLevel={2}
          style={[styles.heading, index > 0 && styles.following]}
        >
          {t('todos.groupHeading', { name: t(`todoGroups.${group.name}`), count: group.todos.length })}
        </AppText>
      ),
    },
    ...group.todos,
  ]);
  return <TodoList entries={entries} now={now} showSubject />;
}

export function AllTodosScreen({ navigation }: RouteProps<'AllTodos'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen testID="all-todos-screen" title={t('todos.all')} maxWidth={READING_MAX_PX}>
      <Loaded query={useOpenTodos()}>
        {(todos) =>
          todos.length > 0 ? (
            <GroupedTodos todos={todos} />
          ) : (
            <EmptyState icon={ListChecks} title={t('todos.allEmpty')} hint={t('todos.allEmptyHint')}>
              <Button label={t('todos.goToSubjects')} onPress={() => navigation.popTo('Subjects')} />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: SPACE.sm },
  following: { marginTop: SPACE.lg },
});
