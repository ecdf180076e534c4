import type { Criterion, Exercise, ExerciseQuestion } from '../content/items.ts';
import { finalAnswersOnly } from '../practice/reply.ts';
import { apportion, sumPoints } from './points.ts';

/** For a question to which its author gave no points. */
const USUAL_POINTS = 0.5;
const USUAL_CRITERION: Criterion = {
  points: USUAL_POINTS,
  text: { blocks: [{ type: 'paragraph', content: ['Ma réponse correspond à la correction.'] }], glyphs: {} },
};

/** The points of the response, if there is one, then those of each criterion. */
function getWeights({ response, points = 0, rubric }: ExerciseQuestion): number[] {
  const criterionPoints = rubric.map((criterion) => criterion.points);
  return response ? [points, ...criterionPoints] : criterionPoints;
}

export function worthOf(questions: readonly ExerciseQuestion[]): number {
  return sumPoints(questions.flatMap(getWeights));
}

/** Final answers only, no hints, and something to earn on every question. */
export function forExam(exercise: Exercise): Exercise {
  const questions = exercise.questions.map(({ response, points, rubric, ...question }): ExerciseQuestion => {
    if (!response) return { ...question, hints: [], rubric: rubric.length > 0 ? rubric : [USUAL_CRITERION] };
    const checkedPoints = points ?? (rubric.length > 0 ? 0 : USUAL_POINTS);
    return { ...question, hints: [], rubric, response: finalAnswersOnly(response), points: checkedPoints };
  });
  return { ...exercise, questions };
}

/** The exercises with their points rewritten to total `points`. Without `weights`, each keeps its proportion. */
export function scaleTo(
  points: number,
  exercises: Exercise[],
  weights = exercises.map(({ questions }) => worthOf(questions)),
): Exercise[] {
  const shares = apportion(points, weights);
  return exercises.map((exercise, index) => scaleExercise(shares[index] ?? 0, exercise));
}

/** Apportions `points` over all the responses and criteria at once, so that each keeps a share. */
function scaleExercise(points: number, exercise: Exercise): Exercise {
  const remainingShares = apportion(points, exercise.questions.flatMap(getWeights));
  const takeShare = () => remainingShares.shift() ?? 0;
  const questions = exercise.questions.map((question) => ({
    ...question,
    points: question.response ? takeShare() : 0,
    rubric: question.rubric.map(({ text }) => ({ text, points: takeShare() })),
  }));
  return { ...exercise, questions };
}
