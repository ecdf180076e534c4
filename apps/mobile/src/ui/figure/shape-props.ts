import type { Colour, FormulaShape, PathShape, TextShape } from '@cahier/richtext/figures/figure';
import { type FormulaOutline, UNITS_PER_EM } from '@cahier/richtext/formula-path';
import { TINT_COLORS } from '../rich-text/tints';
import type { ColorName, Colors } from '../theme';

// The SVG attributes of a figure's shapes, which the screen and the printed page share.

const COLORS: Record<Colour, ColorName> = { ...TINT_COLORS, text: 'text', grid: 'line', paper: 'card' };

/** An orange dark enough for text looks brown in a stroke or a fill. */
const PAINTS: Record<Colour, ColorName> = { ...COLORS, orange: 'orange' };

type PathProps = {
  d: string;
  fill: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: number[];
  strokeLinecap?: 'butt' | 'round';
  strokeLinejoin?: 'round';
};

type TextProps = { x: number; y: number; textAnchor: 'middle'; fontSize: number; fill: string };

export function pathProps({ d, fill, opacity, stroke, width, dashed }: PathShape, colors: Colors): PathProps {
  return {
    d,
    fill: fill ? colors[PAINTS[fill]] : 'none',
    fillOpacity: opacity,
    stroke: stroke && colors[PAINTS[stroke]],
    strokeWidth: width,
    strokeDasharray: dashed && [4.5, 3.5],
    strokeLinecap: dashed ? 'butt' : 'round',
    strokeLinejoin: 'round',
  };
}

export function textProps({ x, y, size, colour }: TextShape, colors: Colors): TextProps {
  return { x, y, textAnchor: 'middle', fontSize: size, fill: colors[COLORS[colour]] };
}

export function formulaTransform({ x, y, size }: FormulaShape): string {
  return `translate(${x} ${y}) scale(${size / UNITS_PER_EM})`;
}

/** A path for each colour of a formula. */
export function outlineProps({ path, tinted }: FormulaOutline, colour: Colour, colors: Colors): PathProps[] {
  return [{ tint: colour, path }, ...tinted].map((part) => ({ d: part.path, fill: colors[COLORS[part.tint]] }));
}
