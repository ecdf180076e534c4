import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useReducedMotion } from './use-reduced-motion';

/** A value that glides to `target`, for opacity and transforms. It jumps for those who ask for less motion. */
export function useEasedValue(target: number, { from = target, durationMs = 220 } = {}): Animated.Value {
  const [value] = useState(() => new Animated.Value(from));
  const duration = useReducedMotion() ? 0 : durationMs;
  useEffect(() => {
    const glide = Animated.timing(value, {
      toValue: target,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    glide.start();
    return () => glide.stop();
  }, [value, target, duration]);
  return value;
}
