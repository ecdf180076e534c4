import type { Page } from '@playwright/test';
import { field, markLessonRead, signIn, untilSynced } from '../support/account.ts';
import { expect, test } from '../support/fixtures.ts';
import { button, openDevPanel, startAsGuest, tab } from '../support/study.ts';

const toggle = (page: Page) => page.getByRole('switch', { name: 'Me rappeler de réviser' });

test.describe('reminders', { tag: '@accounts' }, () => {
  test('a denied permission turns the toggle back off and shows the way to the settings', async ({ page }) => {
    await startAsGuest(page);
    await tab(page, 'Réglages').click();
    const panel = await openDevPanel(page);
    await panel.getByRole('radio', { name: 'Deny notifications' }).click();
    await toggle(page).click();
    await expect(button(page, 'Ouvrir les réglages du téléphone')).toBeVisible();
    await expect(toggle(page)).not.toBeChecked();
    await expect(panel.getByText('Reminders: 0 scheduled')).toBeVisible();
  });

  test('they give the day’s count and open Review; their times sync, their toggle does not', async ({
    page,
    backend,
    newDevice,
  }) => {
    const account = await backend.createAccount();
    await signIn(page, account);
    await markLessonRead(page);
    await page.goto('/settings');
    await toggle(page).click();
    await field(page, 'Heure').fill('07:30');
    for (const name of ['lundi', 'mardi', 'mercredi', 'vendredi', 'samedi', 'dimanche']) {
      await page.getByRole('checkbox', { name }).click();
      await expect(page.getByRole('checkbox', { name })).not.toBeChecked();
    }
    await page.getByRole('checkbox', { name: 'jeudi' }).click();
    await expect(page.getByText('Garde au moins un jour')).toBeVisible();
    await untilSynced(page);

    const panel = await openDevPanel(page);
    await expect(panel.getByText('Reminders: 28 scheduled')).toBeVisible();
    const listed = panel.getByRole('button', { name: /^Thu .* at 07:30.*1 carte à revoir aujourd’hui/ });
    await expect(listed).toHaveCount(4);
    await listed.first().click();
    await expect(page).toHaveURL('/review');

    const tablet = await newDevice();
    await signIn(tablet, account);
    await tab(tablet, 'Réglages').click();
    await expect(toggle(tablet)).not.toBeChecked();
    await toggle(tablet).click();
    await expect(field(tablet, 'Heure')).toHaveValue('07:30');
    await expect(tablet.getByRole('checkbox', { checked: true })).toHaveAccessibleName('jeudi');
  });
});
