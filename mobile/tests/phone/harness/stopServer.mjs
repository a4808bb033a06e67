import { once } from 'node:events';
import { rmSync } from 'node:fs';

export default async function stopServer() {
  const { server, dataFolder } = globalThis.startedServer;
  server.kill();
  await once(server, 'exit');
  rmSync(dataFolder, { recursive: true });
}
