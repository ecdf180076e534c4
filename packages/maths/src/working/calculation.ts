import { approximates } from '../answers/kinds/rounding.ts';
import { toText } from '../print/to-text.ts';
import { compare } from '../tree/build.ts';
import { isExpression, isSum, splitOn, unsigned } from '../tree/shapes.ts';
import type { Comparator, Comparison, Tree } from '../tree/tree.ts';
import { nodesOf, variablesOf } from '../tree/walk.ts';
import { combine, compareValues, type Exercise, OK, type Step, UNDECIDED } from './exercise.ts';
import { mistakeInCalculation } from './mistakes/in-calculation.ts';
import type { LineResult } from './results.ts';
import { checkAlwaysTrue } from './statements.ts';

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
  const signed = splitTrailingSign(line);
  if (signed) {
    const { result, reached } = checkCalculation(before, signed.chain, firstSign, exercise);
    return { result: combine([result, checkAlwaysTrue(signed.sign, exercise)]), reached };
  }
  const links = linksOf(line, firstSign);
  if (!links) return { result: { status: 'unreadable', reason: { code: 'wrongKind', kind: 'expression' } } };
  // In `f(x) − g(x) = …`, the first member only names what is being worked out.
  const known = variablesOf(exercise.start);
  const opensWithName =
    links.length > 1 && links[0] && variablesOf(links[0].value).some((name) => !known.includes(name));
  return checkLinks(before, opensWithName ? links.slice(1) : links, exercise);
}

/** Splits `a = b > 0` into the chain `a = b` and the sign `b > 0`. Undefined for a line that ends otherwise. */
export function splitTrailingSign(line: Tree): { chain: Tree; sign: Comparison } | undefined {
  if (line.type !== 'compare' || !line.items.every(isExpression)) return undefined;
  const [value, last] = line.items.slice(-2);
  const comparator = line.comparators.at(-1);
  if (!value || !last || !comparator || comparator === '=' || comparator === '≈' || toText(last) !== '0')
    return undefined;
  const chain = { ...line, items: line.items.slice(0, -1), comparators: line.comparators.slice(0, -1) };
  return { chain: chain.items.length > 1 ? chain : value, sign: compare(value, comparator, last) };
}

/** Checks a line such as `√50 = 5√2`, which works out one part of `before`. Undefined for any other line. */
export function checkSideCalculation(before: Tree, line: Tree, exercise: Exercise): LineResult | undefined {
  const chains = splitOn(line, 'and', 'list');
  const results = chains.map((chain) => {
    const [first, ...links] = linksOf(chain) ?? [];
    if (!first || links.length === 0) return undefined;
    const continuesMainLine = chains.length === 1 && compareValues(before, first.value, exercise) !== 'different';
    return !continuesMainLine && isPartOf(first.value, before)
      ? checkLinks(first.value, links, exercise).result
      : undefined;
  });
  return results.every((result) => result !== undefined) ? combine(results) : undefined;
}

/** Whether `value` is a subexpression of `whole`, or the derivative or the square of one. */
function isPartOf(value: Tree, whole: Tree): boolean {
  const { tree: part } = unsigned(value);
  if (nodesOf(whole).some((node) => toText(node) === toText(part))) return true;
  if (part.type === 'derivative') return isPartOf(part.operand, whole);
  return (
    part.type === 'power' &&
    part.left.type === 'group' &&
    !isSum(part.left.operand) &&
    toText(part.right) === '2' &&
    isPartOf(part.left, whole)
  );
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
