/** A clock and timers that move only when a test says so. */
export function createManualTime(startMs = Date.now()) {
  const timers = new Set<{ dueAt: number; task: () => void }>();
  let elapsedMs = 0;
  const time = {
    /** Add to it to set the device's clock without moving its timers. */
    skewMs: 0,
    now: () => startMs + elapsedMs + time.skewMs,
    after(delayMs: number, task: () => void) {
      const timer = { dueAt: elapsedMs + delayMs, task };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Fires each timer at its moment, and waits for `settle` before going on. */
    async advance(durationMs: number, settle: () => unknown = () => undefined) {
      const endMs = elapsedMs + durationMs;
      for (;;) {
        const [next] = [...timers].sort((one, other) => one.dueAt - other.dueAt);
        if (!next || next.dueAt > endMs) break;
        timers.delete(next);
        elapsedMs = Math.max(elapsedMs, next.dueAt);
        next.task();
        await settle();
      }
      elapsedMs = endMs;
    },
    countTimers: () => timers.size,
  };
  return time;
}
