import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { type ColorName, radius, useTheme } from './theme';
import { useEasedValue } from './use-eased-value';

interface Props {
  /** From 0 to 1. */
  value: number;
  /** What is being measured, for screen readers. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({ value, label, color = 'ink' }: Props): ReactNode {
  const { colors } = useTheme();
  const scaleX = useEasedValue(value);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(value * 100)}
      style={[styles.track, { backgroundColor: colors.line }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors[color], transform: [{ scaleX }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
});
