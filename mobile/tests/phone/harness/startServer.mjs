import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Starts the built server on a free port, for every phone test to share. */
export default async function startServer() {
  const dataFolder = mkdtempSync(join(tmpdir(), 'class-notes-server-'));
  const server = spawn(process.execPath, [join(import.meta.dirname, '../../../../dist/server/cli.js')], {
    env: { PORT: '0', DATA_DIR: dataFolder, LOG_LEVEL: 'silent' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [greeting] = await Promise.race([once(server.stdout, 'data'), once(server, 'exit')]);
  process.env.TEST_SERVER_URL = /http:\/\/[\w.]+:\d+/.exec(String(greeting))[0];
  globalThis.startedServer = { server, dataFolder };
}
