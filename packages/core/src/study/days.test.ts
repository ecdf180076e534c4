import { addDays, daysBetween, isoWeekday, localDay } from './days.ts';

test.each([
  ['00:30 in Paris in June', '2027-06-09T22:30Z', 120, '2027-06-10'],
  ['23:30 in Paris on the 25-hour day', '2027-10-31T22:30Z', 60, '2027-10-31'],
  ['21:00 in Martinique', '2027-01-12T01:00Z', -240, '2027-01-11'],
])('%s falls on the local date', (_name, instant, offset, day) => {
  expect(localDay(Date.parse(instant), offset)).toBe(day);
});

test('counts calendar days across a change of hour, a year and a leap day', () => {
  expect(addDays('2027-03-29', -1)).toBe('2027-03-28');
  expect(addDays('2027-12-31', 60)).toBe('2028-02-29');
  expect(daysBetween('2027-03-27', '2027-03-29')).toBe(2);
  expect(daysBetween('2027-11-01', '2027-10-30')).toBe(-2);
});

test('the week runs from Monday, 1, to Sunday, 7', () => {
  expect(['2027-01-11', '2027-01-17'].map(isoWeekday)).toEqual([1, 7]);
});
