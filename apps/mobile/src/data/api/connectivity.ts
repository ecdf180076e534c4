import { backOffMs } from '@cahier/core/sync/back-off';
import { onlineManager } from '@tanstack/react-query';
import { watchNetwork } from '../../platform/network';
import type { DeviceStore } from '../device-state';

const LONGEST_PROBE_DELAY_MS = 30_000;

/**
 * Real requests decide whether the app is online, since a phone often has a network that leads nowhere. After one
 * fails, this probes the server until it answers again.
 */
export function watchConnectivity(store: DeviceStore): () => void {
  let hasNetwork = true;
  let probes = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function probeLater(): void {
    clearTimeout(timer);
    if (!hasNetwork || store.getState().online) return;
    probes += 1;
    timer = setTimeout(
      () => void store.getState().api.request('GET', '/health').catch(probeLater),
      backOffMs(probes, LONGEST_PROBE_DELAY_MS, Math.random()),
    );
  }

  onlineManager.setOnline(store.getState().online);
  const stopFollowing = store.subscribe(({ online }, before) => {
    if (online === before.online) return;
    onlineManager.setOnline(online);
    probes = 0;
    probeLater();
  });
  const stopWatching = watchNetwork((connected) => {
    hasNetwork = connected;
    store.setState({ online: connected });
    probeLater();
  });

  return () => {
    stopWatching();
    stopFollowing();
    hasNetwork = false;
    clearTimeout(timer);
  };
}
