import type { Tier } from '@cahier/core/content/access';
import { TUTOR_LIMITS } from '@cahier/core/tutor/limits';
import { sql } from 'kysely';
import { type Limit, refund, spend } from '../accounts/throttle.ts';
import { DAY_MS, later } from '../clock.ts';
import { ApiError } from '../http/errors.ts';
import type { Services } from '../services.ts';
import { tutorRefusal } from './refusals.ts';

/** What one question is counted against. */
export interface Charge {
  userId: string;
  day: string;
  isCapped: boolean;
}

/** A count outlives its day, since a refund may come after midnight. */
const KEPT_MS = 2 * DAY_MS;
/** Sweden writes dates as 2027-06-10. */
const PARIS_DAY = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Europe/Paris' });

const freeCap = ({ freeAiCap = 0 }: Services): Limit => ({ name: 'free AI help', count: freeAiCap, windowMs: KEPT_MS });

/** The day is the server's, in Paris, so that changing a phone's time zone refills nothing. */
export function chargeFor({ clock, freeAiCap }: Services, userId: string, tier: Tier): Charge {
  return { userId, day: PARIS_DAY.format(clock.now()), isCapped: tier === 'free' && freeAiCap !== undefined };
}

export async function countQuestionsLeft(services: Services, userId: string, tier: Tier): Promise<number> {
  const usage = await services.db
    .selectFrom('aiUsage')
    .select('count')
    .where('userId', '=', userId)
    .where('day', '=', chargeFor(services, userId, tier).day)
    .executeTakeFirst();
  return Math.max(0, TUTOR_LIMITS.daily[tier] - (usage?.count ?? 0));
}

/** One conditional upsert, so that simultaneous requests cannot all see room. Call it in a transaction. */
export async function takeQuestion(services: Services, { userId, day, isCapped }: Charge, tier: Tier): Promise<void> {
  const taken = await services.db
    .insertInto('aiUsage')
    .values({ userId, day, count: 1, expiresAt: later(services.clock.now(), KEPT_MS) })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'day'])
        .doUpdateSet({ count: sql`ai_usage.count + 1` })
        .where('aiUsage.count', '<', TUTOR_LIMITS.daily[tier]),
    )
    .returning('count')
    .executeTakeFirst();
  if (!taken) throw tutorRefusal('daily_limit');
  if (!isCapped) return;
  await spend(services, freeCap(services), day).catch((error: unknown) => {
    throw error instanceof ApiError ? tutorRefusal('free_cap') : error;
  });
}

export async function giveQuestionBack(services: Services, { userId, day, isCapped }: Charge): Promise<void> {
  await services.db
    .updateTable('aiUsage')
    .set({ count: sql`count - 1` })
    .where('userId', '=', userId)
    .where('day', '=', day)
    .execute();
  if (isCapped) await refund(services, freeCap(services), day);
}
