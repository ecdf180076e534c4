import { toTex } from '../print/to-tex.ts';
import { EQUIVALENCE, withoutPhrases } from '../read/phrases.ts';
import { MAX_LENGTH } from '../read/read-maths.ts';
import { findWords } from '../read/words.ts';
import { negate } from '../tree/build.ts';
import { holdsBar } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';
import { mapChildren, ungroup } from '../tree/walk.ts';
import { readAsTyped } from './read-answer.ts';
import { readSign } from './read-sign.ts';
import type { AnswerKind } from './spec.ts';

/** What the checker understands of an answer or a line of working. Undefined for Python and for unreadable text. */
export function answerToTex(kind: AnswerKind | 'working', text: string, unit?: string): string | undefined {
  if (kind === 'python') return undefined;
  if (kind === 'sign') {
    const sign = readSign(text);
    return sign.ok ? (sign.tree.type === 'negate' ? '-' : '+') : undefined;
  }
  if (kind === 'working') {
    // A word would be typeset as a product of variables.
    if (text.length > MAX_LENGTH || findWords(withoutPhrases(text)).length > 0) return undefined;
    const steps = text
      .split(EQUIVALENCE)
      .filter((step) => step.trim() !== '')
      .map(stepToTex);
    return steps.length === 0 || steps.includes(undefined) ? undefined : steps.join(' \\Leftrightarrow ');
  }
  // A bare four-digit integer may be a year, which takes no thousands separator.
  if (/^\d{4}$/.test(text)) return text;
  const reading = readAsTyped(text, { kind, unit });
  return reading.ok ? toTex(ungroupFractions(reading.tree)) : undefined;
}

/** `(1/2)x` and a leading `(-1/2)x` need their brackets only on one line. `toTex` restores those that a power needs. */
function ungroupFractions(tree: Tree, isLeading = true): Tree {
  if (tree.type === 'group' && tree.operand.type === 'divide') return ungroupFractions(tree.operand);
  if (tree.type !== 'multiply' && tree.type !== 'add' && tree.type !== 'subtract') {
    return mapChildren(tree, (child) => ungroupFractions(child, tree.type !== 'negate'));
  }
  const left = ungroupFractions(tree.left, isLeading);
  const right = ungroupFractions(tree.right, false);
  const factor = ungroup(left);
  const hasLeadingMinus = isLeading && tree.type === 'multiply' && factor.type === 'negate' && holdsBar(factor.operand);
  return hasLeadingMinus ? negate({ ...tree, left: factor.operand, right }) : { ...tree, left, right };
}

function stepToTex(text: string): string | undefined {
  const [opening = '', sign] = /^\s*([=≈])/.exec(text) ?? [];
  const tex = answerToTex('set', text.slice(opening.length));
  return tex && sign ? `${sign === '=' ? '=' : '\\approx'} ${tex}` : tex;
}
