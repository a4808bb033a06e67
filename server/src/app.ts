import multipart from '@fastify/multipart';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Api } from './http/api';
import { replyWithError } from './http/errorReplies';
import { addRoutes } from './routes';
import type { Services } from './services';

export async function buildApp(services: Services): Promise<Api> {
  const app = Fastify({ logger: { level: services.config.logLevel } }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  // `checkedChunks` limits a file's size by its kind.
  await app.register(multipart, { limits: { fileSize: Infinity, files: 1, fields: 10, fieldSize: 1024 } });
  await addRoutes(app, services);
  return app;
}
