import Fraction from 'fraction.js';
import type { Arithmetic, Tree } from '../tree/tree.ts';
import { isManageable, rationalOfDigits, rationalPower } from './rational.ts';

export type ExactScope = Readonly<Record<string, Fraction>>;

const HALF = new Fraction(1, 2);
const LARGEST_FACTORIAL = 500n;

/** The value as a rational. Undefined when a step is irrational, undefined or too large. */
export function evaluateExact(tree: Tree, scope: ExactScope = {}): Fraction | undefined {
  switch (tree.type) {
    case 'number':
      return rationalOfDigits(tree.digits);
    case 'variable':
      return scope[tree.name];
    case 'group':
    case 'plus':
      return evaluateExact(tree.operand, scope);
    case 'negate':
      return evaluateExact(tree.operand, scope)?.neg();
    case 'percent':
      return evaluateExact(tree.operand, scope)?.div(100);
    case 'factorial': {
      const operand = evaluateExact(tree.operand, scope);
      return operand && factorial(operand);
    }
    case 'add':
    case 'subtract':
    case 'multiply':
    case 'divide':
    case 'power': {
      const left = evaluateExact(tree.left, scope);
      const right = left && evaluateExact(tree.right, scope);
      const result = left && right && operate(tree.type, left, right);
      return result && isManageable(result) ? result : undefined;
    }
    case 'call': {
      const [item, extra] = tree.items;
      if (!item || extra || (tree.name !== 'abs' && tree.name !== 'sqrt')) return undefined;
      const argument = evaluateExact(item, scope);
      return argument && (tree.name === 'abs' ? argument.abs() : rationalPower(argument, HALF));
    }
    default:
      return undefined;
  }
}

function operate(type: Arithmetic['type'], left: Fraction, right: Fraction): Fraction | undefined {
  switch (type) {
    case 'add':
      return left.add(right);
    case 'subtract':
      return left.sub(right);
    case 'multiply':
      return left.mul(right);
    case 'divide':
      return right.n === 0n ? undefined : left.div(right);
    case 'power':
      return rationalPower(left, right);
  }
}

function factorial({ s, n, d }: Fraction): Fraction | undefined {
  if (s < 0n || d !== 1n || n > LARGEST_FACTORIAL) return undefined;
  let product = 1n;
  for (let k = 2n; k <= n; k++) product *= k;
  return new Fraction(product);
}
