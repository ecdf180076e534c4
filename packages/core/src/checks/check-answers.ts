import { answerToTex } from '@cahier/maths/answers/answer-tex';
import { checkAnswer } from '@cahier/maths/answers/check-answer';
import type { Judgement } from '@cahier/maths/answers/reasons';
import type { AnswerSpec } from '@cahier/maths/answers/spec';
import { FORM_KEYWORDS, KIND_KEYWORDS } from '../content/body/answer-line.ts';
import type { WrittenAnswer } from '../content/body/read-fields.ts';
import type { Problem } from '../content/source.ts';

const OPTION_KEYWORDS = { tolerance: 'tolérance', domain: 'sur', round: 'arrondi' };

/** The stored answer passes the checker, and each known mistake fails it. */
export function checkStoredAnswer({ spec, line, field }: WrittenAnswer): Problem[] {
  const fault = faultOf(spec, checkAnswer(spec, spec.expected));
  if (fault) return [{ line, message: `La réponse « ${spec.expected} » ${fault}.` }];
  if (field.start && !answerToTex('working', field.start))
    return [{ line, message: `Le @départ « ${field.start} » est illisible.` }];

  return field.mistakes.flatMap(({ given, explanation }) => {
    const { verdict } = checkAnswer(spec, given);
    if (verdict !== 'correct' && verdict !== 'unreadable') return [];
    const cause = verdict === 'correct' ? 'serait acceptée comme bonne réponse' : unreadableAs(spec);
    return { line: explanation.line, message: `L’erreur « ${given} » ${cause}.` };
  });
}

function faultOf(spec: AnswerSpec, { verdict, reason }: Judgement): string | undefined {
  // An exact value may be stored where the student is asked to round it.
  if (verdict === 'correct' || reason?.code === 'roundingWanted') return undefined;
  if (reason?.code === 'faultyQuestion') {
    return reason.field === 'expected'
      ? unreadableAs(spec)
      : `a une option « ${OPTION_KEYWORDS[reason.field]} » inutilisable`;
  }
  if (verdict === 'unreadable') return unreadableAs(spec);
  if (verdict === 'wrongForm')
    return `n’est pas sous la forme ${spec.form ? `« ${FORM_KEYWORDS[spec.form]} »` : 'attendue'}`;
  return 'ne serait pas reconnue juste par le correcteur';
}

function unreadableAs({ kind }: AnswerSpec): string {
  return `ne se lit pas comme une réponse de type « ${KIND_KEYWORDS[kind]} »`;
}
