import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { build } from 'esbuild';
import { PDFJS_FOLDER } from '../../mobile/src/pdf/browser/assetFolder';

const PACKAGE = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
const BROWSER_SOURCE = join(import.meta.dirname, '../../mobile/src/pdf/browser');

/** Browsers that run the app all have WebAssembly, and the viewer shows only annotations' icons. */
const isUnused = (name: string): boolean =>
  name.includes('nowasm') || (name.endsWith('.svg') && !name.startsWith('annotation-'));

/**
 * Writes pdf.js as static files, since Metro cannot bundle it and only the viewer should load it.
 * Its script sandbox is left out, so a PDF's scripts have nothing to run in.
 */
export async function buildPdfViewerAssets(webFolder: string): Promise<void> {
  const outdir = join(webFolder, PDFJS_FOLDER);
  await build({
    entryPoints: { viewer: join(BROWSER_SOURCE, 'pdfjsEntry.ts') },
    outdir,
    bundle: true,
    minify: true,
    format: 'iife',
    logLevel: 'error',
  });
  await build({
    entryPoints: [join(BROWSER_SOURCE, 'viewer.css')],
    outdir,
    bundle: true,
    minify: true,
    external: ['images/*'],
    logLevel: 'error',
  });
  const copies = {
    'legacy/build/pdf.worker.min.mjs': 'worker.js',
    'legacy/web/images': 'images',
    cmaps: 'cmaps',
    standard_fonts: 'fonts',
    wasm: 'wasm',
    iccs: 'iccs',
    LICENSE: 'LICENSE',
  };
  for (const [from, to] of Object.entries(copies)) {
    await cp(join(PACKAGE, from), join(outdir, to), {
      recursive: true,
      filter: (path) => !isUnused(basename(path)),
    });
  }
}
