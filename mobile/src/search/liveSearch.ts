import type { Library, Topic } from '../db/library';
import type { Sql } from '../db/sql';
import { parseQuery } from './query';
import { startSearch, type Search, type SearchOutcome, type SearchWindow } from './results';

const SEARCHED_TOPICS: Topic[] = ['Subject', 'Meeting', 'Note', 'Attachment', 'TodoItem'];
/** A first sync writes without pause, and results should not move at that rate. */
const REFRESH_DELAY_MS = 250;
/** What lies below the first screen waits this long, since the next keystroke would throw it away. */
const TYPING_PAUSE_MS = 300;
const MORE_RESULTS = 10;
const MORE_PAGES = 20;

export interface SearchAnswer {
  text: string;
  subjectId: string | undefined;
  /** Null if the text is too short to search for. */
  outcome: SearchOutcome | null;
}

export interface SearchListener {
  onAnswer(answer: SearchAnswer): void;
  onError(error: unknown): void;
}

/** A search that follows the typing and the library. One read runs at a time, always for the latest wish. */
export interface LiveSearch {
  ask(text: string, subjectId: string | undefined): void;
  showMoreResults: () => void;
  showMorePages: (attachmentId: string, shownCount: number) => void;
  /** Reads the library again. */
  refresh(): void;
  /** Refreshes now and after each change, until the returned function is called. */
  watch(): () => void;
}

export function createLiveSearch(library: Library, listener: SearchListener): LiveSearch {
  let wish: { text: string } & SearchWindow = { text: '' };
  let ranked: { text: string; search: Search | null } | null = null;
  let shown = { text: '', subjectId: wish.subjectId, resultCount: 0 };
  let isReading = false;

  async function answer(sql: Sql): Promise<void> {
    const asked = wish;
    const { text, subjectId } = asked;
    if (ranked?.text !== text) {
      const query = parseQuery(text);
      ranked = { text, search: query && (await startSearch(sql, query)) };
    }
    const outcome = (asked === wish && (await ranked.search?.show(sql, asked))) || null;
    if (asked !== wish) return answer(sql);
    shown = { text, subjectId, resultCount: outcome?.results.length ?? 0 };
    isReading = false;
    listener.onAnswer({ text, subjectId, outcome });
  }

  function want(next: typeof wish): void {
    wish = next;
    if (isReading) return;
    isReading = true;
    library.read(answer).catch((error: unknown) => {
      isReading = false;
      listener.onError(error);
    });
  }

  function refresh(): void {
    ranked = null;
    want({ ...wish });
  }

  return {
    refresh,
    ask(text, subjectId) {
      if (text !== wish.text || subjectId !== wish.subjectId) want({ text, subjectId });
    },
    showMoreResults() {
      const { text, subjectId, resultCount } = shown;
      const showMore = (): void => {
        if (text === wish.text && subjectId === wish.subjectId)
          want({ ...wish, resultCount: resultCount + MORE_RESULTS });
      };
      if (wish.resultCount === undefined) setTimeout(showMore, TYPING_PAUSE_MS);
      else showMore();
    },
    showMorePages(attachmentId, shownPages) {
      // Doubling reaches the end of a textbook in a few taps.
      const pageCount = shownPages + Math.max(MORE_PAGES, shownPages);
      want({ ...wish, pageCounts: { ...wish.pageCounts, [attachmentId]: pageCount } });
    },
    watch() {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const unsubscribe = library.subscribe((changes) => {
        if (!changes.some(({ topic }) => SEARCHED_TOPICS.includes(topic))) return;
        ranked = null;
        timer ??= setTimeout(() => {
          timer = undefined;
          refresh();
        }, REFRESH_DELAY_MS);
      });
      refresh();
      return () => {
        unsubscribe();
        clearTimeout(timer);
      };
    },
  };
}
