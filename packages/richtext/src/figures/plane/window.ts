import { type Axis, chooseAxis } from '../draw/axis.ts';
import { widthBeside } from '../draw/frame.ts';
import { formatPi } from '../draw/numbers.ts';
import { ORIGIN, type Vec } from '../draw/vectors.ts';
import { FIGURE_WIDTH } from '../figure.ts';
import { clamp, overlap, type Range, rangeOf, span, subdivide } from '../read/ranges.ts';
import { turningPointsOf, zerosOf } from './features.ts';
import type { Curve, PlaneScene } from './plane-scene.ts';

const WIDTH = FIGURE_WIDTH - 20;
const USUAL_HEIGHT = 210;
const HEIGHTS: Range = { min: 140, max: 290 };

export type Window = { x: Axis; y: Axis; width: number; height: number };

/** One window for all the positions of a slider, so that the frame holds still. `main` is the first to be shown. */
export function chooseWindow(main: PlaneScene, scenes: PlaneScene[]): Window {
  const { wishes, labels, kind, shows } = main;
  const points = scenes.flatMap((scene) => scene.extent);
  if (kind !== 'scatter') points.push(...main.landmarks, ...(shows.axes ? [ORIGIN] : []));
  const sampled = new Set([main, ...scenes.slice(0, 1), ...scenes.slice(-1)]);
  const curves = [...sampled].flatMap((scene) => scene.curves);

  const xs = wishes.x.range ?? abscissas(points, curves, main);
  const ys = wishes.y.range ?? ordinates(points, curves, xs, main);
  // Room for the labels of the outermost points.
  const margin = (range: Range) => (main.hasEqualUnits ? 0.1 * Math.max(span(xs), span(ys)) : 0.05 * span(range));
  const padded = (range: Range) => ({
    min: range.min === 0 && kind !== 'geometry' ? 0 : range.min - margin(range),
    max: range.max + margin(range),
  });
  const [neededX, neededY] = [wishes.x.range ?? padded(xs), wishes.y.range ?? padded(ys)];
  const isComparable = HEIGHTS.min <= (WIDTH * span(neededY)) / span(neededX) && span(neededY) <= 1.15 * span(neededX);
  if (main.hasEqualUnits || (isComparable && kind === 'graph')) return withEqualUnits(main, neededX, neededY);

  const isWave = formatPi(wishes.x.step ?? 0) !== undefined;
  const rows = wishes.y.step ? span(neededY) / wishes.y.step : 0;
  const height = clamp(rows * 18, { min: isWave ? HEIGHTS.min : USUAL_HEIGHT, max: HEIGHTS.max });
  const y = chooseAxis(wishes.y, neededY, height);
  const width = -neededX.min > 0.1 * span(neededX) ? WIDTH : Math.min(WIDTH, widthBeside(y, height, labels));
  return { x: chooseAxis(wishes.x, neededX, width), y, width, height };
}

function withEqualUnits({ wishes, shows }: PlaneScene, xs: Range, ys: Range): Window {
  const isFramed = shows.axes || shows.grid;
  const unitFor = (x: Range, y: Range) => Math.min(WIDTH / span(x), (isFramed ? HEIGHTS.max : 240) / span(y));
  const rough = unitFor(xs, ys);
  // One step for both axes makes a grid of squares.
  const step =
    wishes.x.step ??
    wishes.y.step ??
    Math.max(...[xs, ys].map((range) => chooseAxis({}, range, rough * span(range)).step));
  const x = { ...chooseAxis({ step, ...wishes.x }, xs, rough * span(xs)), ...(!isFramed && xs) };
  const y = {
    ...chooseAxis({ step: formatPi(step) ? 1 : step, ...wishes.y }, ys, rough * span(ys)),
    ...(!isFramed && ys),
  };
  return { x, y, width: unitFor(x, y) * span(x), height: unitFor(x, y) * span(y) };
}

/** A range with some width, even around one value or none. */
function opened(values: number[], reach: number): Range {
  const range = rangeOf(values.filter((value) => Math.abs(value) < 1e12));
  if (span(range) > 1e-6) return range;
  const middle = Number.isFinite(range.min) ? range.min : 0;
  return { min: middle - reach, max: middle + reach };
}

function abscissas(points: Vec[], curves: Curve[], { extent, sequences, kind }: PlaneScene): Range {
  const values = points.map(({ x }) => x);
  // Beside a sequence or a scatter of points, a curve is only a backdrop.
  for (const { f, domain } of sequences > 0 || kind === 'scatter' ? [] : curves) {
    values.push(domain.min, domain.max);
    if (Number.isFinite(span(domain))) continue;
    const searched = overlap(domain, { min: -15, max: 15 });
    const features = [...zerosOf(f, searched), ...turningPointsOf(f, searched).map(({ x }) => x)];
    const around = features.length > 5 ? [-6, 6] : features.flatMap((x) => [x - 1.5, x + 1.5]);
    const candidates = [...around, ...(features.length > 2 ? [] : [-3, 3]), domain.min + 5, domain.max - 5];
    values.push(...candidates.filter((x) => clamp(x, domain) === x && !Number.isNaN(f(x))));
  }
  if (extent.length + curves.length === 0) values.push(-4, 4);
  return opened(values, kind === 'geometry' ? 1 : 3);
}

function ordinates(points: Vec[], curves: Curve[], xs: Range, { extent }: PlaneScene): Range {
  const values = points.filter((point) => clamp(point.x, xs) === point.x || point === ORIGIN).map(({ y }) => y);
  for (const { f, domain } of curves) {
    const range = overlap(domain, xs);
    if (span(range) > 0) values.push(...turningPointsOf(f, range).map(({ y }) => y), ...bulkOf(f, range));
  }
  if (extent.length + curves.length === 0) values.push(-3, 3);
  return opened(values, 1);
}

/** The lowest and highest values worth showing: all of them, unless the curve shoots off, as near a pole. */
function bulkOf(f: Curve['f'], range: Range): number[] {
  const values = subdivide(range, 100)
    .map(f)
    .filter(Number.isFinite)
    .sort((a, b) => a - b);
  const [lowest = NaN, low = NaN, high = NaN, highest = NaN] = [0, 0.1, 0.9, 1].map(
    (share) => values[Math.round(share * (values.length - 1))],
  );
  const reach = high - low;
  return [low - lowest > reach ? low - reach / 2 : lowest, highest - high > reach ? high + reach / 2 : highest];
}
