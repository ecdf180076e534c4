import Fraction from 'fraction.js';
import { isManageable } from '../evaluate/rational.ts';
import { toText } from '../print/to-text.ts';
import { add, fromRational, multiply, ONE, power, ZERO } from '../tree/build.ts';
import type { Tree } from '../tree/tree.ts';

/** An atom is what algebra cannot open: a letter, `π`, `√(x+1)`, `exp(x)`. Its key is its text. */
export interface Power {
  key: string;
  atom: Tree;
  exponent: Fraction;
}

/** The powers are sorted by key, and no exponent is zero. */
export interface Term {
  coefficient: Fraction;
  powers: Power[];
}

/** Like terms are collected, and none is zero. */
export type Sum = Term[];

const MAX_PRODUCTS = 400;
const UNIT = new Fraction(1);
const NOTHING = new Fraction(0);

/** Unwinds an expansion that is too large, or divides by zero. */
export class CannotExpand extends Error {}

export function constantSum(coefficient: Fraction): Sum {
  return coefficient.n === 0n ? [] : [{ coefficient, powers: [] }];
}

export const SUM_ONE = constantSum(UNIT);

export function atomSum(atom: Tree, exponent = UNIT): Sum {
  return exponent.n === 0n ? SUM_ONE : [{ coefficient: UNIT, powers: [{ key: toText(atom), atom, exponent }] }];
}

export function keyOf(powers: Power[]): string {
  return powers.map(({ key, exponent }) => `${key}@${exponent.toFraction()}`).join('&');
}

export function exponentIn(powers: Power[], key: string): Fraction {
  return powers.find((one) => one.key === key)?.exponent ?? NOTHING;
}

/** One power for each distinct atom. */
export function atomsOf(terms: { powers: Power[] }[]): Power[] {
  return [...new Map(terms.flatMap(({ powers }) => powers).map((one) => [one.key, one])).values()];
}

export function collect(terms: Term[]): Sum {
  if (terms.length < 2) return terms;
  const byKey = new Map<string, Term>();
  for (const term of terms) {
    const key = keyOf(term.powers);
    const like = byKey.get(key);
    byKey.set(key, like ? { ...term, coefficient: like.coefficient.add(term.coefficient) } : term);
  }
  return [...byKey]
    .sort(([a], [b]) => (a < b ? 1 : -1))
    .map(([, term]) => term)
    .filter(({ coefficient }) => coefficient.n !== 0n);
}

export function scaleSum(sum: Sum, factor: Fraction | number): Sum {
  return sum.map((term) => ({ ...term, coefficient: term.coefficient.mul(factor) }));
}

export function raisePowers(powers: Power[], exponent: Fraction | number): Power[] {
  return powers.map((one) => ({ ...one, exponent: one.exponent.mul(exponent) }));
}

export function multiplyPowers(a: Power[], b: Power[]): Power[] {
  if (a.length === 0 || b.length === 0) return a.length ? a : b;
  return atomsOf([{ powers: a }, { powers: b }])
    .map((one) => ({ ...one, exponent: exponentIn(a, one.key).add(exponentIn(b, one.key)) }))
    .filter(({ exponent }) => exponent.n !== 0n)
    .sort((first, second) => (first.key < second.key ? -1 : 1));
}

export function multiplySums(a: Sum, b: Sum): Sum {
  if (a === SUM_ONE || b === SUM_ONE) return a === SUM_ONE ? b : a;
  if (a.length * b.length > MAX_PRODUCTS) throw new CannotExpand();
  const products = a.flatMap((left) =>
    b.map((right) => ({
      coefficient: left.coefficient.mul(right.coefficient),
      powers: multiplyPowers(left.powers, right.powers),
    })),
  );
  if (!products.every(({ coefficient }) => isManageable(coefficient))) throw new CannotExpand();
  return collect(products);
}

export function powersToTree(powers: Power[]): Tree {
  const factors = powers.map(({ atom, exponent }) => (exponent.equals(1) ? atom : power(atom, fromRational(exponent))));
  return factors.length ? factors.reduce((left, right) => multiply(left, right)) : ONE;
}

export function sumToTree(sum: Sum): Tree {
  const terms = sum.map(({ coefficient, powers }) => {
    if (powers.length === 0) return fromRational(coefficient);
    return coefficient.equals(1) ? powersToTree(powers) : multiply(fromRational(coefficient), powersToTree(powers));
  });
  return terms.length ? terms.reduce((left, right) => add(left, right)) : ZERO;
}

/** Gathers the terms that share their powers of the chosen atoms. What multiplies those powers is the `cofactor`. */
export function groupBy(sum: Sum, isChosen: (one: Power) => boolean): { powers: Power[]; cofactor: Sum }[] {
  const groups = new Map<string, { powers: Power[]; cofactor: Sum }>();
  for (const term of sum) {
    const powers = term.powers.filter(isChosen);
    const group = groups.get(keyOf(powers)) ?? { powers, cofactor: [] };
    group.cofactor.push({ ...term, powers: term.powers.filter((one) => !powers.includes(one)) });
    groups.set(keyOf(powers), group);
  }
  return [...groups.values()];
}
