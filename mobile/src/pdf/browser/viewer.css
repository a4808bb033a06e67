@import 'pdfjs-dist/legacy/web/pdf_viewer.css';

.pdfScroller {
  position: absolute;
  inset: 0;
  overflow: auto;
  overscroll-behavior: contain;
  scrollbar-gutter: stable;
  outline-offset: -2px;
  /* Two fingers zoom the pages, not the app. */
  touch-action: pan-x pan-y;
}

.pdfViewer {
  --page-margin: 0 auto -8px;
  --page-border: 8px solid transparent;
  --pdfViewer-padding-bottom: 8px;
  user-select: text;
}

.pdfViewer .canvasWrapper {
  box-shadow: 0 1px 3px rgb(0 0 0 / 0.2);
}

/* Pages are paper in both themes, and these lie over the printed words. */
::highlight(pdf-match) {
  background-color: rgb(250 204 21 / 0.42);
}

::highlight(pdf-current-match) {
  background-color: rgb(249 115 22 / 0.45);
}

.textLayer .formValue {
  padding: 0.15em;
  font-family: sans-serif;
}
