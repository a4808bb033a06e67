import type { ReactElement, Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { describeRule } from '../i18n/describeError';
import { usePalette } from '../theme/usePalette';
import { Field, useInputStyles, type FieldProps } from './Field';

type TextFieldProps = FieldProps & Omit<TextInputProps, 'style'> & { ref?: Ref<TextInput> };

export function TextField({ label, hint, error, style, ...props }: TextFieldProps): ReactElement {
  const styles = useInputStyles();
  const palette = usePalette();
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={palette.muted}
        {...props}
        style={[styles.input, props.multiline && styles.multiline, Boolean(error) && styles.invalid]}
      />
    </Field>
  );
}

/** A text field bound to a form whose rules come from a shared schema. */
export function FormTextField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...props
}: TextFieldProps & { control: Control<Values, unknown, Parsed>; name: FieldPath<Values> }): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={describeRule(error?.message)}
      {...props}
    />
  );
}
