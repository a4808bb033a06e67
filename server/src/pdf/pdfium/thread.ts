import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { MEGABYTE } from '@class-notes/shared/limits';
import { BoundExceeded, type Bounds } from '../bounds';
import type { PageRange, PdfSource, Slice, ThreadRequest, ThreadSetup } from '../messages';
import { WORKER_URL } from '../workerUrl';

/** WebAssembly memory never shrinks, so a thread that grew past this ends with its file. */
const WARM_HEAP_MAX_BYTES = 48 * MEGABYTE;

/** Compiled once, so that all threads share the machine code and what V8 learns about it. */
let compiled: Promise<WebAssembly.Module> | undefined;
const compilePdfium = (): Promise<WebAssembly.Module> =>
  (compiled ??= readFile(createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm')).then(
    (bytes) => WebAssembly.compile(bytes),
  ));

/** A PDFium thread that starts when first needed, stays warm, and is replaced after a crash or a stall. */
export class PdfiumThread {
  private worker: Worker | undefined;
  private last: { source: PdfSource; heapBytes: number } | undefined;

  constructor(private readonly bounds: Bounds) {}

  /** One call at a time. By the time it settles, the thread no longer reads the file. */
  async read(source: PdfSource, range: PageRange, signal: AbortSignal): Promise<Slice> {
    this.last = undefined;
    const worker = (this.worker ??= await this.start());
    const stop = new AbortController();
    const abort = (): void => stop.abort(signal.reason);
    const stall = setTimeout(
      () => stop.abort(new BoundExceeded('PDFium took too long over a page')),
      this.bounds.pageMs,
    );
    signal.addEventListener('abort', abort);
    try {
      signal.throwIfAborted();
      worker.postMessage({ read: source, range } satisfies ThreadRequest);
      const [slice] = (await once(worker, 'message', { signal: stop.signal })) as [Slice];
      if (slice.hasCrashed) await this.stop();
      else this.last = { source, heapBytes: slice.heapBytes };
      return slice;
    } catch (error) {
      await this.stop();
      stop.signal.throwIfAborted();
      const isOutOfMemory = (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';
      throw isOutOfMemory ? new BoundExceeded('A page holds too much text') : error;
    } finally {
      clearTimeout(stall);
      signal.removeEventListener('abort', abort);
    }
  }

  /** Frees what the thread holds of a finished file, unless it has gone on to another. */
  forget(source: PdfSource): void {
    if (this.last?.source !== source) return;
    if (this.last.heapBytes > WARM_HEAP_MAX_BYTES) void this.stop();
    else this.worker?.postMessage({ close: source } satisfies ThreadRequest);
  }

  async stop(): Promise<void> {
    const { worker } = this;
    this.worker = this.last = undefined;
    await worker?.terminate();
  }

  private async start(): Promise<Worker> {
    const worker = new Worker(WORKER_URL, {
      workerData: {
        module: await compilePdfium(),
        maxHeapBytes: this.bounds.pdfiumBytes,
      } satisfies ThreadSetup,
      execArgv: [],
      resourceLimits: { maxYoungGenerationSizeMb: 8, maxOldGenerationSizeMb: 256 },
    });
    worker.on('error', () => {
      if (this.worker === worker) this.worker = undefined;
    });
    return worker;
  }
}
