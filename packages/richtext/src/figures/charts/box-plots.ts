import { chooseAxis, scaleOf, ticksOf } from '../draw/axis.ts';
import { Canvas, type Sketch } from '../draw/canvas.ts';
import { GRID } from '../draw/frame.ts';
import { SMALL } from '../draw/labels.ts';
import { formatNumber } from '../draw/numbers.ts';
import { rectangle } from '../draw/paths.ts';
import { drawRuler } from '../draw/ruler.ts';
import { beside, inOrder } from '../draw/spots.ts';
import { DOWN, pairs, UP, vec } from '../draw/vectors.ts';
import { FIGURE_WIDTH } from '../figure.ts';
import type { Context } from '../read/context.ts';
import { atLine, refuse } from '../read/fault.ts';
import type { Line } from '../read/line.ts';
import { clamp, rangeOf } from '../read/ranges.ts';
import { named } from '../read/style.ts';
import { expectLength, readChart } from './read-chart.ts';

const LENGTH = FIGURE_WIDTH - 28;
const HALF_HEIGHT = 12;
const STATISTICS = ['minimum', 'premier quartile', 'médiane', 'troisième quartile', 'maximum'];

export function layOutBoxPlots(lines: Line[], context: Context): Sketch {
  const { labels } = context;
  const { series, x, showsValues } = readChart(lines, context, { keyword: 'boîte', most: 6 });
  for (const plot of series) {
    expectLength(plot, STATISTICS.length, STATISTICS.join(', '));
    if (pairs(plot.values).some(([a, b]) => a > b))
      atLine(plot.line, () => refuse("Range ces valeurs dans l'ordre croissant."));
  }
  const { min, max } = rangeOf(series.flatMap(({ values }) => values));
  const margin = (max - min) / 50 || 1;
  const axis = chooseAxis(x, { min: min && min - margin, max: max + margin }, 1.6 * LENGTH);
  if (min < axis.min || max > axis.max) refuse("Des valeurs sortent de l'axe : élargis « x de … à … ».");
  const toX = scaleOf(axis, 0, LENGTH);

  const above = series.some(({ style }) => style.label) ? 24 : 10;
  const pitch = above + 2 * HALF_HEIGHT + (showsValues ? 20 : 4);
  const top = -pitch * series.length - 8;
  const canvas = new Canvas({ left: -20, top, right: LENGTH + 20, bottom: 30 });
  for (const { value } of ticksOf(axis, LENGTH, 'width', labels))
    canvas.line(vec(toX(value), top), vec(toX(value), 0), GRID);
  canvas.say(named('Diagramme en boîte', { label: axis.title }));

  series.forEach(({ values, style }, rank) => {
    const { colour, label } = style;
    const y = top + rank * pitch + above + HALF_HEIGHT;
    const [lowest = 0, left = 0, median = 0, right = 0, highest = 0] = values.map(toX);
    const box = { left, top: y - HALF_HEIGHT, right, bottom: y + HALF_HEIGHT };
    canvas.paint(rectangle(box), { fill: colour, opacity: 0.18, stroke: colour, width: 1.5 }, 'line');
    canvas.tick(vec(median, y), UP, HALF_HEIGHT - 0.6, { colour, width: 2.6 });
    canvas.line(vec(lowest, y), vec(left, y), { colour });
    canvas.line(vec(right, y), vec(highest, y), { colour });
    for (const end of [lowest, highest]) canvas.tick(vec(end, y), UP, 6, { colour });
    if (label) {
      const middle = clamp((left + right) / 2, { min: label.width / 2, max: LENGTH - label.width / 2 });
      canvas.writeBeside(label, vec(middle, box.top), UP, colour, 5);
    }
    for (const value of showsValues ? new Set(values) : []) {
      const text = labels.text(formatNumber(value, 3), SMALL);
      const spots = [0, -4, 4, -9, 9].map((nudge) => beside(text, vec(toX(value) + nudge, box.bottom), DOWN, 4));
      canvas.float(text, inOrder(spots, 4), 'text');
    }
    const told = values.map((value, index) => `${STATISTICS[index]} ${formatNumber(value, 3)}`);
    canvas.say(`${named('Série', style)} : ${told.join(', ')}`);
  });
  drawRuler(canvas, axis, LENGTH, labels);
  return canvas.finish();
}
