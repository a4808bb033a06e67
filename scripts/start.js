import { installIfStale, run } from './setUp.js';

installIfStale();
run('npm run --silent build');
await import('../dist/server/cli.js');
