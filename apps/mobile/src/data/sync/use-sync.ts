import { isRefused, type PendingWrite } from '@cahier/core/sync/pending-write';
import { useDevice, useDeviceFields } from '../device-context';
import { announce } from '../device-state';

interface SyncStatus {
  /** How many writes the server does not have yet, refused ones aside. */
  waiting: number;
  refused: PendingWrite[];
  syncing: boolean;
  syncNow: () => Promise<boolean>;
  retry: (writeId: string) => void;
  /** Gives up a refused write, which undoes its action. */
  discard: (writeId: string) => void;
}

export function useSync(): SyncStatus {
  const { store, sync } = useDevice();
  const { replica, study, syncing } = useDeviceFields(({ replica, study, syncing }) => ({ replica, study, syncing }));
  const refused = study.queue.filter(isRefused);
  const report = () => announce(store, 'saveFailed');
  return {
    waiting: study.queue.length - refused.length,
    refused,
    syncing,
    syncNow: sync.syncNow,
    retry: (writeId) => void replica.setRefusal(writeId, undefined).then(sync.syncNow, report),
    discard: (writeId) => void replica.drop([writeId]).catch(report),
  };
}
