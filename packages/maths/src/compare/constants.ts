import { approximate, isClearOfZero } from '../evaluate/approximate.ts';
import { evaluateExact } from '../evaluate/exact.ts';
import { preciseSign } from '../evaluate/precise.ts';
import { signOf } from '../evaluate/rational.ts';
import { expand } from '../algebra/expand.ts';
import { subtract } from '../tree/build.ts';
import type { Tree } from '../tree/tree.ts';

/** −1, 0 or 1, by the cheapest method that settles it. Undefined when none does, or when there is no value. */
export function signOfConstant(tree: Tree): number | undefined {
  const estimate = approximate(tree);
  if (isClearOfZero(estimate)) return Math.sign(estimate.value);
  const exact = evaluateExact(tree);
  if (exact) return signOf(exact);
  const cancelsOut = Number.isFinite(estimate.value) && expand(tree)?.above.length === 0;
  return cancelsOut ? 0 : preciseSign(tree);
}

/** The sign of a − b. */
export function compareConstants(a: Tree, b: Tree): number | undefined {
  return signOfConstant(subtract(a, b));
}
