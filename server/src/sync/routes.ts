import { MEGABYTE } from '@class-notes/shared/limits';
import {
  pullQuerySchema,
  pullReplySchema,
  pushOpSchema,
  pushQuerySchema,
  pushReplySchema,
} from '@class-notes/shared/sync';
import { z } from 'zod';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { pullPage } from './pull';
import { pushOps } from './push';

const PUSH_MAX_BYTES = 16 * MEGABYTE;
const PUSH_MAX_OPS = 10_000;

const opsSchema = z
  .array(z.union([pushOpSchema, z.unknown().describe('Anything else is refused on its own.')]))
  .max(PUSH_MAX_OPS);

export function addSyncRoutes(api: Api, services: Services): void {
  void api.register((scope: Api, _options, done) => {
    // By default a `__proto__` key in one op would fail the whole push.
    scope.removeContentTypeParser('application/json');
    scope.addContentTypeParser(
      'application/json',
      { parseAs: 'string' },
      scope.getDefaultJsonParser('remove', 'remove'),
    );
    scope.post(
      '/sync/push',
      {
        bodyLimit: PUSH_MAX_BYTES,
        schema: {
          summary: "Store a device's changes",
          querystring: pushQuerySchema,
          body: opsSchema,
          response: { 200: pushReplySchema },
        },
      },
      ({ userId, body, query }) => pushOps(services, userId, body, query),
    );
    done();
  });

  api.get(
    '/sync/pull',
    {
      schema: {
        summary: 'Get one page of changed records, deleted ones included',
        querystring: pullQuerySchema,
        response: { 200: pullReplySchema },
      },
    },
    async ({ userId, query }, reply) => {
      const json = await pullPage(services.db, userId, query);
      // Fastify sends a string as it stands.
      return reply.type('application/json').send(json as never);
    },
  );
}
