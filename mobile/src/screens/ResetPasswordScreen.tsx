import { resetConfirmSchema } from '@class-notes/shared/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { ErrorText } from '../components/Field';
import { Notice } from '../components/Notice';
import { FormTextField } from '../components/TextField';
import { WelcomePage } from '../components/WelcomePage';
import { useRequest } from '../hooks/useRequest';
import { useSignIn } from '../hooks/useSignIn';
import { host } from '../platform/host';

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const calls = useSignIn();
  const { isBusy, failure, send } = useRequest();
  const [isDone, setDone] = useState(false);
  const form = useForm({
    resolver: zodResolver(resetConfirmSchema),
    defaultValues: { token: host.resetToken ?? '', password: '' },
  });
  const submit = (): void =>
    send(
      form.handleSubmit(({ token, password }) =>
        calls.setNewPassword(token, password).then(() => setDone(true)),
      ),
    );

  return (
    <WelcomePage title={t('signIn.newPasswordTitle')}>
      {isDone ? (
        <Notice message={t('signIn.passwordChanged')} />
      ) : (
        <>
          <FormTextField
            testID="password"
            control={form.control}
            name="password"
            label={t('signIn.newPassword')}
            autoFocus
            secureTextEntry
            autoComplete="new-password"
            onSubmitEditing={submit}
          />
          {failure && <ErrorText message={failure} />}
          <Button testID="save" label={t('signIn.setPassword')} busy={isBusy} onPress={submit} />
        </>
      )}
      <Button
        variant={isDone ? 'primary' : 'quiet'}
        label={t('signIn.goToSignIn')}
        onPress={() => host.restart()}
      />
    </WelcomePage>
  );
}
