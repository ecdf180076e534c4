import { asyncStorage } from './async-storage';
import { disk } from './expo-file-system';
import { phoneStore } from './expo-iap';
import { notificationCentre } from './expo-notifications';
import { keychain } from './expo-secure-store';

/** Leaves the doubles as on a phone that has never had the app. */
export function erasePhone(): void {
  asyncStorage.reset();
  disk.reset();
  keychain.clear();
  phoneStore.reset();
  notificationCentre.reset();
}
