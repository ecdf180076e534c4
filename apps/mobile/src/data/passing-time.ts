import { tierOf } from '@cahier/core/billing/entitlement';
import { watchForeground } from '../platform/foreground';
import type { Clock } from './clock';
import type { DeviceStore } from './device-state';
import { noteTimeSeen } from './entitlement/entitlement-cache';

const MINUTE_MS = 60_000;

/** Keeps up to date what changes with time alone: the day and the tier. */
export function watchTime(store: DeviceStore, clock: Clock): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function tick(): void {
    const { replica, entitlement, today, tier } = store.getState();
    const now = replica.now();
    const present = { today: replica.today(), tier: tierOf(entitlement, now) };
    if (present.today !== today || present.tier !== tier) store.setState(present);
    noteTimeSeen(store, now);
    // On the minute rather than at midnight: a long timer would miss a change of time zone or of the clock.
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (now % MINUTE_MS));
  }

  tick();
  const stops = [
    clock.subscribe?.(tick),
    watchForeground(tick),
    store.subscribe(({ study, entitlement }, before) => {
      if (study.syncPoint !== before.study.syncPoint || entitlement !== before.entitlement) tick();
    }),
  ];
  return () => {
    clearTimeout(timer);
    for (const stop of stops) stop?.();
  };
}
