import { lookUp } from '@cahier/maths/formulas/context';
import { FormulaError } from '@cahier/maths/formulas/errors';
import { evaluateFormula } from '@cahier/maths/formulas/evaluate-formula';
import { embed, printSigned, startsLikeNumber } from '@cahier/maths/formulas/print/embed';
import { type Medium, printValue } from '@cahier/maths/formulas/print/print-value';
import type { KeptLine } from './run-template.ts';

const PRODUCT_SIGNS: Record<Medium, string> = { tex: ' \\times ', notation: '*', python: '*', prose: '' };

/** Replaces each placeholder of a line by its value. */
export function fillLine({ pieces, placeholders, context }: KeptLine, media: Medium[]): string {
  const filled = placeholders.map(({ formula, isSigned }, index) => {
    // Nobody writes {{k}} to print k: it was set in another branch, or misspelt.
    if (formula.type === 'variable' && /^\w+$/.test(formula.name) && !lookUp(context, formula.name)) {
      throw new FormulaError(`« ${formula.name} » n’est ni tiré ni posé plus haut.`);
    }
    const value = evaluateFormula(formula, context);
    const medium = media[index] ?? 'prose';
    return { value, medium, isSigned, bare: isSigned ? printSigned(value, medium) : printValue(value, medium) };
  });

  let text = pieces[0] ?? '';
  filled.forEach(({ value, medium, isSigned, bare }, index) => {
    const next = filled[index + 1];
    const piece = pieces[index + 1] ?? '';
    const isNumerator = /\\[dt]?(frac|binom)$/.test(pieces[index] ?? '');
    const touchesNext = piece === '' && !isNumerator;
    const isProduct = touchesNext && value.kind !== 'text' && next?.value.kind === 'maths' && !next.isSigned;
    const after = isProduct ? '(' : piece + (next?.bare ?? '');
    text += isSigned ? bare : embed(value, bare, { medium, before: text, after: isNumerator ? '' : after });
    text += isProduct && startsLikeNumber(next.bare) ? PRODUCT_SIGNS[medium] : piece;
  });
  context.spend(text.length);
  return text;
}
