import type { BlankBox, Piece } from '@cahier/richtext/document';
import { formulaPath } from '@cahier/richtext/formula-path';
import type { ReactNode } from 'react';
import { Line, Rect } from 'react-native-svg';
import { BlankContent } from './blank-content';
import { BLANK_COLORS } from './blanks';
import { type Look, pixelsPerUnit } from './look';
import { Path, Svg } from './svg-elements';
import { TINT_COLORS } from './tints';

/** From the middle of a line of Figtree down to its baseline, in em: half of its ascent less its descent. */
const CENTRE_TO_BASELINE = (0.95 - 0.25) / 2;
/** Room for ink that overhangs its box, and air between the fractions of two lines. */
const BLEED_EM = 0.12;
const SMALLEST_SHRINK = 0.85;
/** Not for small drawings: a parent that hugs one is narrower by its bleed, and would visibly shrink it. */
const SHRINK_TO_FIT = { maxWidth: '100%', flexShrink: 1 } as const;

interface Props {
  pieces: Piece[];
  look: Look;
  /** In pixels. */
  gapAfter?: number;
}

/** A drawing that is a little too wide shrinks to fit. Past that, it has to scroll. */
export function needsScrolling(units: number, look: Look): boolean {
  return units * pixelsPerUnit(look) * SMALLEST_SHRINK > look.room;
}

/**
 * Pieces on one line. The drawing's middle is the middle of a line of text, so centring it in a row puts it on the
 * baseline. The padding that this takes is inside the view box: Yoga ignores margins when it centres a wrapping row.
 */
export function FormulaDrawing({ pieces, look, gapAfter = 0 }: Props): ReactNode {
  const outline = formulaPath({ pieces }, look.glyphs);
  const scale = pixelsPerUnit(look);
  const centre = look.fontSize * CENTRE_TO_BASELINE;
  const bleed = Math.round(look.fontSize * BLEED_EM);
  const half =
    Math.ceil(Math.max(outline.ascent * scale - centre, outline.depth * scale + centre, look.fontSize / 2)) + bleed;
  const width = Math.ceil(outline.width * scale) + 2 * bleed;
  const viewBox = [-bleed, -half - centre, width, 2 * half].map((pixels) => Math.round(pixels / scale)).join(' ');
  return (
    <Svg
      width={width}
      height={2 * half}
      viewBox={viewBox}
      style={{ marginLeft: -bleed, marginRight: gapAfter - bleed, ...(width > look.room / 2 && SHRINK_TO_FIT) }}
    >
      <Path d={outline.path} fill={look.colors[look.color]} />
      {outline.tinted.map(({ tint, path }, index) => (
        <Path key={index} d={path} fill={look.colors[TINT_COLORS[tint]]} />
      ))}
      {outline.blanks.map((box, index) => (
        <BlankInFormula key={index} box={box} look={look} />
      ))}
    </Svg>
  );
}

function BlankInFormula({ box: { name, ...frame }, look }: { box: BlankBox; look: Look }): ReactNode {
  const { state } = look.blanks?.[name] ?? {};
  const tone = BLANK_COLORS[state ?? 'idle'];
  return (
    <>
      <Rect
        {...frame}
        rx={250}
        fill={look.colors[tone.ground]}
        stroke={look.colors[tone.edge]}
        strokeWidth={state ? 100 : 60}
      />
      <BlankContent box={{ name, ...frame }} fontSize={frame.height * 0.75} look={look} />
      {state === 'wrong' && (
        <Line
          x1={frame.x}
          y1={frame.y + frame.height}
          x2={frame.x + frame.width}
          y2={frame.y}
          stroke={look.colors[tone.edge]}
          strokeWidth={60}
        />
      )}
    </>
  );
}
