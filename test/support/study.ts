import { expect, type Page } from '@playwright/test';

// Screens stay in the page under the one on show, so these look only at what a student can see.

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
export const shown = (page: Page, text: string | RegExp) => page.getByRole('main').getByText(text);

export async function startAsGuest(page: Page, grade = 'Terminale') {
  await page.goto('/');
  await button(page, 'Commencer sans compte').click();
  await page.getByRole('radio', { name: grade }).click();
  await expect(tab(page, 'Accueil')).toBeVisible();
}

/** From Home. */
export async function openChapter(page: Page, title: string, part?: string) {
  await page
    .getByRole('button')
    .filter({ has: page.getByRole('progressbar') })
    .filter({ has: page.getByText(title, { exact: true }) })
    .click();
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
  if (part) await tab(page, part).click();
}

/** On a chapter's screen. */
export async function expectCompletion(page: Page, percent: number) {
  await expect(page.getByRole('progressbar', { name: 'Avancement du chapitre' })).toHaveAttribute(
    'aria-valuenow',
    String(percent),
  );
}

export async function openDevPanel(page: Page) {
  const panel = page.getByRole('complementary', { name: 'Dev panel' });
  const handle = panel.getByRole('button', { name: 'Dev panel' });
  if ((await handle.getAttribute('aria-expanded')) === 'false') await handle.click();
  return panel;
}

/** Lets a night pass with the app left open. */
export async function advanceOneDay(page: Page) {
  const panel = await openDevPanel(page);
  const date = panel.getByText(/^\w{3} \w{3} \d\d \d{4}$/);
  const before = await date.innerText();
  await panel.getByRole('button', { name: 'Advance one day' }).click();
  await expect(date).not.toHaveText(before);
}
