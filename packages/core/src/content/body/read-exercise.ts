import type { Criterion, ExerciseBody, ExerciseQuestion } from '../items.ts';
import { CONTENT_LIMITS } from '../limits.ts';
import type { Problem, SourceText } from '../source.ts';
import { type Directive, named, single, splitAtColon } from './directives.ts';
import type { Findings } from './read-fields.ts';
import { RESPONSE_DIRECTIVES, readResponse } from './read-response.ts';

export const EXERCISE_DIRECTIVES = [
  ...RESPONSE_DIRECTIVES,
  'question',
  'lead',
  'hint',
  'step',
  'criterion',
  'points',
] as const;

export function readExercise(
  statement: SourceText,
  directives: Directive[],
  findings: Findings,
): ExerciseBody<SourceText> {
  const groups = groupByQuestion(directives);
  const refuse = (line: number, message: string): void => void findings.problems.push({ line, message });

  if (groups.length > CONTENT_LIMITS.questions)
    refuse(1, `Un exercice a ${CONTENT_LIMITS.questions} questions au plus.`);
  for (const group of groups) {
    if (named(group, 'question').length > 0) continue;
    if (groups.length > 1) refuse(group[0]?.line ?? 1, 'Il manque une @question ici.');
    else if (!statement.text) refuse(1, 'L’énoncé est vide.');
  }
  return { statement, questions: groups.map((group) => readQuestion(group, findings)) };
}

/** A question starts at its `@partie` if it has one, else at its `@question`. */
function groupByQuestion(directives: Directive[]): Directive[][] {
  let current: Directive[] = [];
  const groups = [current];
  for (const directive of directives) {
    const previous = current.at(-1);
    const starts = directive.name === 'lead' || (directive.name === 'question' && previous?.name !== 'lead');
    if (starts && previous) {
      current = [];
      groups.push(current);
    }
    current.push(directive);
  }
  return groups;
}

function readQuestion(directives: Directive[], findings: Findings): ExerciseQuestion<SourceText> {
  const { problems } = findings;
  const line = directives[0]?.line ?? 1;
  const points = single(directives, 'points', problems);
  const question: ExerciseQuestion<SourceText> = {
    lead: single(directives, 'lead', problems)?.content,
    prompt: single(directives, 'question', problems)?.content,
    response: readResponse(directives, findings),
    points: points && readPoints(points.content.text, points.line, problems),
    hints: named(directives, 'hint').map((hint) => hint.content),
    steps: named(directives, 'step').map((step) => step.content),
    rubric: named(directives, 'criterion').flatMap((criterion) => readCriterion(criterion, problems) ?? []),
  };

  const { response, rubric, steps } = question;
  if (steps.length === 0) problems.push({ line, message: 'Cette question n’a aucune @étape de solution.' });
  if (points && !response)
    problems.push({ line: points.line, message: '@points note une réponse vérifiée. Ici, utiliser @barème.' });
  if (response?.kind === 'trueFalse' && response.choices.length + rubric.length === 0) {
    problems.push({ line, message: 'Un vrai ou faux se justifie : ajouter des choix (@bon, @mauvais) ou un @barème.' });
  }
  return question;
}

function readCriterion({ content, line }: Directive, problems: Problem[]): Criterion<SourceText> | undefined {
  const parts = splitAtColon(content, /:/);
  if (parts) return { points: readPoints(parts.head, line, problems), text: parts.rest };
  problems.push({ line, message: 'Un critère s’écrit « @barème 0,5 : ce qui est attendu ».' });
  return undefined;
}

/** Quarters add up exactly in floating point, so a paper's total is never 19.999. */
function readPoints(text: string, line: number, problems: Problem[]): number {
  const points = /^\d+([.,]\d+)?$/.test(text) ? Number(text.replace(',', '.')) : 0;
  if (points > 0 && points <= 20 && Number.isInteger(points * 4)) return points;
  problems.push({ line, message: `« ${text} » n’est pas un nombre de points : de 0,25 à 20, par quarts de point.` });
  return 0;
}
