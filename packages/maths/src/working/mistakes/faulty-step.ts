import { haveSameLogic } from '../../compare/same-logic.ts';
import { compareSolutions, isCounterexample, type Setting, type Trial } from '../../compare/same-solutions.ts';
import { holds } from '../../solve/conditions.ts';
import type { Place } from '../../solve/point.ts';
import { divide, multiply, negate, ONE } from '../../tree/build.ts';
import { factorsOf } from '../../tree/shapes.ts';
import type { Comparator, Tree } from '../../tree/tree.ts';
import { isConstant, ungroup } from '../../tree/walk.ts';
import type { Mistake } from '../results.ts';
import { valueTex } from '../show.ts';

/** Two lines of a resolution that do not have the same solutions. */
export interface FaultyStep {
  before: Tree;
  after: Tree;
  setting: Setting;
  trials: Trial[];
  /** The trials where only `before` holds, and those where only `after` does. */
  lost: Trial[];
  added: Trial[];
}

export type Diagnosis = (step: FaultyStep) => Mistake | undefined;

export interface Relation {
  left: Tree;
  comparator: Comparator;
  right: Tree;
}

const MIRRORED: Partial<Record<Comparator, Comparator>> = { '<': '>', '>': '<', '≤': '≥', '≥': '≤' };

export function isOrder(comparator: Comparator): boolean {
  return comparator in MIRRORED;
}

/** A line that is one comparison, turned so that a constant side is on the right. */
export function relationOf(line: Tree): Relation | undefined {
  if (line.type !== 'compare') return undefined;
  const [left, right, extra] = line.items.map(ungroup);
  const [comparator] = line.comparators;
  if (!left || !right || extra || !comparator) return undefined;
  return isConstant(left)
    ? { left: right, comparator: MIRRORED[comparator] ?? comparator, right: left }
    : { left, comparator, right };
}

/** Whether the student's line is what a guessed slip would have given. */
export function leadsTo(guess: Tree, { after, setting, trials }: FaultyStep): boolean {
  if (trials.some(({ place, second }) => second !== undefined && holds(guess, place) === !second)) return false;
  // Too many slips give "no solution" for that alone to point to one.
  const isTelling = trials.some(({ second }) => second) && trials.some(({ second }) => second === false);
  return isTelling ? compareSolutions(guess, after, setting).equality === 'equal' : haveSameLogic(guess, after);
}

/** −3x/2 gives −3/2 and x. */
export function splitConstantFactor(side: Tree): { constant: Tree; rest: Tree } {
  const { above, below, minusSigns } = factorsOf(side);
  const part = (isKept: (factor: Tree) => boolean): Tree => {
    const [first = ONE, ...others] = above.filter(isKept);
    return below.filter(isKept).reduce(
      (a, b) => divide(a, b),
      others.reduce((a, b) => multiply(a, b), first),
    );
  };
  return {
    constant: minusSigns % 2 ? negate(part(isConstant)) : part(isConstant),
    rest: part((factor) => !isConstant(factor)),
  };
}

/** Simplest first. */
export function counterexamplesIn(trials: Trial[]): Trial[] {
  return trials.filter(isCounterexample).sort((a, b) => awkwardness(a) - awkwardness(b));
}

/** Small integers make the best counterexamples. */
function awkwardness({ place }: Trial): number {
  return Object.values(place).reduce(
    (total, { value }) => total + Math.abs(value) + (Number.isInteger(value) ? 0 : 1000),
    0,
  );
}

/** The value of the unknown, or the values of all the letters. */
export function valuesTex(place: Place): string {
  const values = Object.keys(place)
    .sort()
    .flatMap((letter) => (place[letter] ? valueTex(place[letter]) : []));
  return values.length === 1 ? values.join('') : `\\left(${values.join('\\,;')}\\right)`;
}
