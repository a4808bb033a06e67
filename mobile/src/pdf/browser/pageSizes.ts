import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFPageView, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

// The viewer lays a page out at the first one's size until it has read it. Where sizes differ, a page
// that was jumped to would be pushed away as its neighbours are read, so they are read with it.

const NEIGHBOURS = 4;

export const viewOf = (viewer: PDFViewer, page: number): PDFPageView =>
  viewer.getPageView(page - 1) as PDFPageView;

/** Leaves out pages that are damaged, or beyond either end. */
export async function readAround(pdf: PDFDocumentProxy, page: number): Promise<PDFPageProxy[]> {
  const numbers = Array.from({ length: 2 * NEIGHBOURS + 1 }, (_, index) => page - NEIGHBOURS + index);
  const reads = await Promise.allSettled(numbers.map((number) => pdf.getPage(number)));
  return reads.flatMap((read) => (read.status === 'fulfilled' ? read.value : []));
}

/** Gives these pages their true sizes, and says whether that moved anything. */
export function applySizes(viewer: PDFViewer, pages: PDFPageProxy[]): boolean {
  let hasMoved = false;
  for (const page of pages) {
    const view = viewOf(viewer, page.pageNumber);
    if (view.pdfPage) continue;
    const { height } = view;
    view.setPdfPage(page);
    hasMoved ||= view.height !== height;
  }
  return hasMoved;
}
