import { randomUUID } from 'node:crypto';
import { field, markLessonRead, signIn, signOut, submitPassword, untilSynced } from '../support/account.ts';
import { expect, test } from '../support/fixtures.ts';
import { expectNoSidewaysScroll } from '../support/layout.ts';
import { button, expectCompletion, openDevPanel, shown, startAsGuest, tab } from '../support/study.ts';

const PASSWORD = 'trois petits théorèmes';
const newAddress = () => `lea-${randomUUID()}@example.com`;

test.describe('signing in', { tag: '@accounts' }, () => {
  test('a new account confirms its address, picks a grade and has no progress', async ({
    page,
    backend,
    consoleErrors,
  }) => {
    consoleErrors.allow(/status of 400/);
    const email = newAddress();
    await page.goto('/');
    await button(page, 'Créer un compte').click();
    await field(page, 'Adresse e-mail').fill('lea@');
    await field(page, 'Choisis un mot de passe').fill('court');
    await button(page, 'Recevoir mon code').click();
    await expect(page.getByRole('alert')).toHaveText([/Vérifie cette adresse/, /10 caractères/]);

    await field(page, 'Adresse e-mail').fill(` ${email.toUpperCase()} `);
    await field(page, 'Choisis un mot de passe').fill(PASSWORD);
    await page.keyboard.press('Enter');
    const code = await backend.nextCode(email);
    await field(page, 'Code').fill(code === '000000' ? '111111' : '000000');
    await page.keyboard.press('Enter');
    await expect(shown(page, 'Ce code est faux')).toBeVisible();
    await field(page, 'Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
    await button(page, 'Créer mon compte').click();

    await page.getByRole('radio', { name: 'Terminale' }).click();
    await tab(page, 'Progrès').click();
    await expect(shown(page, 'Commence un chapitre pour voir tes progrès.')).toBeVisible();
    await expect((await openDevPanel(page)).getByText(/est ton code/).first()).toBeVisible();
  });

  test('signing up takes the guest’s work along, unasked', async ({ page, backend, newDevice }) => {
    const email = newAddress();
    await startAsGuest(page);
    await markLessonRead(page);
    await page.goto('/settings');
    await button(page, 'Créer un compte').click();
    await field(page, 'Adresse e-mail').fill(email);
    await field(page, 'Choisis un mot de passe').fill(PASSWORD);
    await button(page, 'Recevoir mon code').click();
    await field(page, 'Code').fill(await backend.nextCode(email));
    await button(page, 'Créer mon compte').click();
    await expect(page).toHaveURL('/settings');
    await untilSynced(page);

    const tablet = await newDevice();
    await tablet.goto('/sign-in?next=/chapter/t-demo');
    await submitPassword(tablet, { user: { email }, password: PASSWORD });
    await expectCompletion(tablet, 20);
  });

  test('a guest who signs in is asked, and work kept apart stays the guest’s', async ({ page, backend, newDevice }) => {
    const account = await backend.createAccount();
    const tablet = await newDevice();
    await signIn(tablet, account, 'Première');
    await markLessonRead(tablet, 't-demo-fiche');
    await tablet.goto('/');
    await untilSynced(tablet);

    await startAsGuest(page);
    await markLessonRead(page);
    await page.goto('/sign-in?next=/chapter/t-demo');
    await submitPassword(page, account);
    await button(page, 'Non, le laisser à part').click();
    await expectCompletion(page, 20);

    await page.goto('/');
    await signOut(page);
    await button(page, 'Me connecter').click();
    await submitPassword(page, account);
    await button(page, 'Oui, l’ajouter à mon compte').click();
    await expect(button(page, /^Classe.*Première/)).toBeVisible();
    await untilSynced(page);
    await tablet.goto('/chapter/t-demo');
    await expectCompletion(tablet, 40);
  });

  test('a code signs in without the password, and a link cannot lead off the site', async ({ page, backend }) => {
    const { email } = (await backend.createAccount()).user;
    await page.goto(`/sign-in?next=${encodeURIComponent('//elsewhere.invalid')}`);
    await field(page, 'Adresse e-mail').fill(email);
    await button(page, 'Recevoir un code').click();
    await button(page, 'Recevoir mon code').click();
    await backend.nextCode(email);
    await button(page, 'Renvoyer un code').click();
    await expect(page.getByText('Un nouvel e-mail vient de partir.')).toBeVisible();
    await field(page, 'Code').fill(await backend.nextCode(email));
    await button(page, 'Me connecter').click();
    await expect(page).toHaveURL('/grade');
  });

  test('a reset ends the other sessions, whose work waits for the new password', async ({
    page,
    backend,
    newDevice,
    consoleErrors,
  }) => {
    consoleErrors.allow(/status of 40[01]/);
    const account = await backend.createAccount();
    const { email } = account.user;
    await signIn(page, account);
    await untilSynced(page);

    const tablet = await newDevice();
    await tablet.goto('/sign-in');
    await field(tablet, 'Adresse e-mail').fill(email);
    await button(tablet, 'Mot de passe oublié').click();
    await button(tablet, 'Recevoir mon code').click();
    await field(tablet, 'Code').fill(await backend.nextCode(email));
    await field(tablet, 'Choisis un mot de passe').fill(PASSWORD);
    await button(tablet, 'Changer mon mot de passe').click();
    await expect(tab(tablet, 'Accueil')).toBeVisible();

    await markLessonRead(page);
    await page.goto('/');
    await button(page, /^Reconnecte-toi/).click();
    await expect(field(page, 'Adresse e-mail')).toHaveValue(email);
    await submitPassword(page, account);
    await expect(shown(page, 'Adresse e-mail ou mot de passe incorrect.')).toBeVisible();
    await submitPassword(page, { ...account, password: PASSWORD });
    await untilSynced(page);
    await tablet.goto('/chapter/t-demo');
    await expectCompletion(tablet, 20);
  });

  test('a password manager can fill and submit the form, which survives a failure', async ({ backend, newDevice }) => {
    const { user, password } = await backend.createAccount();
    const page = await newDevice({ locale: 'en-GB' });
    await page.goto('/sign-in');
    await page.locator('form input[autocomplete=username]').fill(user.email);
    await page.locator('form input[type=password][autocomplete=current-password]').fill(password);
    const submit = () => page.locator('form').evaluate((form: HTMLFormElement) => form.requestSubmit());

    await page.context().setOffline(true);
    await submit();
    await expect(shown(page, "Can't reach sign-in, try again.")).toBeVisible();
    await page.context().setOffline(false);
    await submit();
    await expect(shown(page, 'Which grade are you in?')).toBeVisible();
  });

  test('the account’s pages open from their addresses and fit 320 px', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const pages = {
      '/sign-in': 'Mot de passe oublié',
      '/sign-up': 'Choisis un mot de passe',
      '/delete-account': 'Connecte-toi d’abord',
      '/privacy': 'Tes droits',
      '/terms': 'Bon usage',
    };
    for (const [path, text] of Object.entries(pages)) {
      await page.goto(path);
      await expect(shown(page, text)).toBeVisible();
      await expectNoSidewaysScroll(page);
    }
  });
});
