import { expect, type Page } from '@playwright/test';
import { button, openChapter, openDevPanel, shown } from './study.ts';

export const PREMIUM_EXERCISE = '/exercise/t-demo-ex-premium';

export const getPlanOption = (page: Page, name: 'Mensuel' | 'Annuel') => page.getByRole('radio', { name });
export const expectUnlocked = (page: Page) => expect(shown(page, 'À la kermesse')).toBeVisible();
export const expectLocked = (page: Page) => expect(shown(page, 'Ce contenu fait partie de Premium')).toBeVisible();

/** From Home to the paywall. */
export async function tapLockedExercise(page: Page) {
  await openChapter(page, 'Probabilités', 'Exercices');
  await button(page, /^Un jeu équitable/).click();
  await expect(getPlanOption(page, 'Mensuel')).toBeVisible();
}

export async function setNextOutcome(page: Page, name: string) {
  await (await openDevPanel(page)).getByRole('switch', { name, exact: true }).click();
}
