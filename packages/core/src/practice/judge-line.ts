import { checkAnswer } from '@cahier/maths/answers/check-answer';
import type { Reason } from '@cahier/maths/answers/reasons';
import { checkWorking } from '@cahier/maths/working/check-working';
import { finalAnswerOf } from '@cahier/maths/working/final-answer';
import type { LineResult, Mistake } from '@cahier/maths/working/results';
import type { Field } from '../content/items.ts';

export type Remark =
  /** The final answer. */
  | { status: 'right' }
  /** A sound line of working. `reason` says why it is not the answer yet. */
  | { status: 'follows'; reason?: Reason; needsConclusion?: boolean }
  /** A line of working that could be neither established nor refuted. */
  | { status: 'unchecked' }
  /** `knownMistake` is an index into the field's mistakes. */
  | { status: 'wrong'; knownMistake?: number; mistake?: Mistake; reason?: Reason }
  /** Unreadable, undecided or in the wrong form: it costs nothing, and stays in the input. */
  | { status: 'again'; reason?: Reason };

/**
 * One button serves for working and for the answer, so this decides which of the two a line is.
 * `earlier` holds the sound lines before it.
 */
export function judgeLine(field: Field<unknown>, earlier: string[], line: string): Remark {
  const { spec, start } = field;
  if (start === undefined) return judgeAnswer(field, line);

  const asAnswer = judgeAnswer(field, finalAnswerOf(spec.kind, line, spec.round !== undefined));
  if (asAnswer.status === 'right') return asAnswer;

  const judgeStep = (final: boolean): LineResult | undefined =>
    checkWorking({ lines: [start, ...earlier, line], domain: spec.domain, final }).lines.at(-1);
  // "x = 3 ou x = −2" may still be sorted against the domain. A set or an interval is handed in.
  const isHandedIn = /[{[\]∅ℝ]/.test(line);
  const step = judgeStep(isHandedIn);
  const isWrongForm = asAnswer.status === 'again' && asAnswer.isWrongForm;

  if (step?.status === 'wrong') {
    if (isWrongForm) return { status: 'again', reason: asAnswer.reason };
    return { ...(asAnswer.status === 'wrong' && asAnswer), status: 'wrong', mistake: step.mistake };
  }
  const isWorking = !isHandedIn && (step?.status === 'ok' || /[=<>≤≥]/.test(line));
  if (!isWorking) return asAnswer;
  if (step?.status === 'unreadable')
    return asAnswer.status === 'wrong' ? asAnswer : { status: 'again', reason: step.reason };
  if (step?.status !== 'ok') return { status: 'unchecked' };
  return {
    status: 'follows',
    reason: isWrongForm ? asAnswer.reason : undefined,
    needsConclusion: judgeStep(true)?.status === 'wrong',
  };
}

function judgeAnswer({ spec, mistakes }: Field<unknown>, given: string): Remark & { isWrongForm?: boolean } {
  const { verdict, reason } = checkAnswer(spec, given);
  if (verdict === 'correct') return { status: 'right' };
  if (verdict !== 'incorrect') return { status: 'again', reason, isWrongForm: verdict === 'wrongForm' };

  const known = mistakes.findIndex(
    ({ given: expected }) => checkAnswer({ ...spec, expected, form: 'any' }, given).verdict === 'correct',
  );
  return { status: 'wrong', reason, knownMistake: known < 0 ? undefined : known };
}
