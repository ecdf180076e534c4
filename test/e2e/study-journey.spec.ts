import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures.ts';
import { button, expectCompletion, openChapter, shown, startAsGuest, tab } from '../support/study.ts';

async function answer(page: Page, ...keys: string[]) {
  for (const name of [...keys, 'Vérifier']) await page.getByRole('button', { name, exact: true }).click();
}

test.describe('a guest', { tag: '@study' }, () => {
  test.beforeEach(({ page }) => startAsGuest(page));

  test('studies a chapter from start to finish, and finds it all after a restart', async ({ page }) => {
    await test.step('reads the lesson', async () => {
      await openChapter(page, 'Équations');
      await button(page, 'Commencer le cours').click();
      await expect(shown(page, 'On ne change pas les solutions')).toBeVisible();
      await button(page, 'Marquer comme lu').click();
      await button(page, /Suite.*Une première équation/).click();
    });

    await test.step('solves the exercise', async () => {
      await answer(page, '3');
      await button(page, 'Retour au chapitre').click();
      await expectCompletion(page, 100);
    });

    await test.step('takes the quiz, where 0,5 is right for 0.5 within 0.01', async () => {
      await tab(page, 'Quiz').click();
      await button(page, 'Faire le quiz').click();
      await answer(page, '0', 'virgule', '5');
      await expect(shown(page, 'Bonne réponse')).toBeVisible();
      await button(page, 'Voir mon score').click();
      await button(page, 'Terminer').click();
      await expect(shown(page, 'Meilleur score : 1/1')).toBeVisible();
    });

    await test.step('reviews the cards', async () => {
      await button(page, 'Retour').click();
      await button(page, /Aujourd’hui.*2 cartes à revoir/).click();
      for (const left of ['2 cartes restantes', '1 carte restante']) {
        await expect(shown(page, left)).toBeVisible();
        await button(page, 'Voir la réponse').click();
        await button(page, /^Bien/).click();
      }
      await expect(shown(page, 'Tout est fait pour aujourd’hui')).toBeVisible();
    });

    await page.goto('/');
    await expect(button(page, /Équations Terminé/)).toBeVisible();
    await expect(button(page, /Continuer Quiz.*Équations/)).toBeVisible();
    await button(page, '1 jour de suite').click();
    await expect(shown(page, 'Cours 1/1 · Exercices 1/1 · Quiz 1/1 · 0 carte sue')).toBeVisible();
  });

  test('is reading at the third tap, and can continue from Home', async ({ page }) => {
    await button(page, 'Commencer').click();
    await expect(button(page, 'Marquer comme lu')).toBeVisible();
    const lesson = page.url();
    await button(page, 'Retour').click();
    await button(page, 'Continuer').click();
    await expect(page).toHaveURL(lesson);
  });

  test('finds a half-done quiz after a restart, and a retry does not raise the best score', async ({ page }) => {
    await openChapter(page, 'Probabilités', 'Quiz');
    await button(page, 'Faire le quiz').click();
    await answer(page, '0', 'virgule', '5', '2');
    await expect(shown(page, 'Ce n’est pas ça')).toBeVisible();
    await button(page, 'Question suivante').click();
    await expect(shown(page, '2 / 2')).toBeVisible();

    await page.goto('/');
    await button(page, 'Continuer').click();
    await page.getByRole('radio', { name: 'certain' }).click();
    await answer(page);
    await button(page, 'Voir mon score').click();
    await button(page, 'Reprendre mes erreurs').click();
    await answer(page, '0', 'virgule', '5', '1');
    await expect(shown(page, 'Bonne réponse')).toBeVisible();
    await button(page, 'Voir mon score').click();

    await page.goto('/chapter/t-demo?tab=quiz');
    await expect(shown(page, 'Meilleur score : 1/2')).toBeVisible();
  });
});
