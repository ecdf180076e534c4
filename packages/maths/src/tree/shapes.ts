import { ONE } from './build.ts';
import type { Tree } from './tree.ts';
import { childrenOf, ungroup } from './walk.ts';

export interface SignedTerm {
  tree: Tree;
  negative: boolean;
}

export interface Factors {
  above: Tree[];
  below: Tree[];
  minusSigns: number;
}

const EXPRESSION_TYPES = new Set<Tree['type']>([
  'number',
  'constant',
  'variable',
  'group',
  'negate',
  'plus',
  'percent',
  'factorial',
  'derivative',
  'add',
  'subtract',
  'multiply',
  'divide',
  'power',
  'call',
]);

/** Whether it stands for a real number, as opposed to a set, a tuple, a relation or an infinity. */
export function isExpression(tree: Tree): boolean {
  if (tree.type === 'constant') return tree.name !== 'infinity';
  if (tree.type === 'call' && tree.items.length !== 1) return false;
  return EXPRESSION_TYPES.has(tree.type) && childrenOf(tree).every(isExpression);
}

/** Written as a natural number: `3`, not `3,0`. */
export function isInteger(tree: Tree): boolean {
  return tree.type === 'number' && !tree.digits.includes('.');
}

export function isSum(tree: Tree): boolean {
  return tree.type === 'add' || tree.type === 'subtract';
}

/** Whether a product has a fraction among its factors, outside any brackets. */
export function holdsBar(tree: Tree): boolean {
  return tree.type === 'divide' || (tree.type === 'multiply' && childrenOf(tree).some(holdsBar));
}

/** Takes off the leading signs and the outer brackets. */
export function unsigned(tree: Tree, negative = false): SignedTerm {
  if (tree.type === 'negate') return unsigned(tree.operand, !negative);
  return tree.type === 'plus' || tree.type === 'group' ? unsigned(tree.operand, negative) : { tree, negative };
}

/** 1 for +∞, −1 for −∞ and 0 for anything else. */
export function infinitySign(tree: Tree): number {
  const { tree: size, negative } = unsigned(tree);
  if (size.type !== 'constant' || size.name !== 'infinity') return 0;
  return negative ? -1 : 1;
}

/** The terms of a sum. One in brackets of its own stays whole. */
export function termsOf(tree: Tree): SignedTerm[] {
  const collect = (node: Tree): SignedTerm[] =>
    node.type === 'add' || node.type === 'subtract'
      ? [...collect(node.left), unsigned(node.right, node.type === 'subtract')]
      : [unsigned(node)];
  return collect(ungroup(tree));
}

/** The factors above and below the bar, through any brackets and signs. */
export function factorsOf(tree: Tree): Factors {
  const factors: Factors = { above: [], below: [], minusSigns: 0 };
  const visit = (node: Tree, isAbove: boolean): void => {
    if (node.type === 'negate') factors.minusSigns++;
    if (node.type === 'negate' || node.type === 'plus' || node.type === 'group') {
      visit(node.operand, isAbove);
    } else if (node.type === 'multiply' || node.type === 'divide') {
      visit(node.left, isAbove);
      visit(node.right, node.type === 'multiply' ? isAbove : !isAbove);
    } else {
      (isAbove ? factors.above : factors.below).push(node);
    }
  };
  visit(tree, true);
  return factors;
}

/** The `u` of `name(u)`. */
export function argumentOf(tree: Tree, name: string): Tree | undefined {
  const node = ungroup(tree);
  return node.type === 'call' && node.name === name && node.items[0] ? ungroup(node.items[0]) : undefined;
}

export function isEuler(tree: Tree): boolean {
  return tree.type === 'constant' && tree.name === 'e';
}

/** The `u` of `e^u`, `exp(u)` or a lone `e`. */
export function exponentOfE(tree: Tree): Tree | undefined {
  const node = ungroup(tree);
  if (isEuler(node)) return ONE;
  return node.type === 'power' && isEuler(ungroup(node.left)) ? node.right : argumentOf(node, 'exp');
}

/** The pieces that the given types join, such as the members of `a ou b ou c`. */
export function splitOn(tree: Tree, ...types: Tree['type'][]): Tree[] {
  const node = ungroup(tree);
  return types.includes(node.type) ? childrenOf(node).flatMap((child) => splitOn(child, ...types)) : [node];
}

/** The two sides of `a = b`. */
export function sidesOfEquation(tree: Tree): [Tree, Tree] | undefined {
  if (tree.type !== 'compare' || tree.comparators.join() !== '=') return undefined;
  const [left, right] = tree.items;
  return left && right && [ungroup(left), ungroup(right)];
}
