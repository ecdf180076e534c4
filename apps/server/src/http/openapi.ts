import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { allowGuest, requireAuthor, requireUser } from '../accounts/guards.ts';
import type { Api } from './api.ts';

const SECURITY_BY_GUARD = new Map<unknown, Record<string, string[]>[]>([
  [allowGuest, [{}, { session: [] }]],
  [requireUser, [{ session: [] }]],
  [requireAuthor, [{ session: ['author'] }]],
]);

/** Gathers a description from the schemas and guards of the routes that are added after this call. */
export function describeApi(server: FastifyInstance): void {
  server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Cahier de maths', version: '1', description: 'Every error is `{ error: code, message }`.' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const { schema, url } = jsonSchemaTransform(input);
      const security = [input.route.onRequest].flat().flatMap((guard) => SECURITY_BY_GUARD.get(guard) ?? []);
      return { schema: { ...schema, security }, url };
    },
  });
}

export function openApiRoutes(api: Api): void {
  api.get('/openapi.json', { schema: { summary: 'This description' } }, () => api.swagger());
}
