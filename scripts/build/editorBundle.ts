import { build } from 'esbuild';
import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

const editorFolder = new URL('../../mobile/src/editor/', import.meta.url);

/** The note page as one HTML file. Its policy lets only its own script run, and nothing be fetched. */
export async function buildEditorHtml(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('page/phoneEntry.ts', editorFolder))],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['safari16', 'chrome100'],
    define: { 'process.env.NODE_ENV': '"production"' },
  });
  const script = outputFiles.map((file) => file.text).join('');
  const hash = createHash('sha256').update(script).digest('base64');
  const policy = `default-src 'none'; script-src 'sha256-${hash}'; style-src 'unsafe-inline'; img-src data:`;
  return [
    '<!doctype html><html lang="en"><head><meta charset="utf-8"><title>Note</title>',
    '<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">',
    `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
    `</head><body><script>${script}</script></body></html>`,
  ].join('');
}

/** Writes the module that phones hand to tentap as its custom source. */
export async function buildEditorBundle(): Promise<void> {
  const generated = new URL('generated/', editorFolder);
  const html = await buildEditorHtml();
  await mkdir(generated, { recursive: true });
  await writeFile(
    new URL('notePage.js', generated),
    `export const notePageHtml = ${JSON.stringify(html)};\n`,
  );
}
