import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { ViewerCommands } from './useViewerKeys.types';

/** Shortcuts are for computers. */
export const useViewerKeys: (pane: RefObject<View | null>, commands: ViewerCommands) => void = () =>
  undefined;
