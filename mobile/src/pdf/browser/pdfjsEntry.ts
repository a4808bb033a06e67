// Bundled by scripts/build/pdfViewer.ts. The viewer finds the core in a global, so the core comes first.
import * as core from 'pdfjs-dist/legacy/build/pdf.mjs';
import * as web from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

export type Pdfjs = { core: typeof core; web: typeof web };

Object.assign(globalThis, { bundledPdfjs: { core, web } satisfies Pdfjs });
