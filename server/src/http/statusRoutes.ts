import { type ServerInfo, serverInfoSchema } from '@class-notes/shared/accounts';
import { readEpoch } from '../db/epoch';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import type { Api } from './api';

export function addStatusRoutes(api: Api, services: Services): void {
  api.get('/livez', { schema: { summary: 'The process answers' } }, () => ({ ok: true }));

  api.get('/readyz', { schema: { summary: 'The database answers' } }, async ({ log }) => {
    await readEpoch(services.db).catch((error: unknown) => {
      log.error({ err: error }, 'database not ready');
      throw new Refusal('unavailable', 'The server cannot reach its database.');
    });
    return { ok: true };
  });

  api.get(
    '/info',
    { schema: { summary: 'What this server is and offers', response: { 200: serverInfoSchema } } },
    (): ServerInfo => ({
      product: 'class-notes',
      signUpOpen: services.config.signUpOpen,
      sendsMail: services.config.mail !== undefined,
    }),
  );
}
