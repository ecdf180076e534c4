import { DAY_MS } from '@cahier/server/clock';
import type { Api } from '@cahier/server/http/api';
import { z } from 'zod';
import { addDemoAccount, DEMO_PASSWORD } from './demo-accounts.ts';
import type { DevServices } from './dev-server.ts';
import { DEMO_STATES, type DemoState, switchSubscription } from './local-store.ts';

/** What the dev panel and the journeys use to work the stand-ins. Paths are under `/api/dev`. */
export function devRoutes(api: Api, services: DevServices): void {
  const { clock, mailer } = services;

  api.get('/mail', { schema: { querystring: z.object({ to: z.string().optional() }) } }, ({ query }) =>
    mailer.inbox(query.to || undefined),
  );

  api.get('/clock', () => ({ offsetMs: clock.offsetMs() }));

  api.post('/clock/advance', { schema: { body: z.object({ days: z.number().min(-3650).max(3650) }) } }, ({ body }) => {
    clock.advance(body.days * DAY_MS);
    return { offsetMs: clock.offsetMs() };
  });

  api.post(
    '/subscription',
    { schema: { body: z.object({ userId: z.uuid(), state: z.enum(Object.keys(DEMO_STATES) as DemoState[]) }) } },
    async ({ body }) => {
      await switchSubscription(services, body.userId, body.state);
      return body;
    },
  );

  api.post(
    '/accounts',
    {
      schema: {
        body: z.object({
          email: z.email().optional(),
          isAuthor: z.boolean().optional(),
          premium: z.boolean().optional(),
        }),
      },
    },
    async ({ body }) => {
      const session = await api.sessions.open(await addDemoAccount(services, body));
      return { ...session, password: DEMO_PASSWORD };
    },
  );
}
