import type { AnswerSpec } from '@cahier/maths/answers/spec';
import { evaluateExact } from '@cahier/maths/evaluate/exact';
import { evaluateFloat } from '@cahier/maths/evaluate/float';
import { roundTo } from '@cahier/maths/evaluate/rational';
import { readMaths } from '@cahier/maths/read/read-maths';

/** The answer as the solution shows it. An author may store the exact value of one that is asked rounded. */
export function shownAnswer({ expected, round }: AnswerSpec): string {
  const read = readMaths(expected);
  if (round === undefined || !read.ok) return expected;
  const exact = evaluateExact(read.tree, {});
  const value = exact ? roundTo(exact, round).valueOf() : evaluateFloat(read.tree, {});
  return Number.isFinite(value) ? value.toFixed(round).replace('.', ',') : expected;
}
