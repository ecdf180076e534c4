import { synchronise } from '@cahier/core/sync/synchronise';
import { TUTOR_LIMITS } from '@cahier/core/tutor/limits';
import { createMemoryDevice } from '../../../../packages/core/test/memory-device.ts';
import { mark } from '../../../../packages/core/test/study-fixtures.ts';
import { startAuthoring } from '../../test/author.ts';
import { createDeployment } from '../../test/deployment.ts';
import { buildModelEnvironment, useFakeModelServer } from '../../test/fake-model-server.ts';
import { syncClient } from '../../test/sync-client.ts';
import { LIMITS } from '../accounts/limits.ts';

const model = useFakeModelServer();
let deployment, servers;

beforeAll(async () => {
  deployment = await createDeployment(process.env.TEST_SERVER_BUILD);
  servers = await Promise.all([1, 2].map(() => deployment.startServer(buildModelEnvironment(model.baseUrl))));
});

afterAll(() => deployment.destroy());

/** Sends `requestCount` simultaneous requests, half to each server, and counts the replies by status. */
async function countStatuses(requestCount: number, path: string, options: object) {
  const requests = Array.from({ length: requestCount }, (_, index) =>
    servers[index % 2].request('POST', path, options),
  );
  const counts = {};
  for (const { statusCode } of await Promise.all(requests)) counts[statusCode] = (counts[statusCode] ?? 0) + 1;
  return counts;
}

test('started together on an empty database, they import the course once', async () => {
  for (const server of servers) {
    const { chapters } = (await server.request('GET', '/api/catalogue')).json();
    expect(chapters.filter(({ id }) => id === 't-demo')).toMatchObject([{ version: 1 }]);
  }
});

test('they share the daily AI quota', async () => {
  const as = await servers[0].signIn();
  const { provider } = (await servers[0].request('GET', '/api/ai/status', { as })).json();
  await servers[0].request('PUT', '/api/ai/consent', { as, body: { provider, ageBand: 'adult' } });
  const body = { exerciseId: 't-demo-ex', question: 'Par où commencer ?' };
  const quota = TUTOR_LIMITS.daily.free;
  expect(await countStatuses(quota + 7, '/api/ai/help', { as, body })).toEqual({ 200: quota, 429: 7 });
});

test('they share the limit on wrong passwords', async () => {
  const body = { email: (await servers[0].signIn()).user.email, password: 'not the password' };
  const limit = LIMITS.wrongPasswordsByAddress.count;
  expect(await countStatuses(limit + 6, '/api/auth/sign-in', { body })).toEqual({ 400: limit, 429: 6 });
});

test('a session closed on one is refused by the other', async () => {
  const as = await servers[0].signIn();
  expect((await servers[1].request('POST', '/api/auth/renew', { as })).statusCode).toBe(200);
  await servers[0].request('POST', '/api/auth/sign-out', { as });
  expect((await servers[1].request('POST', '/api/auth/renew', { as })).statusCode).toBe(401);
});

test('two devices that sync concurrently, each through its own server, end with every write', async () => {
  const writesPerDevice = 20;
  const session = await servers[0].signIn();
  const devices = await Promise.all(
    servers.map(async (server, serverIndex) => {
      const replica = await createMemoryDevice(Date.now).launch();
      const sync = () => synchronise(replica, syncClient(server, session).send);
      for (let index = 0; index < writesPerDevice; index++) {
        await replica.save([mark(`exercise-${serverIndex}-${index}`)]);
        await sync();
      }
      return { replica, sync };
    }),
  );
  for (const { replica, sync } of devices) {
    await sync();
    expect(Object.keys(replica.state.records.progress)).toHaveLength(2 * writesPerDevice);
  }
});

test('a publish on one replaces the pack that the other has cached', async () => {
  const author = await startAuthoring(servers[0]);
  const getPackText = async () => (await servers[1].request('GET', `/api/chapters/${author.chapterId}/pack`)).body;
  const lesson = await author.publish(await author.add({ body: 'Ancien texte.' }));
  expect(await getPackText()).toContain('Ancien texte.');
  await author.publish(lesson, { body: 'Nouveau texte.' });
  expect(await getPackText()).toContain('Nouveau texte.');
});
