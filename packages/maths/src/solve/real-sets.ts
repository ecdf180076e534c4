import { compareConstants } from '../compare/constants.ts';
import { readMaths } from '../read/read-maths.ts';
import { compare, ONE, variable, ZERO } from '../tree/build.ts';
import { infinitySign, isExpression, splitOn } from '../tree/shapes.ts';
import type { Comparison, Interval, Tree } from '../tree/tree.ts';
import { isConstant, someNode, substitute, ungroup } from '../tree/walk.ts';
import { requirementsOf } from './conditions.ts';

const ALWAYS = compare(ZERO, '=', ZERO);
const NEVER = compare(ZERO, '=', ONE);

/** Whether the tree is a set of reals with no letter in it: intervals, finite sets, ℝ, and operations on them. */
export function isRealSet(tree: Tree): boolean {
  const isBound = (bound: Tree): boolean => isExpression(bound) || infinitySign(bound) !== 0;
  return (
    isConstant(tree) &&
    splitOn(tree, 'union', 'intersection', 'without').every(
      (part) =>
        part.type === 'reals' ||
        (part.type === 'set' && part.items.every(isExpression)) ||
        (part.type === 'interval' && isBound(part.left) && isBound(part.right)),
    )
  );
}

export function hasReversedBounds(tree: Tree): boolean {
  return someNode(tree, (node) => {
    if (node.type !== 'interval') return false;
    const [from, to] = [infinitySign(node.left), infinitySign(node.right)];
    return from || to ? from > 0 || to < 0 : compareConstants(node.left, node.right) === 1;
  });
}

/** Undefined when the text is not a set of reals. */
export function readRealSet(text: string): Tree | undefined {
  const reading = readMaths(text, { sets: true });
  return reading.ok && isRealSet(reading.tree) && !hasReversedBounds(reading.tree) ? reading.tree : undefined;
}

/** The condition for a letter to be in a set of reals or, with `inside` false, outside it. */
export function membership(set: Tree, letter: string, inside = true): Tree {
  const x = variable(letter);
  const node = ungroup(set);
  const anyOf = (parts: Tree[]): Tree => joinConditions(inside ? 'or' : 'and', parts);
  const allOf = (parts: Tree[]): Tree => joinConditions(inside ? 'and' : 'or', parts);
  switch (node.type) {
    case 'union':
      return anyOf([membership(node.left, letter, inside), membership(node.right, letter, inside)]);
    case 'intersection':
      return allOf([membership(node.left, letter, inside), membership(node.right, letter, inside)]);
    case 'without':
      return allOf([membership(node.left, letter, inside), membership(node.right, letter, !inside)]);
    case 'set':
      return anyOf(node.items.map((item) => compare(x, inside ? '=' : '≠', item)));
    case 'interval':
      return allOf(boundsOf(node, x, inside));
    case 'reals':
      return allOf([
        ...(node.sign ? [node.sign === '+' ? order(ZERO, x, true, inside) : order(x, ZERO, true, inside)] : []),
        ...(node.starred ? [compare(x, inside ? '≠' : '=', ZERO)] : []),
      ]);
    default:
      return anyOf([]);
  }
}

export function joinConditions(type: 'and' | 'or', parts: Tree[]): Tree {
  if (parts.length === 0) return type === 'and' ? ALWAYS : NEVER;
  return parts.reduce((left, right) => ({ type, left, right }));
}

function boundsOf({ left, right, leftClosed, rightClosed }: Interval, x: Tree, inside: boolean): Tree[] {
  return [
    ...(infinitySign(left) ? [] : [order(left, x, leftClosed, inside)]),
    ...(infinitySign(right) ? [] : [order(x, right, rightClosed, inside)]),
  ];
}

function order(low: Tree, high: Tree, closed: boolean, inside: boolean): Tree {
  return inside ? compare(low, closed ? '≤' : '<', high) : compare(low, closed ? '>' : '≥', high);
}

/** Rewrites each `x ∈ …` of a line as comparisons. */
export function spellOutMembership(tree: Tree): Tree {
  const node = ungroup(tree);
  if (node.type === 'and' || node.type === 'or') {
    return { ...node, left: spellOutMembership(node.left), right: spellOutMembership(node.right) };
  }
  if (node.type === 'compare') return withoutInfiniteEnds(node);
  const isMembership = node.type === 'member' && isRealSet(node.right);
  if (isMembership && isConstant(node.left)) return substitute(membership(node.right, 'x'), { x: node.left });
  return isMembership && node.left.type === 'variable' ? membership(node.right, node.left.name) : node;
}

/** `−∞ < x < 3` is `x < 3`. */
function withoutInfiniteEnds(chain: Comparison): Comparison {
  const { items, comparators } = chain;
  const [low, , high] = items;
  if (!low || !high || items.length > 3) return chain;
  if (infinitySign(low) < 0 && comparators[0] === '<')
    return { ...chain, items: items.slice(1), comparators: comparators.slice(1) };
  return infinitySign(high) > 0 && comparators[1] === '<'
    ? { ...chain, items: items.slice(0, 2), comparators: comparators.slice(0, 1) }
    : chain;
}

/** Whether each comparison sets a lone letter against numbers, as in `x = 1 ou 2 < x ≤ 3`. */
export function isSolved(condition: Tree): boolean {
  return splitOn(condition, 'and', 'or').every((part) => {
    if (part.type !== 'compare') return part.type === 'member';
    const unknowns = part.items.filter((item) => !isConstant(item));
    return unknowns.length === 1 && unknowns.every((item) => ungroup(item).type === 'variable');
  });
}

/** The condition for a tree to be defined. */
export function domainOf(tree: Tree): Tree {
  return joinConditions(
    'and',
    requirementsOf(tree).map(({ expression, comparator }) => compare(expression, comparator, ZERO)),
  );
}
