import type { BlankBox } from '@cahier/richtext/document';
import { formulaPath, UNITS_PER_EM } from '@cahier/richtext/formula-path';
import type { ReactNode } from 'react';
import { G, Path, Text } from 'react-native-svg';
import { fonts } from '../theme';
import { BLANK_COLORS } from './blanks';
import type { Look } from './look';
import { useTypeset } from './use-compiler';

/** From the vertical centre of a line of text down to its baseline, in em. */
const BASELINE_OFFSET_EM = 0.35;
/** The share of the box's width and height that a formula may fill. */
const MAX_FILL = 0.86;

interface Props {
  box: BlankBox;
  /** In the coordinates of `box`. */
  fontSize: number;
  look: Look;
}

/** SVG content of a blank: its typeset value, or its name. The box has a fixed size, so a long value is scaled down. */
export function BlankContent({ box: { name, x, y, width, height }, fontSize, look }: Props): ReactNode {
  const { text, tex, state } = look.blanks?.[name] ?? {};
  const color = look.colors[BLANK_COLORS[state ?? 'idle'].text];
  const result = useTypeset(tex);

  if (!result?.ok) {
    const label = text || name;
    const labelSize = Math.min(fontSize, (1.6 * width) / label.length);
    return (
      <Text
        x={x + width / 2}
        y={y + height / 2 + BASELINE_OFFSET_EM * labelSize}
        textAnchor="middle"
        fontFamily={text ? fonts.semibold : fonts.italic}
        fontSize={labelSize}
        fill={color}
      >
        {label}
      </Text>
    );
  }

  const outline = formulaPath(result.formula, result.glyphs);
  const scale = Math.min(
    fontSize / UNITS_PER_EM,
    (MAX_FILL * width) / outline.width,
    (MAX_FILL * height) / (outline.ascent + outline.depth),
  );
  const left = x + (width - scale * outline.width) / 2;
  const baseline = y + (height + scale * (outline.ascent - outline.depth)) / 2;
  return (
    <G transform={`translate(${left} ${baseline}) scale(${scale})`}>
      <Path d={outline.path} fill={color} />
    </G>
  );
}
