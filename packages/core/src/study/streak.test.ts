import { mark, studied } from '../../test/study-fixtures.ts';
import { addDays, localDay } from './days.ts';
import { NO_RECORDS } from './records.ts';
import { streakOf } from './streak.ts';

const workedOn = (days: string[]) => days.reduce((records, day) => studied(day, [mark('same')], records), NO_RECORDS);

test('one exercise marked on two evenings and just after midnight makes three days', () => {
  const instants = ['2027-01-10T17:00Z', '2027-01-11T17:00Z', '2027-01-11T23:30Z'];
  const records = workedOn(instants.map((instant) => localDay(Date.parse(instant), 60)));
  expect(streakOf(records, '2027-01-12').days).toBe(3);
});

test('has no cap, still stands the next morning, and ends after a day off', () => {
  const records = workedOn(Array.from({ length: 12 }, (_, index) => addDays('2027-03-20', index)));
  const days = ['2027-03-31', '2027-04-01', '2027-04-02'].map((today) => streakOf(records, today).days);
  expect(days).toEqual([12, 12, 0]);
});

test('the strip holds the seven days that end today', () => {
  const { week } = streakOf(workedOn(['2027-01-05', '2027-01-06', '2027-01-11']), '2027-01-12');
  expect(week.map(({ active }) => active)).toEqual([true, false, false, false, false, true, false]);
  expect(week.at(-1)?.day).toBe('2027-01-12');
});
