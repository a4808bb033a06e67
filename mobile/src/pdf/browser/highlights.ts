import type { FindResult, PdfMatch } from '../find';
import { asSearchText, findInLayerText } from './layerMatches';

interface Run {
  node: Text;
  start: number;
}

function readLayer(layer: Element): { text: string; runs: Run[] } {
  const walker = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT | NodeFilter.SHOW_ELEMENT);
  const runs: Run[] = [];
  let text = '';
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (node instanceof HTMLBRElement) text += '\n';
    if (!(node instanceof Text)) continue;
    runs.push({ node, start: text.length });
    text += node.data;
  }
  return { text: asSearchText(text), runs };
}

function rangesIn(layer: Element, found: FindResult, page: number): Range[] {
  const expected = found.pages.find((onPage) => onPage.page === page)?.matches.length;
  if (!expected) return [];
  const { text, runs } = readLayer(layer);
  return findInLayerText(text, found.query, expected).map(({ start, end }) => {
    const first = runs.findLast((run) => run.start <= start)!;
    const last = runs.findLast((run) => run.start < end)!;
    const range = new Range();
    range.setStart(first.node, start - first.start);
    range.setEnd(last.node, end - last.start);
    return range;
  });
}

export interface Highlights {
  setFound(found: FindResult | null): void;
  /** Call it when a page's text layer has been drawn. */
  addLayer(page: number, layer: Element): void;
  /** Gives the match's place: null if the page has none, and undefined until the page is drawn. */
  setCurrent(match: PdfMatch): Range | null | undefined;
  clear(): void;
}

/** Paints matches with the CSS Highlight API, which leaves the text layer, and so a selection, alone. */
export function createHighlights(): Highlights {
  const drawn = new Map<number, { layer: Element; ranges: Range[] }>();
  let found: FindResult | null = null;
  let current: PdfMatch | null = null;

  function paint(): Range | null | undefined {
    for (const [page, { layer }] of drawn) if (!layer.isConnected) drawn.delete(page);
    const onPage = current ? drawn.get(current.onPage.page)?.ranges : undefined;
    const currentRange = onPage && (onPage[current!.indexOnPage] ?? onPage.at(-1) ?? null);
    const others = [...drawn.values()]
      .flatMap(({ ranges }) => ranges)
      .filter((range) => range !== currentRange);
    CSS.highlights.set('pdf-match', new Highlight(...others));
    CSS.highlights.set('pdf-current-match', currentRange ? new Highlight(currentRange) : new Highlight());
    return currentRange;
  }

  const mark = (page: number, layer: Element): void =>
    void drawn.set(page, { layer, ranges: found ? rangesIn(layer, found, page) : [] });

  return {
    setFound(result) {
      [found, current] = [result, null];
      for (const [page, { layer }] of drawn) mark(page, layer);
      paint();
    },
    addLayer(page, layer) {
      mark(page, layer);
      paint();
    },
    setCurrent(match) {
      current = match;
      return paint();
    },
    clear() {
      drawn.clear();
      paint();
    },
  };
}
