import { FUNCTIONS } from './vocabulary.ts';

const NAME = /^[|‖]*[a-zA-ZÀ-ÖĀ-žα-ωΑ-Ωℓ][\wÀ-Öà-öĀ-žα-ωΑ-Ω\u0300-\u036f\u20d7₀-ₜ'’′″".·⋅|‖\s]*$/;
const RATIO_OF_ANGLE = /^(cos|sin|tan)[\s(]*[A-ZÀ-Öα-ορ-ω]+\)?$/;
/** `u_(n+1)`, typed without its brackets. */
const NEXT_TERM = /^[uvwUVW]_?n\+1$/;
const LIMIT = /^lim/i;

/**
 * Splits off the name that students put before a value: `x =`, `f'(x) =`, `P(A∩B) ≈`, `AB² =`, or a bare `=`.
 * In `rest` it is replaced by spaces, so that positions still refer to what was typed.
 */
export function splitLabel(text: string): { label?: string; rest: string } {
  let depth = 0;
  let outsideBrackets = '';
  for (let index = 0; index < text.length; index++) {
    const character = text.charAt(index);
    if (character === '(' || character === '{') depth++;
    else if (character === ')' || character === '}') depth--;
    else if (depth === 0 && (character === '=' || character === '≈')) {
      const label = text.slice(0, index).trim();
      if (!isLabel(label, outsideBrackets.trim())) break;
      return { label, rest: ' '.repeat(index + 1) + text.slice(index + 1) };
    } else if (depth === 0) outsideBrackets += character;
  }
  return { rest: text };
}

function isLabel(label: string, outsideBrackets: string): boolean {
  if (label === '' || NEXT_TERM.test(label) || LIMIT.test(label) || /^[A-Z]{2}(²|\^2|\^\(2\))$/.test(label))
    return true;
  const head = /^[a-zA-Z]*/.exec(label)?.[0] ?? '';
  // x(x − 3) = 0 and ln(x) = 2 are equations.
  const isProduct = head.length === 1 && /[+-]/.test(label) && label.includes(head, 1);
  const isFunction = [...FUNCTIONS.keys()].some((name) => head.startsWith(name));
  return NAME.test(outsideBrackets) && !isProduct && (!isFunction || RATIO_OF_ANGLE.test(label));
}
