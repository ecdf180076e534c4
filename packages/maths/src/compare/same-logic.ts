import { SIGNS_ALLOWED, signTestsOf } from '../solve/conditions.ts';
import type { Tree } from '../tree/tree.ts';
import { ungroup } from '../tree/walk.ts';
import { signOfRatio } from './are-equal.ts';

type Formula = (signs: number[]) => boolean;

const MAX_QUANTITIES = 6;

/**
 * Whether two conditions test the same quantities, up to constant factors, and agree whatever their signs.
 * It needs no root, so it proves that `eˣ = x + 2` is `2eˣ − 2x = 4`. False proves nothing.
 */
export function haveSameLogic(a: Tree, b: Tree, domain?: Tree): boolean {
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
      ({ expression, comparator }) => [SIGNS_ALLOWED[comparator], ...locate(expression)] as const,
    );
    return (signs) => tests.every(([allowed, index, sign]) => allowed.includes(sign * (signs[index] ?? 0)));
  };

  const [first, second] = [formulaOf(a), formulaOf(b)];
  const agree = (signs: number[]): boolean =>
    signs.length === quantities.length
      ? first(signs) === second(signs)
      : [-1, 0, 1].every((sign) => agree([...signs, sign]));
  return quantities.length <= MAX_QUANTITIES && agree([]);
}
