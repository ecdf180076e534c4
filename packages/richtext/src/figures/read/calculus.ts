export type RealFunction = (x: number) => number;

const STEP = 1e-4;
const STRIPS = 40;

/** At the end of a domain, the slope is taken on the side that exists. */
export function derivative(f: RealFunction): RealFunction {
  const oneSided = (x: number, h: number) => (4 * f(x + h) - f(x + 2 * h) - 3 * f(x)) / (2 * h);
  return (x) => {
    const [before, after] = [f(x - STEP), f(x + STEP)];
    if (Number.isNaN(before)) return oneSided(x, STEP);
    return Number.isNaN(after) ? oneSided(x, -STEP) : (after - before) / (2 * STEP);
  };
}

/** The derivative, or NaN where there is none: at a corner, a jump or a vertical tangent. */
export function strictDerivative(f: RealFunction): RealFunction {
  const estimate = derivative(f);
  return (x) => {
    const [y, slope] = [f(x), estimate(x)];
    const disagrees = (h: number) => Math.abs((f(x + h) - y) / h - slope) > 0.05 * (1 + Math.abs(slope));
    return Number.isNaN(y) || disagrees(STEP / 10) || disagrees(-STEP / 10) ? NaN : slope;
  };
}

/** Gauss's two-point rule, which never needs the values at the ends. */
export function integral(f: RealFunction, from: number, to: number): number {
  const width = (to - from) / STRIPS;
  const offset = width / Math.sqrt(12);
  let total = 0;
  for (let strip = 0; strip < STRIPS; strip++) {
    const middle = from + (strip + 0.5) * width;
    total += f(middle - offset) + f(middle + offset);
  }
  return (total * width) / 2;
}
