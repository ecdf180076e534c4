import { resolveDerivatives } from '../../algebra/derivative.ts';
import { compareAt, fix } from '../../compare/are-equal.ts';
import { samplesFor } from '../../compare/samples.ts';
import { approximate, type EstimateScope, estimateOf } from '../../evaluate/approximate.ts';
import { toTex } from '../../print/to-tex.ts';
import { holds } from '../../solve/conditions.ts';
import { pointOf } from '../../solve/point.ts';
import { INTEGER_LETTER } from '../../solve/probes.ts';
import { membership } from '../../solve/real-sets.ts';
import { fromFloat } from '../../tree/build.ts';
import type { Tree } from '../../tree/tree.ts';
import { variablesOf } from '../../tree/walk.ts';
import { compareValues, type Exercise, valueIn } from '../exercise.ts';
import type { Counterexample, Mistake } from '../results.ts';
import { contrastTex, placeTex } from '../show.ts';
import { derivativeSlipsOf } from './false-derivatives.ts';
import { slipsOf } from './false-rules.ts';

/** Tried first, so that students can check the counterexample in their head. */
const EASY_VALUES = [1, 2, 0, -1, 3, -2, 4, 5, 10, -5, 0.5];

/** Why `after` does not have the value of `before`. */
export function mistakeInCalculation(before: Tree, after: Tree, exercise: Exercise): Mistake {
  const [first, second] = [valueIn(before, exercise), valueIn(after, exercise)];
  const scope = findWitness(first, second, exercise.domain);
  if (!scope) return { code: 'undefinedValue' };

  for (const { code, part, result } of [...derivativeSlipsOf(before, exercise.letter), ...slipsOf(before)]) {
    const isPlausible = compareAt(valueIn(result, exercise), second, scope) !== 'different';
    if (isPlausible && compareValues(result, after, exercise) === 'equal') return { code, part: toTex(part) };
  }
  return counterexample(resolveDerivatives(before, exercise.letter), resolveDerivatives(after, exercise.letter), scope);
}

function findWitness(a: Tree, b: Tree, domain?: Tree): EstimateScope | undefined {
  const letters = variablesOf(a, b);
  const isAllowed = (letter: string, value: number): boolean =>
    (letter !== INTEGER_LETTER || value >= 1) &&
    (!domain || !!holds(membership(domain, letter), { [letter]: estimateOf(value) }));
  const easy = EASY_VALUES.filter((value) => letters.every((letter, rank) => isAllowed(letter, value + rank))).map(
    (value) => Object.fromEntries(letters.map((letter, rank) => [letter, estimateOf(value + rank)])),
  );
  const scopes = letters.length ? [...easy, ...samplesFor([a, b], domain)] : [{}];
  return (
    scopes.find((scope) => compareAt(a, b, scope) === 'different') ??
    // The difference is too fine for doubles.
    scopes.find((scope) => [a, b].every((tree) => !Number.isNaN(approximate(tree, scope).value)))
  );
}

function counterexample(before: Tree, after: Tree, scope: EstimateScope): Counterexample {
  const values = contrastTex(pointOf(fix(before, scope)), pointOf(fix(after, scope)));
  const place = Object.entries(scope).map(([letter, { value }]) => [letter, pointOf(fromFloat(value))] as const);
  return { code: 'differentValue', ...(place.length > 0 && { at: placeTex(Object.fromEntries(place)) }), ...values };
}
