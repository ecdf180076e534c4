import { all, holds, isDefined, type Truth } from '../solve/conditions.ts';
import { type Place, pointOf } from '../solve/point.ts';
import { INTEGER_LETTER, probesFor } from '../solve/probes.ts';
import { domainOf, membership } from '../solve/real-sets.ts';
import { fromFloat, ZERO } from '../tree/build.ts';
import type { Tree } from '../tree/tree.ts';
import { substitute, variablesOf } from '../tree/walk.ts';
import type { Equality } from './are-equal.ts';
import { spanningSolutions } from './linear-systems.ts';
import { haveSameLogic } from './same-logic.ts';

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

/** Values for the other letters, while one is left free. */
const SLICES = [
  [0, 0, 0],
  [1, 2, 3],
  [3, 1, -2],
  [-2, 5, 7],
  [0.5, -0.3, 0.2],
];
const MAX_FREE_LETTERS = 4;

export function isCounterexample({ first, second }: Trial): boolean {
  return first !== undefined && second !== undefined && first !== second;
}

/** Whether two equations, inequalities or systems have the same real solutions. */
export function compareSolutions(a: Tree, b: Tree, setting: Setting = {}): SolutionComparison {
  const letters = variablesOf(a, b, setting.start ?? ZERO);
  const { trials, isComplete } =
    letters.length > 1 ? trySeveralLetters(a, b, letters, setting) : tryOneLetter(a, b, letters[0] ?? 'x', setting);
  if (trials.some(isCounterexample)) return { equality: 'different', trials };
  const isSettled = isComplete && trials.every(({ first, second }) => first !== undefined && second !== undefined);
  return { equality: isSettled || haveSameLogic(a, b, setting.domain) ? 'equal' : 'undecided', trials };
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
    .filter((place) => (first && second) || isDefined(setting.start ?? ZERO, place))
    .map((place) => ({ place, isBound: true, first: holds(a, place), second: holds(b, place) }));
  if (first && second) return { trials, isComplete: true };

  for (const values of SLICES) {
    for (const free of letters.slice(-MAX_FREE_LETTERS)) {
      if (trials.some(isCounterexample)) break;
      const fixed = letters
        .filter((letter) => letter !== free)
        .map((letter, index) => [letter, valueFor(letter, values[index % values.length] ?? 1)] as const);
      trials.push(...trySlice(a, b, free, Object.fromEntries(fixed), setting));
    }
  }
  return { trials, isComplete: false };
}

function valueFor(letter: string, value: number): Tree {
  return fromFloat(letter === INTEGER_LETTER ? Math.ceil(Math.abs(value)) + 1 : value);
}

/** With several letters, as in `xy = 1` and `y = 1/x`, only places where both conditions are defined count. */
function trySlice(
  a: Tree,
  b: Tree,
  free: string,
  values: Record<string, Tree>,
  { domain, start = ZERO }: Setting,
): Trial[] {
  const fixed = Object.fromEntries(Object.entries(values).map(([letter, value]) => [letter, pointOf(value)]));
  if (domain && !Object.keys(fixed).every((letter) => holds(membership(domain, letter), fixed))) return [];
  return tryOneLetter(substitute(a, values), substitute(b, values), free, { domain, start: substitute(start, values) })
    .trials.map((trial) => ({ ...trial, place: { ...fixed, ...trial.place } }))
    .filter(({ place }) => isDefined(a, place) && isDefined(b, place));
}
