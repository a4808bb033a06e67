import { addAuthRoutes } from './auth/routes';
import { bearerTokenOf, userIdOfToken } from './auth/signIns';
import type { Api } from './http/api';
import { addPdfRoutes } from './pdf/routes';
import type { Services } from './services';
import { addSyncRoutes } from './sync/routes';

/** Each of these runs only for a signed-in user, and finds that user in `request.userId`. */
const SIGNED_IN_ROUTES: ((api: Api, services: Services) => void)[] = [addSyncRoutes, addPdfRoutes];

export async function addRoutes(api: Api, services: Services): Promise<void> {
  addAuthRoutes(api, services);

  await api.register((scope: Api, _options, done) => {
    scope.decorateRequest('userId', '');
    scope.addHook('onRequest', async (request) => {
      request.userId = await userIdOfToken(services, bearerTokenOf(request));
    });
    for (const add of SIGNED_IN_ROUTES) add(scope, services);
    done();
  });
}
