import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { calendarInUse } from '../calendar/reconcile';
import type { CalendarAccess, CalendarSummary } from '../calendar/types';
import { deviceCalendar } from '../platform/calendar';
import { useAppSelector } from '../store/hooks';
import { calendarChosen } from '../store/settingsSlice';
import { useFeedback } from './useFeedback';
import { useOnForeground } from './useOnForeground';

interface Found {
  /** `none` in browsers, and undefined until the phone has answered. */
  access?: CalendarAccess | 'none';
  calendars: CalendarSummary[];
}

interface DeviceCalendars extends Found {
  inUseId: string | undefined;
  choose: (calendarId: string) => void;
  /** Resolves to false if the user refuses, or refused earlier. */
  requestAccess: () => Promise<boolean>;
}

async function findCalendars(): Promise<Found> {
  if (!deviceCalendar) return { access: 'none', calendars: [] };
  const access = await deviceCalendar.access();
  return { access, calendars: access === 'granted' ? await deviceCalendar.calendars() : [] };
}

export function useDeviceCalendars(): DeviceCalendars {
  const dispatch = useDispatch();
  const { attempt } = useFeedback();
  const chosenId = useAppSelector((state) => state.settings.calendarId);
  const [found, setFound] = useState<Found>({ calendars: [] });

  useEffect(() => attempt(() => findCalendars().then(setFound)), [attempt]);
  useOnForeground(() => attempt(() => findCalendars().then(setFound)));

  return {
    ...found,
    inUseId: calendarInUse(found.calendars, chosenId)?.id,
    choose: (calendarId) => void dispatch(calendarChosen(calendarId)),
    async requestAccess() {
      if (!deviceCalendar) return true;
      const access = await deviceCalendar.requestAccess();
      setFound(await findCalendars());
      return access === 'granted';
    },
  };
}
