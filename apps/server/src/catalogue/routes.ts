import { packParamsSchema, searchQuerySchema, searchReplySchema } from '@cahier/core/api/catalogue';
import type { Tier } from '@cahier/core/content/access';
import { search } from '@cahier/core/search/search';
import { allowGuest } from '../accounts/guards.ts';
import { tierOf } from '../billing/tier.ts';
import type { Api } from '../http/api.ts';
import { ApiError } from '../http/errors.ts';
import { type Precompressed, sendPrecompressed } from '../http/precompressed.ts';
import type { Services } from '../services.ts';
import { createLibrary } from './library.ts';

/** One address serves both tiers, so no proxy may keep a pack, and a shared browser may not keep a premium one. */
const PACK_CACHING: Record<Tier, string> = { free: 'private, no-cache', premium: 'private, no-store' };

function found(body: Precompressed | undefined): Precompressed {
  if (!body) throw new ApiError(404, 'not_found', 'Nothing is published at this address.');
  return body;
}

export function catalogueRoutes(api: Api, services: Services): void {
  const library = createLibrary(services.db);

  api.get(
    '/catalogue',
    { schema: { summary: 'Every published chapter, with its items’ titles' } },
    async (request, reply) => {
      reply.header('cache-control', 'public, no-cache');
      return sendPrecompressed(request, reply, found(await library.catalogue()));
    },
  );

  api.get(
    '/chapters/:id/pack',
    { onRequest: allowGuest, schema: { summary: 'A chapter, as the caller may see it', params: packParamsSchema } },
    async (request, reply) => {
      const tier = await tierOf(services, request.session?.user);
      reply.header('cache-control', PACK_CACHING[tier]);
      return sendPrecompressed(request, reply, found(await library.pack(request.params.id, tier)));
    },
  );

  api.get(
    '/search',
    {
      onRequest: allowGuest,
      schema: {
        summary: 'Search what the caller may see',
        querystring: searchQuerySchema,
        response: { 200: searchReplySchema },
      },
    },
    async (request) => {
      const tier = await tierOf(services, request.session?.user);
      return { hits: search(await library.searchEntries(tier, request.query.grade), request.query.q) };
    },
  );
}
