import { randomUUID } from 'node:crypto';
import type { Store } from '@cahier/core/billing/plans';
import type { Database } from '../database/database.ts';

/** The name under which the stores know an account. It is made on first use. */
export async function billingIdOf(db: Database, userId: string): Promise<string> {
  const { billingId } = await db
    .insertInto('billingAccounts')
    .values({ userId, billingId: randomUUID() })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId }))
    .returning('billingId')
    .executeTakeFirstOrThrow();
  return billingId;
}

export async function findBuyer(db: Database, billingId: string | undefined): Promise<string | undefined> {
  if (!billingId) return undefined;
  const query = db.selectFrom('billingAccounts').select('userId').where('billingId', '=', billingId.toLowerCase());
  return (await query.executeTakeFirst())?.userId;
}

export async function findOwner(
  db: Database,
  store: Store,
  reference: string | undefined,
): Promise<string | undefined> {
  if (!reference) return undefined;
  const query = db
    .selectFrom('subscriptions')
    .select('userId')
    .where((eb) => eb.and({ store, reference }));
  return (await query.executeTakeFirst())?.userId;
}
