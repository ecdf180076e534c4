import { areEqual } from '../compare/are-equal.ts';
import { isExpression } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';
import { childrenOf } from '../tree/walk.ts';
import { readTex } from './to-notation.ts';

/** Whether two formulas are known to give one value or one point, with the same `f(x) =` in front if any. */
export function haveSameValue(first: string, second: string): boolean {
  const [a, b] = [first, second].map((tex) => {
    const start = tex.lastIndexOf('=') + 1;
    return { name: tex.slice(0, start).replace(/\s/g, ''), tree: readTex(tex.slice(start)) };
  });
  return Boolean(a?.tree && b?.tree && a.name === b.name && isSameTree(a.tree, b.tree));
}

function isSameTree(a: Tree, b: Tree | undefined): boolean {
  if (a.type === 'tuple' && b?.type === 'tuple') {
    return a.items.length === b.items.length && a.items.every((item, index) => isSameTree(item, childrenOf(b)[index]));
  }
  return b !== undefined && isExpression(a) && isExpression(b) && areEqual(a, b) === 'equal';
}
