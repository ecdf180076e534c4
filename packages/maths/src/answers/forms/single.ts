import { areEqual } from '../../compare/are-equal.ts';
import { evaluateFloat } from '../../evaluate/float.ts';
import { toText } from '../../print/to-text.ts';
import { call } from '../../tree/build.ts';
import { argumentOf, exponentOfE, factorsOf, termsOf, unsigned } from '../../tree/shapes.ts';
import type { Tree } from '../../tree/tree.ts';
import { isConstant, nodesOf, someNode } from '../../tree/walk.ts';
import type { WrongFormReason } from '../reasons.ts';
import { isCalculated } from './calculated.ts';
import { hasBracketToExpand } from './expanded.ts';

/** One bar at most, with nothing outside it. */
export function isSingleFraction(given: Tree): boolean {
  const { tree } = unsigned(given);
  const parts = tree.type === 'divide' ? [tree.left, tree.right] : [tree];
  return !parts.some(holdsFraction) && (!isConstant(given) || isCalculated(given));
}

/** A fraction in an exponent or under a function does not count. */
function holdsFraction(tree: Tree): boolean {
  if (tree.type === 'power') return holdsFraction(tree.left) || (!exponentOfE(tree) && evaluateFloat(tree.right) < 0);
  if ('left' in tree) return tree.type === 'divide' || holdsFraction(tree.left) || holdsFraction(tree.right);
  return 'operand' in tree && holdsFraction(tree.operand);
}

/** `2(x + 1)` will do, but not `2(x + 1) − x`. */
function isReducedExponent(exponent: Tree): boolean {
  return isCalculated(exponent) && (termsOf(exponent).length === 1 || !hasBracketToExpand(exponent));
}

export function flawInPower(given: Tree, expected: Tree): WrongFormReason | undefined {
  const [{ tree }, { tree: wanted }] = [unsigned(given), unsigned(expected)];
  const isPlainBase = (base: Tree): boolean => isCalculated(base) && !someNode(base, ({ type }) => type === 'power');
  const hasBase = (base: Tree): boolean =>
    wanted.type === 'power' && areEqual(call('abs', base), call('abs', wanted.left)) === 'equal';

  if (tree.type !== 'power') {
    // a¹ is written a, and exp(x) is a power of e.
    const isPower = exponentOfE(tree)
      ? isSingleExp(given, expected)
      : isPlainBase(tree) && (hasBase(tree) || toText(tree) === toText(wanted));
    return isPower ? undefined : { code: 'notInForm', form: 'power' };
  }
  if (!isPlainBase(tree.left) || !isReducedExponent(tree.right)) return { code: 'notInForm', form: 'power' };
  return wanted.type !== 'power' || hasBase(tree.left) ? undefined : { code: 'otherBase', base: toText(wanted.left) };
}

/** ln(a), or k ln(a) with the author's own a when that is how the answer is written. */
export function isSingleLn(given: Tree, expected: Tree): boolean {
  const argumentsOf = (tree: Tree): Tree[] =>
    nodesOf(tree).flatMap((node) => (node.type === 'call' && node.name === 'ln' ? node.items : []));
  const [[typed, otherTyped], [wanted, otherWanted]] = [argumentsOf(given), argumentsOf(expected)];
  if (otherTyped || !isCalculated(given)) return false;
  if (!typed) return true;
  const hasCoefficient = wanted && !otherWanted && !argumentOf(expected, 'ln');
  return hasCoefficient ? areEqual(wanted, typed) === 'equal' : !!argumentOf(given, 'ln');
}

/** eᵘ, with a number in front only if the author's answer has one. */
export function isSingleExp(given: Tree, expected: Tree): boolean {
  const { above, below } = factorsOf(given);
  const exponents = above.flatMap((factor) => exponentOfE(factor) ?? []);
  const others = [...above.filter((factor) => !exponentOfE(factor)), ...below];
  const allowsOthers = exponents.length === 0 || !exponentOfE(unsigned(expected).tree);
  return (
    exponents.length <= 1 &&
    exponents.every(isReducedExponent) &&
    (others.length === 0 || (allowsOthers && isCalculated(given))) &&
    !others.some((factor) => someNode(factor, (node) => !!exponentOfE(node)))
  );
}
