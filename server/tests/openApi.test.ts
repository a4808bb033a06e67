import { join } from 'node:path';
import { errorReplySchema } from '@class-notes/shared/errors';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { format, resolveConfig } from 'prettier';
import { afterAll, expect, test } from 'vitest';
import { z } from 'zod';
import { version } from '../package.json';
import { addRoutes } from '../src/routes';
import { errorOf } from './support/testClient';
import { startTestServer } from './support/testServer';

const DOCUMENT_PATH = join(import.meta.dirname, '../../docs/openapi.json');

const server = await startTestServer();
afterAll(() => server.stop());

async function describeApi() {
  const app = Fastify().setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Class Notes API', version },
      components: {
        securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
        schemas: { ErrorReply: z.toJSONSchema(errorReplySchema) },
      },
    },
    transform(route) {
      const { schema, url } = jsonSchemaTransform(route);
      const content = { 'application/json': { schema: { $ref: '#/components/schemas/ErrorReply' } } };
      const failure = { description: 'An error', content };
      const response = { ...(schema.response ?? { 200: { description: 'Success' } }), default: failure };
      return { url, schema: { ...schema, response } };
    },
  });
  await addRoutes(app, server.services);
  await app.ready();
  const document = app.swagger();
  await app.close();
  return document;
}
const document = await describeApi();

test('docs/openapi.json is current (to renew it: npx vitest run openApi --update)', async () => {
  const options = { ...(await resolveConfig(DOCUMENT_PATH)), filepath: DOCUMENT_PATH };
  await expect(await format(JSON.stringify(document), options)).toMatchFileSnapshot(DOCUMENT_PATH);
});

test('every route needs a sign-in, but for status and sign-in itself', async () => {
  const guarded = Object.entries(document.paths)
    .filter(([path]) => !/^\/(livez|readyz|info|auth\/.+)$/.test(path))
    .flatMap(([path, methods]) => Object.keys(methods).map((method) => [method.toUpperCase(), path]));
  expect(guarded.length).toBeGreaterThanOrEqual(7);
  for (const [method, path] of guarded) {
    expect(await errorOf(server.anonymous.call(method, path))).toMatchObject({
      status: 401,
      code: 'signed-out',
    });
  }
});
