import { integers } from '../functions/lists.ts';
import { sortedPoints } from '../functions/sets.ts';
import { call, ClaimError, isCall, lettersOf, nth, type Term } from '../term.ts';
import { functionOf, type Prepare, type RealFunction, type Scope } from '../value.ts';
import { differentiate } from './differentiate.ts';

/** What it takes to see terms as functions of one letter. */
export interface Study {
  variable: string;
  prepare: Prepare;
  scope: Scope;
}

/** A study between two bounds. */
export interface Search extends Study {
  low: number;
  high: number;
}

const MAX_ROOTS = 60;
const FAR = [...integers(1, 70).map((step) => 16 * 1.2 ** step), ...integers(7, 30).map((power) => 10 ** power)];
const GRID = [...FAR.map((x) => -x), ...integers(-128, 128).map((step) => step / 8), ...FAR];
const OFFSETS = [0.03, 1e-2, 1e-3, 1e-5, 1e-7, 1e-10, 1e-20, 1e-50].flatMap((offset) => [-offset, offset]);
/** Zeros that stretch further than this are underflow or an identity, not a root. */
const WIDEST_ROOT = 0.025;

export const graphOf = (term: Term, { prepare, variable, scope }: Study): RealFunction =>
  functionOf(prepare(term), variable, scope);

const spread = (from: number, to: number, steps: number) =>
  integers(0, steps).map((step) => from + ((to - from) * step) / steps);

export function gridOf({ low, high }: Search, breaks: number[]): number[] {
  const even = Number.isFinite(high - low) ? spread(low, high, 120) : [];
  const near = breaks.flatMap((x) => OFFSETS.map((offset) => x + offset));
  return sortedPoints(
    [low, high, ...GRID, ...even, ...breaks, ...near].filter((x) => Number.isFinite(x) && low <= x && x <= high),
  );
}

/** The last point, going from `inside` to `outside`, where f keeps its sign. */
function edgeOfSign(f: RealFunction, inside: number, outside: number): number {
  const sign = Math.sign(f(inside));
  for (let step = 0; step < 160; step++) {
    const middle = (inside + outside) / 2;
    if (middle === inside || middle === outside) break;
    if (Math.sign(f(middle)) === sign) inside = middle;
    else outside = middle;
  }
  return inside;
}

/** Rounding makes f zero on a tiny stretch around a root: the root is its middle. */
function crossing(f: RealFunction, a: number, b: number): number {
  return snap(f, (edgeOfSign(f, a, b) + edgeOfSign(f, b, a)) / 2);
}

/** A multiple root is found to a few digits only. A simple fraction that is a zero too is taken to be the root. */
function snap(f: RealFunction, root: number): number {
  for (let denominator = 1; denominator <= 100; denominator++) {
    const fraction = Math.round(root * denominator) / denominator;
    if (Math.abs(fraction - root) < 1e-4 && f(fraction) === 0) return fraction;
  }
  return root;
}

function scan(f: RealFunction, grid: number[], likely: number[] = []): number[] {
  const values = grid.map(f);
  const roots: number[] = [];
  for (let index = 0; index < grid.length; index++) {
    const [x, value, next = NaN] = [nth(grid, index), nth(values, index), values[index + 1]];
    if (value === 0) {
      const first = index;
      while (values[index + 1] === 0) index++;
      const zeros = grid.slice(first, index + 1);
      if (f(x - WIDEST_ROOT) === 0 || f(x + WIDEST_ROOT) === 0) continue;
      roots.push(snap(f, zeros.find((zero) => likely.includes(zero)) ?? nth(zeros, zeros.length >> 1)));
    } else if (Math.sign(value) === -Math.sign(next)) {
      const root = crossing(f, x, nth(grid, index + 1));
      // A pole or a jump changes sign too.
      if (Math.abs(f(root)) <= 1e-4 * Math.min(Math.abs(value), Math.abs(next))) roots.push(root);
    }
  }
  return roots;
}

/** The terms whose zeros are where a term stops being defined or smooth. */
function guardsOf(term: Term): Term[] {
  if (term.kind !== 'call') return [];
  const inner = term.args.slice(term.bound ? 1 : 0).flatMap(guardsOf);
  const [first, second] = term.args;
  if (!first) return inner;
  if (term.name === '/' && second) return [...inner, second];
  if (term.name === 'tan') return [...inner, call('cos', first)];
  if (['<', '<=', '>', '>='].includes(term.name)) return [...inner, call('-', ...term.args)];
  const isRisky = term.name === '^' && !(second?.kind === 'number' && Number.isInteger(second.value));
  return isRisky || ['ln', 'sqrt', 'abs'].includes(term.name) ? [...inner, first] : inner;
}

export function findBreaks(term: Term, search: Search): number[] {
  const guards = new Map(guardsOf(term).map((guard) => [JSON.stringify(guard), guard]));
  return sortedPoints([...guards.values()].flatMap((guard) => findRoots(guard, search)));
}

export function findStationaryPoints(term: Term, grid: number[], search: Search): number[] {
  const slope = graphOf(differentiate(term, search.variable), search);
  const sizes = grid.map((x) => Math.abs(slope(x)));
  // Where the slope dips towards zero, it may cross twice within one cell.
  const finer = sizes.flatMap((size, index) => {
    const around = [sizes[index - 1] ?? NaN, sizes[index + 1] ?? NaN];
    const isDip = size <= Math.min(...around) && size < 0.9 * Math.max(...around);
    return isDip ? spread(nth(grid, index - 1), nth(grid, index + 1), 32) : [];
  });
  return scan(slope, sortedPoints([...grid, ...finer]));
}

/** Stationary points join the grid, which brings out double roots and roots that lie close together. */
export function findRoots(term: Term, search: Search): number[] {
  if (!lettersOf(term).includes(search.variable) || isCall(term, 'exp')) return [];
  if (term.kind === 'letter') return [0];
  const breaks = findBreaks(term, search);
  const grid = gridOf(search, breaks);
  const stationary = findStationaryPoints(term, grid, search);
  const f = graphOf(term, search);
  // Beside a hole such as 0/0, rounding makes up zeros.
  const isBesideHole = (root: number) =>
    breaks.some((x) => Math.abs(root - x) < 1e-6 && Number.isNaN(f(x)) && Math.abs(f(2 * root - x)) < 1e-3);
  const roots = scan(f, sortedPoints([...grid, ...stationary]), [...breaks, ...stationary]).filter(
    (root) => !isBesideHole(root),
  );
  if (roots.length > MAX_ROOTS) throw new ClaimError('trop de solutions : préciser un intervalle');
  return roots;
}
