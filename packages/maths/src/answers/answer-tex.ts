import { toTex } from '../print/to-tex.ts';
import { EQUIVALENCE } from '../read/phrases.ts';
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
    const steps = text
      .split(EQUIVALENCE)
      .filter((step) => step.trim() !== '')
      .map(stepToTex);
    return steps.length === 0 || steps.includes(undefined) ? undefined : steps.join(' \\Leftrightarrow ');
  }
  // A bare four-digit integer may be a year, which takes no thousands separator.
  if (/^\d{4}$/.test(text)) return text;
  const reading = readAsTyped(text, { kind, unit });
  return reading.ok ? toTex(reading.tree) : undefined;
}

function stepToTex(text: string): string | undefined {
  const [opening = '', sign] = /^\s*([=≈])/.exec(text) ?? [];
  const tex = answerToTex('set', text.slice(opening.length));
  return tex && sign ? `${sign === '=' ? '=' : '\\approx'} ${tex}` : tex;
}
