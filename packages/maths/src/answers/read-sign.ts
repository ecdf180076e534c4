import { withoutPhrases } from '../read/phrases.ts';
import { SYMBOLS } from '../read/vocabulary.ts';
import { negate, ONE } from '../tree/build.ts';
import type { AnswerReading } from './read-answer.ts';

/** Reads the `+` or `-` of a table of signs, as 1 or −1. */
export function readSign(text: string): AnswerReading {
  const symbol = SYMBOLS.get(
    withoutPhrases(text)
      .replace(/positi(f|ve)/i, '+')
      .replace(/négati(f|ve)/i, '-')
      .trim(),
  );
  if (symbol !== '+' && symbol !== '-') return { ok: false, error: { code: 'wrongKind', kind: 'sign' } };
  return { ok: true, tree: symbol === '+' ? ONE : negate(ONE) };
}
