import { accountExportSchema } from '@cahier/core/api/accounts';
import type { Api } from '../http/api.ts';
import type { Services } from '../services.ts';
import { requireUser, userOf } from './guards.ts';
import { deleteAccount, readPersonalData } from './personal-data.ts';
import { toAccount } from './users.ts';

export function accountRoutes(api: Api, services: Services): void {
  api.get(
    '/account/export',
    {
      onRequest: requireUser,
      schema: { summary: 'All that is kept about the caller', response: { 200: accountExportSchema } },
    },
    async (request) => ({
      format: 1 as const,
      exportedAt: services.clock.now().toISOString(),
      account: toAccount(userOf(request)),
      data: await readPersonalData(services.db, userOf(request).id),
    }),
  );

  api.delete(
    '/account',
    { onRequest: requireUser, schema: { summary: 'Delete the caller’s account and data' } },
    async (request, reply) => {
      await deleteAccount(services, userOf(request));
      return reply.code(204).send();
    },
  );
}
