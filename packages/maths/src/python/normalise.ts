import { evaluateFloat } from '../evaluate/float.ts';
import { joinConditions } from '../solve/real-sets.ts';
import { add, call, compare, ONE, power, subtract, variable, ZERO } from '../tree/build.ts';
import type { Comparator, Comparison, Tree } from '../tree/tree.ts';
import { mapChildren, nodesOf, substitute } from '../tree/walk.ts';

const OPPOSITES: Record<Comparator, Comparator> = {
  '=': '≠',
  '≠': '=',
  '≈': '≠',
  '<': '≥',
  '≥': '<',
  '>': '≤',
  '≤': '>',
};
const RANDOM_FUNCTIONS = ['random', 'randint', 'uniform', 'choice'];

export function isTest(tree: Tree): boolean {
  return tree.type === 'compare' || tree.type === 'and' || tree.type === 'or';
}

/** Gives one spelling to what Python lets you write in several ways. */
export function normalise(tree: Tree): Tree {
  const node = mapChildren(tree, normalise);
  // Names get a mark, so that none is taken for the integer n, or for a property that every object has.
  if (node.type === 'variable')
    return node.name === 'pi' ? { type: 'constant', name: 'pi' } : variable(`$${node.name}`);
  if (node.type === 'and' || node.type === 'or') return mapChildren(node, asTest);
  if (node.type === 'compare') return normaliseComparison(node);
  return node.type === 'call' ? (normaliseCall(node.name, node.items) ?? node) : node;
}

/** Numbers each random draw, since two dice are not twice one die. */
export function separateDraws(tree: Tree, counts = new Map<string, number>()): Tree {
  const node = mapChildren(tree, (child) => separateDraws(child, counts));
  if (node.type !== 'call' || !RANDOM_FUNCTIONS.includes(node.name)) return node;
  const count = (counts.get(node.name) ?? 0) + 1;
  counts.set(node.name, count);
  return { ...node, name: `${node.name} ${count}` };
}

function normaliseCall(name: string, items: Tree[]): Tree | undefined {
  const [first, second, third] = items;
  if (!first) return undefined;
  switch (name) {
    case 'not':
      return opposite(asTest(first));
    case 'log':
      return call('ln', ...items);
    // Python has no `ln`.
    case 'ln':
      return call('$ln', ...items);
    case 'log10':
      return call('log', ...items);
    case 'fabs':
      return call('abs', ...items);
    case 'pow':
      return second && !third ? power(first, second) : undefined;
    case 'range':
      return second ? call(name, first, second, third ?? ONE, ...items.slice(3)) : call(name, ZERO, first, ONE);
    case '[]': {
      const countsFromEnd = first.type === 'variable' && second && !third && evaluateFloat(second) < 0;
      return countsFromEnd ? call(name, first, add(call('len', first), second)) : undefined;
    }
    case 'for': {
      if (first.type !== 'variable' || !second) return undefined;
      const depth = items.flatMap(nodesOf).filter((node) => node.type === 'call' && node.name === 'for').length;
      const renaming = { [first.name]: variable(`item ${depth}`) };
      return call(name, second, ...items.slice(2).map((item) => substitute(item, renaming)));
    }
    default:
      return undefined;
  }
}

function normaliseComparison(node: Comparison): Tree {
  const [left, right, extra] = node.items;
  const [comparator] = node.comparators;
  if (!left || !right || extra || (comparator !== '=' && comparator !== '≠')) return node;
  if (right.type === 'variable' && (right.name === '$True' || right.name === '$False')) {
    return (right.name === '$True') === (comparator === '=') ? asTest(left) : opposite(asTest(left));
  }
  // A remainder by 2 that is not 0 is 1.
  const isParity = left.type === 'call' && left.name === '%' && evaluateFloat(left.items[1] ?? ZERO) === 2;
  const isBit = [0, 1].includes(evaluateFloat(right));
  return isParity && isBit && comparator === '≠' ? compare(left, '=', subtract(ONE, right)) : node;
}

export function asTest(tree: Tree): Tree {
  return isTest(tree) ? tree : normaliseComparison(compare(tree, '≠', ZERO));
}

function opposite(test: Tree): Tree {
  if (test.type === 'and' || test.type === 'or') {
    return { type: test.type === 'and' ? 'or' : 'and', left: opposite(test.left), right: opposite(test.right) };
  }
  if (test.type !== 'compare') return test;
  const parts = test.comparators.map((comparator, i) =>
    compare(test.items[i] ?? ZERO, OPPOSITES[comparator], test.items[i + 1] ?? ZERO),
  );
  return joinConditions('or', parts.map(normaliseComparison));
}
