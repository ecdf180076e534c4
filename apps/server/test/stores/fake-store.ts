import Fastify from 'fastify';
import { type Clock, DAY_MS } from '../../src/clock.ts';

export const APP_ID = 'fr.cahierdemaths.app';

/** A subscription in store-independent terms. A test changes it in place, as the store would. */
export interface Sale {
  id: string;
  appId: string;
  productId: string;
  billingId?: string;
  state: 'active' | 'cancelled' | 'grace' | 'onHold' | 'expired' | 'refunded';
  inTrial: boolean;
  isTest: boolean;
  /** When access ends, grace included. */
  expiresAt: number;
  /** Fields to put in the store's own reply. */
  extra?: object;
}

/** What the two fake stores share: their sales, and an HTTP server on loopback that can fail or stall. */
export function createFakeStore(clock: Clock) {
  const http = Fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 3000 } });
  const sales = new Map<string, Sale>();
  const faults = { status: undefined as number | undefined, path: '' };
  let onNextReply: ((release: () => void) => void) | undefined;

  http.addHook('onRequest', async (request, reply) => {
    if (faults.status && request.url.includes(faults.path)) return reply.code(faults.status).send({});
  });
  http.addHook('onSend', async (request) => {
    if (!onNextReply || !request.url.includes('/subscriptions')) return;
    const hold = onNextReply;
    onNextReply = undefined;
    await new Promise<void>(hold);
  });

  return {
    http,
    sales,
    listen: () => http.listen({ host: '127.0.0.1', port: 0 }),
    createSale(terms: Partial<Sale> = {}): Sale {
      const id = String(2_000_000_000 + sales.size);
      const expiresAt = clock.now().getTime() + 30 * DAY_MS;
      const usual = { appId: APP_ID, productId: 'premium_monthly', state: 'active', inTrial: false, isTest: false };
      return sales.set(id, { id, ...usual, expiresAt, ...terms }).get(id);
    },
    /** Responds with `status` to every URL that contains `path`. An undefined `status` clears the failure. */
    setFailureStatus: (status?: number, path = '') => Object.assign(faults, { status, path }),
    /** Delays the next look-up's reply. Resolves to a callback that releases it. */
    holdNextReply: () => new Promise<() => void>((resolve) => (onNextReply = resolve)),
  };
}
