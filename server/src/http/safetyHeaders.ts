import helmet from '@fastify/helmet';
import type { Api } from './api';

const SELF = "'self'";
const NONE = "'none'";

/** Only the app's own files run as code, and nothing is loaded from, or sent to, another site. */
const CONTENT_POLICY = {
  defaultSrc: [NONE],
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  workerSrc: [SELF],
  // react-native-web, the editor and the printed note all write styles at run time.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, 'blob:', 'data:'],
  mediaSrc: [SELF, 'blob:', 'data:'],
  fontSrc: [SELF, 'data:'],
  connectSrc: [SELF, 'blob:', 'data:'],
  manifestSrc: [SELF],
  baseUri: [NONE],
  formAction: [NONE],
  frameAncestors: [NONE],
};

export async function addSafetyHeaders(api: Api): Promise<void> {
  await api.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    // The operator's other sites are not this server's to rule.
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('permissions-policy', 'camera=(self), microphone=(self), geolocation=()');
    // Nobody's data stays in a browser's cache after sign-out. The web app's files set their own value.
    reply.header('cache-control', 'no-store');
    done();
  });
}
