import { copyFile, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build, type BuildOptions } from 'esbuild';
import { getManifest } from 'workbox-build';
import { exportWithExpo } from './expoExport';
import { inProject } from './paths';
import { buildPdfViewerAssets } from './pdfViewer';

const COMPRESSIBLE = /\.(html|m?js|css|json|wasm|ttf|pfb)$/;
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function bundleWorker(entry: string, outfile: string, options: BuildOptions): Promise<void> {
  await build({
    entryPoints: [inProject('mobile/web', entry)],
    outfile,
    bundle: true,
    minify: true,
    ...options,
  });
}

/** Metro cannot bundle sqlite-wasm, so its worker is a static file. */
async function addSqliteWorker(folder: string): Promise<void> {
  await bundleWorker('sqliteWorker.ts', join(folder, 'sqlite/worker.js'), { format: 'esm' });
  const wasm = createRequire(import.meta.url).resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm');
  await copyFile(wasm, join(folder, 'sqlite/sqlite3.wasm'));
}

async function addServiceWorker(folder: string): Promise<void> {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  await bundleWorker('serviceWorker.ts', join(folder, 'service-worker.js'), {
    define: { APP_FILES: JSON.stringify(manifestEntries), 'process.env.NODE_ENV': '"production"' },
  });
}

async function precompress(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, BROTLI_OPTIONS));
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
}

export async function buildWeb(): Promise<void> {
  const folder = inProject('dist/web');
  exportWithExpo(['web'], folder);
  await rm(join(folder, 'metadata.json'));
  for (const icon of ['icon-192.png', 'icon-512.png']) {
    await copyFile(inProject('mobile/assets', icon), join(folder, icon));
  }
  await addSqliteWorker(folder);
  await buildPdfViewerAssets(folder);
  await addServiceWorker(folder);
  const files = await readdir(folder, { recursive: true });
  await Promise.all(
    files.filter((file) => COMPRESSIBLE.test(file)).map((file) => precompress(join(folder, file))),
  );
}
