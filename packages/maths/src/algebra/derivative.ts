import { add, call, divide, multiply, negate, ONE, power, subtract, TWO, ZERO } from '../tree/build.ts';
import { isEuler } from '../tree/shapes.ts';
import type { Arithmetic, Tree } from '../tree/tree.ts';
import { mapChildren, mentions } from '../tree/walk.ts';

/** Gives the derivative of a part of the expression. */
export type Derive = (tree: Tree) => Tree;
/** Replaces the usual rule wherever it returns a tree. */
export type DerivativeRule = (tree: Tree, derive: Derive) => Tree | undefined;

const UNDEFINED = divide(ZERO, ZERO);

const DERIVATIVES: Record<string, (u: Tree) => Tree> = {
  sqrt: (u) => divide(ONE, multiply(TWO, call('sqrt', u))),
  abs: (u) => divide(u, call('abs', u)),
  exp: (u) => call('exp', u),
  ln: (u) => divide(ONE, u),
  log: (u) => divide(call('log', call('exp', ONE)), u),
  sin: (u) => call('cos', u),
  cos: (u) => negate(call('sin', u)),
  tan: (u) => add(ONE, power(call('tan', u), TWO)),
};

/** Not simplified. What has no derivative gives a tree with no value. */
export function differentiate(tree: Tree, name: string, otherRule?: DerivativeRule): Tree {
  const derive: Derive = (node) =>
    mentions(node, name) ? (otherRule?.(node, derive) ?? usualRule(node, derive)) : ZERO;
  return derive(tree);
}

/** Works out each `(…)'`. */
export function resolveDerivatives(tree: Tree, name: string): Tree {
  return tree.type === 'derivative'
    ? differentiate(tree.operand, name)
    : mapChildren(tree, (child) => resolveDerivatives(child, name));
}

export function usualRule(tree: Tree, derive: Derive): Tree {
  switch (tree.type) {
    case 'variable':
      return ONE;
    case 'group':
    case 'plus':
    case 'negate':
    case 'percent':
    case 'add':
    case 'subtract':
      return mapChildren(tree, derive);
    case 'derivative':
      return derive(derive(tree.operand));
    case 'multiply':
      return add(times(derive(tree.left), tree.right), times(tree.left, derive(tree.right)));
    case 'divide': {
      const { left: u, right: v } = tree;
      return divide(subtract(times(derive(u), v), times(u, derive(v))), power(v, TWO));
    }
    case 'power':
      return powerRule(tree, derive);
    case 'call': {
      const [u] = tree.items;
      const outer = u && DERIVATIVES[tree.name]?.(u);
      return outer ? times(derive(u), outer) : UNDEFINED;
    }
    default:
      return UNDEFINED;
  }
}

function powerRule(tree: Arithmetic, derive: Derive): Tree {
  const { left: base, right: exponent } = tree;
  const throughBase = times(times(exponent, derive(base)), power(base, subtract(exponent, ONE)));
  const throughExponent = times(derive(exponent), isEuler(base) ? tree : multiply(call('ln', base), tree));
  if (throughExponent === ZERO) return throughBase;
  return throughBase === ZERO ? throughExponent : add(throughBase, throughExponent);
}

function times(left: Tree, right: Tree): Tree {
  if (left === ZERO || right === ZERO) return ZERO;
  if (left === ONE) return right;
  return right === ONE ? left : multiply(left, right);
}
