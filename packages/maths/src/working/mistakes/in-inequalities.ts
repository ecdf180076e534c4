import { differentiate } from '../../algebra/derivative.ts';
import { tidy } from '../../algebra/tidy.ts';
import { areEqual } from '../../compare/are-equal.ts';
import { isCounterexample } from '../../compare/same-solutions.ts';
import { evaluateFloat } from '../../evaluate/float.ts';
import { toTex } from '../../print/to-tex.ts';
import { holds, signTestsOf } from '../../solve/conditions.ts';
import { compare, multiply, negate, ONE, subtract, ZERO } from '../../tree/build.ts';
import { factorsOf, termsOf } from '../../tree/shapes.ts';
import type { Tree } from '../../tree/tree.ts';
import { isConstant, variablesOf } from '../../tree/walk.ts';
import { type Diagnosis, isOrder, type Relation, relationOf, splitConstantFactor, valuesTex } from './faulty-step.ts';

const isInequality = (line: Tree): boolean => signTestsOf(line).some(({ comparator }) => isOrder(comparator));
const isUpperBound = ({ comparator }: Relation): boolean => comparator === '<' || comparator === '≤';

/** The new line holds just where the old one does not. */
export const wrongWayRound: Diagnosis = ({ before, after, trials, lost, added }) => {
  if (!isInequality(before) || !lost.length || !added.length) return undefined;
  if (!trials.every((trial) => trial.isBound || isCounterexample(trial))) return undefined;
  const [from, to] = [relationOf(before), relationOf(after)];
  if (!from || !to) return { code: 'oppositeSign' };
  if (isUpperBound(from) !== isUpperBound(to)) return { code: 'inequalityFlipped' };
  const divisor = possibleDivisors(from, to).find((one) => evaluateFloat(one) < 0);
  return divisor ? { code: 'inequalityNotFlipped', divisor: toTex(divisor) } : undefined;
};

function possibleDivisors(from: Relation, to: Relation): Tree[] {
  const gap = subtract(from.left, from.right);
  const slope = tidy(differentiate(gap, variablesOf(gap)[0] ?? ''));
  const changesEverySign = areEqual(gap, subtract(to.right, to.left)) === 'equal';
  return [
    ...(isConstant(from.right) ? [splitConstantFactor(from.left).constant] : []),
    slope,
    ...factorsOf(to.right).below,
    ...(changesEverySign ? [negate(ONE)] : []),
  ];
}

export const wrongBound: Diagnosis = ({ before, lost, added }) => {
  const faults = [...lost, ...added];
  const [fault] = faults;
  if (!fault || !isInequality(before) || !faults.every(({ isBound }) => isBound)) return undefined;
  return { code: 'wrongBound', value: valuesTex(fault.place), belongs: lost.length > 0 };
};

export const factorOfUnknownSign: Diagnosis = (step) => {
  const relation = relationOf(step.before);
  if (!relation || !isOrder(relation.comparator) || !relationOf(step.after) || !isInequality(step.after))
    return undefined;
  const { left, comparator, right } = relation;
  // Dividing by the factor and multiplying by it differ only where it is zero.
  const agreesBetweenBounds = (guess: Tree): boolean =>
    step.trials.every(({ isBound, place, second }) => isBound || holds(guess, place) === second);
  const denominators = [left, right].flatMap(termsOf).flatMap(({ tree }) => factorsOf(tree).below);
  const factor = [...denominators, ...factorsOf(right).above, ...factorsOf(left).above]
    .filter((one) => !isConstant(one))
    .find((one) => agreesBetweenBounds(compare(multiply(subtract(left, right), one), comparator, ZERO)));
  return factor && { code: 'factorOfUnknownSign', factor: toTex(factor) };
};
