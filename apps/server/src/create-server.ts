import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { installGuards } from './accounts/guards.ts';
import { createSessions } from './accounts/sessions.ts';
import { sendError } from './http/errors.ts';
import { ROUTES } from './routes.ts';
import type { Services } from './services.ts';

export function createServer(services: Services): FastifyInstance {
  const server = Fastify({ frameworkErrors: sendError });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendError);
  installGuards(server, createSessions(services));
  server.register(cors);
  server.register(
    (api, _options, done) => {
      for (const addRoutes of ROUTES) addRoutes(api.withTypeProvider(), services);
      done();
    },
    { prefix: '/api' },
  );
  return server;
}
