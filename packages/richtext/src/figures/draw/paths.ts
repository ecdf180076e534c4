import { refuse } from '../read/fault.ts';
import { subdivide } from '../read/ranges.ts';
import { add, type Box, cornersOf, polar, type Vec } from './vectors.ts';

const MAX_COORDINATE = 1e5;

/** A path, with points along it for labels to keep clear of. */
export type Outline = { d: string; points: Vec[] };

/** Every stored coordinate passes through here, so none is infinite or undefined. */
export function rounded(length: number): number {
  if (!(Math.abs(length) < MAX_COORDINATE)) refuse('Ces valeurs sont trop éloignées pour tenir sur une même figure.');
  return Math.round(length * 10) / 10 || 0;
}

export function coordinates({ x, y }: Vec): string {
  return `${rounded(x)} ${rounded(y)}`;
}

export function polyline(...points: Vec[]): Outline {
  return { d: `M${points.map(coordinates).join('L')}`, points };
}

export function polygon(corners: Vec[]): Outline {
  return { d: `${polyline(...corners).d}Z`, points: [...corners, ...corners.slice(0, 1)] };
}

export function rectangle(box: Box): Outline {
  const [left, top, right, bottom] = [box.left, box.top, box.right, box.bottom].map(rounded);
  return { ...polygon(cornersOf(box)), d: `M${left} ${top}H${right}V${bottom}H${left}Z` };
}

/** From one angle to another, anticlockwise if the second is greater. At most one turn. */
export function arc(centre: Vec, radius: number, from: number, to: number): Outline {
  const at = (angle: number) => add(centre, polar(angle, radius));
  // Three parts, since SVG cannot draw a whole turn and rounding distorts a half turn.
  const parts = subdivide({ min: from, max: to }, Math.abs(to - from) > 2.1 ? 3 : 1)
    .slice(1)
    .map((angle) => `A${rounded(radius)} ${rounded(radius)} 0 0 ${to > from ? 0 : 1} ${coordinates(at(angle))}`);
  const points = subdivide({ min: from, max: to }, radius < 8 ? 8 : 48).map(at);
  return { d: `M${coordinates(at(from))}${parts.join('')}`, points };
}

export function circle(centre: Vec, radius: number): Outline {
  return arc(centre, radius, 0, 2 * Math.PI);
}

/** One closed outline that follows each part in turn. */
export function joined(...parts: Outline[]): Outline {
  return { d: `M${parts.map(({ d }) => d.slice(1)).join('L')}Z`, points: parts.flatMap(({ points }) => points) };
}

export function sector(centre: Vec, radius: number, from: number, to: number): Outline {
  return joined(polyline(centre), arc(centre, radius, from, to));
}
