import type { ParkedSaves } from './parkedSaves.types';

/** A phone app goes to the background before it is closed, and saves there. */
export const parkedSaves: ParkedSaves = {
  parkOnExit: () => () => undefined,
  replay: () => Promise.resolve(),
};
