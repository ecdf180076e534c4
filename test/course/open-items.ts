import type { QuizQuestion } from '@cahier/core/content/items';
import { expect, type Page } from '@playwright/test';

const POLLING = { polling: 20, timeout: 40_000 };

const findButton = (page: Page, name: string) =>
  page.locator(`[role=button]:visible:is(:text-is("${name}"), :has(:text-is("${name}")), [aria-label^="${name}"])`);

/** Changes route without reloading the bundle. */
export async function navigateTo(page: Page, path: string) {
  await page.evaluate((url) => {
    for (const screen of document.querySelectorAll('main')) screen.dataset.previous = '';
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await page.locator('main:visible:not([data-previous])').waitFor();
}

/** Waits for the last block of a lesson or sheet, then expands its proofs and answers. */
export async function expandDocument(page: Page) {
  await findButton(page, 'Signaler une erreur').waitFor();
  await page.waitForFunction(
    () => {
      const collapsed = document.querySelectorAll<HTMLElement>('main [aria-expanded=false]');
      for (const toggle of collapsed) toggle.click();
      return collapsed.length === 0 && !document.querySelector('main [aria-busy=true]');
    },
    undefined,
    POLLING,
  );
}

/** Reveals every hint and step of each question in turn, and calls `onQuestion` before moving to the next. */
export async function revealExercise(page: Page, onQuestion: (isLast: boolean) => Promise<void>) {
  for (let isLast = false; !isLast;) {
    const state = await page.waitForFunction(
      () => {
        const buttons = [...document.querySelectorAll<HTMLElement>('[role=button]')].filter((one) => one.offsetParent);
        const findByText = (text: string) => buttons.find((one) => one.textContent === text);
        const help = findByText('Indice') ?? findByText('Étape suivante');
        if (help) return help.click();
        if (findByText('Question suivante')) return 'hasNext';
        return (findByText('À refaire') ?? findByText('Un autre')) && 'last';
      },
      undefined,
      POLLING,
    );
    isLast = (await state.jsonValue()) === 'last';
    await onQuestion(isLast);
    if (!isLast) await findButton(page, 'Question suivante').dispatchEvent('click');
  }
}

/** Types the stored answer, which must be accepted. Choices are shuffled, so it picks any. */
export async function answerQuizQuestion(page: Page, { id, response }: QuizQuestion) {
  await findButton(page, 'Vérifier').waitFor();
  if (response.kind === 'typed') {
    for (const { spec } of response.fields) {
      await page.keyboard.type(spec.expected);
      await page.keyboard.press('Enter');
    }
    await expect(page.getByText('Bonne réponse'), `stored answer of ${id}`).toBeVisible();
    return;
  }
  for (const group of await page.locator('main:visible :is([role=radiogroup], [role=group]):has([aria-checked])').all())
    await group.locator('[aria-checked]').first().dispatchEvent('click');
  await findButton(page, 'Vérifier').dispatchEvent('click');
  await findButton(page, 'Question suivante').or(findButton(page, 'Voir mon score')).waitFor();
}

export async function flipCard(page: Page) {
  await findButton(page, 'Voir la réponse').last().dispatchEvent('click');
  await findButton(page, 'Facile').waitFor();
}

export async function rateCard(page: Page) {
  await findButton(page, 'Facile').dispatchEvent('click');
}
