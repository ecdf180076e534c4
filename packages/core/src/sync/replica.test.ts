import { Crash, createMemoryDevice } from '../../test/memory-device.ts';
import { itemsOf, mark, rate } from '../../test/study-fixtures.ts';
import { NO_RECORDS } from '../study/records.ts';
import { settingOf } from '../study/settings.ts';
import { adoptGuestWork, forgetAllWork } from './owners.ts';
import { GUEST } from './replica.ts';

const newDevice = () => createMemoryDevice(() => Date.parse('2027-01-11T23:30Z'));

test('opening an item and marking it is one write, stamped with the local day, that survives a restart', async () => {
  const device = newDevice();
  const replica = await device.launch();
  await replica.rememberItem('lesson');
  await replica.save([mark('lesson', 'read')]);

  const { queue, records } = (await device.launch()).state;
  expect(queue).toMatchObject([{ entity: 'progress' }]);
  expect(Object.keys(records.activeDays)).toEqual(['2027-01-12']);
  expect(settingOf(records, 'lastItemId')).toBe('lesson');
  expect(records).toEqual(replica.state.records);
});

test.each([GUEST, 'lea'])('a save that cannot be stored for %s is not shown', async (owner) => {
  const device = newDevice();
  const replica = await device.launch(owner);
  device.crashAfter(0);
  await expect(replica.save([mark('a')])).rejects.toThrow(Crash);
  expect(replica.state.records).toEqual(NO_RECORDS);
});

test('of two taps in one millisecond, the second wins', async () => {
  const replica = await newDevice().launch();
  await Promise.all([replica.save([mark('a', 'solved')]), replica.save([mark('a', 'unsolved')])]);
  expect(replica.state.records.progress.a?.state).toBe('unsolved');
});

test.each([GUEST, 'lea'])("two tabs of %s keep each other's writes", async (owner) => {
  const device = newDevice();
  const tabs = [await device.launch(owner), await device.launch(owner)];
  await Promise.all(itemsOf('card', 100).map(({ id }, index) => tabs[index % 2].save([rate(id)])));
  expect(Object.keys((await device.launch(owner)).state.records.cards)).toHaveLength(100);
});

test("one student's writes are not another's, and are wiped apart", async () => {
  const device = newDevice();
  await (await device.launch('lea')).save([mark('a')]);
  await (await device.launch('leandre')).save([mark('b')]);
  await forgetAllWork(device.store, 'lea');
  expect((await device.launch('lea')).state.records).toEqual(NO_RECORDS);
  expect(Object.keys((await device.launch('leandre')).state.records.progress)).toEqual(['b']);
});

test.each([0, 1, 5, 12])("a crash after %i writes of a guest's merge loses nothing", async (writes) => {
  const device = newDevice();
  const guest = await device.launch(GUEST);
  await guest.save(itemsOf('exercise', 40).map(({ id }) => mark(id)));
  const interrupted = await device.launch();
  device.crashAfter(writes);
  await expect(adoptGuestWork(interrupted)).rejects.toThrow(Crash);

  await adoptGuestWork(await device.launch());
  expect((await device.launch()).state.records).toEqual(guest.state.records);
  expect((await device.launch(GUEST)).state.records).toEqual(NO_RECORDS);
});
