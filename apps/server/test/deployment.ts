import { addDemoAccount, type DemoAccount } from '../../../dev/server/demo-accounts.ts';
import { createScratchDatabase } from '../../../dev/server/postgres.ts';
import { createSessions } from '../src/accounts/sessions.ts';
import { systemClock } from '../src/clock.ts';
import { type ServerProcess, spawnServer } from './server-process.ts';

const SESSION_SECRET = 'a secret that only the tests use';

/** Has the shape of `TestServer.request`, so that the same API clients work over HTTP. */
function createRequester(url: string) {
  return async (method: string, path: string, { as, body }: { as?: { token: string }; body?: unknown } = {}) => {
    const response = await fetch(`${url}${path}`, {
      method,
      headers: {
        ...(as && { authorization: `Bearer ${as.token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { statusCode: response.status, body: text, json: () => JSON.parse(text) };
  };
}

/** An empty database, and the server processes started on it. */
export async function createDeployment(buildDirectory: string) {
  const { db, url: databaseUrl, drop } = await createScratchDatabase({ migrated: false });
  const services = { db, clock: systemClock, secret: SESSION_SECRET };
  const processes: ServerProcess[] = [];

  function spawnProcess(settings: NodeJS.ProcessEnv = {}) {
    const server = spawnServer(buildDirectory, { DATABASE_URL: databaseUrl, SESSION_SECRET, ...settings });
    processes.push(server);
    return server;
  }

  async function startServer(settings?: NodeJS.ProcessEnv) {
    const { listening, stop } = spawnProcess(settings);
    const url = await listening;
    const signIn = async (account?: DemoAccount) =>
      createSessions(services).open(await addDemoAccount(services, account));
    return { url, db, stop, signIn, request: createRequester(url) };
  }

  async function destroy() {
    await Promise.all(processes.map((server) => server.stop('SIGKILL')));
    await drop();
  }

  return { buildDirectory, db, databaseUrl, spawnProcess, startServer, destroy };
}

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
