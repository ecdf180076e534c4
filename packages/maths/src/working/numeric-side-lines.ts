import { toText } from '../print/to-text.ts';
import { isCondition } from '../solve/conditions.ts';
import { ZERO } from '../tree/build.ts';
import { splitOn, unsigned } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';
import { isConstant } from '../tree/walk.ts';
import { checkLinks, linksOf } from './calculation.ts';
import { combine, compareValues, type Exercise, OK, UNDECIDED } from './exercise.ts';
import type { DeferredResult } from './resolution-state.ts';
import type { LineResult } from './results.ts';
import { checkAlwaysTrue, checkNeverTrue } from './statements.ts';

/** Checks a line such as `3 × 4 = 12` under the equation `reached`. Undefined when `line` is a step of the resolution. */
export function checkNumericSideLine(line: Tree, reached: Tree, exercise: Exercise): LineResult | undefined {
  const parts = splitOn(line, 'and', 'list');
  if (!parts.every(isNumericCalculation)) return undefined;
  const result = combine(parts.map((part) => checkAlwaysTrue(part, exercise)));
  // When the unknown cancels out, a step has no letter either: `5 = 2 + 4` follows from `x + 5 = x + 2 + 4`.
  const checkSameTruthValue = result.status === 'ok' ? checkAlwaysTrue : checkNeverTrue;
  return checkSameTruthValue(reached, exercise).status === 'wrong' ? result : undefined;
}

/** False for `1 = 1` and `2 = 3`, which work nothing out. */
function isNumericCalculation(line: Tree): boolean {
  return (
    line.type === 'compare' &&
    isCondition(line) &&
    isConstant(line) &&
    line.items.some((item) => unsigned(item).tree.type !== 'number') &&
    new Set(line.items.map(toText)).size > 1
  );
}

interface PendingSideLine extends DeferredResult {
  value: Tree;
  /** The main line has a constant value, so the side line may be a faulty step instead. */
  isAmbiguous: boolean;
}

/**
 * The numeric side lines of a calculation, such as `6 × 4 = 24` under `5/6 − 3/4`. A true one is accepted provisionally:
 * `finish` revises its result if the working ends on it, or continues from its value.
 */
export class NumericSideLines {
  private readonly exercise: Exercise;
  private pending?: PendingSideLine;
  private readonly failures: DeferredResult[] = [];

  constructor(exercise: Exercise) {
    this.exercise = exercise;
  }

  /** Undefined when `line` is a step from `reached`, either right or with a known mistake. */
  check(line: Tree, lineIndex: number, reached: Tree): LineResult | undefined {
    const parts = splitOn(line, 'and', 'list');
    if (!parts.every(isNumericCalculation)) return undefined;
    const chains = parts.flatMap((part) => {
      const [first, ...links] = linksOf(part) ?? [];
      return first ? [{ first, links }] : [];
    });
    const first = chains[0]?.first;
    if (!first || chains.length < parts.length) return undefined;
    const stepResult = checkLinks(reached, [first], this.exercise).result;
    if (stepResult.status !== 'wrong' || stepResult.mistake.code !== 'differentValue') return undefined;

    const result = combine(chains.map((chain) => checkLinks(chain.first.value, chain.links, this.exercise).result));
    if (result.status !== 'ok') return result;
    const isAmbiguous = compareValues({ type: 'derivative', operand: reached }, ZERO, this.exercise) !== 'different';
    this.pending = { lineIndex, result: stepResult, value: first.value, isAmbiguous };
    return OK;
  }

  /** Records that the main line has reached `value`. */
  recordStep(value: Tree): void {
    if (this.pending && compareValues(this.pending.value, value, this.exercise) === 'equal')
      this.failures.push(this.pending);
    this.pending = undefined;
  }

  finish(isHandedIn: boolean): DeferredResult[] {
    const { pending, failures } = this;
    if (!pending) return failures;
    if (pending.isAmbiguous && isHandedIn) return [...failures, pending];
    return pending.isAmbiguous || isHandedIn ? [...failures, { ...pending, result: UNDECIDED }] : failures;
  }
}
