const { once } = require('node:events');
const { rmSync } = require('node:fs');

module.exports = async function stopServer() {
  const { server, dataFolder } = globalThis.startedServer;
  server.kill();
  await once(server, 'exit');
  rmSync(dataFolder, { recursive: true });
};
