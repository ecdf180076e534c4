import Fraction from 'fraction.js';
import { evaluateFloat } from '../../evaluate/float.ts';
import { call, variable } from '../../tree/build.ts';
import type { Tree } from '../../tree/tree.ts';
import { FormulaError, UndefinedValue } from '../errors.ts';

/** A sum of unlike terms, in the order that the author wrote them. Zero is the empty sum. */
export type Expression = readonly Term[];

/** coefficient × √radicand × factors. */
export interface Term {
  coefficient: Fraction;
  radicand: bigint;
  factors: readonly Factor[];
  writing: number;
}

/** How a coefficient is written. A result takes the highest of its operands. */
export const Writing = { fraction: 0, decimal: 1, approximate: 2 };

export interface Factor {
  atom: Atom;
  /** A non-zero integer. */
  power: number;
}

export type Shape =
  /** With a `tree`, it stands for a writing that must be left as it is. */
  | { kind: 'letter'; name: string; tree?: Tree }
  | { kind: 'constant'; name: 'pi' | 'infinity' }
  | { kind: 'sum'; inside: Expression }
  | { kind: 'call'; name: string; inside: Expression }
  /** With no base, a power of e. */
  | { kind: 'exponential'; base?: Expression; inside: Expression };

/** Equal keys mean equal atoms. `value` is NaN when there are letters. */
export type Atom = Shape & { key: string; value: number; letters: readonly string[] };

const MAX_TERMS = 40;
const MAX_KEY_LENGTH = 600;
/** Room for 100!, yet small enough that reducing a fraction stays quick on a phone. */
export const MAX_BITS = 640;
const TOO_LARGE = 1n << BigInt(MAX_BITS);

export const ZERO: Expression = [];
export const UNIT: Term = { coefficient: new Fraction(1), radicand: 1n, factors: [], writing: Writing.fraction };
export const ONE: Expression = [UNIT];
export const PI = fromShape({ kind: 'constant', name: 'pi' });

export function rational(value: Fraction | bigint | number, writing = Writing.fraction): Expression {
  return gather([{ ...UNIT, coefficient: typeof value === 'object' ? value : new Fraction(value), writing }]);
}

/** Spares the reduction of a fraction that is too large to be kept anyway. */
export function quotient(numerator: bigint, denominator: bigint, writing: number): Expression {
  if (denominator >= TOO_LARGE) return approximate(ratio(numerator, denominator));
  return rational(new Fraction(numerator, denominator), writing);
}

/** Thirteen digits leave out the last bits, on which engines may disagree. */
export function approximate(value: number): Expression {
  if (Number.isNaN(value)) throw new UndefinedValue('Ce calcul n’a pas de valeur.');
  if (!Number.isFinite(value)) throw new FormulaError('Ce nombre est trop grand.');
  if (value === 0) return ZERO;
  const [digits = '', exponent] = value.toExponential(12).replace('.', '').split('e');
  const coefficient = new Fraction(10).pow(Number(exponent) - 12).mul(BigInt(digits));
  return [{ ...UNIT, coefficient, writing: Writing.approximate }];
}

export function fromShape(shape: Shape): Expression {
  const atom = atomOf(shape);
  if (atom.letters.length === 0) {
    if (Number.isNaN(atom.value)) throw new UndefinedValue('Ce calcul sort de l’ensemble de définition.');
    if (partsOf(shape).some(isApproximate)) return approximate(atom.value);
  }
  return gather([{ ...UNIT, factors: [{ atom, power: 1 }] }]);
}

export function atomOf(shape: Shape): Atom {
  const parts = partsOf(shape);
  return {
    ...shape,
    key: `${'name' in shape ? shape.name : shape.kind}(${parts.map(keyOf).join(';')})`,
    value: valueOf(shape),
    letters: shape.kind === 'letter' ? [shape.name] : lettersOf(parts.flat()),
  };
}

function partsOf(shape: Shape): Expression[] {
  if (shape.kind === 'exponential' && shape.base) return [shape.base, shape.inside];
  return 'inside' in shape ? [shape.inside] : [];
}

function valueOf(shape: Shape): number {
  switch (shape.kind) {
    case 'letter':
      return NaN;
    case 'constant':
      return evaluateFloat({ type: 'constant', name: shape.name });
    case 'sum':
      return toNumber(shape.inside);
    case 'call':
      return evaluateFloat(call(shape.name, variable('x')), { x: toNumber(shape.inside) });
    case 'exponential':
      return shape.base ? toNumber(shape.base) ** toNumber(shape.inside) : Math.exp(toNumber(shape.inside));
  }
}

/** Adds up like terms. Every result passes through here, which is what bounds its size. */
export function gather(terms: readonly Term[]): Expression {
  const byKey = new Map<string, Term>();
  let keyLength = 0;
  for (const term of terms) {
    const key = likenessOf(term);
    const like = byKey.get(key);
    if (!like) keyLength += key.length;
    const coefficient = like ? like.coefficient.add(term.coefficient) : term.coefficient;
    byKey.set(key, { ...(like ?? term), coefficient, writing: Math.max(term.writing, like?.writing ?? 0) });
  }
  const sum = [...byKey.values()].filter((term) => term.coefficient.n !== 0n);
  const isUnwieldy =
    sum.length > MAX_TERMS ||
    keyLength > MAX_KEY_LENGTH ||
    sum.some(({ coefficient: { n, d }, radicand }) => n >= TOO_LARGE || d >= TOO_LARGE || radicand >= TOO_LARGE);
  if ((isUnwieldy || isApproximate(sum)) && isNumeric(sum)) return approximate(toNumber(sum));
  if (isUnwieldy) throw new FormulaError('Cette expression est trop longue.');
  return sum;
}

function likenessOf({ radicand, factors }: Term): string {
  const keys = factors.map(({ atom, power }) => `${atom.key}^${power}`);
  return `√${radicand}${keys.sort().join('')}`;
}

export function keyOf(expression: Expression): string {
  const keys = expression.map((term) => term.coefficient.toFraction() + likenessOf(term));
  return keys.sort().join('+');
}

export function lettersOf(expression: Expression): string[] {
  return [...new Set(expression.flatMap((term) => term.factors.flatMap(({ atom }) => atom.letters)))];
}

export function isNumeric(expression: Expression): boolean {
  return expression.every((term) => term.factors.every(({ atom }) => atom.letters.length === 0));
}

export function writingOf(expression: Expression): number {
  return expression.reduce((highest, term) => Math.max(highest, term.writing), Writing.fraction);
}

export function isApproximate(expression: Expression): boolean {
  return writingOf(expression) === Writing.approximate;
}

export function hasDenominator(term: Term): boolean {
  return term.factors.some(({ power }) => power < 0);
}

export function toRational([term, other]: Expression): Fraction | undefined {
  if (!term) return new Fraction(0);
  return !other && term.radicand === 1n && term.factors.length === 0 ? term.coefficient : undefined;
}

/** The factor that is the whole expression, if there is one. */
export function loneFactor([term, other]: Expression): Factor | undefined {
  if (!term || other || term.factors.length !== 1) return undefined;
  return term.radicand === 1n && term.coefficient.equals(1) ? term.factors[0] : undefined;
}

export function toNumber(expression: Expression): number {
  let sum = 0;
  for (const { coefficient, radicand, factors } of expression) {
    const size = Number(coefficient.s) * ratio(coefficient.n, coefficient.d) * Math.sqrt(Number(radicand));
    sum += factors.reduce((product, { atom, power }) => product * atom.value ** power, size);
  }
  return sum;
}

/** Either integer may be past the largest float while their ratio is not. */
function ratio(numerator: bigint, denominator: bigint): number {
  const larger = numerator > denominator ? numerator : denominator;
  const excess = larger < TOO_LARGE ? 0n : BigInt(Math.max(0, larger.toString(16).length * 4 - 1000));
  return Number(numerator >> excess) / Number(denominator >> excess);
}
