import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeviceCalendars } from '../hooks/useDeviceCalendars';
import { useFeedback } from '../hooks/useFeedback';
import { SPACE } from '../theme/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { CalendarDeniedHint } from './CalendarDeniedHint';
import { ChoiceRow } from './ChoiceRow';

const HINTS = {
  none: 'calendar.inBrowser',
  unasked: 'calendar.unasked',
  granted: 'calendar.chooseHint',
} as const;

/** The calendar that this phone's events go to. */
export function CalendarChoice(): ReactElement | null {
  const { t } = useTranslation();
  const { attempt } = useFeedback();
  const { access, calendars, inUseId, choose, requestAccess } = useDeviceCalendars();
  if (!access) return null;
  const hasNoCalendar = access === 'granted' && calendars.length === 0;

  return (
    <View testID="calendar-choice" style={{ gap: SPACE.sm }}>
      {access === 'denied' ? (
        <CalendarDeniedHint />
      ) : (
        <AppText variant="small" tone="secondary">
          {t(hasNoCalendar ? 'refusals.noCalendar' : HINTS[access])}
        </AppText>
      )}
      {access === 'unasked' && (
        <Button variant="secondary" label={t('calendar.allow')} onPress={() => attempt(requestAccess)} />
      )}
      {calendars.length > 0 && (
        <View role="radiogroup" aria-label={t('calendar.title')}>
          {calendars.map(({ id, title, account }) => (
            <ChoiceRow
              key={id}
              label={title}
              detail={account}
              selected={id === inUseId}
              onPress={() => choose(id)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
