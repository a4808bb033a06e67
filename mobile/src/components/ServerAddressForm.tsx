import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { serverAddressSchema } from '../account/serverAddress';
import { useRequest } from '../hooks/useRequest';
import { useServerChoice } from '../hooks/useSignIn';
import { Button } from './Button';
import { TextField } from './TextField';
import { WelcomePage } from './WelcomePage';

export function ServerAddressForm(): ReactElement {
  const { t } = useTranslation();
  const chooseServer = useServerChoice();
  const { isBusy, failure, send } = useRequest();
  const [address, setAddress] = useState('');
  const submit = (): void => send(() => serverAddressSchema(__DEV__).parseAsync(address).then(chooseServer));
  return (
    <WelcomePage title={t('signIn.serverTitle')}>
      <TextField
        testID="server-address"
        label={t('signIn.serverAddress')}
        hint={t('signIn.serverHint')}
        placeholder="notes.example.org"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={address}
        error={failure}
        onChangeText={setAddress}
        onSubmitEditing={submit}
      />
      <Button testID="connect" label={t('signIn.connect')} busy={isBusy} onPress={submit} />
    </WelcomePage>
  );
}
