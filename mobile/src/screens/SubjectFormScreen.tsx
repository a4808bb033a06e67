import { subjectInputSchema, type Subject, type SubjectInput } from '@class-notes/shared/records';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ColorChoice } from '../components/ColorChoice';
import { FORM_MAX_PX, FormBody } from '../components/FormBody';
import { Loaded } from '../components/Loaded';
import { Screen } from '../components/Screen';
import { FormTextField } from '../components/TextField';
import { Refusal } from '../db/refusal';
import { saveSubject } from '../db/subjects';
import { useLibrary } from '../hooks/useLibrary';
import { useSubject, useSubjects } from '../hooks/useRecords';
import { describeError } from '../i18n/describeError';
import type { RouteProps } from '../navigation/routes';
import { SUBJECT_COLORS } from '../theme/tokens';

export function SubjectFormScreen({ route }: RouteProps<'SubjectForm'>): ReactElement {
  const { t } = useTranslation();
  const subjectId = route.params?.subjectId;
  const subject = useSubject(subjectId ?? null);
  const subjects = useSubjects();
  return (
    <Screen title={t(subjectId ? 'subjects.editTitle' : 'subjects.newTitle')} maxWidth={FORM_MAX_PX}>
      {subjectId ? (
        <Loaded query={subject}>
          {(stored) => <SubjectFields subjectId={subjectId} initial={stored} />}
        </Loaded>
      ) : (
        <Loaded query={subjects}>
          {(others) => <SubjectFields initial={{ name: '', color: unusedColor(others), detail: null }} />}
        </Loaded>
      )}
    </Screen>
  );
}

function unusedColor(subjects: Subject[]): string {
  const isFree = (color: string): boolean => subjects.every((subject) => subject.color !== color);
  const { blue, green, orange, purple } = SUBJECT_COLORS;
  // The first few subjects get colours that are far apart.
  return [blue, green, orange, purple, ...Object.values(SUBJECT_COLORS)].find(isFree) ?? blue;
}

function SubjectFields({ subjectId, initial }: { subjectId?: string; initial: SubjectInput }): ReactElement {
  const { t } = useTranslation();
  const library = useLibrary();
  const { name, color, detail } = initial;
  const form = useForm({
    resolver: zodResolver(subjectInputSchema),
    defaultValues: { name, color, detail: detail ?? '' },
  });

  async function save(input: SubjectInput): Promise<Subject | undefined> {
    try {
      return await saveSubject(library, input, subjectId);
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'duplicateSubject')) throw error;
      form.setError('name', { message: describeError(error) }, { shouldFocus: true });
      return undefined;
    }
  }

  return (
    <FormBody form={form} save={save}>
      {(submit) => (
        <>
          <FormTextField
            testID="subject-name"
            control={form.control}
            name="name"
            label={t('subjects.name')}
            autoFocus={!subjectId}
            onSubmitEditing={submit}
          />
          <FormTextField
            testID="subject-detail"
            control={form.control}
            name="detail"
            label={t('subjects.detail')}
            onSubmitEditing={submit}
          />
          <Controller
            control={form.control}
            name="color"
            render={({ field }) => <ColorChoice value={field.value} onChange={field.onChange} />}
          />
        </>
      )}
    </FormBody>
  );
}
