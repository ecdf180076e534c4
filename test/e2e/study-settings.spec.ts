import { expect, test } from '../support/fixtures.ts';
import { button, openChapter, shown, startAsGuest, tab } from '../support/study.ts';

test.describe('settings', { tag: '@study' }, () => {
  test('grade, theme and language are kept', async ({ page }) => {
    await startAsGuest(page);
    await tab(page, 'Réglages').click();
    await button(page, /^Classe/).click();
    await page.getByRole('radio', { name: 'Seconde' }).click();
    await page.getByRole('radio', { name: 'Sombre' }).click();
    await page.getByRole('radio', { name: 'English' }).click();
    await expect(tab(page, 'Settings')).toBeVisible();

    await page.reload();
    await expect(button(page, /^Grade.*Seconde/)).toBeVisible();
    await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(16, 20, 42)');
    await tab(page, 'Progress').click();
    await expect(shown(page, 'Start a chapter to see your progress.')).toBeVisible();
    await tab(page, 'Review').click();
    await expect(shown(page, 'All done for today')).toBeVisible();
    await button(page, 'See the chapters').click();
    await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
  });

  test('the interface follows the device, and falls back to French', async ({ newDevice }) => {
    for (const [locale, label] of Object.entries({
      'en-US': 'Continue as a guest',
      'de-DE': 'Commencer sans compte',
    })) {
      const page = await newDevice({ locale });
      await page.goto('/');
      await expect(button(page, label)).toBeVisible();
    }
  });

  test('a downloaded year opens offline, and a chapter can be removed from it', async ({ page, context }) => {
    await startAsGuest(page);
    await tab(page, 'Réglages').click();
    await button(page, 'Téléchargements').click();
    await button(page, 'Télécharger toute mon année').click();
    await expect(shown(page, 'Toute ton année est disponible hors ligne.')).toBeVisible();
    await button(page, /^Retirer Équations$/).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Retirer' }).click();
    await expect(button(page, 'Télécharger toute mon année')).toBeVisible();

    await context.setOffline(true);
    await button(page, 'Retour').click();
    await tab(page, 'Accueil').click();
    await expect(shown(page, 'Tu es hors ligne')).toBeVisible();
    await expect(button(page, /Équations.*Connexion nécessaire/)).toBeVisible();
    await openChapter(page, 'Probabilités');
    await expect(page.getByRole('switch', { name: /Hors ligne.*\d\sko/ })).toBeChecked();
    await button(page, 'Commencer le cours').click();
    await expect(shown(page, 'On lance un dé équilibré')).toBeVisible();
  });
});
