import { isCondition } from '../solve/conditions.ts';
import { factorsOf, infinitySign, isExpression, sidesOfEquation, splitOn } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';
import { isConstant, mentions, ungroup } from '../tree/walk.ts';
import { describesReals } from './named-bounds.ts';
import type { AnswerKind } from './spec.ts';

/** Letters whose order is conventional, so that `y = 2 ; x = 1` is the point (1 ; 2). */
const ORDERED_LETTERS = [/^[xyz]+$/, /^[abcd]+$/, /^[mnp]+$/, /^[αβ]+$/];

/**
 * Brings the many ways of writing an answer to one shape for its kind: `x = 1 ou x = 4` becomes a set, and `H(1 ; 2)`
 * a tuple. Undefined when it is another kind of thing.
 */
export function shapeAnswer(kind: AnswerKind, tree: Tree): Tree | undefined {
  switch (kind) {
    case 'interval':
      return asReals(unnamed(tree));
    case 'set':
      return asFiniteSet(unnamed(tree)) ?? asReals(unnamed(tree));
    case 'tuple':
    case 'vector':
    case 'line':
      return asTuple(unnamed(tree));
    case 'equation':
      return isCondition(tree) ? ungroup(tree) : undefined;
    default:
      return isExpression(tree) || infinitySign(tree) ? tree : undefined;
  }
}

/** Drops the `S =` before a set or a tuple. */
export function unnamed(tree: Tree): Tree {
  const [name, value] = sidesOfEquation(tree) ?? [];
  return name && value && !isConstant(name) && !isExpression(value) ? value : ungroup(tree);
}

function asReals(tree: Tree): Tree | undefined {
  return describesReals(tree) ? tree : undefined;
}

function asFiniteSet(tree: Tree): Tree | undefined {
  const members = (tree.type === 'set' ? tree.items : [tree]).flatMap((item) => splitOn(item, 'list', 'or', 'and'));
  // `x = 1 et y = 2` is one solution of a system, while `x1 = 1 et x2 = 2` are two of an equation.
  const letters = new Set(members.flatMap((member) => asNamedValue(member)?.name?.match(/^[xyz]/)?.[0] ?? []));
  const parts =
    letters.size > 1 ? [asTuple(tree)] : members.map((member) => asTuple(member) ?? asNamedValue(member)?.value);
  return parts.every((part) => part !== undefined) ? { type: 'set', items: parts } : undefined;
}

function asTuple(tree: Tree): Tree | undefined {
  if (tree.type === 'set') return tree.items.length === 1 && tree.items[0] ? asTuple(tree.items[0]) : undefined;
  if (tree.type === 'multiply' && tree.right.type === 'tuple') {
    const { above, below, minusSigns } = factorsOf(tree.left);
    const isName = above.every(({ type }) => type === 'variable') && below.length + minusSigns === 0;
    return isName ? asTuple(tree.right) : undefined;
  }
  const parts = (tree.type === 'tuple' ? tree.items : splitOn(tree, 'list', 'and')).map(asNamedValue);
  if (parts.length < 2 || !parts.every((part) => part !== undefined)) return undefined;
  const names = parts.flatMap(({ name }) => name ?? []);
  if (new Set(names).size < names.length) return undefined;
  if (
    names.length === parts.length &&
    ORDERED_LETTERS.some((letters) => letters.test(names.map((name) => name.charAt(0)).join('')))
  ) {
    parts.sort((a, b) => ((a.name ?? '') < (b.name ?? '') ? -1 : 1));
  }
  return { type: 'tuple', items: parts.map(({ value }) => value) };
}

/** `3`, `x = 3` or `3 = x`. */
function asNamedValue(tree: Tree): { name?: string; value: Tree } | undefined {
  if (isExpression(tree)) return { value: tree };
  const sides = sidesOfEquation(tree);
  const [letter, value] = sides && isConstant(sides[0]) ? sides.reverse() : (sides ?? []);
  const isNamed = letter?.type === 'variable' && value && isExpression(value) && !mentions(value, letter.name);
  return isNamed ? { name: letter.name, value } : undefined;
}
