import type { Page } from '@playwright/test';

/** Waits for the service worker to hold the whole app, after which a reload needs no connection. */
export async function untilReadyForOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, undefined, { timeout: 60_000 });
}

export const hasUpdateWaiting = (page: Page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    return registration.waiting !== null;
  });
