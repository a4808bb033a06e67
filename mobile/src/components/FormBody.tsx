import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLeaveQuestion } from '../hooks/useLeaveQuestion';
import { useRequest } from '../hooks/useRequest';
import { SPACE } from '../theme/tokens';
import { Button } from './Button';
import { ErrorText } from './Field';

export const FORM_MAX_PX = 560;

interface FormBodyProps<Values extends FieldValues, Parsed, Saved> {
  form: UseFormReturn<Values, unknown, Parsed>;
  /** May call `form.setError` and return undefined, to stay on the form. */
  save: (values: Parsed) => Promise<Saved | undefined>;
  /** Where to go after saving. Back, unless given. */
  onSaved?: (saved: Saved) => void;
  children: (submit: () => void) => ReactNode;
}

/** A form's fields and Save button. It shows a failed save, and asks before typed text is thrown away. */
export function FormBody<Values extends FieldValues, Parsed, Saved>({
  form,
  save,
  onSaved,
  children,
}: FormBodyProps<Values, Parsed, Saved>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [saved, setSaved] = useState<Saved>();
  const { isBusy, failure, send } = useRequest();
  const { isDirty } = form.formState;
  const isDone = saved !== undefined;

  useLeaveQuestion(isDirty && !isBusy && !isDone, {
    title: t('forms.discardTitle'),
    confirmLabel: t('forms.discard'),
  });

  const leave = useEffectEvent((result: Saved) => (onSaved ? onSaved(result) : navigation.goBack()));
  useEffect(() => {
    if (saved !== undefined) leave(saved);
  }, [saved]);

  function submit(): void {
    if (!isDone) send(form.handleSubmit(async (values) => setSaved(await save(values))));
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.fields, { paddingBottom: SPACE.lg + insets.bottom }]}
    >
      {children(submit)}
      {failure && <ErrorText message={failure} />}
      <Button testID="save" label={t('common.save')} busy={isBusy} onPress={submit} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACE.lg, padding: SPACE.lg } });
