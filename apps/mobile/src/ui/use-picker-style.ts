import type { CSSProperties } from 'react';
import { useFontScale } from './font-scale';
import { fontScales, fonts, radius, sizes, space, useTheme } from './theme';

/** For the browser's own date and time inputs. */
export function usePickerStyle(): CSSProperties {
  const { colors, scheme } = useTheme();
  const fontScale = Math.min(useFontScale(), fontScales.max);
  return {
    minHeight: sizes.target,
    padding: `0 ${space.md}px`,
    border: 0,
    borderRadius: radius.md,
    backgroundColor: colors.inkTint,
    color: colors.ink,
    colorScheme: scheme,
    fontFamily: fonts.semibold,
    fontSize: 16 * fontScale,
  };
}
