import type { Page } from '@playwright/test';
import {
  reopenAppOn,
  submitAnswer,
  cachePagesAndGoOffline,
  getSkillLevel,
  playSession,
  solveDrill,
} from '../support/coach.ts';
import { waitForDraftWrites } from '../support/drafts.ts';
import { expect, test } from '../support/fixtures.ts';
import { expectNoSidewaysScroll } from '../support/layout.ts';
import { WITH_SERVICE_WORKER } from '../support/offline.ts';
import { button, shown, startAsGuest, tab } from '../support/study.ts';

const MONDAY = '2027-03-08';

async function chooseFiveMinutes(page: Page) {
  const length = page.getByRole('radio', { name: /^5\smin/ });
  await length.click();
  await expect(length).toBeChecked();
}

async function tickChapter(page: Page) {
  await button(page, 'Coche les chapitres vus en classe').click();
  await chooseFiveMinutes(page);
  await page.getByRole('checkbox', { name: 'Calcul mental' }).click();
}

test.describe('the coach, offline and with no account', { tag: '@coach' }, () => {
  test.use(WITH_SERVICE_WORKER);

  test.beforeEach(async ({ page }) => {
    await page.clock.setSystemTime(`${MONDAY}T17:00:00Z`);
    await startAsGuest(page, 'Première');
    await cachePagesAndGoOffline(page, { '/drill/1-auto': button(page, 'Indice') });
  });

  test('over a week of sessions, a failed skill returns and is mastered, and one done with hints never is', async ({
    page,
  }) => {
    test.slow();
    await tickChapter(page);
    await button(page, 'Commencer la séance').click();
    const monday = await playSession(page, { fails: 'produit', withHint: 'moyenne' });
    monday.slice(1).forEach(({ operation }, index) => expect(operation).not.toBe(monday[index]?.operation));
    await expect(getSkillLevel(page, 'Additionner')).toHaveAccessibleName('Niveau 1 sur 3');
    await expect(shown(page, 'On y revient')).toBeVisible();
    await expect(button(page, 'Les tables')).toBeVisible();
    await button(page, 'Terminer').click();
    await expect(shown(page, 'Séance du jour terminée')).toBeVisible();
    await tab(page, 'Progrès').click();
    await expect(button(page, /À travailler d’abord\s*Multiplier/)).toBeVisible();
    await expect(button(page, '1 erreur à refaire')).toBeVisible();

    for (const [index, day] of ['09', '10', '11', '12', '13', '14'].entries()) {
      await reopenAppOn(page, `2027-03-${day}`);
      await button(page, 'Commencer').click();
      const steps = await playSession(page, { withHint: 'moyenne' });
      if (index === 0) {
        expect(steps).toContainEqual({ reason: 'Une erreur à reprendre', operation: 'produit' });
        await expect(shown(page, '1 ancienne erreur corrigée')).toBeVisible();
      }
      if (index < 3) await expect(getSkillLevel(page, 'Multiplier')).toHaveAccessibleName(`Niveau ${index + 1} sur 3`);
      await button(page, 'Terminer').click();
    }

    await tab(page, 'Progrès').click();
    await expect(shown(page, '7 jours de suite')).toBeVisible();
    await expect(button(page, 'à refaire')).toBeHidden();
    await button(page, 'Tes compétences').click();
    await expect(button(page, /Multiplier\s*Maîtrisée/)).toBeVisible();
    await expect(button(page, /Faire une moyenne\s*À travailler/)).toBeVisible();
  });

  test('a test on Friday gets a plan, which starts afresh after two missed days', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 720 });
    await button(page, 'J’ai un contrôle').click();
    await page.getByRole('radio', { name: 'ven. 12' }).click();
    await button(page, 'Préparer mon plan').click();
    await expect(shown(page, 'Coche au moins un chapitre.')).toBeVisible();
    await expectNoSidewaysScroll(page);
    await page.getByRole('checkbox', { name: 'Calcul mental' }).click();
    await button(page, 'Préparer mon plan').click();

    await expect(page.getByRole('heading', { name: 'Contrôle vendredi' })).toBeVisible();
    await expect(shown(page, /^\S+ \d+ mars$/)).toHaveText([/mardi/, /mercredi/, /jeudi/, /vendredi/]);
    await expectNoSidewaysScroll(page);
    await chooseFiveMinutes(page);
    await button(page, 'Commencer la séance').click();
    expect(await playSession(page)).toContainEqual({ reason: 'Pour ton contrôle', operation: 'somme' });

    await reopenAppOn(page, '2027-03-11');
    await button(page, 'Contrôle demain').click();
    await expect(shown(page, /Préparation\s:\s33\s%/)).toBeVisible();
    await expect(shown(page, /^\S+ \d+ mars$/)).toHaveText([/vendredi/]);
    await button(page, 'Commencer la séance').click();
    expect(await playSession(page)).toContainEqual({ reason: 'Carte à revoir', operation: 'carte' });
    await button(page, 'Terminer').click();
    await expect(page.getByRole('progressbar', { name: 'Préparation' })).toHaveAttribute('aria-valuenow', '66');

    await reopenAppOn(page, '2027-03-13');
    await expect(page.getByRole('heading', { name: 'Bac dans 100 jours' })).toBeVisible();
    await expect(button(page, /Contrôle/)).toBeHidden();
    await reopenAppOn(page, '2027-06-22');
    await expect(shown(page, 'L’épreuve est derrière toi')).toBeVisible();
  });

  test('a placement finds a weak skill, whose mistake can be redone the next day', async ({ page }) => {
    await tickChapter(page);
    await button(page, 'Me situer en 6 questions').click();
    await playSession(page, { fails: 'moyenne' });
    await expect(getSkillLevel(page, 'Faire une moyenne')).toHaveAccessibleName('Niveau 0 sur 3');

    await reopenAppOn(page, '2027-03-09');
    await tab(page, 'Progrès').click();
    await button(page, '1 erreur à refaire').click();
    await button(page, 'Un milieu').click();
    const { answer } = await solveDrill(page.getByRole('main'));
    await waitForDraftWrites(page);
    await page.reload();
    await submitAnswer(page, answer);
    await button(page, 'Continuer').click();
    await button(page, 'Terminer').click();
    await expect(shown(page, 'Aucune erreur à refaire')).toBeVisible();
  });
});
