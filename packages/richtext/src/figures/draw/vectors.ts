import { rangeOf } from '../read/ranges.ts';

/** A point or a vector. In the plane and on the canvas, `z` is 0. */
export type Vec = { x: number; y: number; z: number };

export type Box = { left: number; top: number; right: number; bottom: number };

export const vec = (x: number, y: number, z = 0): Vec => ({ x, y, z });

export const ORIGIN = vec(0, 0);

// Directions on the canvas, whose y grows downwards.
export const UP = vec(0, -1);
export const DOWN = vec(0, 1);
export const LEFT = vec(-1, 0);
export const RIGHT = vec(1, 0);

/** `a + times × b` */
export const add = (a: Vec, b: Vec, times = 1): Vec => vec(a.x + times * b.x, a.y + times * b.y, a.z + times * b.z);
export const between = (from: Vec, to: Vec): Vec => add(to, from, -1);
export const scaled = (a: Vec, factor: number): Vec => add(ORIGIN, a, factor);
export const dot = (a: Vec, b: Vec): number => a.x * b.x + a.y * b.y + a.z * b.z;
export const cross = (a: Vec, b: Vec): Vec => vec(a.y * b.z - a.z * b.y, a.z * b.x - a.x * b.z, a.x * b.y - a.y * b.x);
export const norm = (a: Vec): number => Math.sqrt(dot(a, a));
export const distance = (a: Vec, b: Vec): number => norm(between(a, b));
export const unit = (a: Vec): Vec => scaled(a, 1 / (norm(a) || 1));
export const heading = (from: Vec, to: Vec): Vec => unit(between(from, to));
export const along = (from: Vec, to: Vec, share: number): Vec => add(from, between(from, to), share);

/** A quarter turn anticlockwise, as seen on the canvas. */
export const turned = (a: Vec): Vec => vec(a.y, -a.x);

/** On the canvas, with the angle measured anticlockwise as in mathematics. */
export const polar = (angle: number, radius = 1): Vec => vec(radius * Math.cos(angle), -radius * Math.sin(angle));
export const angleOf = (a: Vec): number => Math.atan2(-a.y, a.x);

export function centroid(points: Vec[]): Vec {
  return points.reduce((sum, point) => add(sum, point, 1 / points.length), ORIGIN);
}

/** Each item with the next. */
export function pairs<T>(items: T[]): [T, T][] {
  return items.slice(1).map((item, index) => [items[index] as T, item]);
}

/** Each corner with the next, and the last with the first. */
export function sides<T>(corners: T[]): [T, T][] {
  return pairs([...corners, ...corners.slice(0, 1)]);
}

export function boxAround(points: Vec[]): Box {
  const x = rangeOf(points.map((point) => point.x));
  const y = rangeOf(points.map((point) => point.y));
  return { left: x.min, top: y.min, right: x.max, bottom: y.max };
}

export function grown({ left, top, right, bottom }: Box, margin: number): Box {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function cornersOf({ left, top, right, bottom }: Box): Vec[] {
  return [vec(left, top), vec(right, top), vec(right, bottom), vec(left, bottom)];
}

export function contains(box: Box, { x, y }: Vec): boolean {
  return x >= box.left - 0.01 && x <= box.right + 0.01 && y >= box.top - 0.01 && y <= box.bottom + 0.01;
}
