import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { offersCalendarFile, shareCalendarFile } from '../calendar/shareCalendarFile';
import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { IconButton } from '../components/IconButton';
import { Touchable } from '../components/Touchable';
import type { TodoSummary } from '../db/todos';
import { useFeedback } from '../hooks/useFeedback';
import { useTodoActions } from '../hooks/useTodos';
import { formatDay, formatTime } from '../i18n/format';
import { SPACE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

/** The item's fields come as props of their own, so that a row is drawn again only when one has changed. */
interface TodoRowProps extends TodoSummary {
  overdue: boolean;
  showSubject: boolean;
}

export const TodoRow = memo(function TodoRow({ overdue, showSubject, ...todo }: TodoRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const { attempt } = useFeedback();
  const { tick } = useTodoActions();
  const { id, title, done, dueAt } = todo;
  const Box = done ? SquareCheck : Square;
  const details = [showSubject && todo.subjectName, t(`todoKinds.${todo.kind}`), todo.meetingTitle];

  return (
    <Card flush testID="todo-row" stripe={showSubject ? todo.subjectColor : undefined} style={styles.card}>
      <Touchable
        role="checkbox"
        aria-checked={done}
        aria-label={title}
        style={styles.box}
        onPress={() => attempt(() => tick(todo, !done))}
      >
        <Box aria-hidden size={24} color={done ? palette.accent : palette.secondary} />
      </Touchable>
      <Touchable
        testID="open-todo"
        style={styles.text}
        onPress={() => navigation.navigate('TodoForm', { todoId: id })}
      >
        <AppText variant="strong" tone={done ? 'secondary' : 'text'} style={done && styles.struck}>
          {title}
        </AppText>
        {dueAt && (
          <AppText variant="small" tone={overdue ? 'error' : 'secondary'}>
            {t(overdue ? 'todos.overdueSince' : 'todos.due', {
              day: formatDay(dueAt),
              time: formatTime(dueAt),
            })}
          </AppText>
        )}
        <AppText variant="small" tone="secondary" numberOfLines={2}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </Touchable>
      {offersCalendarFile(todo) && (
        <IconButton
          icon={CalendarPlus}
          tone="secondary"
          label={t('calendar.getFileFor', { title })}
          style={styles.file}
          onPress={() => attempt(() => shareCalendarFile(todo))}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginBottom: SPACE.sm },
  box: { width: 48, alignItems: 'center', paddingTop: SPACE.md },
  text: { flex: 1, padding: SPACE.md, paddingLeft: SPACE.xs },
  struck: { textDecorationLine: 'line-through' },
  file: { margin: SPACE.xs },
});
