import { expect, test } from '../support/fixtures.ts';
import { button, expectCompletion, openChapter, shown, startAsGuest, tab } from '../support/study.ts';

test.describe('finding one’s way', { tag: '@study' }, () => {
  test('from a link to a lesson, Back goes up to its chapter, then to the welcome', async ({ page }) => {
    await page.goto('/read/t-demo-fiche');
    await expect(page).toHaveTitle(/essentiel des probabilités/);
    await button(page, 'Retour').click();
    await expect(tab(page, 'Fiche')).toHaveAttribute('aria-selected', 'true');
    await button(page, 'Retour').click();
    await expect(button(page, 'Commencer sans compte')).toBeVisible();
  });

  test('a reload keeps the chapter’s tab, and the browser’s Back follows the app’s', async ({ page }) => {
    await startAsGuest(page);
    await openChapter(page, 'Probabilités', 'Vidéos');
    await button(page, 'Les probabilités en vidéo').click();
    await expect(button(page, 'Lancer la vidéo')).toBeVisible();
    await page.goBack();
    await expect(page).toHaveURL(/tab=videos/);
    await page.reload();
    await expect(tab(page, 'Vidéos')).toHaveAttribute('aria-selected', 'true');
  });

  test('a wrong address says so and leads home', async ({ page }) => {
    await startAsGuest(page);
    for (const path of ['/chapter/nothing', '/read/nothing', '/read/t-demo-ex', '/quiz/nothing']) {
      await page.goto(path);
      await expect(shown(page, 'Ce contenu n’est pas disponible')).toBeVisible();
    }
    await page.goto('/no/such/page');
    await button(page, 'Retour à l’accueil').click();
    await expect(tab(page, 'Accueil')).toHaveAttribute('aria-selected', 'true');
  });

  test('a locked lesson shows its title only, and leads to the paywall', async ({ page }) => {
    await page.goto('/read/t-demo-cours-premium');
    await expect(shown(page, 'Ce contenu fait partie de Premium')).toBeVisible();
    await expect(shown(page, 'pondérée')).toBeHidden();
    await button(page, 'Retour').click();
    await button(page, /Espérance.*Premium/).click();
    await expect(page).toHaveURL(
      (url) => url.pathname === '/paywall' && url.searchParams.get('next') === '/read/t-demo-cours-premium',
    );
  });

  test('the contents jump to a section, and a mark as read can be undone', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await page.goto('/read/t-demo-cours');
    const section = page.getByRole('heading', { name: 'Passer au contraire' });
    await expect(section).not.toBeInViewport();
    await button(page, 'Sommaire').click();
    await button(page, 'Passer au contraire').click();
    await expect(section).toBeInViewport();
    await expect(page.getByRole('progressbar', { name: 'Position' })).not.toHaveAttribute('aria-valuenow', '0');

    await button(page, 'Marquer comme lu').click();
    await page.getByRole('switch', { name: 'Lu' }).click();
    await expect(button(page, 'Marquer comme lu')).toBeVisible();
    await button(page, 'Retour').click();
    await expectCompletion(page, 0);
  });

  test('search ignores accents and case, with or without a connection', async ({ page, context }) => {
    await startAsGuest(page);
    await button(page, 'Chercher une notion').click();
    await page.getByRole('searchbox').fill('EQUIPROBABILITE');
    await button(page, /Cours.*Équiprobabilité/).click();
    await expect(button(page, 'Marquer comme lu')).toBeVisible();
    await button(page, 'Retour').click();

    await page.getByRole('searchbox').fill('kermesse');
    await expect(shown(page, 'Aucun résultat')).toBeVisible();

    await context.setOffline(true);
    await page.getByRole('searchbox').fill('urne');
    await expect(shown(page, 'Sans réponse du serveur, la recherche')).toBeVisible();
    await expect(button(page, 'Tirer une boule')).toBeVisible();
  });

  test('nothing is asked of YouTube before a tap', async ({ page, context, baseURL }) => {
    const outside: string[] = [];
    await context.route(
      (url) => url.hostname !== new URL(baseURL ?? '').hostname,
      (route) => {
        outside.push(route.request().url());
        return route.fulfill({ contentType: 'text/html', body: '' });
      },
    );
    await page.goto('/video/t-demo-video');
    await expect(shown(page, 'La vidéo vient de YouTube')).toBeVisible();
    expect(outside).toEqual([]);
    await button(page, 'Lancer la vidéo').click();
    await expect.poll(() => outside).toEqual([expect.stringContaining('youtube-nocookie.com/embed/AAAAAAAAAAA')]);

    await context.setOffline(true);
    await expect(shown(page, 'Les vidéos demandent une connexion.')).toBeVisible();
  });
});

test.describe('on a first visit, before the app is cached', { tag: '@study' }, () => {
  test('a screen whose code was cut short opens on Retry', async ({ page, consoleErrors }) => {
    consoleErrors.allow(/ERR_FAILED.*deferred-screens/);
    await page.route(/deferred-screens/, (route) => route.abort());
    await page.goto('/read/t-demo-cours');
    await expect(button(page, 'Réessayer')).toBeVisible();
    await page.unrouteAll();
    await button(page, 'Réessayer').click();
    await expect(button(page, 'Marquer comme lu')).toBeVisible();
  });
});
