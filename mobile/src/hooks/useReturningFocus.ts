import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { Platform, type ViewProps } from 'react-native';

/** In a browser, coming back to a screen puts the keyboard's focus where it was. Spread it on the screen's view. */
export function useReturningFocus(): Pick<ViewProps, 'onFocus'> {
  const last = useRef<HTMLElement>(null);
  useFocusEffect(useCallback(() => last.current?.focus({ preventScroll: true }), []));
  if (Platform.OS !== 'web') return {};
  return {
    onFocus(event) {
      const target = event.target as unknown as HTMLElement;
      // On a touch screen, a field that got the focus back would open the keyboard unasked.
      last.current = matchMedia('(pointer: fine)').matches ? target : null;
    },
  };
}
