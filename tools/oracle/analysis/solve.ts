import { add, COMPARISONS } from '../functions/arithmetic.ts';
import { contains, endsOf, isSamePoint, setWhere, toSet } from '../functions/sets.ts';
import { call, ClaimError, isCall, nth, number, type Term } from '../term.ts';
import { toNumbers, type RealSet, type Value } from '../value.ts';
import { findBreaks, findRoots, findStationaryPoints, graphOf, gridOf, type Search, type Study } from './roots.ts';

interface Condition {
  test: (x: number) => boolean;
  /** Every point at which the test's outcome may change. */
  changes: number[];
}

const isDiscrete = (set: RealSet) => set.intervals.every(({ low, high }) => low === high);

function searchOver(set: RealSet, { variable, prepare, scope }: Study): Search {
  const ends = endsOf(set);
  return { variable, prepare, scope, low: nth(ends, 0), high: nth(ends, ends.length - 1) };
}

function readCondition(term: Term, search: Search): Condition {
  if (term.kind !== 'call') throw new ClaimError('une équation ou une inéquation est attendue');
  const compare = COMPARISONS[term.name];
  if (compare) {
    // Two exponentials compare as their exponents do, and those cannot overflow.
    const exponents = term.args.flatMap((side) => (isCall(side, 'exp') ? side.args : []));
    const difference = call('-', ...(exponents.length === 2 ? exponents : term.args));
    const gap = graphOf(difference, search);
    const roots = findRoots(difference, search);
    const isRoot = (x: number) => !Number.isNaN(gap(x)) && roots.some((root) => isSamePoint(root, x));
    return { test: (x) => compare(isRoot(x) ? 0 : gap(x)), changes: [...findBreaks(difference, search), ...roots] };
  }
  if (term.name === 'dans') {
    const ends = endsOf(toSet(search.prepare(nth(term.args, 1))(search.scope))).filter(Number.isFinite);
    const belongs = graphOf(term, search);
    const changes = ends.flatMap((end) => readCondition(call('=', nth(term.args, 0), number(end)), search).changes);
    return { test: (x) => belongs(x) === 1, changes };
  }
  const parts = term.args.map((arg) => readCondition(arg, search));
  const changes = parts.flatMap((part) => part.changes);
  if (term.name === 'et') return { test: (x) => parts.every(({ test }) => test(x)), changes };
  if (term.name === 'ou') return { test: (x) => parts.some(({ test }) => test(x)), changes };
  if (term.name === 'non') return { test: (x) => !nth(parts, 0).test(x), changes };
  throw new ClaimError('une équation ou une inéquation est attendue');
}

export function solve(condition: Term, within: Value, study: Study): RealSet {
  const domain = toSet(within);
  if (isDiscrete(domain)) return toSet(toNumbers(domain).filter(graphOf(call('et', condition), study)));
  const { test, changes } = readCondition(condition, searchOver(domain, study));
  return setWhere((x) => contains(domain, x) && test(x), [...endsOf(domain), ...changes]);
}

/** Where an extremum may be, and other points that it must not be beaten at. */
function peakCandidates(term: Term, domain: RealSet, study: Study) {
  if (isDiscrete(domain)) return { candidates: toNumbers(domain), witnesses: [] };
  const search = searchOver(domain, study);
  const edges = [...findBreaks(term, search), ...endsOf(domain)];
  const grid = gridOf(search, edges);
  const inside = (points: number[]) => points.filter((x) => contains(domain, x));
  return { candidates: inside([...edges, ...findStationaryPoints(term, grid, search)]), witnesses: inside(grid) };
}

/** The maximum for a sign of 1, the minimum for -1. */
export function findPeak(term: Term, within: Value, sign: number, study: Study): { value: number; places: RealSet } {
  const f = graphOf(term, study);
  const { candidates, witnesses } = peakCandidates(term, toSet(within), study);
  const value = sign * Math.max(...candidates.map((x) => sign * f(x)).filter(Number.isFinite));
  if (!Number.isFinite(value) || witnesses.some((x) => sign * add(f(x), -value) > 1e-9)) {
    throw new ClaimError("cet extremum n'est pas atteint");
  }
  return { value, places: toSet(candidates.filter((x) => add(f(x), -value) === 0)) };
}
