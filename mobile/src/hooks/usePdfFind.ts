import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { LocalAttachment } from '../db/tables';
import {
  findTyped,
  startingMatch,
  searchByReading,
  type FindResult,
  type PageSearch,
  type PdfMatch,
} from '../pdf/find';
import type { SurfaceHandle } from '../pdf/surface.types';
import { findInPdf } from '../search/pdfPages';
import { useFeedback } from './useFeedback';
import { useLibrary } from './useLibrary';
import type { Reading } from './usePdfReading';

const TYPING_PAUSE_MS = 150;

export interface FindRequest {
  typed: string;
  /** True for the query that Search opened the PDF with, whose page is already shown. */
  isFromSearch: boolean;
}

export interface PdfFind {
  /** Null while too little has been typed. */
  found: FindResult | null;
  index: number;
  match: PdfMatch | undefined;
  isSearching: boolean;
  step: (by: 1 | -1) => void;
}

/**
 * Finds in the text that Search uses, so both agree, and otherwise in what the viewer itself can read.
 * Nothing is sought while `request` is null.
 */
export function usePdfFind(
  pdf: LocalAttachment,
  request: FindRequest | null,
  { page, pageCount }: Reading,
  surface: RefObject<SurfaceHandle | null>,
): PdfFind {
  const library = useLibrary();
  const { attempt } = useFeedback();
  const ownReading = useRef<PageSearch>(undefined);
  const [answer, setAnswer] = useState<{ request: FindRequest; found: FindResult | null; index: number }>();
  const isOpen = pageCount !== null;

  const answerTo = useEffectEvent(async (asked: FindRequest) => {
    const readPage = surface.current?.readPageText;
    const search: PageSearch =
      pdf.textState !== 'text' && readPage
        ? (ownReading.current ??= searchByReading(pageCount!, readPage))
        : (query) => library.read((sql) => findInPdf(sql, pdf.id, query));
    const found = await findTyped(asked.typed, search, asked.isFromSearch ? page : undefined);
    return { request: asked, found, index: found ? startingMatch(found, page, asked.isFromSearch) : 0 };
  });

  useEffect(() => {
    if (!request || !isOpen) return;
    let isCurrent = true;
    const seek = (): void => attempt(() => answerTo(request).then((next) => isCurrent && setAnswer(next)));
    const timer = setTimeout(seek, request.isFromSearch ? 0 : TYPING_PAUSE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [request, isOpen, attempt]);

  // Each step makes a new answer, so even a lone match is brought back into view.
  useEffect(() => {
    const match = answer?.found?.matches[answer.index];
    if (match) surface.current?.showMatch(match);
  }, [answer, surface]);

  const { found = null, index = 0 } = (request?.typed && answer) || {};
  return {
    found,
    index,
    match: found?.matches[index],
    isSearching: request !== null && answer?.request !== request,
    step(by) {
      const count = found?.matches.length;
      if (count) setAnswer((last) => last && { ...last, index: (last.index + by + count) % count });
    },
  };
}
