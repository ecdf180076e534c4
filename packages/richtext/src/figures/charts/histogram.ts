import { chooseAxis } from '../draw/axis.ts';
import { RULE, type Sketch } from '../draw/canvas.ts';
import { AXIS, Frame, widthBeside } from '../draw/frame.ts';
import { SMALL } from '../draw/labels.ts';
import { formatNumber } from '../draw/numbers.ts';
import { rectangle } from '../draw/paths.ts';
import { beside, inOrder } from '../draw/spots.ts';
import { boxAround, DOWN, pairs, UP, vec } from '../draw/vectors.ts';
import type { Context } from '../read/context.ts';
import { refuse } from '../read/fault.ts';
import type { Line } from '../read/line.ts';
import { clamp, rangeOf, span } from '../read/ranges.ts';
import { named } from '../read/style.ts';
import { expectCounts, expectLength, readChart, readNumbers } from './read-chart.ts';

const HEIGHT = 170;

export function layOutHistogram(lines: Line[], context: Context): Sketch {
  const { labels } = context;
  let bounds: number[] = [];
  const bornes = (line: Line) => {
    bounds = readNumbers(line, context);
    if (pairs(bounds).some(([a, b]) => a >= b)) refuse('Les bornes doivent être strictement croissantes.');
  };
  const chart = readChart(lines, context, { keyword: 'effectifs', most: 1, readers: () => ({ bornes }) });
  if (bounds.length < 2) refuse('Il manque une ligne comme « bornes 0 ; 10 ; 20 ».');
  expectLength(chart.first, bounds.length - 1, 'une par classe');
  expectCounts(chart.first);

  const widths = rangeOf(pairs(bounds).map(([from, to]) => to - from));
  const isEven = span(widths) < widths.min * 1e-6;
  const classes = pairs(bounds).map(([from, to], index) => {
    const count = chart.first.values[index] ?? 0;
    return { from, to, count, height: (count * widths.min) / (to - from) };
  });
  const y = chooseAxis(chart.y, { min: 0, max: 1.08 * Math.max(...classes.map(({ height }) => height)) }, HEIGHT * 0.8);
  const range = rangeOf(bounds);
  const x = {
    min: range.min - span(range) / 20,
    max: range.max + span(range) / 30,
    step: span(range),
    title: chart.x.title,
  };
  const frame = new Frame(x, y, widthBeside(y, HEIGHT, labels), HEIGHT, labels);
  const { canvas, box } = frame;
  frame.crossing.x = 0;
  if (isEven) {
    frame.drawRows();
    frame.drawAxes();
    frame.graduate('y');
  } else {
    // Heights are densities here, so a vertical axis would invite a wrong reading.
    canvas.arrow(vec(0, HEIGHT), vec(box.right + 9, HEIGHT), AXIS);
    if (x.title) canvas.writeBeside(x.title, vec(box.right + 9 - x.title.width / 2, HEIGHT), DOWN, 'grey', 22);
  }

  canvas.say(named('Histogramme', { label: x.title }));
  const { colour } = chart.first.style;
  for (const { from, to, count, height } of classes) {
    const bar = boxAround([vec(frame.toX(from), frame.crossing.y), frame.project(vec(to, clamp(height, y)))]);
    canvas.paint(rectangle(bar), { fill: colour, opacity: 0.3, stroke: colour, width: 1.3 }, 'line');
    if (chart.showsValues || !isEven) {
      canvas.writeBeside(
        labels.text(formatNumber(count, 3), SMALL),
        vec((bar.left + bar.right) / 2, bar.top),
        UP,
        'text',
        4,
      );
    }
    canvas.say(`De ${formatNumber(from)} à ${formatNumber(to)} : ${formatNumber(count, 3)}`);
  }
  for (const bound of bounds) {
    const [at, label] = [vec(frame.toX(bound), frame.crossing.y), labels.text(formatNumber(bound), SMALL)];
    canvas.tick(at, DOWN, 2.5, RULE);
    canvas.float(label, inOrder([beside(label, at, DOWN, 7)]), 'grey', { optional: true });
  }
  return canvas.finish();
}
