import { inboxQuerySchema, inboxSchema, newReportSchema, reportParamsSchema } from '@cahier/core/api/reports';
import { allowGuest, requireAuthor } from '../accounts/guards.ts';
import { refusal } from '../accounts/refusals.ts';
import { type Limit, networkOf, spend } from '../accounts/throttle.ts';
import { HOUR_MS } from '../clock.ts';
import type { Api } from '../http/api.ts';
import type { Services } from '../services.ts';
import { fileReport, loadInbox } from './inbox.ts';

const BY_ACCOUNT: Limit = { name: 'reports by account', count: 20, windowMs: HOUR_MS };
/** A class of guests shares one address. */
const BY_NETWORK: Limit = { name: 'reports by network', count: 60, windowMs: HOUR_MS };

export function reportRoutes(api: Api, services: Services): void {
  api.post(
    '/reports',
    { onRequest: allowGuest, schema: { summary: 'Report an item or an AI answer', body: newReportSchema } },
    async (request, reply) => {
      const user = request.session?.user;
      if (request.body.aiAnswer && !user) throw refusal('unauthenticated');
      await (user ? spend(services, BY_ACCOUNT, user.id) : spend(services, BY_NETWORK, networkOf(request)));
      await fileReport(services, request.body);
      return reply.code(204).send();
    },
  );

  api.get(
    '/reports',
    {
      onRequest: requireAuthor,
      schema: { summary: 'The open reports', querystring: inboxQuerySchema, response: { 200: inboxSchema } },
    },
    (request) => loadInbox(services.db, request.query.itemId),
  );

  api.delete(
    '/reports/:id',
    { onRequest: requireAuthor, schema: { summary: 'Close a report', params: reportParamsSchema } },
    async (request, reply) => {
      await services.db.deleteFrom('reports').where('id', '=', request.params.id).execute();
      return reply.code(204).send();
    },
  );
}
