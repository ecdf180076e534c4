import '@expo/metro-runtime';
import { systemClock } from './src/data/clock';
import { createStoreBilling } from './src/platform/billing/store-billing';
import { systemNotifier } from './src/platform/system-notifier';
import { startApp } from './src/start';

startApp({
  // In a browser the server that serves the app also serves the API, so only phone builds set the address.
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  publisher: process.env.EXPO_PUBLIC_PUBLISHER,
  clock: systemClock,
  billing: createStoreBilling(),
  notifier: systemNotifier,
});
