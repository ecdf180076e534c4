import type { FastifyInstance, FastifyRequest } from 'fastify';
import { ApiError } from '../http/errors.ts';
import { refusal } from './refusals.ts';
import type { ActiveSession, Sessions } from './sessions.ts';
import type { User } from './users.ts';

declare module 'fastify' {
  interface FastifyInstance {
    sessions: Sessions;
  }
  interface FastifyRequest {
    /** Set by a guard. Null for a guest. */
    session: ActiveSession | null;
  }
}

export function installGuards(server: FastifyInstance, sessions: Sessions): void {
  server.decorate('sessions', sessions);
  server.decorateRequest('session', null);
}

// A route names its guard as `onRequest`, so that a stranger is refused before their body is read.

/** A token that is no longer good is still refused: a subscriber must not be taken for a guest. */
export async function allowGuest(request: FastifyRequest): Promise<void> {
  const { authorization } = request.headers;
  if (authorization) request.session = await request.server.sessions.read(authorization.replace(/^Bearer +/i, ''));
}

export async function requireUser(request: FastifyRequest): Promise<void> {
  await allowGuest(request);
  if (!request.session) throw refusal('unauthenticated');
}

export async function requireAuthor(request: FastifyRequest): Promise<void> {
  await requireUser(request);
  if (!userOf(request).isAuthor) throw new ApiError(403, 'forbidden', 'Only authors may do this.');
}

export function sessionOf(request: FastifyRequest): ActiveSession {
  if (!request.session) throw new Error(`${request.routeOptions.url} reads its user but does not require one.`);
  return request.session;
}

export function userOf(request: FastifyRequest): User {
  return sessionOf(request).user;
}
