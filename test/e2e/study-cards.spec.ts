import { expect, test } from '../support/fixtures.ts';
import { advanceOneDay, button, openChapter, shown, startAsGuest, tab } from '../support/study.ts';

test.describe('flashcards', { tag: '@study' }, () => {
  test.beforeEach(({ page }) => startAsGuest(page));

  test('Good brings a new card back in 1 day, then in 3', async ({ page }) => {
    await openChapter(page, 'Probabilités', 'Cartes');
    await button(page, 'Réviser les cartes').click();
    await expect(shown(page, 'complément à un')).toBeHidden();
    await shown(page, 'Quelle est la probabilité du contraire').click();
    await expect(shown(page, 'complément à un')).toBeVisible();
    await button(page, 'Bien, 1 jour').click();
    await expect(shown(page, '1 carte revient demain.')).toBeVisible();
    await button(page, 'Terminer').click();
    await button(page, 'Retour').click();
    await expect(shown(page, 'Aucune carte à revoir')).toBeVisible();

    await advanceOneDay(page);
    await button(page, /Aujourd’hui.*1 carte à revoir/).click();
    await button(page, 'Voir la réponse').click();
    await button(page, 'Bien, 3 jours').click();
    await expect(shown(page, 'Tout est fait pour aujourd’hui')).toBeVisible();
    await expect(shown(page, '1 carte revient dans 3 jours.')).toBeVisible();

    await tab(page, 'Progrès').click();
    await expect(shown(page, '2 jours de suite')).toBeVisible();
  });

  test('by keyboard, a card rated Again comes back once, at the end', async ({ page }) => {
    await page.goto('/read/t-offert-cours');
    await button(page, 'Marquer comme lu').click();
    await expect(page.getByRole('switch', { name: 'Lu' })).toBeChecked();
    await page.goto('/review');

    const turns = [
      ['Quand un produit', '1'],
      ['Quand ce quotient', '4'],
      ['Deuxième passage', '1'],
    ] as const;
    for (const [front, rating] of turns) {
      await expect(shown(page, front)).toBeVisible();
      await page.keyboard.press('Space');
      await expect(button(page, /^Bien/)).toBeVisible();
      await page.keyboard.press(rating);
    }
    await expect(shown(page, '1 carte revient demain.')).toBeVisible();
  });

  test('going through a chapter again on the same day earns nothing', async ({ page }) => {
    await openChapter(page, 'Probabilités', 'Cartes');
    for (const start of ['Réviser les cartes', 'Revoir toutes les cartes']) {
      await button(page, start).click();
      await button(page, 'Voir la réponse').click();
      await button(page, 'Bien, 1 jour').click();
      await expect(shown(page, '1 carte revient demain.')).toBeVisible();
      await button(page, 'Terminer').click();
    }
  });

  test('the end of a wide formula can be reached without flipping the card', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto('/cards/t-offert');
    await button(page, 'Voir la réponse').click();
    await button(page, /^Bien/).click();
    await expect(shown(page, 'Quand ce quotient')).toBeVisible();

    const formula = page
      .getByRole('main')
      .getByLabel(/a plus b plus c/)
      .locator('svg')
      .first();
    await expect(page.getByTestId('side-scroll-cue')).toBeVisible();
    const edges = () => formula.evaluate((element) => element.getBoundingClientRect().toJSON());
    const { right, top, height } = await edges();
    expect(right).toBeGreaterThan(320);
    await page.mouse.move(160, top + height / 2);
    await page.mouse.wheel(2000, 0);
    await expect.poll(async () => (await edges()).right).toBeLessThanOrEqual(320);
    await expect(button(page, 'Voir la réponse')).toBeVisible();
  });
});
