import { listRecords } from '@cahier/core/study/merge';
import { settingOf } from '@cahier/core/study/settings';
import { SYNC_LIMITS } from '@cahier/core/sync/limits';
import { adoptGuestWork } from '@cahier/core/sync/owners';
import { GUEST } from '@cahier/core/sync/replica';
import { type Send, synchronise } from '@cahier/core/sync/synchronise';
import { createMemoryDevice } from '../../../../packages/core/test/memory-device.ts';
import { itemsOf, mark, quiz, rate, studied } from '../../../../packages/core/test/study-fixtures.ts';
import { syncClient } from '../../test/sync-client.ts';
import { useTestServer } from '../../test/test-server.ts';
import { DAY_MS, HOUR_MS } from '../clock.ts';

const server = useTestServer();
const newStudent = async () => syncClient(server, await server.signIn());
const newDevice = (skewMs = 0) => createMemoryDevice(() => server.clock.now().getTime() + skewMs);
const solve = (count: number, prefix?: string) => itemsOf('exercise', count, prefix).map(({ id }) => mark(id));

function losingReply(send: Send): Send {
  return (request) => send(request).then(() => Promise.reject(new Error('lost')));
}

test('writes whose reply was lost are stored once, and reach a second device', async () => {
  const { send, stored } = await newStudent();
  const [phone, tablet] = [await newDevice().launch(), await newDevice().launch()];
  for (const change of [quiz(1, 2), quiz(2, 2), rate('card')]) await phone.save([change]);
  await expect(synchronise(phone, losingReply(send))).rejects.toThrow('lost');
  expect(phone.state.queue).toHaveLength(3);

  await synchronise(phone, send);
  await synchronise(tablet, send);
  expect(phone.state.queue).toEqual([]);
  expect(Object.keys((await stored()).quizAttempts)).toHaveLength(2);
  expect(tablet.state.records).toEqual(phone.state.records);
});

test('a phone set three years ahead is corrected, keeps its own order and does not win later conflicts', async () => {
  const { send, stored } = await newStudent();
  const [phone, tablet] = [await newDevice(1096 * DAY_MS).launch(), await newDevice().launch()];
  await phone.save([mark('a', 'solved'), rate('card')]);
  await phone.save([mark('a', 'unsolved')]);
  await expect(synchronise(phone, losingReply(send))).rejects.toThrow('lost');
  expect((await stored()).progress.a?.state).toBe('unsolved');

  server.clock.advance(HOUR_MS);
  await tablet.save([mark('a', 'solved')]);
  await synchronise(tablet, send);
  server.clock.advance(HOUR_MS);
  await synchronise(phone, send);

  expect(phone.state.records.progress.a?.state).toBe('solved');
  expect(phone.state.records.cards.card?.dueDate).toBe('2027-01-16');
  expect(Object.keys(phone.state.records.activeDays)).toEqual(['2027-01-15']);
  expect(phone.today()).toBe('2027-01-15');
});

test('a refused write stays on the device, with its reason, while later writes go on', async () => {
  const { send, stored } = await newStudent();
  const device = newDevice();
  const phone = await device.launch();
  const answering = (given: string) => {
    const records = listRecords(studied('2027-01-15', [quiz(0, 1, { given: 'GIVEN' })]));
    return JSON.parse(JSON.stringify(records).replace('GIVEN', given));
  };
  for (const given of ['\\u0000', '\\ud83d', 'x'.repeat(SYNC_LIMITS.charactersPerRequest)]) {
    await phone.add(answering(given));
  }
  await phone.save([mark('after')]);
  await synchronise(phone, send);

  expect((await device.launch()).state.queue.map(({ refusal }) => refusal)).toEqual([
    expect.stringContaining('cannot be stored'),
    expect.stringContaining('cannot be stored'),
    expect.stringContaining('too large'),
  ]);
  expect((await stored()).progress.after?.state).toBe('solved');
  expect((await stored()).quizAttempts).toEqual({});
});

test("a card's schedule is worked out again rather than believed", async () => {
  const { send } = await newStudent();
  const value = { cardId: 'card', ratings: { '2027-01-15': 'good' }, intervalDays: 400, mastered: true };
  const { records } = await send({ cursor: null, writes: [{ id: 'a', payload: [{ entity: 'cards', value }] }] });
  expect(records).toMatchObject([{ value: { intervalDays: 1, mastered: false } }]);
});

test("a guest's work joins the account's, whose settings win", async () => {
  const { send, stored } = await newStudent();
  const laptop = await newDevice().launch();
  await laptop.save([...solve(30), { type: 'setSetting', name: 'grade', value: 'finalSpec' }]);
  await synchronise(laptop, send);

  server.clock.advance(HOUR_MS);
  const device = newDevice();
  const guest = await device.launch(GUEST);
  await guest.save([...solve(2, 'other'), { type: 'setSetting', name: 'grade', value: 'first' }]);
  await guest.save([{ type: 'setSetting', name: 'theme', value: 'dark' }]);
  const account = await device.launch();
  await adoptGuestWork(account);
  await synchronise(account, send);

  const records = await stored();
  expect(Object.keys(records.progress)).toHaveLength(32);
  expect([settingOf(records, 'grade'), settingOf(records, 'theme')]).toEqual(['finalSpec', 'dark']);
});

test('a long queue goes up in batches and comes down in pages, and a damaged shard is pulled again', async () => {
  const { send } = await newStudent();
  const phone = await newDevice().launch();
  for (let write = 0; write < 130; write++) await phone.save(solve(10, `set-${write}`));
  await synchronise(phone, send);

  const device = newDevice();
  const pages = jest.fn(send);
  await synchronise(await device.launch(), pages);
  expect(pages).toHaveBeenCalledTimes(3);

  device.texts.set('study/lea/records/7', '{"progress":{"set');
  const tablet = await device.launch();
  expect(tablet.state.records).not.toEqual(phone.state.records);
  await synchronise(tablet, send);
  expect(Object.keys(tablet.state.records.progress)).toHaveLength(1300);
});

test('devices that sync at the same moment skip nothing and overwrite nothing', async () => {
  const { send, stored } = await newStudent();
  const devices = await Promise.all(Array.from({ length: 4 }, () => newDevice().launch()));
  await Promise.all(
    devices.map(async (replica, index) => {
      for (const change of solve(25, `device-${index}`)) {
        await replica.save([
          change,
          { type: 'recordAttempt', itemId: 'a', skills: ['s'], verdict: 'wrong', aided: false },
        ]);
        await synchronise(replica, send);
      }
    }),
  );

  const records = await stored();
  expect(Object.keys(records.progress)).toHaveLength(100);
  expect(Object.values(records.evidence).map(({ attempts }) => attempts.length)).toEqual([100]);
  for (const replica of devices) {
    await synchronise(replica, send);
    expect(replica.state.records).toEqual(records);
  }
});

test("another student's cursor and ids read and write nothing of theirs", async () => {
  const [lea, hugo] = [await newStudent(), await newStudent()];
  const write = (state: 'solved' | 'unsolved', day: string) => ({
    id: 'same',
    payload: listRecords(studied(day, [mark('a', state)])),
  });
  const { cursor } = await lea.send({ cursor: null, writes: [write('solved', '2027-01-10')] });
  expect((await hugo.send({ cursor: { ...cursor, sequence: 0 }, writes: [] })).records).toEqual([]);
  await hugo.send({ cursor, writes: [write('unsolved', '2027-01-11')] });
  expect((await lea.stored()).progress.a?.state).toBe('solved');
  expect((await hugo.stored()).progress.a?.state).toBe('unsolved');
});

test('a full account takes changes to its records, but no new ones', async () => {
  const { send, session } = await newStudent();
  const phone = await newDevice().launch();
  await phone.save([mark('old')]);
  await synchronise(phone, send);
  const recordCount = SYNC_LIMITS.recordsPerUser;
  await server.db.updateTable('syncHeads').set({ recordCount }).where('userId', '=', session.user.id).execute();

  await phone.save([rate('new')]);
  await phone.save([mark('old', 'unsolved')]);
  await synchronise(phone, send);
  expect(phone.state.queue).toMatchObject([{ entity: 'cards', refusal: expect.stringContaining('too much') }]);
});

test('a deleted account cannot be filled again', async () => {
  const { send, session, stored } = await newStudent();
  const tablet = await newDevice().launch();
  await tablet.save([mark('a')]);
  await synchronise(tablet, send);
  await tablet.save([mark('b')]);
  await server.db.deleteFrom('users').where('id', '=', session.user.id).execute();
  await expect(synchronise(tablet, send)).rejects.toThrow(/^410/);
  expect(listRecords(await stored())).toEqual([]);
});

test.each([
  ['no fields', {}, 400],
  ['a write with no id', { cursor: null, writes: [{ payload: [] }] }, 400],
  ['a negative cursor', { cursor: { epoch: '', sequence: -1 }, writes: [] }, 400],
  ['too many writes', { cursor: null, writes: Array(101).fill({ id: 'a', payload: [] }) }, 400],
  ['too many bytes', { cursor: null, writes: [{ id: 'a', payload: 'x'.repeat(1_000_000) }] }, 413],
])('a request with %s is refused with a reason', async (_name, body, status) => {
  const reply = await server.request('POST', '/api/sync', { as: await server.signIn(), body });
  expect([reply.statusCode, reply.json()]).toEqual([
    status,
    { error: expect.any(String), message: expect.any(String) },
  ]);
});
