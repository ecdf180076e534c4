import type { InjectOptions, RouteOptions } from 'fastify';
import { cannedAnswerer } from '../../../dev/server/canned-answerer.ts';
import { addDemoAccount, type DemoAccount } from '../../../dev/server/demo-accounts.ts';
import { createInboxMailer } from '../../../dev/server/inbox-mailer.ts';
import { createLocalStore } from '../../../dev/server/local-store.ts';
import { createScratchDatabase } from '../../../dev/server/postgres.ts';
import { createSourceCompiler } from '../../../dev/server/source-compiler.ts';
import { later } from '../src/clock.ts';
import { createServer } from '../src/create-server.ts';
import type { Services } from '../src/services.ts';

function createTestClock() {
  let time = new Date('2027-01-15T10:00:00Z');
  return {
    now: () => time,
    set(iso: string) {
      time = new Date(iso);
    },
    advance(delayMs: number) {
      time = later(time, delayMs);
    },
  };
}

/** The real server on a database of its own, with a clock that stands still and mail kept in memory. */
export async function startTestServer(overrides: Partial<Services> = {}) {
  const { db, url, drop } = await createScratchDatabase();
  const clock = createTestClock();
  const mailer = createInboxMailer();
  const compiler = createSourceCompiler({ threads: 1 });
  const receipts = { apple: createLocalStore({ db, clock }) };
  const services: Services = {
    db,
    clock,
    compiler,
    mailer,
    receipts,
    answerer: cannedAnswerer,
    secret: 'a secret that only the tests use',
    ...overrides,
  };
  const app = createServer(services);
  const routes: RouteOptions[] = [];
  app.addHook('onRoute', (route) => void routes.push(route));
  await app.ready();

  return {
    app,
    routes,
    services,
    db,
    databaseUrl: url,
    clock,
    mailer,
    /** A session on a new account, or another session on the account of that address. */
    signIn: async (account?: DemoAccount) => app.sessions.open(await addDemoAccount(services, account)),
    request(method: InjectOptions['method'], path: string, { as, body, headers }: RequestOptions = {}) {
      const authorization = as && { authorization: `Bearer ${as.token}` };
      return app.inject({ method, url: path, body, headers: { ...authorization, ...headers } });
    },
    async stop() {
      await app.close();
      await compiler.close();
      await drop();
    },
  };
}

interface RequestOptions extends Pick<InjectOptions, 'body' | 'headers'> {
  as?: { token: string };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for the tests of a file or a `describe`. Its fields are there from the first test on. */
export function useTestServer(overrides: Partial<Services> = {}): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(overrides));
  });
  afterAll(() => server.stop?.());
  return server;
}
