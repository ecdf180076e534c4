import type { Interval } from '../read/ranges.ts';
import { named, type Style } from '../read/style.ts';
import type { Canvas } from './canvas.ts';
import { roughly } from './numbers.ts';
import { polyline } from './paths.ts';
import { inOrder, offLine } from './spots.ts';
import { add, along, RIGHT, UP, type Vec } from './vectors.ts';

/** A thick stroke, level or upright, with a bracket at each finite end. A bracket faces in if its bound is included. */
export function drawInterval(
  canvas: Canvas,
  interval: Interval,
  [from, to]: [Vec, Vec],
  { colour, label }: Style,
): void {
  const [lengthwise, across] = from.y === to.y ? [RIGHT, UP] : [UP, RIGHT];
  // Upright brackets are shorter, to stay clear of the numbers beside the axis.
  const reach = from.y === to.y ? 6.5 : 4.5;
  const bracket = (at: Vec, facing: number) => {
    const [top, bottom] = [add(at, across, reach), add(at, across, -reach)];
    const tipOf = (corner: Vec) => add(corner, lengthwise, 4.5 * facing);
    canvas.stroke(polyline(tipOf(top), top, bottom, tipOf(bottom)), { colour, width: 2 });
  };
  canvas.line(add(from, lengthwise), add(to, lengthwise, -1), { colour, width: 3.2 });
  if (Number.isFinite(interval.min)) bracket(from, interval.includesMin ? 1 : -1);
  if (Number.isFinite(interval.max)) bracket(to, interval.includesMax ? -1 : 1);
  if (!label) return;
  const centres = [0.5, 0.35, 0.65, 0.2, 0.8].map((share) => offLine(label, along(from, to, share), across, 6));
  canvas.float(label, inOrder(centres), colour);
}

export function describeInterval({ min, max, includesMin, includesMax }: Interval, style: Style): string {
  const told = (bound: number, isIncluded: boolean) =>
    roughly(bound) + (Number.isFinite(bound) ? ` ${isIncluded ? 'inclus' : 'exclu'}` : '');
  return `${named('Intervalle', style)} de ${told(min, includesMin)} à ${told(max, includesMax)}`;
}
