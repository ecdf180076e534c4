import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures.ts';
import { untilReadyForOffline, WITH_SERVICE_WORKER } from '../support/offline.ts';
import { button, expectCompletion, openChapter, shown, startAsGuest } from '../support/study.ts';

async function markAsRead(page: Page) {
  await button(page, 'Marquer comme lu').click();
  await expect(button(page, 'Marquer comme lu')).toBeHidden();
}

test.describe('in a browser', { tag: '@study' }, () => {
  test.use(WITH_SERVICE_WORKER);

  test.beforeEach(({ page }) => startAsGuest(page));

  test('the app starts with no connection weeks later, on a page never visited', async ({ page, context }) => {
    await openChapter(page, 'Équations');
    await page.getByRole('switch', { name: 'Télécharger' }).click();
    await expect(page.getByRole('switch')).toBeChecked();
    await untilReadyForOffline(page);
    await page.close();

    await context.setOffline(true);
    await context.clock.setSystemTime(Date.now() + 40 * 86_400_000);
    const later = await context.newPage();
    await later.goto('/chapter/t-offert?tab=lesson');
    await button(later, 'Commencer le cours').click();
    await expect(shown(later, 'On ne change pas les solutions')).toBeVisible();
    await markAsRead(later);
    await later.goto('/chapter/t-offert');
    await expectCompletion(later, 50);
  });

  test("tabs keep each other's writes, and show them at once", async ({ page, context }) => {
    await openChapter(page, 'Probabilités');
    const readers = [await context.newPage(), await context.newPage()];
    await Promise.all(['t-demo-cours', 't-demo-fiche'].map((id, index) => readers[index].goto(`/read/${id}`)));
    await Promise.all(readers.map(markAsRead));

    await expectCompletion(page, 40);
    await page.reload();
    await expectCompletion(page, 40);
  });
});
