import { useEffect } from 'react';
import { useDevice, useDeviceState } from './device-context';
import type { Notice } from './device-state';

/** Hands each notice to `show` once, those raised before it mounted included. One component uses it. */
export function useNotices(show: (notice: Notice) => void): void {
  const { store } = useDevice();
  const waiting = useDeviceState((state) => state.notices);
  useEffect(() => {
    const { notices } = store.getState();
    if (notices.length === 0) return;
    store.setState({ notices: [] });
    for (const notice of notices) show(notice);
  }, [store, waiting, show]);
}
