import type { Arithmetic, Comparator } from '../tree/tree.ts';
import { FormulaError, UndefinedValue } from './errors.ts';
import { add, divide, multiply, negate, subtract } from './symbolic/arithmetic.ts';
import { raise } from './symbolic/elementary.ts';
import { compare, signOf } from './symbolic/order.ts';
import { asExpression, asInteger, collection, integer, isSame, maths, type Value, zip } from './values.ts';

const OPERATIONS = { add, subtract, multiply, divide, power: raise };
const LARGEST_FACTORIAL = 100;

/** Points and lists are worked on item by item. */
export function operate(type: Arithmetic['type'], left: Value, right: Value): Value {
  const shaped = 'items' in left ? left : right;
  if (!('items' in shaped)) return maths(OPERATIONS[type](asExpression(left), asExpression(right)));
  const itemsOf = (value: Value): Value[] => ('items' in value ? value.items : shaped.items.map(() => value));
  return collection(
    shaped.kind,
    zip(itemsOf(left), itemsOf(right)).map(([a, b]) => operate(type, a, b)),
  );
}

export function opposite(value: Value): Value {
  return 'items' in value ? collection(value.kind, value.items.map(opposite)) : maths(negate(asExpression(value)));
}

export function holds(left: Value, comparator: Comparator, right: Value): boolean {
  if (comparator === '≈') throw new FormulaError('≈ ne fait pas une condition : comparer deux arrondis.');
  if (comparator === '=' || comparator === '≠') return isSame(left, right) === (comparator === '=');
  const order = compare(asExpression(left), asExpression(right));
  return { '<': order < 0, '≤': order <= 0, '>': order > 0, '≥': order >= 0 }[comparator];
}

export function factorial(value: Value): Value {
  if (signOf(asExpression(value)) < 0) throw new UndefinedValue('Factorielle d’un nombre négatif.');
  const factors = Array.from({ length: asInteger(value, 0, LARGEST_FACTORIAL) }, (_, index) => BigInt(index + 1));
  return integer(factors.reduce((product, factor) => product * factor, 1n));
}
