import { expand } from '../algebra/expand.ts';
import { atomsOf, exponentIn, multiplySums, SUM_ONE, sumToTree } from '../algebra/sums.ts';
import { subtract } from '../tree/build.ts';
import { sidesOfEquation } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';
import { signOfRatio } from './are-equal.ts';

/** Whether two equations are multiples of each other once their denominators are cleared, like `y = 1/x` and `xy = 1`. */
export function haveSameNumerator(a: Tree, b: Tree, domain?: Tree): boolean {
  const [first, second] = [numeratorOf(a), numeratorOf(b)];
  return !!first && !!second && !!signOfRatio(first, second, domain);
}

function numeratorOf(equation: Tree): Tree | undefined {
  const sides = sidesOfEquation(equation);
  const sum = sides && expand(subtract(...sides))?.above;
  if (!sum) return undefined;
  const powers = atomsOf(sum).flatMap((one) => {
    const lowest = sum.map((term) => exponentIn(term.powers, one.key)).reduce((a, b) => (a.lt(b) ? a : b));
    return lowest.s < 0n ? [{ ...one, exponent: lowest.neg() }] : [];
  });
  return sumToTree(
    multiplySums(
      sum,
      SUM_ONE.map((term) => ({ ...term, powers })),
    ),
  );
}
