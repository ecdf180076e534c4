import type { AnswerSpec } from '@cahier/maths/answers/spec';
import { COMPARISONS } from '../functions/arithmetic.ts';
import { call, isCall, nth, type Term } from '../term.ts';
import { readTerm } from './read-term.ts';
import { rewrite } from './shorthands.ts';

const STUDENTS_WORDS = {
  functions: new Set(['exp', 'ln', 'sqrt', 'abs', 'sin', 'cos', 'tan']),
  names: new Set<string>(),
};

export const readNotation = (text: string): Term => readTerm(text, STUDENTS_WORDS);

export function readAnswer({ kind, expected, unit }: AnswerSpec): Term {
  // `+` and `-` become 1 and -1, the values of the claim `signe(…)`.
  if (kind === 'sign' && expected !== '0') return readNotation(`${expected}1`);
  const term = readNotation(unit && expected.endsWith(unit) ? expected.slice(0, -unit.length) : expected);
  if (kind === 'line') return call('droite', ...(isCall(term, 'tuple', 'set') ? term.args : [term]));
  if (kind === 'interval' || kind === 'set') {
    return isCall(term, 'et', 'ou', ...Object.keys(COMPARISONS)) ? rewrite('solutions', [term]) : term;
  }
  return kind !== 'equation' && isCall(term, '=') ? nth(term.args, 1) : term;
}
