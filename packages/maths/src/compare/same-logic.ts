import { evaluateFloat } from '../evaluate/float.ts';
import { SIGNS_ALLOWED, signTestsOf } from '../solve/conditions.ts';
import { multiply, power, subtract, TWO } from '../tree/build.ts';
import { argumentOf, exponentOfE } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';
import { isConstant, ungroup } from '../tree/walk.ts';
import { signOfRatio } from './are-equal.ts';

type Formula = (signs: number[]) => boolean;

const MAX_QUANTITIES = 6;

/**
 * Whether two conditions test the same quantities, up to constant factors, and agree whatever their signs.
 * It needs no root, so it proves that `eˣ = x + 2` is `2eˣ − 2x = 4`. False proves nothing.
 */
export function haveSameLogic(a: Tree, b: Tree, domain?: Tree): boolean {
  if (agreeOnSigns(a, b, (quantity) => quantity, domain)) return true;
  const canSimplify = [a, b].flatMap(signTestsOf).some(({ expression }) => withSameSign(expression) !== expression);
  return canSimplify && agreeOnSigns(a, b, withSameSign, domain);
}

function agreeOnSigns(a: Tree, b: Tree, prepare: (quantity: Tree) => Tree, domain?: Tree): boolean {
  if (signTestsOf(a).length + signTestsOf(b).length > 3 * MAX_QUANTITIES) return false;
  const quantities: Tree[] = [];

  const locate = (expression: Tree): [index: number, sign: number] => {
    for (const [index, quantity] of quantities.entries()) {
      const sign = signOfRatio(quantity, expression, domain);
      if (sign) return [index, sign];
    }
    return [quantities.push(expression) - 1, 1];
  };

  const formulaOf = (condition: Tree): Formula => {
    const node = ungroup(condition);
    if (node.type === 'and' || node.type === 'or') {
      const [left, right] = [formulaOf(node.left), formulaOf(node.right)];
      return node.type === 'and' ? (signs) => left(signs) && right(signs) : (signs) => left(signs) || right(signs);
    }
    const tests = signTestsOf(node).map(
      ({ expression, comparator }) => [SIGNS_ALLOWED[comparator], ...locate(prepare(expression))] as const,
    );
    return (signs) => tests.every(([allowed, index, sign]) => allowed.includes(sign * (signs[index] ?? 0)));
  };

  const [first, second] = [formulaOf(a), formulaOf(b)];
  if (quantities.length > MAX_QUANTITIES) return false;
  const disagreements = quantities
    .reduce<number[][]>((rows) => rows.flatMap((row) => [-1, 0, 1].map((sign) => [...row, sign])), [[]])
    .filter((signs) => first(signs) !== second(signs));
  if (disagreements.length === 0) return true;
  const laws = productLaws(quantities, domain);
  return !disagreements.some((signs) => laws.every((isObeyed) => isObeyed(signs)));
}

/** eᵃ − eᵇ and a³ − b³ have the sign of a − b, and |a| − |b| that of a² − b². */
function withSameSign(difference: Tree): Tree {
  if (difference.type !== 'subtract') return difference;
  for (const simplify of ORDER_KEEPING) {
    const [left, right] = [simplify(ungroup(difference.left)), simplify(ungroup(difference.right))];
    if (left && right && !isConstant(left) && !isConstant(right)) return subtract(left, right);
  }
  return difference;
}

const ORDER_KEEPING: ((side: Tree) => Tree | undefined)[] = [
  (side) => (side.type === 'power' && evaluateFloat(side.right) === 3 ? side.left : undefined),
  (side) => argumentOf(side, 'abs') && power(side, TWO),
  exponentOfE,
];

/** A quantity that is the product of two others takes its sign from theirs: a² = b² is a = b or a = −b. */
function productLaws(quantities: Tree[], domain?: Tree): Formula[] {
  return quantities.flatMap((product, k) =>
    quantities.flatMap((left, i) =>
      quantities.slice(0, i + 1).flatMap((right, j): Formula[] => {
        const sign = k === i || k === j ? undefined : signOfRatio(multiply(left, right), product, domain);
        return sign ? [(signs) => signs[k] === sign * (signs[i] ?? 0) * (signs[j] ?? 0)] : [];
      }),
    ),
  );
}
