import '@expo/metro-runtime';
import { systemClock } from './src/data/clock';
import { startApp } from './src/start';

// In a browser the server that serves the app also serves the API, so only phone builds set the address.
startApp({ apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '', clock: systemClock });
