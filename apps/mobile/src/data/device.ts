import { takeTurns } from '@cahier/core/sync/in-turn';
import { focusManager, QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';
import type { Billing } from '../platform/billing/billing';
import { watchForeground } from '../platform/foreground';
import { keyValueStore } from '../platform/key-value-store';
import { ApiError } from './api/api-client';
import { watchConnectivity } from './api/connectivity';
import { isCatalogue, restoreCatalogue, watchCatalogue } from './catalogue/catalogue-query';
import type { Clock } from './clock';
import type { DeviceState, DeviceStore, OwnerState } from './device-state';
import { entitlementKey, readEntitlement } from './entitlement/entitlement-cache';
import { createPurchases, type Purchases } from './entitlement/purchases';
import { watchEntitlement } from './entitlement/watch-entitlement';
import { createDownloads, type Downloads } from './packs/downloads';
import { createPackLibrary, type PackLibrary } from './packs/pack-library';
import { loadPackIndex, PACK_INDEX_KEY } from './packs/pack-shelf';
import { watchTime } from './passing-time';
import { loadReminderSwitch } from './reminders/reminder-switch';
import { createSessions, type Sessions } from './session/sessions';
import { SESSION_KEY } from './session/stored-session';
import { prepareStorage } from './stored-values';
import { createSyncRunner, type SyncRunner } from './sync/sync-runner';

/** The app's data layer, with no React in it. The hooks are thin views of it. */
export interface Device {
  store: DeviceStore;
  queryClient: QueryClient;
  sessions: Sessions;
  sync: SyncRunner;
  library: PackLibrary;
  downloads: Downloads;
  purchases: Purchases;
}

const AT_LAUNCH: Omit<DeviceState, keyof OwnerState> = {
  online: true,
  syncing: false,
  packs: {},
  download: null,
  reminders: 'off',
  notices: [],
};

function createQueryClient(): QueryClient {
  const isPassing = (error: Error) => error instanceof ApiError && (error.status >= 500 || error.code === 'cancelled');
  return new QueryClient({
    defaultOptions: {
      // Left to itself, the library pauses while offline: local reads would wait, and screens would spin.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failures, error) => failures < 1 && isPassing(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Reads what the device holds. It needs no connection. */
export async function openDevice(apiUrl: string, clock: Clock, billing?: Billing): Promise<Device> {
  // The owner's half of the state is filled in by `restore` below, before anything can read it.
  const store = createStore(() => AT_LAUNCH as DeviceState);
  const queryClient = createQueryClient();
  const sessions = createSessions(store, apiUrl, clock);
  const library = createPackLibrary(store, queryClient);
  await prepareStorage();
  await Promise.all([
    sessions.restore(),
    loadPackIndex(store),
    loadReminderSwitch(store),
    restoreCatalogue(store, queryClient),
  ]);
  const downloads = createDownloads(store, library);
  const purchases = createPurchases(store, billing);
  return { store, queryClient, sessions, library, downloads, purchases, sync: createSyncRunner(store) };
}

async function followOtherTab({ store, sessions }: Device, keys: string[]): Promise<void> {
  if (keys.includes(SESSION_KEY)) await sessions.restore();
  if (keys.includes(PACK_INDEX_KEY)) await loadPackIndex(store);
  const { replica } = store.getState();
  await replica.load(keys);
  if (!keys.includes(entitlementKey(replica.owner))) return;
  const entitlement = await readEntitlement(replica.owner);
  if (store.getState().replica === replica) store.setState({ entitlement });
}

/** Starts all that runs in the background, and returns the way to stop it. */
export function startDevice(device: Device, clock: Clock, billing?: Billing): () => void {
  const { store, queryClient, sessions, sync, downloads, purchases } = device;
  const inTurn = takeTurns();
  const stops = [
    watchConnectivity(store),
    watchTime(store, clock),
    watchCatalogue(store, queryClient),
    sync.start(),
    // The offset from the server's clock has to be measured again.
    clock.subscribe?.(() => void sync.syncNow()),
    downloads.start(),
    watchEntitlement(store, purchases, billing),
    keyValueStore.onChangeElsewhere((keys) => void inTurn(() => followOtherTab(device, keys))),
    watchForeground((inFront) => {
      focusManager.setFocused(inFront);
      if (inFront) void sessions.renew();
    }),
    store.subscribe(({ replica }, before) => {
      // Whatever else was fetched belongs to the account that has just left.
      if (replica !== before.replica) queryClient.removeQueries({ predicate: (query) => !isCatalogue(query) });
    }),
    () => queryClient.clear(),
  ];
  void sessions.renew();
  return () => {
    for (const stop of stops) stop?.();
  };
}
