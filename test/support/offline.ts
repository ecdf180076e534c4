import type { Page } from '@playwright/test';

/**
 * Options for `test.use`, in journeys that load a page offline. To intercept requests as well, call `route` after
 * `untilReadyForOffline` and before the next navigation.
 */
export const WITH_SERVICE_WORKER = { serviceWorkers: 'allow' } as const;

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
