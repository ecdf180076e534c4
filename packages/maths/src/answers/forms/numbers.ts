import { expand } from '../../algebra/expand.ts';
import { factorise } from '../../algebra/integers.ts';
import { commonDivisor, contentOf, isTractable, toPolynomial } from '../../algebra/polynomial.ts';
import { evaluateExact } from '../../evaluate/exact.ts';
import { multiply, ONE } from '../../tree/build.ts';
import { argumentOf, factorsOf, isInteger, termsOf, unsigned } from '../../tree/shapes.ts';
import type { Tree } from '../../tree/tree.ts';
import { isConstant, nodesOf, someNode, variablesOf } from '../../tree/walk.ts';
import { isCalculated } from './calculated.ts';

export function isDecimal(given: Tree): boolean {
  return unsigned(given).tree.type === 'number' && factorsOf(given).minusSigns <= 1;
}

/** No decimal number, and no fraction whose two parts share a factor. */
export function isIrreducible(given: Tree): boolean {
  const { above, below } = factorsOf(given);
  if (evaluateExact(given) && ![...above, ...below].every(isInteger)) return false;
  return (
    isCalculated(given) &&
    !someNode(given, (node) => node.type === 'number' && !isInteger(node)) &&
    termsOf(given).every(({ tree }) => isInLowestTerms(tree))
  );
}

function isInLowestTerms(term: Tree): boolean {
  const { above, below } = factorsOf(term);
  if (below.length === 0) return true;
  const [top = [], bottom = []] = [above, below].map(
    (side) => expand(side.reduce((a, b) => multiply(a, b), ONE))?.above,
  );
  if (!contentOf([...top, ...bottom].map(({ coefficient }) => coefficient)).equals(1)) return false;
  const [letter = ''] = variablesOf(term);
  const [p, q] = [toPolynomial(top, letter), toPolynomial(bottom, letter)];
  return !p || !q || !isTractable(p) || !isTractable(q) || commonDivisor(p, q).length < 2;
}

/** Each root is of an integer with no square factor, and none is in a denominator. */
export function isRadical(given: Tree): boolean {
  const isSimplest = (radicand: Tree): boolean =>
    radicand.type === 'number' &&
    isInteger(radicand) &&
    factorise(BigInt(radicand.digits)).every(([, times]) => times === 1);
  const hasRoot = (tree: Tree): boolean => someNode(tree, (node) => !!argumentOf(node, 'sqrt'));
  return (
    isCalculated(given) &&
    termsOf(given).every(({ tree }) => isInLowestTerms(tree)) &&
    nodesOf(given).every((node) => {
      if (node.type === 'power') return isInteger(node.right) || !isConstant(node.right);
      if (node.type === 'divide') return !hasRoot(node.right);
      const radicand = argumentOf(node, 'sqrt');
      return !radicand || !isConstant(radicand) || isSimplest(radicand);
    })
  );
}
