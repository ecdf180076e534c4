import type { ExerciseBody, QuestionBody } from './items.ts';

/** A quiz question as an exercise with one question, whose only step is the explanation. */
export function convertQuestionToExercise<Text>({
  prompt,
  response,
  explanation,
}: QuestionBody<Text>): ExerciseBody<Text> {
  return { statement: prompt, questions: [{ response, hints: [], steps: [explanation], rubric: [] }] };
}
