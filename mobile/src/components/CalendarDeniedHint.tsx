import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useFeedback } from '../hooks/useFeedback';
import { Button } from './Button';
import { ErrorText } from './Field';

export function CalendarDeniedHint(): ReactElement {
  const { t } = useTranslation();
  const { attempt } = useFeedback();
  return (
    <>
      <ErrorText message={t('calendar.denied')} />
      <Button
        variant="secondary"
        label={t('calendar.openSettings')}
        onPress={() => attempt(() => Linking.openSettings())}
      />
    </>
  );
}
