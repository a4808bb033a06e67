import { Platform } from 'react-native';

/** A zoom of 1 fits the page to the view. A phone has no use for less. */
const STEPS = [...(Platform.OS === 'web' ? [0.5, 0.75] : []), 1, 1.25, 1.5, 2, 3, 4, 5];
/** A pinch that ends this close to a step counts as being on it. */
const TOLERANCE = 0.02;

export const ZOOM_MIN = STEPS[0]!;
export const ZOOM_MAX = STEPS[STEPS.length - 1]!;

export const clampZoom = (zoom: number): number => Math.min(Math.max(zoom, ZOOM_MIN), ZOOM_MAX);
export const zoomAbove = (zoom: number): number => STEPS.find((step) => step > zoom + TOLERANCE) ?? ZOOM_MAX;
export const zoomBelow = (zoom: number): number =>
  STEPS.filter((step) => step < zoom - TOLERANCE).pop() ?? ZOOM_MIN;
