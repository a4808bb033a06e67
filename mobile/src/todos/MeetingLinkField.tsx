import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ChoiceRow } from '../components/ChoiceRow';
import { Field, useInputStyles } from '../components/Field';
import { Sheet } from '../components/Sheet';
import { Touchable } from '../components/Touchable';
import { useMeetings } from '../hooks/useRecords';
import { formatDay } from '../i18n/format';
import { SPACE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';

const MEETINGS_PER_PAGE = 40;

interface MeetingLinkFieldProps {
  subjectId: string;
  value: string | null;
  onChange: (meetingId: string | null) => void;
}

export function MeetingLinkField({ subjectId, value, onChange }: MeetingLinkFieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const inputStyles = useInputStyles();
  const meetings = useMeetings(subjectId).data ?? [];
  const [isOpen, setIsOpen] = useState(false);
  const [shownCount, setShownCount] = useState(MEETINGS_PER_PAGE);
  // A deleted meeting is not found here, so the item reads as unlinked.
  const linked = meetings.find(({ id }) => id === value);
  const text = linked?.title ?? t('todos.noMeeting');

  function choose(meetingId: string | null): void {
    onChange(meetingId);
    setIsOpen(false);
  }

  return (
    <Field label={t('todos.meeting')}>
      <Touchable
        testID="todo-meeting"
        aria-label={t('todos.meetingIs', { title: text })}
        style={[inputStyles.input, styles.box]}
        onPress={() => setIsOpen(true)}
      >
        <AppText tone={linked ? 'text' : 'muted'} style={styles.text}>
          {text}
        </AppText>
        <ChevronDown aria-hidden size={20} color={palette.secondary} />
      </Touchable>
      {isOpen && (
        <Sheet visible title={t('todos.meeting')} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={t('todos.meeting')}>
            <ChoiceRow label={t('todos.noMeeting')} selected={!linked} onPress={() => choose(null)} />
            {meetings.slice(0, shownCount).map(({ id, title, date }) => (
              <ChoiceRow
                key={id}
                label={title}
                detail={formatDay(date)}
                selected={id === value}
                onPress={() => choose(id)}
              />
            ))}
          </View>
          {meetings.length > shownCount && (
            <Button
              variant="quiet"
              label={t('todos.earlierMeetings')}
              onPress={() => setShownCount(2 * shownCount)}
            />
          )}
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flex: 1 },
});
