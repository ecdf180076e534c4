import type { ExerciseBody, ItemBody } from '@cahier/core/content/items';
import { convertQuestionToExercise } from '@cahier/core/content/question-to-exercise';
import type { SourceText } from '@cahier/core/content/source';

/** Throws unless `body` is an exercise or a quiz question. */
export function asExercise(body: ItemBody<SourceText>): ExerciseBody<SourceText> {
  if (body.type === 'exercise') return body;
  if (body.type !== 'question') throw new Error(`A ${body.type} asks no question.`);
  return convertQuestionToExercise(body);
}
