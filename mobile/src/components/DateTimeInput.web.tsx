import { useEffect, useRef, type ReactElement, type SyntheticEvent } from 'react';
import { useColorScheme } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET_PX, TYPE } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import type { DateTimeInputProps } from './DateTimeInput.types';

const INCOMPLETE = 'incomplete';
/** Browsers take years of up to six digits, and read "27" as the year 0027. */
const DATE_RANGE = { min: '1900-01-01', max: '9999-12-31' };

function entryOf(input: HTMLInputElement): string | null {
  return input.validity.valid ? input.value || null : INCOMPLETE;
}

export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  invalid,
  testID,
}: DateTimeInputProps): ReactElement {
  const palette = usePalette();
  const colorScheme = useColorScheme();
  const ref = useRef<HTMLInputElement>(null);

  // Not left to React, whose writing of the value would wipe a half-typed entry.
  useEffect(() => {
    const input = ref.current;
    if (input && entryOf(input) !== value) input.value = value ?? '';
  }, [value]);

  function report({ currentTarget }: SyntheticEvent<HTMLInputElement>): void {
    const entry = entryOf(currentTarget);
    if (entry !== value) onChange(entry);
  }

  return (
    <input
      ref={ref}
      type={mode}
      {...(mode === 'date' && DATE_RANGE)}
      aria-label={label}
      aria-invalid={invalid}
      data-testid={testID}
      onChange={report}
      // Typing only a part of an empty field fires no change.
      onKeyUp={report}
      onBlur={report}
      style={{
        flex: 1,
        minWidth: 0,
        minHeight: TOUCH_TARGET_PX,
        padding: `0 ${SPACE.md}px`,
        border: 0,
        borderRadius: RADIUS.control,
        background: 'none',
        color: value ? palette.text : palette.muted,
        colorScheme: colorScheme === 'dark' ? 'dark' : 'light',
        font: `${TYPE.body.fontSize}px system-ui, sans-serif`,
      }}
    />
  );
}
