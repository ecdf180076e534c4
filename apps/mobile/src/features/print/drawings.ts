import type { BlankBox, Formula, Glyphs, Piece } from '@cahier/richtext/document';
import type { Figure, Shape } from '@cahier/richtext/figures/figure';
import { formulaPath, UNITS_PER_EM } from '@cahier/richtext/formula-path';
import { formulaTransform, outlineProps, pathProps, textProps } from '../../ui/figure/shape-props';
import { themes } from '../../ui/theme';
import { type Content, type Markup, tag } from './markup';

const { colors } = themes.light;

const em = (units: number) => `${units / UNITS_PER_EM}em`;

/** A drawing for each piece, so that the browser can break the line between two. `suffix` stays with the last. */
export function formulaMarkup({ pieces, speech }: Formula, glyphs: Glyphs, suffix = ''): Markup {
  const drawings = pieces.map((piece) => pieceMarkup(piece, glyphs));
  const ending = tag('span', { class: 'no-wrap' }, drawings.at(-1), suffix);
  return tag('span', { role: 'img', ariaLabel: speech }, drawings.slice(0, -1), ending);
}

function pieceMarkup(piece: Piece, glyphs: Glyphs): Markup {
  const outline = formulaPath({ pieces: [piece] }, glyphs);
  const { width, ascent, depth } = outline;
  const frame = {
    width: em(width),
    height: em(ascent + depth),
    viewBox: `0 ${-ascent} ${width} ${ascent + depth}`,
    style: `vertical-align:${em(-depth)};margin-right:${em(piece.gap ?? 0)};overflow:visible`,
  };
  const paths = outlineProps(outline, 'text', colors).map((props) => tag('path', props));
  return tag('svg', frame, paths, outline.blanks.map(blankMarkup));
}

/** A figure with a slider is printed at its starting position. */
export function figureMarkup(figure: Figure, glyphs: Glyphs): Markup {
  const { left, top, width, height, slider, description } = figure;
  const shapes = figure.shapes.filter(({ positions }) => positions?.includes(slider?.start ?? 0) ?? true);
  const frame = { width, viewBox: `${left} ${top} ${width} ${height}`, role: 'img', ariaLabel: description };
  return tag('figure', {}, tag('svg', frame, ...shapes.map((shape) => shapeMarkup(shape, glyphs))));
}

function shapeMarkup(shape: Shape, glyphs: Glyphs): Content {
  switch (shape.type) {
    case 'path':
      return tag('path', pathProps(shape, colors));
    case 'formula': {
      const paths = outlineProps(formulaPath(shape, glyphs), shape.colour, colors).map((props) => tag('path', props));
      return tag('g', { transform: formulaTransform(shape) }, paths);
    }
    case 'blank':
      return blankMarkup(shape);
    case 'text':
      return tag('text', textProps(shape, colors), shape.text);
  }
}

/** Its name stays in a corner, to leave room for a pen. */
function blankMarkup({ name, x, y, width, height }: BlankBox): Content {
  return [
    tag('rect', { x, y, width, height, fill: colors.card, stroke: colors.outline, strokeWidth: height / 30 }),
    tag('text', { x: x + height / 10, y: y + height * 0.4, fontSize: height * 0.4, fill: colors.soft }, name),
  ];
}
