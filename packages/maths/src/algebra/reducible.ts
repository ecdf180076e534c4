import Fraction from 'fraction.js';
import { add, fromFloat, multiply, variable } from '../tree/build.ts';
import { isConstant } from '../tree/walk.ts';
import { expand } from './expand.ts';
import { divisorsOf } from './integers.ts';
import { longDivision, type Polynomial, primitive, toPolynomial, valueAt } from './polynomial.ts';
import { realRoots } from './real-roots.ts';
import { atomsOf, exponentIn, type Sum, sumToTree } from './sums.ts';

const MAX_QUADRATICS_TRIED = 2000;
/** Slopes and offsets of three lines, for as many atoms as a factor is likely to hold. */
const LINES = [
  [1, 2, 3, -1, -2, 5, 7, 3],
  [2, -3, 1, 7, 5, 1, -3, 4],
  [3, 7, -5, 2, 1, -4, 2, 11],
];

/** Whether a sum is a product of simpler ones with rational coefficients. False also when that cannot be told. */
export function isReducible(sum: Sum): boolean {
  const atoms = atomsOf(sum);
  const letters = atoms.filter(({ atom }) => !isConstant(atom));
  if (sum.length < 2) return false;
  if (letters.some(({ key }) => sum.every(({ powers }) => exponentIn(powers, key).n !== 0n))) return true;
  if (letters.length < atoms.length || letters.length > 4) return false;
  if (letters.length === 1) return splits(toPolynomial(sum, letters[0]?.key ?? ''));
  // A product stays one along every line. An irreducible polynomial stays so along nearly all (Hilbert).
  return LINES.every((line) => splits(alongLine(sum, line)));
}

function alongLine(sum: Sum, line: number[]): Polynomial | undefined {
  const keys = atomsOf(sum).map(({ key }) => key);
  const restricted = sum.map((term) => ({
    ...term,
    powers: term.powers.map((one) => {
      const [slope = 1, offset = 0] = line.slice(2 * keys.indexOf(one.key));
      return { ...one, atom: add(multiply(fromFloat(slope), variable('t')), fromFloat(offset)) };
    }),
  }));
  const expanded = expand(sumToTree(restricted));
  return expanded && toPolynomial(expanded.above, 't');
}

function splits(polynomial: Polynomial | undefined): boolean {
  const roots = polynomial && polynomial.length > 2 ? realRoots(polynomial) : undefined;
  if (!polynomial || !roots) return false;
  return roots.rest.length < polynomial.length || (polynomial.length > 4 && hasQuadraticFactor(primitive(polynomial)));
}

/** Kronecker's method: a factor ax² + bx + c has a, c and a + b + c among the divisors of three known integers. */
function hasQuadraticFactor(integers: Polynomial): boolean {
  const signedDivisors = (value: Fraction): bigint[] => divisorsOf(value.n).flatMap((divisor) => [divisor, -divisor]);
  const leading = divisorsOf(integers.at(-1)?.n ?? 1n);
  const [atZero, atOne] = [signedDivisors(valueAt(integers, 0)), signedDivisors(valueAt(integers, 1))];
  if (leading.length * atZero.length * atOne.length > MAX_QUADRATICS_TRIED) return false;
  const divides = (...coefficients: bigint[]): boolean =>
    longDivision(
      integers,
      coefficients.map((one) => new Fraction(one)),
    ).remainder.length === 0;
  return leading.some((a) => atZero.some((c) => atOne.some((total) => divides(c, total - a - c, a))));
}
