import { expect, test } from '../support/fixtures.ts';
import { expectNoSidewaysScroll } from '../support/layout.ts';
import { STUDY_SCREENS } from '../support/screens.ts';
import { button, shown, startAsGuest, tab } from '../support/study.ts';

test.describe('layout', { tag: '@study' }, () => {
  test('every screen opens from its address and fits 320 px', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto('/');
    await expect(button(page, 'Commencer sans compte')).toBeInViewport();
    await expectNoSidewaysScroll(page);
    await startAsGuest(page);
    await page.goto('/read/t-demo-cours');
    await button(page, 'Marquer comme lu').click();
    await expect(page.getByRole('switch', { name: 'Lu' })).toBeChecked();

    for (const [path, text] of Object.entries(STUDY_SCREENS)) {
      await test.step(path, async () => {
        await page.goto(path);
        await expect(shown(page, text).first()).toBeVisible();
        await expectNoSidewaysScroll(page);
      });
    }
  });

  test('a shipped chapter reads from its first lesson to its sheet at 320 px', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto('/chapter/t-ln');
    await button(page, 'Commencer le cours').click();
    const read = new Set<string>();
    do {
      await button(page, 'Marquer comme lu').click();
      await expectNoSidewaysScroll(page);
      read.add(page.url());
      await button(page, /^Suite/).click();
      await expect(page).toHaveURL((url) => !read.has(url.href));
    } while (page.url().includes('/read/'));
    expect(read.size).toBeGreaterThan(2);
  });

  test('on a wide screen the tabs are a side rail and reading keeps to a column', async ({ page }) => {
    await page.setViewportSize({ width: 1280, height: 800 });
    await startAsGuest(page);
    const home = await tab(page, 'Accueil').boundingBox();
    const settings = await tab(page, 'Réglages').boundingBox();
    expect(settings?.x).toBe(home?.x);
    expect(settings?.y).toBeLessThan(400);

    await page.goto('/read/t-demo-cours');
    const paragraph = await shown(page, 'On lance un dé équilibré').boundingBox();
    expect(paragraph?.width).toBeLessThanOrEqual(680);
  });
});
