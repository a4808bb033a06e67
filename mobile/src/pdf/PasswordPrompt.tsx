import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { TextField } from '../components/TextField';

interface PasswordPromptProps {
  wasWrong: boolean;
  onSubmit: (password: string) => void;
}

export function PasswordPrompt({ wasWrong, onSubmit }: PasswordPromptProps): ReactElement {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const submit = (): void => onSubmit(password);
  return (
    <EmptyState icon={Lock} title={t('pdfPassword.title')} hint={t('pdfPassword.hint')}>
      <TextField
        testID="pdf-password"
        label={t('pdfPassword.label')}
        error={wasWrong ? t('pdfPassword.wrong') : undefined}
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        // Keeps a password manager from offering the account's password.
        autoComplete="one-time-code"
        returnKeyType="go"
        style={styles.control}
      />
      <Button testID="pdf-unlock" label={t('pdfPassword.open')} style={styles.control} onPress={submit} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ control: { width: '100%', maxWidth: 320 } });
