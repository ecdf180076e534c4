import { approximates } from '../answers/kinds/rounding.ts';
import { isExpression } from '../tree/shapes.ts';
import type { Comparator, Tree } from '../tree/tree.ts';
import { variablesOf } from '../tree/walk.ts';
import { combine, compareValues, type Exercise, OK, type Step, UNDECIDED } from './exercise.ts';
import { mistakeInCalculation } from './mistakes/in-calculation.ts';
import type { LineResult } from './results.ts';

/** One member of a chain `a = b ≈ c`, with the sign before it. */
export interface Link {
  sign: Comparator;
  value: Tree;
}

/** Undefined unless the line is an expression or a chain of equalities. */
export function linksOf(line: Tree, firstSign: Comparator = '='): Link[] | undefined {
  const [values, signs] =
    line.type === 'compare' ? [line.items, [firstSign, ...line.comparators]] : [[line], [firstSign]];
  const isChain = values.every(isExpression) && signs.every((sign) => sign === '=' || sign === '≈');
  return isChain ? values.map((value, index) => ({ sign: signs[index] ?? '=', value })) : undefined;
}

/** A line of a calculation must keep the value of the one before. */
export function checkCalculation(before: Tree, line: Tree, firstSign: Comparator, exercise: Exercise): Step {
  const links = linksOf(line, firstSign);
  if (!links) return { result: { status: 'unreadable', reason: { code: 'wrongKind', kind: 'expression' } } };
  // In `f(x) − g(x) = …`, the first member only names what is being worked out.
  const known = variablesOf(exercise.start);
  const opensWithName =
    links.length > 1 && links[0] && variablesOf(links[0].value).some((name) => !known.includes(name));
  return checkLinks(before, opensWithName ? links.slice(1) : links, exercise);
}

export function checkLinks(before: Tree, links: Link[], exercise: Exercise): Step {
  let reached = before;
  const results = links.map(({ sign, value }): LineResult => {
    // A rounded value ends the chain: what follows is still compared with the exact one.
    if (sign === '≈' && approximates(value, reached)) return OK;
    const previous = reached;
    reached = value;
    const equality = compareValues(previous, value, exercise);
    if (equality === 'different') return { status: 'wrong', mistake: mistakeInCalculation(previous, value, exercise) };
    return equality === 'equal' ? OK : UNDECIDED;
  });
  return { result: combine(results), reached };
}
