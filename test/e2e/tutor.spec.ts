import type { Session } from '@cahier/core/api/accounts';
import { TUTOR_LIMITS } from '@cahier/core/tutor/limits';
import type { Page } from '@playwright/test';
import { cannedAnswerer } from '../../dev/server/canned-answerer.ts';
import { field, signIn } from '../support/account.ts';
import type { Backend } from '../support/backend.ts';
import { expect as baseExpect, test } from '../support/fixtures.ts';
import { tapAnswer } from '../support/keypad.ts';
import { expectNoSidewaysScroll } from '../support/layout.ts';
import { button } from '../support/study.ts';

const EXERCISE_ID = '1-saisie-seuil';
const EXERCISE_PATH = `/exercise/${EXERCISE_ID}`;

const expect = baseExpect.configure({ timeout: TUTOR_LIMITS.timeoutMs });

const getSheet = (page: Page) => page.getByRole('dialog', { name: 'Aide de l’IA' });

async function signInWithConsent(page: Page, backend: Backend): Promise<Session> {
  const account = await backend.createAccount();
  await backend.call('PUT', '/ai/consent', {
    as: account,
    body: { provider: cannedAnswerer.provider, ageBand: 'adult' },
  });
  await signIn(page, account, 'Première');
  return account;
}

async function openSheet(page: Page, path = EXERCISE_PATH) {
  await page.goto(path);
  await button(page, 'Demander à l’IA').click();
}

async function sendQuestion(page: Page, question: string) {
  await field(page, 'Ta question').fill(question);
  await button(page, 'Envoyer').click();
}

test.describe('AI help', { tag: '@tutor' }, () => {
  test('after consent, a 20-character question gets a stored answer with rendered maths', async ({ page, backend }) => {
    const account = await backend.createAccount();
    await signIn(page, account, 'Première');
    await openSheet(page);
    await page.getByRole('radio', { name: '15 à 17 ans' }).click();
    await expect(button(page, 'J’accepte')).toBeDisabled();
    await page.getByRole('checkbox', { name: 'Un de mes parents' }).click();
    await button(page, 'J’accepte').click();

    await field(page, 'Ta question').fill('Comment je démarre ?');
    await expect(getSheet(page).getByText('20 / 500')).toBeVisible();
    await button(page, 'Envoyer').click();
    await expect(getSheet(page).getByText('Réponse de l’IA')).toBeVisible();
    await expect(getSheet(page).getByRole('img', { name: 'a sur b' })).toBeVisible();
    await expect(getSheet(page).getByText('2 questions restantes')).toBeVisible();
    // This route lists only the requests whose status is done.
    const exchanges = await backend.call('GET', `/ai/exchanges?exerciseId=${EXERCISE_ID}`, { as: account });
    expect(exchanges).toMatchObject([{ question: 'Comment je démarre ?', aiGenerated: true }]);
  });

  test('a fourth question from a free user gets the limit message', async ({ page, backend, consoleErrors }) => {
    consoleErrors.allow(/status of 429/);
    const account = await signInWithConsent(page, backend);
    await openSheet(page);
    await expect(getSheet(page).getByText('3 questions restantes')).toBeVisible();
    for (const question of ['Un', 'Deux', 'Trois']) {
      await backend.call('POST', '/ai/help', { as: account, body: { exerciseId: EXERCISE_ID, question } });
    }
    await sendQuestion(page, 'Et maintenant ?');
    await expect(getSheet(page).getByText('Limite quotidienne de l’IA atteinte.')).toBeVisible();
    await expect(getSheet(page).getByText('Besoin de parler à quelqu’un ?')).toBeVisible();
  });

  test('a ready-made question sends the student’s working', async ({ page, backend }) => {
    await signInWithConsent(page, backend);
    await page.goto(EXERCISE_PATH);
    await tapAnswer(page, '- 2 x > ln 5');
    await button(page, 'Demander à l’IA').click();
    const helpRequest = page.waitForRequest('**/api/ai/help');
    await button(page, 'Où est mon erreur ?').click();
    expect((await helpRequest).postDataJSON()).toMatchObject({ work: [{ lines: [['-2x>ln5']] }] });
  });

  test('Retry after a lost response costs no second question', async ({ page, backend, consoleErrors }) => {
    consoleErrors.allow(/status of 504/);
    await signInWithConsent(page, backend);
    await openSheet(page);
    await page.context().route(
      '**/api/ai/help',
      async (route) => {
        await route.fetch();
        await route.fulfill({ status: 504 });
      },
      { times: 1 },
    );
    await button(page, 'Par où commencer ?').click();
    await button(page, 'Réessayer').click();
    await expect(getSheet(page).getByText('Réponse de l’IA')).toBeVisible();
    await expect(getSheet(page).getByText('2 questions restantes')).toBeVisible();
  });

  test('on a drill, a false calculation is replaced by the written hint at no cost', async ({ page, backend }) => {
    await signInWithConsent(page, backend);
    await openSheet(page, '/drill/t-demo');
    await sendQuestion(page, 'Aide-moi #faux');
    await expect(getSheet(page).getByText('Indice de l’exercice')).toBeVisible();
    await expect(getSheet(page)).toContainText('La somme des deux probabilités');
    await expect(getSheet(page).getByText('3 questions restantes')).toBeVisible();
  });

  test('an earlier answer fits 320 px and can be reported', async ({ page, backend }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const account = await signInWithConsent(page, backend);
    await backend.call('POST', '/ai/help', { as: account, body: { exerciseId: EXERCISE_ID, question: 'Je bloque.' } });
    await openSheet(page);
    await expect(getSheet(page).getByText('Réponse de l’IA')).toBeVisible();
    await expectNoSidewaysScroll(page);
    await button(page, 'Signaler cette réponse').click();
    await page.getByRole('radio', { name: 'Ce n’est pas clair' }).click();
    await page.getByRole('dialog', { name: 'Signaler cette réponse' }).getByRole('button', { name: 'Envoyer' }).click();
    await expect(page.getByText('Ton signalement est envoyé.')).toBeVisible();
  });

  test('offline, the sheet asks for a connection and still opens the helplines', async ({ page, context }) => {
    await openSheet(page);
    await expect(getSheet(page).getByText('Connecte-toi pour demander à l’IA')).toBeVisible();
    await context.setOffline(true);
    await expect(getSheet(page).getByText('L’aide de l’IA demande une connexion.')).toBeVisible();
    await getSheet(page).getByText('Besoin de parler à quelqu’un ?').click();
    for (const number of ['3114', '3018', '119']) await expect(button(page, number)).toBeVisible();
  });
});
