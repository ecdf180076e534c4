import type { Page } from '@playwright/test';
import { AUTHORING_GRADE, startAsAuthor } from '../support/authoring.ts';
import type { Backend } from '../support/backend.ts';
import { expect, test } from '../support/fixtures.ts';
import { untilReadyForOffline, WITH_SERVICE_WORKER } from '../support/offline.ts';
import { button, openChapter, shown, startAsGuest, tab } from '../support/study.ts';

const PACK_URL = '**/api/chapters/*/pack';
const OLD_TEXT = 'Texte de la première version.';
const NEW_TEXT = 'Texte ajouté après le téléchargement.';

/** Downloads a chapter on `studentPage`, then publishes a second lesson in it. */
async function createOutdatedDownload(studentPage: Page, authorPage: Page, backend: Backend) {
  const chapter = await startAsAuthor(authorPage, backend);
  const oldLesson = await chapter.add({ body: OLD_TEXT });
  await startAsGuest(studentPage, AUTHORING_GRADE);
  await openChapter(studentPage, chapter.title);
  await studentPage.getByRole('switch', { name: 'Télécharger' }).click();
  await expect(studentPage.getByRole('switch', { name: /Hors ligne/ })).toBeChecked();
  const newLesson = await chapter.add({ title: 'Complément', body: NEW_TEXT });
  return { title: chapter.title, oldLesson, newLesson };
}

async function loadOffline(page: Page, path: string) {
  await untilReadyForOffline(page);
  await page.context().setOffline(true);
  await page.goto(path);
}

test.describe('download updates', { tag: '@accounts' }, () => {
  test.use(WITH_SERVICE_WORKER);

  test('an outdated download offers an update, which then opens offline', async ({ page, backend, newDevice }) => {
    const { title, newLesson } = await createOutdatedDownload(page, await newDevice(), backend);
    await page.goto('/settings');
    await button(page, /^Téléchargements.*Mise à jour disponible/).click();
    await expect(shown(page, 'Mise à jour disponible')).toBeVisible();
    await button(page, `Mettre à jour ${title}`).click();
    await expect(shown(page, 'Mise à jour disponible')).toBeHidden();

    await loadOffline(page, `/read/${newLesson.id}`);
    await expect(shown(page, NEW_TEXT)).toBeVisible();
  });

  test('an interrupted update keeps the previous version', async ({ page, context, backend, newDevice }) => {
    const { title, oldLesson } = await createOutdatedDownload(page, await newDevice(), backend);
    await untilReadyForOffline(page);
    await context.route(PACK_URL, (route) => route.abort('internetdisconnected'));
    await page.goto('/downloads');
    await button(page, `Mettre à jour ${title}`).click();
    await expect(page.getByText('Le téléchargement n’a pas abouti')).toBeVisible();

    await loadOffline(page, `/read/${oldLesson.id}`);
    await expect(shown(page, OLD_TEXT)).toBeVisible();
  });
});

test.describe('downloads', { tag: '@accounts' }, () => {
  test('a whole-year download shows its progress, and keeps completed chapters when stopped', async ({
    page,
    context,
  }) => {
    await startAsGuest(page);
    await tab(page, 'Réglages').click();
    await button(page, 'Téléchargements').click();
    // Every request after the first stays pending.
    let requestCount = 0;
    await context.route(PACK_URL, async (route) => {
      requestCount += 1;
      if (requestCount === 1) await route.continue();
    });

    await button(page, 'Télécharger toute mon année').click();
    await expect(shown(page, /^1\schapitre sur \d+$/)).toBeVisible();
    await button(page, 'Arrêter').click();
    await expect(button(page, 'Télécharger toute mon année')).toBeVisible();
    await expect(button(page, /^Retirer /)).toHaveCount(1);
  });
});
