import { type Entitlement, entitlementOf, NO_ENTITLEMENT } from '@cahier/core/billing/entitlement';
import type { FastifyBaseLogger } from 'fastify';
import type { Selectable } from 'kysely';
import type { User } from '../accounts/users.ts';
import { DAY_MS, later } from '../clock.ts';
import { logFailure } from '../http/errors.ts';
import type { Services } from '../services.ts';
import { recordSubscription, SOON_MS } from './record-subscription.ts';
import { isInvalidReceipt } from './refusals.ts';
import type { BillingTables } from './tables.ts';

type Row = Selectable<BillingTables['subscriptions']>;

/** Authors open what they publish. */
const AS_AUTHOR: Entitlement = { ...NO_ENTITLEMENT, active: true };

async function subscriptionsOf({ db, receipts }: Services, userId: string): Promise<Row[]> {
  const rows = await db
    .selectFrom('subscriptions')
    .selectAll()
    .where((eb) => eb.and({ userId, isReplaced: false }))
    .execute();
  return rows.filter(({ store }) => receipts?.[store]);
}

/** If the store fails, its last word stands, and the next requests do not wait for it again. */
async function checkAgain(services: Services, { store, reference }: Row, log?: FastifyBaseLogger): Promise<void> {
  try {
    const recorded = await recordSubscription(services, { store, reference });
    await recorded?.acknowledge();
  } catch (error) {
    if (log) logFailure(log, error, 'subscription not checked');
    await services.db
      .updateTable('subscriptions')
      .set({ checkAfter: later(services.clock.now(), isInvalidReceipt(error) ? DAY_MS : SOON_MS) })
      .where((eb) => eb.and({ store, reference }))
      .execute();
  }
}

/** Worked out at each reading, so that no stored flag can outlive an expiry. */
export async function readEntitlement(services: Services, user: User, log?: FastifyBaseLogger): Promise<Entitlement> {
  const now = services.clock.now();
  const known = await subscriptionsOf(services, user.id);
  const due = known.filter(({ checkAfter }) => checkAfter && checkAfter <= now);
  await Promise.all(due.map((row) => checkAgain(services, row, log)));

  const rows = due.length > 0 ? await subscriptionsOf(services, user.id) : known;
  const entitlement = entitlementOf(
    rows.map((row) => ({ ...row, expiresAt: row.expiresAt.getTime(), checkedAt: row.checkedAt.getTime() })),
    now.getTime(),
  );
  return user.isAuthor && !entitlement.active ? AS_AUTHOR : entitlement;
}
