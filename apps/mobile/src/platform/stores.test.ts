import { listRecords } from '@cahier/core/study/merge';
import { adoptGuestWork } from '@cahier/core/sync/owners';
import { GUEST, Replica } from '@cahier/core/sync/replica';
import { heavyHistory } from '../../../../packages/core/test/heavy-history';
import { erasePhone } from '../../test/doubles/erase-phone';
import { disk } from '../../test/doubles/expo-file-system';
import { fileStore } from './file-store';
import { keyValueStore } from './key-value-store';
import { randomId } from './random-id';
import { tokenStore } from './token-store';

beforeEach(erasePhone);

describe('the file store', () => {
  beforeEach(() => fileStore.write('pack', 'old'));

  test('keeps the old text, and leaves nothing behind, when the disk fills up', async () => {
    disk.isFull = true;
    await expect(fileStore.write('pack', 'a newer text')).rejects.toThrow('No space');
    expect(await fileStore.read('pack')).toBe('old');
    expect(disk.files.size).toBe(1);
  });

  test('gives a whole text after a crash in the middle of replacing one', async () => {
    disk.crashesMidMove = true;
    await expect(fileStore.write('pack', 'new')).rejects.toThrow('killed');
    expect(await fileStore.names()).toEqual(['pack']);
    expect(await fileStore.read('pack')).toBe('new');
  });

  test('applies writes and removals in the order asked', async () => {
    await Promise.all([fileStore.write('pack', 'first'), fileStore.write('pack', 'second')]);
    expect(await fileStore.read('pack')).toBe('second');
    await Promise.all([fileStore.write('pack', 'third'), fileStore.remove('pack')]);
    expect(await fileStore.read('pack')).toBeUndefined();
  });
});

describe('the key-value store', () => {
  test('loses none of many updates made at once', async () => {
    await Promise.all([...'abcdef'].map((letter) => keyValueStore.update('key', (text = '') => text + letter)));
    expect(await keyValueStore.read(['key', 'absent'])).toEqual(['abcdef', undefined]);
  });

  test("holds three heavy years within Android's default limits, even as they move into an account", async () => {
    const host = { store: keyValueStore, now: Date.now, utcOffsetMinutes: () => 0, newId: randomId };
    const history = heavyHistory('2027-06-01');
    await new Replica(host, GUEST).add(history);
    await adoptGuestWork(new Replica(host, 'lea'));

    const relaunched = new Replica(host, 'lea');
    await relaunched.load();
    expect(listRecords(relaunched.state.records)).toHaveLength(history.length);
  });
});

test('the secure store keeps a token until it is removed', async () => {
  await tokenStore.write('token');
  expect(await tokenStore.read()).toBe('token');
  await tokenStore.remove();
  expect(await tokenStore.read()).toBeUndefined();
});
