import { DAY_MS, HOUR_MS, MINUTE_MS } from '../clock.ts';
import type { Limit } from './throttle.ts';

/** A whole school shares one network, so its limits leave room for several classes at once. */
export const LIMITS = {
  wrongPasswordsByAddress: { name: 'password, address', count: 10, windowMs: 15 * MINUTE_MS },
  wrongPasswordsByNetwork: { name: 'password, network', count: 300, windowMs: 15 * MINUTE_MS },
  codesByAddress: { name: 'code, address', count: 5, windowMs: HOUR_MS },
  dailyCodesByAddress: { name: 'code, address, day', count: 10, windowMs: DAY_MS },
  codesByNetwork: { name: 'code, network', count: 300, windowMs: HOUR_MS },
  signUpsByNetwork: { name: 'sign-up, network', count: 500, windowMs: DAY_MS },
} satisfies Record<string, Limit>;
