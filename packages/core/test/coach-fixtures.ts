import type { Reach } from '../src/coach/reach.ts';
import { type Student, studentOf } from '../src/coach/student.ts';
import type { CatalogueChapter } from '../src/content/catalogue.ts';
import type { ItemSummary } from '../src/content/items.ts';
import type { ItemType } from '../src/content/source.ts';
import type { Change } from '../src/study/changes.ts';
import { NO_RECORDS, type Records } from '../src/study/records.ts';
import { chapterOf, studied } from './study-fixtures.ts';

export function itemOf(type: ItemType, id: string, more: Partial<ItemSummary> = {}): ItemSummary {
  return { id, type, title: id, isPremium: false, skills: [], order: 0, ...more };
}

/** Skills named `id-1`, `id-2` and so on, each with one drill of two minutes, `id-1-drill`. */
export function drilledChapter(id: string, skillCount: number, more: Partial<CatalogueChapter> = {}): CatalogueChapter {
  const skills = Array.from({ length: skillCount }, (_, index) => ({
    id: `${id}-${index + 1}`,
    title: '',
    prerequisites: [],
  }));
  const drills = skills.map((skill) => itemOf('drill', `${skill.id}-drill`, { skills: [skill.id], minutes: 2 }));
  return chapterOf(id, [], { skills, ...more, items: [...drills, ...(more.items ?? [])] });
}

let seeds = 0;

/** An answer to a new draw of a skill's drill. */
export function answer(skill: string, verdict: 'correct' | 'wrong' = 'correct', more = {}): Change {
  return {
    type: 'recordAttempt',
    itemId: `${skill}-drill`,
    skills: [skill],
    seed: ++seeds,
    verdict,
    aided: false,
    ...more,
  };
}

export const tick = (chapterId: string): Change => ({ type: 'tickChapter', chapterId, ticked: true });

export function classTest(day: string, ...chapterIds: string[]): Change[] {
  return [{ type: 'planTest', test: { id: day, day, chapterIds, cancelled: false } }, ...chapterIds.map(tick)];
}

export function diary(changesByDay: Record<string, Change[]>): Records {
  return Object.entries(changesByDay).reduce((records, [day, changes]) => studied(day, changes, records), NO_RECORDS);
}

export function studentOn(
  today: string,
  chapters: CatalogueChapter[],
  records: Records,
  reach: Reach = { tier: 'premium' },
): Student {
  return studentOf({ chapters, records, reach, today });
}
