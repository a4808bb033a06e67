import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeRule } from '../i18n/describeError';
import { DateTimeInput } from './DateTimeInput';
import type { DateTimeInputProps } from './DateTimeInput.types';
import { Field, useInputStyles, type FieldProps } from './Field';
import { IconButton } from './IconButton';

type DateTimeFieldProps<Values extends FieldValues, Parsed> = Omit<FieldProps, 'error'> &
  Pick<DateTimeInputProps, 'mode' | 'testID'> & {
    control: Control<Values, unknown, Parsed>;
    name: FieldPath<Values>;
    clearable?: boolean;
  };

/** A form's date (`YYYY-MM-DD`) or time of day (`HH:mm`), null while empty. */
export function DateTimeField<Values extends FieldValues, Parsed>({
  control,
  name,
  mode,
  clearable,
  testID,
  ...frame
}: DateTimeFieldProps<Values, Parsed>): ReactElement {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const {
    field: { value, onChange },
    fieldState: { error, invalid },
  } = useController({ control, name });
  const { label } = frame;
  return (
    <Field {...frame} error={describeRule(error?.message)}>
      <View style={[inputStyles.input, styles.box, invalid && inputStyles.invalid]}>
        <DateTimeInput {...{ mode, label, value, onChange, invalid, testID }} />
        {clearable && value !== null && (
          <IconButton
            icon={X}
            tone="secondary"
            label={t('dateTime.clear', { label })}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 0, paddingVertical: 0 },
});
