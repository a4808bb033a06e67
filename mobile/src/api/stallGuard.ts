export interface Timers {
  /** Returns the function that cancels the timer. */
  after(delayMs: number, task: () => void): () => void;
}

export const SYSTEM_TIMERS: Timers = {
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
};

interface GuardOptions {
  timers: Timers;
  stallMs: number;
  cancel?: AbortSignal;
}

/** Aborts a request only when it makes no progress for `stallMs`, however long it takes in all. */
export async function guardAgainstStall<Reply>(
  { timers, stallMs, cancel }: GuardOptions,
  request: (signal: AbortSignal, onProgress: () => void) => Promise<Reply>,
): Promise<Reply> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let stopTimer = timers.after(stallMs, abort);
  let ended = false;
  cancel?.addEventListener('abort', abort);
  if (cancel?.aborted) abort();
  try {
    return await request(controller.signal, () => {
      stopTimer();
      if (!ended) stopTimer = timers.after(stallMs, abort);
    });
  } finally {
    ended = true;
    stopTimer();
    cancel?.removeEventListener('abort', abort);
  }
}
