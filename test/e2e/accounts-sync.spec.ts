import { json } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { field, markLessonRead, signIn, signOut, submitPassword, untilSynced } from '../support/account.ts';
import { expect, test } from '../support/fixtures.ts';
import { untilReadyForOffline, WITH_SERVICE_WORKER } from '../support/offline.ts';
import { button, expectCompletion, openChapter, shown, startAsGuest, tab } from '../support/study.ts';

async function downloadChapterThenGoOffline(page: Page) {
  await untilSynced(page);
  await tab(page, 'Accueil').click();
  await openChapter(page, 'Probabilités');
  await page.getByRole('switch', { name: 'Télécharger' }).click();
  await expect(page.getByRole('switch', { name: /Hors ligne/ })).toBeChecked();
  await untilReadyForOffline(page);
  await page.context().setOffline(true);
}

async function exportData(page: Page) {
  await page.goto('/settings');
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Exporter mes données').click()]);
  return json(await download.createReadStream());
}

test.describe('sync after offline study', { tag: '@accounts' }, () => {
  test.use(WITH_SERVICE_WORKER);

  test('a lesson read offline waits as one write, then reaches a second device', async ({
    page,
    backend,
    newDevice,
  }) => {
    const account = await backend.createAccount();
    await signIn(page, account);
    await downloadChapterThenGoOffline(page);
    await page.reload();
    await button(page, 'Commencer le cours').click();
    await expect(shown(page, 'On lance un dé équilibré')).toBeVisible();
    await button(page, 'Marquer comme lu').click();
    await button(page, 'Retour').click();
    await expectCompletion(page, 20);
    await page.goto('/settings');
    await expect(shown(page, '1 modification en attente · Hors ligne')).toBeVisible();

    await page.context().setOffline(false);
    await expect(page.getByText('Ton travail est synchronisé.')).toBeVisible();
    await untilSynced(page);
    const tablet = await newDevice();
    await signIn(tablet, account);
    await openChapter(tablet, 'Probabilités');
    await expectCompletion(tablet, 20);
  });

  test('on a shared phone, unsent work waits for its owner and reaches no one else', async ({ page, backend }) => {
    const [lea, hugo] = [await backend.createAccount(), await backend.createAccount()];
    const onServer = async (as) => JSON.stringify(await backend.call('GET', '/account/export', { as }));
    await signIn(page, lea);
    await downloadChapterThenGoOffline(page);
    await markLessonRead(page);
    await page.goto('/settings');
    await button(page, 'Me déconnecter').click();
    await expect(page.getByRole('dialog')).toContainText('Il reste 1 modification à sauvegarder');
    await button(page, 'Me déconnecter quand même').click();
    await expect(button(page, 'Commencer sans compte')).toBeVisible();

    await page.context().setOffline(false);
    await signIn(page, hugo);
    await untilSynced(page);
    await tab(page, 'Progrès').click();
    await expect(shown(page, 'Commence un chapitre pour voir tes progrès.')).toBeVisible();
    expect(await onServer(hugo)).not.toContain('t-demo-cours');

    await signOut(page);
    await signIn(page, lea);
    await untilSynced(page);
    expect(await onServer(lea)).toContain('"state":"read"');
  });
});

test.describe('sync', { tag: '@accounts' }, () => {
  test('a refused write is listed in Settings until a retry goes through', async ({ page, backend }) => {
    await signIn(page, await backend.createAccount());
    await untilSynced(page);
    // What a newer app would send to a server that does not know the value yet.
    await page.route('**/api/sync', (route) =>
      route.continue({ postData: route.request().postData()?.replace('"dark"', '"sepia"') }),
    );
    await page.getByRole('radio', { name: 'Sombre' }).click();
    await expect(page.getByText('Une modification n’a pas pu être synchronisée')).toBeVisible();
    await expect(shown(page, 'Refusé par le serveur')).toBeVisible();

    await page.unrouteAll();
    await button(page, 'Réessayer').click();
    await untilSynced(page);
  });
});

test.describe('one’s own data', { tag: '@accounts' }, () => {
  test('deletion signs out, wipes the other device and leaves no profile', async ({
    page,
    backend,
    newDevice,
    consoleErrors,
  }) => {
    consoleErrors.allow(/status of (400|410)/);
    const account = await backend.createAccount();
    await signIn(page, account);
    await markLessonRead(page);
    await page.goto('/');
    await untilSynced(page);

    const laptop = await newDevice();
    await laptop.goto('/delete-account');
    await button(laptop, 'Me connecter').click();
    await submitPassword(laptop, account);
    await expect(button(laptop, 'Supprimer définitivement')).toBeDisabled();

    await button(page, 'Supprimer mon compte').click();
    await field(page, 'Écris SUPPRIMER pour confirmer').fill('DELETE');
    await button(page, 'Supprimer définitivement').click();
    await expect(button(page, 'Commencer sans compte')).toBeVisible();
    await button(page, 'Me connecter').click();
    await submitPassword(page, account);
    await expect(shown(page, 'Adresse e-mail ou mot de passe incorrect.')).toBeVisible();

    await laptop.goto('/chapter/t-demo');
    await expect(laptop.getByText('Ce compte a été supprimé.')).toBeVisible();
    await expectCompletion(laptop, 0);
  });

  test('a guest and an account can both export their work as JSON', async ({ page, backend }) => {
    await startAsGuest(page);
    await markLessonRead(page);
    expect(await exportData(page)).toMatchObject({ data: { progress: { 't-demo-cours': { state: 'read' } } } });

    const account = await backend.createAccount();
    await button(page, 'Me connecter').click();
    await submitPassword(page, account);
    await button(page, 'Oui, l’ajouter à mon compte').click();
    await untilSynced(page);
    const exported = await exportData(page);
    expect(exported).toMatchObject({ account: account.user, unsentWrites: [] });
    expect(JSON.stringify(exported)).toContain('"state":"read"');
  });
});
