import { resolveDerivatives } from '../algebra/derivative.ts';
import { isTrueChain } from '../answers/chains.ts';
import { compareSolutions } from '../compare/same-solutions.ts';
import { requirementsOf } from '../solve/conditions.ts';
import { isSolved, joinConditions } from '../solve/real-sets.ts';
import { isExpression, sidesOfEquation } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';
import { isConstant, variablesOf } from '../tree/walk.ts';
import { type Exercise, OK, UNDECIDED } from './exercise.ts';
import { counterexamplesIn } from './mistakes/faulty-step.ts';
import type { LineResult } from './results.ts';
import { placeTex } from './show.ts';

export const FALSE_STATEMENT: LineResult = { status: 'wrong', mistake: { code: 'falseStatement' } };

/** Checks that `condition` holds on the whole domain of the exercise. */
export function checkAlwaysTrue(condition: Tree, exercise: Exercise): LineResult {
  if (condition.type === 'compare' && isConstant(condition) && isTrueChain(condition)) return OK;
  return checkTruthValue(condition, joinConditions('and', []), exercise);
}

/** Checks that `condition` holds nowhere on the domain of the exercise. */
export function checkNeverTrue(condition: Tree, exercise: Exercise): LineResult {
  return checkTruthValue(condition, joinConditions('or', []), exercise);
}

/** Checks what follows « car », « avec » or « pour ». `reached` is the last step. */
export function checkPremise(premise: Tree, reached: Tree, exercise: Exercise): LineResult {
  const result = checkAlwaysTrue(premise, exercise);
  if (result.status !== 'wrong') return result;
  // `x > 0` may come from the statement of the exercise, which the checker does not see.
  if (isExpression(reached)) return isSolved(premise) ? UNDECIDED : result;
  // « pour x = 2 » introduces the verification of one solution.
  const isOneSolution = sidesOfEquation(premise) && isSolved(premise) && implies(premise, reached, exercise);
  if (isOneSolution || (!isConstant(premise) && areEquivalent(premise, reached, exercise))) return OK;
  const isDefinedEverywhere = requirementsOf(exercise.start).every(({ expression }) => isConstant(expression));
  return isSolved(premise) && isDefinedEverywhere && !sidesOfEquation(premise) ? UNDECIDED : result;
}

export function areEquivalent(a: Tree, b: Tree, { start, domain }: Partial<Exercise>): boolean {
  return compareSolutions(a, b, { start, domain }).equality === 'equal';
}

export function implies(premise: Tree, conclusion: Tree, exercise: Exercise): boolean {
  return areEquivalent(premise, joinConditions('and', [premise, conclusion]), exercise);
}

function checkTruthValue(condition: Tree, expected: Tree, { start, domain, letter }: Exercise): LineResult {
  if (variablesOf(condition).some((name) => !variablesOf(start).includes(name))) return UNDECIDED;
  const { equality, trials } = compareSolutions(expected, resolveDerivatives(condition, letter), { start, domain });
  const [counterexample] = counterexamplesIn(trials);
  if (!counterexample) return equality === 'equal' ? OK : UNDECIDED;
  if (isConstant(condition)) return FALSE_STATEMENT;
  return { status: 'wrong', mistake: { code: 'falseStatement', at: placeTex(counterexample.place) } };
}
