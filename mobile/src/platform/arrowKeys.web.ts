import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type RefObject } from 'react';

const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** Up and Down move between a search field and the rows of its results, and Escape returns to the field. */
export function useArrowKeys(resultsRef: RefObject<unknown>, fieldRef: RefObject<unknown>): void {
  useFocusEffect(
    useCallback(() => {
      const list = resultsRef.current as HTMLElement;
      const input = fieldRef.current as HTMLElement;

      function onKeyDown(event: KeyboardEvent): void {
        if (event.isComposing || event.altKey || event.ctrlKey || event.metaKey || event.shiftKey) return;
        const stops = [input, ...list.querySelectorAll<HTMLElement>('[role="link"], button')];
        const index = stops.indexOf(event.target as HTMLElement);
        const step = event.key === 'Enter' && index === 0 ? 1 : STEPS[event.key];
        const next = event.key === 'Escape' && index > 0 ? input : step && index >= 0 && stops[index + step];
        if (!next) return;
        event.preventDefault();
        event.stopPropagation();
        next.focus();
      }

      // Captured, because react-native-web's text field stops key events from bubbling.
      document.addEventListener('keydown', onKeyDown, true);
      return () => document.removeEventListener('keydown', onKeyDown, true);
    }, [resultsRef, fieldRef]),
  );
}
