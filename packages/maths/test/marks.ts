import { checkWorking } from '../src/working/check-working.ts';

const MARKS = { ok: '✓', wrong: '✗', undecided: '?', unreadable: '!', comment: '·' };

/** Lines are separated by ` | `. The result has one mark for each line after the start. */
export function marksOf(working: string, options = {}) {
  const { lines } = checkWorking({ lines: working.split(' | '), final: true, ...options });
  return lines
    .slice(1)
    .map(({ status }) => MARKS[status])
    .join('');
}
