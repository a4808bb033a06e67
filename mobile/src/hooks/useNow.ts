import { useEffect, useState } from 'react';
import { useOnForeground } from './useOnForeground';

const MINUTE_MS = 60_000;

/** The time, renewed just after each whole minute and when the app comes back to the front. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useOnForeground(() => setNow(Date.now()));
  useEffect(() => {
    const timer = setTimeout(() => setNow(Date.now()), MINUTE_MS - (now % MINUTE_MS) + 1);
    return () => clearTimeout(timer);
  }, [now]);
  return now;
}
