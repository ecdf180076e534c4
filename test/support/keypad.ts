import type { Page } from '@playwright/test';
import { keyNames } from '../../apps/mobile/src/features/answer/keypad/strings.ts';

/** Taps on-screen keys, given apart by spaces as in `- 3 fraction 4`, then hands the line in. */
export async function tapAnswer(page: Page, keys: string, action: string | null = 'Vérifier') {
  const keypad = page.getByRole('group', { name: 'Clavier mathématique' });
  for (const key of keys.split(' '))
    await keypad.getByRole('button', { name: keyNames.fr[key] ?? key, exact: true }).click();
  if (action) await keypad.getByRole('button', { name: action }).click();
}
