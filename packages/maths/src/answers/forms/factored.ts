import { expand } from '../../algebra/expand.ts';
import { contentOf } from '../../algebra/polynomial.ts';
import { isReducible } from '../../algebra/reducible.ts';
import { signOfRatio } from '../../compare/are-equal.ts';
import { evaluateFloat } from '../../evaluate/float.ts';
import { factorsOf, isSum, unsigned } from '../../tree/shapes.ts';
import type { Tree } from '../../tree/tree.ts';
import { isConstant, someNode } from '../../tree/walk.ts';
import type { WrongFormReason } from '../reasons.ts';
import { isCalculated } from './calculated.ts';
import { hasBracketToExpand } from './expanded.ts';

const MAX_REPEATS = 8;
const NOT_FACTORED: WrongFormReason = { code: 'notInForm', form: 'factored' };

/** Factored as far as rational numbers allow, and at least as far as `expected`. A constant factor may sit anywhere. */
export function flawInFactored(given: Tree, expected: Tree): WrongFormReason | undefined {
  const typed = bracketsOf(given);
  const wanted = bracketsOf(expected).filter((bracket) => expand(bracket)?.above.length !== 1);
  const [first] = typed;
  if (first && isLoneSum(given)) {
    if (!isLoneSum(expected) || splitsFurther(first) || hasCommonInteger(first)) return NOT_FACTORED;
    return isCalculated(first) ? undefined : { code: 'reduceFurther' };
  }

  // Outside polynomials there is no last step, so the author's own factors set the goal: e²ˣ − 1, or 1 + 1/x.
  const toJudge = typed.filter(
    (bracket) => isPolynomial(bracket) || isLoneSum(expected) || !wanted.some((one) => signOfRatio(one, bracket)),
  );
  if (toJudge.some(dividesByLetter)) return NOT_FACTORED;
  if (toJudge.some(hasBracketToExpand) || !typed.every(isCalculated)) return { code: 'reduceFurther' };
  const isCoarser = typed.length < wanted.length && factorsOf(expected).below.every(isConstant);
  return isCoarser || toJudge.some(splitsFurther) ? { code: 'factorFurther' } : undefined;
}

/** The factors that are sums with a letter. Each comes as many times as its exponent says. */
function bracketsOf(tree: Tree): Tree[] {
  const { above, below } = factorsOf(tree);
  return [...above, ...below].flatMap((factor) => {
    if (isConstant(factor)) return [];
    if (isSum(factor)) return [factor];
    const times = factor.type === 'power' ? Math.abs(evaluateFloat(factor.right)) : NaN;
    if (factor.type !== 'power' || !Number.isInteger(times)) return [];
    const inner = bracketsOf(factor.left).slice(0, MAX_REPEATS);
    return Array.from({ length: Math.min(times, MAX_REPEATS) }, () => inner).flat();
  });
}

function isLoneSum(tree: Tree): boolean {
  const { above, below } = factorsOf(tree);
  const [only, other] = [...above, ...below].filter((factor) => Math.abs(evaluateFloat(factor)) !== 1);
  if (!only || other) return false;
  return isSum(only.type === 'power' && evaluateFloat(only.right) === 1 ? unsigned(only.left).tree : only);
}

function splitsFurther(bracket: Tree): boolean {
  return isReducible(expand(bracket)?.above ?? []);
}

function hasCommonInteger(bracket: Tree): boolean {
  const content = contentOf(expand(bracket)?.above.map(({ coefficient }) => coefficient) ?? []);
  return content.d === 1n && content.n > 1n;
}

function dividesByLetter(tree: Tree): boolean {
  return someNode(
    tree,
    (node) =>
      (node.type === 'divide' && !isConstant(node.right)) ||
      (node.type === 'power' && !isConstant(node.left) && evaluateFloat(node.right) < 0),
  );
}

function isPolynomial(tree: Tree): boolean {
  const isTranscendental = (node: Tree): boolean =>
    (node.type === 'call' && !isConstant(node)) || (node.type === 'power' && !isConstant(node.right));
  return !dividesByLetter(tree) && !someNode(tree, isTranscendental);
}
