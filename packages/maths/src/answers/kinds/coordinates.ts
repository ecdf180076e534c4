import { areEqual } from '../../compare/are-equal.ts';
import { add, multiply, ONE, subtract, variable, ZERO } from '../../tree/build.ts';
import type { Tree } from '../../tree/tree.ts';
import { childrenOf, substitute, variablesOf } from '../../tree/walk.ts';
import { checkForm } from '../forms/check-form.ts';
import { BY_EQUALITY, INCORRECT, incorrect, worstOf } from '../judgements.ts';
import type { Judgement } from '../reasons.ts';
import type { Rules } from '../rules.ts';
import { checkValue } from './value.ts';

type Coordinates = Tree[];

export function checkTuple(expected: Tree, given: Tree, rules: Rules): Judgement {
  const typed = childrenOf(given);
  return (
    checkCount(expected, given) ??
    worstOf(childrenOf(expected).map((wanted, index) => checkValue(wanted, typed[index] ?? ZERO, rules)))
  );
}

export function checkVector(expected: Tree, given: Tree, { form }: Rules): Judgement {
  const typed = childrenOf(given);
  return (
    checkCount(expected, given) ??
    worstOf([checkDirection(childrenOf(expected), typed), ...typed.map((one) => checkForm(one, one, form))])
  );
}

export function checkLine(expected: Tree, given: Tree): Judgement {
  const wanted = lineOf(expected);
  if (!wanted) return { verdict: 'undecided', reason: { code: 'faultyQuestion', field: 'expected' } };
  const typed = lineOf(given);
  if (!typed) return INCORRECT;
  return (
    checkCount(expected, given) ??
    worstOf([
      checkDirection(wanted.direction, typed.direction),
      checkCollinear(wanted.direction, vectorBetween(wanted.point, typed.point)),
    ])
  );
}

function checkCount(expected: Tree, given: Tree): Judgement | undefined {
  const count = childrenOf(expected).length;
  return childrenOf(given).length === count ? undefined : incorrect({ code: 'coordinateCount', count });
}

function checkDirection(wanted: Coordinates, typed: Coordinates): Judgement {
  const isZero = typed.every((one) => areEqual(one, ZERO) === 'equal');
  return isZero ? incorrect({ code: 'zeroVector' }) : checkCollinear(wanted, typed);
}

function checkCollinear(u: Coordinates, v: Coordinates): Judgement {
  const product = (i: number, j: number): Tree => multiply(u[i] ?? ZERO, v[j] ?? ZERO);
  return worstOf(u.flatMap((_, i) => u.slice(0, i).map((_, j) => BY_EQUALITY[areEqual(product(i, j), product(j, i))])));
}

function vectorBetween(from: Coordinates, to: Coordinates): Coordinates {
  return to.map((one, index) => subtract(one, from[index] ?? ZERO));
}

/** Undefined unless the coordinates are affine in a single parameter. */
function lineOf(tuple: Tree): { point: Coordinates; direction: Coordinates } | undefined {
  const [parameter, other] = variablesOf(tuple);
  if (!parameter || other) return undefined;
  const pointAt = (value: Tree): Coordinates => childrenOf(substitute(tuple, { [parameter]: value }));
  const point = pointAt(ZERO);
  const direction = vectorBetween(point, pointAt(ONE));
  const isAffine = childrenOf(tuple).every(
    (one, i) => areEqual(one, add(point[i] ?? ZERO, multiply(direction[i] ?? ZERO, variable(parameter)))) === 'equal',
  );
  return isAffine ? { point, direction } : undefined;
}
