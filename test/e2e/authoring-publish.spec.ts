import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { field, signIn } from '../support/account.ts';
import {
  AUTHORING_GRADE,
  chooseFile,
  LAPTOP,
  PHONE,
  press,
  preview,
  publish,
  startAsAuthor,
  uniqueTitle,
  visible,
} from '../support/authoring.ts';
import { delayCompilerChunk } from '../support/compiler-chunk.ts';
import { expect, test } from '../support/fixtures.ts';
import { tapAnswer } from '../support/keypad.ts';
import { expectNoSidewaysScroll } from '../support/layout.ts';
import { button, openChapter, startAsGuest, tab } from '../support/study.ts';

async function addFreeItem(page: Page, type: string) {
  await press(page, 'Ajouter un contenu');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${type}`) })
    .click();
  await expect(tab(page, 'Contenu')).toBeVisible();
  await page.getByRole('switch', { name: 'Premium' }).uncheck();
}

test('a quiz question reaches students only once published, as one more version @authoring', async ({
  page,
  backend,
  newDevice,
}) => {
  const author = await startAsAuthor(page, backend);
  await author.add({ body: 'Un texte.' });
  const { version } = await author.pack();

  await tab(page, 'Réglages').click();
  await button(page, 'Console auteur').click();
  await page.getByRole('radio', { name: AUTHORING_GRADE }).click();
  await button(page, author.title).click();
  await addFreeItem(page, 'Quiz');
  await field(page, 'Énoncé').fill('Quel nombre est premier ?');
  await field(page, 'Choix 1').fill('Sept');
  await field(page, 'Choix 2').fill('Neuf');
  await press(page, 'Publier');
  await expect(visible(page, 'À remplir.')).toBeVisible();
  await field(page, 'Explication').pressSequentially('Neuf est un carré.');
  await press(page, 'Enregistrer');
  await expect(visible(page, 'Brouillon')).toBeVisible();
  await expectNoSidewaysScroll(page);

  const student = await newDevice();
  await startAsGuest(student, AUTHORING_GRADE);
  await student.goto(`/quiz/${author.chapterId}`);
  await expect(visible(student, 'Ce contenu n’est pas disponible')).toBeVisible();
  expect((await author.pack()).version).toBe(version);

  await publish(page);
  await student.reload();
  await student.getByRole('radio', { name: 'Sept' }).click();
  await press(student, 'Vérifier');
  await expect(visible(student, 'Neuf est un carré.')).toBeVisible();
  expect((await author.pack()).version).toBe(version + 1);
});

test('a student has no way into the console @authoring', async ({ page, backend }) => {
  await signIn(page, await backend.createAccount());
  await page.goto('/console/macros');
  await tab(page, 'Réglages').click();
  await expect(button(page, 'Me déconnecter')).toBeVisible();
  await expect(button(page, 'Console auteur')).toHaveCount(0);
});

test('the inbox shows no report while the typesetter loads @authoring', async ({ page, backend }) => {
  const releaseCompiler = await delayCompilerChunk(page);
  const author = await startAsAuthor(page, backend);
  const lesson = await author.add({ body: 'Deux est impair.' });
  await backend.call('POST', '/reports', {
    body: { id: randomUUID(), itemId: lesson.id, reason: 'other', comment: '' },
  });
  const inboxResponse = page.waitForResponse('**/api/reports');
  await page.goto('/console/reports', { waitUntil: 'commit' });
  await (await inboxResponse).finished();
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 })));

  const report = page.getByRole('article').filter({ hasText: author.title });
  await expect(report).toBeHidden();
  releaseCompiler();
  await expect(report).toBeVisible();
});

test.describe('on a laptop', () => {
  test.use(LAPTOP);

  test('a chapter with every kind of item is built, downloaded, then corrected @authoring', async ({
    page,
    backend,
    newDevice,
  }) => {
    test.slow();
    const title = uniqueTitle();
    await signIn(page, await backend.createAccount({ isAuthor: true }), AUTHORING_GRADE);
    await page.goto('/console');
    await press(page, 'Nouveau chapitre');
    await field(page, 'Titre').fill(title);
    await field(page, 'Thème').fill('Ateliers');
    await press(page, 'Créer le chapitre');

    const writings = {
      async Cours() {
        await field(page, 'Titre').fill('Le carré');
        await field(page, 'Texte').fill('Un carré a trois côtés.');
        await press(page, 'Figure');
        await press(page, 'Courbe');
        await press(page, 'Image');
        await chooseFile(page, 'Choisir une image', 'carre.png', await readFile('apps/mobile/assets/favicon.png'));
        await field(page, 'Description').fill('Un carré sur [0 ; 1[');
        await press(page, 'Insérer');
        await expect(preview(page).getByRole('img', { name: /^Un carré sur \[0\s; 1\[$/ })).toBeAttached();
      },
      Fiche: () => field(page, 'Titre').fill('L’essentiel'),
      async Exercice() {
        await tapAnswer(page, '5');
        await expect(button(page, 'Recommencer')).toBeVisible();
      },
      async Entraînement() {
        const statement = preview(page).getByLabel(/^Résoudre/);
        const first = await statement.getAttribute('aria-label');
        await expect(async () => {
          await press(page, 'Nouveau tirage');
          expect(await statement.getAttribute('aria-label')).not.toBe(first);
        }).toPass();
      },
      async Quiz() {
        await field(page, 'Énoncé').fill('Que vaut $\\pi$, à un dixième près ?');
        await page.getByRole('radio', { name: 'Saisie' }).click();
        await field(page, 'Réponse attendue').fill('3,14');
        await expect(page.getByRole('group', { name: 'Clavier mathématique' })).toBeVisible();
        await expect(field(page, 'Réponse attendue')).toBeFocused();
        await field(page, 'Tolérance').fill('0,1');
        await field(page, 'Explication').fill('Un peu plus de trois.');
        await field(page, 'Énoncé').fill('Que vaut ce nombre célèbre ?');
        await expect(preview(page).getByText('célèbre')).toBeVisible();
        await tapAnswer(page, '3 , 2');
        await expect(preview(page).getByText('Bonne réponse')).toBeVisible();
      },
      async Carte() {
        await field(page, 'Recto').fill('Aire du carré ?');
        await field(page, 'Verso').focus();
        await press(page, 'Formule');
        await press(page, 'Puissance');
        await expect(field(page, 'Verso')).toBeFocused();
        await page.keyboard.type('c');
        await expect(field(page, 'Verso')).toHaveValue('$c^{2}$');
      },
      async Vidéo() {
        await expect(visible(page, /YouTube interdisent/)).toBeVisible();
        await field(page, 'Adresse YouTube').fill('https://www.youtube.com/watch?v=AAAAAAAAAAA&t=12s');
        await field(page, 'Nom de la chaîne').fill('Ma chaîne');
      },
    };
    for (const [type, write] of Object.entries(writings)) {
      await addFreeItem(page, type);
      await write();
      await publish(page);
      await press(page, 'Retour');
    }
    await press(page, 'Publier le chapitre');
    await expect(visible(page, /version 1\b.*0\srelu sur 7/)).toBeVisible();

    const student = await newDevice(PHONE);
    await startAsGuest(student, AUTHORING_GRADE);
    await openChapter(student, title);
    await student.getByRole('switch', { name: 'Télécharger' }).click();
    await expect(student.getByRole('switch', { name: 'Hors ligne' })).toBeVisible();
    await student.context().setOffline(true);
    await button(student, 'Le carré').first().click();
    await expect(student.getByRole('img', { name: /^Un carré sur/ })).toHaveAttribute('src', /^data:image\/png/);
    await press(student, 'Retour');
    await student.context().setOffline(false);

    await button(page, 'Le carré').click();
    await field(page, 'Texte').fill('Un carré a quatre côtés.');
    await publish(page);
    // A chapter opened online updates itself, so the pending update shows in Settings.
    await student.goto('/settings');
    await button(student, /^Téléchargements.*Mise à jour disponible/).click();
    await press(student, `Mettre à jour ${title}`);
    await expect(button(student, `Mettre à jour ${title}`)).toHaveCount(0);
    await student.context().setOffline(true);
    await press(student, 'Retour');
    await tab(student, 'Accueil').click();
    await openChapter(student, title);
    await button(student, 'Le carré').first().click();
    await expect(visible(student, 'Un carré a quatre côtés.')).toBeVisible();
  });

  test('a reported mistake reaches the inbox, and a review corrects and signs it @authoring', async ({
    page,
    backend,
    newDevice,
  }) => {
    const author = await startAsAuthor(page, backend);
    const { id } = await author.add({ title: 'Première leçon', body: 'Deux est impair.' });
    await author.add({ title: 'Seconde leçon', body: 'Trois est impair.' });

    const student = await newDevice(PHONE);
    await startAsGuest(student, AUTHORING_GRADE);
    await student.goto(`/read/${id}`);
    await press(student, 'Signaler une erreur');
    await student.getByRole('radio', { name: 'Une erreur de maths' }).click();
    await field(student, 'Précisions (facultatif)').fill('Deux est pair.');
    await student.context().setOffline(true);
    await press(student, 'Envoyer');
    await expect(visible(student, /Ton message est gardé/)).toBeVisible();
    await student.context().setOffline(false);
    await press(student, 'Envoyer');
    await expect(student.getByRole('dialog')).toHaveCount(0);

    await page.goto('/console/reports');
    const report = page.getByRole('article').filter({ hasText: author.title });
    await expect(report).toContainText('Deux est pair.');
    await press(report, 'Marquer comme traité');
    await expect(report).toHaveCount(0);

    await page.goto(`/console?chapter=${author.chapterId}`);
    await press(page, 'Relire (2)');
    await field(page, 'Texte').fill('Deux est pair.');
    await press(page, 'Valider');
    await field(page, 'Votre nom').fill('Mme Germain');
    await press(page, 'Valider la relecture');
    await expect(field(page, 'Titre')).toHaveValue('Seconde leçon');
    await press(page, 'Passer');
    await expect(visible(page, /1\srelu sur 2/)).toBeVisible();

    await student.reload();
    await expect(visible(student, 'Deux est pair.')).toBeVisible();
    await expect(visible(student, 'Relu par Mme Germain')).toBeVisible();
  });
});
