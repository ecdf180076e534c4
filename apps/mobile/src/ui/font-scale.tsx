import type { ReactNode } from 'react';
import { type StyleProp, type TextStyle, useWindowDimensions } from 'react-native';
import { fontScales } from './theme';

export interface ScaledTextProps {
  style: StyleProp<TextStyle>;
  maxFontSizeMultiplier?: number;
}

/** Only the web twin needs a provider. */
export function FontScaleProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}

/** The system's text size, as a multiple of the default. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale;
}

/** Props that make a `Text` or `TextInput` follow the system's text size, up to `maxScale`. */
export function useScaledTextProps(style: StyleProp<TextStyle>, maxScale: number = fontScales.max): ScaledTextProps {
  return { style, maxFontSizeMultiplier: maxScale };
}
