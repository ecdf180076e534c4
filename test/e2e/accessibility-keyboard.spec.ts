import type { Locator, Page } from '@playwright/test';
import { field } from '../support/account.ts';
import { LAPTOP, startAsAuthor } from '../support/authoring.ts';
import { expect, test } from '../support/fixtures.ts';
import { button, shown, tab } from '../support/study.ts';

const MAX_TAB_PRESSES = 60;

/** Runs in the page. A text field shows its focus on the box around it. */
function hasFocusIndicator(element: Element): boolean {
  const { outlineStyle, outlineWidth } = getComputedStyle(element);
  const hasOutline = outlineStyle !== 'none' && outlineWidth !== '0px';
  return hasOutline || getComputedStyle(element.parentElement).boxShadow !== 'none';
}

/** Presses Tab until `target` has the focus, which must be visible. */
async function tabTo(page: Page, target: Locator) {
  const element = await target.elementHandle();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    if (await element.evaluate((node) => node === document.activeElement)) break;
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
  await expect(target).toBeInViewport();
  await expect.poll(() => element.evaluate(hasFocusIndicator), `focus indicator of ${target}`).toBe(true);
}

async function activateControl(page: Page, target: Locator, key = 'Enter') {
  await tabTo(page, target);
  await page.keyboard.press(key);
}

test.use(LAPTOP);

// Exercises and cards by keyboard are in answers.spec.ts and study-cards.spec.ts.
test.describe('keyboard only', { tag: '@production' }, () => {
  test('a new guest reads a lesson, and Back returns the focus to the control that opened it', async ({ page }) => {
    await page.goto('/');
    await activateControl(page, button(page, 'Commencer sans compte'));
    await activateControl(page, page.getByRole('radio', { name: 'Terminale' }), 'Space');
    await activateControl(page, button(page, 'Probabilités').filter({ has: page.getByRole('progressbar') }));
    await activateControl(page, button(page, /^Équiprobabilité/));
    await expect(page.getByRole('main').locator(':focus')).toContainText('On lance un dé');
    await activateControl(page, button(page, 'Marquer comme lu'));
    await expect(page.getByRole('switch', { name: 'Lu' })).toBeChecked();
    await activateControl(page, button(page, 'Retour'));
    await expect(button(page, /Équiprobabilité/)).toBeFocused();
  });

  test('a page with no control scrolls without a click', async ({ page }) => {
    await page.goto('/privacy');
    const lastHeading = page.getByRole('heading', { level: 2 }).last();
    await lastHeading.waitFor();
    await expect(lastHeading).not.toBeInViewport();
    await page.keyboard.press('End');
    await expect(lastHeading).toBeInViewport();
  });

  test('a quiz takes a typed answer and a choice', async ({ page }) => {
    await page.goto('/quiz/t-demo');
    await expect(page.getByRole('textbox')).toBeFocused();
    await page.keyboard.type('0,5\n');
    await expect(shown(page, 'Bonne réponse')).toBeVisible();
    await page.keyboard.press('Enter');
    await activateControl(page, page.getByRole('radio', { name: 'certain' }), 'Space');
    await activateControl(page, button(page, 'Vérifier'));
    await activateControl(page, button(page, 'Voir mon score'));
    await expect(page.getByRole('progressbar', { name: 'Score : 2 sur 2' })).toBeVisible();
  });

  test('a dialog keeps the focus on its own controls, and Escape returns it to the opener', async ({ page }) => {
    await page.goto('/read/t-demo-cours');
    await activateControl(page, button(page, 'Sommaire'));
    const controls = page.getByRole('dialog').getByRole('button');
    await expect(controls.first()).toBeFocused();
    await page.keyboard.press('Shift+Tab');
    await expect(controls.last()).toBeFocused();
    await page.keyboard.press('Tab');
    await expect(controls.first()).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(button(page, 'Sommaire')).toBeFocused();
  });

  test('a student signs in and changes a setting', async ({ page, backend }) => {
    const { user, password } = await backend.createAccount();
    await page.goto('/sign-in');
    await tabTo(page, field(page, 'Adresse e-mail'));
    await page.keyboard.insertText(user.email);
    await tabTo(page, field(page, 'Mot de passe'));
    await page.keyboard.insertText(password);
    await page.keyboard.press('Enter');
    await activateControl(page, page.getByRole('radio', { name: 'Terminale' }));
    await activateControl(page, tab(page, 'Réglages'), 'Space');
    await activateControl(page, page.getByRole('radio', { name: 'Sombre' }), 'Space');
    await expect(page.getByRole('radio', { name: 'Sombre' })).toBeChecked();
  });

  test('an author edits and publishes a lesson', async ({ page, backend }) => {
    const author = await startAsAuthor(page, backend);
    const lesson = await author.add({ body: 'Début.' });
    await page.goto(`/console/item/${lesson.id}`);
    await tabTo(page, page.locator('textarea'));
    await page.keyboard.insertText('Ajout. ');
    await activateControl(page, page.getByRole('button', { name: 'Publier', exact: true }));
    await expect.poll(async () => JSON.stringify(await author.pack())).toContain('Ajout.');
  });
});
