import { markLessonRead, signIn, untilSynced } from '../support/account.ts';
import { expect, test } from '../support/fixtures.ts';
import { untilReadyForOffline, WITH_SERVICE_WORKER } from '../support/offline.ts';
import { expectLocked, expectUnlocked, PREMIUM_EXERCISE, getPlanOption } from '../support/premium.ts';
import { button, expectCompletion, openChapter, openDevPanel, shown, tab } from '../support/study.ts';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

test.describe('a subscription', { tag: '@premium' }, () => {
  test('starts with a trial, turns into a paid year, and offers no second trial', async ({ page, backend }) => {
    await signIn(page, await backend.createAccount());
    await tab(page, 'Réglages').click();
    await button(page, /^Abonnement/).click();
    await getPlanOption(page, 'Annuel').click();
    await expect(shown(page, 'Gratuit pendant 7 jours, puis 39,99 € par an')).toBeVisible();
    await button(page, 'Commencer l’essai gratuit').click();
    await expect(page).toHaveURL('/settings');
    await expect(shown(page, 'Annuel, essai gratuit. Premier paiement le')).toBeVisible();

    await backend.advanceDays(8);
    await page.reload();
    await expect(shown(page, 'Annuel, actif. Renouvellement le')).toBeVisible();
    const panel = await openDevPanel(page);
    await panel.getByRole('button', { name: 'cancelled' }).click();
    await expect(shown(page, 'actif. Se termine le')).toBeVisible();
    await panel.getByRole('button', { name: 'unpaid' }).click();
    await expect(shown(page, 'paiement refusé')).toBeVisible();
    await panel.getByRole('button', { name: 'lapsed' }).click();
    await button(page, /^Abonnement.*Terminé le/).click();
    await expect(getPlanOption(page, 'Annuel')).toHaveText('Annuel39,99 €par an');
  });

  test('locks as soon as the server says that it has lapsed, and keeps the progress', async ({ page, backend }) => {
    const account = await backend.createAccount();
    await backend.switchSubscription(account, 'cancelled');
    await signIn(page, account);
    await markLessonRead(page, 't-demo-cours-premium');

    await backend.advanceDays(31);
    await page.reload();
    await expectLocked(page);
    await button(page, 'Retour').click();
    await expectCompletion(page, 0);

    await backend.switchSubscription(account, 'monthly');
    await page.reload();
    await expectCompletion(page, 20);
  });
});

test.describe('a subscription, offline', { tag: '@premium' }, () => {
  test.use(WITH_SERVICE_WORKER);

  test('completes a download, which then opens offline until three days after its end', async ({
    page,
    backend,
    context,
  }) => {
    const account = await backend.createAccount();
    await signIn(page, account);
    await openChapter(page, 'Probabilités');
    await page.getByRole('switch', { name: 'Télécharger' }).click();
    const downloaded = page.getByRole('switch', { name: /Hors ligne/ });
    const freeSize = (await downloaded.innerText()).match(/\d+\sko/)[0];

    await backend.switchSubscription(account, 'monthly');
    await page.goto('/');
    await untilSynced(page);
    await expect(button(page, /^Téléchargements/)).not.toContainText(freeSize);
    await untilReadyForOffline(page);
    await context.setOffline(true);

    const { entitlement } = await backend.call('GET', '/billing/entitlement', { as: account });
    const openExerciseAt = async (sinceEndMs: number) => {
      await page.clock.setSystemTime(entitlement.expiresAt + sinceEndMs);
      await page.goto(PREMIUM_EXERCISE);
    };
    await openExerciseAt(3 * DAY_MS - 2 * MINUTE_MS);
    await expectUnlocked(page);
    await openExerciseAt(3 * DAY_MS + 2 * MINUTE_MS);
    await expectLocked(page);
    await test.step('setting the clock back does not reopen it', async () => {
      await openExerciseAt(-DAY_MS);
      await expectLocked(page);
    });

    await context.setOffline(false);
    await expectUnlocked(page);
  });
});
