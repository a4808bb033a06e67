export interface ScrubberProps {
  label: string;
  /** The position in words, for screen readers. */
  valueText: string;
  positionMs: number;
  durationMs: number;
  onSeek: (positionMs: number) => void;
}
