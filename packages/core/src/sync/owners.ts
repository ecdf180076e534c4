import type { StudyRecord } from '../study/records.ts';
import type { KeyValueStore } from './key-value-store.ts';
import { splitIntoPayloads } from './pending-write.ts';
import { GUEST, type Replica } from './replica.ts';
import { StudyStorage } from './study-storage.ts';

const SHARDS_AT_A_TIME = 8;

/** Dated 1970, a guest's preference fills a gap in the account but never replaces one of its own. */
function yieldToAccount(record: StudyRecord): StudyRecord {
  if (record.entity !== 'settings' && record.entity !== 'reminders') return record;
  return { ...record, value: { ...record.value, updatedAt: 0 } } as StudyRecord;
}

/**
 * Moves the guest's work into an account's queue. A part is removed only once the queue holds it, and parts are
 * small, so that a long history needs no room for two copies.
 */
export async function adoptGuestWork(account: Replica): Promise<void> {
  const guest = new StudyStorage(account.host.store, GUEST);
  const keys = await guest.keys('records');
  while (keys.length > 0) {
    const part = keys.splice(0, SHARDS_AT_A_TIME);
    const records = await guest.readRecords(part);
    for (const payload of splitIntoPayloads(records.map(yieldToAccount))) await account.add(payload);
    await guest.remove(part);
  }
}

/** On signing out, only unsent writes stay on the device, for their owner's return. */
export function forgetSentWork(store: KeyValueStore, owner: string): Promise<void> {
  return new StudyStorage(store, owner).clear('sync-point', 'records', 'last-item');
}

export async function forgetAllWork(store: KeyValueStore, owner: string): Promise<void> {
  await forgetSentWork(store, owner);
  await new StudyStorage(store, owner).clear('queue');
}
