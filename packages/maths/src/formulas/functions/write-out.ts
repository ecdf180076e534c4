import { add, call, divide, literal, ONE, power, subtract, TWO, ZERO } from '../../tree/build.ts';
import type { Arithmetic, Tree } from '../../tree/tree.ts';
import { childrenOf, isConstant, mapChildren, ungroup } from '../../tree/walk.ts';
import { lookUp } from '../context.ts';
import { asTree, collection, type Value, zip } from '../values.ts';
import type { Arguments } from './arguments.ts';
import { USUAL_FUNCTIONS } from './numbers.ts';

const times = (left: Tree, right: Tree): Tree => ({ type: 'multiply', left, right });
const sum = ([first = ZERO, ...others]: Tree[]): Tree => others.reduce(add, first);
const dot = (u: Tree[], v: Tree[]): Tree => sum(zip(u, v).map(([a, b]) => times(a, b)));

/** The calculation that a function stands for, from the items of its one or two lists. */
const SPELLED_OUT = new Map<string, (first: Tree[], second?: Tree[]) => Tree>([
  ['somme', (items, more = []) => sum([...items, ...more])],
  ['produit', ([first = ONE, ...others], more = []) => [...others, ...more].reduce(times, first)],
  ['scalaire', (u, v = []) => dot(u, v)],
  ['norme', (u) => call('sqrt', sum(u.map((coordinate) => power(coordinate, TWO))))],
  ['det', ([a = ZERO, b = ZERO], [c = ZERO, d = ZERO] = []) => subtract(times(a, d), times(b, c))],
  [
    'moyenne',
    (values, counts) =>
      counts ? divide(dot(counts, values), sum(counts)) : divide(sum(values), literal(String(values.length))),
  ],
]);

/** `brut`: the formula with its names replaced by their values, and nothing worked out. */
export function writeOut(given: Arguments): Value {
  const written = (tree: Tree): Value => ({ kind: 'written', tree });
  const tree = write(given.tree(0), given);
  return tree.type === 'tuple' || tree.type === 'list' ? collection(tree.type, tree.items.map(written)) : written(tree);
}

function write(tree: Tree, given: Arguments): Tree {
  const written =
    tree.type === 'call'
      ? writeCall(tree, given)
      : rebuild(
          tree,
          (child) => write(child, given),
          (name) => valueOf(name, given),
        );
  charge(written, given);
  return written;
}

/** Substitution shares subtrees, so nested calls could otherwise stand for a text of any length at no cost. */
function charge(tree: Tree, given: Arguments): void {
  given.context.spend(1);
  for (const child of childrenOf(tree)) charge(child, given);
}

function valueOf(tree: Tree, { evaluate, context }: Arguments): Tree {
  return asTree(evaluate(tree, context));
}

function writeCall(tree: Extract<Tree, { type: 'call' }>, given: Arguments): Tree {
  const { name } = tree;
  const writeItems = (): Tree[] => tree.items.map((item) => ungroup(write(item, given)));
  const definition = lookUp(given.context, name.replace(/'+$/, ''));
  if (definition?.kind === 'function') {
    const items = writeItems();
    const replace = (node: Tree): Tree =>
      rebuild(node, replace, (leaf) => items[definition.parameters.indexOf(leaf.name)] ?? leaf);
    return replace(valueOf({ type: 'variable', name }, given));
  }
  if (Object.keys(USUAL_FUNCTIONS).includes(name)) return call(name, ...writeItems());

  // Evaluated in any case, so that faulty arguments are reported.
  const value = valueOf(tree, given);
  const spellOut = SPELLED_OUT.get(name);
  if (!spellOut) return value;
  const [first, second, third] = writeItems();
  if (!first || third || !isRow(first) || (second && !isRow(second))) return value;
  return spellOut(childrenOf(first), second && childrenOf(second));
}

const isRow = (tree: Tree): boolean => tree.type === 'tuple' || tree.type === 'list';

function rebuild(
  tree: Tree,
  change: (child: Tree) => Tree,
  replace: (leaf: Extract<Tree, { type: 'variable' }>) => Tree,
): Tree {
  switch (tree.type) {
    case 'variable':
      return replace(tree);
    case 'add':
    case 'subtract':
    case 'multiply':
    case 'divide':
    case 'power': {
      const right = change(tree.right);
      // 2x with x = -3 is 2 × (-3).
      const implicit = tree.implicit && isConstant(right) === isConstant(tree.right);
      return byCoordinate({ ...tree, left: change(tree.left), right, implicit });
    }
    default:
      return mapChildren(tree, change);
  }
}

/** (3 ; 1) - (2 ; 5) is written (3 - 2 ; 1 - 5). */
function byCoordinate(tree: Arithmetic): Tree {
  const [left, right] = [ungroup(tree.left), ungroup(tree.right)];
  const row = [left, right].find(isRow);
  if (!row) return tree;
  const itemsOf = (side: Tree): Tree[] => (isRow(side) ? childrenOf(side) : childrenOf(row).map(() => side));
  const items = zip(itemsOf(left), itemsOf(right)).map(([a, b]) => ({ type: tree.type, left: a, right: b }));
  return { type: row.type === 'list' ? 'list' : 'tuple', items };
}
