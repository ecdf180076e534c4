import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import type { SwitchProps } from './switch';
import { radius, sizes, useTheme } from './theme';
import { Touchable } from './touchable';
import { useEasedValue } from './use-eased-value';

/** Browsers have no switch of their own, and React Native's imitation is too small for a thumb. */
export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactNode {
  const { colors } = useTheme();
  const translateX = useEasedValue(value ? 20 : 0, { durationMs: 140 });
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.track, { backgroundColor: value ? colors.ink : colors.outline }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.card, transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, justifyContent: 'center' },
  track: { width: 50, padding: 3, borderRadius: radius.pill },
  thumb: { width: 24, height: 24, borderRadius: radius.pill },
  disabled: { opacity: 0.45 },
});
