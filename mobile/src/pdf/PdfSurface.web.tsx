import { useEffect, useImperativeHandle, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { showDocument, type DocumentView } from './browser/documentView';
import { loadPdfjs } from './browser/loadPdfjs';
import type { SurfaceFailure, SurfaceProps } from './surface.types';

export const READS_TEXT = true;

/** pdf.js reports a file's faults as its own exceptions. Anything else, such as a missing worker, is not the file's. */
function failureOf({ name }: Error): SurfaceFailure {
  if (name === 'PasswordException') return 'password';
  return name.endsWith('Exception') ? 'damaged' : 'viewer';
}

export function PdfSurface({ ref, label, found, events, ...opening }: SurfaceProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  const [{ source, password, startPage }] = useState(opening);
  const [view, setView] = useState<DocumentView | null>(null);

  useEffect(() => {
    const closing = new AbortController();
    const { signal } = closing;
    const options = {
      container: container.current!,
      file: source as Blob,
      password,
      startPage,
      events,
      signal,
    };
    loadPdfjs()
      .then((pdfjs) => showDocument(pdfjs, options))
      .then(setView, (error: Error) => signal.aborted || events.onFailure(failureOf(error)));
    return () => closing.abort();
  }, [source, password, startPage, events]);

  useImperativeHandle(ref, () => view!, [view]);
  useLayoutEffect(() => view?.setFound(found), [view, found]);
  useEffect(() => {
    if (view) events.onLoad(view.pageCount);
  }, [view, events]);

  return (
    <div
      ref={container}
      className="pdfScroller"
      role="document"
      aria-label={label}
      tabIndex={0}
      data-testid="pdf-pages"
    >
      <div className="pdfViewer" />
    </div>
  );
}
