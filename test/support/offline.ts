import type { Page } from '@playwright/test';

/** Waits for the service worker to hold the whole app, after which a reload needs no connection. */
export async function untilReadyForOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, undefined, { timeout: 60_000 });
}
