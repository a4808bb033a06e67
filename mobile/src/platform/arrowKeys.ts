import type { RefObject } from 'react';
import type { View } from 'react-native';

/** A phone moves focus with the arrow keys by itself. */
export const useArrowKeys: (results: RefObject<View | null>, field: RefObject<unknown>) => void = () =>
  undefined;
