import { readFile } from 'node:fs/promises';
import { field } from '../support/account.ts';
import { chooseFile, LAPTOP, press, preview, publish, startAsAuthor, visible } from '../support/authoring.ts';
import { expect, test } from '../support/fixtures.ts';
import { button, tab } from '../support/study.ts';

test.use(LAPTOP);

test('typed text outlives a dropped connection, a reload and another author’s save @authoring', async ({
  page,
  backend,
  consoleErrors,
}) => {
  consoleErrors.allow(/status of 409/);
  const author = await startAsAuthor(page, backend);
  const lesson = await author.add({ body: 'Origine.' });
  await page.goto(`/console/item/${lesson.id}`);
  const text = field(page, 'Texte');
  await text.fill('Mienne.\n\n$\\frac{1}$');
  await expect(button(page, /^Ligne 3/)).toBeVisible();

  await text.fill('Mienne.');
  await page.context().setOffline(true);
  await press(page, 'Enregistrer');
  await expect(visible(page, /Votre texte est gardé sur cet appareil/)).toBeVisible();
  await page.context().setOffline(false);
  await page.reload();
  await expect(text).toHaveValue('Mienne.');

  await author.post('/items/save', {
    chapterId: author.chapterId,
    source: { ...lesson, body: 'Sienne.' },
    revision: 2,
  });
  await press(page, 'Publier');
  await press(page, 'Comparer');
  await expect(page.getByRole('dialog')).toContainText('SienneMienne');
  await press(page, 'Garder ma version');
  await publish(page);
  expect(await author.read(lesson.id)).toMatchObject({ status: 'published', draft: { body: 'Mienne.' } });

  await press(page, 'Autres actions');
  await press(page, 'Versions publiées');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /20\d\d/ })
    .nth(1)
    .click();
  await press(page, 'Restaurer cette version');
  await publish(page);
  expect(JSON.stringify(await author.pack())).toContain('Origine.');
});

test('pasted LaTeX is converted, and its macros join the table @authoring', async ({ page, backend }) => {
  const author = await startAsAuthor(page, backend);
  const macro = `\\macro${author.chapterId.replace(/[^a-z]/g, '')}`;
  await page.goto(`/console/item/${(await author.add({ body: 'Début.' })).id}`);
  await press(page, 'LaTeX');
  await field(page, 'Votre LaTeX').fill(
    `\\newcommand{${macro}}[1]{P(#1)}\n\\section{Probabilités}\n\\begin{thm}$${macro}{A}$\\end{thm}\n\\includegraphics{urne}`,
  );
  await press(page, 'Convertir');
  const leftOut = page.getByRole('dialog').getByRole('status');
  await expect(leftOut).toContainText(macro);
  await press(page, 'Ajouter ses macros à la table');
  await expect(leftOut).not.toContainText(macro);
  await expect(leftOut).toContainText('L’image urne');
  await press(page, 'Insérer');
  await expect(preview(page).getByText('Théorème')).toBeVisible();
  await publish(page);

  await page.goto('/console/macros');
  await button(page, `${macro}{a}`).click();
  await press(page, 'Supprimer');
  await expect(button(page, /^Leçon/).filter({ hasText: macro })).toBeVisible();
});

test('cards are imported from Excel, reordered, exported and imported back @authoring', async ({ page, backend }) => {
  const author = await startAsAuthor(page, backend);
  await page.goto(`/console?chapter=${author.chapterId}`);
  await press(page, 'Importer');
  await chooseFile(page, 'Choisir un fichier', 'cartes.csv', Buffer.from('Recto;Verso\nUn;1\nDeux;$\\deux$'));
  await expect(visible(page, /1\serreur.*rien ne sera importé/)).toBeVisible();
  await expect(button(page, /^Importer \d/)).toHaveCount(0);

  await chooseFile(
    page,
    'Choisir un fichier',
    'excel.csv',
    Buffer.from('Recto;Verso\r\nMoitié;0,5\r\nDixième;0,1\r\n', 'latin1'),
  );
  await expect(visible(page, /n’est pas UTF-8/)).toBeVisible();
  await button(page, /^Encodage/).click();
  await page.getByRole('radio', { name: 'Windows-1252' }).click();
  await button(page, /^Importer 2/).click();

  await page.getByRole('switch', { name: 'Réordonner', exact: true }).click();
  await press(page, 'Monter Dixième');
  await expect(button(page, 'Monter Dixième')).toBeDisabled();
  await button(page, /^Publier 2/).click();
  await press(page, 'Publier');
  await expect(button(page, 'Relire (2)')).toBeVisible();
  expect(await author.pack()).toMatchObject({ items: [], locked: [{ type: 'card' }, { type: 'card' }] });

  const download = page.waitForEvent('download');
  await press(page, 'Exporter');
  const zip = await readFile(await (await download).path());
  await press(page, 'Importer un chapitre');
  await chooseFile(page, 'Choisir un fichier', 'chapitre.zip', zip);
  await expect(visible(page, 'Déjà là')).toHaveCount(2);
  await expect(page.getByRole('main')).toContainText(/Dixième.*Moitié/);
});

test('an exam chapter gets skills and a problem’s slot, and is deleted once nothing is published @authoring', async ({
  page,
  backend,
}) => {
  const author = await startAsAuthor(page, backend, { role: 'exam', grade: 'finalSpec' });
  const { id } = await author.add({ type: 'exercise', title: 'Un cube', body: 'Démontrer.\n@étape Voici.' });
  await page.goto(`/console?chapter=${author.chapterId}`);
  await press(page, 'Réglages du chapitre');
  await press(page, 'Ajouter une compétence');
  await field(page, 'Compétence 1').fill('Voir dans l’espace');
  await press(page, 'Enregistrer');
  await expect(visible(page, 'Brouillon')).toBeVisible();
  await expect(button(page, 'Supprimer le chapitre')).toHaveCount(0);
  await press(page, 'Retour');

  await button(page, 'Un cube').click();
  await expect(visible(page, /choisissez sa place/)).toBeVisible();
  await tab(page, 'Réglages').click();
  await button(page, /^Place dans un sujet/).click();
  await page.getByRole('radio', { name: 'espace' }).click();
  await page.getByRole('switch', { name: 'Voir dans l’espace' }).click();
  await publish(page);
  expect((await author.read(id)).draft).toMatchObject({ slot: 'espace', skills: [expect.any(String)] });

  await tab(page, 'Contenu').click();
  await page.getByRole('switch', { name: 'Publié' }).click();
  await expect(visible(page, 'Dépublié')).toBeVisible();
  await press(page, 'Autres actions');
  await press(page, 'Dupliquer');
  await expect(field(page, 'Titre')).toHaveValue('Un cube (copie)');
  await press(page, 'Autres actions');
  await press(page, 'Supprimer');
  await press(page.getByRole('dialog', { name: 'Supprimer ce contenu' }), 'Supprimer');
  await expect(button(page, 'Un cube')).toHaveCount(1);

  await press(page, 'Réglages du chapitre');
  await press(page, 'Supprimer le chapitre');
  await press(page, 'Supprimer');
  await expect(visible(page, 'Choisissez un chapitre')).toBeVisible();
  await expect(button(page, author.title)).toHaveCount(0);
});

test('a duplicated chapter opens with its items as drafts @authoring', async ({ page, backend }) => {
  const author = await startAsAuthor(page, backend);
  await author.add({ body: 'Un texte.' });
  await page.goto(`/console?chapter=${author.chapterId}`);
  await press(page, 'Réglages du chapitre');
  await button(page, 'Dupliquer le chapitre').click();
  await expect(button(page, `${author.title} (copie)`)).toHaveAttribute('aria-expanded', 'true');
  await expect(button(page, /^Publier 1/)).toBeVisible();
});
