import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import type { MenuAction, Question, TextQuestion } from '../hooks/useFeedback';
import { describeRule } from '../i18n/describeError';
import { RADIUS, SPACE } from '../theme/tokens';
import { themedStyles, usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Button } from './Button';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

interface QuestionBodyProps {
  question: Question | TextQuestion;
  /** Null when cancelled, and otherwise the text, which is empty for a plain question. */
  onAnswer: (answer: string | null) => void;
}

export function QuestionBody({ question, onAnswer }: QuestionBodyProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const input = 'schema' in question ? question : null;
  const [text, setText] = useState(input?.initialValue ?? '');
  const [brokenRule, setBrokenRule] = useState<string>();
  const field = useRef<TextInput>(null);

  // With `autoFocus`, the modal would not learn which control to give the focus back to.
  useEffect(() => {
    const timer = setTimeout(() => field.current?.focus());
    return () => clearTimeout(timer);
  }, []);

  function submit(): void {
    const parsed = input?.schema.safeParse(text);
    if (parsed?.error) setBrokenRule(parsed.error.issues[0]?.message);
    else onAnswer(parsed?.data ?? '');
  }

  return (
    <>
      {question.message && <AppText tone="secondary">{question.message}</AppText>}
      {input && (
        <TextField
          testID="dialog-input"
          ref={field}
          selectTextOnFocus
          autoCorrect={false}
          label={input.label}
          value={text}
          error={describeRule(brokenRule)}
          onChangeText={setText}
          onSubmitEditing={submit}
          {...input.inputProps}
        />
      )}
      <View style={styles.buttons}>
        <Button
          testID="dialog-cancel"
          variant="secondary"
          label={t('common.cancel')}
          style={styles.button}
          onPress={() => onAnswer(null)}
        />
        <Button
          testID="dialog-confirm"
          variant={question.destructive ? 'danger' : 'primary'}
          label={question.confirmLabel}
          style={styles.button}
          onPress={submit}
        />
      </View>
    </>
  );
}

interface MenuBodyProps {
  actions: MenuAction[];
  onChoose: (action: MenuAction | null) => void;
}

export function MenuBody({ actions, onChoose }: MenuBodyProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <>
      <View>
        {actions.map((action, index) => {
          const tone = action.destructive ? 'error' : 'text';
          return (
            <View key={index} style={action.destructive && index > 0 && styles.setApart}>
              <Touchable testID={action.testID} style={styles.action} onPress={() => onChoose(action)}>
                <action.icon aria-hidden size={22} color={palette[tone]} />
                <AppText tone={tone} style={styles.actionLabel}>
                  {action.label}
                </AppText>
              </Touchable>
            </View>
          );
        })}
      </View>
      <Button variant="secondary" label={t('common.cancel')} onPress={() => onChoose(null)} />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md, marginTop: SPACE.xs },
  button: { flexGrow: 1, flexBasis: 130 },
  action: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  actionLabel: { flex: 1 },
  setApart: { marginTop: SPACE.xs, paddingTop: SPACE.xs, borderTopWidth: 1, borderTopColor: palette.border },
}));
