import type { AnswerKind } from '../answers/spec.ts';
import { toText } from '../print/to-text.ts';
import { splitLabel } from '../read/label.ts';
import { withoutPhrases } from '../read/phrases.ts';
import type { Comparison, Tree } from '../tree/tree.ts';
import { isConstant, mapChildren, someNode, variablesOf } from '../tree/walk.ts';
import { linksOf } from './calculation.ts';
import { EQUIVALENCE, readLine } from './read-line.ts';

const SINGLE_VALUES: AnswerKind[] = ['number', 'expression', 'limit', 'antiderivative'];

/**
 * The answer that a last line of working gives, for `checkAnswer`: `A = x + 2x = 3x` gives `3x`. Of `√2 ≈ 1,41` it
 * takes the exact value, unless a rounded one is wanted. An unsolved `2x = 6` is left whole, and so is refused.
 */
export function finalAnswerOf(kind: AnswerKind, lastLine: string, wantsRounded = false): string {
  if (kind === 'python') return lastLine;
  const text = withoutPhrases(lastLine.split(EQUIVALENCE).at(-1) ?? '').trim();
  if (!SINGLE_VALUES.includes(kind)) {
    const reading = readLine(text, { sets: true });
    return reading.ok && someNode(reading.tree, isWorkedOut) ? toText(shortened(reading.tree, wantsRounded)) : text;
  }

  const { label, rest } = splitLabel(text);
  const reading = readLine(rest, {});
  if (!reading.ok || reading.tree.type !== 'compare' || !linksOf(reading.tree)) return rest.trim();
  const [first] = reading.tree.items;
  const result = resultOf(reading.tree, wantsRounded);
  // A lone letter is an unknown, while `f(2) − f(1)` and `u_(n+1) − u_n` name what is worked out.
  const isUnsolved =
    label === undefined && kind !== 'expression' && first && /^[^fgh]$/.test(variablesOf(first).join(''));
  return result && !isUnsolved ? toText(result) : text;
}

function resultOf({ items, comparators }: Comparison, wantsRounded: boolean): Tree | undefined {
  const exact = items[comparators.indexOf('≈')];
  return exact && isConstant(exact) && !wantsRounded ? exact : items.at(-1);
}

/** `x = 6/3 = 2` or `x > ln 5 ≈ 1,61`. */
function isWorkedOut(tree: Tree): boolean {
  if (tree.type !== 'compare' || !tree.items.slice(1).every(isConstant)) return false;
  const [first, ...others] = tree.comparators;
  return (first === '≈' || others.length > 0) && others.every((sign) => sign === '=' || sign === '≈');
}

function shortened(tree: Tree, wantsRounded: boolean): Tree {
  if (tree.type !== 'compare') return mapChildren(tree, (part) => shortened(part, wantsRounded));
  const [[subject], [sign], result] = [tree.items, tree.comparators, resultOf(tree, wantsRounded)];
  if (!isWorkedOut(tree) || !subject || !sign || !result) return tree;
  return { ...tree, items: [subject, result], comparators: [sign === '≈' ? '=' : sign] };
}
