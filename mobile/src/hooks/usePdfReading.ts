import { useMemo, useState } from 'react';
import { createBookmark } from '../db/readingPositions';
import type { PdfMatch } from '../pdf/find';
import type { PageSelection, SurfaceEvents, SurfaceFailure } from '../pdf/surface.types';
import { useLibrary } from './useLibrary';

export interface Reading {
  /** Null until the file has opened. */
  pageCount: number | null;
  page: number;
  zoom: number;
  selection: PageSelection | null;
  /** A match that could not be highlighted on its page. */
  unmarked: PdfMatch | null;
}

/** What the pages report of themselves. Each page that is reached is remembered. */
export function usePdfReading(
  attachmentId: string,
  startPage: number,
  onFailure: (failure: SurfaceFailure) => void,
): [Reading, SurfaceEvents] {
  const library = useLibrary();
  const [reading, setReading] = useState<Reading>({
    pageCount: null,
    page: startPage,
    zoom: 1,
    selection: null,
    unmarked: null,
  });

  const events = useMemo((): SurfaceEvents => {
    const bookmark = createBookmark(library, attachmentId);
    const update = (fields: Partial<Reading>): void => setReading((last) => ({ ...last, ...fields }));
    return {
      onLoad: (pageCount) => update({ pageCount }),
      onFailure,
      onPage(page) {
        bookmark(page);
        update({ page });
      },
      onZoom: (zoom) => update({ zoom }),
      onSelection: (selection) => update({ selection }),
      onMatchMarked: (match, isMarked) => update({ unmarked: isMarked ? null : match }),
    };
  }, [library, attachmentId, onFailure]);

  return [reading, events];
}
