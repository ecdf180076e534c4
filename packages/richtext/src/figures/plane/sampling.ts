import { clipPolyline } from '../draw/clip.ts';
import type { Frame } from '../draw/frame.ts';
import { coordinates, type Outline } from '../draw/paths.ts';
import { ORIGIN, pairs, type Vec, vec } from '../draw/vectors.ts';
import type { RealFunction } from '../read/calculus.ts';
import { clamp, overlap, type Range, span, subdivide } from '../read/ranges.ts';

const SAMPLES = 240;
const MAX_HALVINGS = 14;
const MAX_POINTS = 4000;

/** On the canvas: the error that the eye cannot see, and the least rise that counts as a jump. */
const TOLERANCE = 0.12;
const JUMP = 2;

/** The unbroken stretches of a curve that lie in the frame, as points on the canvas. */
export function sampleCurve(f: RealFunction, domain: Range, frame: Frame): Vec[][] {
  const range = overlap(domain, frame.x);
  if (span(range) <= 0) return [];
  const nearby = { min: -50, max: frame.box.bottom + 50 };
  const heightAt = (x: number) => clamp(frame.toY(f(x)), nearby);
  const runs: Vec[][] = [[]];
  let count = 0;

  const reach = (x: number, y: number, isJoined: boolean) => {
    count++;
    if (!isJoined) runs.push([]);
    if (!Number.isNaN(y)) runs.at(-1)?.push(vec(frame.toX(x), y));
  };
  // Halving closes in on bends, jumps and the edges of the domain.
  const follow = (x0: number, y0: number, x1: number, y1: number, halvings: number) => {
    if (Number.isNaN(y0) && Number.isNaN(y1)) return;
    if (halvings === MAX_HALVINGS) return reach(x1, y1, Math.abs(y1 - y0) < JUMP);
    const x = (x0 + x1) / 2;
    const y = heightAt(x);
    if (count > MAX_POINTS || Math.abs(y - (y0 + y1) / 2) < TOLERANCE + Math.abs(y1 - y0) / 8) {
      return reach(x1, y1, !Number.isNaN(y0));
    }
    follow(x0, y0, x, y, halvings + 1);
    follow(x, y, x1, y1, halvings + 1);
  };

  const samples = subdivide(range, SAMPLES).map((x) => vec(x, heightAt(x)));
  reach(range.min, heightAt(range.min), true);
  for (const [a, b] of pairs(samples)) follow(a.x, a.y, b.x, b.y, 0);
  return runs.flatMap((run) => clipPolyline(run, frame.box));
}

/** A few cubic arcs through points that go steadily right, or left. A parabola takes one, which keeps sliders light. */
export function smoothOutline(points: Vec[]): Outline {
  return { d: `M${coordinates(points[0] ?? ORIGIN)}${arcsThrough(points)}`, points };
}

function arcsThrough(points: Vec[]): string {
  const [first = ORIGIN, last = ORIGIN] = [points[0], points.at(-1)];
  if (points.length <= 2) return `L${coordinates(last)}`;
  const width = last.x - first.x;
  const [a, b] = [heightOf(points, first.x + width / 3), heightOf(points, last.x - width / 3)];
  const c1 = vec(first.x + width / 3, (-5 * first.y + 18 * a - 9 * b + 2 * last.y) / 6);
  const c2 = vec(last.x - width / 3, (2 * first.y - 9 * a + 18 * b - 5 * last.y) / 6);
  const fits = points.every(({ x, y }) => {
    const t = (x - first.x) / width;
    const s = 1 - t;
    const height = s ** 3 * first.y + 3 * s * t * (s * c1.y + t * c2.y) + t ** 3 * last.y;
    const slope = (3 * (s * s * (c1.y - first.y) + 2 * s * t * (c2.y - c1.y) + t * t * (last.y - c2.y))) / width;
    return Math.abs(height - y) < TOLERANCE * Math.min(8, Math.hypot(1, slope));
  });
  if (fits) return `C${[c1, c2, last].map(coordinates).join(' ')}`;
  const middle = Math.floor(points.length / 2);
  return arcsThrough(points.slice(0, middle + 1)) + arcsThrough(points.slice(middle));
}

function heightOf(points: Vec[], x: number): number {
  const start = points[0]?.x ?? x;
  const index = points.findIndex((point) => Math.abs(point.x - start) >= Math.abs(x - start));
  const [before, after] = [points[index - 1], points[index]];
  return before && after ? before.y + ((after.y - before.y) * (x - before.x)) / (after.x - before.x) : NaN;
}
