import type { BlankBox } from '@cahier/richtext/document';
import { formulaPath, UNITS_PER_EM } from '@cahier/richtext/formula-path';
import type { ReactNode } from 'react';
import { G, Path, Text } from 'react-native-svg';
import { fonts } from '../theme';
import { BLANK_COLORS, BLANK_NAME_SCALE } from './blanks';
import type { Look } from './look';
import { useTypeset } from './use-compiler';

/** From the vertical centre of a line of text down to its baseline, in em. */
const BASELINE_OFFSET_EM = 0.35;
/** The share of the box's width and height that a formula may fill. */
const MAX_FILL = 0.86;
const NAME_INSET_EM = 0.25;
const LETTER_WIDTH_EM = 0.5;

interface Props {
  box: BlankBox;
  /** In the coordinates of `box`. */
  fontSize: number;
  look: Look;
}

/** SVG content of a blank. Once it is filled, its name moves to the top left corner. */
export function BlankContent({ box, fontSize, look }: Props): ReactNode {
  const { text, state } = look.blanks?.[box.name] ?? {};
  if (!text) return <CentredContent box={box} fontSize={fontSize} look={look} />;

  const nameSize = fontSize * BLANK_NAME_SCALE;
  const nameWidth = Math.min(box.width / 2, nameSize * (NAME_INSET_EM + LETTER_WIDTH_EM * box.name.length));
  const valueBox = { ...box, x: box.x + nameWidth, width: box.width - nameWidth };
  return (
    <>
      <Text
        x={box.x + NAME_INSET_EM * nameSize}
        y={box.y + nameSize}
        fontFamily={fonts.italic}
        fontSize={nameSize}
        fill={look.colors[BLANK_COLORS[state ?? 'idle'].text]}
      >
        {box.name}
      </Text>
      <CentredContent box={valueBox} fontSize={fontSize} look={look} />
    </>
  );
}

/** The typeset value, or else the text or the name. The box has a fixed size, so a long value is scaled down. */
function CentredContent({ box: { name, x, y, width, height }, fontSize, look }: Props): ReactNode {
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
