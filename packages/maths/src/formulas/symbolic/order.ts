import Fraction from 'fraction.js';
import { NeedsNumber, UndefinedValue } from '../errors.ts';
import { approximate, type Expression, isApproximate, lettersOf, toNumber, toRational, ZERO } from './expression.ts';

const RELATIVE_ERROR = 1e-12;

export function numberOf(expression: Expression): number {
  const value = toNumber(expression);
  if (!Number.isNaN(value)) return value;
  const [letter] = lettersOf(expression);
  if (letter) throw new NeedsNumber(`Il faut un nombre ici, or « ${letter} » n’a pas de valeur.`);
  throw new UndefinedValue('Ce calcul n’a pas de valeur.');
}

/** Exact between rationals. Other numbers are equal when only rounding errors part them, as ln 6 and ln 2 + ln 3. */
export function compare(left: Expression, right: Expression): number {
  const [a, b] = [toRational(left), toRational(right)];
  if (a && b && !isApproximate(left) && !isApproximate(right)) return a.compare(b);
  const [x, y] = [numberOf(left), numberOf(right)];
  const scale = Math.max(...[...left, ...right].map((term) => Math.abs(toNumber([term]))));
  return x === y || Math.abs(x - y) < scale * RELATIVE_ERROR ? 0 : Math.sign(x - y);
}

export function signOf(expression: Expression): number {
  return compare(expression, ZERO);
}

/** The number itself if it is rational, else a rational near enough to be rounded in its place. */
export function nearestRational(expression: Expression): Fraction {
  return toRational(expression) ?? approximate(numberOf(expression))[0]?.coefficient ?? new Fraction(0);
}
