import type { SyncReply } from '@cahier/core/api/sync';
import { backOffMs } from '@cahier/core/sync/back-off';
import { takeTurns } from '@cahier/core/sync/in-turn';
import { isRefused } from '@cahier/core/sync/pending-write';
import { synchronise } from '@cahier/core/sync/synchronise';
import { watchForeground } from '../../platform/foreground';
import { ApiError } from '../api/api-client';
import { announce, type DeviceState, type DeviceStore } from '../device-state';

/** Ratings come in bursts, and one request can carry them all. */
const DELAY_AFTER_WRITE_MS = 1000;
const LONGEST_RETRY_DELAY_MS = 300_000;
const TIMEOUT_MS = 45_000;

export interface SyncRunner {
  /** Resolves to whether the device is now level with the server. It never rejects. */
  syncNow: () => Promise<boolean>;
  /** Syncs at launch, on entering and leaving the foreground, on reconnection and after writes, until stopped. */
  start: () => () => void;
}

export function syncOver({ replica, api }: Pick<DeviceState, 'replica' | 'api'>): Promise<void> {
  return synchronise(replica, (body) => api.request<SyncReply>('POST', '/sync', { body, timeoutMs: TIMEOUT_MS }));
}

const isSignedIn = ({ user, expired }: DeviceState) => user !== null && !expired;
const canSync = (state: DeviceState) => isSignedIn(state) && state.online;
const hasWaiting = ({ study }: DeviceState) => !study.queue.every(isRefused);

export function createSyncRunner(store: DeviceStore): SyncRunner {
  const inTurn = takeTurns();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStarted = false;
  let failures = 0;
  /** Writes have had to wait, so their arrival is worth a word. */
  let hasBacklog = false;

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function syncIn(delayMs: number): void {
    cancelTimer();
    if (isStarted && canSync(store.getState())) timer = setTimeout(() => void inTurn(attempt), delayMs);
  }

  async function attempt(): Promise<boolean> {
    cancelTimer();
    const state = store.getState();
    if (!isSignedIn(state)) return false;
    const countRefused = () => state.replica.state.queue.filter(isRefused).length;
    const refusedBefore = countRefused();
    store.setState({ syncing: true });
    try {
      await syncOver(state);
      if (hasBacklog && countRefused() === 0) announce(store, 'backlogSynced');
      failures = 0;
      hasBacklog = false;
      return true;
    } catch (error) {
      if (store.getState().replica !== state.replica) return false;
      failures += 1;
      hasBacklog ||= hasWaiting(state);
      if (!(error instanceof ApiError) && failures === 1) announce(store, 'saveFailed');
      syncIn(backOffMs(failures, LONGEST_RETRY_DELAY_MS, Math.random()));
      return false;
    } finally {
      if (countRefused() > refusedBefore) announce(store, 'writeRefused');
      store.setState({ syncing: false });
    }
  }

  function follow(state: DeviceState, before: DeviceState): void {
    if (state.replica !== before.replica) {
      failures = 0;
      hasBacklog = false;
      syncIn(0);
    } else if (!canSync(state)) {
      cancelTimer();
      hasBacklog ||= hasWaiting(state);
    } else if (!canSync(before)) {
      syncIn(0);
    } else if (hasWaiting(state) && !state.syncing && timer === undefined) {
      syncIn(DELAY_AFTER_WRITE_MS);
    }
  }

  function start(): () => void {
    isStarted = true;
    hasBacklog = hasWaiting(store.getState()) && !canSync(store.getState());
    const stops = [store.subscribe(follow), watchForeground(() => syncIn(0)), cancelTimer];
    syncIn(0);
    return () => {
      isStarted = false;
      for (const stop of stops) stop();
    };
  }

  return { syncNow: () => inTurn(attempt), start };
}
