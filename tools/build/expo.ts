import { createRequire } from 'node:module';

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Unless told otherwise, Expo calls none of its own servers and downloads no debugger. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  ...process.env,
};
