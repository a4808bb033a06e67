import {
  resetConfirmSchema,
  resetRequestSchema,
  signedInSchema,
  signInSchema,
  signUpSchema,
  storageUseSchema,
} from '@class-notes/shared/accounts';
import { HOUR_MS } from '../durations';
import { type Api, NO_CONTENT } from '../http/api';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { createAccount, eraseAccount, signInWithPassword, storageUsedBy } from './accounts';
import { spendAttempt } from './attempts';
import { redeemResetLink } from './resetLinks';
import { mailResetLink } from './resetMail';
import { bearerTokenOf, endSignIn } from './signIns';

/** Enough for the largest lecture hall, whose students all have one address. */
const PER_ADDRESS = { most: 1000, windowMs: HOUR_MS };

export function addAuthRoutes(api: Api, services: Services): void {
  const response = { 200: signedInSchema };

  api.post(
    '/auth/signup',
    { schema: { summary: 'Create an account and sign in', body: signUpSchema, response } },
    async ({ body, ip }) => {
      if (!services.config.signUpOpen)
        throw new Refusal('sign-up-closed', 'This server takes no new accounts.');
      await spendAttempt(services, { key: `sign-ups from ${ip}`, ...PER_ADDRESS });
      return createAccount(services, body);
    },
  );

  api.post('/auth/signin', { schema: { summary: 'Sign in', body: signInSchema, response } }, ({ body, ip }) =>
    signInWithPassword(services, body, ip),
  );

  api.post(
    '/auth/signout',
    { schema: { summary: 'End the sign-in of the token that is sent', response: NO_CONTENT } },
    async (request, reply) => {
      await endSignIn(services.db, bearerTokenOf(request));
      return reply.status(204).send();
    },
  );

  const mailings = new Set<Promise<void>>();
  api.addHook('onClose', async () => void (await Promise.all(mailings)));
  api.post(
    '/auth/reset',
    {
      schema: {
        summary: 'Mail a reset link. The answer is the same for an unknown address.',
        body: resetRequestSchema,
        response: NO_CONTENT,
      },
    },
    async ({ body, ip }, reply) => {
      await spendAttempt(services, { key: `resets from ${ip}`, ...PER_ADDRESS });
      const mailing = mailResetLink(services, body.email)
        .catch((error: unknown) => api.log.error({ err: error }, 'reset link not mailed'))
        .finally(() => mailings.delete(mailing));
      mailings.add(mailing);
      return reply.status(204).send();
    },
  );

  api.post(
    '/auth/reset/confirm',
    {
      schema: {
        summary: "Set a new password with a reset link's token",
        body: resetConfirmSchema,
        response: NO_CONTENT,
      },
    },
    async ({ body }, reply) => {
      await redeemResetLink(services, body);
      return reply.status(204).send();
    },
  );
}

export function addAccountRoutes(api: Api, services: Services): void {
  api.get(
    '/account/storage',
    { schema: { summary: 'Storage used, and the cap', response: { 200: storageUseSchema } } },
    async ({ userId }) => ({
      usedBytes: await storageUsedBy(services.db, userId),
      capBytes: services.config.storageCapBytes,
    }),
  );

  api.delete(
    '/account',
    { schema: { summary: 'Delete the account with all its records and files', response: NO_CONTENT } },
    async ({ userId }, reply) => {
      await eraseAccount(services, userId);
      return reply.status(204).send();
    },
  );
}
