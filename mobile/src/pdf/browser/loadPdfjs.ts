import { PDFJS_FOLDER } from './assetFolder';
import type { Pdfjs } from './pdfjsEntry';

export const pdfjsUrl = (path: string): string => `${location.origin}/${PDFJS_FOLDER}/${path}`;

function addToHead(element: HTMLElement): Promise<unknown> {
  return new Promise((resolve, reject) => {
    element.onload = resolve;
    element.onerror = () => {
      element.remove();
      reject(new Error('pdf.js could not be loaded'));
    };
    document.head.append(element);
  });
}

async function load(): Promise<Pdfjs> {
  await Promise.all([
    addToHead(
      Object.assign(document.createElement('link'), { rel: 'stylesheet', href: pdfjsUrl('viewer.css') }),
    ),
    addToHead(Object.assign(document.createElement('script'), { src: pdfjsUrl('viewer.js') })),
  ]);
  const { bundledPdfjs } = globalThis as unknown as { bundledPdfjs: Pdfjs };
  bundledPdfjs.core.GlobalWorkerOptions.workerSrc = pdfjsUrl('worker.js');
  return bundledPdfjs;
}

let loading: Promise<Pdfjs> | null = null;

/** Loads pdf.js once. After a failure, the next call tries again. */
export function loadPdfjs(): Promise<Pdfjs> {
  return (loading ??= load().catch((error: unknown) => {
    loading = null;
    throw error;
  }));
}
