export interface Point {
  clientX: number;
  clientY: number;
}

/** A mouse wheel's notch is far larger than a trackpad's step, and is capped to this. */
const WHEEL_STEP_MAX_PX = 20;
const WHEEL_PX_PER_E = 100;

const distanceOf = ([a, b]: Touch[]): number => Math.hypot(a!.clientX - b!.clientX, a!.clientY - b!.clientY);

/** Pinching, and Ctrl with the wheel, which is also how browsers report a pinch on a trackpad. */
export function watchZoomGestures(
  element: HTMLElement,
  zoomBy: (factor: number, around: Point) => void,
  signal: AbortSignal,
): void {
  const options = { passive: false, signal };
  let distance = 0;

  element.addEventListener(
    'wheel',
    (event) => {
      if (!event.ctrlKey && !event.metaKey) return;
      event.preventDefault();
      const step = Math.sign(event.deltaY) * Math.min(Math.abs(event.deltaY), WHEEL_STEP_MAX_PX);
      zoomBy(Math.exp(-step / WHEEL_PX_PER_E), event);
    },
    options,
  );
  element.addEventListener(
    'touchstart',
    ({ touches }) => (distance = touches.length === 2 ? distanceOf([...touches]) : 0),
    { passive: true, signal },
  );
  element.addEventListener(
    'touchmove',
    (event) => {
      if (event.touches.length !== 2 || distance === 0) return;
      if (event.cancelable) event.preventDefault();
      const [a, b] = [...event.touches] as [Touch, Touch];
      const previous = distance;
      distance = distanceOf([a, b]);
      zoomBy(distance / previous, {
        clientX: (a.clientX + b.clientX) / 2,
        clientY: (a.clientY + b.clientY) / 2,
      });
    },
    options,
  );
}
