import { createContext, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export const ReducedMotionContext = createContext(false);

export function useReducedMotion(): boolean {
  return use(ReducedMotionContext);
}

/** The setting is read asynchronously, so the root reads it once and animations get it from `ReducedMotionContext`. */
export function useSystemReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((enabled) => enabled && setIsReduced(true));
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}
