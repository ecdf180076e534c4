import { createItem } from '../../test/coach-fixtures.ts';
import { createPaper } from '../../test/exam-fixtures.ts';
import { chapterOf, studied } from '../../test/study-fixtures.ts';
import { payloadSchema } from '../api/sync.ts';
import { EMPTY_ENTRY } from '../keypad/entry.ts';
import { typeText } from '../keypad/type-text.ts';
import { EMPTY_REPLY } from '../practice/reply.ts';
import { listRecords } from '../study/merge.ts';
import { confirmEntry, countLooseEnds } from './answers.ts';
import { handIn, recordMarks } from './marking.ts';
import { breakDown } from './results.ts';
import { secondsLeft, startSitting } from './sitting.ts';

const HOUR_MS = 3_600_000;
const paper = createPaper('terminale', [
  'Factoriser.\n@réponse expression, factorisée : x(x+1)\n@points 5\n@étape Un.',
  'Donner a et b.\n@réponse nombre : 1\n@réponse nombre : 2\n@points 5\n@étape Un.',
  'Est-ce vrai ?\n@vrai\n@points 1\n@étape Oui.\n@barème 3 : Prouvé.\n@barème 1 : Conclu.',
  'Choisir.\n@bon Oui\n@mauvais Non\n@points 5\n@étape Oui.',
]);
const typeReply = (...texts) => ({
  ...EMPTY_REPLY,
  fields: { ...texts.map((text) => ({ lines: [], entry: typeText(EMPTY_ENTRY, text) })) },
});
const createSitting = (...replies) => ({
  ...startSitting('attempt', paper, 0),
  replies: Object.fromEntries(replies.map((reply, index) => [`exercise-${index + 1}/0`, reply])),
});
const answeredSitting = createSitting(typeReply('(x+1)x'), typeReply('1', '3'), { ...EMPTY_REPLY, truth: true });

describe('before the paper is handed in', () => {
  const { response } = paper.problems[0].questions[0];

  test.each(['x(x+1)', 'x(x+2)', 'x+x^2'])('the readable answer %s gets no verdict', (text) => {
    expect(confirmEntry(response, typeReply(text))).toEqual({ reply: typeReply(text), isDone: true });
  });

  test('an unreadable answer is rejected', () => {
    expect(confirmEntry(response, typeReply('x+'))).toMatchObject({
      isDone: false,
      reply: { fields: { 0: { remark: { status: 'again' } } } },
    });
  });

  test('blank and unreadable answers are counted', () => {
    expect(countLooseEnds(paper, createSitting(typeReply('x+'), typeReply('1')))).toEqual({ blank: 2, unreadable: 1 });
  });
});

test('each field earns its share, and the wrong form earns nothing', () => {
  const getCheckedPoints = (sitting) =>
    handIn(paper, sitting, HOUR_MS).changes[0].attempt.parts.map((part) => part.checked.points);
  expect(getCheckedPoints(answeredSitting)).toEqual([4.5, 2.25, 1, 0]);
  expect(getCheckedPoints(createSitting(typeReply('x+x^2')))).toEqual([0, 0, 0, 0]);
});

test('handing in records evidence for the problems that were tried', () => {
  const { changes } = handIn(paper, answeredSitting, HOUR_MS);
  expect(changes.slice(1).map(({ itemId, verdict }) => [itemId, verdict])).toEqual([
    ['exercise-1', 'correct'],
    ['exercise-2', 'wrong'],
    ['exercise-3', 'correct'],
  ]);
});

test('the records of a paper match the sync schema', () => {
  const { changes } = handIn(paper, answeredSitting, HOUR_MS);
  const records = listRecords(studied('2027-03-01', changes));
  expect(payloadSchema.parse(records)).toEqual(records);
});

test('rubrics and language are self-marked, and kept apart from the checked points', () => {
  const marked = {
    ...handIn(paper, answeredSitting, HOUR_MS).sitting,
    ticked: { 'exercise-3/0': [0] },
    language: { spelling: 3, syntax: 1 },
  };
  const { attempt } = recordMarks(paper, marked);
  expect(attempt).toMatchObject({
    checked: { points: 7.75, outOf: 14.5 },
    selfMarked: { points: 3.4, outOf: 5.5 },
    durationSeconds: 3600,
  });

  const taught = chapterOf('course', [], { skills: [{ id: 'missed', title: '', prerequisites: [] }] });
  const examChapter = chapterOf('bac', [createItem('exercise', 'exercise-2', { skills: ['missed'] })], {
    role: 'exam',
  });
  expect(breakDown(attempt, [taught, examChapter])).toMatchObject({
    language: { points: 0.65, outOf: 2 },
    toRevise: [taught],
  });
});

test('the clock neither gains from being set back nor runs past the end', () => {
  expect([-HOUR_MS, HOUR_MS, 9 * HOUR_MS].map((now) => secondsLeft(answeredSitting, now))).toEqual([14_400, 10_800, 0]);
  expect(handIn(paper, answeredSitting, 9 * HOUR_MS).changes[0].attempt.durationSeconds).toBe(14_400);
});
