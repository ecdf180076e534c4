import { areEqual } from '../compare/are-equal.ts';
import type { Comparison, Tree } from '../tree/tree.ts';
import { isConstant } from '../tree/walk.ts';
import { approximates } from './kinds/rounding.ts';

/** The end of `a = b ≈ c`: its last exact member, or the rounded one when that is what is wanted. */
export function resultOfChain({ items, comparators }: Comparison, wantsRounded: boolean): Tree | undefined {
  const exact = items[comparators.indexOf('≈')];
  return exact && isConstant(exact) && !wantsRounded ? exact : items.at(-1);
}

export function isTrueChain({ items, comparators }: Comparison): boolean {
  return comparators.every((sign, index) => {
    const [left, right] = items.slice(index);
    if (!left || !right) return false;
    return sign === '≈' ? approximates(right, left) : sign === '=' && areEqual(left, right) === 'equal';
  });
}
