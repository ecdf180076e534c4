import { unnamed } from '../answers/answer-shape.ts';
import { approximates } from '../answers/kinds/rounding.ts';
import { compareSolutions } from '../compare/same-solutions.ts';
import { isCondition, isDefined } from '../solve/conditions.ts';
import { probesFor } from '../solve/probes.ts';
import { isRealSet, isSolved, joinConditions, membership, spellOutMembership } from '../solve/real-sets.ts';
import { compare, fromFloat, variable } from '../tree/build.ts';
import { isExpression, sidesOfEquation, splitOn } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';
import { childrenOf, isConstant, mapChildren, someNode } from '../tree/walk.ts';
import { type Exercise, OK, UNDECIDED } from './exercise.ts';
import { mistakeInResolution } from './mistakes/in-resolution.ts';
import type { LineResult } from './results.ts';

/** Reads `S = …`, `x ∈ …`, systems and lists as a condition on the letters. Undefined for anything else. */
export function asCondition(line: Tree, letters: string[]): Tree | undefined {
  const isNamedPoint = line.type === 'multiply' && line.left.type === 'variable' && line.right.type === 'tuple';
  const node = isNamedPoint ? line.right : unnamed(line);
  if (isRealSet(node)) return membership(node, letters[0] ?? 'x');
  if (node.type === 'tuple') {
    if (node.items.length !== letters.length) return undefined;
    return asCondition(
      joinConditions(
        'and',
        node.items.map((item, i) => compare(variable(letters[i] ?? ''), '=', item)),
      ),
      letters,
    );
  }
  if (node.type === 'set' || node.type === 'list') {
    const parts = node.items.map((item) => asCondition(item, letters));
    const listsSolutions = node.items.every(
      (item) => item.type === 'tuple' || (letters.length === 1 && isEquality(item)),
    );
    return parts.every((part) => part !== undefined) ? joinConditions(listsSolutions ? 'or' : 'and', parts) : undefined;
  }
  const condition = spellOutMembership(node);
  return isCondition(condition) ? condition : undefined;
}

/** Reads `2`, `1 et 2` and `x = 1 ou 2` as solutions for `letter`. Any other line is returned unchanged. */
export function resolveNamedSolutions(line: Tree, letter: string): Tree {
  const parts = splitOn(line, 'list', 'or', 'and');
  const isNumber = (part: Tree): boolean => isExpression(part) && isConstant(part);
  if (!parts.some(isNumber)) return line;
  const [subject = variable(letter)] = parts.flatMap((part) => sidesOfEquation(part) ?? []);
  return joinConditions(
    'or',
    parts.map((part) => (isNumber(part) ? compare(subject, '=', part) : part)),
  );
}

function isEquality(tree: Tree): boolean {
  return tree.type === 'compare' && tree.comparators.every((sign) => sign === '=' || sign === '≈');
}

/** A line of a resolution must keep the solutions of the one before, inside the domain of the start. */
export function checkResolution(before: Tree, after: Tree, { start, domain }: Exercise): LineResult {
  if (someNode(after, (node) => node.type === 'compare' && node.comparators.includes('≈'))) return UNDECIDED;
  // `x = √(−4)` has no solution, like `x² = −4`, but it is not a thing to write.
  const isMeaningless = someNode(after, (node) => isExpression(node) && isConstant(node) && isDefined(node) === false);
  if (isMeaningless) return { status: 'wrong', mistake: { code: 'undefinedValue' } };
  const { equality, trials } = compareSolutions(before, after, { start, domain });
  if (equality === 'different')
    return { status: 'wrong', mistake: mistakeInResolution(before, after, trials, { start, domain }) };
  return equality === 'equal' ? OK : UNDECIDED;
}

export function givesSolutions(line: Tree): boolean {
  return isRealSet(unnamed(line)) || (line.type === 'list' ? childrenOf(line) : [line]).every(isSolved);
}

/**
 * Reads `x = √2 ≈ 1,41` and `x ≈ 1,41` as `x = √2`. A false approximation becomes a false equality, and a true one of
 * a root with no closed form is left as it is.
 */
export function withExactValues(line: Tree, before: Tree, letter: string): Tree {
  if (line.type !== 'compare') return mapChildren(line, (part) => withExactValues(part, before, letter));
  const [exact, decimal] = line.items.slice(-2);
  if (!exact || !decimal || line.comparators.at(-1) !== '≈') return line;

  const head = { ...line, items: line.items.slice(0, -1), comparators: line.comparators.slice(0, -1) };
  const endingWith = (value: Tree): Tree => ({
    ...head,
    items: [...head.items, value],
    comparators: [...head.comparators, '='],
  });
  if (isConstant(exact)) return head.items.length > 1 && approximates(decimal, exact) ? head : endingWith(decimal);

  const { probes, isComplete } = probesFor([before], letter);
  const root = probes.find(({ isBound, value }) => isBound && approximates(decimal, fromFloat(value)));
  if (root?.tree) return endingWith(root.tree);
  return root || !isComplete || exact.type !== 'variable' ? line : endingWith(decimal);
}
