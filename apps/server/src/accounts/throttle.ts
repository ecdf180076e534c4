import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import { later } from '../clock.ts';
import type { Services } from '../services.ts';
import { keyedHash } from './keyed-hash.ts';
import { refusal } from './refusals.ts';

export interface Limit {
  name: string;
  count: number;
  windowMs: number;
}

type Throttler = Pick<Services, 'db' | 'clock' | 'secret'>;

/** Counts one attempt by `subject`, and throws a 429 past the limit. One statement, so servers share the count. */
export async function spend({ db, clock, secret }: Throttler, limit: Limit, subject: string): Promise<void> {
  const now = clock.now();
  const isOver = sql`throttles.expires_at <= ${now}`;
  const { count, expiresAt } = await db
    .insertInto('throttles')
    .values({ keyHash: keyedHash(secret, limit.name, subject), count: 1, expiresAt: later(now, limit.windowMs) })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        count: sql`case when ${isOver} then 1 else throttles.count + 1 end`,
        expiresAt: sql`case when ${isOver} then excluded.expires_at else throttles.expires_at end`,
      }),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow();

  if (count > limit.count) {
    const seconds = Math.ceil((expiresAt.getTime() - now.getTime()) / 1000);
    throw refusal('too_many_requests', { 'retry-after': String(seconds) });
  }
}

/** Takes back an attempt that should not count. Counting first keeps simultaneous attempts within the limit. */
export async function refund({ db, secret }: Throttler, limit: Limit, subject: string): Promise<void> {
  await db
    .updateTable('throttles')
    .set({ count: sql`greatest(count - 1, 0)` })
    .where('keyHash', '=', keyedHash(secret, limit.name, subject))
    .execute();
}

/** The caller's IPv4 address, or their IPv6 /64, since one subscriber has all of its addresses. */
export function networkOf({ ip }: Pick<FastifyRequest, 'ip'>): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
