import type { Align, Glyphs, Images } from '@cahier/richtext/document';
import { UNITS_PER_EM } from '@cahier/richtext/formula-path';
import { createContext, use, useMemo } from 'react';
import { Platform, type TextStyle, useWindowDimensions } from 'react-native';
import { useFontScale } from '../font-scale';
import { type ColorName, type Colors, fonts, sizes, space, type, useTheme } from '../theme';
import type { Blanks } from './blanks';

/** Brings the maths font's small letters up to the height of Figtree's. */
const MATHS_SCALE = 1.1;
const LINE_HEIGHT = type.reading.lineHeight / type.reading.fontSize;
export const CODE_FONT = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'ui-monospace, Menlo, Consolas, monospace',
});
/** The page's margins and one card's padding. */
const GUTTERS = 4 * space.lg + 2;

/** The widest that text gets. A pane narrower than the reading column, such as a preview, says so here. */
export const PaneWidthContext = createContext<number>(sizes.column);

export const FLEX_ALIGN = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

export interface LookProps {
  /** The font size in pixels, before the system's text size applies. */
  size?: number;
  color?: ColorName;
  align?: Align;
  blanks?: Blanks;
}

/** All that a block needs to draw itself. */
export interface Look {
  /** Includes the system's text size, so that words and formulas grow together. */
  fontSize: number;
  fontFamily: string;
  /** As a multiple of the font size. */
  lineHeight: number;
  color: ColorName;
  align?: Align;
  /** The width that a block can count on. It is estimated, since measuring would lay every page out twice. */
  room: number;
  colors: Colors;
  glyphs: Glyphs;
  images?: Images;
  blanks?: Blanks;
}

export function useLook(
  { glyphs, images }: { glyphs: Glyphs; images?: Images },
  { size = type.reading.fontSize, color = 'text', align, blanks }: LookProps,
): Look {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const fontSize = size * useFontScale();
  const room = Math.min(width, use(PaneWidthContext)) - GUTTERS;
  return useMemo(
    () => ({
      fontSize,
      fontFamily: fonts.regular,
      lineHeight: LINE_HEIGHT,
      color,
      align,
      room,
      colors,
      glyphs,
      images,
      blanks,
    }),
    [fontSize, color, align, room, colors, glyphs, images, blanks],
  );
}

export function textStyleOf({ fontSize, fontFamily, lineHeight, colors, color }: Look): TextStyle {
  return { fontSize, fontFamily, lineHeight: Math.round(fontSize * lineHeight), color: colors[color] };
}

export function pixelsPerUnit({ fontSize }: Pick<Look, 'fontSize'>): number {
  return (fontSize * MATHS_SCALE) / UNITS_PER_EM;
}

export function codeLookOf(look: Look): Look {
  return { ...look, fontFamily: CODE_FONT, fontSize: Math.round(look.fontSize * 0.85), color: 'text' };
}

/** The small bold line that names a box or a listing. */
export function labelLookOf(look: Look, color: ColorName): Look {
  return { ...look, fontFamily: fonts.bold, fontSize: Math.round(look.fontSize * 0.85), lineHeight: 1.35, color };
}
