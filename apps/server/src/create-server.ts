import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { installGuards } from './accounts/guards.ts';
import { createSessions } from './accounts/sessions.ts';
import { ApiError, sendError } from './http/errors.ts';
import { type LogOptions, loggerOptions } from './http/logging.ts';
import { describeApi } from './http/openapi.ts';
import { SECURITY_HEADERS } from './http/security-headers.ts';
import { serveWebApp } from './http/web-app.ts';
import { ROUTES } from './routes.ts';
import type { Services } from './services.ts';

const REQUEST_TIMEOUT_MS = 120_000;

export interface HttpOptions {
  /** The exported web app. Without it, only the API is served. */
  webRoot?: string;
  /** The addresses or subnets of the proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
  /** Without it, nothing is logged. */
  log?: LogOptions;
}

export function createServer(services: Services, { webRoot, trustProxy, log }: HttpOptions = {}): FastifyInstance {
  const server = Fastify({
    logger: log && loggerOptions(log),
    trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendError);
  installGuards(server, createSessions(services));

  server.register(helmet, SECURITY_HEADERS);
  describeApi(server);
  server.register(serveApi, { prefix: '/api', services });
  if (webRoot) serveWebApp(server, webRoot);
  return server;
}

function serveApi(api: FastifyInstance, { services }: { services: Services }, done: () => void): void {
  // A reply is personal unless its route says otherwise.
  api.addHook('onRequest', (_request, reply, next) => {
    reply.header('cache-control', 'no-store');
    next();
  });
  api.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', 'No such route.');
  });
  for (const addRoutes of ROUTES) addRoutes(api.withTypeProvider(), services);
  done();
}
