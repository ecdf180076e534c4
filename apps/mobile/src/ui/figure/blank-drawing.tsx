import type { BlankBox } from '@cahier/richtext/document';
import type { ReactNode } from 'react';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { BLANK_COLORS } from '../rich-text/blanks';
import type { Look } from '../rich-text/look';
import { fonts } from '../theme';

const FONT_SIZE = 14;
const MOST_CHARACTERS = 8;
const VERDICT_MARKS = { right: 'M-2.6 0l1.8 1.9l3.4 -3.8', wrong: 'M-2 -2l4 4m0 -4l-4 4' };

/** The figure is already laid out, so a long answer is written smaller, then cut. Its field shows it whole. */
export function BlankDrawing({ box: { name, x, y, width, height }, look }: { box: BlankBox; look: Look }): ReactNode {
  const { colors } = look;
  const { text, state } = look.blanks?.[name] ?? {};
  const tone = BLANK_COLORS[state ?? 'idle'];
  const whole = text || name;
  const shown = whole.length > MOST_CHARACTERS ? `${whole.slice(0, MOST_CHARACTERS - 2)}…` : whole;
  const fontSize = Math.min(FONT_SIZE, (1.6 * width) / shown.length);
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
      <Text
        x={width / 2}
        y={height / 2 + 0.34 * fontSize}
        textAnchor="middle"
        fontFamily={text ? fonts.semibold : fonts.italic}
        fontSize={fontSize}
        fill={colors[tone.text]}
      >
        {shown}
      </Text>
      {state === 'right' || state === 'wrong' ? (
        <G transform={`translate(${width - 1} 2)`}>
          <Circle r={5} fill={colors[tone.edge]} />
          <Path d={VERDICT_MARKS[state]} fill="none" stroke={colors.onInk} strokeWidth={1.3} strokeLinecap="round" />
        </G>
      ) : null}
    </G>
  );
}
