import { useState } from 'react';
import { describeError } from '../i18n/describeError';

interface RequestState {
  isBusy: boolean;
  failure: string | undefined;
  /** Does nothing while an earlier call is under way. */
  send: (request: () => Promise<unknown>) => void;
}

/** Tracks a request whose failure is shown beside its button. */
export function useRequest(): RequestState {
  const [isBusy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  function send(request: () => Promise<unknown>): void {
    if (isBusy) return;
    setBusy(true);
    setFailure(undefined);
    request()
      .catch((error: unknown) => setFailure(describeError(error)))
      .finally(() => setBusy(false));
  }
  return { isBusy, failure, send };
}
