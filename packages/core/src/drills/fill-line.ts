import { evaluateFormula } from '@cahier/maths/formulas/evaluate-formula';
import { embed, printSigned } from '@cahier/maths/formulas/print/embed';
import { type Medium, printValue } from '@cahier/maths/formulas/print/print-value';
import type { KeptLine } from './run-template.ts';

/** Replaces each placeholder of a line by its value. */
export function fillLine({ pieces, placeholders, context }: KeptLine, media: Medium[]): string {
  const filled = placeholders.map(({ formula, isSigned }, index) => {
    const value = evaluateFormula(formula, context);
    const medium = media[index] ?? 'prose';
    return { value, medium, isSigned, bare: isSigned ? printSigned(value, medium) : printValue(value, medium) };
  });

  let text = pieces[0] ?? '';
  filled.forEach(({ value, medium, isSigned, bare }, index) => {
    const piece = pieces[index + 1] ?? '';
    // In `{{f}}{{g}}`, it is the next value that makes a product.
    const after = piece + (filled[index + 1]?.bare ?? '');
    const isFactor = piece === '' && filled[index + 1]?.value.kind === 'maths' && !filled[index + 1]?.isSigned;
    text += (isSigned ? bare : embed(value, bare, { medium, before: text, after: isFactor ? '(' : after })) + piece;
  });
  context.spend(text.length);
  return text;
}
