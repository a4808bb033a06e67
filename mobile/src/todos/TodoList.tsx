import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { FLOATING_CLEARANCE_PX } from '../components/FloatingButton';
import type { TodoSummary } from '../db/todos';
import { READING_MAX_PX, SPACE } from '../theme/tokens';
import { isOverdue } from './groups';
import { TodoRow } from './TodoRow';

export type TodoListEntry = TodoSummary | { id: string; heading: ReactElement };

interface TodoListProps {
  entries: TodoListEntry[];
  now: number;
  showSubject?: boolean;
}

/** Headings and items share one flat list, so that only the rows near the screen are drawn. */
export function TodoList({ entries, now, showSubject = false }: TodoListProps): ReactElement {
  return (
    <FlatList
      testID="todo-list"
      data={entries}
      extraData={now}
      initialNumToRender={14}
      windowSize={5}
      contentContainerStyle={styles.content}
      renderItem={({ item }) =>
        'heading' in item ? (
          item.heading
        ) : (
          <TodoRow {...item} overdue={isOverdue(item, now)} showSubject={showSubject} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: READING_MAX_PX,
    padding: SPACE.lg,
    paddingBottom: FLOATING_CLEARANCE_PX,
  },
});
