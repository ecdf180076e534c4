import type { BlankBox } from '@cahier/richtext/document';
import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { BlankContent } from '../rich-text/blank-content';
import { BLANK_COLORS } from '../rich-text/blanks';
import type { Look } from '../rich-text/look';

const FONT_SIZE = 16;
const VERDICT_MARKS = { right: 'M-2.6 0l1.8 1.9l3.4 -3.8', wrong: 'M-2 -2l4 4m0 -4l-4 4' };

export function BlankDrawing({ box: { name, x, y, width, height }, look }: { box: BlankBox; look: Look }): ReactNode {
  const { colors } = look;
  const { text, state } = look.blanks?.[name] ?? {};
  const tone = BLANK_COLORS[state ?? 'idle'];
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect
        width={width}
        height={height}
        rx={6}
        fill={colors[tone.ground]}
        stroke={colors[tone.edge]}
        strokeWidth={state === 'active' ? 2 : 1.2}
        strokeDasharray={text || state ? undefined : [3, 2.5]}
      />
      <BlankContent box={{ name, x: 0, y: 0, width, height }} fontSize={FONT_SIZE} look={look} />
      {state === 'right' || state === 'wrong' ? (
        <G transform={`translate(${width - 1} 2)`}>
          <Circle r={5} fill={colors[tone.edge]} />
          <Path d={VERDICT_MARKS[state]} fill="none" stroke={colors.onInk} strokeWidth={1.3} strokeLinecap="round" />
        </G>
      ) : null}
    </G>
  );
}
