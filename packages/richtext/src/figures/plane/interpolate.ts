import { pairs } from '../draw/vectors.ts';
import type { RealFunction } from '../read/calculus.ts';

export type Knot = { x: number; y: number; slope?: number };

const chord = (a: Knot, b: Knot): number => (b.y - a.y) / (b.x - a.x);

/** Zero at a turning point, else a mean of the chords that is small enough never to overshoot (Fritsch and Butland). */
function innerSlope(before: Knot, knot: Knot, after: Knot): number {
  const [left, right] = [chord(before, knot), chord(knot, after)];
  return knot.slope ?? (left * right > 0 ? (2 * left * right) / (left + right) : 0);
}

function endSlope(end: Knot, next?: Knot, third?: Knot): number {
  if (!next) return 0;
  return end.slope ?? (third ? 1.5 * chord(end, next) - 0.5 * innerSlope(end, next, third) : chord(end, next));
}

/** A function through knots of increasing x: smooth and monotonic between them, or a broken line. */
export function interpolate(knots: Knot[], isBroken: boolean): RealFunction {
  const pieces = pairs(
    knots.map((knot, index) => {
      const [before, after] = [knots[index - 1], knots[index + 1]];
      const third = knots[after ? index + 2 : index - 2];
      return {
        ...knot,
        slope: before && after ? innerSlope(before, knot, after) : endSlope(knot, before ?? after, third),
      };
    }),
  );
  return (x) => {
    const [a, b] = pieces.find(([from, to]) => x >= from.x && x <= to.x) ?? [];
    if (!a || !b) return NaN;
    const t = (x - a.x) / (b.x - a.x);
    const bend = (1 - t) * (a.slope - chord(a, b)) - t * (b.slope - chord(a, b));
    return a.y + t * (b.y - a.y) + (isBroken ? 0 : t * (1 - t) * (b.x - a.x) * bend);
  };
}
