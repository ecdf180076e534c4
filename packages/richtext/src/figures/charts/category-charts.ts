import { chooseAxis } from '../draw/axis.ts';
import { RULE, type Sketch } from '../draw/canvas.ts';
import { Frame, widthBeside } from '../draw/frame.ts';
import { type Label, type Labels, SMALL, widest } from '../draw/labels.ts';
import { formatNumber } from '../draw/numbers.ts';
import { polyline, rectangle } from '../draw/paths.ts';
import { beside, inOrder, spotsAlong } from '../draw/spots.ts';
import { boxAround, DOWN, pairs, UP, vec } from '../draw/vectors.ts';
import type { Colour } from '../figure.ts';
import type { Context } from '../read/context.ts';
import { refuse } from '../read/fault.ts';
import type { Line } from '../read/line.ts';
import { clamp, type Range, rangeOf, readEnds } from '../read/ranges.ts';
import { valueOf } from '../read/scope.ts';
import { MAX_LIST_LENGTH, readList } from '../read/split.ts';
import { named, readStyle, seriesColour } from '../read/style.ts';
import { drawLegend, seriesPaint } from './legend.ts';
import { type Chart, expectLength, readCategories, readChart } from './read-chart.ts';

const HEIGHT = 170;
const LINE_HEIGHT = 14;

type CategoryChart = Chart & { categories: string[]; highlights: (Range & { colour: Colour })[] };

function binomialLaw(line: Line, { scope }: Context): number[] {
  const [trials = '', success = refuse('Écris par exemple « binomiale 20 ; 0,3 ».')] = readList(line.content);
  const [n, p] = [scope.count(trials, MAX_LIST_LENGTH - 1), scope.number(success)];
  if (p < 0 || p > 1) refuse('Une probabilité est comprise entre 0 et 1.');
  let ways = 1;
  return Array.from({ length: n + 1 }, (_, k) => {
    if (k > 0) ways *= (n - k + 1) / k;
    return ways * p ** k * (1 - p) ** (n - k);
  });
}

function readCategoryChart(lines: Line[], context: Context): CategoryChart {
  let categories: string[] = [];
  const highlights: CategoryChart['highlights'] = [];
  const chart = readChart(lines, context, {
    keyword: 'série',
    most: 4,
    readers: ({ series }) => ({
      catégories(line) {
        categories = readCategories(line);
      },
      binomiale(line) {
        const values = binomialLaw(line, context);
        categories = values.map((_, k) => String(k));
        series.push({ line, values, style: readStyle(line, context.labels, seriesColour(series.length)) });
      },
      surligne(line) {
        const ends = /^de /i.test(line.content)
          ? readEnds(line.content, context.scope)
          : [context.scope.number(line.content)];
        highlights.push({ ...rangeOf(ends), colour: readStyle(line, context.labels, 'orange').colour });
      },
    }),
  });
  if (categories.length === 0) refuse('Il manque une ligne « catégories ».');
  for (const series of chart.series) expectLength(series, categories.length, 'une par catégorie');
  return { ...chart, categories, highlights };
}

/** Category `i` stands at abscissa `i`. Returns the frame, and the height at which a legend may start. */
function drawFrame(
  chart: CategoryChart,
  title: string,
  needed: Range,
  labels: Labels,
): { frame: Frame; bottom: number } {
  const y = chooseAxis(chart.y, needed, HEIGHT * 0.9);
  const x = { min: -0.6, max: chart.categories.length - 0.4, step: 1, title: chart.x.title };
  const frame = new Frame(x, y, widthBeside(y, HEIGHT, labels), HEIGHT, labels);
  frame.crossing.x = 0;
  const namesHeight = 10 + LINE_HEIGHT * writeCategories(frame, chart.categories, labels);
  frame.drawRows();
  frame.drawAxes(HEIGHT - frame.crossing.y + namesHeight);
  frame.graduate('y');

  const titles = [chart.y.title, chart.x.title].flatMap((label) => label?.speech ?? []);
  frame.canvas.say(title + (titles.length > 0 ? ` : ${titles.join(' selon ')}` : ''));
  for (const { values, style } of chart.series) {
    const told = chart.categories.map(
      (name, index) => `${labels.free(name).speech} : ${formatNumber(values[index] ?? 0, 3)}`,
    );
    frame.canvas.say(
      `${named('Série', style)}. ${told.filter((entry) => told.length < 20 || !entry.endsWith(' 0')).join(' ; ')}`,
    );
  }
  return { frame, bottom: HEIGHT + namesHeight + (x.title ? 20 : 4) };
}

/** Crowded numbers are thinned out. Crowded names are wrapped, or else staggered. Returns the lines of text used. */
function writeCategories({ canvas, toX }: Frame, categories: string[], labels: Labels): number {
  const pitch = toX(1) - toX(0);
  const whole = categories.map((name) => [labels.free(name, SMALL)]);
  const crowding = (names: Label[][]) => Math.ceil((widest(names.flat()) + 5) / pitch);
  const areNumbers = categories.every((name) => Number.isFinite(valueOf(name)));
  const canWrap = !areNumbers && crowding(whole) > 1 && !categories.some((name) => /["$]/.test(name));
  const names = canWrap ? categories.map((name) => wrap(name, pitch - 5, labels)) : whole;
  const every = areNumbers ? ([1, 2, 5, 10].find((step) => step >= crowding(names)) ?? 20) : 1;
  const storeys = areNumbers ? 1 : crowding(names);
  const depth = Math.max(...names.map((rows) => rows.length));
  names.forEach((rows, index) => {
    if (index % every !== 0) return;
    const top = HEIGHT + (index % storeys) * depth * LINE_HEIGHT;
    canvas.line(vec(toX(index), HEIGHT), vec(toX(index), HEIGHT + 3), RULE);
    rows.forEach((label, row) =>
      canvas.writeBeside(label, vec(toX(index), top + row * LINE_HEIGHT), DOWN, areNumbers ? 'grey' : 'text'),
    );
  });
  return depth * Math.min(storeys, names.length);
}

function wrap(name: string, width: number, labels: Labels): Label[] {
  const rows: string[] = [];
  for (const word of name.split(' ')) {
    const longer = `${rows.at(-1)} ${word}`;
    if (rows.length > 0 && labels.text(longer, SMALL).width <= width) rows[rows.length - 1] = longer;
    else rows.push(word);
  }
  return rows.map((row) => labels.text(row, SMALL));
}

export function layOutBars(lines: Line[], context: Context): Sketch {
  const chart = readCategoryChart(lines, context);
  const { series, categories, highlights } = chart;
  const { min, max } = rangeOf([0, ...series.flatMap(({ values }) => values)]);
  const headroom = chart.showsValues ? 1.1 : 1.02;
  const needed = { min: min * headroom, max: min === max ? 1 : max * headroom };
  const { frame, bottom } = drawFrame(chart, 'Diagramme en barres', needed, context.labels);
  const { canvas } = frame;
  const width = Math.min(0.72 / series.length, categories.length / 7);

  series.forEach(({ values, style }, rank) => {
    values.forEach((value, index) => {
      const x = index + (rank - (series.length - 1) / 2) * width;
      const at = (offset: number, height: number) => frame.project(vec(x + offset * width, clamp(height, frame.y)));
      const category = valueOf(categories[index] ?? '');
      const highlight = highlights.find((range) => clamp(category, range) === category);
      const paint = highlight
        ? seriesPaint(highlight.colour, 0)
        : seriesPaint(style.colour, highlights.length > 0 ? 1 : rank);
      if (Math.abs(at(0, value).y - at(0, 0).y) > 0.1) {
        canvas.paint(rectangle(boxAround([at(-0.45, 0), at(0.45, value)])), paint, 'fill');
      }
      if (!chart.showsValues) return;
      const label = context.labels.text(formatNumber(value, 3), SMALL);
      canvas.float(label, inOrder([beside(label, at(0, value), value < 0 ? DOWN : UP, 3)]), 'text', { optional: true });
    });
  });
  for (const range of highlights)
    canvas.say(`Barres mises en évidence de ${formatNumber(range.min)} à ${formatNumber(range.max)}`);
  const entries = series.map(({ style }, rank) => ({ label: style.label, paint: seriesPaint(style.colour, rank) }));
  drawLegend(canvas, entries, vec(0, bottom), frame.box.right);
  return canvas.finish();
}

export function layOutLines(lines: Line[], context: Context): Sketch {
  const chart = readCategoryChart(lines, context);
  const { min, max } = rangeOf(chart.series.flatMap(({ values }) => values));
  const margin = (max - min) / 10 || 1;
  const needed = { min: min >= 0 && min < max / 2 ? 0 : min - margin, max: max + margin };
  const { frame } = drawFrame(chart, 'Graphique en ligne brisée', needed, context.labels);
  if (min < frame.y.min || max > frame.y.max) refuse('Des valeurs sortent du graphique : élargis « y de … à … ».');
  const { canvas } = frame;
  for (const { values, style } of chart.series) {
    const { label, colour } = style;
    const points = values.map((value, index) => frame.project(vec(index, value)));
    canvas.stroke(polyline(...points), { ...style, width: 2, layer: 'curve' });
    points.forEach((point, index) => {
      if (points.length <= 30) canvas.dot(point, colour);
      if (chart.showsValues)
        canvas.name(point, { label: context.labels.text(formatNumber(values[index] ?? 0, 3), SMALL), colour }, UP);
    });
    // A name beside its line needs no legend, and no eye for colour.
    if (label)
      canvas.float(
        label,
        pairs(points)
          .reverse()
          .flatMap((step) => spotsAlong(label, step, [0.5])),
        colour,
      );
  }
  return canvas.finish();
}
