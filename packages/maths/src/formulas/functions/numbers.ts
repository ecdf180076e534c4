import Fraction from 'fraction.js';
import { roundTo } from '../../evaluate/rational.ts';
import { FormulaError, UndefinedValue } from '../errors.ts';
import { divide, multiply, subtract } from '../symbolic/arithmetic.ts';
import { absolute, exp, ln, squareRoot } from '../symbolic/elementary.ts';
import { type Expression, isApproximate, rational, toRational, Writing } from '../symbolic/expression.ts';
import { nearestRational, signOf } from '../symbolic/order.ts';
import { divisorsOf, LARGEST_FACTORED } from '../symbolic/polynomials.ts';
import { decimalDigits } from '../symbolic/to-tree.ts';
import { circular, inverseCircular, principalAngle } from '../symbolic/trigonometry.ts';
import { asBoolean, asRational, integer, list, maths, sorted, truth, type Value } from '../values.ts';
import { type Arguments, type FormulaFunction, functionTable } from './arguments.ts';

const MAX_DECIMALS = 10;

export const unary = (apply: (x: Expression) => Expression): FormulaFunction => [
  1,
  1,
  (given) => maths(apply(given.expression(0))),
];

/** The functions that students write too. */
export const USUAL_FUNCTIONS = functionTable({
  sqrt: unary(squareRoot),
  abs: unary(absolute),
  exp: unary(exp),
  ln: unary(ln),
  sin: unary((x) => circular('sin', x)),
  cos: unary((x) => circular('cos', x)),
  tan: unary((x) => circular('tan', x)),
});

export const NUMBER_FUNCTIONS = functionTable({
  asin: unary((x) => inverseCircular('asin', x)),
  acos: unary((x) => inverseCircular('acos', x)),
  atan: unary((x) => inverseCircular('atan', x)),
  principale: unary(principalAngle),

  arrondi: [1, 2, (given) => rounded(given)],
  tronquer: [1, 2, (given) => rounded(given, truncate)],
  ent: unary(floor),
  plafond: unary((x) => rational(nearestRational(x).ceil())),

  min: [1, Infinity, (given) => extreme(given, 0)],
  max: [1, Infinity, (given) => extreme(given, -1)],
  pgcd: [1, Infinity, (given) => maths(rational(rationals(given).reduce((a, b) => a.gcd(b), new Fraction(0))))],
  ppcm: [1, Infinity, (given) => maths(rational(rationals(given).reduce((a, b) => a.lcm(b), new Fraction(1))))],
  mod: [2, 2, (given) => maths(modulo(given.expression(0), given.expression(1)))],
  signe: unary((x) => rational(signOf(x))),
  diviseurs: [1, 1, (given) => list(divisorsOf(given.integer(0, 1, LARGEST_FACTORED)).map(integer))],

  decimal: unary((x) => rewritten(x, Writing.decimal)),
  fraction: unary((x) => rewritten(x, Writing.fraction)),

  si: [3, 3, (given) => given.value(asBoolean(given.value(0)) ? 1 : 2)],
  non: [1, 1, (given) => truth(!asBoolean(given.value(0)))],
  est_entier: rationalTest((x) => x.d === 1n),
  est_decimal: rationalTest((x) => decimalDigits(x) !== undefined),
  est_rationnel: rationalTest(() => true),
});

export function rounded(given: Arguments, round = roundTo): Value {
  const decimals = given.has(1) ? given.integer(1, -MAX_DECIMALS, MAX_DECIMALS) : 0;
  const value = round(nearestRational(given.expression(0)), decimals);
  return decimals > 0
    ? { kind: 'maths', expression: rational(value, Writing.decimal), decimals }
    : maths(rational(value));
}

function truncate(value: Fraction, decimals: number): Fraction {
  const scale = new Fraction(10).pow(decimals);
  return value.abs().mul(scale).floor().div(scale).mul(value.s);
}

function floor(x: Expression): Expression {
  return rational(nearestRational(x).floor());
}

function modulo(a: Expression, b: Expression): Expression {
  if (isApproximate(a)) throw new FormulaError('Ce nombre est trop grand pour en prendre le reste.');
  return subtract(a, multiply(b, floor(divide(a, b))));
}

function rationals(given: Arguments): Fraction[] {
  return several(given).map(asRational);
}

/** `max(1,2)` would otherwise quietly be 1,2. */
function several(given: Arguments): Value[] {
  if (!given.has(1) && given.tree(0).type === 'number')
    throw new FormulaError('Les valeurs se séparent par un point-virgule.');
  return given.spread();
}

function extreme(given: Arguments, end: 0 | -1): Value {
  const value = sorted(several(given)).at(end);
  if (!value) throw new UndefinedValue('Cette liste est vide.');
  return value;
}

function rewritten(x: Expression, writing: number): Expression {
  return isApproximate(x) ? x : x.map((term) => ({ ...term, writing }));
}

function rationalTest(test: (x: Fraction) => boolean): FormulaFunction {
  const apply = (given: Arguments): Value => {
    const x = given.expression(0);
    const value = toRational(x);
    return truth(value !== undefined && !isApproximate(x) && test(value));
  };
  return [1, 1, apply];
}
