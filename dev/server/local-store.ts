import { type Plan, PLANS } from '@cahier/core/billing/plans';
import { parseStored } from '@cahier/core/sync/key-value-store';
import type { ReceiptVerifier, StoreSubscription } from '@cahier/server/billing/receipt-verifier';
import { billingRefusal } from '@cahier/server/billing/refusals';
import { DAY_MS, later } from '@cahier/server/clock';
import type { Services } from '@cahier/server/services';
import { z } from 'zod';

// A store that believes every receipt of the dev app. Its memory is the server's own table, so it outlives a restart.

const TRIAL_DAYS = 7;
const PLAN_DAYS: Record<Plan, number> = { monthly: 30, yearly: 365 };

const receiptSchema = z.object({ plan: z.enum(PLANS), inTrial: z.boolean(), billingId: z.string() });

/** The states that the dev panel and the journeys can switch an account to. */
export const DEMO_STATES = {
  monthly: {},
  yearly: { plan: 'yearly' },
  trial: { plan: 'yearly', inTrial: true },
  cancelled: { willRenew: false },
  unpaid: { status: 'onHold' },
  lapsed: { status: 'ended', willRenew: false },
} satisfies Record<string, Partial<StoreSubscription>>;

export type DemoState = keyof typeof DEMO_STATES;

function startingAt(start: Date, terms: Partial<StoreSubscription>): StoreSubscription {
  const { plan = 'monthly', status = 'active', inTrial = false, willRenew = true, billingId } = terms;
  const days = inTrial ? TRIAL_DAYS : PLAN_DAYS[plan];
  const expiresAt = status === 'active' ? later(start, days * DAY_MS) : start;
  return { plan, status, inTrial, willRenew, expiresAt, billingId, isTest: true };
}

export function createLocalStore({ db, clock }: Pick<Services, 'db' | 'clock'>): ReceiptVerifier {
  function sell(receipt: string): StoreSubscription {
    const terms = receiptSchema.safeParse(parseStored(receipt)).data;
    if (!terms) throw billingRefusal('invalid_receipt');
    return startingAt(clock.now(), terms);
  }

  function bringUpToDate(known: StoreSubscription): StoreSubscription {
    if (known.status !== 'active' || known.expiresAt > clock.now()) return known;
    return known.willRenew
      ? bringUpToDate(startingAt(known.expiresAt, { plan: known.plan }))
      : { ...known, status: 'ended' };
  }

  return {
    readReceipt: (receipt) => Promise.resolve(receipt),
    readNotification: () => Promise.reject(billingRefusal('not_from_store')),
    async lookUp(reference) {
      const known = await db
        .selectFrom('subscriptions')
        .select(['plan', 'status', 'inTrial', 'willRenew', 'expiresAt', 'isTest'])
        .where('reference', '=', reference)
        .executeTakeFirst();
      return known ? bringUpToDate(known) : sell(reference);
    },
  };
}

/** Puts all of an account's subscriptions in that state, and gives it one if it has none. */
export async function switchSubscription({ db, clock }: Services, userId: string, state: DemoState): Promise<void> {
  const now = clock.now();
  const terms = startingAt(now, DEMO_STATES[state]);
  const row = { ...terms, checkedAt: now, checkAfter: terms.expiresAt };
  const { numUpdatedRows } = await db
    .updateTable('subscriptions')
    .set(row)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (numUpdatedRows > 0) return;
  await db
    .insertInto('subscriptions')
    .values({ ...row, store: 'apple', reference: `demo ${userId}`, userId, lookUpNumber: 0 })
    .execute();
}
