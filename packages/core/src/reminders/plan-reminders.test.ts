import { chapterOf, itemsOf, mark, rate, studied } from '../../test/study-fixtures.ts';
import { NO_RECORDS } from '../study/records.ts';
import { planReminders } from './plan-reminders.ts';

const cards = itemsOf('card', 12);
const chapters = [chapterOf('vectors', [...itemsOf('lesson', 1), ...cards, ...itemsOf('card', 3, 'paid', true)])];
const rateAll = cards.map(({ id }) => rate(id));

const plan = (records, parisTime: string, tier = 'free') =>
  planReminders({ chapters, records, tier }, Date.parse(`${parisTime}+01:00`), 60);

test('there are 28 reminders, on the chosen ISO weekdays alone', () => {
  const records = studied('2027-01-11', [{ type: 'setReminder', time: '07:30', weekdays: [1, 7] }]);
  const planned = plan(records, '2027-01-12T10:00');
  expect(planned).toHaveLength(28);
  expect(planned.slice(0, 3)).toMatchObject([
    { day: '2027-01-17', time: '07:30' },
    { day: '2027-01-18', time: '07:30' },
    { day: '2027-01-24', time: '07:30' },
  ]);
});

test.each([
  ['2027-01-11T00:30:00', '2027-01-11'],
  ['2027-01-11T17:59:00', '2027-01-11'],
  ['2027-01-11T17:59:01', '2027-01-12'],
  ['2027-01-11T23:59:30', '2027-01-12'],
])('at %s, the first 18:00 reminder is on %s', (now, day) => {
  expect(plan(NO_RECORDS, now)[0].day).toBe(day);
});

test('in Martinique the evening is still today when it is tomorrow in UTC', () => {
  const records = studied('2027-01-11', [{ type: 'setReminder', time: '22:00', weekdays: [1] }]);
  const [first] = planReminders({ chapters, records, tier: 'free' }, Date.parse('2027-01-11T21:00-04:00'), -240);
  expect(first.day).toBe('2027-01-11');
});

test('twelve cards done at 17:00 are not announced at 18:00, but on the day they come back', () => {
  const due = studied('2027-01-10', rateAll);
  expect(plan(due, '2027-01-11T16:00')[0].cardCount).toBe(12);
  const counts = plan(studied('2027-01-11', rateAll, due), '2027-01-11T17:00').map(({ cardCount }) => cardCount);
  expect(counts.slice(0, 5)).toEqual([0, 0, 0, 12, 12]);
});

test('a count takes in the day’s new cards, and leaves out locked ones', () => {
  const records = studied('2027-01-10', [mark('lesson-1', 'read'), rate('paid-1')]);
  expect(plan(records, '2027-01-11T10:00')[0].cardCount).toBe(10);
  expect(plan(records, '2027-01-11T10:00', 'premium')[0].cardCount).toBe(11);
});
