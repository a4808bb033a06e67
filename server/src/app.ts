import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import Fastify, { type FastifyBaseLogger, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { MINUTE_MS } from './durations';
import { keepHouse } from './housekeeping';
import type { Api } from './http/api';
import { replyWithError } from './http/errorReplies';
import { createLog, logReplies } from './http/logging';
import { addSafetyHeaders } from './http/safetyHeaders';
import { addWebApp } from './http/webApp';
import { addRoutes } from './routes';
import type { Services } from './services';

export interface AppOptions {
  /** The built web app. Without one, only the API is served. */
  webFolder?: string;
  log?: FastifyBaseLogger;
}

/** Many clients name JSON on every call, also on those that have no body. */
function allowEmptyJson(app: Api): void {
  app.addHook('onRequest', ({ raw: { headers } }, _reply, done) => {
    if (!headers['transfer-encoding'] && !Number(headers['content-length'])) delete headers['content-type'];
    done();
  });
}

export async function buildApp(services: Services, { webFolder, log }: AppOptions = {}): Promise<Api> {
  const { tls, trustedProxies, logLevel } = services.config;
  const app: Api = Fastify({
    https: tls ?? null,
    trustProxy: trustedProxies,
    loggerInstance: log ?? createLog(logLevel),
    logController: new LogController({ disableRequestLogging: true }),
    // A slow transfer may take as long as it needs. Only silence ends it.
    connectionTimeout: 5 * MINUTE_MS,
    return503OnClosing: false,
    frameworkErrors: replyWithError,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  allowEmptyJson(app);
  logReplies(app);
  await addSafetyHeaders(app);

  await app.register(async (api: Api) => {
    await api.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
    // `checkedChunks` limits a file's size by its kind.
    await api.register(multipart, { limits: { fileSize: Infinity, files: 1, fields: 10, fieldSize: 1024 } });
    await addRoutes(api, services);
  });
  await app.register((scope: Api) => addWebApp(scope, webFolder));
  keepHouse(app, services);
  return app;
}
