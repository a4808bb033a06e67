// Installs the package both ways that the docs give, and uses the command from an empty folder.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { PDFDocument } from 'pdf-lib';
import { inProject } from './build/paths';

const SQLITE_BUILD = 'node_modules/better-sqlite3/build';

const npm = (cwd: string, ...args: string[]): string =>
  execFileSync('npm', args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

async function checkServing(url: string): Promise<void> {
  const page = await (await fetch(url, { headers: { accept: 'text/html' } })).text();
  const script = /<script src="([^"]+)"/.exec(page)?.[1];
  assert.equal((await fetch(url + script)).status, 200);

  const signUp = await fetch(`${url}/auth/signup`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'student@example.test', password: 'correct horse battery' }),
  });
  const { token } = (await signUp.json()) as { token: string };
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText('telomere', { x: 50, y: 400 });
  const body = new FormData();
  body.append('file', new Blob([new Uint8Array(await pdf.save())]));
  const reply = await fetch(`${url}/files/pdf-text`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
    body,
  });
  assert.match(await reply.text(), /telomere/);
}

async function checkInstall(folder: string, source: string, reuseSqlite: boolean): Promise<void> {
  const empty = join(folder, 'empty');
  mkdirSync(empty, { recursive: true });
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', '--no-audit', '--no-fund', ...(reuseSqlite ? ['--ignore-scripts'] : []), source);
  if (reuseSqlite) cpSync(inProject(SQLITE_BUILD), join(folder, SQLITE_BUILD), { recursive: true });
  assert(!existsSync(join(folder, 'node_modules/expo')), 'the app’s build tools are not installed');

  const command = join(folder, 'node_modules/.bin/class-notes');
  const options = { cwd: empty, env: { PATH: process.env.PATH, PORT: '0', LOG_LEVEL: 'silent' } };
  const output = (...args: string[]): string => execFileSync(command, args, options).toString();
  assert.match(output('--help'), /backup[^]*restore[^]*reset-link/);

  const server = spawn(command, { ...options, stdio: ['ignore', 'pipe', 'inherit'] });
  const exit = once(server, 'exit');
  try {
    const greeting = String(await Promise.race([once(server.stdout, 'data'), exit]));
    await checkServing(/http:\/\/[\w.]+:\d+/.exec(greeting)?.[0] ?? assert.fail(greeting));
    assert.match(output('reset-link', 'student@example.test'), /\/reset\?token=/);
    output('backup', 'copy');
  } finally {
    server.kill();
    await exit;
  }
  assert.match(output('restore', '--replace', 'copy'), /Restored 1 account/);
  console.log(`The package works when installed from ${source}`);
}

const scratch = mkdtempSync(join(tmpdir(), 'class-notes-package-'));
try {
  const tarball = npm(inProject(), 'pack', '--silent', '--pack-destination', scratch).trim();
  // Compiling SQLite again would take minutes, and the install from git covers it.
  await checkInstall(join(scratch, 'packed'), join(scratch, tarball), true);
  if (process.argv.includes('--git')) {
    await checkInstall(join(scratch, 'git'), `git+${pathToFileURL(inProject()).href}`, false);
  }
} finally {
  rmSync(scratch, { recursive: true });
}
