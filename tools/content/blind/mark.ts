import { checkAnswer } from '@cahier/maths/answers/check-answer';
import type { Verdict } from '@cahier/maths/answers/spec';
import type { Entry } from './paper.ts';

export interface Marking {
  agreements: number;
  disagreements: string[];
  unanswered: string[];
  /** Lines that name no key of the paper. */
  strays: string[];
}

const ANSWER_LINE = /^\s*\[?([^\s:[\]]+)\]?\s*:\s*(.*?)\s*$/;

function verdictOf(entry: Entry, given: string): Verdict {
  if (entry.kind === 'typed') return checkAnswer(entry.spec, given).verdict;
  const tidy =
    entry.kind === 'truth' ? given.toLowerCase() : [...given.toUpperCase().replace(/\bET\b|\W/g, '')].sort().join(' ');
  return tidy === entry.expected ? 'correct' : 'incorrect';
}

export function markPaper(entries: Entry[], lines: string[]): Marking {
  const pending = new Map(entries.map((entry) => [entry.key, entry]));
  const marking: Marking = { agreements: 0, disagreements: [], unanswered: [], strays: [] };
  for (const line of lines) {
    const [, key = '', given = ''] = ANSWER_LINE.exec(line) ?? [];
    const entry = pending.get(key);
    pending.delete(key);
    const verdict = entry && verdictOf(entry, given);
    if (!entry) marking.strays.push(line);
    else if (verdict === 'correct') marking.agreements++;
    else marking.disagreements.push(`${key}: solver « ${given} », stored « ${entry.expected} » (${verdict})`);
  }
  return { ...marking, unanswered: [...pending.keys()] };
}
