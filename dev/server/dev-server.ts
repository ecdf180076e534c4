import { createServer } from '@cahier/server/create-server';
import type { Database } from '@cahier/server/database/database';
import type { Mail } from '@cahier/server/mail/mailer';
import type { Services } from '@cahier/server/services';
import type { AiAnswerer } from '@cahier/server/tutor/answerer';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { cannedAnswerer } from './canned-answerer.ts';
import { createDevClock, type DevClock } from './dev-clock.ts';
import { devRoutes } from './dev-routes.ts';
import { createInboxMailer, type InboxMailer } from './inbox-mailer.ts';
import { createLocalStore } from './local-store.ts';
import { createSourceCompiler } from './source-compiler.ts';

export interface DevServices extends Services {
  clock: DevClock;
  mailer: InboxMailer;
}

interface DevOptions {
  webRoot?: string;
  onMail?: (mail: Mail) => void;
  /** A real model, in place of the canned replies. */
  answerer?: AiAnswerer;
}

/** The dev entry point: the real server, handed stand-ins. */
export function createDevServer(
  db: Database,
  { webRoot, onMail, answerer = cannedAnswerer }: DevOptions = {},
): { server: FastifyInstance; services: DevServices } {
  const clock = createDevClock();
  const services: DevServices = {
    db,
    clock,
    secret: 'a secret for development, known to all',
    compiler: createSourceCompiler(),
    mailer: createInboxMailer(onMail),
    receipts: { apple: createLocalStore({ db, clock }) },
    answerer,
  };
  const server = createServer(services, { webRoot, log: { level: 'error' } });
  services.clock.follow(server);
  // Metro serves the app from another port. In production the two share an origin.
  server.register(cors, { methods: '*', exposedHeaders: '*' });
  server.register(
    (api, _options, done) => {
      devRoutes(api.withTypeProvider(), services);
      done();
    },
    { prefix: '/api/dev' },
  );
  server.addHook('onClose', () => services.compiler.close());
  return { server, services };
}
