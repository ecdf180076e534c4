import { is, toNumber, toNumbers, type Functions, type Interval, type RealSet, type Value } from '../value.ts';

const setOf = (...intervals: Interval[]): RealSet => ({ kind: 'set', intervals });
const lone = (x: number): Interval => ({ low: x, high: x, hasLow: true, hasHigh: true });

export const REALS = setOf({ low: -Infinity, high: Infinity, hasLow: false, hasHigh: false });

export const isSamePoint = (a: number, b: number): boolean =>
  a === b || Math.abs(a - b) < 1e-11 * Math.min(Math.abs(a), Math.abs(b));

export function sortedPoints(points: number[]): number[] {
  return points.toSorted((a, b) => a - b).filter((x, index, sorted) => !isSamePoint(x, sorted[index - 1] ?? NaN));
}

export const toSet = (value: Value): RealSet =>
  is(value, 'set') ? value : setOf(...sortedPoints(toNumbers(value)).map(lone));

export const endsOf = (set: RealSet): number[] => set.intervals.flatMap(({ low, high }) => [low, high]);

export function contains(set: RealSet, x: number): boolean {
  return set.intervals.some(({ low, high, hasLow, hasHigh }) => {
    if (isSamePoint(x, low)) return hasLow;
    return isSamePoint(x, high) ? hasHigh : low < x && x < high;
  });
}

/** A point between two others, near 0 if it can be, since far away exponentials overflow or vanish. */
function probeBetween(low: number, high: number): number {
  const margin = 0.437 * Math.min(1 + 1e-3 * Math.max(low, -high, 0), high - low);
  return Math.min(Math.max(0.0731, low + margin), high - margin);
}

/** The set where a test holds, given every point at which its outcome may change. */
export function setWhere(test: (x: number) => boolean, changes: number[]): RealSet {
  const intervals: Interval[] = [];
  const include = (next: Interval) => {
    const last = intervals.at(-1);
    if (last?.high === next.low && (last.hasHigh || next.hasLow))
      Object.assign(last, { high: next.high, hasHigh: next.hasHigh });
    else intervals.push(next);
  };
  let low = -Infinity;
  for (const high of [...sortedPoints(changes.filter(Number.isFinite)), Infinity]) {
    if (test(probeBetween(low, high))) include({ low, high, hasLow: false, hasHigh: false });
    if (high < Infinity && test(high)) include(lone(high));
    low = high;
  }
  return setOf(...intervals);
}

const operation = (keep: (inFirst: boolean, inSecond: boolean) => boolean) => (first: Value, second: Value) => {
  const [a, b] = [toSet(first), toSet(second)];
  return setWhere((x) => keep(contains(a, x), contains(b, x)), [...endsOf(a), ...endsOf(b)]);
};

export const SETS: Functions = {
  set: (...elements) => toSet(elements),
  interval: (hasLow, low, high, hasHigh) =>
    setOf({ low: toNumber(low), high: toNumber(high), hasLow: hasLow === 1, hasHigh: hasHigh === 1 }),
  union: operation((a, b) => a || b),
  inter: operation((a, b) => a && b),
  without: operation((a, b) => a && !b),
  dans: (x, set) => Number(contains(toSet(set), toNumber(x))),
};
