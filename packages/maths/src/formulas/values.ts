import type Fraction from 'fraction.js';
import { areEqual } from '../compare/are-equal.ts';
import { toText } from '../print/to-text.ts';
import { variable } from '../tree/build.ts';
import type { Tree } from '../tree/tree.ts';
import { FormulaError } from './errors.ts';
import {
  type Expression,
  fromShape,
  isApproximate,
  isNumeric,
  keyOf,
  rational,
  toRational,
} from './symbolic/expression.ts';
import { compare, numberOf } from './symbolic/order.ts';
import { toTree } from './symbolic/to-tree.ts';

export type Value =
  /** `decimals` is how many places a rounded number shows, until it is used in a calculation. */
  | { kind: 'maths'; expression: Expression; decimals?: number }
  | { kind: 'boolean'; holds: boolean }
  | { kind: 'text'; text: string }
  | Collection
  /** Laid out for printing, and no longer worked out. */
  | { kind: 'written'; tree: Tree; relation?: '=' | '≈' };

export interface Collection {
  kind: 'tuple' | 'list' | 'set' | 'column';
  items: Value[];
  separator?: string;
}

export const MAX_ITEMS = 500;

export const maths = (expression: Expression): Value => ({ kind: 'maths', expression });
export const integer = (value: number | bigint): Value => maths(rational(value));
export const truth = (holds: boolean): Value => ({ kind: 'boolean', holds });
export const letter = (name: string): Value => maths(fromShape({ kind: 'letter', name }));

export function list(items: Value[]): Value {
  return collection('list', items);
}

export function collection(kind: Collection['kind'], items: Value[]): Value {
  const value = { kind, items };
  if (countOf(value) > MAX_ITEMS + 1) throw new FormulaError(`Une liste a ${MAX_ITEMS} valeurs au plus.`);
  return value;
}

function countOf(value: Value): number {
  return 'items' in value ? value.items.reduce((count, item) => count + countOf(item), 1) : 1;
}

const KIND_NAMES: Record<Value['kind'], string> = {
  maths: 'un nombre ou une expression',
  boolean: 'une condition',
  text: 'un texte',
  tuple: 'un point',
  list: 'une liste',
  set: 'un ensemble',
  column: 'un vecteur',
  written: 'une écriture faite par brut, par ou environ',
};

export function mismatch(wanted: Value['kind'], found: Value): FormulaError {
  return new FormulaError(`Il faut ${KIND_NAMES[wanted]} ici, pas ${KIND_NAMES[found.kind]}.`);
}

/** A text or a writing acts as a letter. A text's name keeps its quotes. */
export function asExpression(value: Value): Expression {
  if (value.kind === 'text') return asExpression({ kind: 'written', tree: variable(`"${value.text}"`) });
  if (value.kind === 'written' && !value.relation)
    return fromShape({ kind: 'letter', name: toText(value.tree), tree: value.tree });
  if (value.kind !== 'maths') throw mismatch('maths', value);
  return value.expression;
}

export function asRational(value: Value): Fraction {
  const expression = asExpression(value);
  const exact = !isApproximate(expression) && toRational(expression);
  if (!exact) throw new FormulaError(`Il faut un entier ou une fraction ici, pas ${numberOf(expression)}.`);
  return exact;
}

export function asInteger(value: Value, least: number, most: number): number {
  const exact = asRational(value);
  if (exact.d === 1n && exact.gte(least) && exact.lte(most)) return exact.valueOf();
  throw new FormulaError(`Il faut un entier de ${least} à ${most} ici, pas ${exact.toFraction()}.`);
}

export function asBoolean(value: Value): boolean {
  if (value.kind !== 'boolean') throw mismatch('boolean', value);
  return value.holds;
}

export function asItems(value: Value): Value[] {
  if (!('items' in value)) throw mismatch('list', value);
  return value.items;
}

export function asTree(value: Value): Tree {
  if (value.kind === 'written') return value.tree;
  if ('items' in value) return { type: value.kind === 'column' ? 'tuple' : value.kind, items: value.items.map(asTree) };
  return toTree(asExpression(value), value.kind === 'maths' ? value.decimals : 0);
}

export function zip<Item>(left: Item[], right: Item[]): [Item, Item][] {
  if (left.length !== right.length) {
    throw new FormulaError(`Il faut autant de valeurs de chaque côté, pas ${left.length} et ${right.length}.`);
  }
  return left.map((item, index) => [item, right[index] ?? item]);
}

export function isSame(left: Value, right: Value): boolean {
  if ('items' in left) {
    const others = asItems(right);
    return left.items.length === others.length && zip(left.items, others).every(([a, b]) => isSame(a, b));
  }
  if (left.kind === 'boolean') return left.holds === asBoolean(right);
  if (left.kind === 'text' || right.kind === 'text')
    return 'text' in left && 'text' in right && left.text === right.text;
  const [a, b] = [asExpression(left), asExpression(right)];
  if (isNumeric(a) && isNumeric(b)) return compare(a, b) === 0;
  return keyOf(a) === keyOf(b) || areEqual(toTree(a), toTree(b)) === 'equal';
}

export function sorted(items: Value[]): Value[] {
  return [...items].sort((a, b) => compare(asExpression(a), asExpression(b)));
}

export function withoutRepeats(items: Value[]): Value[] {
  return items.filter((item, index) => !items.slice(0, index).some((earlier) => isSame(earlier, item)));
}
