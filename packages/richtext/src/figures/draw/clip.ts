import { clamp, overlap, type Range, rangeOf } from '../read/ranges.ts';
import { along, type Box, distance, pairs, type Vec, vec } from './vectors.ts';

export const SEGMENT: Range = { min: 0, max: 1 };
export const RAY: Range = { min: 0, max: Infinity };
export const WHOLE_LINE: Range = { min: -Infinity, max: Infinity };

/** The part of `reach` that lies in the box, where 0 stands for `from` and 1 for `to`. */
export function clipLine(from: Vec, to: Vec, reach: Range, box: Box): Range | undefined {
  let inside = reach;
  for (const [start, change, low, high] of [
    [from.x, to.x - from.x, box.left - 0.01, box.right + 0.01],
    [from.y, to.y - from.y, box.top - 0.01, box.bottom + 0.01],
  ] as const) {
    if (change !== 0) inside = overlap(inside, rangeOf([(low - start) / change, (high - start) / change]));
    else if (start < low || start > high) return undefined;
  }
  return inside.min <= inside.max && Number.isFinite(inside.max - inside.min) ? inside : undefined;
}

/** The stretches of a broken line that lie in the box. */
export function clipPolyline(points: Vec[], box: Box): Vec[][] {
  const stretches: Vec[][] = [];
  for (const [from, to] of pairs(points)) {
    const inside = clipLine(from, to, SEGMENT, box);
    if (!inside) continue;
    const [start, end] = [along(from, to, inside.min), along(from, to, inside.max)];
    const current = stretches.at(-1);
    const last = current?.at(-1);
    if (current && last && distance(last, start) < 1e-6) current.push(end);
    else stretches.push([start, end]);
  }
  return stretches;
}

/** The nearest point of the box. */
export function keptIn(box: Box, { x, y }: Vec): Vec {
  return vec(clamp(x, { min: box.left, max: box.right }), clamp(y, { min: box.top, max: box.bottom }));
}
