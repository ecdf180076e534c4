import Fraction from 'fraction.js';
import { FormulaError } from '../errors.ts';
import { add, divide, expand, integerPower, multiply, negate, subtract } from './arithmetic.ts';
import { squareRoot } from './elementary.ts';
import {
  type Expression,
  fromShape,
  lettersOf,
  rational,
  type Term,
  toRational,
  writingOf,
  ZERO,
} from './expression.ts';
import { signOf } from './order.ts';

const MAX_DEGREE = 20;
const MAX_CANDIDATE_ROOTS = 2000;
export const LARGEST_FACTORED = 100_000_000;

/** From the constant up. Undefined when the expression is not a polynomial in that letter. */
export function coefficientsOf(expression: Expression, letter: string): Expression[] | undefined {
  const byDegree: Term[][] = [];
  for (const term of expand(expression)) {
    const unknown = term.factors.find(({ atom }) => atom.kind === 'letter' && atom.name === letter);
    const coefficient = { ...term, factors: term.factors.filter((factor) => factor !== unknown) };
    const degree = unknown?.power ?? 0;
    if (degree < 0 || degree > MAX_DEGREE || lettersOf([coefficient]).includes(letter)) return undefined;
    byDegree[degree] = [...(byDegree[degree] ?? []), coefficient];
  }
  return Array.from(byDegree, (terms) => terms ?? ZERO);
}

export function polynomial(coefficients: Expression[], letter: string): Expression {
  const unknown = fromShape({ kind: 'letter', name: letter });
  return add(
    ...coefficients.map((coefficient, degree) => multiply(coefficient, integerPower(unknown, degree))).reverse(),
  );
}

/** A repeated root may come several times. */
export function realRoots(coefficients: Expression[]): Expression[] {
  const [c = ZERO, b, a, cubic] = coefficients;
  if (cubic) {
    const split = splitRationalRoot(coefficients);
    if (!split) throw new FormulaError('Les racines de ce polynôme ne se trouvent pas par factorisation.');
    return [rational(split.root, writingOf(coefficients.flat())), ...realRoots(split.quotient)];
  }
  if (!b) return [];
  if (!a) return [divide(negate(c), b)];
  const discriminant = subtract(multiply(b, b), multiply(rational(4), multiply(a, c)));
  if (signOf(discriminant) < 0) return [];
  const root = squareRoot(discriminant);
  return [negate(root), root].map((offset) => divide(add(negate(b), offset), multiply(rational(2), a)));
}

/** One rational root r, and the coefficients of the quotient by x - r. */
export function splitRationalRoot(coefficients: Expression[]): { root: Fraction; quotient: Expression[] } | undefined {
  const values = coefficients.flatMap((coefficient) => toRational(coefficient) ?? []);
  if (values.length < coefficients.length) return undefined;
  const root = candidateRoots(values).find((x) => values.reduceRight((sum, value) => sum.mul(x).add(value)).n === 0n);
  if (!root) return undefined;
  const quotient: Expression[] = [];
  for (const coefficient of coefficients.slice(1).reverse()) {
    quotient.unshift(add(coefficient, multiply(quotient[0] ?? ZERO, rational(root))));
  }
  return { root, quotient };
}

function candidateRoots(values: Fraction[]): Fraction[] {
  const content = values.reduce((gcd, value) => gcd.gcd(value));
  const [constant = 0, ...others] = values.map((value) => Number(value.div(content).n));
  const leading = others.at(-1) ?? 1;
  if (constant === 0) return [new Fraction(0)];
  if (Math.max(constant, leading) > LARGEST_FACTORED) return [];
  const [tops, bottoms] = [divisorsOf(constant), divisorsOf(leading)];
  if (tops.length * bottoms.length > MAX_CANDIDATE_ROOTS) return [];
  return bottoms.flatMap((q) => tops.flatMap((p) => [new Fraction(p, q), new Fraction(-p, q)]));
}

/** The positive ones, in increasing order. */
export function divisorsOf(n: number): number[] {
  const small: number[] = [];
  for (let k = 1; k * k <= n; k++) if (n % k === 0) small.push(k);
  return [...new Set([...small, ...small.map((k) => n / k).reverse()])];
}
