import type { Account } from '@cahier/core/api/accounts';
import type { CachedEntitlement } from '@cahier/core/billing/entitlement';
import type { Tier } from '@cahier/core/content/access';
import type { Day } from '@cahier/core/study/days';
import type { Replica, ReplicaState } from '@cahier/core/sync/replica';
import type { StoreApi } from 'zustand';
import type { ApiClient } from './api/api-client';
import type { Draft } from './drafts/drafts';
import type { DownloadProgress } from './packs/downloads';
import type { PackIndex } from './packs/pack-shelf';
import type { ReminderSwitch } from './reminders/reminder-switch';

/** Something to tell the student, wherever they are. */
export type Notice =
  | 'saveFailed'
  | 'downloadFailed'
  | 'storageFull'
  | 'writeRefused'
  | 'backlogSynced'
  | 'sessionExpired'
  | 'accountDeleted';

/** What belongs to one account, or to the guest. It is replaced all at once, so no screen can mix two students. */
export interface OwnerState {
  user: Account | null;
  /** The server no longer takes the token. Study goes on, and sync waits for a new sign-in. */
  expired: boolean;
  api: ApiClient;
  replica: Replica;
  study: ReplicaState;
  entitlement: CachedEntitlement | undefined;
  tier: Tier;
  today: Day;
  /** Those read so far, by key. Null when there is none. */
  drafts: Record<string, Draft | null>;
}

export interface DeviceState extends OwnerState {
  online: boolean;
  syncing: boolean;
  packs: PackIndex;
  download: DownloadProgress | null;
  reminders: ReminderSwitch;
  /** Not shown yet. */
  notices: readonly Notice[];
}

export type DeviceStore = StoreApi<DeviceState>;

export function announce(store: DeviceStore, notice: Notice): void {
  store.setState(({ notices }) => ({ notices: notices.includes(notice) ? notices : [...notices, notice] }));
}
