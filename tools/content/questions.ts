import type { ExerciseBody, ItemBody, Response } from '@cahier/core/content/items';
import type { SourceText } from '@cahier/core/content/source';

/** A quiz question is an exercise with one question, whose one step is its explanation. */
export function asExercise(body: ItemBody<SourceText>): ExerciseBody<SourceText> {
  if (body.type === 'exercise') return body;
  if (body.type !== 'question') throw new Error(`A ${body.type} asks no question.`);
  return {
    statement: body.prompt,
    questions: [{ response: body.response, steps: [body.explanation], hints: [], rubric: [] }],
  };
}

export function rightChoices(response: Response<SourceText>): number[] {
  if (response.kind === 'multiple') return response.correctIndexes;
  return response.kind === 'typed' || response.correctIndex === null ? [] : [response.correctIndex];
}
