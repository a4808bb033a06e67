import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { inProject } from './paths';

export function exportWithExpo(platforms: string[], folder: string): void {
  const cli = createRequire(inProject('mobile/package.json')).resolve('expo/bin/cli');
  const options = [...platforms.flatMap((platform) => ['--platform', platform]), '--output-dir', folder];
  // Hermes's compiler ships for x64 only.
  if (process.platform === 'linux' && process.arch !== 'x64') options.push('--no-bytecode');
  execFileSync(process.execPath, [cli, 'export', ...options], {
    cwd: inProject('mobile'),
    // `npm pack` prints the package's name on standard output, so builds keep off it.
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
