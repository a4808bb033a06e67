import type { Subject, TodoItem } from '@class-notes/shared/records';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { offersCalendarFile, shareCalendarFile } from '../calendar/shareCalendarFile';
import { Chip } from '../components/Chip';
import { DateTimeField } from '../components/DateTimeField';
import { Field } from '../components/Field';
import { FormBody } from '../components/FormBody';
import { FormTextField } from '../components/TextField';
import { useFeedback } from '../hooks/useFeedback';
import { useTodoActions } from '../hooks/useTodos';
import { SPACE } from '../theme/tokens';
import { CalendarSwitch } from './CalendarSwitch';
import { todoFormSchema, toFormValues, toTodoInput, type TodoFormValues } from './formValues';
import { MeetingLinkField } from './MeetingLinkField';

const EDITED = { shouldDirty: true };

export function TodoForm({ subject, todo }: { subject: Subject; todo: TodoItem | null }): ReactElement {
  const { t } = useTranslation();
  const { toast, attempt } = useFeedback();
  const actions = useTodoActions();
  const form = useForm<TodoFormValues>({
    resolver: zodResolver(todoFormSchema),
    defaultValues: toFormValues(todo),
  });
  const { control, setValue } = form;
  const [kind, dueDate, meetingId, addToCalendar] = useWatch({
    control,
    name: ['kind', 'dueDate', 'meetingId', 'addToCalendar'],
  });

  async function save(values: TodoFormValues): Promise<TodoItem> {
    const saved = {
      ...(await actions.save(subject.id, toTodoInput(values, todo), todo?.id)),
      subjectName: subject.name,
    };
    if (offersCalendarFile(saved)) {
      const action = { label: t('calendar.getFile'), onPress: () => attempt(() => shareCalendarFile(saved)) };
      toast({ message: t('calendar.saved', { title: saved.title }), action });
    }
    return saved;
  }

  return (
    <FormBody form={form} save={save}>
      {(submit) => (
        <>
          <FormTextField
            control={control}
            name="title"
            testID="todo-title"
            label={t('todos.title')}
            autoFocus={!todo}
            onSubmitEditing={submit}
          />
          <Field label={t('todos.kind')}>
            <View role="radiogroup" aria-label={t('todos.kind')} style={styles.kinds}>
              {todoFormSchema.shape.kind.options.map((option) => (
                <Chip
                  key={option}
                  label={t(`todoKinds.${option}`)}
                  selected={option === kind}
                  onPress={() => setValue('kind', option, EDITED)}
                />
              ))}
            </View>
          </Field>
          <View style={styles.due}>
            <DateTimeField
              control={control}
              name="dueDate"
              mode="date"
              clearable
              testID="todo-due-date"
              label={t('todos.dueDate')}
              style={styles.duePart}
            />
            <DateTimeField
              control={control}
              name="dueTime"
              mode="time"
              clearable
              testID="todo-due-time"
              label={t('todos.dueTime')}
              hint={t('todos.dueTimeHint')}
              style={styles.duePart}
            />
          </View>
          <FormTextField
            control={control}
            name="notes"
            testID="todo-notes"
            label={t('todos.notes')}
            multiline
          />
          <MeetingLinkField
            subjectId={subject.id}
            value={meetingId}
            onChange={(id) => setValue('meetingId', id, EDITED)}
          />
          <CalendarSwitch
            value={addToCalendar}
            hasDueDate={dueDate !== null}
            onChange={(isOn) => setValue('addToCalendar', isOn, EDITED)}
          />
        </>
      )}
    </FormBody>
  );
}

const styles = StyleSheet.create({
  kinds: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  due: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.lg },
  duePart: { flexGrow: 1, flexBasis: 200 },
});
