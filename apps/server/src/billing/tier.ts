import type { Tier } from '@cahier/core/content/access';
import type { User } from '../accounts/users.ts';
import type { Services } from '../services.ts';

/** The one place that decides who may open premium items. A guest has no user; authors open what they publish. */
export function tierOf(_services: Services, user: User | undefined): Promise<Tier> {
  return Promise.resolve(user?.isAuthor ? 'premium' : 'free');
}
