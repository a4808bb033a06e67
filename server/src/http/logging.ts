import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import pino, { type DestinationStream } from 'pino';
import type { Api } from './api';

/** A log that cannot be written, as on a full disk, is dropped and never stops the server. */
const standardOutput = (): DestinationStream =>
  pino.destination({ dest: 1, sync: true, maxLength: 1024 * 1024 }).on('error', () => {});

export function createLog(level: string, destination = standardOutput()): FastifyBaseLogger {
  const serializers = {
    // The route, never the URL: a reset link holds a token, and a search URL holds words from notes.
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
    // Database errors carry the row's values in their other fields.
    err: ({ name, code, stack }: NodeJS.ErrnoException) => ({ name, code, stack }),
  };
  return pino({ level, serializers, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}

/** Every device polls, so replies that went well show only at the level `debug`. */
export function logReplies(api: Api): void {
  api.addHook('onResponse', (request, { statusCode: status, elapsedTime }, done) => {
    const entry = { req: request, status, ms: Math.round(elapsedTime), address: request.ip };
    request.log[status < 400 ? 'debug' : 'info'](entry, 'replied');
    done();
  });
}
