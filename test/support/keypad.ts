import type { Page } from '@playwright/test';

/** Keys are found by what a screen reader calls them. */
const SPOKEN: Record<string, string> = {
  '+': 'plus',
  '-': 'moins',
  '*': 'fois',
  ',': 'virgule',
  '=': 'égal',
  '<': 'inférieur',
  '>': 'supérieur',
  '(': 'parenthèse ouvrante',
  ')': 'parenthèse fermante',
  power: 'puissance',
  right: 'curseur à droite',
  erase: 'effacer',
};

/** Taps on-screen keys, given apart by spaces as in `- 3 fraction 4`, then hands the line in. */
export async function tapAnswer(page: Page, keys: string, action: string | null = 'Vérifier') {
  const keypad = page.getByRole('group', { name: 'Clavier mathématique' });
  for (const key of keys.split(' '))
    await keypad.getByRole('button', { name: SPOKEN[key] ?? key, exact: true }).click();
  if (action) await keypad.getByRole('button', { name: action }).click();
}
