import type { Criterion, Exercise, ExerciseQuestion } from '../content/items.ts';
import { finalAnswersOnly } from '../practice/reply.ts';
import { apportion, sumPoints } from './points.ts';

/** For a question to which its author gave no points. */
const USUAL_POINTS = 0.5;
const USUAL_CRITERION: Criterion = {
  points: USUAL_POINTS,
  text: { blocks: [{ type: 'paragraph', content: ['Ma réponse correspond à la correction.'] }], glyphs: {} },
};

/** The checked response's points, then each criterion's. */
const weightsOf = ({ points = 0, rubric }: ExerciseQuestion) => [points, ...rubric.map((each) => each.points)];

export function worthOf(questions: readonly ExerciseQuestion[]): number {
  return sumPoints(questions.flatMap(weightsOf));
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
  return exercises.map((exercise, index) => {
    const { questions } = exercise;
    const worths = apportion(
      shares[index] ?? 0,
      questions.map((question) => worthOf([question])),
    );
    return { ...exercise, questions: questions.map((question, at) => scaleQuestion(worths[at] ?? 0, question)) };
  });
}

function scaleQuestion(worth: number, question: ExerciseQuestion): ExerciseQuestion {
  const weights = weightsOf(question);
  const [points, ...criteria] = question.response
    ? apportion(worth, weights)
    : [0, ...apportion(worth, weights.slice(1))];
  return { ...question, points, rubric: question.rubric.map(({ text }, at) => ({ text, points: criteria[at] ?? 0 })) };
}
