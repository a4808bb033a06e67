import type { PdfText } from '@class-notes/shared/pdfText';
import { Refusal } from '../refusal';
import type { Bounds } from './bounds';
import { FairPool } from './fairPool';
import { FileReading } from './fileReading';
import { PdfiumThread } from './pdfium/thread';
import { withTemporaryPdf } from './temporaryPdf';

const stopping = (): Refusal => new Refusal('unavailable', 'The server is stopping. Try again in a moment.');

/** Reads the text of PDFs off the main thread, sharing the threads fairly between accounts. */
export class Extractor {
  private readonly pool: FairPool<PdfiumThread>;
  private readonly readings = new Map<FileReading, Promise<PdfText>>();
  private isStopped = false;

  constructor(private readonly bounds: Bounds) {
    this.pool = new FairPool(Array.from({ length: bounds.threads + 1 }, () => new PdfiumThread(bounds)));
  }

  extract(account: string, chunks: AsyncIterable<Uint8Array>): Promise<PdfText> {
    return withTemporaryPdf(chunks, (source) => {
      if (this.isStopped) throw stopping();
      const reading = new FileReading(source, account, this.pool, this.bounds);
      const result = reading.run().finally(() => this.readings.delete(reading));
      this.readings.set(reading, result);
      return result;
    });
  }

  /** Rejects the extractions under way. */
  async stop(): Promise<void> {
    this.isStopped = true;
    for (const reading of this.readings.keys()) reading.cancel(stopping());
    await Promise.allSettled(this.readings.values());
    await Promise.all(this.pool.items.map((thread) => thread.stop()));
  }
}
