import { type Day, localDay, utcDay } from '../study/days.ts';
import { distinctAttempts } from '../study/merge.ts';
import type { StudyRecord } from '../study/records.ts';
import { replayCard, worstByDay } from '../study/scheduling.ts';

/** Honest clocks differ by this much. */
const TOLERANCE_MS = 60_000;
const FURTHEST_ZONE_MINUTES = 14 * 60;

/** Brings a record dated in the future back to the present. Any other record is returned as it is. */
export type Clamp = (record: StudyRecord) => StudyRecord;

export function clampTo(now: number): Clamp {
  const latestDay = localDay(now, FURTHEST_ZONE_MINUTES);

  return (record) => {
    let isFuture = false;
    const limit = <Value extends Day | number>(value: Value, latest: Value, present: () => Value): Value => {
      if (value <= latest) return value;
      isFuture = true;
      return present();
    };
    const value = mapDates(
      record,
      (time) => limit(time, now + TOLERANCE_MS, () => now),
      (day) => limit(day, latestDay, () => utcDay(now)),
    );
    return isFuture ? ({ ...record, value } as StudyRecord) : record;
  };
}

/** Visits every date on which something was done. The day of a planned test is not one. */
function mapDates(
  { entity, value }: StudyRecord,
  time: (time: number) => number,
  day: (day: Day) => Day,
): StudyRecord['value'] {
  switch (entity) {
    case 'cards': {
      const history = Object.entries(value.ratings);
      return replayCard(value.cardId, worstByDay(history.map(([rated, rating]) => [day(rated), rating])));
    }
    case 'quizAttempts':
      return { ...value, finishedAt: time(value.finishedAt) };
    case 'activeDays':
      return { day: day(value.day) };
    case 'evidence': {
      const attempts = value.attempts.map((attempt) => ({ ...attempt, at: time(attempt.at) }));
      return { ...value, day: day(value.day), attempts: distinctAttempts(attempts) };
    }
    case 'examAttempts':
      return { ...value, day: day(value.day), updatedAt: time(value.updatedAt) };
    default:
      return { ...value, updatedAt: time(value.updatedAt) };
  }
}
