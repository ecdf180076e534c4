import { waitForDraftWrites } from '../support/drafts.ts';
import { expect, test } from '../support/fixtures.ts';
import { tapAnswer } from '../support/keypad.ts';
import { expectNoSidewaysScroll } from '../support/layout.ts';
import { untilReadyForOffline, WITH_SERVICE_WORKER } from '../support/offline.ts';
import { button, expectCompletion, openChapter, shown, startAsGuest, tab } from '../support/study.ts';

test.describe('with no connection', { tag: '@answers' }, () => {
  test.use(WITH_SERVICE_WORKER);

  test.beforeEach(async ({ page, context }) => {
    await startAsGuest(page, 'Première');
    await openChapter(page, 'Toutes les réponses', 'Exercices');
    await page.getByRole('switch', { name: 'Télécharger' }).click();
    await expect(page.getByRole('switch')).toBeChecked();
    await untilReadyForOffline(page);
    await context.setOffline(true);
    await page.reload();
  });

  test('each line of working gets its mark, and the mistake is named', async ({ page }) => {
    await button(page, /Trouver un seuil/).click();
    await tapAnswer(page, '- 2 x < ln 5');
    await expect(button(page, /^Ligne juste : -2x<ln5/)).toBeVisible();
    await tapAnswer(page, 'x < - ln 5 fraction 2');
    await expect(button(page, /^Ligne fausse/)).toBeVisible();
    await expect(page.getByRole('alert')).toContainText('négatif');

    await tapAnswer(page, 'x >', null);
    await expect(page.getByRole('textbox', { name: /x>$/ })).toBeVisible();
    await tapAnswer(page, '- ln 5 fraction 2');
    await expect(shown(page, 'Exercice réussi')).toBeVisible();
    await waitForDraftWrites(page);
    await page.reload();
    await expect(page.getByRole('img', { name: /^Ligne fausse/ })).toBeVisible();
  });

  test('a long exercise takes a form, blanks, a justification, Python and a rubric', async ({ page }) => {
    const next = () => button(page, 'Question suivante').click();
    await button(page, /Étudier une fonction/).click();
    await tapAnswer(page, '3 x ( x - 1 )');
    await expect(page.getByRole('alert')).toContainText('faire descendre');
    await button(page, 'Indice').click();
    await expect(shown(page, 'Dérive terme à terme.')).toBeVisible();
    await tapAnswer(page, '3 ( x power 2 right - 2 x )');
    await expect(page.getByRole('alert')).toContainText('tu peux aller plus loin');
    await tapAnswer(page, `${'erase '.repeat(9)}x ( x - 2 )`);
    await next();

    await tapAnswer(page, '0');
    await tapAnswer(page, '- 4');
    await next();

    await page.getByRole('radio', { name: 'Faux' }).click();
    await page.getByRole('radio', { name: /degré/ }).click();
    await button(page, 'Vérifier').click();
    await expect(shown(page, 'Ce n’est pas ça')).toBeVisible();
    await page.getByRole('radio', { name: /maximum local/ }).click();
    await button(page, 'Vérifier').click();
    await next();

    await tapAnswer(page, 'u * 2');
    await next();

    await button(page, 'Étape suivante').click();
    await page.getByRole('checkbox', { name: /factorisé/ }).click();
    await expect(shown(page, '4 questions réussies sur 5')).toBeVisible();
    await button(page, 'À refaire').click();
    await expect(shown(page, 'Exercice à refaire')).toBeVisible();
  });

  test('drills never end, and count for the streak but not for completion', async ({ page }) => {
    await button(page, /S’entraîner sans fin/).click();
    for (const done of ['1 réussi', '2 réussis']) {
      const [a, b] = (await shown(page, /^Multiplier \d+ par/).innerText()).match(/\d+/g).map(Number);
      await tapAnswer(page, [...String(a + b)].join(' '));
      await expect(page.getByRole('alert')).toContainText('Tu as additionné.');
      await tapAnswer(page, [...String(a * b)].join(' '));
      await button(page, 'Un autre').click();
      await expect(shown(page, done)).toBeVisible();
    }
    await button(page, 'Fermer').click();
    await expectCompletion(page, 0);
    await page.goto('/progress');
    await expect(shown(page, '1 jour de suite')).toBeVisible();
  });

  test('a quiz takes a negative fraction and several choices on the smallest phone', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await tab(page, 'Quiz').click();
    await button(page, /le quiz/).click();
    await button(page, 'Répondre').click();
    await tapAnswer(page, '- 3 fraction');
    await expect(page.getByRole('alert')).toContainText('Il manque quelque chose');
    await expectNoSidewaysScroll(page);
    await tapAnswer(page, '4');
    await button(page, 'Question suivante').click();

    await page.getByRole('checkbox', { name: 'deux' }).click();
    await page.getByRole('checkbox', { name: 'sept' }).click();
    await button(page, 'Vérifier').click();
    await button(page, 'Voir mon score').click();
    await expect(page.getByRole('progressbar', { name: 'Score : 2 sur 2' })).toBeVisible();
  });
});

test('a physical keyboard and paste write the same answer', { tag: '@answers' }, async ({ page }) => {
  await startAsGuest(page, 'Première');
  await page.goto('/exercise/1-saisie-seuil');
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.type('-2x<ln(6)');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('5');
  await page.keyboard.press('Enter');
  await expect(button(page, /^Ligne juste/)).toBeVisible();
  await page.keyboard.insertText('] −ln(5)/2 ; +∞ [');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Du premier coup, et sans aide.')).toBeVisible();
});
