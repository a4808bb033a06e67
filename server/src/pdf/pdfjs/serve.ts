import { readSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import { PDFJS_BROKEN, PDFJS_FILE_FD, type PdfjsReport, type PdfjsRequest } from '../messages';
import { SOFT_HYPHEN, UNKNOWN_GLYPH } from '../text/glyphs';
import { tidyText } from '../text/tidy';

/** No V8 flag limits buffers, and a busy main thread notices nothing, so a second thread keeps watch. */
const WATCHDOG = `
  const { maxBytes, serverPid } = require('node:worker_threads').workerData;
  setInterval(() => {
    if (process.memoryUsage.rss() > maxBytes || process.ppid !== serverPid) process.kill(process.pid, 'SIGKILL');
  }, 20);`;

const report = (message: PdfjsReport): Promise<unknown> =>
  new Promise((resolve) => process.send!(message, resolve));

async function open(sizeBytes: number): Promise<PDFDocumentProxy | 'password' | 'damaged'> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const folder = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
  const data = new Uint8Array(sizeBytes);
  readSync(PDFJS_FILE_FD, data, { position: 0 });
  return getDocument({
    data,
    cMapUrl: `${folder}/cmaps/`,
    standardFontDataUrl: `${folder}/standard_fonts/`,
    isEvalSupported: false,
    verbosity: 0,
  }).promise.catch((error: Error) => (error.name === 'PasswordException' ? 'password' : 'damaged'));
}

async function readPage(document: PDFDocumentProxy, index: number): Promise<string> {
  const page = await document.getPage(index + 1);
  const { items } = await page.getTextContent();
  page.cleanup();
  const text = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('');
  return tidyText(
    text.replace(/[^\P{Cc}\n]|\p{Co}/gu, UNKNOWN_GLYPH).replace(/(?<=\p{L})-\n(?=\p{L})/gu, SOFT_HYPHEN),
  );
}

async function answer({ pages, sizeBytes, maxBytes }: PdfjsRequest): Promise<void> {
  new Worker(WATCHDOG, { eval: true, workerData: { maxBytes, serverPid: process.ppid } }).unref();
  const document = await open(sizeBytes);
  if (typeof document === 'string') await report({ pageCount: document });
  else {
    await report({ pageCount: document.numPages });
    for (const page of pages ?? new Array(document.numPages).keys()) {
      await report({ page, text: await readPage(document, page).catch(() => null) });
    }
  }
  process.disconnect();
}

/** Reads one file's pages for the parent process, and ends. */
export function servePdfjs(): void {
  // On a damaged file pdf.js leaves promises of its own rejected, besides the one that it returns.
  process.on('unhandledRejection', () => {});
  process.once('message', (request: PdfjsRequest) => {
    answer(request).catch(() => process.exit(PDFJS_BROKEN));
  });
}
