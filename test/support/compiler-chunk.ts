import type { Page } from '@playwright/test';

/** Holds every request for the chunk that contains MathJax, until the returned function is called. */
export async function delayCompilerChunk(page: Page) {
  let release = () => {};
  const released = new Promise<void>((resolve) => {
    release = resolve;
  });
  await page.route('**/compiler-*.js', (route) => released.then(() => route.continue()));
  return release;
}
