import { hasStudied } from '@cahier/core/study/progress';
import { adoptGuestWork } from '@cahier/core/sync/owners';
import { GUEST, type Host, Replica } from '@cahier/core/sync/replica';
import { keyValueStore } from '../../platform/key-value-store';
import { moveDrafts } from '../drafts/drafts';
import { readValue, writeValue } from '../stored-values';

/** Names the account that the guest's work is moving into, so that a merge cut short ends at the next launch. */
const KEY = 'guest-merge';

export async function guestHasWork(host: Host): Promise<boolean> {
  const guest = new Replica(host, GUEST);
  await guest.load();
  return hasStudied(guest.state.records);
}

export function planGuestMerge(userId: string): Promise<void> {
  return writeValue(KEY, userId);
}

export function cancelGuestMerge(): Promise<void> {
  return keyValueStore.remove([KEY]);
}

export async function finishGuestMerge(account: Replica): Promise<void> {
  if ((await readValue<string>(KEY)) !== account.owner) return;
  await adoptGuestWork(account);
  await moveDrafts(GUEST, account.owner);
  await cancelGuestMerge();
}
