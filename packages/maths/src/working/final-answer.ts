import { resultOfChain } from '../answers/chains.ts';
import type { AnswerKind } from '../answers/spec.ts';
import { findUnit } from '../answers/units.ts';
import { toText } from '../print/to-text.ts';
import { splitLabel } from '../read/label.ts';
import { MAX_LENGTH } from '../read/read-maths.ts';
import { INTEGER_LETTER } from '../solve/probes.ts';
import type { Comparison, Tree } from '../tree/tree.ts';
import { isConstant, mapChildren, someNode, variablesOf } from '../tree/walk.ts';
import { linksOf } from './calculation.ts';
import { splitClauses } from './clauses.ts';
import { relationOf } from './mistakes/faulty-step.ts';
import { readLine } from './read-line.ts';

const SINGLE_VALUES: AnswerKind[] = ['number', 'expression', 'limit', 'antiderivative'];

/**
 * The answer that a last line of working gives, for `checkAnswer`: `A = x + 2x = 3x` gives `3x`. Of `√2 ≈ 1,41` it
 * takes the exact value, unless a rounded one is wanted. An unsolved `2x = 6` is left whole, and so is refused.
 */
export function finalAnswerOf(kind: AnswerKind, lastLine: string, wantsRounded = false): string {
  if (kind === 'python' || lastLine.length > MAX_LENGTH) return lastLine;
  const text = getLastStep(lastLine).trim();
  if (!SINGLE_VALUES.includes(kind)) {
    const reading = readLine(text, { sets: true });
    return reading.ok && someNode(reading.tree, isWorkedOut) ? toText(shortened(reading.tree, wantsRounded)) : text;
  }

  const { label, rest } = splitLabel(text);
  const reading = readLine(rest, {});
  if (!reading.ok || reading.tree.type !== 'compare') return rest.trim();
  const result =
    label === undefined
      ? resultWithoutLabel(reading.tree, kind, wantsRounded)
      : linksOf(reading.tree) && resultOfChain(reading.tree, wantsRounded);
  return result ? toText(result) : text;
}

/** A line that rejects a value is left whole. A unit in words is kept, for `checkAnswer` to judge. */
function getLastStep(line: string): string {
  const clauses = splitClauses(line) ?? [];
  const steps = clauses.filter(({ role }) => role === 'step');
  const lastStep = steps.at(-1)?.text;
  if (!lastStep || clauses.some(({ role }) => role === 'rejection')) return line;
  const unit = findUnit(line);
  return unit && !findUnit(lastStep) ? `${lastStep.trim()} ${unit}` : lastStep;
}

function resultWithoutLabel(line: Comparison, kind: AnswerKind, wantsRounded: boolean): Tree | undefined {
  const { left, comparator, right } = relationOf(line) ?? {};
  // `2 = x`, and the threshold `n ≥ 18`.
  const isSolved =
    left?.type === 'variable' && (comparator === '=' || (comparator === '≥' && left.name === INTEGER_LETTER));
  if (isSolved) return right;
  // `f(2) − f(1)` and `u_(n+1) − u_n` name what is worked out, while `2x − 4` holds an unknown.
  const holdsUnknown =
    kind !== 'expression' && variablesOf(...line.items.slice(0, 1)).some((name) => /^[^fgh]$/.test(name));
  return linksOf(line) && !holdsUnknown ? resultOfChain(line, wantsRounded) : undefined;
}

/** `x = 6/3 = 2` or `x > ln 5 ≈ 1,61`. */
function isWorkedOut(tree: Tree): boolean {
  if (tree.type !== 'compare' || !tree.items.slice(1).every(isConstant)) return false;
  const [first, ...others] = tree.comparators;
  return (first === '≈' || others.length > 0) && others.every((sign) => sign === '=' || sign === '≈');
}

function shortened(tree: Tree, wantsRounded: boolean): Tree {
  if (tree.type !== 'compare') return mapChildren(tree, (part) => shortened(part, wantsRounded));
  const [[subject], [sign], result] = [tree.items, tree.comparators, resultOfChain(tree, wantsRounded)];
  if (!isWorkedOut(tree) || !subject || !sign || !result) return tree;
  return { ...tree, items: [subject, result], comparators: [sign === '≈' ? '=' : sign] };
}
