import type { FastifyInstance } from 'fastify';
import { HOUR_MS } from '../clock.ts';
import type { Services } from '../services.ts';

/** Tables whose rows are of no use after their `expiresAt`. */
const EXPIRING = ['sessions', 'codes', 'throttles', 'aiRequests', 'aiUsage'] as const;

/** Any number of servers may run it at once. */
export async function deleteExpired({ db, clock }: Services): Promise<void> {
  for (const table of EXPIRING) await db.deleteFrom(table).where('expiresAt', '<=', clock.now()).execute();
}

export function scheduleCleanUp(server: FastifyInstance, services: Services): void {
  const cleanUp = (): void => {
    deleteExpired(services).catch((error: unknown) => server.log.error({ err: error }, 'clean-up failed'));
  };
  cleanUp();
  const timer = setInterval(cleanUp, HOUR_MS);
  server.addHook('onClose', () => clearInterval(timer));
}
