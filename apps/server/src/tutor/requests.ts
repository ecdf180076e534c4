import type { Exchange, HelpRequest } from '@cahier/core/api/tutor';
import type { Tier } from '@cahier/core/content/access';
import { TUTOR_LIMITS } from '@cahier/core/tutor/limits';
import { DOCUMENT_FORMAT } from '@cahier/richtext/document';
import { sql } from 'kysely';
import { type Limit, refund, spend } from '../accounts/throttle.ts';
import { DAY_MS, later, MINUTE_MS } from '../clock.ts';
import type { Services } from '../services.ts';
import { chargeFor, giveQuestionBack, takeQuestion } from './quota.ts';
import { tutorRefusal } from './refusals.ts';

// A request goes from pending to done or failed. Only the statement that ends it may refund it, so it is refunded once.

const RETENTION_MS = 90 * DAY_MS;
/** These cost the student nothing and the operator something. A question counts here until the model answers it. */
const UNANSWERED: Limit = { name: 'unanswered AI questions', count: 5, windowMs: 5 * MINUTE_MS };

/** One try at one request. */
export interface Ticket {
  userId: string;
  id: string;
  tries: number;
}

export type Answer = Pick<Exchange, 'answer' | 'document' | 'aiGenerated'>;

function atomically<Result>(services: Services, work: (services: Services) => Promise<Result>): Promise<Result> {
  return services.db.transaction().execute((db) => work({ ...services, db }));
}

const pendingOf = ({ db }: Services, userId: string) =>
  db
    .updateTable('aiRequests')
    .where('userId', '=', userId)
    .where('status', '=', 'pending')
    .returning(['userId', 'day', 'isCapped']);

const pendingTry = (services: Services, { userId, id, tries }: Ticket) =>
  pendingOf(services, userId).where('id', '=', id).where('tries', '=', tries);

/** Stores the request as pending and takes it from the quota, or does neither. A failed one may be opened again. */
export function openRequest(
  services: Services,
  userId: string,
  tier: Tier,
  help: HelpRequest & { id: string },
): Promise<Ticket> {
  const { id, exerciseId, seed = null, questionIndex, question } = help;
  const createdAt = services.clock.now();
  const charge = chargeFor(services, userId, tier);
  const asked = { id, exerciseId, seed, questionIndex, question };
  const row = { ...charge, ...asked, status: 'pending' as const, createdAt, expiresAt: later(createdAt, RETENTION_MS) };

  return atomically(services, async (inside) => {
    const ticket = await inside.db
      .insertInto('aiRequests')
      .values(row)
      .onConflict((conflict) =>
        conflict
          .columns(['userId', 'id'])
          .doUpdateSet({ ...row, tries: sql`ai_requests.tries + 1` })
          .where('aiRequests.status', '=', 'failed'),
      )
      .returning(['userId', 'id', 'tries'])
      .executeTakeFirst();
    if (!ticket) throw tutorRefusal('in_progress');
    await takeQuestion(inside, charge, tier);
    await spend(inside, UNANSWERED, userId);
    return ticket;
  });
}

export function finishRequest(services: Services, ticket: Ticket, answer: Answer): Promise<void> {
  return atomically(services, async (inside) => {
    const charge = await pendingTry(inside, ticket)
      .set({ ...answer, status: 'done', documentFormat: DOCUMENT_FORMAT })
      .executeTakeFirst();
    if (!charge) return;
    if (answer.aiGenerated) await refund(inside, UNANSWERED, ticket.userId);
    // The written hint is free for the student, but the operator has paid for the replies that were stopped.
    else await giveQuestionBack(inside, { ...charge, isCapped: false });
  });
}

export function failRequest(services: Services, ticket: Ticket): Promise<void> {
  return fail(services, (inside) => pendingTry(inside, ticket));
}

/** Those that a stopped server left pending. */
export function failOverdueRequests(services: Services, userId: string): Promise<void> {
  const overdue = later(services.clock.now(), -TUTOR_LIMITS.timeoutMs);
  return fail(services, (inside) => pendingOf(inside, userId).where('createdAt', '<', overdue));
}

function fail(services: Services, select: (services: Services) => ReturnType<typeof pendingOf>): Promise<void> {
  return atomically(services, async (inside) => {
    const charges = await select(inside).set({ status: 'failed' }).execute();
    for (const charge of charges) await giveQuestionBack(inside, charge);
  });
}
