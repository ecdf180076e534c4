import { itemOf } from '../../test/coach-fixtures.ts';
import { paperOf } from '../../test/exam-fixtures.ts';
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

const HOUR = 3_600_000;
const paper = paperOf('terminale', [
  'Factoriser.\n@réponse expression, factorisée : x(x+1)\n@points 5\n@étape Un.',
  'Donner a et b.\n@réponse nombre : 1\n@réponse nombre : 2\n@points 5\n@étape Un.',
  'Est-ce vrai ?\n@vrai\n@points 1\n@étape Oui.\n@barème 3 : Prouvé.\n@barème 1 : Conclu.',
  'Choisir.\n@bon Oui\n@mauvais Non\n@points 5\n@étape Oui.',
]);
const typed = (...texts) => ({
  ...EMPTY_REPLY,
  fields: { ...texts.map((text) => ({ lines: [], entry: typeText(EMPTY_ENTRY, text) })) },
});
const sat = (...replies) => ({
  ...startSitting('attempt', paper, 0),
  replies: Object.fromEntries(replies.map((reply, index) => [`exercise-${index + 1}/0`, reply])),
});
const script = sat(typed('(x+1)x'), typed('1', '3'), { ...EMPTY_REPLY, truth: true });

test('while writing, right, wrong and ill-formed answers look alike; only an unreadable one is handed back', () => {
  const { response } = paper.problems[0].questions[0];
  for (const text of ['x(x+1)', 'x(x+2)', 'x+x^2'])
    expect(confirmEntry(response, typed(text))).toEqual({ reply: typed(text), isDone: true });
  expect(confirmEntry(response, typed('x+'))).toMatchObject({
    isDone: false,
    reply: { fields: { 0: { remark: { status: 'again' } } } },
  });
  expect(countLooseEnds(paper, sat(typed('x+'), typed('1')))).toEqual({ blank: 2, unreadable: 1 });
});

test('each field earns its share, and the wrong form earns nothing', () => {
  const checked = (sitting) => handIn(paper, sitting, HOUR).changes[0].attempt.parts.map((part) => part.checked.points);
  expect(checked(script)).toEqual([4.5, 2.25, 0.9, 0]);
  expect(checked(sat(typed('x+x^2')))).toEqual([0, 0, 0, 0]);
});

test('handing in records evidence for the problems that were tried, in a write that the server takes', () => {
  const { changes } = handIn(paper, script, HOUR);
  expect(changes.slice(1).map(({ itemId, verdict }) => [itemId, verdict])).toEqual([
    ['exercise-1', 'correct'],
    ['exercise-2', 'wrong'],
    ['exercise-3', 'correct'],
  ]);
  const records = listRecords(studied('2027-03-01', changes));
  expect(payloadSchema.parse(records)).toEqual(records);
});

test('rubrics and language are self-marked, and kept apart from the checked points', () => {
  const marked = {
    ...handIn(paper, script, HOUR).sitting,
    ticked: { 'exercise-3/0': [0] },
    language: { spelling: 3, syntax: 1 },
  };
  const { attempt } = recordMarks(paper, marked);
  expect(attempt).toMatchObject({
    checked: { points: 7.65, outOf: 14.4 },
    selfMarked: { points: 3.35, outOf: 5.6 },
    durationSeconds: 3600,
  });

  const taught = chapterOf('course', [], { skills: [{ id: 'missed', title: '', prerequisites: [] }] });
  const bank = chapterOf('bac', [itemOf('exercise', 'exercise-2', { skills: ['missed'] })], { role: 'exam' });
  expect(breakDown(attempt, [taught, bank])).toMatchObject({
    language: { points: 0.65, outOf: 2 },
    toRevise: [taught],
  });
});

test('the clock neither gains from being set back nor runs past the end', () => {
  expect([-HOUR, HOUR, 9 * HOUR].map((now) => secondsLeft(script, now))).toEqual([14_400, 10_800, 0]);
  expect(handIn(paper, script, 9 * HOUR).changes[0].attempt.durationSeconds).toBe(14_400);
});
