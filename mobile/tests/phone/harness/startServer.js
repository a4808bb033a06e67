const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

/** Starts the built server on a free port, for every phone test to share. */
module.exports = async function startServer() {
  const dataFolder = mkdtempSync(join(tmpdir(), 'class-notes-server-'));
  const server = spawn(process.execPath, [join(__dirname, '../../../../dist/server/cli.js')], {
    env: { PORT: '0', DATA_DIR: dataFolder, LOG_LEVEL: 'silent' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [greeting] = await Promise.race([once(server.stdout, 'data'), once(server, 'exit')]);
  process.env.TEST_SERVER_URL = /http:\/\/[\w.]+:\d+/.exec(String(greeting))[0];
  globalThis.startedServer = { server, dataFolder };
};
