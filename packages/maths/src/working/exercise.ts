import { resolveDerivatives } from '../algebra/derivative.ts';
import { areEqual, type Equality } from '../compare/are-equal.ts';
import { requirementsOf } from '../solve/conditions.ts';
import { add, multiply, ZERO } from '../tree/build.ts';
import { isExpression } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';
import { isConstant } from '../tree/walk.ts';
import type { LineResult } from './results.ts';

/** What every line of a piece of working is judged within. */
export interface Exercise {
  start: Tree;
  /** The unknown, or the variable of derivatives. */
  letter: string;
  domain?: Tree;
}

/** The outcome of one line, and what the next one must follow from if that has changed. */
export interface Step {
  result: LineResult;
  reached?: Tree;
}

export const OK: LineResult = { status: 'ok' };
export const UNDECIDED: LineResult = { status: 'undecided' };

/** An expression with its derivatives worked out, and no value where the start has none. */
export function valueIn(tree: Tree, { start, letter }: Exercise): Tree {
  const hasGaps = isExpression(start) && requirementsOf(start).some(({ expression }) => !isConstant(expression));
  const restricted = hasGaps ? add(tree, multiply(ZERO, start)) : tree;
  return resolveDerivatives(restricted, letter);
}

export function compareValues(a: Tree, b: Tree, exercise: Exercise): Equality {
  return areEqual(valueIn(a, exercise), resolveDerivatives(b, exercise.letter), exercise.domain);
}

/** The result of a line from those of its parts. */
export function combine(results: LineResult[]): LineResult {
  const first = (status: LineResult['status']): LineResult | undefined =>
    results.find((result) => result.status === status);
  return first('wrong') ?? first('unreadable') ?? first('undecided') ?? OK;
}
