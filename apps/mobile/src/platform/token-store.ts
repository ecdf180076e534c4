import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from './stores';

const KEY = 'session-token';
// iOS may start the app while the phone is locked. The token must not follow a backup to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  read: async () => (await SecureStore.getItemAsync(KEY, OPTIONS)) ?? undefined,
  write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  remove: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
