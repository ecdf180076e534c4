import fc from 'fast-check';
import type { Change } from '../src/study/changes.ts';
import { RATINGS } from '../src/study/scheduling.ts';
import { mark, quiz, rate } from './study-fixtures.ts';

// Few ids, so that changes collide.
const id = fc.constantFrom('a', 'b');

function exam(id: string, points: number): Change {
  const marks = { checked: { points: 8.5, outOf: 14 }, selfMarked: { points, outOf: 6 } };
  const paper = { grade: 'finalSpec', blueprintId: 'bac', seed: 1, durationSeconds: 3600 } as const;
  return { type: 'markExam', attempt: { id, ...paper, ...marks, parts: [{ itemId: 'problem', ...marks }] } };
}

export const anyChange: fc.Arbitrary<Change> = fc.oneof(
  fc.tuple(id, fc.constantFrom('notStarted', 'solved', 'unsolved')).map((args) => mark(...args)),
  fc.tuple(id, fc.constantFrom(...RATINGS)).map((args) => rate(...args)),
  fc.nat(2).map((score) => quiz(score, 2)),
  fc.tuple(id, fc.nat(6)).map((args) => exam(...args)),
  fc.tuple(id, fc.boolean()).map(([itemId, aided]): Change => {
    return { type: 'recordAttempt', itemId, skills: [itemId, 'c'], seed: 7, verdict: 'correct', aided };
  }),
  fc.constantFrom('light', 'dark').map((value): Change => ({ type: 'setSetting', name: 'theme', value })),
  fc.nat(6).map((day): Change => ({ type: 'setReminder', time: '18:00', weekdays: [day + 1] })),
  fc.tuple(id, fc.boolean()).map(([chapterId, ticked]): Change => ({ type: 'tickChapter', chapterId, ticked })),
  fc.tuple(id, fc.boolean()).map(([id, cancelled]): Change => {
    return { type: 'planTest', test: { id, day: '2027-06-01', chapterIds: ['a'], cancelled } };
  }),
);
