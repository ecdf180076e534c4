import { expect, type Locator, type Page } from '@playwright/test';
import { untilReadyForOffline } from './offline.ts';
import { button, shown, tab } from './study.ts';

// For the fixture chapter "Calcul mental", whose answers can be computed from the prompt.

const PROMPT_PATTERN = /Calculer l. (somme|produit|moyenne) de (\d+) et (\d+)/;

export async function solveDrill(container: Locator) {
  const [, operation = '', first, second] =
    PROMPT_PATTERN.exec(await container.getByText(PROMPT_PATTERN).innerText()) ?? [];
  const [a, b] = [Number(first), Number(second)];
  const answer = { somme: a + b, produit: a * b }[operation] ?? (a + b) / 2;
  return { operation, answer };
}

export async function submitAnswer(page: Page, answer: string | number) {
  await page.getByRole('textbox', { name: /^Ta réponse/ }).pressSequentially(String(answer));
  await page.keyboard.press('Enter');
}

/** Visits each path, which caches its chapters, then goes offline and opens Home. */
export async function cachePagesAndGoOffline(page: Page, readyLocatorByPath: Record<string, Locator>) {
  for (const [path, locator] of Object.entries(readyLocatorByPath)) {
    await page.goto(path);
    await expect(locator).toBeEnabled();
  }
  await untilReadyForOffline(page);
  await page.context().setOffline(true);
  await page.goto('/');
  await expect(shown(page, 'Tu es hors ligne')).toBeVisible();
}

/** Reloads the app with the clock at 17:00 UTC on `day`. */
export async function reopenAppOn(page: Page, day: string) {
  await page.clock.setSystemTime(`${day}T17:00:00Z`);
  await page.goto('/');
  await expect(tab(page, 'Accueil')).toBeVisible();
}

/** Plays a session from its first step to its summary. Returns each step's reason and operation. */
export async function playSession(page: Page, { fails = '', withHint = '' } = {}) {
  const steps: { reason: string; operation: string }[] = [];
  const main = page.getByRole('main');
  for (;;) {
    const position = shown(page, new RegExp(`^${steps.length + 1} / \\d+$`));
    await expect(position.or(button(page, 'Terminer'))).toBeVisible();
    if (await button(page, 'Terminer').isVisible()) return steps;

    const reason = await main.getByRole('progressbar', { name: 'Avancement de la séance' }).locator('..').innerText();
    if (reason === 'Carte à revoir') {
      await button(page, 'Voir la réponse').click();
      await button(page, /^Bien/).click();
      steps.push({ reason, operation: 'carte' });
      continue;
    }
    const { operation, answer } = await solveDrill(main);
    if (operation === withHint) await button(page, 'Indice').click();
    if (operation === fails) await submitAnswer(page, answer + 1);
    await submitAnswer(page, answer);
    await button(page, 'Continuer').click();
    steps.push({ reason, operation });
  }
}

/** A skill's row, on any screen that lists them. */
export function getSkillLevel(page: Page, skill: string) {
  return page.getByRole('main').getByText(skill, { exact: true }).locator('../..').getByRole('img');
}
