import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/support/chromium.ts';

/** An app that is already running. Without one, Playwright starts the server below and sets this for its workers. */
const appUrl = process.env.E2E_APP_URL;

/** A journey's pages last a few seconds, so V8's optimising compilers cost more CPU than they save. */
const NO_OPTIMISING_COMPILERS = '--js-flags=--no-maglev,--no-turbofan';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: appUrl,
    locale: 'fr-FR',
    timezoneId: 'Europe/Paris',
    viewport: { width: 390, height: 844 },
    launchOptions: chromiumOptions([NO_OPTIMISING_COMPILERS]),
    // Request interception misses requests while a service worker claims the page. See WITH_SERVICE_WORKER.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  webServer: appUrl
    ? undefined
    : {
        command: 'node --import tsx test/support/serve.ts',
        wait: { stdout: /Serving the app at (?<e2e_app_url>\S+)/ },
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
      },
});
