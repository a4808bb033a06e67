import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

const ROOT = join(import.meta.dirname, '../..');
const ENTRY_POINTS = { cli: 'server/src/cli.ts', pdfWorker: 'server/src/pdf/worker.ts' };

/** Bundles the `class-notes` command, and the PDF worker beside it. */
export async function bundleServer(outdir = join(ROOT, 'dist/server')): Promise<void> {
  await rm(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: ENTRY_POINTS,
    outdir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // These three load native code or data files from their own folders.
    external: ['better-sqlite3', '@embedpdf/pdfium', 'pdfjs-dist'],
    // The bundled CommonJS packages call `require` for Node's own modules.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    logLevel: 'warning',
  });
}
