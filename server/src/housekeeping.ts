import { forgetOldAttempts } from './auth/attempts';
import { forgetOldResetLinks } from './auth/resetLinks';
import { HOUR_MS } from './durations';
import { purgeFiles } from './files/purge';
import type { Api } from './http/api';
import type { Store } from './services';

/** Runs at start, and then every hour until the server closes. */
export function keepHouse(api: Api, store: Store): void {
  const closing = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  let round: Promise<void> | undefined;

  async function runRound(): Promise<void> {
    try {
      await purgeFiles(store, closing.signal);
      await forgetOldAttempts(store);
      await forgetOldResetLinks(store);
    } catch (error) {
      api.log.error({ err: error }, 'purge failed');
    }
    timer = setTimeout(startRound, HOUR_MS).unref();
  }
  function startRound(): void {
    round = runRound();
  }

  api.addHook('onListen', startRound);
  api.addHook('onClose', async () => {
    closing.abort();
    await round;
    clearTimeout(timer);
  });
}
