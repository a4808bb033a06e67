import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { startCalendarSync, type CalendarSync } from '../calendar/calendarSync';
import { describeError } from '../i18n/describeError';
import { deviceCalendar } from '../platform/calendar';
import { useAppSelector } from '../store/hooks';
import { useFeedback } from './useFeedback';
import { useLibrary } from './useLibrary';
import { useOnForeground } from './useOnForeground';

/** Keeps the phone's calendar in step with the to-dos. Mount it once while signed in. */
export function useCalendarSync(): void {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const library = useLibrary();
  const calendarId = useAppSelector((state) => state.settings.calendarId);
  const sync = useRef<CalendarSync>(null);

  const chosenId = useEffectEvent(() => calendarId);
  const report = useEffectEvent((error: unknown) =>
    toast({ message: t('calendar.failed', { reason: describeError(error) }), isError: true }),
  );

  useEffect(() => {
    if (!deviceCalendar) return;
    const started = startCalendarSync({
      library,
      calendar: deviceCalendar,
      chosenId: () => chosenId(),
      onError: (error) => report(error),
    });
    sync.current = started;
    return () => started.stop();
  }, [library]);

  useEffect(() => void sync.current?.review(), [library, calendarId]);
  // Access may have been granted in the system's settings meanwhile.
  useOnForeground(() => void sync.current?.review());
}
