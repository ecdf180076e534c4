import { expand } from '../../algebra/expand.ts';
import { keyOf, SUM_ONE } from '../../algebra/sums.ts';
import { compareConstants } from '../../compare/constants.ts';
import { evaluateExact } from '../../evaluate/exact.ts';
import { evaluateFloat } from '../../evaluate/float.ts';
import { toText } from '../../print/to-text.ts';
import { divide, fromFloat, multiply } from '../../tree/build.ts';
import { argumentOf, exponentOfE, factorsOf, isEuler, isSum, termsOf, unsigned } from '../../tree/shapes.ts';
import type { Arithmetic, Tree } from '../../tree/tree.ts';
import { isConstant, someNode, ungroup } from '../../tree/walk.ts';
import { isScientific } from './scientific.ts';

/** A power or a factorial whose value is longer than this may be left as it is, like 2⁶⁴ or 0,7¹². */
const LONGEST_RESULT = 7;

const TRIGONOMETRIC_FUNCTIONS = ['sin', 'cos', 'tan'];

function hasTrigonometricCall(tree: Tree): boolean {
  return someNode(tree, (node) => node.type === 'call' && TRIGONOMETRIC_FUNCTIONS.includes(node.name));
}

/** `cos(π/8)` is a final value only if `expected` also needs a trigonometric function. */
export function isAsCalculatedAs(given: Tree, expected: Tree): boolean {
  return isCalculated(given) && (hasTrigonometricCall(expected) || !hasTrigonometricCall(given));
}

/** Nothing is left to work out: `3/4`, `2√3`, `e² + 1` and `(2x + 1)eˣ`, but not `2 × (9 − 6)` or `x + x`. */
export function isCalculated(tree: Tree): boolean {
  const node = ungroup(tree);
  if (!isSum(node)) return isScientific(node) || isCalculatedProduct(node);
  const terms = termsOf(node).map((term) => term.tree);
  const likenesses = terms.map(likenessOf);
  return (
    terms.every((term) => !isSum(term) && evaluateFloat(term) !== 0 && isCalculatedProduct(term)) &&
    new Set(likenesses).size === terms.length &&
    !terms.some((a, index) => !isSimpleRatio(a) && terms.slice(0, index).some((b) => isSimpleRatio(divide(a, b))))
  );
}

/** Like terms share it. */
function likenessOf(term: Tree): string {
  const { above, below } = factorsOf(term);
  const hasLongPower = [...above, ...below].some(
    (factor) => factor.type !== 'number' && evaluateExact(factor) && !hasShortValue(factor),
  );
  const expanded = hasLongPower ? undefined : expand(term);
  if (expanded?.below === SUM_ONE && expanded.above.length === 1) return keyOf(expanded.above[0]?.powers ?? []);
  const named = (factors: Tree[]): string =>
    factors
      .filter(({ type }) => type !== 'number')
      .map(toText)
      .sort()
      .join();
  return `${named(above)} / ${named(below)}`;
}

/** Whether a constant is a fraction with a small denominator, however it is written. Zero is not. */
function isSimpleRatio(tree: Tree): boolean {
  const value = evaluateFloat(tree);
  for (let denominator = 1; denominator <= 100 && Math.abs(value) < 1e4; denominator++) {
    const numerator = Math.round(value * denominator);
    if (numerator !== 0 && Math.abs(value * denominator - numerator) < 1e-9) {
      return compareConstants(tree, divide(fromFloat(numerator), fromFloat(denominator))) === 0;
    }
  }
  return false;
}

function isCalculatedProduct(tree: Tree): boolean {
  const { above, below, minusSigns } = factorsOf(tree);
  const factors = [...above, ...below];
  const bases = factors.filter(({ type }) => type !== 'number').map(baseOf);
  return (
    minusSigns <= 1 &&
    !hasStackedFraction(tree) &&
    hasOneCoefficient(above, below) &&
    new Set(bases).size === bases.length &&
    factors.every(isCalculatedFactor) &&
    (factors.length === 1 || !factors.some(({ type }) => type === 'percent')) &&
    // Such as ln(8)/ln(2).
    (!isSimpleRatio(tree) || factors.every((factor) => evaluateExact(factor)))
  );
}

function hasStackedFraction(tree: Tree): boolean {
  const { tree: node } = unsigned(tree);
  if (node.type === 'multiply') return hasStackedFraction(node.left) || hasStackedFraction(node.right);
  return (
    node.type === 'divide' && (unsigned(node.left).tree.type === 'divide' || factorsOf(node.right).below.length > 0)
  );
}

/** Factors that share it can be merged: x × x², √2 × √3, √2(1 + √3), eˣ/e. */
function baseOf(factor: Tree): string {
  if (exponentOfE(factor)) return 'e';
  const radicands = termsOf(factor).flatMap(({ tree }) =>
    factorsOf(tree).above.flatMap((one) => argumentOf(one, 'sqrt') ?? []),
  );
  if (isConstant(factor) && radicands.some((radicand) => evaluateExact(radicand))) return '√';
  return toText(factor.type === 'power' ? ungroup(factor.left) : factor);
}

function hasOneCoefficient(above: Tree[], below: Tree[]): boolean {
  const numbersOf = (factors: Tree[]): number[] => factors.flatMap((one) => (one.type === 'number' ? [one.value] : []));
  const [[top, ...otherTops], [bottom, ...otherBottoms]] = [numbersOf(above), numbersOf(below)];
  const count = above.length + below.length;
  if (otherTops.length + otherBottoms.length > 0 || bottom === 1 || (top === 0 && count > 1)) return false;
  if (top === undefined || bottom === undefined) return true;
  return Number.isInteger(top) && Number.isInteger(bottom) && top % bottom !== 0;
}

function isCalculatedFactor(factor: Tree): boolean {
  switch (factor.type) {
    case 'number':
    case 'constant':
    case 'variable':
      return true;
    case 'add':
    case 'subtract':
      return isCalculated(factor);
    case 'percent':
      return factor.operand.type === 'number';
    case 'factorial':
      return isCalculated(factor.operand) && !hasShortValue(factor);
    case 'power':
      return isCalculatedPower(factor);
    case 'call':
      return factor.items.every((argument) => isCalculated(argument) && !hasKnownValue(factor.name, argument, factor));
    default:
      return false;
  }
}

function hasShortValue(tree: Tree): boolean {
  const value = evaluateExact(tree);
  return !!value && Math.max(String(value.n).length, String(value.d).length) <= LONGEST_RESULT;
}

function isCalculatedPower(node: Arithmetic): boolean {
  const [base, exponent] = [ungroup(node.left), node.right];
  const degree = evaluateFloat(exponent);
  if (!isCalculated(base) || !isCalculated(exponent)) return false;
  if (base.type === 'number' && base.value === 10 && (degree < 0 || degree > 2)) return true;
  if (isEuler(base)) return !hasKnownValue('exp', exponent, node);
  if (degree === 0 || degree === 1 || hasShortValue(node)) return false;
  if (!isConstant(exponent)) return true;
  const { tree: size } = unsigned(base);
  if (isSum(size)) return !isConstant(size) || degree > 3;
  if (size.type === 'divide') return isConstant(size) && degree > 3;
  return size.type !== 'multiply' && size.type !== 'power' && !argumentOf(size, 'sqrt') && !argumentOf(size, 'exp');
}

function hasKnownValue(name: string, argument: Tree, whole: Tree): boolean {
  const value = evaluateFloat(whole);
  switch (name) {
    case 'abs':
      return isConstant(argument);
    case 'sqrt':
      return !!evaluateExact(whole) || isSimpleRatio(whole);
    case 'exp':
      return isSimpleRatio(whole) || !!argumentOf(argument, 'ln');
    case 'ln':
    case 'log':
      return value === 0 || isSimpleRatio(whole) || (name === 'ln' && !!exponentOfE(argument));
    default:
      // The sine, cosine and tangent of the well-known angles have a rational square.
      return Math.abs(value) < 1e-12 || isSimpleRatio(multiply(whole, whole));
  }
}
