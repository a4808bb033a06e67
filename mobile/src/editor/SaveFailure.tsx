import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorText } from '../components/Field';
import { useFeedback } from '../hooks/useFeedback';
import { describeError } from '../i18n/describeError';
import { SPACE } from '../theme/tokens';
import { themedStyles } from '../theme/usePalette';
import type { NoteController } from './noteController';
import { useNoteStatus } from './useNoteController';

/** Says that the note is not being saved, and asks before its text is left behind. */
export function SaveFailure({ note }: { note: NoteController }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const failure = useNoteStatus(note, (status) => status.failure);

  usePreventRemove(failure !== undefined, ({ data }) => {
    const question = { title: t('editor.leaveUnsaved'), confirmLabel: t('editor.leave'), destructive: true };
    void confirm(question).then((discard) => discard && navigation.dispatch(data.action));
  });

  if (failure === undefined) return null;
  return (
    <View testID="save-failure" style={styles.strip}>
      <ErrorText message={t('editor.notSaved', { cause: describeError(failure) })} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm, backgroundColor: palette.errorTint },
}));
