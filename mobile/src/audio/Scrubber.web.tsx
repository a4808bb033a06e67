import type { ReactElement } from 'react';
import { TOUCH_TARGET_PX } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import type { ScrubberProps } from './Scrubber.types';

const STEP_MS = 1000;

/** The browser's own slider, since the phone library's web version takes no keys. */
export function Scrubber({ label, valueText, positionMs, durationMs, onSeek }: ScrubberProps): ReactElement {
  const palette = usePalette();
  return (
    <input
      type="range"
      data-testid="recording-scrubber"
      aria-label={label}
      aria-valuetext={valueText}
      value={positionMs}
      max={durationMs}
      step={STEP_MS}
      style={{ flex: 1, minWidth: 0, height: TOUCH_TARGET_PX, margin: 0, accentColor: palette.accent }}
      onChange={(event) => onSeek(event.target.valueAsNumber)}
    />
  );
}
