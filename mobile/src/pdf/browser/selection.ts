import type { PageSelection } from '../surface.types';

/** A tap on "Add to note" may clear the selection just before the button hears of it. */
const LINGER_MS = 400;

function selectionIn(container: HTMLElement): PageSelection | null {
  const selection = document.getSelection();
  if (!selection || selection.isCollapsed) return null;
  const { startContainer, commonAncestorContainer } = selection.getRangeAt(0);
  const start = startContainer instanceof Element ? startContainer : startContainer.parentElement;
  const page = start?.closest<HTMLElement>('.page')?.dataset.pageNumber;
  if (!page || !container.contains(commonAncestorContainer)) return null;
  return { page: Number(page), text: selection.toString() };
}

export function watchSelection(
  container: HTMLElement,
  onSelection: (selection: PageSelection | null) => void,
  signal: AbortSignal,
): void {
  let clearing: ReturnType<typeof setTimeout> | undefined;
  let hasSelection = false;
  function report(): void {
    const selection = selectionIn(container);
    if (selection) {
      clearTimeout(clearing);
      onSelection(selection);
    } else if (hasSelection) {
      clearing = setTimeout(() => onSelection(null), LINGER_MS);
    }
    hasSelection = selection !== null;
  }
  document.addEventListener('selectionchange', report, { signal });
}
