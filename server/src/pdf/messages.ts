/** Pages count from 0, and `to` is not included. */
export interface PageRange {
  from: number;
  to: number;
}

/** A PDF in a temporary file. Threads share the descriptor, so none holds a copy of the bytes. */
export interface PdfSource {
  /** Unlike a descriptor, never used again. */
  id: string;
  fd: number;
  sizeBytes: number;
}

export interface PdfiumPage {
  text: string;
  /** Form values and typed comments, which neither reader counts as the page's text. */
  annotationText: string;
  /** On a garbled page: the codes of the glyphs that PDFium has no Unicode for, each as a character. */
  unmappedCodes?: string;
}

export interface ThreadSetup {
  module: WebAssembly.Module;
  maxHeapBytes: number;
}

export type ThreadRequest = { read: PdfSource; range: PageRange } | { close: PdfSource };

export interface Slice {
  /** Or why the file does not open. */
  pageCount: number | 'password' | 'damaged';
  /** From the start of the range, but fewer than asked for if time ran short. Null is a page that does not load. */
  pages: (PdfiumPage | null)[];
  /** PDFium ran out of memory or trapped on the last of `pages`. Its thread is of no more use. */
  hasCrashed: boolean;
  heapBytes: number;
}

export interface PdfjsRequest {
  /** Null asks for every page. */
  pages: number[] | null;
  sizeBytes: number;
  maxBytes: number;
}

export type PdfjsReport = { pageCount: Slice['pageCount'] } | { page: number; text: string | null };

/** Where the pdf.js process finds the file: after stdin, stdout, stderr and the message channel. */
export const PDFJS_FILE_FD = 4;
/** The process's exit code when pdf.js cannot even start, which is no fault of the file's. */
export const PDFJS_BROKEN = 70;
