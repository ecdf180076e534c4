import { isCondition } from '../solve/conditions.ts';
import { hasReversedBounds, isRealSet, spellOutMembership } from '../solve/real-sets.ts';
import { fromFloat } from '../tree/build.ts';
import type { Tree } from '../tree/tree.ts';
import { substitute, variablesOf } from '../tree/walk.ts';

/** Stand-ins for α, the root that an exercise names without working it out. β is a little above it. */
const POSSIBLE_VALUES = [-1000.3719, -7.3719, -1.3719, -0.3719, 0.3719, 1.3719, 2.3719, 3.3719, 7.3719, 1000.3719];

const withValue = (tree: Tree, value: number): Tree =>
  substitute(tree, { α: fromFloat(value), β: fromFloat(value + 0.25) });

/** A set of reals, or a condition on one letter. */
function isPlain(tree: Tree): boolean {
  return isRealSet(tree) || (isCondition(spellOutMembership(tree)) && variablesOf(tree).length === 1);
}

/** Its bounds may hold α and β, as in `[α ; +∞[` and `x ≥ α`. */
export function describesReals(tree: Tree): boolean {
  return isPlain(tree) || isPlain(withValue(tree, 1));
}

/** The two descriptions with numbers for α and β, once for each value that the expected one allows. */
export function withNumericBounds(expected: Tree, given: Tree): [Tree, Tree][] {
  if (isPlain(expected) && isPlain(given)) return [[expected, given]];
  const settle = (tree: Tree, value: number): Tree => (isPlain(tree) ? tree : withValue(tree, value));
  return POSSIBLE_VALUES.map((value): [Tree, Tree] => [settle(expected, value), settle(given, value)]).filter(
    ([one]) => !hasReversedBounds(one),
  );
}
