import { createContext, type CSSProperties, type ReactNode, use, useCallback, useState } from 'react';
import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';
import type { ScaledTextProps } from './font-scale';
import { fontScales } from './theme';

const DEFAULT_ROOT_FONT_SIZE = 16;
const PROBE_STYLE: CSSProperties = { position: 'fixed', width: '1rem', visibility: 'hidden' };

const FontScaleContext = createContext(1);

function readFontScale(): number {
  return Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_FONT_SIZE;
}

/** react-native-web always reports a `fontScale` of 1, so this follows the browser's font size setting instead. */
export function FontScaleProvider({ children }: { children: ReactNode }): ReactNode {
  const [fontScale, setFontScale] = useState(readFontScale);
  // The setting has no change event, but it resizes an element that is 1rem wide.
  const observeProbe = useCallback((probe: HTMLDivElement) => {
    const observer = new ResizeObserver(() => setFontScale(readFontScale()));
    observer.observe(probe);
    return () => observer.disconnect();
  }, []);
  return (
    <FontScaleContext value={fontScale}>
      {children}
      <div ref={observeProbe} style={PROBE_STYLE} />
    </FontScaleContext>
  );
}

export function useFontScale(): number {
  return use(FontScaleContext);
}

export function useScaledTextProps(style: StyleProp<TextStyle>, maxScale: number = fontScales.max): ScaledTextProps {
  const scale = Math.min(useFontScale(), maxScale);
  if (scale === 1) return { style };
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return { style: [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }] };
}
