import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';
import type { ScaledTextProps } from './font-scale';
import { fontScales } from './theme';

const DEFAULT_ROOT_FONT_SIZE = 16;

// react-native-web always reports a `fontScale` of 1, so the browser's font size setting is read here, once per load.
const fontScale = Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;

export function useFontScale(): number {
  return fontScale;
}

export function getScaledTextProps(style: StyleProp<TextStyle>, maxScale: number = fontScales.max): ScaledTextProps {
  const scale = Math.min(fontScale, maxScale);
  if (scale === 1) return { style };
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return { style: [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }] };
}
