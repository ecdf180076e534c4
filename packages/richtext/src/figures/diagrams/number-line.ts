import { keyword as fold } from '../../markdown/keyword.ts';
import { type AxisWishes, chooseAxis, readAxis, scaleOf } from '../draw/axis.ts';
import { Canvas, GUIDE, type Sketch } from '../draw/canvas.ts';
import { type Label, SMALL } from '../draw/labels.ts';
import { roughly } from '../draw/numbers.ts';
import { describeInterval, drawInterval } from '../draw/interval.ts';
import { drawRuler } from '../draw/ruler.ts';
import { beside, inOrder } from '../draw/spots.ts';
import { add, centroid, DOWN, UP, vec } from '../draw/vectors.ts';
import { type Colour, FIGURE_WIDTH } from '../figure.ts';
import type { Context } from '../read/context.ts';
import { refuse } from '../read/fault.ts';
import { type Line, readEach } from '../read/line.ts';
import {
  clamp,
  type Interval,
  intervalBounds,
  overlap,
  type Range,
  rangeOf,
  readEnds,
  readInterval,
  span,
} from '../read/ranges.ts';
import { named, readStyle, type Style, seriesColour } from '../read/style.ts';
import { type Mark, readMarks } from './marks.ts';

const LENGTH = FIGURE_WIDTH - 28;
const STOREY = 28;

type Band = Interval & { style: Style; ends: Label[] };

type Contents = {
  wishes: AxisWishes;
  isGraduated: boolean;
  bands: Band[];
  marks: Mark[];
  distances: (Range & { style: Style })[];
};

function readContents(lines: Line[], context: Context): Contents {
  const { scope, labels } = context;
  const contents: Contents = { wishes: {}, isGraduated: true, bands: [], marks: [], distances: [] };
  const point = (line: Line) => contents.marks.push(...readMarks(line, context, 'text'));
  readEach(lines, {
    x: (line) => Object.assign(contents.wishes, readAxis(line, context)),
    sans(line) {
      if (fold(line.content) !== 'graduations') refuse('Écris « sans graduations ».');
      contents.isGraduated = false;
    },
    intervalle(line) {
      // Intervals with no name are taken as the parts of one set.
      const style = readStyle(line, labels, seriesColour(contents.bands.filter((band) => band.style.label).length));
      const ends = intervalBounds(line.content).map((end) => labels.value(end, SMALL));
      contents.bands.push({ ...readInterval(line.content, scope), style, ends });
    },
    point,
    points: point,
    distance: (line) =>
      contents.distances.push({ ...rangeOf(readEnds(line.content, scope)), style: readStyle(line, labels, 'green') }),
  });
  return contents;
}

export function layOutNumberLine(lines: Line[], context: Context): Sketch {
  const { wishes, isGraduated, bands, marks, distances } = readContents(lines, context);
  const values = [
    ...[...bands, ...distances].flatMap(({ min, max }) => [min, max]),
    ...marks.map(({ value }) => value),
  ].filter(Number.isFinite);
  const { min, max } = rangeOf(values.length > 0 ? values : [0]);
  const margin = (max - min) / 5 || 3;
  const axis = chooseAxis(wishes, { min: min - margin, max: max + margin }, LENGTH);
  const outside = values.find((value) => clamp(value, axis) !== value);
  if (outside !== undefined) refuse(`${roughly(outside)} sort de la droite : élargis « x de … à … ».`);
  const toX = (value: number) => clamp(scaleOf(axis, 0, LENGTH)(value), { min: -6, max: LENGTH + 5 });

  const isStacked = bands.some((band) => bands.some((other) => other !== band && span(overlap(band, other)) > 0));
  const canvas = new Canvas({
    left: -14,
    top: -STOREY * (bands.length + distances.length + 2),
    right: LENGTH + 16,
    bottom: 70,
  });
  canvas.say(`Droite graduée de ${roughly(axis.min)} à ${roughly(axis.max)}`);
  const written = new Set<number>();
  const writeValue = (value: number, label: Label, colour: Colour) => {
    const under = beside(label, vec(toX(value), 0), DOWN, 12);
    if (!written.has(value))
      canvas.float(
        label,
        inOrder(
          [0, 14, 28].map((drop) => add(under, DOWN, drop)),
          12,
        ),
        colour,
      );
    written.add(value);
  };

  for (const { value, style, isNamed, hollow } of marks) {
    canvas.dot(vec(toX(value), 0), style.colour, { hollow, radius: 3.4 });
    if (style.label && !isNamed && !style.side) writeValue(value, style.label, style.colour);
    else canvas.name(vec(toX(value), -1), style, UP);
    canvas.say(`${named('Point', style)}${hollow ? ', creux,' : ''} d'abscisse ${roughly(value)}`);
  }

  let y = marks.some(({ isNamed }) => isNamed) ? -4 : 8;
  for (const distance of distances) {
    const { label, colour } = distance.style;
    if (
      distance === distances[0] ||
      distances.some((other) => other !== distance && span(overlap(distance, other)) > 0)
    )
      y -= STOREY;
    const ends = [vec(toX(distance.min), y), vec(toX(distance.max), y)];
    for (const end of ends) canvas.arrow(centroid(ends), end, { colour, width: 1.2 });
    if (label) canvas.writeBeside(label, centroid(ends), UP, colour, 4);
    canvas.say(`${named('Distance', distance.style)} entre ${roughly(distance.min)} et ${roughly(distance.max)}`);
  }

  bands.forEach((band, rank) => {
    const height = isStacked ? y - STOREY * (bands.length - rank) : 0;
    drawInterval(canvas, band, [vec(toX(band.min), height), vec(toX(band.max), height)], band.style);
    canvas.say(describeInterval(band, band.style));
    band.ends.forEach((label, index) => {
      const value = index ? band.max : band.min;
      if (!Number.isFinite(value)) return;
      if (isStacked) canvas.line(vec(toX(value), height + 8), vec(toX(value), 0), GUIDE);
      writeValue(value, label, band.style.colour);
    });
  });
  drawRuler(canvas, axis, LENGTH, context.labels, isGraduated);
  return canvas.finish();
}
