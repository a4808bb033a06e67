import { resetRequestSchema, signInSchema, signUpSchema } from '@class-notes/shared/accounts';
import { PASSWORD_MIN_CHARS } from '@class-notes/shared/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, type Resolver } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../components/Button';
import { ErrorText } from '../components/Field';
import { Notice } from '../components/Notice';
import { ServerAddressForm } from '../components/ServerAddressForm';
import { FormTextField } from '../components/TextField';
import { WelcomePage } from '../components/WelcomePage';
import { useRequest } from '../hooks/useRequest';
import { useChosenServer, useSignIn } from '../hooks/useSignIn';
import { host } from '../platform/host';
import { serverChosen } from '../store/accountSlice';
import { useAppSelector } from '../store/hooks';

const SCHEMAS = { signIn: signInSchema, signUp: signUpSchema, reset: resetRequestSchema };
type Action = keyof typeof SCHEMAS;
type Typed = { email: string; password: string };

export function SignInScreen(): ReactElement {
  const serverUrl = useChosenServer();
  return serverUrl ? <CredentialsForm serverUrl={serverUrl} /> : <ServerAddressForm />;
}

function CredentialsForm({ serverUrl }: { serverUrl: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { user, signOutReason } = useAppSelector((state) => state.account);
  const calls = useSignIn();
  const { isBusy, failure, send } = useRequest();
  const [notice, setNotice] = useState(signOutReason && t(`signIn.${signOutReason}`));
  // The three buttons share the fields, and each has its own rules for them.
  const [pressed] = useState({ action: 'signIn' as Action });
  const form = useForm<Typed>({
    defaultValues: { email: user?.email ?? '', password: '' },
    resolver: (...input) => (zodResolver(SCHEMAS[pressed.action]) as unknown as Resolver<Typed>)(...input),
  });

  async function perform(action: Action, typed: Typed): Promise<void> {
    if (action !== 'reset') return calls.enter(action, typed);
    const { sendsMail } = await calls.askForReset(typed.email);
    setNotice(sendsMail ? t('signIn.resetSent', { email: typed.email }) : t('signIn.resetByOperator'));
  }

  function submit(action: Action): void {
    Object.assign(pressed, { action });
    send(form.handleSubmit((typed) => perform(action, typed)));
  }
  const buttonFor = (action: Action): { label: string; busy: boolean; onPress: () => void } => ({
    label: t(`signIn.${action}`),
    busy: isBusy && pressed.action === action,
    onPress: () => submit(action),
  });

  return (
    <WelcomePage title={t('signIn.title')}>
      {notice && <Notice message={notice} />}
      <FormTextField
        testID="email"
        control={form.control}
        name="email"
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        testID="password"
        control={form.control}
        name="password"
        label={t('signIn.password')}
        hint={t('signIn.passwordHint', { limit: PASSWORD_MIN_CHARS })}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        onSubmitEditing={() => submit('signIn')}
      />
      {failure && <ErrorText message={failure} />}
      <Button testID="sign-in" {...buttonFor('signIn')} />
      <Button testID="sign-up" variant="secondary" {...buttonFor('signUp')} />
      <Button testID="reset-password" variant="quiet" {...buttonFor('reset')} />
      {!host.ownServerUrl && (
        <Button
          testID="change-server"
          variant="quiet"
          label={t('signIn.changeServer', { serverUrl })}
          onPress={() => dispatch(serverChosen(null))}
        />
      )}
    </WelcomePage>
  );
}
