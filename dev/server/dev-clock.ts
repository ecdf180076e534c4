import { AsyncLocalStorage } from 'node:async_hooks';
import type { Clock } from '@cahier/server/clock';
import type { FastifyInstance, onRequestHookHandler } from 'fastify';
import { TIMELINE_HEADER } from './timeline.ts';

export interface DevClock extends Clock {
  offsetMs(): number;
  advance(delayMs: number): void;
  /** Makes each of the server's requests read and advance the time of its own timeline. */
  follow(server: FastifyInstance): void;
}

/** The real time, plus an offset for each timeline. */
export function createDevClock(): DevClock {
  const offsets = new Map<string, number>();
  const storage = new AsyncLocalStorage<string>();
  const timeline = (): string => storage.getStore() ?? '';
  const offsetMs = (): number => offsets.get(timeline()) ?? 0;
  const enter: onRequestHookHandler = (request, _reply, next) =>
    storage.run(String(request.headers[TIMELINE_HEADER] ?? ''), next);

  return {
    now: () => new Date(Date.now() + offsetMs()),
    offsetMs,
    advance: (delayMs) => void offsets.set(timeline(), offsetMs() + delayMs),
    // Twice, because reading the body leaves the request's context.
    follow: (server) => void server.addHook('onRequest', enter).addHook('preValidation', enter),
  };
}
