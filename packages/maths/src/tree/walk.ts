import type { Tree } from './tree.ts';

export function childrenOf(tree: Tree): Tree[] {
  if ('left' in tree) return [tree.left, tree.right];
  if ('operand' in tree) return [tree.operand];
  return 'items' in tree ? tree.items : [];
}

export function mapChildren(tree: Tree, change: (child: Tree) => Tree): Tree {
  if ('left' in tree) return { ...tree, left: change(tree.left), right: change(tree.right) };
  if ('operand' in tree) return { ...tree, operand: change(tree.operand) };
  return 'items' in tree ? { ...tree, items: tree.items.map((item) => change(item)) } : tree;
}

export function someNode(tree: Tree, test: (node: Tree) => boolean): boolean {
  return test(tree) || childrenOf(tree).some((child) => someNode(child, test));
}

/** Parents come before their children. */
export function nodesOf(tree: Tree): Tree[] {
  const nodes = [tree];
  for (const node of nodes) nodes.push(...childrenOf(node));
  return nodes;
}

/** In alphabetical order. */
export function variablesOf(...trees: Tree[]): string[] {
  const names = new Set<string>();
  const visit = (node: Tree): void => {
    if (node.type === 'variable') names.add(node.name);
    else childrenOf(node).forEach(visit);
  };
  trees.forEach(visit);
  return [...names].sort();
}

export function isConstant(tree: Tree): boolean {
  return !someNode(tree, (node) => node.type === 'variable');
}

export function substitute(tree: Tree, values: Readonly<Record<string, Tree>>): Tree {
  if (tree.type === 'variable') return values[tree.name] ?? tree;
  return mapChildren(tree, (child) => substitute(child, values));
}

/** Removes the outer brackets. */
export function ungroup(tree: Tree): Tree {
  return tree.type === 'group' ? ungroup(tree.operand) : tree;
}

export function mentions(tree: Tree, name: string): boolean {
  return someNode(tree, (node) => node.type === 'variable' && node.name === name);
}

/** Replaces one node, known by its identity. */
export function replaceNode(tree: Tree, target: Tree, replacement: Tree): Tree {
  return tree === target ? replacement : mapChildren(tree, (child) => replaceNode(child, target, replacement));
}

/** The variable among these letters. The others are parameters. */
export function mainLetter(letters: string[]): string {
  return ['x', 't'].find((name) => letters.includes(name)) ?? letters.at(-1) ?? 'x';
}
