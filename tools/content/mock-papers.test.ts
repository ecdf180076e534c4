import { BLUEPRINTS } from '@cahier/core/exams/blueprints';
import { chooseItems } from '@cahier/core/exams/choose-items';
import { NO_RECORDS } from '@cahier/core/study/records';
import { readCourse } from '@cahier/server/catalogue/read-course';

let chapters;

beforeAll(async () => {
  const course = await readCourse('content', { only: ['t-bac', '1-bac', '1-auto', '2-auto'] });
  chapters = course.chapters.map(({ source, items }) => ({
    ...source,
    status: 'published',
    items: items.map((item) => item.source),
  }));
});

/** Sits successive papers, and returns the problem ids of each paper before the first one that repeats a problem. */
function listPapersUntilRepeat(blueprintId, tier) {
  const blueprint = BLUEPRINTS.find(({ id }) => id === blueprintId);
  const records = { ...NO_RECORDS, examAttempts: {} };
  const papers = [];
  for (let seed = 0; ; seed++) {
    const problemIds = chooseItems(blueprint, seed, { chapters, records, reach: { tier } }).problems.map(
      ({ id }) => id,
    );
    if (papers.flat().some((id) => problemIds.includes(id))) return papers;
    papers.push(problemIds);
    records.examAttempts[seed] = { parts: problemIds.map((itemId) => ({ itemId })) };
  }
}

test.each([
  { blueprintId: 'terminale', tier: 'premium', paperCount: 6, problemCount: 4 },
  { blueprintId: 'terminale', tier: 'free', paperCount: 1, problemCount: 4 },
  { blueprintId: 'premiere', tier: 'premium', paperCount: 4, problemCount: 3 },
  { blueprintId: 'premiere', tier: 'free', paperCount: 1, problemCount: 3 },
])(
  'the course has $paperCount distinct $blueprintId papers for the $tier tier',
  ({ blueprintId, tier, paperCount, problemCount }) => {
    const papers = listPapersUntilRepeat(blueprintId, tier);
    expect(papers.map((problemIds) => problemIds.length)).toEqual(Array(paperCount).fill(problemCount));
  },
);
