import { expect, type Page } from '@playwright/test';
import { button, tab } from './study.ts';

interface Login {
  user: { email: string };
  password: string;
}

export const field = (page: Page, label: string) => page.getByLabel(label, { exact: true }).filter({ visible: true });

/** On the sign-in screen. */
export async function submitPassword(page: Page, { user, password }: Login) {
  await field(page, 'Adresse e-mail').fill(user.email);
  await field(page, 'Mot de passe').fill(password);
  await button(page, 'Me connecter').click();
}

/** From anywhere to Home, on a device with no guest work. A new account is given this grade. */
export async function signIn(page: Page, account: Login, grade = 'Terminale') {
  await page.goto('/sign-in');
  await submitPassword(page, account);
  const choice = page.getByRole('radio', { name: grade });
  await expect(choice.or(tab(page, 'Accueil'))).toBeVisible();
  if (await choice.isVisible()) await choice.click();
  await expect(tab(page, 'Accueil')).toBeVisible();
}

/** From a tab to Settings, once the server has all of this device's work. */
export async function untilSynced(page: Page) {
  await tab(page, 'Réglages').click();
  await expect(page.getByText('Tout est sauvegardé')).toBeVisible();
}

/** From a tab. */
export async function signOut(page: Page) {
  await tab(page, 'Réglages').click();
  await button(page, 'Me déconnecter').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Me déconnecter' }).click();
  await expect(button(page, 'Créer un compte')).toBeVisible();
}

/** A fifth of the fixture chapter. Ends on the lesson. */
export async function markLessonRead(page: Page, id = 't-demo-cours') {
  await page.goto(`/read/${id}`);
  await button(page, 'Marquer comme lu').click();
  await expect(page.getByRole('switch', { name: 'Lu' })).toBeChecked();
}
