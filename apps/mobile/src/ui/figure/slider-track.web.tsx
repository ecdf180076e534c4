import type { ReactNode } from 'react';
import { sizes, useTheme } from '../theme';
import type { SliderTrackProps } from './slider-track';

/** The browser's own slider, since the library's imitation of one does not answer the keyboard. */
export function SliderTrack({ label, valueText, last, position, onChange }: SliderTrackProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      min={0}
      max={last}
      value={position}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ height: sizes.target, margin: 0, accentColor: colors.ink, colorScheme: scheme, cursor: 'pointer' }}
    />
  );
}
