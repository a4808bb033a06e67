import fastifyStatic from '@fastify/static';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';
import type { Api } from './api';

const PAGE_PATH = /^\/(sign-in|reset|subjects|meetings|pdfs|search|todos|settings)(\/|$)/;
/** Files whose path changes whenever their content does. */
const VERSIONED_PATH = /^\/(_expo\/static|assets|pdfjs\/\d[^/]*)\/|[.\-/][0-9a-f]{16,}[./]/;

const pathOf = (request: FastifyRequest): string => request.url.split('?', 1)[0] ?? '';

function wantsPage(request: FastifyRequest): boolean {
  if (request.method !== 'GET' && request.method !== 'HEAD') return false;
  const path = pathOf(request);
  // A missing script must be a 404, not a page that a cache would keep under the script's name.
  return PAGE_PATH.test(path) || (!path.includes('.') && !!request.headers.accept?.includes('text/html'));
}

/** Answers every request that no route of the API takes. */
export async function addWebApp(api: Api, folder: string | undefined): Promise<void> {
  if (folder) {
    await api.register(fastifyStatic, {
      root: folder,
      preCompressed: true,
      cacheControl: false,
    });
    api.addHook('onSend', (request, reply, _payload, done) => {
      if (reply.statusCode < 400) {
        const isVersioned = !wantsPage(request) && VERSIONED_PATH.test(pathOf(request));
        reply.header('cache-control', isVersioned ? 'public, max-age=31536000, immutable' : 'no-cache');
        reply.header('vary', 'accept-encoding');
      }
      done();
    });
  }
  api.setNotFoundHandler((request, reply) => {
    if (!folder || !wantsPage(request)) throw new Refusal('not-found', 'There is nothing at this address.');
    return reply.sendFile('index.html');
  });
}
