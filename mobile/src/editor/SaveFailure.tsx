import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorText } from '../components/Field';
import { useLeaveQuestion } from '../hooks/useLeaveQuestion';
import { describeError } from '../i18n/describeError';
import { SPACE } from '../theme/tokens';
import { themedStyles } from '../theme/usePalette';
import type { NoteController } from './noteController';
import { useNoteStatus } from './useNoteController';

/** Says that the note is not being saved, and asks before its text is left behind. */
export function SaveFailure({ note }: { note: NoteController }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const failure = useNoteStatus(note, (status) => status.failure);

  useLeaveQuestion(failure !== undefined, {
    title: t('editor.leaveUnsaved'),
    confirmLabel: t('editor.leave'),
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
