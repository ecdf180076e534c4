import { nextToDo, studyPath } from './course-order';

const chapter = {
  items: [
    { id: 'hard', type: 'exercise', order: 1, level: 3 },
    { id: 'easy', type: 'exercise', order: 2, level: 1 },
    { id: 'card', type: 'card', order: 1 },
    { id: 'sheet', type: 'sheet', order: 1 },
    { id: 'paid', type: 'lesson', order: 2, isPremium: true },
    { id: 'lesson', type: 'lesson', order: 1 },
  ],
};

function next(states, tier, afterId?) {
  const progress = Object.fromEntries(Object.entries(states).map(([id, state]) => [id, { state }]));
  return nextToDo(studyPath(chapter), { progress }, tier, afterId)?.id;
}

test('a chapter is worked through lessons first, and exercises from the easiest', () => {
  expect(studyPath(chapter).map(({ id }) => id)).toEqual(['lesson', 'paid', 'sheet', 'easy', 'hard']);
});

test('what comes next is never locked', () => {
  expect(next({}, 'free', 'lesson')).toBe('sheet');
  expect(next({}, 'premium', 'lesson')).toBe('paid');
});

test('after the last item comes the first that was skipped or failed', () => {
  expect(next({ lesson: 'read', sheet: 'read', easy: 'unsolved' }, 'free', 'hard')).toBe('easy');
});

test('an item never leads to itself', () => {
  expect(next({ lesson: 'read', sheet: 'read', easy: 'solved' }, 'free', 'hard')).toBeUndefined();
});
