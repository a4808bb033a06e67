import type { PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { viewOf } from './pageSizes';

interface TextHolder {
  setTextMapping(elements: null, texts: null): void;
}

/**
 * The viewer keeps only about ten pages drawn, but each page's own highlighter, which Find does not use,
 * holds on to its text layer for good. Left alone, memory would grow with every page that is read.
 */
export function releaseUndrawnPages(viewer: PDFViewer): void {
  const drawn = new Set<number>();
  viewer.eventBus.on('pagerender', ({ pageNumber }: { pageNumber: number }) => {
    drawn.add(pageNumber);
    for (const page of drawn) {
      const view = viewOf(viewer, page);
      if (view.textLayer) continue;
      (view._textHighlighter as TextHolder).setTextMapping(null, null);
      drawn.delete(page);
    }
  });
}
