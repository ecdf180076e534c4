import { type AnswerReading, flawOf } from '../answers/read-answer.ts';
import { splitLabel } from '../read/label.ts';
import { withBothSigns, withoutPhrases } from '../read/phrases.ts';
import { readMaths } from '../read/read-maths.ts';
import type { Vocabulary } from '../read/tokens.ts';
import { isExpression } from '../tree/shapes.ts';
import type { Tree } from '../tree/tree.ts';
import { mentions, variablesOf } from '../tree/walk.ts';
import { asCondition } from './resolution.ts';

/** What names a calculation: `A`, `f(x)`, `f'(x)`, `u_(n+1)`. `y = 2x + 1` is an equation. */
const NAME_OF_CALCULATION = /^([A-WΔ]|[a-w]['’′]*\(|[a-w]_)/;

export function readLine(text: string, vocabulary: Vocabulary): AnswerReading {
  const reading = readMaths(withBothSigns(withoutPhrases(text)), vocabulary);
  const error = reading.ok ? flawOf(reading.tree) : undefined;
  return error ? { ok: false, error } : reading;
}

/** Gives an expression for a calculation, and a condition for an equation, an inequality or a system. */
export function readStart(text: string, laterLines: string[]): AnswerReading {
  const { label, rest } = splitLabel(text);
  // `U = RI` is an equation once a later line works on its U.
  const isWorkedOn = label?.length === 1 && laterLines.some((line) => splitLabel(line).rest.includes(label));
  if (label !== undefined && !isWorkedOn && (label === '' || NAME_OF_CALCULATION.test(label))) {
    const named = readLine(rest, {});
    if (named.ok && isExpression(named.tree) && !mentions(named.tree, label.charAt(0))) {
      return isDifferentiated(label, named.tree, laterLines)
        ? { ok: true, tree: { type: 'derivative', operand: named.tree } }
        : named;
    }
  }
  const reading = readLine(text, {});
  if (!reading.ok || isExpression(reading.tree)) return reading;
  const tree = asCondition(reading.tree, variablesOf(reading.tree));
  return tree ? { ok: true, tree } : { ok: false, error: { code: 'wrongKind', kind: 'equation' } };
}

/** Whether `f(x) = …` is followed by `f'(x) = …`, with nothing but definitions of u and v in between. */
function isDifferentiated(label: string, formula: Tree, laterLines: string[]): boolean {
  const [, name, letter = ''] = /^(\w'?)\(([a-z])\)$/.exec(normalizeLabel(label)) ?? [];
  const labels = laterLines.map((line) => normalizeLabel(splitLabel(line).label ?? ''));
  return mentions(formula, letter) && labels.find((next) => !/^[uvw]/.test(next)) === `${name}'(${letter})`;
}

function normalizeLabel(label: string): string {
  return label.replace(/[’′]/g, "'").replace(/\s/g, '');
}
