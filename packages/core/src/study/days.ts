/** A date on the student's own calendar, as `2027-06-10`. Days compare and sort as text. */
export type Day = string;

export const DAY_MS = 86_400_000;

export function utcDay(timeMs: number): Day {
  return new Date(timeMs).toISOString().slice(0, 10);
}

/** `utcOffsetMinutes` is the zone's offset at that instant: 120 in Paris in summer. */
export function localDay(timeMs: number, utcOffsetMinutes: number): Day {
  return utcDay(timeMs + utcOffsetMinutes * 60_000);
}

export function compareDays(a: Day, b: Day): number {
  return a < b ? -1 : Number(a > b);
}

// The arithmetic below is done in UTC, where every day lasts 24 hours.

export function addDays(day: Day, count: number): Day {
  return utcDay(Date.parse(day) + count * DAY_MS);
}

/** Negative when `to` comes before `from`. */
export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Monday is 1 and Sunday is 7. */
export function isoWeekday(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}
