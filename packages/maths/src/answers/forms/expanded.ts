import { evaluateFloat } from '../../evaluate/float.ts';
import { factorsOf, isSum, termsOf, unsigned } from '../../tree/shapes.ts';
import type { Tree } from '../../tree/tree.ts';
import { isConstant } from '../../tree/walk.ts';
import type { WrongFormReason } from '../reasons.ts';
import { isCalculated } from './calculated.ts';

export function flawInExpanded(given: Tree): WrongFormReason | undefined {
  if (hasBracketToExpand(given)) return { code: 'notInForm', form: 'expanded' };
  return isCalculated(given) ? undefined : { code: 'reduceFurther' };
}

/** The bracket of `(1 + √2)x` is a coefficient, and may stay. */
export function hasBracketToExpand(tree: Tree): boolean {
  return termsOf(tree).some(({ tree: term }) =>
    factorsOf(term).above.some((factor) => {
      const isRaised = factor.type === 'power' && Number.isInteger(evaluateFloat(factor.right));
      const base = isRaised ? unsigned(factor.left).tree : factor;
      return isSum(base) && (!isConstant(base) || isConstant(tree));
    }),
  );
}

/** a(x − α)² + β, where a, α and β may be left out. */
export function isCanonical(given: Tree): boolean {
  const [square, otherTerm] = termsOf(given).filter(({ tree }) => !isConstant(tree));
  if (!square || otherTerm) return false;
  const [raised, otherFactor] = factorsOf(square.tree).above.filter((factor) => !isConstant(factor));
  if (raised?.type !== 'power' || otherFactor || evaluateFloat(raised.right) !== 2) return false;

  const inside = termsOf(raised.left);
  const [letter, otherLetter] = inside.filter(({ tree }) => !isConstant(tree));
  // A zero that is written out, as in 2(x − 0)² + 0, shows α and β all the better.
  const writesZero = [...inside, ...termsOf(given)].some(({ tree }) => tree.type === 'number' && tree.value === 0);
  const isShort = inside.length <= 2 && termsOf(given).length <= 2;
  return (
    letter?.tree.type === 'variable' &&
    !letter.negative &&
    !otherLetter &&
    (isCalculated(given) || (writesZero && isShort))
  );
}
