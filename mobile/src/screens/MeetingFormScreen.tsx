import { meetingInputSchema, type Meeting, type MeetingInput } from '@class-notes/shared/records';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '../components/DateTimeField';
import { FORM_MAX_PX, FormBody } from '../components/FormBody';
import { Loaded } from '../components/Loaded';
import { Screen } from '../components/Screen';
import { FormTextField } from '../components/TextField';
import { createMeeting, editMeeting } from '../db/meetings';
import { useLibrary } from '../hooks/useLibrary';
import { useMeeting, useMeetings } from '../hooks/useRecords';
import { toDayValue } from '../i18n/format';
import type { RouteProps } from '../navigation/routes';
import { SPACE } from '../theme/tokens';

export function MeetingFormScreen({ route, navigation }: RouteProps<'MeetingForm'>): ReactElement {
  const { t } = useTranslation();
  const library = useLibrary();
  const { subjectId = '', meetingId } = route.params ?? {};
  const meeting = useMeeting(meetingId ?? null);
  const siblings = useMeetings(meetingId ? null : subjectId);

  function suggestMeeting(others: { title: string }[]): MeetingInput {
    const titleOf = (number: number): string => t('meetings.defaultTitle', { number });
    let number = others.length + 1;
    while (others.some(({ title }) => title === titleOf(number))) number++;
    return { title: titleOf(number), date: toDayValue(new Date()), startTime: null, endTime: null };
  }

  return (
    <Screen title={t(meetingId ? 'meetings.editTitle' : 'meetings.newTitle')} maxWidth={FORM_MAX_PX}>
      {meetingId ? (
        <Loaded query={meeting}>
          {(stored) => (
            <MeetingFields initial={stored} save={(input) => editMeeting(library, meetingId, input)} />
          )}
        </Loaded>
      ) : (
        <Loaded query={siblings}>
          {(others) => (
            <MeetingFields
              initial={suggestMeeting(others)}
              save={(input) => createMeeting(library, subjectId, input)}
              onSaved={({ id }) => navigation.replace('Meeting', { meetingId: id })}
            />
          )}
        </Loaded>
      )}
    </Screen>
  );
}

interface MeetingFieldsProps {
  initial: MeetingInput;
  save: (input: MeetingInput) => Promise<Meeting>;
  onSaved?: (meeting: Meeting) => void;
}

function MeetingFields({
  initial: { title, date, startTime, endTime },
  ...props
}: MeetingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(meetingInputSchema),
    defaultValues: { title, date, startTime, endTime },
  });

  const time = { control: form.control, mode: 'time', clearable: true, style: styles.time } as const;

  return (
    <FormBody form={form} {...props}>
      {(submit) => (
        <>
          <FormTextField
            testID="meeting-title"
            control={form.control}
            name="title"
            label={t('meetings.title')}
            autoFocus
            selectTextOnFocus
            onSubmitEditing={submit}
          />
          <DateTimeField
            testID="meeting-date"
            control={form.control}
            name="date"
            mode="date"
            label={t('meetings.date')}
          />
          <View style={styles.times}>
            <DateTimeField
              testID="meeting-start"
              name="startTime"
              label={t('meetings.startTime')}
              {...time}
            />
            <DateTimeField testID="meeting-end" name="endTime" label={t('meetings.endTime')} {...time} />
          </View>
        </>
      )}
    </FormBody>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.lg },
  time: { flexGrow: 1, flexBasis: 200 },
});
