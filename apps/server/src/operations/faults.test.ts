import { synchronise } from '@cahier/core/sync/synchronise';
import { createMemoryDevice } from '../../../../packages/core/test/memory-device.ts';
import { mark, quiz } from '../../../../packages/core/test/study-fixtures.ts';
import { startAuthoring } from '../../test/author.ts';
import { interruptWrite, terminateOtherConnections } from '../../test/database-faults.ts';
import { syncClient } from '../../test/sync-client.ts';
import { useDeployment } from '../../test/use-deployment.ts';
import { readCourse } from '../catalogue/read-course.ts';
import { migrate } from '../database/migrate.ts';

const deployment = useDeployment();

/** A device with one acknowledged write, and a quiz attempt in its queue. */
async function createDeviceWithQueuedWrite(server) {
  const session = await server.signIn();
  const replica = await createMemoryDevice(Date.now).launch();
  const syncWith = (target) => synchronise(replica, syncClient(target, session).send);
  await replica.save([mark('acknowledged')]);
  await syncWith(server);
  await replica.save([quiz(1, 2)]);

  async function expectEachWriteStoredOnce() {
    const { progress, quizAttempts } = await syncClient(server, session).stored();
    expect(progress.acknowledged?.state).toBe('solved');
    expect(Object.values(quizAttempts)).toMatchObject([{ score: 1, total: 2 }]);
    expect(replica.state.queue).toEqual([]);
  }
  return { syncWith, expectEachWriteStoredOnce };
}

/** A published lesson, and the request that publishes its next version. */
async function preparePublication(server) {
  const { session, chapterId, add, publish, pack } = await startAuthoring(server);
  const { draft, revision } = await publish(await add({ body: 'Ancien texte.' }));
  const body = { chapterId, revision, source: { ...draft, body: 'Nouveau texte.' } };
  const previousPack = await pack();
  const getPack = async (target) => (await target.request('GET', `/api/chapters/${chapterId}/pack`)).json();
  const publishOn = (target) => target.request('POST', '/api/authoring/items/publish', { as: session, body });

  async function expectRollbackThenRetry(target) {
    expect(await getPack(target)).toEqual(previousPack);
    expect((await publishOn(target)).statusCode).toBe(200);
    const { version, items } = await getPack(target);
    expect(version).toBe(previousPack.version + 1);
    expect(JSON.stringify(items)).toContain('Nouveau texte.');
  }
  return { publishOn, expectRollbackThenRetry };
}

describe('a server killed', () => {
  test('during a sync loses no write and stores none twice', async () => {
    const server = await deployment.startServer();
    const device = await createDeviceWithQueuedWrite(server);
    const sync = interruptWrite(
      server.db,
      'sync_heads',
      () => device.syncWith(server),
      () => server.stop('SIGKILL'),
    );
    await expect(sync).rejects.toThrow('fetch failed');

    await device.syncWith(await deployment.startServer());
    await device.expectEachWriteStoredOnce();
  });

  test('during a publish keeps the previous version until the author retries', async () => {
    const server = await deployment.startServer();
    const { publishOn, expectRollbackThenRetry } = await preparePublication(server);
    const reply = interruptWrite(
      server.db,
      'item_history',
      () => publishOn(server),
      () => server.stop('SIGKILL'),
    );
    await expect(reply).rejects.toThrow('fetch failed');

    await expectRollbackThenRetry(await deployment.startServer());
  });

  test('during its first import completes it at the next start', async () => {
    await migrate(deployment.db);
    let killedProcess;
    const startProcess = () => {
      killedProcess = deployment.spawnProcess();
      return killedProcess.listening;
    };
    const start = interruptWrite(deployment.db, 'item_history', startProcess, () => killedProcess.stop('SIGKILL'));
    await expect(start).rejects.toThrow('The server exited');

    const server = await deployment.startServer();
    const [shipped] = (await readCourse(`${deployment.buildDirectory}/content`)).chapters;
    expect((await server.request('GET', '/api/catalogue')).json().chapters).toMatchObject([
      { version: 1, items: shipped.items.map(({ source }) => ({ id: source.id })) },
    ]);
  });
});

describe('dropped database connections', () => {
  test('fail a sync with 503, and the same server accepts its retry', async () => {
    const server = await deployment.startServer();
    const device = await createDeviceWithQueuedWrite(server);
    const sync = interruptWrite(server.db, 'sync_heads', () => device.syncWith(server), terminateOtherConnections);
    await expect(sync).rejects.toThrow('503');

    await device.syncWith(server);
    await device.expectEachWriteStoredOnce();
  });

  test('fail a publish with 503, and the same server accepts its retry', async () => {
    const server = await deployment.startServer();
    const { publishOn, expectRollbackThenRetry } = await preparePublication(server);
    const reply = await interruptWrite(server.db, 'item_history', () => publishOn(server), terminateOtherConnections);
    expect(reply.statusCode).toBe(503);

    await expectRollbackThenRetry(server);
  });
});

test('SIGTERM lets a sync in progress finish, then the server exits with code 0', async () => {
  const server = await deployment.startServer();
  const device = await createDeviceWithQueuedWrite(server);
  const isAcceptingRequests = () =>
    fetch(`${server.url}/api/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  let exitCode;
  const beginShutdown = async () => {
    exitCode = server.stop('SIGTERM');
    while (await isAcceptingRequests());
  };
  await interruptWrite(server.db, 'sync_heads', () => device.syncWith(server), beginShutdown);

  await device.expectEachWriteStoredOnce();
  expect(await exitCode).toBe(0);
});
