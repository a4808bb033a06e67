import type { PdfText } from '@class-notes/shared/pdfText';
import { BoundExceeded, type Bounds } from './bounds';
import type { FairPool } from './fairPool';
import type { PageRange, PdfiumPage, PdfSource, Slice } from './messages';
import type { PdfiumThread } from './pdfium/thread';
import { runPdfjs } from './pdfjs/process';
import { doubtfulPages, readsBetter } from './text/secondReading';

const SLICE_MAX_PAGES = 32;
/** Each thread parses the fonts anew, which fewer pages than this do not repay. */
const THREAD_MIN_PAGES = 3;

/** The reading of one file: by PDFium on several threads, then by pdf.js wherever that failed. */
export class FileReading {
  private pageCount: Slice['pageCount'] = 'damaged';
  private readonly pages: (PdfiumPage | null)[] = [];
  private readonly unread: PageRange[] = [];
  private readonly crashedPages: number[] = [];
  private readonly abandon = new AbortController();
  private spentMs = 0;
  private textChars = 0;

  constructor(
    private readonly source: PdfSource,
    private readonly account: string,
    private readonly pool: FairPool<PdfiumThread>,
    private readonly bounds: Bounds,
  ) {}

  /** Rejects only for a fault of the server's, never of the file's. */
  async run(): Promise<PdfText> {
    try {
      await this.readWithPdfium();
      await this.readWithPdfjs();
    } catch (error) {
      if (!(error instanceof BoundExceeded)) throw error;
      return this.withoutText('unreadable');
    }
    if (this.pageCount === 'password') return this.withoutText('password');
    if (this.crashedPages.some((index) => !this.pages[index])) return this.withoutText('unreadable');
    // A page that neither reader can load shows nothing in a viewer either, and counts as empty.
    if (!this.pages.some(Boolean)) return { pdfText: null, pageCount: null, textState: 'unreadable' };

    const texts = Array.from({ length: Number(this.pageCount) }, (_, index) => {
      const page = this.pages[index];
      return [page?.text, page?.annotationText].filter(Boolean).join('\n');
    });
    if (!texts.some(Boolean)) return this.withoutText('no-text');
    return { pdfText: texts.join('\f'), pageCount: texts.length, textState: 'text' };
  }

  cancel(reason: unknown): void {
    this.abandon.abort(reason);
  }

  private withoutText(textState: PdfText['textState']): PdfText {
    return {
      pdfText: null,
      pageCount: typeof this.pageCount === 'number' ? this.pageCount : null,
      textState,
    };
  }

  private async readWithPdfium(): Promise<void> {
    try {
      const { pageCount } = await this.takeTurn((thread) =>
        thread.read(this.source, { from: 0, to: 0 }, this.abandon.signal),
      );
      this.setPageCount(pageCount);
      if (typeof pageCount !== 'number') return;
      this.unread.push({ from: 0, to: pageCount });
      const lanes = Math.min(this.bounds.threads, Math.ceil(pageCount / THREAD_MIN_PAGES));
      // Every lane must have stopped before the file may be closed, so none is allowed to reject.
      await Promise.all(
        Array.from({ length: lanes }, () => this.readSlices(lanes).catch((error) => this.cancel(error))),
      );
      this.abandon.signal.throwIfAborted();
    } finally {
      for (const thread of this.pool.items) thread.forget(this.source);
    }
  }

  private async readSlices(lanes: number): Promise<void> {
    while (this.unread.length > 0) {
      await this.takeTurn(async (thread) => {
        const range = this.unread.pop();
        if (!range) return;
        // Slices shrink towards the end, so that the threads finish together.
        const size = Math.min(SLICE_MAX_PAGES, Math.ceil((range.to - range.from) / (2 * lanes - 1)));
        const { from } = range;
        this.putBack(from + size, range.to);
        const { pages, hasCrashed } = await thread.read(
          this.source,
          { from, to: from + size },
          this.abandon.signal,
        );
        if (hasCrashed) this.crashedPages.push(from + pages.length - 1);
        pages.forEach((page, offset) => this.setPage(from + offset, page));
        this.putBack(from + pages.length, from + size);
      });
    }
  }

  private async readWithPdfjs(): Promise<void> {
    if (this.pageCount === 'password') return;
    const wanted = this.pageCount === 'damaged' ? null : doubtfulPages(this.pages);
    if (wanted?.length === 0) return;

    await this.takeTurn((_idleThread, checkTime) =>
      runPdfjs(this.source, wanted, this.bounds, this.abandon.signal, (report) => {
        checkTime();
        if ('pageCount' in report) {
          if (!wanted) this.setPageCount(report.pageCount);
          return;
        }
        const first = this.pages[report.page];
        if (report.text === null || (first && !readsBetter(report.text, first))) return;
        this.setPage(report.page, { text: report.text, annotationText: first?.annotationText ?? '' });
      }),
    );
  }

  /** Waits for a thread, and counts the time with it against the file's bound. */
  private takeTurn<Result>(
    work: (thread: PdfiumThread, checkTime: () => void) => Promise<Result>,
  ): Promise<Result> {
    return this.pool.borrow(this.account, async (thread) => {
      const startedAt = performance.now();
      const checkTime = (): void => {
        if (this.spentMs + performance.now() - startedAt > this.bounds.fileMs) {
          throw new BoundExceeded('The file took too long');
        }
      };
      this.abandon.signal.throwIfAborted();
      checkTime();
      const result = await work(thread, checkTime);
      this.spentMs += performance.now() - startedAt;
      return result;
    });
  }

  private putBack(from: number, to: number): void {
    if (from < to) this.unread.push({ from, to });
  }

  private setPageCount(pageCount: Slice['pageCount']): void {
    this.pageCount = pageCount;
    if (Number(pageCount) > this.bounds.pages) throw new BoundExceeded('The file has too many pages');
  }

  private setPage(index: number, page: PdfiumPage | null): void {
    const charsOf = (some?: PdfiumPage | null): number =>
      some ? some.text.length + some.annotationText.length : 0;
    this.textChars += charsOf(page) - charsOf(this.pages[index]);
    this.pages[index] = page;
    if (this.textChars > this.bounds.textChars) throw new BoundExceeded('The file holds too much text');
  }
}
