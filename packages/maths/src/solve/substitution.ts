import Fraction from 'fraction.js';
import { contentOf, MAX_DEGREE, primitive } from '../algebra/polynomial.ts';
import { realRoots } from '../algebra/real-roots.ts';
import { exponentIn, keyOf, multiplyPowers, type Power, powersToTree, raisePowers } from '../algebra/sums.ts';
import { signOfConstant } from '../compare/constants.ts';
import { evaluateExact } from '../evaluate/exact.ts';
import {
  add,
  call,
  divide,
  fromRational,
  literal,
  multiply,
  negate,
  power,
  subtract,
  TWO,
  ZERO,
} from '../tree/build.ts';
import { exponentOfE } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';
import { type Goal, goals } from './isolate.ts';

/** A term of an equation: powers that hold the unknown, times a constant that is not zero. */
export interface Monomial {
  powers: Power[];
  coefficient: Tree;
}

/** Solves an equation that is a polynomial in one quantity: x, x², eˣ, ln x, √x, 2ˣ/3ˣ. */
export function bySubstitution(monomials: Monomial[]): Goal[] | undefined {
  const divisor = raisePowers(monomials[0]?.powers ?? [], -1);
  const ratios = monomials.map(({ powers }) => multiplyPowers(powers, divisor));
  const pivot = ratios[1]?.[0];
  if (!pivot) return undefined;

  const exponents = ratios.map((ratio) => exponentIn(ratio, pivot.key));
  const step = contentOf(exponents);
  const quantity = raisePowers(ratios[1] ?? [], step.div(pivot.exponent));
  const degrees = exponents.map((exponent) => exponent.div(step).valueOf());
  const lowest = Math.min(...degrees);
  const length = Math.max(...degrees) - lowest + 1;
  if (!(length <= MAX_DEGREE + 1)) return undefined;
  if (ratios.some((ratio, i) => i > 0 && keyOf(ratio) !== keyOf(raisePowers(quantity, degrees[i] ?? 0))))
    return undefined;

  const logarithm = logarithmOf(quantity);
  if (quantity.length > 1 && !logarithm) return undefined;
  const coefficients = Array.from({ length }, (_, k) => monomials[degrees.indexOf(lowest + k)]?.coefficient ?? ZERO);
  const solved = solvePolynomial(powersToTree(quantity), coefficients);
  return logarithm ? solved?.map((goal) => ({ ...goal, side: logarithm, target: call('ln', goal.target) })) : solved;
}

/** Undefined unless every atom is an exponential. */
function logarithmOf(powers: Power[]): Tree | undefined {
  let total: Tree = ZERO;
  for (const { atom, exponent } of powers) {
    const argument = exponentOfE(atom);
    if (!argument) return undefined;
    total = add(total, multiply(fromRational(exponent), argument));
  }
  return total;
}

export function discriminantOf(a: Tree, b: Tree, c: Tree): Tree {
  return subtract(power(b, TWO), multiply(multiply(literal('4'), a), c));
}

function solvePolynomial(side: Tree, coefficients: Tree[]): Goal[] | undefined {
  const [c = ZERO, b, a] = coefficients;
  if (coefficients.length > 3) return solveHigherDegree(side, coefficients);
  if (!b) return [];
  if (!a) return goals(side, divide(negate(c), b));

  const discriminant = discriminantOf(a, b, c);
  const sign = signOfConstant(discriminant);
  if (sign === undefined) return undefined;
  if (sign < 0) return [];
  const numerators =
    sign === 0 ? [negate(b)] : [subtract, add].map((join) => join(negate(b), call('sqrt', discriminant)));
  return goals(side, ...numerators.map((numerator) => divide(numerator, multiply(TWO, a))));
}

function solveHigherDegree(side: Tree, coefficients: Tree[]): Goal[] | undefined {
  const rationals = coefficients.map((coefficient) => evaluateExact(coefficient));
  const roots = rationals.every((one) => one instanceof Fraction) ? realRoots(rationals) : undefined;
  if (!roots) return undefined;
  const others =
    roots.rest.length > 3
      ? roots.irrational.map((near) => ({ side, target: fromRational(near), isApproximate: true }))
      : solvePolynomial(side, primitive(roots.rest).map(fromRational));
  return others && [...goals(side, ...roots.rational.map(fromRational)), ...others];
}
