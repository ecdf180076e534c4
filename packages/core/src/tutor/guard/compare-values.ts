import { differEverywhere } from '@cahier/maths/tex/false-steps';
import type { Tree } from '@cahier/maths/tree/tree';
import { isConstant, variablesOf } from '@cahier/maths/tree/walk';

/** Whether `claimed` certainly differs from `expected`. False when either could not be parsed. */
export function areDifferent(expected: Tree | undefined, claimed: Tree | undefined): boolean {
  if (!expected || !claimed) return false;
  if (expected.type === 'tuple' && claimed.type === 'tuple') {
    return (
      [expected, claimed].every(isConstant) &&
      expected.items.some((item, index) => areDifferent(item, claimed.items[index]))
    );
  }
  const variables = variablesOf(expected, claimed);
  // With a variable of its own, the claim is a definition or an equation.
  if (variables.some((variable) => variable !== 'x' && !variablesOf(expected).includes(variable))) return false;
  // Samples grow with the variable's index, so `ln(a − b)` is defined in one order only.
  return (
    differEverywhere(expected, claimed, variables) || differEverywhere(expected, claimed, [...variables].reverse())
  );
}
