import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import type { Billing } from '../platform/billing/billing';
import type { Clock } from './clock';
import { type Device, openDevice, startDevice } from './device';
import { DeviceContext } from './device-context';

interface Props {
  /** The server's origin, without `/api`. Empty for the page's own origin. */
  apiUrl: string;
  clock: Clock;
  billing?: Billing;
  children: ReactNode;
}

/** Renders nothing until the device's storage is read. If it cannot be, the nearest error boundary is told. */
export function DataProvider({ apiUrl, clock, billing, children }: Props): ReactNode {
  const [device, setDevice] = useState<Device | Error>();

  useEffect(() => {
    let isMounted = true;
    let stop: (() => void) | undefined;
    openDevice(apiUrl, clock, billing)
      .then((opened) => {
        if (!isMounted) return;
        stop = startDevice(opened, clock, billing);
        setDevice(opened);
      })
      .catch((cause: unknown) => setDevice(new Error(`The storage cannot be opened: ${String(cause)}`, { cause })));
    return () => {
      isMounted = false;
      stop?.();
    };
  }, [apiUrl, clock, billing]);

  if (device instanceof Error) throw device;
  if (!device) return null;
  return (
    <DeviceContext value={device}>
      <QueryClientProvider client={device.queryClient}>{children}</QueryClientProvider>
    </DeviceContext>
  );
}
