import type { MessagePort } from 'node:worker_threads';
import { lowerPriority } from '../lowerPriority';
import type { PageRange, PdfSource, Slice, ThreadRequest, ThreadSetup } from '../messages';
import { PdfiumDocument } from './document';
import { startEngine } from './engine';

/** After this long a thread hands the rest of its pages back, so that another account can have a turn. */
const SLICE_MS = 200;
/** PDFium keeps every object that it has parsed until the file is closed, so a long file is opened anew. */
const REOPEN_AFTER_PAGES = 400;

export async function servePdfium(port: MessagePort, setup: ThreadSetup): Promise<void> {
  // On Linux this lowers the calling thread alone. Elsewhere it would lower the whole server.
  if (process.platform === 'linux') lowerPriority();
  const engine = await startEngine(setup);
  let document: PdfiumDocument | undefined;

  function closeDocument(): void {
    document?.close();
    document = undefined;
  }

  function readSlice(source: PdfSource, { from, to }: PageRange): Slice {
    const slice: Slice = { pageCount: 'damaged', pages: [], hasCrashed: false, heapBytes: 0 };
    const endAt = performance.now() + SLICE_MS;
    try {
      if (document?.source.id !== source.id || document.pagesRead > REOPEN_AFTER_PAGES) closeDocument();
      document ??= new PdfiumDocument(engine, source);
      slice.pageCount = document.pageCount;
      for (let index = from; index < to && (index === from || performance.now() < endAt); index++) {
        slice.pages.push(document.readPage(index));
      }
    } catch {
      slice.pages.push(null);
      slice.hasCrashed = true;
    }
    return { ...slice, heapBytes: engine.runtime.HEAPU8.length };
  }

  port.on('message', (request: ThreadRequest) => {
    if ('read' in request) port.postMessage(readSlice(request.read, request.range));
    else if (document?.source.id === request.close.id) closeDocument();
  });
}
