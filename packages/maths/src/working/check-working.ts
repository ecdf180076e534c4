import type { UnreadableReason } from '../answers/reasons.ts';
import { toTex } from '../print/to-tex.ts';
import { readRealSet } from '../solve/real-sets.ts';
import type { Tree } from '../tree/tree.ts';
import { mainLetter, variablesOf } from '../tree/walk.ts';
import { combine, OK, UNDECIDED } from './exercise.ts';
import { Follower, TOO_LONG } from './follower.ts';
import { readStart } from './read-line.ts';
import type { LineResult, Working, WorkingResult } from './results.ts';

const MAX_LINES = 40;
const VERDICTS = {
  ok: 'correct',
  comment: 'correct',
  wrong: 'incorrect',
  unreadable: 'unreadable',
  undecided: 'undecided',
} as const;

/** Checks that each line follows from the one before. An unusable start or domain makes line 0 unreadable. */
export function checkWorking(working: Working): WorkingResult {
  const lines = checkLines(working);
  const firstWrongLine = lines.findIndex(({ status }) => status === 'wrong');
  return {
    verdict: VERDICTS[combine(lines).status],
    lines,
    firstWrongLine: firstWrongLine < 0 ? null : firstWrongLine,
  };
}

function checkLines({ lines: [first = '', ...lines], domain: domainText, final }: Working): LineResult[] {
  const withoutStart = (reason: UnreadableReason): LineResult[] => [
    { status: 'unreadable', reason },
    ...lines.map(() => UNDECIDED),
  ];
  const start = readStart(first, lines);
  if (!start.ok) return withoutStart(start.error);
  const domain = domainText ? readRealSet(domainText) : undefined;
  if (domainText && !domain) return withoutStart({ code: 'wrongKind', kind: 'interval' });

  const follower = new Follower({ start: start.tree, letter: mainLetter(variablesOf(start.tree)), domain });
  const results = [
    OK,
    ...lines.map((line, index) =>
      index < MAX_LINES ? follower.check(line, index + 1, final && index === lines.length - 1) : TOO_LONG,
    ),
  ];
  for (const { lineIndex, result } of follower.finish(final)) {
    results[lineIndex] = combine([results[lineIndex] ?? OK, result]);
  }
  return results.map((result, index) => (index === 1 ? attachStart(result, start.tree) : result));
}

/** The student's first line has no line above it on screen, so its counterexample quotes the start. */
function attachStart(result: LineResult, start: Tree): LineResult {
  if (result.status !== 'wrong') return result;
  const { mistake } = result;
  if (mistake.code !== 'solutionLost' && mistake.code !== 'solutionAdded') return result;
  return { status: 'wrong', mistake: { ...mistake, start: toTex(start) } };
}
