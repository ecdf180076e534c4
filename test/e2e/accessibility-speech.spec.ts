import { expect, test } from '../support/fixtures.ts';

const TEX_CHARACTERS = /[\\^_$]/;

test.use({ locale: 'en-GB' });

test.describe('spoken labels', { tag: '@production' }, () => {
  test('each formula and figure of a lesson is labelled in French words, even in English', async ({ page }) => {
    await page.goto('/read/t-ln-cours-definition');
    await page.getByText('Report a mistake').waitFor();
    const drawings = page.getByRole('main').locator('svg:not([aria-hidden=true] svg)');
    const labels = await drawings.evaluateAll((elements) =>
      elements.map((element) => element.closest('[aria-label][lang=fr]')?.getAttribute('aria-label') ?? ''),
    );
    expect(labels).toContainEqual(expect.stringContaining('y égale x'));
    expect(labels.filter((label) => label === '' || TEX_CHARACTERS.test(label))).toEqual([]);
  });
});
