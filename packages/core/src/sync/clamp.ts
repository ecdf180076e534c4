import { type Day, localDay, utcDay } from '../study/days.ts';
import { distinctAttempts } from '../study/merge.ts';
import type { StudyRecord } from '../study/records.ts';
import { replayCard, worstByDay } from '../study/scheduling.ts';

/** Honest clocks differ by this much. */
const TOLERANCE_MS = 60_000;
const FURTHEST_ZONE_MINUTES = 14 * 60;

/** Brings a record dated in the future back to `now`. Any other record is returned as it is. */
export function clampTo(now: number): (record: StudyRecord) => StudyRecord {
  const latestDay = localDay(now, FURTHEST_ZONE_MINUTES);
  let corrections = 0;
  function corrected<Value>(value: Value): Value {
    corrections += 1;
    return value;
  }
  const clampTime = (time: number) => (time <= now + TOLERANCE_MS ? time : corrected(now));
  const clampDay = (day: Day) => (day <= latestDay ? day : corrected(utcDay(now)));

  return (record) => {
    const before = corrections;
    const value = mapDates(record, clampTime, clampDay);
    return corrections === before ? record : ({ ...record, value } as StudyRecord);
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
