import { compareConstants } from '../compare/constants.ts';
import { approximate, estimateOf } from '../evaluate/approximate.ts';
import { fromFloat } from '../tree/build.ts';
import { exponentOfE } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';
import { mentions, nodesOf } from '../tree/walk.ts';
import type { Span } from './angles.ts';
import { holds, requirementsOf, signTestsOf } from './conditions.ts';
import type { Point } from './point.ts';
import { findZeros, type Zeros } from './zeros.ts';

export interface Probe extends Point {
  /** A candidate for a root or an edge, as opposed to a point between two of them. */
  isBound: boolean;
}

export interface Probes {
  probes: Probe[];
  /** Whether conditions that agree at every probe are proved to agree everywhere. */
  isComplete: boolean;
}

/** Tried as counterexamples when the roots are not all known. */
const GUESSES = [0, 1, -1, 2, -2, 3, -3, 4, 5, -5, 10, -10, 0.5, -0.5, 1.5, -1.5, 0.1, -0.1, 30, -30, 100, -100];

const DECIMAL_SCALES = Array.from({ length: 16 }, (_, decimalCount) => 10 ** decimalCount);

/** The letter that stands for a positive integer. */
export const INTEGER_LETTER = 'n';

/** Every root and edge of domain of the conditions, and a point in each gap between them. */
export function probesFor(conditions: Tree[], unknown: string, domain?: Tree): Probes {
  const all = domain ? [...conditions, domain] : conditions;
  const expressions = all
    .flatMap((one) => [...signTestsOf(one), ...requirementsOf(one)])
    .map((test) => test.expression);
  const { points, isComplete } = distinct(findZeros(expressions, unknown, domain && spanOf(domain, unknown)));
  const guesses = isComplete ? [] : GUESSES;

  if (unknown === INTEGER_LETTER) {
    const near = points.flatMap(({ value }) => [-1, 0, 1].map((offset) => Math.round(value) + offset));
    const least = domain ? 0 : 1;
    const integers = [...new Set([least, ...near, ...guesses])].filter((n) => Number.isSafeInteger(n) && n >= least);
    return {
      probes: integers.sort((a, b) => a - b).map(probeAt),
      isComplete: isComplete && near.every(Number.isSafeInteger),
    };
  }

  const exponentials = conditions
    .flatMap((condition) => nodesOf(condition))
    .filter((node) => isExponentialIn(node, unknown));
  const isInFloatRange = (value: number): boolean =>
    exponentials.every((node) => ![0, Infinity].includes(approximate(node, { [unknown]: estimateOf(value) }).value));
  const gaps = [undefined, ...points].map((low, index) => {
    const candidates = listValuesBetween(low, points[index]);
    // e^(5730k) overflows at k = 1, so its sign is tested nearer to the root.
    const value = candidates.find(isInFloatRange) ?? candidates[0];
    return value === undefined ? undefined : probeAt(value);
  });
  const probes = gaps.flatMap((gap, index) => {
    const bound = points[index];
    return [...(gap ? [gap] : []), ...(bound ? [{ ...bound, isBound: true }] : [])];
  });
  return { probes: [...probes, ...guesses.map(probeAt)], isComplete: isComplete && !gaps.includes(undefined) };
}

function probeAt(value: number): Probe {
  return { ...estimateOf(value), tree: fromFloat(value), isBound: false };
}

function spanOf(domain: Tree, unknown: string): Span {
  const { probes } = probesFor([domain], unknown);
  const end = (probe: Probe | undefined, infinity: number): number =>
    probe && holds(domain, { [unknown]: probe }) === false ? probe.value : infinity;
  return [end(probes[0], -Infinity), end(probes.at(-1), Infinity)];
}

/** Sorts the points and keeps, of equal ones, the one that is shortest to write. */
function distinct(zeros: Zeros): Zeros {
  const size = ({ tree }: Point): number => (tree ? nodesOf(tree).length : Infinity);
  const points: Point[] = [];
  for (const point of [...zeros.points].sort((a, b) => a.value - b.value)) {
    const last = points.at(-1);
    const isSame =
      last &&
      point.value - last.value <= point.error + last.error &&
      (point.error + last.error === 0 || !last.tree || !point.tree || compareConstants(last.tree, point.tree) === 0);
    if (!isSame) points.push(point);
    else if (size(point) < size(last)) points[points.length - 1] = point;
  }
  return { ...zeros, points };
}

function isExponentialIn(node: Tree, unknown: string): boolean {
  const exponent = node.type === 'power' ? node.right : exponentOfE(node);
  return !!exponent && mentions(exponent, unknown);
}

/** Numbers in the gap, simplest first, since one may be shown to the student. Empty when the gap is too narrow. */
function listValuesBetween(below?: Point, above?: Point): number[] {
  const low = below ? below.value + below.error : -Infinity;
  const high = above ? above.value - above.error : Infinity;
  const decimals = DECIMAL_SCALES.map(
    (scale) => (low >= 0 ? Math.floor(low * scale) + 1 : Math.ceil(high * scale) - 1) / scale,
  );
  return [0, ...decimals, (low + high) / 2, 2 * low, 2 * high].filter((value) => low < value && value < high);
}
