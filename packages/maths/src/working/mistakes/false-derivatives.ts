import { type DerivativeRule, differentiate, usualRule } from '../../algebra/derivative.ts';
import { add, divide, multiply, negate, ONE, power, subtract, TWO, ZERO } from '../../tree/build.ts';
import { isSum } from '../../tree/shapes.ts';
import type { Tree } from '../../tree/tree.ts';
import { isConstant, mapChildren, nodesOf, replaceNode } from '../../tree/walk.ts';
import type { FalseRule } from '../results.ts';
import type { Slip } from './false-rules.ts';

const MAX_PARTS = 40;

function onQuotient(formula: (u: Tree, v: Tree, du: Tree, dv: Tree) => Tree): DerivativeRule {
  return (tree, derive) =>
    tree.type === 'divide' && !isConstant(tree.right)
      ? formula(tree.left, tree.right, derive(tree.left), derive(tree.right))
      : undefined;
}

function onPower(formula: (base: Tree, exponent: Tree) => Tree): DerivativeRule {
  return (tree, derive) =>
    tree.type === 'power' && isConstant(tree.right)
      ? multiply(derive(tree.left), formula(tree.left, tree.right))
      : undefined;
}

const RULES: [FalseRule, DerivativeRule][] = [
  [
    'derivativeOfProduct',
    (tree, derive) =>
      tree.type === 'multiply' && !isConstant(tree.left) && !isConstant(tree.right)
        ? mapChildren(tree, derive)
        : undefined,
  ],
  ['derivativeOfQuotient', onQuotient((_u, _v, du, dv) => divide(du, dv))],
  ['derivativeOfQuotient', onQuotient((u, v, du, dv) => divide(add(multiply(du, v), multiply(u, dv)), power(v, TWO)))],
  [
    'derivativeOfQuotient',
    onQuotient((u, v, du, dv) => divide(subtract(multiply(u, dv), multiply(du, v)), power(v, TWO))),
  ],
  ['derivativeOfQuotient', onQuotient((u, v, du, dv) => divide(subtract(multiply(du, v), multiply(u, dv)), v))],
  [
    'innerDerivative',
    (tree) => {
      const isComposed =
        tree.type === 'call' || tree.type === 'power' || (tree.type === 'divide' && isConstant(tree.left));
      return isComposed ? usualRule(tree, (inner) => (isConstant(inner) ? ZERO : ONE)) : undefined;
    },
  ],
  ['derivativeOfPower', onPower((base, n) => power(base, subtract(n, ONE)))],
  ['derivativeOfPower', onPower((base, n) => multiply(n, power(base, n)))],
  [
    'derivativeOfConstant',
    (tree, derive) => (isSum(tree) ? mapChildren(tree, (term) => (isConstant(term) ? term : derive(term))) : undefined),
  ],
  [
    'derivativeOfCosine',
    (tree, derive) =>
      tree.type === 'call' && ['cos', 'sin'].includes(tree.name) ? negate(usualRule(tree, derive)) : undefined,
  ],
];

/** What the line becomes when a false rule is applied to one part of a `(…)'`. */
export function* derivativeSlipsOf(line: Tree, letter: string): Generator<Slip> {
  for (const derivative of nodesOf(line)) {
    if (derivative.type !== 'derivative') continue;
    const parts = nodesOf(derivative.operand)
      .filter((part) => !isConstant(part))
      .slice(0, MAX_PARTS);
    for (const [code, rule] of RULES) {
      for (const part of parts.filter((one) => rule(one, () => ONE))) {
        const worked = differentiate(derivative.operand, letter, (node, derive) =>
          node === part ? rule(node, derive) : undefined,
        );
        yield { code, part, result: replaceNode(line, derivative, worked) };
      }
    }
  }
}
