import type { Label } from './labels.ts';
import { add, along, angleOf, dot, heading, polar, scaled, turned, UP, type Vec } from './vectors.ts';

/** A place for the centre of a label. Between two that are as clear of ink, the lower `penalty` wins. */
export type Spot = { centre: Vec; penalty: number };

/** The centre of a label that stands `gap` away from a point, in a direction of length 1. */
export function beside({ width, height }: Label, anchor: Vec, direction: Vec, gap: number): Vec {
  const [across, down] = [Math.abs(direction.x), Math.abs(direction.y)];
  const clearsCorner = (across * width + down * height) / 2 + gap;
  return add(anchor, direction, Math.min((width / 2 + gap) / across, (height / 2 + gap) / down, clearsCorner));
}

/** The centre of a label that stands `gap` away from the line through `anchor` with this normal. */
export function offLine({ width, height }: Label, anchor: Vec, normal: Vec, gap: number): Vec {
  return add(anchor, normal, (Math.abs(normal.x) * width + Math.abs(normal.y) * height) / 2 + gap);
}

/** All round a point, best first in the `preferred` direction and close by. */
export function spotsAround(label: Label, anchor: Vec, preferred: Vec, gap = 6): Spot[] {
  const turns = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6, -6, 7, -7, 8];
  return [0, 4, 9, 15].flatMap((further) =>
    turns.map((turn) => ({
      centre: beside(label, anchor, polar(angleOf(preferred) + (turn * Math.PI) / 8), gap + further),
      penalty: Math.abs(turn) * 1.2 + further * 1.6,
    })),
  );
}

/** On both sides of a segment, at each share of its length, best first. The `outward` side is preferred. */
export function spotsAlong(label: Label, [from, to]: [Vec, Vec], shares: number[], outward = UP): Spot[] {
  const normal = turned(heading(from, to));
  const preferred = dot(normal, outward) >= 0 ? normal : scaled(normal, -1);
  return shares.flatMap((share, rank) => [
    { centre: offLine(label, along(from, to, share), preferred, 4), penalty: rank },
    { centre: offLine(label, along(from, to, share), scaled(preferred, -1), 4), penalty: rank + 1.5 },
  ]);
}

export function inOrder(centres: Vec[], step = 1): Spot[] {
  return centres.map((centre, rank) => ({ centre, penalty: rank * step }));
}

/** On a point if that is clear, else close to it. */
export function spotsWithin(label: Label, centre: Vec): Spot[] {
  return [{ centre, penalty: -2 }, ...spotsAround(label, centre, UP, -2)];
}

/** Outside a circle, by the point of it that lies in this direction. */
export function spotsOutside(label: Label, point: Vec, direction: Vec): Spot[] {
  return spotsAround(label, point, direction).filter(({ centre }) => dot(heading(point, centre), direction) > 0.7);
}
