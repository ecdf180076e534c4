import { areEqual, type Equality } from '../compare/are-equal.ts';
import { haveSameLogic } from '../compare/same-logic.ts';
import { compareSolutions } from '../compare/same-solutions.ts';
import { FUNCTIONS } from '../read/vocabulary.ts';
import { EULER, variable } from '../tree/build.ts';
import type { Tree } from '../tree/tree.ts';
import { childrenOf, mapChildren, someNode, substitute } from '../tree/walk.ts';
import { asTest, isTest, normalise, separateDraws } from './normalise.ts';

/**
 * Whether two pieces of Python always have the same value. A call or an indexing that maths does not know is an
 * unknown of its own: `L[i+1]` and `L[1+i]` are the same one, and `L[i]` is another.
 */
export function comparePython(expected: Tree, given: Tree): Equality {
  // `e` is an ordinary name, often a precision, unless there is an `exp` to set it against.
  const usesExp = [expected, given].some((tree) =>
    someNode(tree, (node) => node.type === 'call' && node.name === 'exp'),
  );
  const prepare = (tree: Tree): Tree => substitute(separateDraws(normalise(tree)), usesExp ? { $e: EULER } : {});
  return compareValues(prepare(expected), prepare(given));
}

function isOpaque(tree: Tree): boolean {
  return (
    tree.type === 'tuple' ||
    (tree.type === 'call' && (FUNCTIONS.get(tree.name) !== tree.name || tree.items.length !== 1))
  );
}

function compareValues(a: Tree, b: Tree): Equality {
  if (isOpaque(a) && isOpaque(b)) return compareOpaque(a, b);

  const unknowns: Tree[] = [];
  const asMaths = (tree: Tree): Tree => {
    if (!isOpaque(tree) && !isTest(tree)) return mapChildren(tree, asMaths);
    const index = unknowns.findIndex(
      (known) => isTest(known) === isTest(tree) && compareValues(known, tree) === 'equal',
    );
    return variable(`unknown ${index < 0 ? unknowns.push(tree) - 1 : index}`);
  };
  const asCondition = (test: Tree): Tree => mapChildren(test, test.type === 'compare' ? asMaths : asCondition);

  if (!isTest(a) && !isTest(b)) return areEqual(asMaths(a), asMaths(b));
  const [first, second] = [asCondition(asTest(a)), asCondition(asTest(b))];
  return haveSameLogic(first, second) ? 'equal' : compareSolutions(first, second).equality;
}

function compareOpaque(a: Tree, b: Tree): Equality {
  const nameOf = (tree: Tree): string => (tree.type === 'call' ? tree.name : '');
  const [ours, theirs] = [childrenOf(a), childrenOf(b)];
  if (nameOf(a) !== nameOf(b) || ours.length !== theirs.length) return 'different';
  const outcomes = ours.map((item, index) => compareValues(item, theirs[index] ?? item));
  return outcomes.includes('different') ? 'different' : (outcomes.find((outcome) => outcome !== 'equal') ?? 'equal');
}
