import type { CatalogueChapter } from '../content/catalogue.ts';
import type { Skill } from '../content/source.ts';
import { compareDays, type Day, daysBetween } from '../study/days.ts';
import type { PlannedTest, Records } from '../study/records.ts';

/** A test takes over the daily session this long before its date. */
export const PREPARATION_DAYS = 14;
export const TEST_LIMITS = { daysAhead: 180, chapters: 100 };

/** Soonest first, those of `day` included. */
export function upcomingTests(records: Pick<Records, 'plannedTests'>, day: Day): PlannedTest[] {
  return Object.values(records.plannedTests)
    .filter((test) => !test.cancelled && test.day >= day)
    .sort((a, b) => compareDays(a.day, b.day));
}

export function testsInPreparation(records: Pick<Records, 'plannedTests'>, day: Day): PlannedTest[] {
  return upcomingTests(records, day).filter((test) => daysBetween(day, test.day) <= PREPARATION_DAYS);
}

export function testedChapters(
  { chapterIds }: Pick<PlannedTest, 'chapterIds'>,
  chapters: readonly CatalogueChapter[],
): CatalogueChapter[] {
  return chapters.filter(({ id }) => chapterIds.includes(id));
}

export function testedSkills(test: PlannedTest, chapters: readonly CatalogueChapter[]): Skill[] {
  return testedChapters(test, chapters).flatMap(({ skills }) => skills);
}

/** Which fields of a test cannot be saved as they are. */
export function testFaults(
  { day, chapterIds }: Pick<PlannedTest, 'day' | 'chapterIds'>,
  today: Day,
): { day: boolean; chapters: boolean } {
  const daysAhead = daysBetween(today, day);
  return {
    day: !(daysAhead >= 0 && daysAhead <= TEST_LIMITS.daysAhead),
    chapters: chapterIds.length === 0 || chapterIds.length > TEST_LIMITS.chapters,
  };
}
