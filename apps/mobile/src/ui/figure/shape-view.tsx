import type { Colour, FormulaShape, PathShape, Shape } from '@cahier/richtext/figures/figure';
import { formulaPath, UNITS_PER_EM } from '@cahier/richtext/formula-path';
import { memo, type ReactNode } from 'react';
import { G, Path, Text } from 'react-native-svg';
import type { Look } from '../rich-text/look';
import { TINT_COLORS } from '../rich-text/tints';
import { type ColorName, fonts } from '../theme';
import { BlankDrawing } from './blank-drawing';

const COLORS: Record<Colour, ColorName> = { ...TINT_COLORS, text: 'text', grid: 'line', paper: 'card' };

/** An orange dark enough for text looks brown in a stroke or a fill. */
const PAINTS: Record<Colour, ColorName> = { ...COLORS, orange: 'orange' };

/** Memoised, so that moving a slider redraws only the shapes that it changes. */
export const ShapeView = memo(function ShapeView({ shape, look }: { shape: Shape; look: Look }): ReactNode {
  switch (shape.type) {
    case 'path':
      return drawPath(shape, look);
    case 'formula':
      return drawFormula(shape, look);
    case 'blank':
      return <BlankDrawing box={shape} look={look} />;
    case 'text':
      return (
        <Text
          x={shape.x}
          y={shape.y}
          textAnchor="middle"
          fontFamily={fonts.regular}
          fontSize={shape.size}
          fill={look.colors[COLORS[shape.colour]]}
        >
          {shape.text}
        </Text>
      );
  }
});

function drawPath({ d, fill, opacity, stroke, width, dashed }: PathShape, { colors }: Look): ReactNode {
  return (
    <Path
      d={d}
      fill={fill ? colors[PAINTS[fill]] : 'none'}
      fillOpacity={opacity}
      stroke={stroke && colors[PAINTS[stroke]]}
      strokeWidth={width}
      strokeDasharray={dashed && [4.5, 3.5]}
      strokeLinecap={dashed ? 'butt' : 'round'}
      strokeLinejoin="round"
    />
  );
}

function drawFormula({ pieces, x, y, size, colour }: FormulaShape, { colors, glyphs }: Look): ReactNode {
  const { path, tinted } = formulaPath({ pieces }, glyphs);
  return (
    <G transform={`translate(${x} ${y}) scale(${size / UNITS_PER_EM})`}>
      <Path d={path} fill={colors[COLORS[colour]]} />
      {tinted.map((part, index) => (
        <Path key={index} d={part.path} fill={colors[COLORS[part.tint]]} />
      ))}
    </G>
  );
}
