import { opensAccess } from '@cahier/core/billing/entitlement';
import type { Store } from '@cahier/core/billing/plans';
import { type Insertable, sql } from 'kysely';
import { DAY_MS, later, MINUTE_MS } from '../clock.ts';
import type { Database } from '../database/database.ts';
import type { Services } from '../services.ts';
import { findBuyer, findOwner } from './owners.ts';
import type { ReceiptVerifier, StoreSubscription } from './receipt-verifier.ts';
import { billingRefusal, blameStore } from './refusals.ts';
import type { BillingTables } from './tables.ts';

export const SOON_MS = 5 * MINUTE_MS;
/** Both stores give up on a failed payment within this time, and Google then forgets the token. */
const WATCHED_AFTER_END_MS = 60 * DAY_MS;
const KEY = ['store', 'reference'] as const;

type Row = Insertable<BillingTables['subscriptions']>;

interface Recorded {
  ownerId: string;
  /** Tells the store that it was delivered, if the store is waiting to hear so. */
  acknowledge: () => Promise<void>;
}

export function verifierOf({ receipts }: Services, store: Store): ReceiptVerifier {
  const verifier = receipts?.[store];
  if (!verifier) throw billingRefusal('store_unavailable');
  return verifier;
}

function nextCheck({ status, expiresAt, acknowledge }: StoreSubscription, now: Date): Date | null {
  const leftMs = expiresAt.getTime() - now.getTime();
  if (!opensAccess(status)) return -leftMs < WATCHED_AFTER_END_MS ? later(now, DAY_MS) : null;
  return later(now, acknowledge || leftMs <= 0 ? SOON_MS : Math.min(leftMs, DAY_MS));
}

/**
 * Of two look-ups that overlap, the one that began last wins, whichever the store answers first. A lock would do the
 * same, but a silent store would then hold every database connection.
 */
async function numberLookUp(db: Database): Promise<number> {
  const next = sql<number>`nextval('subscription_look_ups')`.as('number');
  return (await db.selectNoFrom(next).executeTakeFirstOrThrow()).number;
}

async function save(db: Database, row: Row, buyerId: string | undefined): Promise<void> {
  await db
    .insertInto('subscriptions')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(KEY)
        // The owner changes only for someone who has paid since: Apple reuses a lapsed subscription's reference.
        .doUpdateSet({ ...row, userId: buyerId })
        .where('subscriptions.lookUpNumber', '<', row.lookUpNumber),
    )
    .execute();
}

async function retire(db: Database, reference: string, successor: Row): Promise<void> {
  await db
    .insertInto('subscriptions')
    .values({ ...successor, reference, status: 'ended', isReplaced: true })
    .onConflict((conflict) => conflict.columns(KEY).doUpdateSet({ isReplaced: true }))
    .execute();
}

/**
 * Asks the store about one subscription and keeps the answer. It goes to `claimantId` only if no living account has
 * bought or claimed it. With no owner at all, nothing is kept.
 */
export async function recordSubscription(
  services: Services,
  { store, reference }: { store: Store; reference: string },
  claimantId?: string,
): Promise<Recorded | undefined> {
  const verifier = verifierOf(services, store);
  const lookUpNumber = await numberLookUp(services.db);
  const checkedAt = services.clock.now();
  const found = await verifier.lookUp(reference).catch(blameStore);
  const { billingId, replaces, acknowledge, ...state } = found;

  const ownerId = await services.db.transaction().execute(async (db) => {
    const buyerId = await findBuyer(db, billingId);
    const userId =
      buyerId ?? (await findOwner(db, store, reference)) ?? (await findOwner(db, store, replaces)) ?? claimantId;
    if (!userId) return undefined;

    const row = {
      ...state,
      store,
      reference,
      userId,
      lookUpNumber,
      checkedAt,
      checkAfter: nextCheck(found, checkedAt),
    };
    await save(db, row, buyerId);
    if (replaces && opensAccess(state.status)) await retire(db, replaces, row);
    // Read again, since another claim may have come in between.
    return findOwner(db, store, reference);
  });
  return ownerId === undefined ? undefined : { ownerId, acknowledge: async () => acknowledge?.().catch(blameStore) };
}
