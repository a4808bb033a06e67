import type { PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { viewOf } from './pageSizes';
import type { Pdfjs } from './pdfjsEntry';

interface TextHolder {
  setTextMapping(elements: null, texts: null): void;
}

/**
 * The viewer keeps only about ten pages drawn, but two things would still grow with every page that is read:
 * each page's own highlighter holds on to its text layer, and the canvas that measures text caches every line.
 */
export function releaseUndrawnPages({ core }: Pdfjs, viewer: PDFViewer): void {
  viewer.eventBus.on('textlayerrendered', () => core.TextLayer.cleanup());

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
