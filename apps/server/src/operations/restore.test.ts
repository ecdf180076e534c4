import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { synchronise } from '@cahier/core/sync/synchronise';
import { createMemoryDevice } from '../../../../packages/core/test/memory-device.ts';
import { mark } from '../../../../packages/core/test/study-fixtures.ts';
import { createDeployment, type Deployment } from '../../test/deployment.ts';
import { runPostgresTool } from '../../test/postgres-tools.ts';
import { syncClient } from '../../test/sync-client.ts';
import { useDeployment } from '../../test/use-deployment.ts';

// The commands are those of docs/deployment.md.

const original = useDeployment();
let restored: Deployment;
beforeEach(async () => {
  restored = await createDeployment(original.buildDirectory);
});
afterEach(() => restored.destroy());

async function createBackup() {
  const dumpFile = join(original.buildDirectory, 'cahier.dump');
  await runPostgresTool('pg_dump', ['--format=custom', `--file=${dumpFile}`, original.databaseUrl]);
  return dumpFile;
}

async function startFromBackup(dumpFile: string) {
  await runPostgresTool('pg_restore', ['--no-owner', `--dbname=${restored.databaseUrl}`, dumpFile]);
  execFileSync(process.execPath, [join(restored.buildDirectory, 'operator.js'), 'after-restore'], {
    env: { ...process.env, DATABASE_URL: restored.databaseUrl },
  });
  return restored.startServer();
}

test('a restored backup serves the same packs', async () => {
  const getPack = async (server) => (await server.request('GET', '/api/chapters/t-demo/pack')).json();
  const expectedPack = await getPack(await original.startServer());
  expect(expectedPack.chapterId).toBe('t-demo');
  expect(await getPack(await startFromBackup(await createBackup()))).toEqual(expectedPack);
});

test('a write acknowledged after the backup comes back from its device', async () => {
  const server = await original.startServer();
  const session = await server.signIn();
  const [phone, tablet] = [await createMemoryDevice(Date.now).launch(), await createMemoryDevice(Date.now).launch()];
  await phone.save([mark('before-backup')]);
  await synchronise(phone, syncClient(server, session).send);
  const dumpFile = await createBackup();
  await phone.save([mark('after-backup')]);
  await synchronise(phone, syncClient(server, session).send);

  const { send, stored } = syncClient(await startFromBackup(dumpFile), session);
  expect(Object.keys((await stored()).progress)).toEqual(['before-backup']);
  // The tablet's write takes the sequence back up to the phone's cursor, so only the new epoch reveals the restore.
  await tablet.save([mark('after-restore')]);
  for (const device of [tablet, phone, tablet]) await synchronise(device, send);

  for (const { progress } of [await stored(), phone.state.records, tablet.state.records]) {
    expect(Object.keys(progress).sort()).toEqual(['after-backup', 'after-restore', 'before-backup']);
  }
});
