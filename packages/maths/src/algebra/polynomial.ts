import Fraction from 'fraction.js';
import type { Sum } from './sums.ts';

/** In one variable, constant term first, with no zero at the end. */
export type Polynomial = Fraction[];

export const MAX_DEGREE = 24;
const NOTHING = new Fraction(0);

function trimmed(coefficients: Fraction[]): Polynomial {
  let length = coefficients.length;
  while (coefficients[length - 1]?.n === 0n) length--;
  return coefficients.slice(0, length);
}

/** Undefined unless the sum holds only natural powers of the one atom. */
export function toPolynomial(sum: Sum, key: string): Polynomial | undefined {
  const coefficients = Array.from({ length: MAX_DEGREE + 1 }, () => NOTHING);
  for (const { coefficient, powers } of sum) {
    const degree = powers[0]?.exponent.valueOf() ?? 0;
    if (powers.some((one) => one.key !== key) || !(degree in coefficients)) return undefined;
    coefficients[degree] = coefficient;
  }
  return trimmed(coefficients);
}

export function valueAt(polynomial: Polynomial, x: Fraction | number): Fraction {
  return polynomial.reduceRight((total, coefficient) => total.mul(x).add(coefficient), NOTHING);
}

export function derivativeOf(polynomial: Polynomial): Polynomial {
  return polynomial.slice(1).map((coefficient, index) => coefficient.mul(index + 1));
}

export function longDivision(
  dividend: Polynomial,
  divisor: Polynomial,
): { quotient: Polynomial; remainder: Polynomial } {
  const quotient: Polynomial = [];
  let rest = dividend;
  for (let shift = dividend.length - divisor.length; shift >= 0; shift--) {
    const factor = (rest.at(-1) ?? NOTHING).div(divisor.at(-1) ?? 1);
    quotient.unshift(factor);
    rest = rest.slice(0, -1).map((coefficient, degree) => coefficient.sub(factor.mul(divisor[degree - shift] ?? 0)));
  }
  return { quotient, remainder: trimmed(rest) };
}

/** The largest positive rational that divides them all. */
export function contentOf(coefficients: Fraction[]): Fraction {
  return coefficients.reduce((content, coefficient) => content.gcd(coefficient), NOTHING);
}

/** The positive multiple whose coefficients are coprime integers. */
export function primitive(polynomial: Polynomial): Polynomial {
  const content = contentOf(polynomial);
  return polynomial.map((coefficient) => coefficient.div(content));
}

export function commonDivisor(a: Polynomial, b: Polynomial): Polynomial {
  return b.length === 0 ? a : commonDivisor(b, primitive(longDivision(a, b).remainder));
}

/** Whether Euclid's algorithm, whose numbers grow with the degree, stays quick. */
export function isTractable(polynomial: Polynomial): boolean {
  const digits = Math.max(...polynomial.map(({ n, d }) => String(n * d).length));
  return digits * polynomial.length <= 250;
}
