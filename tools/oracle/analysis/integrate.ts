import { denoise } from '../functions/arithmetic.ts';
import type { RealFunction } from '../value.ts';

/** Five-point Gauss-Legendre, on [-1 ; 1]. */
const NODES = [
  { offset: 0, weight: 128 / 225 },
  ...[-1, 1].flatMap((sign) =>
    [-1, 1].map((side) => ({
      offset: (side * Math.sqrt(5 + 2 * sign * Math.sqrt(10 / 7))) / 3,
      weight: (322 - 13 * sign * Math.sqrt(70)) / 900,
    })),
  ),
];
const MIN_DEPTH = 2;
const MAX_DEPTH = 50;
const MAX_SPLITS = 2000;

function estimate(f: RealFunction, from: number, to: number): number {
  const half = (to - from) / 2;
  return half * NODES.reduce((total, { offset, weight }) => total + weight * f(from + half * (1 + offset)), 0);
}

/** NaN when the function is undefined somewhere, or too wild for the estimates to settle. */
export function integrate(f: RealFunction, from: number, to: number): number {
  let size = Math.abs(estimate((x) => Math.abs(f(x)), from, to));
  let splits = 0;
  const refine = (a: number, b: number, whole: number, depth: number): number => {
    const middle = (a + b) / 2;
    const [left, right] = [estimate(f, a, middle), estimate(f, middle, b)];
    if (!Number.isFinite(left + right) || splits++ > MAX_SPLITS) return NaN;
    size = Math.max(size, Math.abs(left), Math.abs(right));
    const error = Math.abs(left + right - whole);
    if (depth >= MIN_DEPTH && error <= 1e-13 * size) return left + right;
    if (depth >= MAX_DEPTH) return error <= 1e-7 * size ? left + right : NaN;
    return refine(a, middle, left, depth + 1) + refine(middle, b, right, depth + 1);
  };
  return denoise(refine(from, to, estimate(f, from, to), 0), size);
}
