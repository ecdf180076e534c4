import { Canvas, RULE, type Sketch } from '../draw/canvas.ts';
import { SMALL } from '../draw/labels.ts';
import { formatNumber, sum } from '../draw/numbers.ts';
import { polyline, sector } from '../draw/paths.ts';
import { add, DOWN, LEFT, ORIGIN, polar, RIGHT, vec } from '../draw/vectors.ts';
import type { Context } from '../read/context.ts';
import { refuse } from '../read/fault.ts';
import type { Line } from '../read/line.ts';
import { seriesColour } from '../read/style.ts';
import { expectCounts, expectLength, readCategories, readChart } from './read-chart.ts';

const RADIUS = 68;
const MAX_SECTORS = 10;
const CAPTION_HEIGHT = 32;

export function layOutPie(lines: Line[], context: Context): Sketch {
  const { labels } = context;
  let categories: string[] = [];
  let unit = '';
  const { first } = readChart(lines, context, {
    keyword: 'série',
    most: 1,
    readers: () => ({
      catégories(line) {
        categories = readCategories(line);
        if (categories.length > MAX_SECTORS) refuse(`Un diagramme compte au plus ${MAX_SECTORS} secteurs.`);
      },
      unité(line) {
        unit = `\u00a0${line.content}`;
      },
    }),
  });
  expectLength(first, categories.length, 'une par catégorie');
  expectCounts(first);

  const canvas = new Canvas();
  canvas.say('Diagramme circulaire');
  // Clockwise from the top.
  const angleAfter = (count: number) =>
    Math.PI / 2 - (2 * Math.PI * sum(first.values.slice(0, count))) / sum(first.values);
  const captions = first.values.map((value, index) => {
    const [from, to] = [angleAfter(index), angleAfter(index + 1)];
    const [name, amount] = [labels.free(categories[index] ?? ''), labels.text(formatNumber(value, 3) + unit, SMALL)];
    const paint = { fill: seriesColour(index), opacity: index < 6 ? 0.8 : 0.4, stroke: 'paper', width: 2 } as const;
    canvas.paint(sector(ORIGIN, RADIUS, from, to), paint, 'fill');
    canvas.say(`${name.speech} : ${amount.speech}`);
    return { name, amount, direction: polar((from + to) / 2) };
  });

  // Each sector is named beside it, so that colour is not needed to read the chart.
  for (const side of [LEFT, RIGHT]) {
    const onSide = captions
      .filter(({ direction }) => direction.x >= 0 === side.x > 0)
      .sort((a, b) => a.direction.y - b.direction.y);
    let y = -Infinity;
    onSide.forEach(({ name, amount, direction }, rank) => {
      const lowest = RADIUS + 12 - (onSide.length - 1 - rank) * CAPTION_HEIGHT;
      y = Math.max(y + CAPTION_HEIGHT, Math.min(lowest, direction.y * (RADIUS + 8)));
      const end = vec(side.x * (RADIUS + 11), y);
      canvas.stroke(polyline(add(ORIGIN, direction, RADIUS + 1), add(ORIGIN, direction, RADIUS + 8), end), {
        ...RULE,
        width: 0.8,
      });
      canvas.writeBeside(name, end, side, 'text', 4);
      canvas.writeBeside(amount, add(end, DOWN, 14), side, 'grey', 4);
    });
  }
  return canvas.finish();
}
