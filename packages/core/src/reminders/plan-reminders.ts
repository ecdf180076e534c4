import { testedChapters, testsInPreparation } from '../coach/class-tests.ts';
import type { Tier } from '../content/access.ts';
import type { CatalogueChapter } from '../content/catalogue.ts';
import { addDays, type Day, isoWeekday, localDay } from '../study/days.ts';
import type { Records, Reminder } from '../study/records.ts';
import { reviewQueue } from '../study/review-queue.ts';

export const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];

/** Four weeks at least, and well under the 64 that iOS keeps. */
const REMINDER_COUNT = 28;
/** A phone refuses or drops a time that has passed by the moment it is scheduled. */
const LEAST_NOTICE_MS = 60_000;
const DEFAULT_REMINDER: Reminder = { time: '18:00', weekdays: EVERY_WEEKDAY, updatedAt: 0 };

export interface PlannedReminder {
  day: Day;
  /** `HH:mm`, on the student's own clock. */
  time: string;
  /** What Review will hold that day, if the student does nothing until then. */
  cardCount: number;
  /** The next test, from when its preparation starts until its eve. */
  test?: { day: Day; chapterTitles: string[] };
}

interface Student {
  chapters: readonly CatalogueChapter[];
  records: Records;
  tier: Tier;
}

export function reminderOf(records: Records): Reminder {
  return records.reminders.weekly ?? DEFAULT_REMINDER;
}

function reminderDays({ time, weekdays }: Reminder, now: number, utcOffsetMinutes: number): Day[] {
  const earliest = now + LEAST_NOTICE_MS;
  const day = localDay(earliest, utcOffsetMinutes);
  const isTooLate = Date.parse(`${day}T${time}:00Z`) - utcOffsetMinutes * 60_000 < earliest;
  return Array.from({ length: 7 * REMINDER_COUNT }, (_, index) => addDays(day, isTooLate ? index + 1 : index))
    .filter((candidate) => weekdays.includes(isoWeekday(candidate)))
    .slice(0, REMINDER_COUNT);
}

function testAhead(day: Day, chapters: Student['chapters'], records: Records): PlannedReminder['test'] {
  const test = testsInPreparation(records, day).find((planned) => planned.day > day);
  return test && { day: test.day, chapterTitles: testedChapters(test, chapters).map(({ title }) => title) };
}

/** The next reminders, each with its own date and count: a repeating one would give the same count for ever. */
export function planReminders(
  { chapters, records, tier }: Student,
  now: number,
  utcOffsetMinutes: number,
): PlannedReminder[] {
  const reminder = reminderOf(records);
  return reminderDays(reminder, now, utcOffsetMinutes).map((day) => ({
    day,
    time: reminder.time,
    cardCount: reviewQueue(chapters, records, tier, day).length,
    test: testAhead(day, chapters, records),
  }));
}
