import type Fraction from 'fraction.js';
import type { Comparator, Comparison, NumberNode, Tree } from './tree.ts';

export const literal = (digits: string): NumberNode => ({ type: 'number', digits, value: Number(digits) });
export const variable = (name: string): Tree => ({ type: 'variable', name });
export const negate = (operand: Tree): Tree => ({ type: 'negate', operand });
export const add = (left: Tree, right: Tree): Tree => ({ type: 'add', left, right });
export const subtract = (left: Tree, right: Tree): Tree => ({ type: 'subtract', left, right });
export const multiply = (left: Tree, right: Tree): Tree => ({ type: 'multiply', left, right, implicit: true });
export const divide = (left: Tree, right: Tree): Tree => ({ type: 'divide', left, right });
export const power = (left: Tree, right: Tree): Tree => ({ type: 'power', left, right });
export const call = (name: string, ...items: Tree[]): Tree => ({ type: 'call', name, items });

export function compare(left: Tree, comparator: Comparator, right: Tree): Comparison {
  return { type: 'compare', items: [left, right], comparators: [comparator] };
}

export const ZERO = literal('0');
export const ONE = literal('1');
export const TWO = literal('2');
export const EULER: Tree = { type: 'constant', name: 'e' };
export const INFINITY: Tree = { type: 'constant', name: 'infinity' };

/** An integer or an irreducible fraction, with its sign in front. */
export function fromRational(value: Fraction): Tree {
  const numerator = literal(String(value.n));
  const size = value.d === 1n ? numerator : divide(numerator, literal(String(value.d)));
  return value.s < 0n ? negate(size) : size;
}

/** The shortest decimal that stands for a finite double. */
export function fromFloat(value: number): Tree {
  const [mantissa = '', exponent] = String(Math.abs(value)).split('e');
  const size = exponent
    ? multiply(literal(mantissa), power(literal('10'), fromFloat(Number(exponent))))
    : literal(mantissa);
  return value < 0 ? negate(size) : size;
}
