import { EventEmitter } from 'node:events';
import { type AppOptions, buildApp } from '../../src/app';
import { backUp, restore } from '../../src/backup';
import { readConfig } from '../../src/config';
import { connectSqlite } from '../../src/db/connect';
import { migrate } from '../../src/db/migrate';
import { Refusal } from '../../src/refusal';
import type { Services, Store } from '../../src/services';
import { MemoryFiles } from './memoryFiles';
import { clientOf, signInAt, signUpAt } from './testClient';
import { openTestDatabase } from './testDatabase';

export interface Faults {
  /** Requests whose path starts with this are never answered: '/' for all, '/auth' for accounts. */
  timeOut: string | null;
  /** Requests whose path starts with this get 503. */
  fail: string | null;
  /** `POST /files` gets 503. */
  refuseUploads: boolean;
}

export interface TestServerOptions extends AppOptions {
  /** Settings, as in the environment. */
  env?: Record<string, string>;
  /** Replaces parts. Pass another server's `services` to run a second server on its database and files. */
  services?: Partial<Services>;
}

/** The real server on a free port, with its database and files in memory, and switches for faults. */
export async function startTestServer(options: TestServerOptions = {}) {
  const database = options.services?.db ? undefined : await openTestDatabase();
  const faults: Faults = { timeOut: null, fail: null, refuseUploads: false };
  /** Add to `aheadMs` to move the server's time on. */
  const clock = { aheadMs: 0 };
  const services: Services = {
    config: readConfig({ PORT: '0', LOG_LEVEL: 'silent', ...options.env }),
    db: options.services?.db ?? database!.db,
    files: new MemoryFiles(),
    now: () => Date.now() + clock.aheadMs,
    passwordCost: 16,
    ...options.services,
    events: new EventEmitter(),
  };

  const app = await buildApp(services, options);
  app.addHook('onRequest', async ({ method, url }, reply) => {
    if (faults.timeOut && url.startsWith(faults.timeOut)) reply.hijack();
    const isRefusedUpload = faults.refuseUploads && method === 'POST' && url === '/files';
    if (isRefusedUpload || (faults.fail && url.startsWith(faults.fail))) {
      throw new Refusal('unavailable', 'The server is unavailable.');
    }
  });
  const url = await app.listen({ host: '127.0.0.1', port: services.config.port });

  return {
    url,
    app,
    services,
    faults,
    clock,
    anonymous: clientOf(url),
    signUp: (email?: string, password?: string) => signUpAt(url, email, password),
    signIn: (email: string, password?: string) => signInAt(url, email, password),
    /** A real backup, kept in memory. */
    async snapshot() {
      const backup = { ...services, db: connectSqlite(':memory:'), files: new MemoryFiles() };
      await migrate(backup.db);
      await backUp(services, backup);
      return backup;
    },
    restoreFrom: (snapshot: Store) => restore(snapshot, services),
    async stop() {
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await database?.close();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
