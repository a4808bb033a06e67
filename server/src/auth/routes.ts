import { signInSchema, signUpSchema } from '@class-notes/shared/accounts';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { createAccount, signInWithPassword } from './accounts';
import { bearerTokenOf, endSignIn } from './signIns';

export function addAuthRoutes(api: Api, services: Services): void {
  api.post('/auth/signup', { schema: { body: signUpSchema } }, ({ body }) => createAccount(services, body));
  api.post('/auth/signin', { schema: { body: signInSchema } }, ({ body }) =>
    signInWithPassword(services, body),
  );
  api.post('/auth/signout', async (request, reply) => {
    await endSignIn(services.db, bearerTokenOf(request));
    return reply.status(204).send();
  });
}
