import type { Ref } from 'react';
import type { FileSource } from '../db/fileStore';
import type { FindResult, PdfMatch } from './find';

/** `viewer` means that the viewer's own code could not be loaded. */
export type SurfaceFailure = 'password' | 'damaged' | 'viewer';

export interface PageSelection {
  page: number;
  text: string;
}

export interface SurfaceHandle {
  goToPage(page: number): void;
  showMatch(match: PdfMatch): void;
  /** At 1, the page fits the view. */
  setZoom(zoom: number): void;
  focus(): void;
  /** Only where the platform's viewer can read a PDF's text. */
  readPageText?: (page: number) => Promise<string>;
}

export interface SurfaceEvents {
  onLoad(pageCount: number): void;
  onFailure(failure: SurfaceFailure): void;
  onPage(page: number): void;
  onZoom(zoom: number): void;
  onSelection(selection: PageSelection | null): void;
  /** Where a match cannot be highlighted on its page, the find bar quotes its line. */
  onMatchMarked(match: PdfMatch, isMarked: boolean): void;
}

/** The pages themselves. `source`, `password` and `startPage` are read once, and `events` must be stable. */
export interface SurfaceProps {
  ref: Ref<SurfaceHandle>;
  source: FileSource;
  password: string;
  startPage: number;
  label: string;
  found: FindResult | null;
  events: SurfaceEvents;
}
