import { addAccountRoutes, addAuthRoutes } from './auth/routes';
import { bearerTokenOf, userIdOfToken } from './auth/signIns';
import { addFileRoutes } from './files/routes';
import type { Api } from './http/api';
import { addStatusRoutes } from './http/statusRoutes';
import { addPdfRoutes } from './pdf/routes';
import type { Services } from './services';
import { addSyncRoutes } from './sync/routes';

/** Each of these runs only for a signed-in user, and finds that user in `request.userId`. */
const SIGNED_IN_ROUTES: ((api: Api, services: Services) => void)[] = [
  addAccountRoutes,
  addFileRoutes,
  addSyncRoutes,
  addPdfRoutes,
];

export async function addRoutes(api: Api, services: Services): Promise<void> {
  addStatusRoutes(api, services);
  addAuthRoutes(api, services);

  await api.register((scope: Api, _options, done) => {
    scope.decorateRequest('userId', '');
    scope.addHook('onRequest', async (request) => {
      request.userId = await userIdOfToken(services, bearerTokenOf(request));
    });
    scope.addHook('onRoute', (route) => {
      route.schema = { ...route.schema, security: [{ token: [] }] };
    });
    for (const add of SIGNED_IN_ROUTES) add(scope, services);
    done();
  });
}
