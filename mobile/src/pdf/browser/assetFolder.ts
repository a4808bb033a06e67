import pdfjs from 'pdfjs-dist/package.json';

/** Where the web build keeps pdf.js. The version in the path lets browsers cache it for good. */
export const PDFJS_FOLDER = `pdfjs/${pdfjs.version}`;
