import { createContext, use } from 'react';
import type { Clock } from './data/clock';
import type { Billing } from './platform/billing/billing';
import type { Notifier } from './platform/notifier';

/** Everything that the app is given from outside, by the entry point that starts it. */
export interface Services {
  /** The server's origin, without `/api`. Empty for the page's own origin. */
  apiUrl: string;
  clock: Clock;
  /** Absent where there is no store. */
  billing?: Billing;
  /** Absent where notifications cannot be scheduled. */
  notifier?: Notifier;
  /** Who answers for the app and how to reach them, for the privacy page and the terms. */
  publisher?: string;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The app must be started with startApp(services).');
  return services;
}
