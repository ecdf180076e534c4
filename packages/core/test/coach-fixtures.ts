import type { Reach } from '../src/coach/reach.ts';
import { type Student, studentOf } from '../src/coach/student.ts';
import type { CatalogueChapter } from '../src/content/catalogue.ts';
import type { ItemSummary } from '../src/content/items.ts';
import type { ItemType } from '../src/content/source.ts';
import type { Change } from '../src/study/changes.ts';
import { NO_RECORDS, type Records } from '../src/study/records.ts';
import { chapterOf, studied } from './study-fixtures.ts';

export function createItem(type: ItemType, id: string, overrides: Partial<ItemSummary> = {}): ItemSummary {
  return { id, type, title: id, isPremium: false, skills: [], order: 0, ...overrides };
}

/** Skills named `id-1`, `id-2` and so on, each with one drill of two minutes, `id-1-drill`. */
export function createDrillChapter(
  id: string,
  skillCount: number,
  overrides: Partial<CatalogueChapter> = {},
): CatalogueChapter {
  const skills = Array.from({ length: skillCount }, (_, index) => ({
    id: `${id}-${index + 1}`,
    title: '',
    prerequisites: [],
  }));
  const drills = skills.map((skill) => createItem('drill', `${skill.id}-drill`, { skills: [skill.id], minutes: 2 }));
  return chapterOf(id, [], { skills, ...overrides, items: [...drills, ...(overrides.items ?? [])] });
}

let lastSeed = 0;

/** An answer to a new draw of a skill's drill. */
export function recordAnswer(skill: string, verdict: 'correct' | 'wrong' = 'correct', overrides = {}): Change {
  return {
    type: 'recordAttempt',
    itemId: `${skill}-drill`,
    skills: [skill],
    seed: ++lastSeed,
    verdict,
    aided: false,
    ...overrides,
  };
}

export const tickChapter = (chapterId: string): Change => ({ type: 'tickChapter', chapterId, ticked: true });

export function planClassTest(day: string, ...chapterIds: string[]): Change[] {
  return [{ type: 'planTest', test: { id: day, day, chapterIds, cancelled: false } }, ...chapterIds.map(tickChapter)];
}

export function buildRecords(changesByDay: Record<string, Change[]>): Records {
  return Object.entries(changesByDay).reduce((records, [day, changes]) => studied(day, changes, records), NO_RECORDS);
}

export function createStudent(
  today: string,
  chapters: CatalogueChapter[],
  records: Records,
  reach: Reach = { tier: 'premium' },
): Student {
  return studentOf({ chapters, records, reach, today });
}
