import type { Page } from '@playwright/test';
import { signIn, signOut, untilSynced } from '../support/account.ts';
import { submitAnswer, cachePagesAndGoOffline, solveDrill } from '../support/coach.ts';
import { waitForDraftWrites } from '../support/drafts.ts';
import { expect, test } from '../support/fixtures.ts';
import { expectNoSidewaysScroll } from '../support/layout.ts';
import { WITH_SERVICE_WORKER } from '../support/offline.ts';
import { button, shown, startAsGuest, tab } from '../support/study.ts';

const HOUR_MS = 3_600_000;

const getQuestion = (page: Page, number: number) =>
  page.getByRole('group', { name: `Question ${number}`, exact: true });
const getMarkRow = (page: Page, title: string) =>
  page.getByRole('main').getByText(title, { exact: true }).locator('../..');
const getPrintedPage = (page: Page) => page.frameLocator('iframe').locator('body');

async function answerQuestion(page: Page, number: number, text: string | number) {
  await getQuestion(page, number)
    .getByRole('button', { name: /^Ta réponse/ })
    .click();
  await submitAnswer(page, text);
}

async function handInPaper(page: Page, warning: string) {
  await button(page, 'Rendre ma copie').click();
  await expect(page.getByRole('dialog')).toContainText(warning);
  await page.getByRole('dialog').getByRole('button', { name: 'Rendre ma copie' }).click();
  await expect(page.getByRole('heading', { name: /^Correction/ })).toBeVisible();
}

test.describe('mock exams, offline', { tag: '@coach' }, () => {
  test.use(WITH_SERVICE_WORKER);

  test('a Terminale paper is sat offline across a reload, marked, and shown on a second device', async ({
    page,
    backend,
    newDevice,
  }) => {
    const account = await backend.createAccount();
    await signIn(page, account);
    await cachePagesAndGoOffline(page, { '/exams': button(page, 'Commencer (4 h)') });
    await button(page, 'Bac blanc').click();
    await button(page, 'Commencer (4 h)').click();

    await answerQuestion(page, 1, '0,2');
    await answerQuestion(page, 2, '1,6+');
    await expect(getQuestion(page, 2).getByRole('alert')).toBeVisible();
    await page.keyboard.press('Backspace');
    await page.keyboard.press('Enter');
    await expect(button(page, /Ta réponse.*1,6/)).toBeVisible();
    await expect(page.getByRole('main').getByLabel(/juste|fausse|Indice|Étape|corrigé/)).toHaveCount(0);
    await button(page, 'Imprimer le sujet').click();
    await expect(getPrintedPage(page)).toContainText('Compléter l’arbre.');
    await expect(getPrintedPage(page)).not.toContainText('identiques et indépendants');

    await page.clock.setSystemTime(Date.now() + HOUR_MS);
    await page.reload();
    await expect(page.getByRole('timer')).toHaveText(/^2:5\d:\d\d$/);
    await expect(button(page, /Ta réponse.*1,6/)).toBeVisible();
    await button(page, /^Suite/).click();
    await page.getByRole('radio', { name: 'Vrai' }).click();
    await button(page, /^Suite/).click();
    await answerQuestion(page, 1, 10);
    await button(page, /^Suite/).click();
    await handInPaper(page, '1 question sans réponse.');

    await expect(getQuestion(page, 1)).toContainText('1,75 / 1,75');
    await expect(getQuestion(page, 2)).toContainText('Réponse attendue');
    await page.getByRole('checkbox', { name: 'J’ai cité l’indépendance' }).click();
    await button(page, 'Imprimer le corrigé').click();
    await expect(getPrintedPage(page)).toContainText('identiques et indépendants');
    await tab(page, 'Langue').click();
    for (const level of await page.getByRole('radio', { name: 'Très satisfaisant' }).all()) await level.click();
    await button(page, 'Voir ma note').click();
    await expect(getMarkRow(page, 'Réponses vérifiées')).toContainText('7,25 / 13,5');
    await page.getByRole('checkbox', { name: 'Probabilités' }).click();
    await button(page, 'Terminer').click();
    await page.context().setOffline(false);
    await untilSynced(page);

    const tablet = await newDevice();
    await signIn(tablet, account);
    await tab(tablet, 'Progrès').click();
    await expect(button(tablet, /À travailler d’abord\s*Calculer une probabilité/)).toBeVisible();
    await button(tablet, /Dernier bac blanc\s*10,25\s*\/\s20\s*dont 3\s/).click();
    await expect(shown(tablet, 'Ce sujet reprend 4 exercices déjà traités.')).toBeVisible();
    await button(tablet, 'Épreuve complète').click();
    await expect(getMarkRow(tablet, 'Rédaction et langue, auto-évaluées')).toContainText('3 / 6,5');
    await expect(getMarkRow(tablet, 'Exercice 1')).toContainText('2,75 / 4,5');
  });

  test('a Première paper keeps its automatisms across a reload, and closes when time is up', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await startAsGuest(page, 'Première');
    await cachePagesAndGoOffline(page, { '/exams': button(page, 'Commencer (2 h)') });
    await button(page, 'Bac blanc').click();
    await button(page, 'Commencer (2 h)').click();
    await expect(shown(page, '6 pt · Sans calculatrice')).toBeVisible();

    const [first, second] = [await solveDrill(getQuestion(page, 1)), await solveDrill(getQuestion(page, 2))];
    await answerQuestion(page, 1, first.answer);
    await expect(button(page, `Ta réponse : ${first.answer}`)).toBeVisible();
    await expectNoSidewaysScroll(page);
    await waitForDraftWrites(page);
    await page.reload();
    await answerQuestion(page, 2, second.answer);
    await button(page, /^Suite/).click();
    await answerQuestion(page, 1, 7);
    await expect(button(page, 'Ta réponse : 7')).toBeVisible();

    await waitForDraftWrites(page);
    await page.clock.setSystemTime(Date.now() + 3 * HOUR_MS);
    await page.goto('/');
    await button(page, 'Reprendre l’épreuve').click();
    await expect(shown(page, 'Le temps est écoulé')).toBeVisible();
    await expect(button(page, /^Ta réponse/)).toBeHidden();
    await handInPaper(page, '2 questions sans réponse.');
    await tab(page, 'Langue').click();
    await expectNoSidewaysScroll(page);
    await button(page, 'Voir ma note').click();
    await expect(getMarkRow(page, 'Automatismes')).toContainText('4 / 6');
    await expect(getMarkRow(page, 'Réponses vérifiées')).toContainText('10 / 18');
    await expect(shown(page, '120 min')).toBeVisible();
  });
});

test.describe('mock exams', { tag: '@coach' }, () => {
  test('an unfinished paper keeps its answers through signing out and in', async ({ page, backend }) => {
    const account = await backend.createAccount();
    await signIn(page, account);
    await button(page, 'Bac blanc').click();
    await button(page, 'Commencer (4 h)').click();
    await answerQuestion(page, 1, '0,2');
    await expect(button(page, /Ta réponse.*0,2/)).toBeVisible();
    await waitForDraftWrites(page);
    await page.goto('/');
    await signOut(page);

    await signIn(page, account);
    await button(page, 'Reprendre l’épreuve').click();
    await expect(button(page, /Ta réponse.*0,2/)).toBeVisible();
  });

  test('a single exercise lasts an hour, and giving up leaves no mark', async ({ page }) => {
    await startAsGuest(page);
    await button(page, 'Bac blanc').click();
    await button(page, 'Commencer (1 h)').click();
    await expect(page.getByRole('timer')).toHaveText(/^0:59/);
    await button(page, 'Abandonner').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Abandonner' }).click();
    await expect(button(page, 'Commencer (1 h)')).toBeVisible();
    await expect(shown(page, 'Tes notes')).toBeHidden();
  });

  test('a revision sheet is printed with its formulas', async ({ page }) => {
    await page.goto('/read/1-auto-fiche');
    await button(page, 'Imprimer la fiche').click();
    await expect(getPrintedPage(page)).toContainText('Calculer de tête');
    await expect(getPrintedPage(page).locator('svg')).toHaveCount(3);
  });
});
