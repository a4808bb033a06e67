import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { getCalendars } from 'expo-localization';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { formatDay, formatTime } from '../i18n/format';
import { RADIUS, SPACE, TOUCH_TARGET_PX } from '../theme/tokens';
import { AppText } from './AppText';
import type { DateTimeInputProps } from './DateTimeInput.types';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

const MODES = {
  date: { pattern: 'yyyy-MM-dd', describe: formatDay, iosDisplay: 'inline' },
  time: { pattern: 'HH:mm', describe: formatTime, iosDisplay: 'spinner' },
} as const;

/** Opens the system's picker: a dialog on Android, and a sheet on iOS. */
export function DateTimeInput({ mode, label, value, onChange, testID }: DateTimeInputProps): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState<Date | null>(null);
  const { pattern, describe, iosDisplay } = MODES[mode];
  const text = value ? describe(value) : t(`dateTime.${mode}`);

  function open(): void {
    const start = value ? parse(value, pattern, new Date()) : new Date();
    // The iOS picker reports only changes, so the value that it opens on counts as chosen.
    if (Platform.OS === 'ios') return choose(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (_event, date) => onChange(format(date, pattern)),
    });
  }

  function choose(date: Date): void {
    setShown(date);
    onChange(format(date, pattern));
  }

  return (
    <>
      <Touchable
        testID={testID}
        aria-label={label}
        aria-valuetext={text}
        style={styles.target}
        onPress={open}
      >
        <AppText tone={value ? 'text' : 'muted'}>{text}</AppText>
      </Touchable>
      {shown && (
        <Sheet visible title={label} onClose={() => setShown(null)}>
          <DateTimePicker
            mode={mode}
            display={iosDisplay}
            value={shown}
            style={styles.picker}
            onValueChange={(_event, date) => choose(date)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    minHeight: TOUCH_TARGET_PX,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control,
  },
  picker: { alignSelf: 'center' },
});
