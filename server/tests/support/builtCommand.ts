import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { bundleServer } from '../../../scripts/build/server';
import { createPostgresDatabase } from './testDatabase';

type Settings = Record<string, string>;

/** The `class-notes` command as it ships, built into a temporary folder and run as real processes. */
export async function buildCommand() {
  const root = await mkdtemp(join(tmpdir(), 'class-notes-'));
  await symlink(join(import.meta.dirname, '../../../node_modules'), join(root, 'node_modules'), 'junction');
  await writeFile(join(root, 'package.json'), '{"type":"module"}');
  await bundleServer(join(root, 'server'));
  const cli = join(root, 'server/cli.js');
  const cwd = join(root, 'empty');
  await mkdir(cwd);
  const cleanUps: (() => Promise<unknown>)[] = [];
  const optionsFor = (settings: Settings) => ({
    cwd,
    env: { PATH: process.env.PATH, PORT: '0', ...settings },
  });

  return {
    root,
    cwd,

    /** Settings for an empty data folder, and an empty PostgreSQL database where the tests run on one. */
    async newData(): Promise<Settings & { DATA_DIR: string }> {
      const postgres = await createPostgresDatabase();
      if (postgres) cleanUps.push(postgres.drop);
      return {
        DATA_DIR: await mkdtemp(join(root, 'data-')),
        ...(postgres && { DATABASE_URL: postgres.url }),
      };
    },

    run: (args: string[], settings: Settings = {}) =>
      new Promise<{ exitCode: unknown; stdout: string; stderr: string }>((resolve) => {
        execFile(process.execPath, [cli, ...args], optionsFor(settings), (error, stdout, stderr) =>
          resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
        );
      }),

    /** Resolves once the server has printed its address. */
    async serve(settings: Settings = {}) {
      const child = spawn(process.execPath, [cli], optionsFor(settings));
      const exited = once(child, 'exit').then(([exitCode]) => exitCode as number | null);
      const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
        child.kill(signal);
        return exited;
      };
      cleanUps.push(() => stop('SIGKILL'));

      let output = '';
      const url = await new Promise<string>((resolve, reject) => {
        child.stderr.on('data', (chunk) => (output += chunk));
        child.stdout.on('data', (chunk) => {
          output += chunk;
          const address = /running at (\S+)/.exec(chunk)?.[1];
          if (address) resolve(address);
        });
        void exited.then(() => reject(new Error(`The server ended at start:\n${output}`)));
      });
      return { url, pid: child.pid!, stop, output: () => output };
    },

    async remove() {
      for (const cleanUp of cleanUps.toReversed()) await cleanUp();
      await rm(root, { recursive: true });
    },
  };
}

export type BuiltCommand = Awaited<ReturnType<typeof buildCommand>>;
