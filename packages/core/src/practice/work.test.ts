import { checkAnswer } from '@cahier/maths/answers/check-answer';
import { readBody } from '../content/body/read-body.ts';
import { typeText } from '../keypad/type-text.ts';
import { dealDrill } from './deal-drill.ts';
import { isFinished, questionKeys, resumeWork } from './exercise-work.ts';
import { checkWork, NO_WORK, revealStep } from './question-work.ts';
import { answerQuiz, nextQuestion, startQuiz } from './quiz-run.ts';
import { choose, EMPTY_REPLY, editEntry } from './reply.ts';
import { shownAnswer } from './shown-answer.ts';

const exercise = (...lines) => readBody('exercise', lines.join('\n')).body;
const writing = (holder, text) => ({ ...holder, reply: editEntry(holder.reply, (entry) => typeText(entry, text)) });

describe('skill evidence', () => {
  const [question] = exercise(
    'Calculer.',
    '@réponse nombre : 6',
    '@indice Multiplie.',
    '@étape Un.',
    '@étape Deux.',
  ).questions;
  const answer = (work, text) => checkWork(question, writing(work, text));

  it('is unaided only at a first try with no help', () => {
    expect(answer(NO_WORK, '6').evidence).toEqual({ verdict: 'correct', aided: false });
    for (const help of [{ hintsShown: 1 }, { stepsShown: 1 }, { askedTutor: true }]) {
      expect(answer({ ...NO_WORK, ...help }, '6').evidence).toEqual({ verdict: 'correct', aided: true });
    }
  });

  it('counts one failure for several wrong tries', () => {
    const first = answer(NO_WORK, '5');
    const second = answer(first.work, '7');
    expect([first, second, answer(second.work, '6')].map((turn) => turn.evidence)).toEqual([
      { verdict: 'wrong', aided: false },
      undefined,
      { verdict: 'correct', aided: true },
    ]);
  });

  it('ignores an answer in the wrong form', () => {
    expect(answer(NO_WORK, '2*3')).toMatchObject({ outcome: 'open', evidence: undefined, work: { wrongTries: 0 } });
  });

  it('counts reading the whole solution as a failure', () => {
    const first = revealStep(question, NO_WORK);
    expect([first.evidence, revealStep(question, first.work).evidence]).toEqual([
      undefined,
      { verdict: 'wrong', aided: true },
    ]);
  });
});

it('goes from blank to blank, and is right once all are', () => {
  const [question] = exercise('[[a]] [[b]]', '@trou a nombre : 1', '@trou b nombre : 2', '@étape Un.').questions;
  const first = checkWork(question, writing(NO_WORK, '1'));
  expect(first).toMatchObject({ outcome: 'open', work: { reply: { focus: 1 } } });
  expect(checkWork(question, writing(first.work, '2')).outcome).toBe('right');
});

it.each([
  [['@bon a', '@bon b', '@mauvais c'], { chosen: [1, 0] }, 'right'],
  [['@bon a', '@bon b', '@mauvais c'], { chosen: [0] }, 'wrong'],
  [['@bon a', '@bon b', '@mauvais c'], { chosen: [0, 1, 2] }, 'wrong'],
  [['@faux', '@mauvais a', '@bon b'], { truth: false }, 'open'],
  [['@faux', '@mauvais a', '@bon b'], { truth: false, chosen: [0] }, 'wrong'],
  [['@faux', '@mauvais a', '@bon b'], { truth: true, chosen: [1] }, 'wrong'],
  [['@faux', '@mauvais a', '@bon b'], { truth: false, chosen: [1] }, 'right'],
])('marks %j answered %j as %s', (response, reply, outcome) => {
  const [question] = exercise('Énoncé', ...response, '@étape Un.').questions;
  expect(checkWork(question, { ...NO_WORK, reply: { ...EMPTY_REPLY, ...reply } }).outcome).toBe(outcome);
});

it('keeps saved work through a correction, except on the question whose answer changed', () => {
  const version = (answer) =>
    exercise(
      '@question A',
      '@réponse nombre : 1',
      '@étape Un.',
      '@question B',
      `@réponse nombre : ${answer}`,
      '@étape Deux.',
    );
  const done = { ...NO_WORK, isRight: true };
  const saved = { work: { current: 1, questions: { 0: done, 1: done } }, keys: questionKeys(version(2)) };
  expect(isFinished(version(2), resumeWork(version(2), saved))).toBe(true);
  expect(resumeWork(version(3), saved)).toEqual({ current: 1, questions: { 0: done } });
});

describe('a quiz', () => {
  const question = (id, ...lines) => ({
    id,
    skills: ['s'],
    ...readBody('question', ['Q', ...lines, '@explication E'].join('\n')).body,
  });
  const questions = [question('a', '@réponse nombre, tolérance 0,01 : 0,5'), question('b', '@bon oui', '@mauvais non')];
  const start = (isRetry = false) => startQuiz({ chapterId: 'c', chapterVersion: 4, isRetry, seed: 1 });

  it.each([
    ['0,5', 'right'],
    ['0,51', 'right'],
    ['0.49', 'right'],
    ['0,511', 'wrong'],
    ['0,5+', 'open'],
  ])('marks %s as %s', (given, outcome) => {
    expect(answerQuiz(writing(start(), given), questions).outcome).toBe(outcome);
  });

  it('makes an attempt with its last answer, and takes no second try', () => {
    const first = answerQuiz(writing(start(), '1/2'), questions);
    expect(first.changes.map(({ type }) => type)).toEqual(['recordAttempt']);
    expect(answerQuiz(writing(first.run, '3'), questions).changes).toEqual([]);

    const run = nextQuestion(first.run);
    const last = answerQuiz({ ...run, reply: choose(questions[1].response, run.reply, 1) }, questions);
    expect(last.changes[1]).toEqual({
      type: 'finishQuiz',
      chapterId: 'c',
      chapterVersion: 4,
      isRetry: false,
      answers: [
        { questionId: 'a', given: '1/2', correct: true },
        { questionId: 'b', given: '2', correct: false },
      ],
    });
  });

  it('gives no mastery for a retry', () => {
    expect(answerQuiz(writing(start(true), '0,5'), questions).changes[0]).toMatchObject({
      verdict: 'correct',
      aided: true,
    });
  });
});

it.each([
  ['2/3', 2, '0,67'],
  ['1,005', 2, '1,01'],
  ['ln(2)', 3, '0,693'],
  ['0,3', 2, '0,30'],
])('shows %s, asked to %i decimals, as %s, which is accepted', (expected, round, shown) => {
  const spec = { kind: 'number', expected, round };
  expect([shownAnswer(spec), checkAnswer(spec, shown).verdict]).toEqual([shown, 'correct']);
});

it('deals every drill before any comes back, each time with a new seed', () => {
  const dealt = [0, 1, 2, 3].map((turn) => dealDrill(['a', 'b', 'c'], 9, turn));
  expect(
    dealt
      .slice(0, 3)
      .map(({ drill }) => drill)
      .sort(),
  ).toEqual(['a', 'b', 'c']);
  expect(new Set(dealt.map(({ seed }) => seed)).size).toBe(4);
});
