import { expandDocument } from '../course/open-items.ts';
import { expect, test } from '../support/fixtures.ts';

test.use({ serviceWorkers: 'block' });

test.describe('spoken labels', { tag: '@production' }, () => {
  test('every formula and figure of a shipped lesson has a label in words', async ({ page }) => {
    await page.goto('/read/t-ln-cours-definition');
    await expandDocument(page);
    const drawings = page.getByRole('main').locator('svg:not([aria-hidden=true] svg)');
    const labels = await drawings.evaluateAll((elements) =>
      elements.map((element) => element.closest('[aria-label]')?.getAttribute('aria-label') ?? ''),
    );
    expect(labels).toContainEqual(expect.stringMatching(/courbe/i));
    expect(labels.filter((label) => label === '' || /[\\^_$]/.test(label))).toEqual([]);
  });

  test('a formula is spoken in French in the English interface too', async ({ newDevice }) => {
    const page = await newDevice({ locale: 'en-GB' });
    await page.goto('/read/t-demo-cours');
    await expect(page.locator('html')).toHaveAttribute('lang', 'en');
    await expect(page.getByRole('img', { name: 'P de A égale k sur n' })).toHaveAttribute('lang', 'fr');
  });
});
