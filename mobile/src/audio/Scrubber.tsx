import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_PX } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import type { ScrubberProps } from './Scrubber.types';

export function Scrubber({ label, valueText, positionMs, durationMs, onSeek }: ScrubberProps): ReactElement {
  const palette = usePalette();
  // Playback must not pull the thumb from under a finger.
  const [heldMs, setHeldMs] = useState<number | null>(null);
  return (
    <Slider
      testID="recording-scrubber"
      tapToSeek
      aria-label={label}
      aria-valuetext={valueText}
      value={heldMs ?? positionMs}
      maximumValue={durationMs}
      thumbTintColor={palette.accent}
      minimumTrackTintColor={palette.accent}
      maximumTrackTintColor={palette.controlBorder}
      style={styles.slider}
      // A screen reader moves the thumb without sliding.
      onValueChange={(chosenMs) => heldMs === null && onSeek(chosenMs)}
      onSlidingStart={() => setHeldMs(positionMs)}
      onSlidingComplete={(chosenMs) => {
        setHeldMs(null);
        onSeek(chosenMs);
      }}
    />
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: TOUCH_TARGET_PX } });
