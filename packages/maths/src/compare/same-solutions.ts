import { all, holds, isDefined, type Truth } from '../solve/conditions.ts';
import { type Place, pointOf } from '../solve/point.ts';
import { probesFor } from '../solve/probes.ts';
import { domainOf, membership } from '../solve/real-sets.ts';
import { ZERO } from '../tree/build.ts';
import type { Tree } from '../tree/tree.ts';
import { substitute, variablesOf } from '../tree/walk.ts';
import type { Equality } from './are-equal.ts';
import { sharedSubstitution } from './elimination.ts';
import { spanningSolutions } from './linear-systems.ts';
import { haveSameLogic } from './same-logic.ts';
import { haveSameNumerator } from './same-numerators.ts';
import { type Slice, slicesFor } from './slices.ts';

/** Where two conditions are compared. */
export interface Setting {
  /** A set of reals. */
  domain?: Tree;
  /** Only places where this is defined count. */
  start?: Tree;
}

/** Whether each of two conditions holds at one place. */
export interface Trial {
  place: Place;
  isBound: boolean;
  first: Truth;
  second: Truth;
}

export interface SolutionComparison {
  equality: Equality;
  trials: Trial[];
}

export function isCounterexample({ first, second }: Trial): boolean {
  return first !== undefined && second !== undefined && first !== second;
}

/** Whether two equations, inequalities or systems have the same real solutions. */
export function compareSolutions(a: Tree, b: Tree, setting: Setting = {}): SolutionComparison {
  const letters = variablesOf(a, b, setting.start ?? ZERO);
  const { trials, isComplete } =
    letters.length > 1 ? trySeveralLetters(a, b, letters, setting) : tryOneLetter(a, b, letters[0] ?? 'x', setting);
  if (trials.some(isCounterexample)) return { equality: 'different', trials };
  const isSettled = trials.every(({ first, second }) => first !== undefined && second !== undefined);
  const isProved =
    (isSettled && isComplete) ||
    ((isSettled || letters.length < 2) && haveSameLogic(a, b, setting.domain)) ||
    (isSettled && (haveSameNumerator(a, b, setting.domain) || agreeAfterElimination(a, b, letters)));
  return { equality: isProved ? 'equal' : 'undecided', trials };
}

function agreeAfterElimination(a: Tree, b: Tree, letters: string[]): boolean {
  const values = letters.length > 1 && sharedSubstitution(a, b, letters);
  return !!values && compareSolutions(substitute(a, values), substitute(b, values)).equality === 'equal';
}

interface Trials {
  trials: Trial[];
  isComplete: boolean;
}

function tryOneLetter(a: Tree, b: Tree, letter: string, { domain, start = ZERO }: Setting): Trials {
  const inDomain = domain && membership(domain, letter);
  const { probes, isComplete } = probesFor([a, b, domainOf(start)], letter, inDomain);
  const trials = probes.flatMap((probe) => {
    const place = { [letter]: probe };
    const counts = all([isDefined(start, place), inDomain ? holds(inDomain, place) : true]);
    if (counts === false) return [];
    return [{ place, isBound: probe.isBound, first: counts && holds(a, place), second: counts && holds(b, place) }];
  });
  return { trials, isComplete };
}

function trySeveralLetters(a: Tree, b: Tree, letters: string[], setting: Setting): Trials {
  const [first, second] = [spanningSolutions(a, letters), spanningSolutions(b, letters)];
  const trials = [...(first ?? []), ...(second ?? [])]
    .filter((place) => (first && second) || [a, b, setting.start ?? ZERO].every((tree) => isDefined(tree, place)))
    .map((place) => ({ place, isBound: true, first: holds(a, place), second: holds(b, place) }));
  if (first && second) return { trials, isComplete: true };

  for (const slice of slicesFor([a, b], letters)) {
    if (trials.some(isCounterexample)) break;
    trials.push(...trySlice(a, b, slice, setting));
  }
  return { trials, isComplete: false };
}

/**
 * With several letters, a place where one condition is undefined is no counterexample: `I = U/R` is not wrong for want
 * of `R ≠ 0`. In a piece of working it leaves the line unproved.
 */
function trySlice(a: Tree, b: Tree, { free, values }: Slice, { domain, start }: Setting): Trial[] {
  const fixed = Object.fromEntries(Object.entries(values).map(([letter, value]) => [letter, pointOf(value)]));
  if (domain && !Object.keys(fixed).every((letter) => holds(membership(domain, letter), fixed))) return [];
  const setting = { domain, start: start && substitute(start, values) };
  return tryOneLetter(substitute(a, values), substitute(b, values), free, setting).trials.flatMap((trial) => {
    const place = { ...fixed, ...trial.place };
    if (!isCounterexample(trial) || (isDefined(a, place) && isDefined(b, place))) return [{ ...trial, place }];
    return start ? [{ ...trial, place, second: undefined }] : [];
  });
}
