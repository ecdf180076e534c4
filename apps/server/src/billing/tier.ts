import type { Tier } from '@cahier/core/content/access';
import type { User } from '../accounts/users.ts';
import type { Services } from '../services.ts';
import { readEntitlement } from './read-entitlement.ts';

/** The one place that decides who may open premium items. A guest has no user. */
export async function tierOf(services: Services, user: User | undefined): Promise<Tier> {
  return user && (await readEntitlement(services, user)).active ? 'premium' : 'free';
}
