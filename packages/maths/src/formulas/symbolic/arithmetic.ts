import Fraction from 'fraction.js';
import { FormulaError, UndefinedValue } from '../errors.ts';
import {
  approximate,
  atomOf,
  type Expression,
  type Factor,
  fromShape,
  gather,
  hasDenominator,
  isNumeric,
  keyOf,
  loneFactor,
  MAX_BITS,
  ONE,
  rational,
  type Term,
  toNumber,
  toRational,
  UNIT,
  ZERO,
} from './expression.ts';

const MAX_EXPONENT = 1_000_000;

export function add(...operands: Expression[]): Expression {
  return gather(operands.flat().flatMap(withoutBrackets));
}

/** In a sum, `-(x + 1)` loses its brackets, while `2(x + 1)` keeps them. */
function withoutBrackets(term: Term): Expression {
  const opposite = term.factors.length === 1 ? loneFactor(negate([term])) : undefined;
  return opposite?.atom.kind === 'sum' && opposite.power === 1 ? negate(opposite.atom.inside) : [term];
}

export function negate(expression: Expression): Expression {
  return unwrapped(expression.map((term) => ({ ...term, coefficient: term.coefficient.neg() })));
}

function unwrapped(expression: Expression): Expression {
  const factor = loneFactor(expression);
  return factor?.atom.kind === 'sum' && factor.power === 1 ? factor.atom.inside : expression;
}

export function subtract(left: Expression, right: Expression): Expression {
  return add(left, negate(right));
}

/** Numbers are worked out. A product with letters keeps the form that its author chose. */
export function multiply(left: Expression, right: Expression): Expression {
  if (left.length === 0 || right.length === 0) return ZERO;
  const isPlainNumber = (operand: Expression): boolean => isNumeric(operand) && !operand.every(hasDenominator);
  if (isPlainNumber(left) && isPlainNumber(right)) return distribute(left, right);
  return multiplyTerms(asTerm(left), asTerm(right));
}

function distribute(left: Expression, right: Expression): Expression {
  return gather(left.flatMap((a) => right.flatMap((b) => multiplyTerms(a, b))));
}

function asTerm(expression: Expression): Term {
  const [term, other] = expression;
  if (term && !other) return term;
  return { ...UNIT, factors: [{ atom: atomOf({ kind: 'sum', inside: expression }), power: 1 }] };
}

function multiplyTerms(left: Term, right: Term): Expression {
  const square = left.radicand > 1n && right.radicand > 1n ? new Fraction(left.radicand).gcd(right.radicand).n : 1n;
  const coefficient = left.coefficient.mul(right.coefficient);
  const { factors, released } = mergeFactors([...left.factors, ...right.factors]);
  const product: Term = {
    coefficient: square === 1n ? coefficient : coefficient.mul(square),
    radicand: (left.radicand / square) * (right.radicand / square),
    factors,
    writing: Math.max(left.writing, right.writing),
  };
  return released.reduce(multiply, unwrapped(gather([product])));
}

/** `released` holds what a merge turned into something else, as √x × √x becomes x. */
function mergeFactors(all: Factor[]): { factors: Factor[]; released: Expression[] } {
  const families = new Map<string, [Factor, ...Factor[]]>();
  for (const factor of all) {
    const { atom } = factor;
    const key = atom.kind === 'exponential' ? `^${atom.base ? keyOf(atom.base) : 'e'}` : atom.key;
    const family = families.get(key);
    if (family) family.push(factor);
    else families.set(key, [factor]);
  }

  const factors: Factor[] = [];
  const released: Expression[] = [];
  for (const family of families.values()) {
    const [{ atom }] = family;
    const power = family.reduce((total, factor) => total + factor.power, 0);
    if (atom.kind === 'exponential' && family.length > 1) {
      released.push(exponential(atom.base, add(...family.map(exponentOf))));
    } else if (atom.kind === 'call' && atom.name === 'sqrt' && Math.abs(power) > 1) {
      released.push(integerPower(atom.inside, Math.trunc(power / 2)));
      if (power % 2) factors.push({ atom, power: power % 2 });
    } else if (Math.abs(power) > MAX_EXPONENT) throw new FormulaError('Cet exposant est trop grand.');
    else if (power) factors.push({ atom, power });
  }
  return { factors, released };
}

export function exponentOf({ atom, power }: Factor): Expression {
  return distribute(rational(power), atom.kind === 'exponential' ? atom.inside : ONE);
}

/** With no base, a power of e. */
export function exponential(base: Expression | undefined, exponent: Expression): Expression {
  if (exponent.length === 0 || (base && toRational(base)?.equals(1))) return ONE;
  const whole = toRational(exponent);
  if (base && whole?.d === 1n) return integerPower(base, whole.valueOf());
  return fromShape({ kind: 'exponential', base, inside: exponent });
}

export function integerPower(base: Expression, exponent: number): Expression {
  const value = toRational(base);
  if (value && Math.abs(exponent) * Math.log2(Math.max(Number(value.n), Number(value.d))) > MAX_BITS) {
    return approximate(toNumber(base) ** exponent);
  }
  return exponent < 0 ? invert(repeat(base, -exponent, multiply)) : repeat(base, exponent, multiply);
}

function repeat(base: Expression, count: number, times: typeof multiply): Expression {
  if (count > MAX_EXPONENT) throw new FormulaError('Cet exposant est trop grand.');
  if (count < 2) return count ? base : ONE;
  const half = repeat(base, Math.floor(count / 2), times);
  const square = times(half, half);
  return count % 2 ? times(square, base) : square;
}

export function divide(left: Expression, right: Expression): Expression {
  return multiply(left, invert(right));
}

function invert(expression: Expression): Expression {
  const [first, second, third] = expression;
  if (!first) throw new UndefinedValue('Division par zéro.');
  if (second && !third && first.factors.length + second.factors.length === 0) {
    const conjugate = subtract([first], [second]);
    return divide(conjugate, distribute(expression, conjugate));
  }
  const term = asTerm(expression);
  const factors = term.factors.map(({ atom, power }) => ({ atom, power: -power }));
  return unwrapped(gather([{ ...term, coefficient: term.coefficient.mul(term.radicand).inverse(), factors }]));
}

/** Multiplies out every bracket but denominators, and orders by decreasing degree. */
export function expand(expression: Expression): Expression {
  const terms = gather(expression.flatMap(expandTerm));
  // Hermes has not always sorted stably, so ties are broken by position.
  return [...terms].sort((a, b) => degreeOf(b) - degreeOf(a) || terms.indexOf(a) - terms.indexOf(b));
}

function expandTerm(term: Term): Expression {
  const bracket = term.factors.find(({ atom, power }) => atom.kind === 'sum' && power > 0);
  if (bracket?.atom.kind !== 'sum') return [term];
  const rest = expandTerm({ ...term, factors: term.factors.filter((factor) => factor !== bracket) });
  return distribute(repeat(expand(bracket.atom.inside), bracket.power, distribute), rest);
}

/** A function of a letter counts for a little, so that it comes before a constant. */
function degreeOf({ factors }: Term): number {
  const weigh = ({ atom }: Factor): number => (atom.kind === 'letter' ? 1 : Math.sign(atom.letters.length) / 8);
  return factors.reduce((degree, factor) => degree + weigh(factor) * factor.power, 0);
}
