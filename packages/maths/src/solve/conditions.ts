import { signOfConstant } from '../compare/constants.ts';
import { approximate, isClearOfZero } from '../evaluate/approximate.ts';
import { evaluateFloat } from '../evaluate/float.ts';
import { call, subtract, ZERO } from '../tree/build.ts';
import { isEuler, isExpression, splitOn } from '../tree/shapes.ts';
import type { Comparator, Tree } from '../tree/tree.ts';
import { isConstant, nodesOf, substitute, ungroup, variablesOf } from '../tree/walk.ts';
import type { Place } from './point.ts';

/** `expression` compared with zero. */
export interface SignTest {
  expression: Tree;
  comparator: Comparator;
}

/** Undefined means that it could not be settled. */
export type Truth = boolean | undefined;

export const SIGNS_ALLOWED: Record<Comparator, number[]> = {
  '=': [0],
  '≈': [0],
  '≠': [-1, 1],
  '<': [-1],
  '≤': [-1, 0],
  '>': [1],
  '≥': [0, 1],
};

/** A condition is made of comparisons between expressions, joined by « et » and « ou ». */
export function isCondition(tree: Tree): boolean {
  return splitOn(tree, 'and', 'or').every((part) => part.type === 'compare' && part.items.every(isExpression));
}

export function signTestsOf(condition: Tree): SignTest[] {
  return splitOn(condition, 'and', 'or').flatMap((part) => {
    if (part.type !== 'compare') return [];
    return part.comparators.flatMap((comparator, index) => {
      const [left, right] = part.items.slice(index);
      return left && right ? [{ expression: subtract(left, right), comparator }] : [];
    });
  });
}

const requirements = new WeakMap<Tree, SignTest[]>();

/** What must hold for the tree to be defined, innermost first. Kept, because it is asked for at every point. */
export function requirementsOf(tree: Tree): SignTest[] {
  const tests =
    requirements.get(tree) ??
    nodesOf(tree)
      .reverse()
      .flatMap((node) => requirementOf(node) ?? []);
  requirements.set(tree, tests);
  return tests;
}

function requirementOf(node: Tree): SignTest | undefined {
  if (node.type === 'divide') return { expression: node.right, comparator: '≠' };
  // A factorial of anything but a natural number is never defined.
  if (node.type === 'factorial' && isConstant(node) && Number.isNaN(approximate(node).value))
    return { expression: ZERO, comparator: '≠' };
  if (node.type === 'power') {
    const expression = node.left;
    if (isEuler(expression)) return undefined;
    if (!isConstant(node.right))
      return variablesOf(node.right).join() === 'n' ? undefined : { expression, comparator: '>' };
    const exponent = evaluateFloat(node.right);
    if (Number.isInteger(exponent)) return exponent < 0 ? { expression, comparator: '≠' } : undefined;
    return { expression, comparator: exponent > 0 ? '≥' : '>' };
  }
  if (node.type !== 'call' || !node.items[0]) return undefined;
  const expression = node.items[0];
  if (node.name === 'sqrt') return { expression, comparator: '≥' };
  if (node.name === 'ln' || node.name === 'log') return { expression, comparator: '>' };
  return node.name === 'tan' ? { expression: call('cos', expression), comparator: '≠' } : undefined;
}

export function isDefined(tree: Tree, place: Place = {}): Truth {
  let truth: Truth = true;
  for (const test of requirementsOf(tree)) {
    truth = all([truth, passes(test, place)]);
    if (truth === false) break;
  }
  return truth;
}

/** A comparison is false where one of its sides is undefined. */
export function holds(condition: Tree, place: Place): Truth {
  const node = ungroup(condition);
  if (node.type === 'and') return all([holds(node.left, place), holds(node.right, place)]);
  if (node.type === 'or') return not(all([not(holds(node.left, place)), not(holds(node.right, place))]));
  return isDefined(node, place) && all(signTestsOf(node).map((test) => passes(test, place)));
}

export function all(truths: Truth[]): Truth {
  if (truths.includes(false)) return false;
  return truths.includes(undefined) ? undefined : true;
}

function not(truth: Truth): Truth {
  return truth === undefined ? undefined : !truth;
}

function passes({ expression, comparator }: SignTest, place: Place): Truth {
  const sign = signAt(expression, place);
  return sign === undefined ? undefined : SIGNS_ALLOWED[comparator].includes(sign);
}

export function signAt(expression: Tree, place: Place): number | undefined {
  const estimate = approximate(expression, place);
  if (isClearOfZero(estimate)) return Math.sign(estimate.value);
  if (estimate.error === 0) return 0;
  const values: Record<string, Tree> = {};
  for (const [name, { tree }] of Object.entries(place)) if (tree) values[name] = tree;
  const constant = substitute(expression, values);
  if (isConstant(constant)) return signOfConstant(constant);
  return estimate.error < 1e-5 ? 0 : undefined;
}
