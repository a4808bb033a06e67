import type { PDFPageView, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import { clampZoom } from '../zoom';
import { watchZoomGestures, type Point } from './zoomGestures';

/** The transparent border that viewer.css puts around a page, on both sides. */
const PAGE_MARGINS_PX = 16;
/** Wider than this, a page of prose is harder to read, not easier. */
const PORTRAIT_MAX_PX = 960;
/** During a gesture pages are stretched, and drawn anew only after this pause. */
const REDRAW_DELAY_MS = 200;

/** The scale at which a portrait page fills the width, and a slide is seen whole. */
function fitScaleOf(page: PDFPageView, container: HTMLElement): number {
  const width = container.clientWidth - PAGE_MARGINS_PX;
  const slideWidth = ((container.clientHeight - PAGE_MARGINS_PX) * page.width) / page.height;
  const isSlide = page.width > page.height && container.clientWidth > container.clientHeight;
  return (Math.min(width, isSlide ? slideWidth : PORTRAIT_MAX_PX) / page.width) * page.scale;
}

/** Keeps the zoom relative to the view's size, and gives the function that sets it. */
export function controlZoom(
  viewer: PDFViewer,
  page: PDFPageView,
  onZoom: (zoom: number) => void,
  signal: AbortSignal,
): (zoom: number) => void {
  const { container } = viewer;
  let zoom = 1;
  let fitScale = fitScaleOf(page, container);
  let fittedWidth = container.clientWidth;
  viewer.currentScale = fitScale;

  function setZoom(wanted: number, around?: Point): void {
    zoom = clampZoom(wanted);
    const box = container.getBoundingClientRect();
    const scaleFactor = (fitScale * zoom) / viewer.currentScale;
    if (around) {
      const origin = [around.clientX - box.left, around.clientY - box.top];
      viewer.updateScale({ scaleFactor, origin, drawingDelay: REDRAW_DELAY_MS });
    } else {
      viewer.currentScale = fitScale * zoom;
      container.scrollLeft = (container.scrollWidth - container.clientWidth) / 2;
    }
    onZoom(zoom);
  }

  // Only the width counts: the find bar and an on-screen keyboard change the height.
  const observer = new ResizeObserver(() => {
    if (container.clientWidth === 0 || container.clientWidth === fittedWidth) return;
    fittedWidth = container.clientWidth;
    fitScale = fitScaleOf(page, container);
    setZoom(zoom);
  });
  observer.observe(container);
  signal.addEventListener('abort', () => observer.disconnect());
  watchZoomGestures(container, (factor, around) => setZoom(zoom * factor, around), signal);
  return setZoom;
}
