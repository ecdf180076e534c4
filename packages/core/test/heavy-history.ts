import { type Change, recordsOf } from '../src/study/changes.ts';
import { addDays, type Day } from '../src/study/days.ts';
import { listRecords, mergeInto } from '../src/study/merge.ts';
import { NO_RECORDS, type StudyRecord } from '../src/study/records.ts';
import { quiz } from './study-fixtures.ts';

const DAYS = 3 * 365;

/** Three years with no day off: 30 cards, 20 checked answers and 2 exercises a day, and a quiz every other day. */
export function heavyHistory(lastDay: Day): StudyRecord[] {
  let ids = 0;
  const newId = () => (ids++).toString(36).padStart(14, '0');
  const records = Array.from({ length: DAYS }, (_, index) => {
    const each = (count: number, change: (turn: number) => Change) =>
      Array.from({ length: count }, (_, turn) => change(index * count + turn));
    const changes = [
      ...each(30, (turn) => ({ type: 'rateCard', cardId: `t-suites-carte-${turn % 600}`, rating: 'good' })),
      ...each(2, (turn) => ({ type: 'markItem', itemId: `t-suites-exercice-${turn % 900}`, state: 'solved' })),
      ...each(index % 2, () => quiz(9, 12)),
      ...each(20, (turn) => ({
        type: 'recordAttempt',
        itemId: `t-suites-gamme-${turn % 400}`,
        skills: [`t-suites-limite-${Math.floor(turn / 4) % 300}`],
        seed: 1_000_000_000 + turn,
        verdict: 'correct',
        aided: false,
      })),
    ];
    const today = addDays(lastDay, index + 1 - DAYS);
    return recordsOf(changes, { records: NO_RECORDS, today, now: Date.parse(today), newId });
  });
  return listRecords(mergeInto(NO_RECORDS, records.flat()));
}
