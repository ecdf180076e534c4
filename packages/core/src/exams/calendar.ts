import type { Grade } from '../content/grades.ts';
import { type Day, daysBetween } from '../study/days.ts';

/** The days of each written maths paper in mainland France. A student sits on one of them. Seconde has none. */
const EXAM_DAYS: Partial<Record<Grade, { first: Day; last: Day }>> = {
  secondSpec: { first: '2027-06-21', last: '2027-06-21' },
  finalSpec: { first: '2027-06-16', last: '2027-06-17' },
};
const NEXT_SCHOOL_YEAR: Day = '2027-09-01';

/** Undefined when the grade has no exam, or once it has passed. */
export function daysToExam(grade: Grade, today: Day): number | undefined {
  const days = EXAM_DAYS[grade];
  return days && days.last >= today ? Math.max(0, daysBetween(today, days.first)) : undefined;
}

/** True for the summer only: the grade's next students have their own exam ahead. */
export function isExamOver(grade: Grade, today: Day): boolean {
  const days = EXAM_DAYS[grade];
  return days !== undefined && days.last < today && today < NEXT_SCHOOL_YEAR;
}
