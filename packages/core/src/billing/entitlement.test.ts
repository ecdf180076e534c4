import { tierOf } from './entitlement.ts';

const expiresAt = Date.parse('2027-03-01');
const monthly = { active: true, plan: 'monthly', inTrial: false, expiresAt, latestTime: 0 } as const;

test('a cached subscription is honoured until three days after its end', () => {
  expect(tierOf(monthly, Date.parse('2027-03-04'))).toBe('premium');
  expect(tierOf(monthly, Date.parse('2027-03-04') + 1)).toBe('free');
});

test('setting the clock back does not revive it', () => {
  expect(tierOf({ ...monthly, latestTime: Date.parse('2027-03-20') }, Date.parse('2027-03-02'))).toBe('free');
});

test('there is no grace once the server has said that it is over', () => {
  expect(tierOf({ ...monthly, active: false }, expiresAt)).toBe('free');
  expect(tierOf(undefined, expiresAt)).toBe('free');
});
