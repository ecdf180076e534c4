import { signIn, signOut, submitPassword } from '../support/account.ts';
import { expect, test } from '../support/fixtures.ts';
import { expectNoSidewaysScroll } from '../support/layout.ts';
import {
  expectLocked,
  expectUnlocked,
  PREMIUM_EXERCISE,
  getPlanOption,
  setNextOutcome,
  tapLockedExercise,
} from '../support/premium.ts';
import { button, openDevPanel, shown, startAsGuest, tab } from '../support/study.ts';

test.describe('the paywall', { tag: '@premium' }, () => {
  test('a lock opens it, and buying the monthly plan opens the exercise', async ({ page, backend }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await signIn(page, await backend.createAccount());
    await tapLockedExercise(page);
    await expect(getPlanOption(page, 'Annuel')).toContainText('7 jours d’essai gratuit');
    await expect(getPlanOption(page, 'Mensuel')).toHaveText('Mensuel4,99 €par mois');
    await expect(shown(page, 'exercices corrigés')).toBeVisible();
    await expect(shown(page, 'questions à l’IA par jour')).toBeVisible();
    await expectNoSidewaysScroll(page);

    await button(page, 'M’abonner').click();
    await expectUnlocked(page);
    await button(page, 'Fermer').click();
    await button(page, 'Retour').click();
    await tab(page, 'Réglages').click();
    await page.getByRole('radio', { name: 'English' }).click();
    await expect(shown(page, 'Monthly, active.')).toBeVisible();
    await expect(button(page, 'Manage my App Store subscription')).toBeVisible();
  });

  test('a guest is sent to sign in, brought back, and then led to the exercise', async ({ page, backend }) => {
    await startAsGuest(page);
    await tapLockedExercise(page);
    await getPlanOption(page, 'Annuel').click();
    await button(page, 'Me connecter pour m’abonner').click();
    await submitPassword(page, await backend.createAccount());
    await expect(getPlanOption(page, 'Annuel')).toBeChecked();
    await button(page, 'Commencer l’essai gratuit').click();
    await expectUnlocked(page);
  });

  test('a subscriber who signs in from it is not asked to pay', async ({ page, backend }) => {
    await page.goto(PREMIUM_EXERCISE);
    await button(page, 'Découvrir Premium').click();
    await button(page, 'Restaurer mon achat').click();
    await submitPassword(page, await backend.createAccount({ premium: true }));
    await expectUnlocked(page);
  });

  test('each unsuccessful outcome has its message, and a parent’s approval opens the exercise', async ({
    page,
    backend,
  }) => {
    await signIn(page, await backend.createAccount());
    await tapLockedExercise(page);
    await button(page, 'Restaurer mon achat').click();
    await expect(shown(page, 'Rien à restaurer')).toBeVisible();

    const messageByOutcome = {
      cancelled: 'Achat annulé',
      failed: 'L’achat n’a pas abouti',
      notAllowed: 'Les achats sont bloqués sur cet appareil',
      unavailable: 'Boutique indisponible',
      pending: 'En attente de l’accord d’un parent',
    };
    for (const [outcome, text] of Object.entries(messageByOutcome)) {
      await setNextOutcome(page, outcome);
      await button(page, 'M’abonner').click();
      await expect(shown(page, text)).toBeVisible();
    }
    await (await openDevPanel(page)).getByRole('button', { name: 'Approve as the parent' }).click();
    await expectUnlocked(page);
  });

  test('a purchase that never reached the server is submitted at the next launch', async ({ page, backend }) => {
    await signIn(page, await backend.createAccount());
    await tapLockedExercise(page);
    await page.route('**/api/billing/receipts', (route) => route.abort('internetdisconnected'));
    await button(page, 'M’abonner').click();
    await expect(shown(page, 'Ton achat attend sa confirmation')).toBeVisible();
    const context = page.context();
    await page.close();

    const relaunched = await context.newPage();
    await relaunched.goto(PREMIUM_EXERCISE);
    await expectUnlocked(relaunched);
  });

  test('a second account on the phone can restore it only once the buyer is deleted', async ({
    page,
    backend,
    consoleErrors,
  }) => {
    consoleErrors.allow(/status of 409/);
    const buyer = await backend.createAccount();
    await signIn(page, buyer);
    await tapLockedExercise(page);
    await button(page, 'M’abonner').click();
    await expectUnlocked(page);
    await page.goto('/');
    await signOut(page);

    await signIn(page, await backend.createAccount());
    await page.goto(PREMIUM_EXERCISE);
    await expectLocked(page);
    await button(page, 'Découvrir Premium').click();
    await button(page, 'Restaurer mon achat').click();
    await expect(shown(page, 'Cet abonnement est lié à un autre compte')).toBeVisible();
    await backend.call('DELETE', '/account', { as: buyer });
    await button(page, 'Restaurer mon achat').click();
    await expectUnlocked(page);
  });
});
