import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures.ts';
import { button } from '../support/study.ts';

/** Runs in the page. An animation writes an inline transform on each frame; this collects them by element. */
function recordTransforms(): Map<Node, Set<string>> {
  const transformsByElement = new Map<Node, Set<string>>();
  new MutationObserver((mutations) => {
    for (const { target } of mutations) {
      const transforms = transformsByElement.get(target) ?? new Set();
      transformsByElement.set(target, transforms.add((target as HTMLElement).style.transform));
    }
  }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
  return transformsByElement;
}

/** Triggers a card flip, a progress bar, a sheet and a toast. Counts the elements that had intermediate positions. */
async function countAnimatedElements(page: Page) {
  await page.clock.install();
  await page.goto('/cards/t-offert');
  await button(page, 'Voir la réponse').waitFor();
  // A paused clock draws each frame in `runFor`, however slow the machine is.
  await page.clock.pauseAt(Date.now() + 60_000);
  const transformsByElement = await page.evaluateHandle(recordTransforms);
  const controls = [
    button(page, 'Voir la réponse'),
    button(page, /^Facile/),
    button(page, 'Signaler une erreur'),
    page.getByRole('radio').first(),
    button(page, 'Envoyer'),
  ];
  for (const control of controls) {
    await control.click();
    await page.clock.runFor(300);
  }
  await page.getByRole('alert').waitFor();
  await page.clock.runFor(300);
  // A jump writes at most two values: its start and its end.
  return transformsByElement.evaluate((map) => [...map.values()].filter(({ size }) => size > 2).length);
}

test.describe('motion', { tag: '@production' }, () => {
  test('cards, progress bars, sheets and toasts animate by default', async ({ page }) => {
    expect(await countAnimatedElements(page)).toBe(4);
  });

  test('nothing animates with reduced motion', async ({ page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    expect(await countAnimatedElements(page)).toBe(0);
  });
});
