import { sql } from 'kysely';
import { z } from 'zod';
import type { Api } from '../http/api.ts';
import { ApiError } from '../http/errors.ts';
import type { Services } from '../services.ts';

const response = { 200: z.object({ status: z.literal('ok'), time: z.iso.datetime() }) };

export function healthRoutes(api: Api, { db, clock }: Services): void {
  const ok = () => ({ status: 'ok' as const, time: clock.now().toISOString() });

  api.get('/health', { logLevel: 'warn', schema: { summary: 'The process is alive', response } }, ok);

  api.get('/ready', { logLevel: 'warn', schema: { summary: 'The database answers too', response } }, async () => {
    await sql`select 1`.execute(db).catch(() => {
      throw new ApiError(503, 'unavailable', 'The database does not answer.');
    });
    return ok();
  });
}
