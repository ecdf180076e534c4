import { mkdir, mkdtemp } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { addDemoAccount, type DemoAccount } from '../../../dev/server/demo-accounts.ts';
import { createScratchDatabase } from '../../../dev/server/postgres.ts';
import { bundleCourse } from '../../../tools/build/bundle-course.ts';
import { bundleServer } from '../../../tools/build/bundle-server.ts';
import { createSessions } from '../src/accounts/sessions.ts';
import { systemClock } from '../src/clock.ts';
import { type ServerProcess, spawnServer } from './server-process.ts';

export const BUILD_TIMEOUT_MS = 180_000;
const SESSION_SECRET = 'a secret that only the tests use';

/** The production server with one fixture chapter and no web app. It is inside the project, to find node_modules. */
export async function buildTestServer() {
  await mkdir('.cache', { recursive: true });
  const directory = await mkdtemp(resolve('.cache/build-'));
  await bundleServer(directory);
  await bundleCourse('test/content/terminale/t-demo', directory, { threads: 1 });
  await mkdir(join(directory, 'web'));
  return directory;
}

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
