import { keyValueStore } from './key-value-store';
import type { TokenStore } from './stores';

const KEY = 'session-token';

/** A browser has no secure store. */
export const tokenStore: TokenStore = {
  read: async () => (await keyValueStore.read([KEY]))[0],
  write: (token) => keyValueStore.update(KEY, () => token),
  remove: () => keyValueStore.remove([KEY]),
};
