import fc from 'fast-check';
import { anyChange } from '../../test/any-change.ts';
import { mark, quiz, rate, studied } from '../../test/study-fixtures.ts';
import { payloadSchema } from '../api/sync.ts';
import { addDays } from './days.ts';
import { listRecords, mergeInto } from './merge.ts';
import { NO_RECORDS } from './records.ts';

const anyRecords = fc
  .array(fc.tuple(fc.nat(2), anyChange), { minLength: 1, maxLength: 30, size: 'max' })
  .map((acts) => acts.flatMap(([day, change]) => listRecords(studied(addDays('2027-01-11', day), [change]))));

test('order, grouping and repeats make no difference', () => {
  const withShuffle = anyRecords.chain((records) =>
    fc.tuple(fc.constant(records), fc.shuffledSubarray(records, { minLength: records.length }), fc.nat(records.length)),
  );
  fc.assert(
    fc.property(withShuffle, ([records, shuffled, cut]) => {
      const grouped = listRecords(mergeInto(NO_RECORDS, shuffled.slice(cut)));
      const otherWay = mergeInto(NO_RECORDS, [...shuffled.slice(0, cut), ...grouped, ...shuffled.slice(0, cut)]);
      expect(otherWay).toEqual(mergeInto(NO_RECORDS, records));
    }),
    { seed: 1 },
  );
});

test('the API takes every record that a change can make, and drops no field of it', () => {
  fc.assert(
    fc.property(anyRecords, (records) => {
      expect(payloadSchema.parse(records)).toEqual(records);
    }),
    { seed: 1 },
  );
});

test('a pasted answer is cut and cleaned, so that it cannot get its quiz refused', () => {
  const records = studied('2027-01-11', [quiz(0, 1, { given: `1\0${'𝑥'.repeat(600)}` })]);
  expect(payloadSchema.safeParse(listRecords(records)).success).toBe(true);
});

describe('a 20-day card rated on two devices on one day', () => {
  const before = ['2027-01-01', '2027-01-02', '2027-01-05', '2027-01-13'].reduce(
    (records, day) => studied(day, [rate('card')], records),
    NO_RECORDS,
  );
  const tablet = listRecords(studied('2027-02-02', [rate('card', 'good')], before));

  test('keeps the worse rating', () => {
    const phone = studied('2027-02-02', [rate('card', 'again')], before);
    expect(mergeInto(phone, tablet).cards.card).toMatchObject({ intervalDays: 1, ease: 230, mastered: false });
  });

  test('counts two Goods once', () => {
    const phone = studied('2027-02-02', [rate('card', 'good')], before);
    expect(mergeInto(phone, tablet).cards.card?.intervalDays).toBe(50);
  });
});

test('a change beats the value that it replaces, even from a clock that is behind', () => {
  const records = studied('2020-01-01', [mark('a', 'unsolved')], studied('2027-01-11', [mark('a')]));
  expect(records.progress.a?.state).toBe('unsolved');
});

test('tables that a change does not touch keep their identity', () => {
  const before = studied('2027-01-11', [rate('card')]);
  expect(studied('2027-01-11', [mark('a')], before).cards).toBe(before.cards);
});
