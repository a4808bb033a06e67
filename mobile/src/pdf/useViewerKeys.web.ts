import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';
import type { ViewerCommands } from './useViewerKeys.types';

function commandFor(event: KeyboardEvent, commands: ViewerCommands): (() => void) | undefined {
  const target = event.target as HTMLElement;
  const stepMatch = (): void => commands.stepMatch(event.shiftKey ? -1 : 1);
  const key = event.key.toLowerCase();
  if (event.altKey || event.isComposing) return undefined;
  if (event.ctrlKey || event.metaKey) {
    const { find, zoomIn, zoomOut, fit } = commands;
    return { f: find, g: stepMatch, '+': zoomIn, '=': zoomIn, '-': zoomOut, 0: fit }[key];
  }
  if (key === 'escape') return commands.dismiss;
  if (target instanceof HTMLInputElement) {
    return key === 'enter' && target.dataset.testid === 'pdf-find-input' ? stepMatch : undefined;
  }
  if (key === 'g') return commands.askForPage;
  // Zoomed in, these arrows scroll sideways. With Shift, they extend a selection.
  const scroller = target.closest('.pdfScroller');
  if (event.shiftKey || (scroller && scroller.scrollWidth > scroller.clientWidth)) return undefined;
  return { arrowright: () => commands.turnPage(1), arrowleft: () => commands.turnPage(-1) }[key];
}

/** Shortcuts work while the focus is in the viewer, so a note beside it keeps its own. */
export function useViewerKeys(pane: RefObject<View | null>, commands: ViewerCommands): void {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const command = commandFor(event, commands);
    if (!command) return;
    event.preventDefault();
    event.stopPropagation();
    command();
  });
  useEffect(() => {
    const element = pane.current as unknown as HTMLElement;
    const listener = (event: KeyboardEvent): void => onKeyDown(event);
    element.addEventListener('keydown', listener);
    return () => element.removeEventListener('keydown', listener);
  }, [pane]);
}
