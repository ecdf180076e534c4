import { listRecords, mergeInto } from '@cahier/core/study/merge';
import { NO_RECORDS, type Records } from '@cahier/core/study/records';
import { type Send, synchronise } from '@cahier/core/sync/synchronise';
import fc from 'fast-check';
import { anyChange } from '../../../../packages/core/test/any-change.ts';
import { Crash, createMemoryDevice } from '../../../../packages/core/test/memory-device.ts';
import { syncClient } from '../../test/sync-client.ts';
import { useTestServer } from '../../test/test-server.ts';
import { DAY_MS, HOUR_MS } from '../clock.ts';
import { renewEpoch } from './epoch.ts';

const server = useTestServer();

const device = fc.nat(2);
const step = <Fields extends object>(weight: number, kind: string, fields: Fields) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), device, ...fields }),
});
const anyStep = fc.oneof(
  step(8, 'act', { change: anyChange }),
  step(1, 'open', { itemId: fc.constantFrom('a', 'b') }),
  step(4, 'sync', {}),
  step(2, 'loseReply', { after: fc.nat(1) }),
  step(2, 'crash', { after: fc.nat(8) }),
  step(2, 'wait', { hours: fc.nat(40) }),
  step(1, 'backUp', {}),
  step(1, 'restore', {}),
);
const anySkew = fc.constantFrom(0, 20_000, -5 * HOUR_MS, 5 * HOUR_MS, -400 * DAY_MS, 1096 * DAY_MS);

/** Returns the way to put the user's rows back as they are now. */
async function backUp(userId: string) {
  const { db } = server;
  const tables = ['studyRecords', 'syncHeads'] as const;
  const saved = await Promise.all(
    tables.map((table) => db.selectFrom(table).selectAll().where('userId', '=', userId).execute()),
  );
  return async () => {
    for (const [index, table] of tables.entries()) {
      await db.deleteFrom(table).where('userId', '=', userId).execute();
      if (saved[index].length > 0) await db.insertInto(table).values(saved[index]).execute();
    }
    await renewEpoch(db);
  };
}

const attemptsIn = ({ evidence }: Records, skillId: string) =>
  Object.values(evidence).flatMap((record) => (record.skillId === skillId ? record.attempts : []));

function unlessCrash(error: unknown) {
  if (!(error instanceof Crash)) throw error;
}

test('three devices with wrong clocks, lost replies, crashes and restored backups end equal to the server', async () => {
  const scenarios = fc.tuple(fc.tuple(anySkew, anySkew, anySkew), fc.array(anyStep, { maxLength: 50, size: 'max' }));
  const property = fc.asyncProperty(scenarios, async ([skews, steps]) => {
    const { session, send, stored } = syncClient(server, await server.signIn());
    const devices = skews.map((skew) => createMemoryDevice(() => server.clock.now().getTime() + skew));
    const replicas = await Promise.all(devices.map((each) => each.launch()));
    let restore = await backUp(session.user.id);
    let acknowledged = NO_RECORDS;
    let actions = 0;

    for (const step of steps) {
      server.clock.advance(1000 + (step.hours ?? 0) * HOUR_MS);
      const replica = replicas[step.device];
      if (step.kind === 'act') {
        // Each action carries a witness, which must be found exactly once at the end.
        const witness = {
          itemId: `action-${actions++}`,
          skills: ['witness'],
          verdict: 'correct',
          aided: false,
        } as const;
        await replica.save([step.change, { type: 'recordAttempt', ...witness }]);
      }
      if (step.kind === 'open') await replica.rememberItem(step.itemId);
      if (step.kind === 'sync') await synchronise(replica, send);
      if (step.kind === 'loseReply') {
        let replies = step.after;
        const lossy: Send = (request) =>
          send(request).then((reply) => (replies-- > 0 ? reply : Promise.reject(new Crash())));
        await synchronise(replica, lossy).catch(unlessCrash);
      }
      if (step.kind === 'crash') {
        devices[step.device].crashAfter(step.after);
        await synchronise(replica, send).catch(unlessCrash);
        replicas[step.device] = await devices[step.device].launch();
      }
      if (step.kind === 'backUp') restore = await backUp(session.user.id);
      if (step.kind === 'restore') await restore();
      acknowledged = mergeInto(acknowledged, await replica.settledRecords());
    }

    for (const replica of [...replicas, ...replicas]) await synchronise(replica, send);
    const final = await stored();
    for (const replica of [...replicas, ...(await Promise.all(devices.map((each) => each.launch())))]) {
      expect(replica.state.queue).toEqual([]);
      expect(replica.state.records).toEqual(final);
    }
    expect(mergeInto(final, listRecords(acknowledged))).toEqual(final);
    const witnesses = attemptsIn(final, 'witness');
    expect([witnesses.length, new Set(witnesses.map(({ itemId }) => itemId)).size]).toEqual([actions, actions]);
    expect(witnesses.filter(({ at }) => at > server.clock.now().getTime() + 60_000)).toEqual([]);
  });
  await fc.assert(property, { seed: 2027, numRuns: 40 });
}, 180_000);

// Too narrow a coincidence for the random scenarios to be sure of meeting it.
test.each([0, 1, 2, 3, 4])('a crash at write %i of storing a reply, then a restore, loses nothing', async (writes) => {
  const { session, send, stored } = syncClient(server, await server.signIn());
  const phone = createMemoryDevice(() => server.clock.now().getTime());
  const replica = await phone.launch();
  const restore = await backUp(session.user.id);
  await replica.save([{ type: 'markItem', itemId: 'a', state: 'solved' }]);
  phone.crashAfter(writes);
  await synchronise(replica, send).catch(unlessCrash);

  await restore();
  await synchronise(await phone.launch(), send);
  expect((await stored()).progress.a?.state).toBe('solved');
});
