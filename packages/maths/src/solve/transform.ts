import Fraction from 'fraction.js';
import { expand } from '../algebra/expand.ts';
import {
  commonDivisor,
  contentOf,
  isTractable,
  longDivision,
  type Polynomial,
  toPolynomial,
} from '../algebra/polynomial.ts';
import { atomsOf, exponentIn, groupBy, type Power, powersToTree, type Sum, sumToTree } from '../algebra/sums.ts';
import { signOfConstant } from '../compare/constants.ts';
import { evaluateExact } from '../evaluate/exact.ts';
import { add, call, fromRational, literal, multiply, negate, ONE, power, subtract, TWO, ZERO } from '../tree/build.ts';
import { argumentOf, exponentOfE } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';
import { mentions } from '../tree/walk.ts';
import type { Goal } from './isolate.ts';
import { bySubstitution, type Monomial } from './substitution.ts';

const MAX_TERMS = 25;

export const equalToZero = (...sides: Tree[]): Goal[] => sides.map((side) => ({ side, target: ZERO }));

/** Replaces `expression = 0` by simpler equations that keep all its isolated solutions. Undefined when no method fits. */
export function transform(expression: Tree, unknown: string): Goal[] | undefined {
  const sum = expand(expression)?.above;
  if (!sum || sum.length > MAX_TERMS) return undefined;

  const monomials: Monomial[] = [];
  for (const { powers, cofactor } of groupBy(sum, ({ atom }) => mentions(atom, unknown))) {
    const coefficient = sumToTree(cofactor);
    const sign = signOfConstant(coefficient);
    if (sign === undefined) return undefined;
    if (sign !== 0) monomials.push({ powers, coefficient });
  }

  // The methods divide by atoms freely, so the zeros of the atoms are set aside first.
  const setAside = equalToZero(...atomsOf(monomials).map(({ atom }) => atom));
  if (monomials.length < 2 || keepsOneSign(monomials)) return setAside;
  const simpler =
    bySubstitution(monomials) ??
    byCases(monomials) ??
    bySquaring(monomials) ??
    byExponentiating(monomials) ??
    byCommonFactor(sum, atomsOf(monomials));
  return simpler && [...setAside, ...simpler];
}

function toTree(monomials: Monomial[], change: (one: Power) => Power): Tree {
  return monomials.reduce<Tree>(
    (total, { coefficient, powers }) => add(total, multiply(coefficient, powersToTree(powers.map(change)))),
    ZERO,
  );
}

/** Such as eˣ + x² + 1. */
function keepsOneSign(monomials: Monomial[]): boolean {
  const isNeverNegative = ({ atom, exponent }: Power): boolean => exponent.n % 2n === 0n || !!exponentOfE(atom);
  return (
    monomials.every(({ powers }) => powers.every(isNeverNegative)) &&
    new Set(monomials.map(({ coefficient }) => signOfConstant(coefficient))).size === 1
  );
}

/** The longest such atom, which cannot be inside another. */
function findCall(monomials: Monomial[], name: string): { key: string; argument: Tree } | undefined {
  for (const { key, atom } of atomsOf(monomials).sort((a, b) => b.key.length - a.key.length)) {
    const argument = argumentOf(atom, name);
    if (argument) return { key, argument };
  }
  return undefined;
}

/** |u| is u or −u. */
function byCases(monomials: Monomial[]): Goal[] | undefined {
  const found = findCall(monomials, 'abs');
  if (!found) return undefined;
  const taking = (atom: Tree): Tree => toTree(monomials, (one) => (one.key === found.key ? { ...one, atom } : one));
  return equalToZero(taking(found.argument), taking(negate(found.argument)));
}

/** a + b√u = 0 gives a² = b²u. When that always holds, the solutions begin and end where a is zero. */
function bySquaring(monomials: Monomial[]): Goal[] | undefined {
  const found = findCall(monomials, 'sqrt');
  if (!found) return undefined;
  const { key, argument } = found;
  if (monomials.some(({ powers }) => exponentIn(powers, key).d !== 1n)) return undefined;
  const part = (parity: bigint): Tree =>
    toTree(
      monomials.filter(({ powers }) => exponentIn(powers, key).n % 2n === parity),
      (one) => (one.key === key ? { key, atom: argument, exponent: one.exponent.div(2).floor() } : one),
    );
  const [a, b] = [part(0n), part(1n)];
  if (a === ZERO || b === ZERO) return equalToZero(a, b);
  return equalToZero(subtract(power(a, TWO), multiply(power(b, TWO), argument)), a);
}

/** ln u + 2 ln v + k = 0 gives uv² = e⁻ᵏ. */
function byExponentiating(monomials: Monomial[]): Goal[] | undefined {
  const logarithms: { argument: Tree; weight: Fraction }[] = [];
  for (const { powers, coefficient } of monomials.filter((one) => one.powers.length > 0)) {
    const argument = argumentOf(powersToTree(powers), 'ln');
    const weight = evaluateExact(coefficient);
    if (!argument || !weight) return undefined;
    logarithms.push({ argument, weight });
  }
  const unit = contentOf(logarithms.map(({ weight }) => weight));
  const side = logarithms.reduce<Tree>(
    (product, { argument, weight }) => multiply(product, power(argument, fromRational(weight.div(unit)))),
    ONE,
  );
  const constant = monomials.find(({ powers }) => powers.length === 0)?.coefficient;
  const scale = fromRational(new Fraction(-1).div(unit));
  return [{ side, target: constant ? call('exp', multiply(scale, constant)) : ONE }];
}

/** Finds the x − 1 of xeˣ − eˣ − 2x + 2. */
function byCommonFactor(sum: Sum, atoms: Power[]): Goal[] | undefined {
  for (const { key, atom } of atoms) {
    const groups = groupBy(sum, (one) => one.key !== key);
    const polynomials = groups.map(({ cofactor }) => toPolynomial(cofactor, key));
    if (groups.length < 2 || !polynomials.every((one): one is Polynomial => !!one && isTractable(one))) continue;
    const common = polynomials.reduce(commonDivisor);
    if (common.length < 2) continue;

    const inAtom = (polynomial: Polynomial): Tree =>
      polynomial.reduce<Tree>(
        (total, value, k) => add(total, multiply(fromRational(value), power(atom, literal(`${k}`)))),
        ZERO,
      );
    const rest = groups.map(({ powers }, index) => ({
      powers,
      coefficient: inAtom(longDivision(polynomials[index] ?? [], common).quotient),
    }));
    return equalToZero(
      inAtom(common),
      toTree(rest, (one) => one),
    );
  }
  return undefined;
}
