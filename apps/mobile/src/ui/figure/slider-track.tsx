import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { sizes, useTheme } from '../theme';

export interface SliderTrackProps {
  label: string;
  /** What a screen reader says in place of the position. */
  valueText: string;
  /** Positions are the whole numbers from 0 to this one. */
  last: number;
  position: number;
  onChange: (position: number) => void;
}

export function SliderTrack({ label, valueText, last, position, onChange }: SliderTrackProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      minimumValue={0}
      maximumValue={last}
      step={1}
      value={position}
      onValueChange={onChange}
      tapToSeek
      minimumTrackTintColor={colors.ink}
      maximumTrackTintColor={colors.outline}
      thumbTintColor={colors.ink}
      style={{ height: sizes.target }}
    />
  );
}
