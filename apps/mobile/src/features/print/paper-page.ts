import { GRADE_NAMES } from '@cahier/core/content/grades';
import type { Exercise, ExerciseQuestion, Response } from '@cahier/core/content/items';
import { questionKey } from '@cahier/core/exams/answers';
import { LANGUAGE_POINTS, PAPER_POINTS } from '@cahier/core/exams/blueprints';
import { firstNumberOf, type Paper, type PaperSection, sectionsOf } from '@cahier/core/exams/paper';
import { worthOf } from '@cahier/core/exams/scale';
import { rightChoices, shuffledChoices } from '@cahier/core/practice/check-reply';
import { formatNumber, joinFacts } from '../../i18n/format';
import { answerStrings } from '../answer/strings';
import { examStrings } from '../exams/strings';
import { documentMarkup } from './document-markup';
import { type Content, tag } from './markup';
import { printablePage } from './page';

type Side = 'questions' | 'solutions';

const t = { ...examStrings.fr, answer: answerStrings.fr };
const TITLES: Record<Side, string> = {
  questions: 'Bac blanc de mathématiques',
  solutions: 'Bac blanc de mathématiques\u00A0: corrigé',
};
const SCHEME = `Barème indicatif sur ${PAPER_POINTS}, dont ${LANGUAGE_POINTS}\u00A0points pour la maîtrise de la langue.`;

const points = (value: number) => tag('span', { class: 'points' }, t.answer.points(formatNumber(value, 'fr', 2)));
const row = (marker: Content, content: Content, end?: Content) =>
  tag('div', { class: 'row' }, marker, tag('div', {}, content), end);
const box = (isTicked = false) => tag('span', {}, isTicked ? '■' : '□');

export function paperPage(paper: Paper, side: Side): string {
  const { grade, minutes, allowsCalculator } = paper.blueprint;
  const conditions = joinFacts(GRADE_NAMES[grade], t.hours(minutes), t.calculator(allowsCalculator));
  const header = tag(
    'header',
    {},
    tag('h1', {}, TITLES[side]),
    tag('p', {}, conditions),
    tag('p', { class: 'note' }, SCHEME),
  );
  const sections = sectionsOf(paper).map((section) => {
    const exercises = section.exercises.map((exercise) => exerciseMarkup(exercise, section, side));
    return tag('section', {}, tag('h2', {}, `${t.section(section.number)} `, points(section.points)), exercises);
  });
  return printablePage(TITLES[side], header, sections);
}

function exerciseMarkup(exercise: Exercise, section: PaperSection, side: Side): Content {
  const isProblem = section.number > 0;
  const statement = documentMarkup(exercise.statement);
  const questions = exercise.questions.map((question, index) => {
    const asked = [
      !isProblem && index === 0 && statement,
      documentMarkup(question.prompt),
      choicesMarkup(question.response, questionKey(exercise, index), side),
    ];
    const number = tag('b', {}, `${firstNumberOf(exercise, section) + index}.`);
    const content = [tag('div', { class: 'question' }, asked), side === 'solutions' && solutionMarkup(question)];
    const lead = question.lead && tag('div', { class: 'lead' }, documentMarkup(question.lead));
    return [lead, row(number, content, points(worthOf([question])))];
  });
  return [isProblem && statement, questions];
}

function choicesMarkup(response: Response | undefined, seed: string, side: Side): Content {
  if (!response || response.kind === 'typed') return undefined;
  const option = (isRight: boolean, text: Content) => row(box(side === 'solutions' && isRight), text);
  return [
    response.kind === 'trueFalse' && [option(response.truth, t.answer.true), option(!response.truth, t.answer.false)],
    shuffledChoices(response, seed).map(([index, text]) =>
      option(rightChoices(response).includes(index), documentMarkup(text)),
    ),
  ];
}

function solutionMarkup({ steps, rubric, points: checked = 0 }: ExerciseQuestion): Content {
  const scheme = [
    checked > 0 && row(box(), 'Mon résultat est juste.', points(checked)),
    rubric.map((criterion) => row(box(), documentMarkup(criterion.text), points(criterion.points))),
  ];
  return tag('blockquote', {}, steps.map(documentMarkup), rubric.length > 0 && tag('div', { class: 'note' }, scheme));
}
