import type { Library } from '../db/library';
import { isCalendarBehind, reconcileCalendar } from './reconcile';
import type { DeviceCalendar } from './types';

export interface CalendarSync {
  /** Reads the calendar even if no to-do has changed, since another phone or the choice may have. Never rejects. */
  review(): Promise<void>;
  stop(): void;
}

interface CalendarSyncOptions {
  library: Library;
  calendar: DeviceCalendar;
  chosenId: () => string | null;
  /** Called for the first failure after a pass that went well. Each later change tries again. */
  onError: (error: unknown) => void;
}

/** Keeps the calendar in step with the to-dos, whether the user or sync changed them. One pass runs at a time. */
export function startCalendarSync({
  library,
  calendar,
  chosenId,
  onError,
}: CalendarSyncOptions): CalendarSync {
  let lastPass = Promise.resolve();
  let waiting: { thorough: boolean } | null = null;
  let failing = false;
  let stopped = false;

  async function pass(thorough: boolean): Promise<void> {
    const behind = await isCalendarBehind(library);
    if (!behind && !thorough) return;
    let access = await calendar.access();
    // The switch was turned on elsewhere, so this phone has never asked.
    if (access === 'unasked' && behind) access = await calendar.requestAccess();
    if (access === 'granted') await reconcileCalendar(library, calendar, chosenId());
    failing = false;
  }

  function schedule(thorough: boolean): Promise<void> {
    if (waiting) {
      waiting.thorough ||= thorough;
      return lastPass;
    }
    const request = (waiting = { thorough });
    lastPass = lastPass
      .then(() => {
        waiting = null;
        return stopped ? undefined : pass(request.thorough);
      })
      .catch((error) => {
        if (!failing && !stopped) onError(error);
        failing = true;
      });
    return lastPass;
  }

  const unsubscribe = library.subscribe((changes) => {
    if (changes.some(({ topic }) => topic === 'TodoItem' || topic === 'Subject')) void schedule(false);
  });

  return {
    review: () => schedule(true),
    stop() {
      stopped = true;
      unsubscribe();
    },
  };
}
