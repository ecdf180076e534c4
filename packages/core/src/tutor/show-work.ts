import type { ShownWork } from '../api/tutor.ts';
import type { ExerciseBody, Field } from '../content/items.ts';
import { type ExerciseWork, workOn } from '../practice/exercise-work.ts';
import { type FieldReply, fieldReply, lineText } from '../practice/reply.ts';
import { TUTOR_LIMITS } from './limits.ts';

/** The student's work as it goes to the tutor, question by question. */
export function showWork({ questions }: ExerciseBody<unknown>, work: ExerciseWork): ShownWork[] {
  return questions.map(({ response }, index) => {
    const { reply, hintsShown, stepsShown } = workOn(work, index);
    const fields = response?.kind === 'typed' ? response.fields : [];
    const lines = fields.map((field, fieldIndex) => linesOf(field, fieldReply(reply, fieldIndex)));
    return { lines, chosen: reply.chosen, truth: reply.truth, hintsShown, stepsShown };
  });
}

/** The line being typed comes last: it is often the one that the student is asking about. */
function linesOf(field: Field<unknown>, { lines, entry }: FieldReply): string[] {
  return [...lines, entry]
    .filter(({ tokens }) => tokens.length > 0)
    .map(({ tokens }) => lineText(field, tokens).slice(0, TUTOR_LIMITS.lineCharacters))
    .slice(-TUTOR_LIMITS.lines);
}
