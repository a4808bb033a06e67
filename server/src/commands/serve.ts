import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { buildApp } from '../app';
import { type Config, localUrl } from '../config';
import type { Api } from '../http/api';
import { blame, openServices } from './dataFolder';

const STOP_GRACE_MS = 8000;

function stopSignal(): Promise<void> {
  // The listeners stay: Ctrl+C under npm arrives twice, and the second must not cut the stop short.
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

/** Lets requests under way finish, but not for ever. */
async function closeGently(app: Api): Promise<void> {
  const idle = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS);
  await app.close();
  clearInterval(idle);
  clearTimeout(deadline);
}

export async function serve(config: Config, webFolder: string): Promise<void> {
  const services = await openServices(config);
  const hasWebApp = existsSync(join(webFolder, 'index.html'));
  const app = await buildApp(services, { webFolder: hasWebApp ? webFolder : undefined });
  const stopped = stopSignal();
  try {
    await app.ready();
    await blame('HOST and PORT', () => app.listen({ host: config.host, port: config.port }));
    const url = localUrl({ ...config, port: (app.server.address() as AddressInfo).port });
    console.log(`Class Notes is running at ${url}${hasWebApp ? '' : ' (the API only: no web app is built)'}`);
    await stopped;
  } finally {
    await closeGently(app);
    await services.db.destroy();
  }
}
