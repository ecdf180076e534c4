import type { Grade } from '../content/grades.ts';
import { type Day, daysBetween } from '../study/days.ts';

/** The first day of each written maths paper in mainland France. Seconde has none. */
const EXAM_DAYS: Partial<Record<Grade, Day>> = { secondSpec: '2027-06-21', finalSpec: '2027-06-16' };

/** Undefined when the grade has no exam, or once it has passed. */
export function daysToExam(grade: Grade, today: Day): number | undefined {
  const day = EXAM_DAYS[grade];
  return day && day >= today ? daysBetween(today, day) : undefined;
}
