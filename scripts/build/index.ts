import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildEditorBundle } from './editorBundle';
import { exportWithExpo } from './expoExport';
import { inProject } from './paths';
import { bundleServer } from './server';
import { buildWeb } from './web';

interface Target {
  inputs: string[];
  output: string;
  build(): Promise<void> | void;
}

const COMMON_INPUTS = ['package-lock.json', 'scripts/build', 'shared/src'];
const APP_INPUTS = ['mobile/src', 'mobile/index.ts', 'mobile/app.json', 'mobile/assets'];

const TARGETS: Record<string, Target> = {
  server: { inputs: ['server/src'], output: 'dist/server', build: bundleServer },
  editor: { inputs: ['mobile/src'], output: 'mobile/src/editor/generated', build: buildEditorBundle },
  web: { inputs: [...APP_INPUTS, 'mobile/web', 'mobile/public'], output: 'dist/web', build: buildWeb },
  phones: {
    inputs: APP_INPUTS,
    output: 'dist/phones',
    build: () => exportWithExpo(['ios', 'android'], inProject('dist/phones')),
  },
};

function listFiles(path: string): string[] {
  if (!statSync(inProject(path)).isDirectory()) return [path];
  const names = readdirSync(inProject(path)).filter((name) => name !== 'generated');
  return names.sort().flatMap((name) => listFiles(join(path, name)));
}

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const file of [...COMMON_INPUTS, ...inputs].flatMap(listFiles)) {
    hash.update(file).update(readFileSync(inProject(file)));
  }
  return hash.digest('hex');
}

async function buildIfStale(name: string): Promise<void> {
  const target = TARGETS[name];
  if (!target) throw new Error(`No target "${name}". Choose from: ${Object.keys(TARGETS).join(', ')}`);
  const stamp = inProject('dist', `${name}.stamp`);
  const current = fingerprint(target.inputs);
  const isBuilt = existsSync(stamp) && existsSync(inProject(target.output));
  if (isBuilt && readFileSync(stamp, 'utf8') === current) return;

  console.error(`Building ${name}`);
  mkdirSync(inProject('dist'), { recursive: true });
  rmSync(stamp, { force: true });
  await target.build();
  writeFileSync(stamp, current);
}

const asked = process.argv.slice(2);
for (const name of asked.length > 0 ? asked : ['server', 'web']) await buildIfStale(name);
