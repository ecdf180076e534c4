import { evaluateExact } from '../evaluate/exact.ts';
import { fromRational, negate, ONE, ZERO } from '../tree/build.ts';
import { argumentOf, exponentOfE } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';
import { mapChildren, ungroup } from '../tree/walk.ts';

const is = (tree: Tree, value: number): boolean => tree.type === 'number' && tree.value === value;

/** Works out the rational parts and drops the likes of `+ 0` and `× 1`, so that a computed tree can be shown. */
export function tidy(tree: Tree): Tree {
  const value = evaluateExact(tree);
  if (value) return fromRational(value);
  const node = mapChildren(ungroup(tree), tidy);
  if (node.type === 'negate' && node.operand.type === 'negate') return node.operand.operand;

  const underLn = argumentOf(node, 'ln');
  if (underLn) return is(underLn, 1) ? ZERO : (exponentOfE(underLn) ?? node);
  if (!('left' in node)) return node;

  const { type, left, right } = node;
  const folded = evaluateExact(node);
  if (folded) return fromRational(folded);
  if (type === 'add' || type === 'subtract') {
    if (is(left, 0)) return type === 'add' ? right : negate(right);
    return is(right, 0) ? left : node;
  }
  if (type === 'power' && is(right, 0)) return ONE;
  if (type === 'multiply' && (is(left, 0) || is(right, 0))) return ZERO;
  if (type === 'multiply' && is(left, 1)) return right;
  return ['multiply', 'divide', 'power'].includes(type) && is(right, 1) ? left : node;
}
