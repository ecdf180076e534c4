import Fraction from 'fraction.js';
import { divide, multiply, negate, subtract } from './arithmetic.ts';
import { squareRoot } from './elementary.ts';
import { approximate, type Expression, fromShape, PI, rational, toRational } from './expression.ts';
import { nearestRational, numberOf } from './order.ts';

/** 4cos² of the remarkable angles of the first quarter, counted in twelfths of π. */
const FOUR_SQUARED_COSINES = new Map([
  [0, 4],
  [2, 3],
  [3, 2],
  [4, 1],
  [6, 0],
]);

export function circular(name: 'sin' | 'cos' | 'tan', angle: Expression): Expression {
  const inTwelfths = toRational(divide(angle, PI))?.mul(12);
  const twelfths = inTwelfths?.d === 1n ? inTwelfths.mod(24).valueOf() : NaN;
  const cos = exactCosine(twelfths);
  const sin = exactCosine(6 - twelfths);
  if (!cos || !sin) return fromShape({ kind: 'call', name, inside: angle });
  return name === 'tan' ? divide(sin, cos) : { sin, cos }[name];
}

function exactCosine(twelfths: number): Expression | undefined {
  const turned = Math.abs(twelfths) % 24;
  const upper = Math.min(turned, 24 - turned);
  const square = FOUR_SQUARED_COSINES.get(Math.min(upper, 12 - upper));
  if (square === undefined) return undefined;
  const size = squareRoot(rational(new Fraction(square, 4)));
  return upper > 6 ? negate(size) : size;
}

export function inverseCircular(name: 'asin' | 'acos' | 'atan', value: Expression): Expression {
  const angle = Math[name](numberOf(value));
  const twelfths = Math.round((angle * 12) / Math.PI);
  const isRemarkable = Math.abs(angle - (twelfths * Math.PI) / 12) < 1e-13;
  return isRemarkable ? multiply(rational(new Fraction(twelfths, 12)), PI) : approximate(angle);
}

/** The measure of the same angle in ]-π ; π]. */
export function principalAngle(angle: Expression): Expression {
  const turns = nearestRational(divide(angle, PI)).sub(1).div(2).ceil();
  return subtract(angle, multiply(rational(turns.mul(2)), PI));
}
