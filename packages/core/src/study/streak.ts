import { addDays, type Day } from './days.ts';
import type { Records } from './records.ts';

export interface Streak {
  /** Consecutive active days, ending today or yesterday: a streak is not broken at breakfast. */
  days: number;
  /** The last seven days, ending today. */
  week: { day: Day; active: boolean }[];
}

export function streakOf({ activeDays }: Pick<Records, 'activeDays'>, today: Day): Streak {
  const last = today in activeDays ? today : addDays(today, -1);
  let days = 0;
  while (addDays(last, -days) in activeDays) days += 1;
  const week = Array.from({ length: 7 }, (_, index) => addDays(today, index - 6));
  return { days, week: week.map((day) => ({ day, active: day in activeDays })) };
}
