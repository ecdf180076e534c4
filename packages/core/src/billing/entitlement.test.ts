import { entitlementOf, maySubscribe, tierOf } from './entitlement.ts';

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

describe('an account’s entitlement', () => {
  const now = Date.parse('2027-02-01');
  const paid = {
    store: 'apple',
    plan: 'monthly',
    status: 'active',
    inTrial: false,
    willRenew: true,
    expiresAt,
    checkedAt: now,
  };

  test('comes from the live subscription, even if a dead one would have ended later', () => {
    const refunded = { ...paid, store: 'google', plan: 'yearly', status: 'ended', expiresAt: Date.parse('2028-01-01') };
    expect(entitlementOf([refunded, paid], now)).toMatchObject({ active: true, store: 'apple', plan: 'monthly' });
  });

  test('is no trial once the trial has ended, and leaves the student free to subscribe', () => {
    const ended = entitlementOf([{ ...paid, inTrial: true, status: 'ended' }], now);
    expect(ended).toMatchObject({ active: false, inTrial: false, willRenew: false });
    expect(maySubscribe(ended)).toBe(true);
  });

  test('allows a new subscription beside an unpaid one only once that is cancelled', () => {
    const unpaid = { ...paid, status: 'onHold' };
    expect(maySubscribe(entitlementOf([unpaid], now))).toBe(false);
    expect(maySubscribe(entitlementOf([{ ...unpaid, willRenew: false }], now))).toBe(true);
  });
});
