import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import type { FindResult, PdfMatch } from '../find';
import type { SurfaceEvents, SurfaceHandle } from '../surface.types';
import { addFormValues } from './formValues';
import { createHighlights } from './highlights';
import { asSearchText } from './layerMatches';
import { pdfjsUrl } from './loadPdfjs';
import { applySizes, readAround, viewOf } from './pageSizes';
import { controlZoom } from './pageZoom';
import type { Pdfjs } from './pdfjsEntry';
import { releaseUndrawnPages } from './releasePages';
import { watchSelection } from './selection';

export interface DocumentView extends Required<SurfaceHandle> {
  pageCount: number;
  setFound(found: FindResult | null): void;
}

type PageEvent = { pageNumber: number };

interface ViewOptions {
  container: HTMLDivElement;
  file: Blob;
  password: string;
  startPage: number;
  events: SurfaceEvents;
  /** Aborting it closes the document and frees its worker. */
  signal: AbortSignal;
}

async function openDocument(
  { core }: Pdfjs,
  { file, password, signal }: ViewOptions,
): Promise<PDFDocumentProxy> {
  const data = await file.arrayBuffer();
  signal.throwIfAborted();
  const task = core.getDocument({
    data,
    password,
    cMapUrl: pdfjsUrl('cmaps/'),
    standardFontDataUrl: pdfjsUrl('fonts/'),
    wasmUrl: pdfjsUrl('wasm/'),
    iccUrl: pdfjsUrl('iccs/'),
    isEvalSupported: false,
    // With this, the viewer reads a page only when it comes into view.
    disableAutoFetch: true,
    verbosity: core.VerbosityLevel.ERRORS,
  });
  // pdf.js takes Acrobat 9's passwords as Latin-1, where the format has UTF-8, so that is tried next.
  const otherSpellings = [String.fromCharCode(...new TextEncoder().encode(password))];
  task.onPassword = (answer: (next: string | Error) => void) =>
    answer(otherSpellings.pop() ?? new Error('Wrong password'));
  signal.addEventListener('abort', () => void task.destroy());
  return task.promise;
}

function createViewer(
  { core, web }: Pdfjs,
  pdf: PDFDocumentProxy,
  { container, signal }: ViewOptions,
): PDFViewer {
  const eventBus = new web.EventBus();
  const linkService = new web.PDFLinkService({
    eventBus,
    externalLinkTarget: web.LinkTarget.BLANK,
    ignoreDestinationZoom: true,
  });
  const options = {
    container,
    eventBus,
    linkService,
    abortSignal: signal,
    imageResourcesPath: pdfjsUrl('images/'),
    // Forms show what was saved in them. Anything typed there could not be kept.
    annotationMode: core.AnnotationMode.ENABLE,
    annotationEditorMode: core.AnnotationEditorType.DISABLE,
  };
  const viewer = new web.PDFViewer(options);
  linkService.setViewer(viewer);
  linkService.setDocument(pdf);
  viewer.setDocument(pdf);
  signal.addEventListener('abort', () => viewer.setDocument(null as never));
  return viewer;
}

async function readPageText(pdf: PDFDocumentProxy, pageNumber: number): Promise<string> {
  const { items } = await (await pdf.getPage(pageNumber)).getTextContent({ disableNormalization: true });
  return asSearchText(
    items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join(''),
  );
}

/** Brings a match to the middle, but never so far that a neighbouring page would take over the counter. */
function scrollToRange(range: Range, page: HTMLElement, container: HTMLElement): void {
  const [box, pageBox, view] = [range, page, container].map((part) => part.getBoundingClientRect()) as [
    DOMRect,
    DOMRect,
    DOMRect,
  ];
  const centred = box.top - view.top - container.clientHeight / 2;
  const lowest = pageBox.bottom - view.top - container.clientHeight;
  container.scrollTop += Math.max(Math.min(centred, lowest), pageBox.top - view.top);
  if (box.left < view.left || box.right > view.right) {
    container.scrollLeft += (box.left + box.right - view.left - view.right) / 2;
  }
}

/** Draws a PDF in `container`. Rejects with pdf.js's own error if the file will not open. */
export async function showDocument(pdfjs: Pdfjs, options: ViewOptions): Promise<DocumentView> {
  const { container, events, signal } = options;
  const pdf = await openDocument(pdfjs, options);
  const startPage = Math.min(options.startPage, pdf.numPages);
  // The viewer would wait for ever for a first page that is damaged.
  const [, nearby] = await Promise.all([pdf.getPage(1), readAround(pdf, startPage)]);
  signal.throwIfAborted();
  const viewer = createViewer(pdfjs, pdf, options);
  releaseUndrawnPages(pdfjs, viewer);
  const highlights = createHighlights();
  let awaitedMatch: PdfMatch | null = null;
  let lastJump = startPage;

  function scrollToPage(page: number): void {
    const { scrollLeft } = container;
    viewer.currentPageNumber = page;
    container.scrollLeft = scrollLeft;
  }

  function goToPage(page: number): void {
    [awaitedMatch, lastJump] = [null, page];
    scrollToPage(page);
    void readAround(pdf, page).then((pages) => {
      if (!signal.aborted && page === lastJump && applySizes(viewer, pages)) scrollToPage(page);
    });
  }

  /** False until the match's page has been drawn. */
  function revealMatch(match: PdfMatch): boolean {
    const range = highlights.setCurrent(match);
    if (range === undefined) return false;
    if (range) scrollToRange(range, viewOf(viewer, match.onPage.page).div, container);
    events.onMatchMarked(match, range !== null);
    return true;
  }

  async function markLayer(page: number): Promise<void> {
    const layer = viewOf(viewer, page).textLayer?.div;
    if (!layer) return;
    await addFormValues(await pdf.getPage(page), layer);
    highlights.addLayer(page, layer);
    if (awaitedMatch?.onPage.page === page && revealMatch(awaitedMatch)) awaitedMatch = null;
  }

  viewer.eventBus.on('textlayerrendered', ({ pageNumber }: PageEvent) => {
    // It fails only when the document has been closed meanwhile.
    markLayer(pageNumber).catch(() => undefined);
  });
  signal.addEventListener('abort', () => highlights.clear());
  watchSelection(container, (selection) => events.onSelection(selection), signal);

  // Inside this event nothing has been drawn yet, so the start page is the first to be.
  const setZoom = await new Promise<(zoom: number) => void>((resolve) =>
    viewer.eventBus.on('pagesinit', () => {
      applySizes(viewer, nearby);
      viewer.scrollPageIntoView({ pageNumber: startPage });
      resolve(controlZoom(viewer, viewOf(viewer, startPage), (zoom) => events.onZoom(zoom), signal));
    }),
  );
  viewer.eventBus.on('pagechanging', ({ pageNumber }: PageEvent) => events.onPage(pageNumber));
  events.onPage(viewer.currentPageNumber);

  return {
    goToPage,
    setZoom,
    showMatch(match) {
      const { page } = match.onPage;
      if (page > pdf.numPages) return;
      if (page !== viewer.currentPageNumber) goToPage(page);
      awaitedMatch = revealMatch(match) ? null : match;
    },
    setFound: (found) => highlights.setFound(found),
    focus: () => container.focus({ preventScroll: true, focusVisible: false }),
    readPageText: (page) => readPageText(pdf, page),
    pageCount: pdf.numPages,
  };
}
