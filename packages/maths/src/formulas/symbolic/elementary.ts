import Fraction from 'fraction.js';
import { rationalPower } from '../../evaluate/rational.ts';
import { UndefinedValue } from '../errors.ts';
import { expand, exponential, exponentOf, multiply, negate } from './arithmetic.ts';
import {
  type Expression,
  fromShape,
  gather,
  isNumeric,
  loneFactor,
  ONE,
  rational,
  type Term,
  toRational,
  UNIT,
  Writing,
  writingOf,
  ZERO,
} from './expression.ts';
import { signOf } from './order.ts';

const HALF = new Fraction(1, 2);
const LARGEST_TRIAL_DIVISOR = 1000n;

export function squareRoot(inside: Expression): Expression {
  const value = toRational(inside);
  if (value?.lt(0)) throw new UndefinedValue('Racine carrée d’un nombre négatif.');
  const writing = writingOf(inside);
  const exact = value && rationalPower(value, HALF);
  if (exact) return rational(exact, writing);
  // √0,21 reads better than 0,1√21.
  if (!value || (writing !== Writing.fraction && value.d > 1n))
    return fromShape({ kind: 'call', name: 'sqrt', inside });

  let radicand = value.n * value.d;
  let outside = 1n;
  for (let k = 2n; k * k <= radicand && k <= LARGEST_TRIAL_DIVISOR; k++) {
    for (; radicand % (k * k) === 0n; radicand /= k * k) outside *= k;
  }
  return gather([{ coefficient: new Fraction(outside, value.d), radicand, factors: [], writing }]);
}

export function raise(base: Expression, exponent: Expression): Expression {
  const logarithm = exactLogarithm(base);
  if (logarithm) return exp(toRational(logarithm)?.equals(1) ? exponent : expand(multiply(logarithm, exponent)));
  const [value, power] = [toRational(base), toRational(exponent)];
  if (power?.equals(HALF)) return squareRoot(base);
  const exact = value && power && power.d > 1n && rationalPower(value, power);
  return exact ? rational(exact, writingOf(base)) : exponential(base, exponent);
}

export function exp(exponent: Expression): Expression {
  const kept: Term[] = [];
  let outside = ONE;
  for (const term of exponent) {
    const factor = loneFactor([{ ...term, coefficient: UNIT.coefficient }]);
    const isLogarithm = factor?.atom.kind === 'call' && factor.atom.name === 'ln' && factor.power === 1;
    if (isLogarithm && 'inside' in factor.atom && term.coefficient.d <= 2n) {
      const base = term.coefficient.d === 2n ? squareRoot(factor.atom.inside) : factor.atom.inside;
      outside = multiply(outside, exponential(base, rational(term.coefficient.s * term.coefficient.n)));
    } else kept.push(term);
  }
  return multiply(outside, exponential(undefined, kept));
}

export function ln(inside: Expression): Expression {
  if (toRational(inside)?.equals(1)) return ZERO;
  return exactLogarithm(inside) ?? fromShape({ kind: 'call', name: 'ln', inside });
}

/** Of a power of e, or of its root. */
function exactLogarithm(expression: Expression): Expression | undefined {
  const factor = loneFactor(expression);
  if (factor?.atom.kind === 'exponential' && !factor.atom.base) return exponentOf(factor);
  if (factor?.atom.kind !== 'call' || factor.atom.name !== 'sqrt') return undefined;
  const doubled = exactLogarithm(factor.atom.inside);
  return doubled && multiply(rational(HALF.mul(factor.power)), doubled);
}

export function absolute(inside: Expression): Expression {
  if (!isNumeric(inside)) return fromShape({ kind: 'call', name: 'abs', inside });
  return signOf(inside) < 0 ? negate(inside) : inside;
}
